import { useState } from "react";
import type { Identity } from "../services/session/sessionStorage";
import { useAppSelector } from "./useStore";

/** Null while nobody is signed in. */
export const useIdentity = () => useAppSelector((state) => state.session.identity);

/** The signed-in user and their company, for screens behind sign-in. */
export function useSession(): Identity {
  const identity = useIdentity();
  // A screen may draw once more between sign-out and its own removal.
  const [first] = useState(identity);
  const known = identity ?? first;
  if (!known) throw new Error("useSession was called with nobody signed in.");
  return known;
}

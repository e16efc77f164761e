import { useState } from "react";
import { useServices } from "./useServices";

/** The signed-in user's outbox. A screen keeps the one it opened with, so it never writes to another's. */
export function useOutbox() {
  const [outbox] = useState(useServices().outbox.current);
  if (!outbox) throw new Error("useOutbox was called with nobody signed in.");
  return outbox;
}

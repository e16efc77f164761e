import type { Unsent } from "../services/outbox/unsent";
import { useAppSelector } from "./useStore";

const GRAVEST_FIRST = ["refused", "unreadable", "flagged", "typed", "waiting"] as const;

/** The one thing that may be said of all this work: `sent` only when none is left. */
export const standingOf = (unsent: Unsent) =>
  GRAVEST_FIRST.find((state) => unsent[state] > 0) ?? "sent";

/** All of the signed-in user's work that the office does not have. */
export const useUnsent = () => useAppSelector(({ outbox }) => outbox.unsent);

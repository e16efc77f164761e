import { useOwnBadge } from "./useOwnBadge";

/** Saves the badge from sign-in on, so that it is there at a door even if it was never opened. */
export default function BadgeKeeper() {
  useOwnBadge();
  return null;
}

import type { RouteProgress } from "../api/dashboard";
import { dayIn, MINUTE_MS } from "./dates";

const SILENT_AFTER_MS = 90 * MINUTE_MS;

/** The share of planned visits that were done. It is 100 only when all of them were. */
export function percentDone({ done, planned }: { done: number; planned: number }) {
  if (planned === 0) return 0;
  return Math.min(Math.round((100 * done) / planned), done < planned ? 99 : 100);
}

/** Whether an unfinished route's phone has been silent, so that work may be waiting on it. */
export function isOutOfTouch(
  { status, lastContactAt }: Pick<RouteProgress, "status" | "lastContactAt">,
  { date, timezone, now }: { date: string; timezone: string; now: string },
) {
  if (status === "done" || date > dayIn(timezone, now)) return false;
  if (!lastContactAt) return true;
  return (
    dayIn(timezone, lastContactAt) <= date &&
    Date.parse(now) - Date.parse(lastContactAt) > SILENT_AFTER_MS
  );
}

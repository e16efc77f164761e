import { DASHBOARD_LIMITS, type PromoterDay } from "@shelftrail/domain/api/dashboard";
import type { VisitStatus } from "@shelftrail/domain/api/visits";

/** In the order in which they fill a bar or the ring. */
export const WORKED_STATUSES = ["done", "checked_in", "skipped", "missed"] as const;

export type Tally = Record<VisitStatus | "planned", number>;

export function tallyOf(routes: readonly PromoterDay[]): Tally {
  const tally = { planned: 0, done: 0, checked_in: 0, skipped: 0, missed: 0, pending: 0 };
  for (const route of routes) {
    for (const status of [...WORKED_STATUSES, "pending"] as const) {
      const count = route[status === "checked_in" ? "inProgress" : status];
      tally[status] += count;
      tally.planned += count;
    }
  }
  return tally;
}

/** The server stops counting open exceptions at its limit. */
export const countedAs = (open: number) =>
  open < DASHBOARD_LIMITS.exceptionsCounted ? `${open}` : `${open - 1}+`;

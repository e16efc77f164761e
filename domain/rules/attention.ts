import type { PromoterDay } from "../api/dashboard";
import { dayIn, MINUTE_MS, weekdayOf } from "./dates";
import { minutesOf, windowsOn } from "./hours";

export const LATE_AFTER_MIN = 15;
const BEHIND_AFTER_MIN = 30;
const SILENT_AFTER_MS = 90 * MINUTE_MS;
const DAY_MIN = 24 * 60;

interface ExpectedStop {
  plannedArrival: string | null;
  plannedMin: number;
  hours: string | null;
}

/** When a check-in is expected, in minutes from its day's midnight. Nobody is late for a closed store. */
export function expectedMinute(stop: ExpectedStop, route: { date: string; startTime: string }) {
  const clock = minutesOf(stop.plannedArrival ?? route.startTime);
  const arrival = clock < minutesOf(route.startTime) ? clock + DAY_MIN : clock;
  const fitting = windowsOn(stop.hours, weekdayOf(route.date))?.find(
    ([open, close]) => Math.max(arrival, open) + stop.plannedMin <= close,
  );
  return Math.max(arrival, fitting?.[0] ?? 0);
}

export const hasStarted = (day: PromoterDay) =>
  day.done + day.inProgress + day.skipped + day.offPlanDone + day.offPlanInProgress > 0;

export interface Moment {
  /** The day that is looked at. */
  date: string;
  timezone: string;
  now: string;
}

/** Whether an unfinished day's phone has been silent, so that work may be waiting on it. */
export function isOutOfTouch(day: PromoterDay, { date, timezone, now }: Moment) {
  const unfinished = day.pending + day.missed + day.inProgress + day.offPlanInProgress;
  if (unfinished === 0 || date > dayIn(timezone, now)) return false;
  if (!day.lastContactAt) return true;
  return (
    dayIn(timezone, day.lastContactAt) <= date &&
    Date.parse(now) - Date.parse(day.lastContactAt) > SILENT_AFTER_MS
  );
}

/** Why a promoter needs their supervisor now. Of a silent phone nobody knows whether it is behind. */
export function concernOf(day: PromoterDay, moment: Moment) {
  if (day.absent) return null;
  if (day.late) return "late";
  if (!hasStarted(day) || moment.date !== dayIn(moment.timezone, moment.now)) return null;
  if (isOutOfTouch(day, moment)) return "silent";
  return (day.overdueMin ?? 0) >= BEHIND_AFTER_MIN ? "behind" : null;
}

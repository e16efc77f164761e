import { DateTime } from "luxon";

// A day is `YYYY-MM-DD` in the company's time zone, so days compare as text.

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export type Instant = Date | string | number;

/** Zones differ from UTC by whole quarter hours, so a day never turns inside one. */
const QUARTER_MS = 15 * MINUTE_MS;
const REMEMBERED_QUARTERS = 2000;
const daysByZone = new Map<string, Map<number, string>>();

/** The day on which an instant falls in a zone. Remembered, since zone look-ups are slow. */
export function dayIn(zone: string, at: Instant): string {
  const quarter = Math.floor((typeof at === "string" ? Date.parse(at) : +at) / QUARTER_MS);
  const remembered = daysByZone.get(zone)?.get(quarter);
  if (remembered) return remembered;

  const day = valid(DateTime.fromMillis(quarter * QUARTER_MS, { zone })).toISODate();
  const days = daysByZone.get(zone) ?? new Map<number, string>();
  if (days.size >= REMEMBERED_QUARTERS) days.clear();
  daysByZone.set(zone, days.set(quarter, day));
  return day;
}

/** The instant at which a zone's clocks show `time` on `day`. */
export const instantIn = (zone: string, day: string, time = "00:00") =>
  valid(DateTime.fromISO(`${day}T${time}`, { zone })).toJSDate();

export const addDays = (day: string, count: number) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Every day from `from` through `to`. */
export const daysOf = (from: string, to: string) =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, i) => addDays(from, i));

/** 1 is Monday, 7 is Sunday. */
export const weekdayOf = (day: string) => new Date(day).getUTCDay() || 7;

export const mondayOf = (day: string) => addDays(day, 1 - weekdayOf(day));

function valid(moment: DateTime<true> | DateTime<false>): DateTime<true> {
  if (!moment.isValid) throw new RangeError(moment.invalidExplanation ?? moment.invalidReason);
  return moment;
}

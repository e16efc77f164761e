import { endsBeforeStart, LONGEST_RANGE_DAYS, rangeTooLong, type Schedule } from "../api/schedules";
import { addDays, daysBetween, weekdayOf } from "./dates";
import { sumOf } from "./sum";

type Rhythm = Pick<Schedule, "weekday" | "everyWeeks" | "startsOn" | "endsOn">;

export interface DayRange {
  from: string;
  to: string;
}

export const laterOf = (a: string, b: string) => (a > b ? a : b);

export const holdsDay = ({ from, to }: DayRange, day: string) => from <= day && day <= to;

export function checkRange({ from, to }: DayRange) {
  if (to < from) throw endsBeforeStart();
  if (daysBetween(from, to) >= LONGEST_RANGE_DAYS) throw rangeTooLong();
}

/** The first day, from `from` on, on which a repeating day falls. Null once it has ended. */
export function nextOccurrence({ weekday, everyWeeks, startsOn, endsOn }: Rhythm, from: string) {
  const first = addDays(startsOn, (weekday - weekdayOf(startsOn) + 7) % 7);
  const cycle = 7 * everyWeeks;
  const next = addDays(first, Math.max(0, Math.ceil(daysBetween(first, from) / cycle)) * cycle);
  return endsOn !== null && next > endsOn ? null : next;
}

export function occurrences(rhythm: Rhythm, { from, to }: DayRange): string[] {
  const days = [];
  let day = nextOccurrence(rhythm, from);
  for (; day !== null && day <= to; day = nextOccurrence(rhythm, addDays(day, 1))) days.push(day);
  return days;
}

export const fallsOn = (rhythm: Rhythm, day: string) => nextOccurrence(rhythm, day) === day;

/** Every cycle divides four weeks, so these dates meet every other repeating day that has begun. */
function firstCycle(rhythm: Rhythm, notBefore: string) {
  const from = laterOf(rhythm.startsOn, notBefore);
  return occurrences(rhythm, { from, to: addDays(from, 27) });
}

/** Whether two repeating days ever fall on the same date. */
export const everCoincide = (a: Rhythm, b: Rhythm) =>
  a.weekday === b.weekday && firstCycle(a, b.startsOn).some((day) => fallsOn(b, day));

export function mostStopsOnOneDate(days: readonly (Rhythm & { stops: unknown[] })[], from: string) {
  const dates = new Set(days.flatMap((day) => firstCycle(day, from)));
  const stopsOn = (date: string) =>
    sumOf(days, (day) => (fallsOn(day, date) ? day.stops.length : 0));
  return Math.max(0, ...[...dates].map(stopsOn));
}

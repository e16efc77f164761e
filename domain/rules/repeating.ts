import { endsBeforeStart, LONGEST_RANGE_DAYS, rangeTooLong, type Schedule } from "../api/schedules";
import { addDays, daysBetween, weekdayOf } from "./dates";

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

/** Whether two repeating days ever fall on the same date. Every cycle divides four weeks. */
export function everCoincide(a: Rhythm, b: Rhythm) {
  const from = laterOf(a.startsOn, b.startsOn);
  const days = occurrences(a, { from, to: addDays(from, 27) });
  return days.some((day) => nextOccurrence(b, day) === day);
}

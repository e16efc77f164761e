import type { StopPlan } from "../api/routes";
import { endsBeforeStart, LONGEST_RANGE_DAYS, rangeTooLong, type Schedule } from "../api/schedules";
import { addDays, daysBetween, weekdayOf } from "./dates";
import { joinedWork } from "./routePlan";
import { sumOf } from "./sum";

type Rhythm = Pick<Schedule, "weekday" | "everyWeeks" | "startsOn" | "endsOn">;

export interface DayRange {
  from: string;
  to: string;
}

export const laterOf = (a: string, b: string) => (a > b ? a : b);

export const holdsDay = ({ from, to }: DayRange, day: string) => from <= day && day <= to;

/** From the first day of any of these ranges to the last. There must be one. */
export const spanOf = (ranges: readonly DayRange[]): DayRange => ({
  from: ranges.map(({ from }) => from).sort()[0],
  to: ranges.map(({ to }) => to).reduce(laterOf),
});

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

/** The next days, up to `count` of them, for which it gives a draft. */
export function nextDates(rhythm: Rhythm, from: string, holidays: readonly string[], count = 1) {
  const dates = [];
  let day = nextOccurrence(rhythm, from);
  for (; day !== null && dates.length < count; day = nextOccurrence(rhythm, addDays(day, 1)))
    if (!holidays.includes(day)) dates.push(day);
  return dates;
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

type Stops = { stops: readonly StopPlan[] };

/** The route of repeating days that share a date. A store that two of them visit gets one stop. */
export function stopsTogether(days: readonly Stops[]): StopPlan[] {
  const together: StopPlan[] = [];
  for (const { stops } of days) {
    const earlier = [...together];
    for (const stop of stops) {
      const index = earlier.findIndex(({ storeId }) => storeId === stop.storeId);
      if (index < 0) together.push(stop);
      else together[index] = { ...stop, ...joinedWork(together[index], stop) };
    }
  }
  return together;
}

/** A route's stops without what the `leaving` repeating days gave it, but for what the `staying` give too. */
export function withoutStops(
  stops: readonly StopPlan[],
  leaving: readonly Stops[],
  staying: readonly Stops[],
) {
  const rest = [...stops];
  const kept = stopsTogether(staying);
  for (const gone of stopsTogether(leaving)) {
    const index = rest.findIndex(({ storeId }) => storeId === gone.storeId);
    if (index < 0) continue;
    const also = kept.find(({ storeId }) => storeId === gone.storeId);
    const { storeId, templateIds: had, plannedMin } = rest[index];
    const templateIds = had.filter(
      (id) => !gone.templateIds.includes(id) || also?.templateIds.includes(id),
    );
    const shorter = templateIds.length < had.length && plannedMin > gone.plannedMin;
    if (templateIds.length === 0 && !also) rest.splice(index, 1);
    else
      rest[index] = {
        storeId,
        templateIds,
        plannedMin: plannedMin - (shorter ? gone.plannedMin : 0),
      };
  }
  return rest;
}

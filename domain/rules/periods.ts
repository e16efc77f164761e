import type { Contract } from "../api/contracts";
import { addDays, daysBetween, mondayOf } from "./dates";
import type { DayRange } from "./repeating";

export type { DayRange };

export type Rhythm = Pick<Contract, "times" | "per" | "startsOn" | "endsOn">;

export interface Period extends DayRange {
  /** Nothing, when the line covers only a part of the period. */
  due: number;
  /** The days of the period on which the line runs. Only their tasks are the line's. */
  covered: DayRange;
}

export function monthOf(day: string): DayRange {
  const from = `${day.slice(0, 7)}-01`;
  return { from, to: addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1) };
}

export function weekOf(day: string): DayRange {
  const from = mondayOf(day);
  return { from, to: addDays(from, 6) };
}

function fortnightOf(day: string, startsOn: string): DayRange {
  const first = mondayOf(startsOn);
  const from = addDays(first, Math.floor(daysBetween(first, day) / 14) * 14);
  return { from, to: addDays(from, 13) };
}

/** The days that two ranges share. When there are none, it ends before it starts. */
export const overlapOf = (a: DayRange, b: DayRange): DayRange => ({
  from: a.from > b.from ? a.from : b.from,
  to: a.to < b.to ? a.to : b.to,
});

export const runsThroughout = ({ startsOn, endsOn }: Rhythm, { from, to }: DayRange) =>
  startsOn <= from && (endsOn ?? to) >= to;

/** The line's week, fortnight or month that holds this day. */
export function periodOn({ times, per, startsOn, endsOn }: Rhythm, day: string): Period {
  const { from, to } = { week: weekOf, fortnight: fortnightOf, month: monthOf }[per](day, startsOn);
  const covered = overlapOf({ from, to }, { from: startsOn, to: endsOn ?? to });
  return { from, to, covered, due: covered.from === from && covered.to === to ? times : 0 };
}

/** The first day, from today on, on which new terms would cut no period in two. */
export const nextPeriodStart = (line: Rhythm, today: string) =>
  line.startsOn >= today ? line.startsOn : addDays(periodOn(line, addDays(today, -1)).to, 1);

/** The line's periods that share a day with the range, in order. */
export function periodsTouching(line: Rhythm, { from, to }: DayRange): Period[] {
  const periods: Period[] = [];
  let period = periodOn(line, from > line.startsOn ? from : line.startsOn);
  while (period.from <= to && period.covered.from <= period.covered.to) {
    periods.push(period);
    period = periodOn(line, addDays(period.to, 1));
  }
  return periods;
}

/** The periods that a range answers for, so that ranges side by side count each period once. */
export const periodsEndingIn = (line: Rhythm, range: DayRange) =>
  periodsTouching(line, range).filter((period) => period.to <= range.to);

/**
 * How many of a period's visits an even pace makes by the end of `day`. Stores that are given
 * different lags, from 0 up to 1, take turns, so that monthly visits do not all fall in one week.
 */
export function dueBy({ from, to, due }: Period, day: string, lag = 0) {
  const passed = Math.min(1, (daysBetween(from, day) + 1) / (daysBetween(from, to) + 1));
  return Math.max(0, Math.ceil(due * passed - lag));
}

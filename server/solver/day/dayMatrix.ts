import { legPricing, waitPriceOf } from "@shelftrail/domain/rules/dayCost";
import { legsAmong } from "@shelftrail/domain/rules/legs";
import type { DayPlan, DaySchedule } from "@shelftrail/domain/rules/schedule";
import {
  ANY_TIME,
  arrivalAfter,
  earliestStart,
  END_OF_TIME,
  mealOf,
  openingsOf,
  TOO_LATE,
  unlessOver,
  type Meal,
  type Openings,
} from "@shelftrail/domain/rules/scheduleWindows";

export interface DayToOrder extends DayPlan {
  /** No order may be longer or end later than this. The present one keeps to it. */
  within?: Pick<DaySchedule, "metres" | "endMin">;
}

/**
 * A day as numbers. Node 0 is where it starts and ends, and the stops are the nodes from 1 on.
 * The leg from `a` to `b` is at `a * size + b`.
 */
export interface DayMatrix {
  size: number;
  metres: Float64Array;
  costs: Float64Array;
  seconds: Int32Array;
  departure: number;
  visitSeconds: Int32Array;
  openings: Openings[];
  meal: Meal | null;
  /** In metres a second. */
  waitPrice: number;
  mostMetres: number;
  latestEnd: number;
}

/** One closed store outweighs any distance. */
export const CLOSED_COST = 1e10;
export const NO_LIMITS = { mostMetres: Infinity, latestEnd: END_OF_TIME };
const NO_BREAK = -1;

/** A set of stops is a number, with this bit for each. A route's 30 stops fit. */
export const bitOf = (stop: number) => 1 << (stop - 1);

export const stopsOf = ({ size }: DayMatrix) => Array.from({ length: size - 1 }, (_, i) => i + 1);

export function dayMatrix(day: DayToOrder): DayMatrix {
  const { start, startsAtFirstStop, stops, within } = day;
  const points = [start, ...stops];
  const size = points.length;
  const departure = day.startMin * 60;
  const legBetween = legsAmong(day, points);
  const hours = stops.map((stop) =>
    unlessOver(openingsOf(stop.windows, stop.plannedMin), departure),
  );
  const priceOf = legPricing(day, hours);
  // A route ends at its last stop, so the legs back to node 0 stay at nothing.
  const [metres, costs] = [new Float64Array(size * size), new Float64Array(size * size)];
  const seconds = new Int32Array(size * size);
  for (let from = startsAtFirstStop ? 1 : 0; from < size; from++) {
    for (let to = 1; to < size; to++) {
      const leg = legBetween(from, to);
      metres[from * size + to] = leg.metres;
      costs[from * size + to] = priceOf(leg);
      seconds[from * size + to] = leg.seconds;
    }
  }
  return {
    size,
    metres,
    costs,
    seconds,
    departure,
    visitSeconds: Int32Array.of(0, ...stops.map((stop) => stop.plannedMin * 60)),
    openings: [ANY_TIME, ...hours],
    meal: mealOf(day),
    waitPrice: waitPriceOf(day),
    // Up to the last second that rounds to that minute.
    ...(within ? { mostMetres: within.metres, latestEnd: within.endMin * 60 + 29 } : NO_LIMITS),
  };
}

/** The same day, were waiting free. */
export const byDistance = (day: DayMatrix): DayMatrix => ({
  ...day,
  costs: day.metres,
  waitPrice: 0,
});

/**
 * Legs and waiting, plus `CLOSED_COST` for each stop that would be closed, with the break
 * where that is least. Infinite beyond the day's limits.
 */
export function costOf(day: DayMatrix, stops: ArrayLike<number>): number {
  let least = costWithBreak(day, stops, NO_BREAK);
  for (let at = 0; day.meal && at < stops.length; at++)
    least = Math.min(least, costWithBreak(day, stops, at));
  return least;
}

function costWithBreak(day: DayMatrix, stops: ArrayLike<number>, breakAt: number): number {
  const { size, openings, visitSeconds } = day;
  let [metres, cost, from, now, due] = [0, 0, 0, day.departure, day.meal];
  for (let at = 0; at < stops.length; at++) {
    const stop = stops[at];
    let ready = now + day.seconds[from * size + stop];
    let busyUntil = ready;
    if (due && at === breakAt) {
      ready = arrivalAfter(due, openings[stop], ready, visitSeconds[stop]);
      busyUntil += due.seconds;
      due = null;
    }
    const opens = earliestStart(openings[stop], ready);
    const start = Math.max(opens, ready);
    metres += day.metres[from * size + stop];
    cost += day.costs[from * size + stop] + day.waitPrice * (start - busyUntil);
    if (opens === TOO_LATE) cost += CLOSED_COST;
    now = start + visitSeconds[stop];
    from = stop;
    if (due && now > due.last) return Infinity;
  }
  return metres > day.mostMetres || now > day.latestEnd ? Infinity : cost + day.costs[from * size];
}

/** After this nobody waits any more. */
export const lastWaitOf = ({ meal, openings }: DayMatrix) =>
  Math.max(meal?.first ?? 0, ...openings.map((hours) => hours[hours.length - 2]));

export const metresOf = ({ size, metres }: DayMatrix, stops: number[]) =>
  stops.reduce((total, stop, at) => total + metres[(stops[at - 1] ?? 0) * size + stop], 0);

export function nearestNeighbour(day: DayMatrix): number[] {
  const { size, metres } = day;
  const left = stopsOf(day);
  const stops: number[] = [];
  while (left.length > 0) {
    const legs = left.map((stop) => metres[(stops.at(-1) ?? 0) * size + stop]);
    stops.push(...left.splice(legs.indexOf(Math.min(...legs)), 1));
  }
  return stops;
}

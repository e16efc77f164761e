import { ANY_TIME } from "@shelftrail/domain/rules/scheduleWindows";
import {
  byDistance,
  costOf,
  nearestNeighbour,
  NO_LIMITS,
  stopsOf,
  type DayMatrix,
} from "./dayMatrix";
import { descend } from "./descend";
import { exactOrder } from "./exactOrder";
import { improveOrder } from "./improveOrder";

export const EXACT_UP_TO = 12;
const MOST_ROUNDS = 24;
const QUICK_ROUNDS = 2;
const STEPS_A_STOP = 12;

/** The stops in the order that meets the fewest closed stores, and the cheapest of those. */
export function solveDay(day: DayMatrix): number[] {
  const exact = day.size - 1 <= EXACT_UP_TO;
  const found =
    day.mostMetres < Infinity ? withinLimits(day) : search(day, exact ? QUICK_ROUNDS : MOST_ROUNDS);
  // A good order to beat spares the exact search most of its work.
  return exact ? exactOrder(day, found) : found;
}

/** Effort is counted in steps, never in time, so that a busy machine gives the same order. */
const search = (day: DayMatrix, rounds: number) =>
  improveOrder(day, nearestNeighbour(day), rounds, STEPS_A_STOP * (day.size - 1));

/** Improves the present order, and shorter ones that care less for waits or hours, inside the limits. */
function withinLimits(day: DayMatrix): number[] {
  const shortest = { ...byDistance(day), ...NO_LIMITS };
  const careless = [
    { ...shortest, waitPrice: day.waitPrice / 4 },
    shortest,
    { ...shortest, openings: day.openings.map(() => ANY_TIME) },
  ];
  return [stopsOf(day), ...careless.map((relaxed) => search(relaxed, QUICK_ROUNDS))]
    .map((order) => descend(day, order))
    .reduce((best, order) => (costOf(day, order) < costOf(day, best) ? order : best));
}

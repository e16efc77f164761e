import { nearestNeighbour, type DayMatrix } from "./dayMatrix";
import { exactOrder } from "./exactOrder";
import { improveOrder } from "./improveOrder";

export const EXACT_UP_TO = 12;
const MOST_ROUNDS = 24;
const STEPS_A_STOP = 12;

/** The stops in the order that meets the fewest closed stores, and the shortest of those. */
export function solveDay(day: DayMatrix): number[] {
  const first = nearestNeighbour(day);
  const stops = first.length;
  // A good order to beat spares the exact search most of its work.
  if (stops <= EXACT_UP_TO) return exactOrder(day, improveOrder(day, first, 2, 5 * stops));
  // Effort is counted in steps, never in time, so that a busy machine gives the same order.
  return improveOrder(day, first, MOST_ROUNDS, STEPS_A_STOP * stops);
}

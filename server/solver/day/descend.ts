import { costOf, type DayMatrix } from "./dayMatrix";
import { reverse } from "./ruin";

/** What can be done to a stretch: turn it round, or send the stop at one end to the other. */
const MOVES: ((order: Int32Array, first: number, last: number) => void)[] = [
  reverse,
  (order, first, last) => {
    reverse(order, first + 1, last);
    reverse(order, first, last);
  },
  (order, first, last) => {
    reverse(order, first, last - 1);
    reverse(order, first, last);
  },
];

/** Makes every move that lowers the true cost, until none does. It never leaves the day's limits. */
export function descend(day: DayMatrix, from: number[]): number[] {
  const order = Int32Array.from(from);
  const trial = order.slice();
  let cost = costOf(day, order);
  for (let improved = true; improved;) {
    improved = false;
    for (let first = 0; first < order.length; first++) {
      for (let last = first + 1; last < order.length; last++) {
        for (const move of MOVES) {
          trial.set(order);
          move(trial, first, last);
          const tried = costOf(day, trial);
          if (tried >= cost) continue;
          order.set(trial);
          [cost, improved] = [tried, true];
        }
      }
    }
  }
  return [...order];
}

import {
  arrivalAfter,
  earliestStart,
  TOO_LATE,
  type Meal,
} from "@shelftrail/domain/rules/scheduleWindows";
import { bitOf, CLOSED_COST, costOf, lastWaitOf, type DayMatrix } from "./dayMatrix";

/** One way through a set of stops that ends at `stop`. */
interface Label {
  stop: number;
  cost: number;
  metres: number;
  leaves: number;
  /** The break, until it is taken. */
  due: Meal | null;
  previous: Label | null;
}

const firstOf = (set: number) => 32 - Math.clz32(set & -set);

/**
 * The best order there is, by Held and Karp's dynamic programme over sets of stops. With opening
 * hours the cheapest way to a stop may be too slow for what follows, so every way is kept that
 * no other beats in both cost and time. Ways that cannot beat the `known` order are dropped.
 */
export function exactOrder(day: DayMatrix, known: number[]): number[] {
  const { size, costs, seconds, openings, visitSeconds, waitPrice } = day;
  const all = bitOf(size) - 1;
  const toFinish = leastFinishes(size, costs);
  const metresLeft = day.mostMetres < Infinity ? leastFinishes(size, day.metres) : null;
  const beats = comparer(day);
  const labels = new Array<Label[] | undefined>(all + 1);
  labels[0] = [
    { stop: 0, cost: 0, metres: 0, leaves: day.departure, due: day.meal, previous: null },
  ];
  let bound = costOf(day, known);
  let best: Label | null = null;

  function extend(previous: Label, stop: number, seen: number, meal: Meal | null) {
    const leg = previous.stop * size + stop;
    const arrival = previous.leaves + seconds[leg];
    const ready = meal ? arrivalAfter(meal, openings[stop], arrival, visitSeconds[stop]) : arrival;
    const opens = earliestStart(openings[stop], ready);
    const start = Math.max(opens, ready);
    const leaves = start + visitSeconds[stop];
    const due = meal ? null : previous.due;
    if (leaves > day.latestEnd || (due && leaves > due.last)) return;

    const rest = (all ^ seen) * size + stop;
    const finish = toFinish[rest];
    const metres = previous.metres + day.metres[leg];
    const wait = start - arrival - (meal?.seconds ?? 0);
    const cost =
      previous.cost + costs[leg] + waitPrice * wait + (opens === TOO_LATE ? CLOSED_COST : 0);
    if (cost + finish >= bound || (metresLeft && metres + metresLeft[rest] > day.mostMetres))
      return;

    const label = { stop, cost, metres, leaves, due, previous };
    if (seen === all) [best, bound] = [label, cost + finish];
    else keepUnbeaten((labels[seen] ??= []), label, beats);
  }

  for (let seen = 0; seen < all; seen++) {
    for (const previous of labels[seen] ?? []) {
      const least = previous.cost + CLOSED_COST * closedBy(day, all ^ seen, previous.leaves);
      for (let left = all ^ seen; left > 0; left &= left - 1) {
        const stop = firstOf(left);
        const next = seen | bitOf(stop);
        const onwards = costs[previous.stop * size + stop] + toFinish[(all ^ next) * size + stop];
        if (least + onwards >= bound) continue;
        extend(previous, stop, next, null);
        if (previous.due) extend(previous, stop, next, previous.due);
      }
    }
  }
  return best ? wayTo(best) : known;
}

/** At `set * size + from`: the least sum of these legs from a stop through a set of others, at any hour. */
function leastFinishes(size: number, legs: Float64Array): Float64Array {
  const table = new Float64Array(bitOf(size) * size);
  for (let from = 1; from < size; from++) table[from] = legs[from * size];
  for (let set = 1; set < bitOf(size); set++) {
    for (let others = (bitOf(size) - 1) ^ set; others > 0; others &= others - 1) {
      const from = firstOf(others);
      let least = Infinity;
      for (let left = set; left > 0; left &= left - 1) {
        const to = firstOf(left);
        least = Math.min(least, legs[from * size + to] + table[(set ^ bitOf(to)) * size + to]);
      }
      table[set * size + from] = least;
    }
  }
  return table;
}

/** How many stops of a set can no longer be visited in their hours. */
function closedBy({ openings }: DayMatrix, set: number, now: number): number {
  let closed = 0;
  for (let left = set; left > 0; left &= left - 1) {
    if (earliestStart(openings[firstOf(left)], now) === TOO_LATE) closed++;
  }
  return closed;
}

type Beats = (a: Label, b: Label) => boolean;

/** Whoever leaves sooner may have to wait that much longer, until the last store has opened. */
function comparer(day: DayMatrix): Beats {
  const { waitPrice, mostMetres } = day;
  const lastWait = lastWaitOf(day);
  return (a, b) =>
    a.stop === b.stop &&
    a.leaves <= b.leaves &&
    a.due === b.due &&
    a.cost + waitPrice * Math.max(0, Math.min(b.leaves, lastWait) - a.leaves) <= b.cost &&
    (a.metres <= b.metres || mostMetres === Infinity);
}

function keepUnbeaten(labels: Label[], label: Label, beats: Beats): void {
  for (const other of labels) if (beats(other, label)) return;
  let kept = 0;
  for (const other of labels) if (!beats(label, other)) labels[kept++] = other;
  labels[kept] = label;
  labels.length = kept + 1;
}

const wayTo = ({ previous, stop }: Label): number[] => (previous ? [...wayTo(previous), stop] : []);

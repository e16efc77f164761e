import { earliestStart, TOO_LATE } from "@shelftrail/domain/rules/scheduleWindows";
import { bitOf, CLOSED_COST, costOf, type DayMatrix } from "./dayMatrix";

/** One way through a set of stops that ends at `stop`. */
interface Label {
  stop: number;
  cost: number;
  leaves: number;
  previous: Label | null;
}

const firstOf = (set: number) => 32 - Math.clz32(set & -set);

/**
 * The best order there is, by Held and Karp's dynamic programme over sets of stops. With opening
 * hours the shortest way to a stop may be too slow for what follows, so every way is kept that
 * no other beats in both cost and time. Ways that cannot beat the `known` order are dropped.
 */
export function exactOrder(day: DayMatrix, known: number[]): number[] {
  const { size, metres, seconds, openings, visitSeconds } = day;
  const all = bitOf(size) - 1;
  const toFinish = shortestFinishes(day);
  const labels = new Array<Label[] | undefined>(all + 1);
  labels[0] = [{ stop: 0, cost: 0, leaves: day.departure, previous: null }];
  let bound = costOf(day, known);
  let best: Label | null = null;

  for (let seen = 0; seen < all; seen++) {
    for (const previous of labels[seen] ?? []) {
      const lost = CLOSED_COST * closedBy(day, all ^ seen, previous.leaves);
      for (let left = all ^ seen; left > 0; left &= left - 1) {
        const stop = firstOf(left);
        const next = seen | bitOf(stop);
        const leg = previous.stop * size + stop;
        const finish = toFinish[(all ^ next) * size + stop];
        if (previous.cost + lost + metres[leg] + finish >= bound) continue;

        const arrival = previous.leaves + seconds[leg];
        const start = earliestStart(openings[stop], arrival);
        const cost = previous.cost + metres[leg] + (start === TOO_LATE ? CLOSED_COST : 0);
        if (cost + finish >= bound) continue;

        const label = {
          stop,
          cost,
          leaves: Math.max(start, arrival) + visitSeconds[stop],
          previous,
        };
        if (next === all) [best, bound] = [label, cost + finish];
        else keepUnbeaten((labels[next] ??= []), label);
      }
    }
  }
  return best ? wayTo(best) : known;
}

/** At `set * size + from`: the fewest metres from a stop through a set of others, at any hour. */
function shortestFinishes({ size, metres }: DayMatrix): Int32Array {
  const table = new Int32Array(bitOf(size) * size);
  for (let from = 1; from < size; from++) table[from] = metres[from * size];
  for (let set = 1; set < bitOf(size); set++) {
    for (let others = (bitOf(size) - 1) ^ set; others > 0; others &= others - 1) {
      const from = firstOf(others);
      let least = 2 ** 30;
      for (let left = set; left > 0; left &= left - 1) {
        const to = firstOf(left);
        least = Math.min(least, metres[from * size + to] + table[(set ^ bitOf(to)) * size + to]);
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

const beats = (a: Label, b: Label) => a.stop === b.stop && a.cost <= b.cost && a.leaves <= b.leaves;

function keepUnbeaten(labels: Label[], label: Label): void {
  for (const other of labels) if (beats(other, label)) return;
  let kept = 0;
  for (const other of labels) if (!beats(label, other)) labels[kept++] = other;
  labels[kept] = label;
  labels.length = kept + 1;
}

const wayTo = ({ previous, stop }: Label): number[] => (previous ? [...wayTo(previous), stop] : []);

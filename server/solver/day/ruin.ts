import type { Random } from "../random";
import { bitOf, stopsOf, type DayMatrix } from "./dayMatrix";

const REROUTE_CHANCE = 0.4;
const SCATTER_CHANCE = 0.45;
const NEAR_STOPS = 10;
const MOST_STRINGS = 4;
const LONGEST_STRING = 7;
const LONGEST_AT_CUT = 3;

/** The ways in which the search disturbs an order. Each gives the set of stops to take out. */
export class Ruin {
  /** By node: all stops, nearest first. */
  private readonly nearest: number[][];

  constructor(
    day: DayMatrix,
    private readonly random: Random,
  ) {
    const { size, metres } = day;
    this.nearest = Array.from({ length: size }, (_, from) =>
      stopsOf(day).sort((a, b) => metres[from * size + a] - metres[from * size + b]),
    );
  }

  /** May also rearrange the order in place. */
  strike(order: Int32Array): number {
    if (this.random.chance(REROUTE_CHANCE)) return this.reroute(order);
    const around = this.nearest[this.random.oneOf(order)];
    return this.random.chance(SCATTER_CHANCE) ? this.patch(around) : this.strings(order, around);
  }

  /**
   * Turns a stretch round so that two near stops meet (2-opt), or swaps its two parts (Or-opt),
   * and takes out a few stops at each cut.
   */
  private reroute(order: Int32Array): number {
    const { random } = this;
    const cut = random.between(0, order.length);
    const near = this.nearest[cut === 0 ? 0 : order[cut - 1]];
    const other = random.chance(0.2)
      ? order.length
      : order.indexOf(near[random.between(0, Math.min(NEAR_STOPS, order.length) - 1)]) + 1;
    const first = Math.min(cut, other);
    const last = Math.max(cut, other) - 1;
    reverse(order, first, last);
    let out = 0;
    if (first < last && random.chance(0.4)) {
      const middle = random.between(first, last - 1);
      const turnBack = random.between(1, 3);
      if (turnBack !== 1) reverse(order, first, middle);
      if (turnBack !== 2) reverse(order, middle + 1, last);
      out = this.atCut(order, middle);
    }
    return out | this.atCut(order, first) | this.atCut(order, last);
  }

  /** The stops nearest to a place, at whatever hour they are visited. */
  private patch(around: number[]): number {
    let out = 0;
    for (let i = this.random.between(1, Math.min(NEAR_STOPS, around.length)); i > 0; i--)
      out |= bitOf(around[i - 1]);
    return out;
  }

  /** A few runs of consecutive stops that pass near a place. */
  private strings(order: Int32Array, around: number[]): number {
    let out = 0;
    let wanted = this.random.between(1, MOST_STRINGS);
    for (let i = 0; i < around.length && wanted > 0; i++) {
      if (out & bitOf(around[i])) continue;
      out |= this.string(order, order.indexOf(around[i]), this.random.between(1, LONGEST_STRING));
      wanted--;
    }
    return out;
  }

  private atCut(order: Int32Array, at: number): number {
    return this.string(order, at, this.random.between(0, LONGEST_AT_CUT));
  }

  private string(order: Int32Array, through: number, length: number): number {
    const first = through - this.random.between(0, length - 1);
    const end = Math.min(order.length, first + length);
    let out = 0;
    for (let at = Math.max(0, first); at < end; at++) out |= bitOf(order[at]);
    return out;
  }
}

export function reverse(order: Int32Array, first: number, last: number): void {
  for (; first < last; first++, last--) {
    const stop = order[first];
    order[first] = order[last];
    order[last] = stop;
  }
}

import {
  ANY_TIME,
  arrivalAfter,
  earliestStart,
  END_OF_TIME,
  latestArrival,
  TOO_LATE,
  type Openings,
} from "@shelftrail/domain/rules/scheduleWindows";
import type { Random } from "../random";
import { bitOf, CLOSED_COST, type DayMatrix } from "./dayMatrix";

/** How often a better gap is overlooked, so that the same ruin can be mended in another way. */
const BLINK = 0.01;

/**
 * An order that is being taken apart and put together again. It may be late at a price: the day
 * then goes on as if the stop had been on time, so that each delay is paid for once.
 */
export class DraftOrder {
  /** The stops in order, once all are in. */
  readonly stops: Int32Array;
  /** The legs' costs, plus `CLOSED_COST` for each stop whose hours were given up. */
  baseCost = 0;
  /** Metres for each second late. */
  price = 0.5;
  /** Never late: a stop that cannot be on time has its hours given up. */
  strict = false;
  /** Whether a stop is drawn to a wait that it would fill, although a later one might do so too. */
  fillsWaits = false;

  /** Node 0, the stops that are in, and node 0 again. */
  private readonly nodes: Int32Array;
  private length = 0;
  /** By position: the soonest that it is left, and the seconds late, waiting and on break up to there. */
  private readonly leaves: Int32Array;
  private readonly lateBefore: Int32Array;
  private readonly waited: Int32Array;
  private readonly rested: Int32Array;
  /** By position: the last arrival that delays nothing more, and the seconds late from there on. */
  private readonly latest: Int32Array;
  private readonly lateAfter: Int32Array;
  /** By node: the hours that it is held to. */
  private readonly hours: Openings[];

  constructor(
    private readonly day: DayMatrix,
    private readonly random: Random,
  ) {
    const column = () => new Int32Array(day.size + 1);
    this.nodes = column();
    this.stops = this.nodes.subarray(1, -1);
    this.leaves = column().fill(day.departure);
    this.lateBefore = column();
    this.waited = column();
    this.rested = column();
    this.latest = column();
    this.lateAfter = column();
    this.hours = [...day.openings];
  }

  get secondsLate(): number {
    return this.lateBefore[this.length];
  }

  /** Without the waiting, which is the one cost that more stops can lower. */
  get costSoFar(): number {
    return this.baseCost + this.price * this.secondsLate;
  }

  get waitCost(): number {
    return this.day.waitPrice * this.waited[this.length];
  }

  /** Starts from an order without the set `out`, and gives the stops that are left to put in. */
  load(order: Int32Array, out: number): number[] {
    const { nodes } = this;
    const { size, costs, openings } = this.day;
    const left: number[] = [];
    let length = 0;
    let total = 0;
    for (let i = 0; i < order.length; i++) {
      const stop = order[i];
      this.hours[stop] = openings[stop];
      nodes[length + 1] = stop;
      if (out & bitOf(stop) || (this.timeForwards(length + 1) > 0 && this.strict)) left.push(stop);
      else total += costs[nodes[length++] * size + stop];
    }
    nodes[length + 1] = 0;
    this.latest[length + 1] = END_OF_TIME;
    this.lateAfter[length + 1] = 0;
    for (let at = length; at > 0; at--) this.timeBackwards(at);
    this.length = length;
    this.baseCost = total + costs[nodes[length] * size];
    return left;
  }

  /** Puts a stop where it costs least. */
  insert(stop: number): void {
    const { nodes, latest, lateAfter } = this;
    let gap = this.cheapestGap(stop);
    if (this.strict && this.timeCost(stop, gap, 1, 0) > 0) {
      this.hours[stop] = ANY_TIME;
      this.baseCost += CLOSED_COST;
      gap = this.cheapestGap(stop);
    }
    this.baseCost += this.detour(stop, gap);
    for (let at = ++this.length; at > gap; at--) {
      nodes[at + 1] = nodes[at];
      latest[at + 1] = latest[at];
      lateAfter[at + 1] = lateAfter[at];
    }
    nodes[gap + 1] = stop;
    for (let at = gap + 1; at <= this.length; at++) this.timeForwards(at);
    // The break may have moved.
    for (let at = this.day.meal ? this.length : gap + 1; at > 0; at--) this.timeBackwards(at);
  }

  /** A gap has the number of the position before it. */
  private cheapestGap(stop: number): number {
    const { waited } = this;
    const waitPrice = this.fillsWaits ? this.day.waitPrice : 0;
    const paidAlready = this.price * this.secondsLate;
    let best = this.length;
    let least = this.detour(stop, best) + this.timeCost(stop, best, this.price, waitPrice);
    for (let gap = 0; gap < this.length; gap++) {
      const detour = this.detour(stop, gap);
      if (detour + paidAlready + waitPrice * waited[gap] >= least) continue;
      const cost = detour + this.timeCost(stop, gap, this.price, waitPrice);
      if (cost >= least || this.random.chance(BLINK)) continue;
      best = gap;
      least = cost;
    }
    return best;
  }

  private detour(stop: number, gap: number): number {
    const { size, costs } = this.day;
    const before = this.nodes[gap] * size;
    const after = this.nodes[gap + 1];
    return costs[before + stop] + costs[stop * size + after] - costs[before + after];
  }

  /** The day's lateness and waiting with a stop in this gap, if the others kept their windows and break. */
  private timeCost(stop: number, gap: number, latePrice: number, waitPrice: number): number {
    const { size, seconds, visitSeconds } = this.day;
    const { nodes, leaves, waited } = this;
    const arrival = leaves[gap] + seconds[nodes[gap] * size + stop];
    const start = this.startOf(stop, arrival);
    const nextArrival = start + visitSeconds[stop] + seconds[stop * size + nodes[gap + 1]];
    const added = Math.max(0, arrival - start) + Math.max(0, nextArrival - this.deadlineAfter(gap));
    const lateCost = latePrice * (this.lateBefore[gap] + added + this.lateAfter[gap + 1]);
    if (waitPrice === 0) return lateCost;

    const delay = nextArrival - leaves[gap] - seconds[nodes[gap] * size + nodes[gap + 1]];
    const othersWait = Math.max(waited[gap], waited[this.length] - delay);
    return lateCost + waitPrice * (othersWait + Math.max(0, start - arrival));
  }

  private startOf(stop: number, arrival: number): number {
    const hours = this.hours[stop];
    const start = earliestStart(hours, arrival);
    return start === TOO_LATE ? hours[hours.length - 1] : start;
  }

  /** Gives the seconds late so far. The break is taken where it is free, or else at its last chance. */
  private timeForwards(at: number): number {
    const { size, seconds, visitSeconds, meal } = this.day;
    const stop = this.nodes[at];
    const arrival = this.leaves[at - 1] + seconds[this.nodes[at - 1] * size + stop];
    let ready = arrival;
    let start = this.startOf(stop, arrival);
    let rest = 0;
    if (meal && this.rested[at - 1] === 0) {
      const after = arrivalAfter(meal, this.hours[stop], arrival, visitSeconds[stop]);
      if (after <= start || start + visitSeconds[stop] > meal.last) {
        ready = after;
        start = this.startOf(stop, after);
        rest = meal.seconds;
      }
    }
    this.leaves[at] = start + visitSeconds[stop];
    this.rested[at] = this.rested[at - 1] + rest;
    this.waited[at] = this.waited[at - 1] + Math.max(start, ready) - arrival - rest;
    return (this.lateBefore[at] = this.lateBefore[at - 1] + Math.max(0, ready - start));
  }

  /** The last arrival at the next position, allowing for a break on the way. */
  private deadlineAfter(at: number): number {
    return this.latest[at + 1] - (at < this.length ? this.rested[at + 1] - this.rested[at] : 0);
  }

  private timeBackwards(at: number): void {
    const { size, seconds, visitSeconds } = this.day;
    const stop = this.nodes[at];
    const hours = this.hours[stop];
    const deadline =
      this.deadlineAfter(at) - seconds[stop * size + this.nodes[at + 1]] - visitSeconds[stop];
    this.latest[at] = latestArrival(hours, Math.max(deadline, hours[0]));
    this.lateAfter[at] = this.lateAfter[at + 1] + Math.max(0, hours[0] - deadline);
  }
}

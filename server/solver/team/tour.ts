import { LIMITS } from "@shelftrail/domain/limits";
import {
  arrivalAfter,
  earliestStart,
  END_OF_TIME,
  latestArrival,
  mealOf,
  TOO_LATE,
  type Meal,
  type Openings,
} from "@shelftrail/domain/rules/scheduleWindows";
import type { Random } from "../random";
import { ANYWHERE, type LegTable } from "./legTable";
import type { TeamDay, TeamPromoter } from "./task";
import type { Visit } from "./visit";

/** How often a gap is overlooked, so that the same ruin can be mended in another way. */
const BLINK = 0.01;
const NEVER = END_OF_TIME + 1;

/** A promoter during the search. */
export interface Worker {
  index: number;
  promoter: TeamPromoter;
  legs: LegTable;
  fullWaitPrice: number;
  waitPrice: number;
  tours: Tour[];
  /** Of all of their tours. */
  visitSeconds: number;
  /** By week. */
  minutesLeft: number[];
}

/** The best place found so far for a visit. */
export interface Spot {
  tour: Tour | null;
  gap: number;
  cost: number;
}

const column = () => new Array<number>(LIMITS.stopsPerRoute + 2).fill(0);

function leaving(openings: Openings, arrival: number, seconds: number): number {
  const start = earliestStart(openings, arrival);
  return start === TOO_LATE ? NEVER : start + seconds;
}

/** One promoter's day. Gap `n` lies before visit `n`, and the last gap after the last visit. */
export class Tour {
  visits: readonly Visit[] = [];
  readonly day: number;
  readonly start: number;
  readonly shiftEnd: number;
  metres = 0;
  travelSeconds = 0;
  visitSeconds = 0;
  /** Taking a visit out can make a tour late: two short legs may be quicker than one long one. */
  onTime = true;
  /** No longer visit fits in any gap. */
  room = 0;
  /** What it costs, in metres, to have any work on this day. */
  openingCost = 0;
  /** The last placing that asked it. */
  asked = 0;

  private readonly meal: Meal | null;
  private workSeconds = 0;
  private waitSeconds = 0;
  private firstGap = 0;
  /** By gap: the place before it, its leg, and when that must end at the latest. */
  private readonly places = column();
  private readonly legMetres = column();
  private readonly legSeconds = column();
  private readonly latest = column();
  /** By gap: the soonest that its leg begins, without the break and after it. */
  private readonly leaves = column();
  private readonly leavesRested = column();

  constructor(
    readonly worker: Worker,
    readonly terms: TeamDay,
    readonly origin: number,
  ) {
    const { promoter } = worker;
    this.day = terms.day;
    this.start = this.leaves[0] = terms.startMin * 60;
    this.shiftEnd = promoter.shiftEndMin * 60;
    this.meal = mealOf({ ...promoter, startMin: terms.startMin });
    this.places[0] = origin;
    this.leavesRested[0] = NEVER;
  }

  /** In metres. */
  get cost(): number {
    return this.visits.length === 0 ? 0 : this.openingCost + this.metres + this.waitCost;
  }

  /** The most that one more visit can save. */
  get waitCost(): number {
    return this.worker.waitPrice * this.waitSeconds;
  }

  /** As the route's `plannedMin` will be. */
  get minutes(): number {
    return Math.round(this.workSeconds / 60);
  }

  get keepsRules(): boolean {
    return this.onTime && this.worker.minutesLeft[this.terms.week] >= 0;
  }

  /** Becomes the tour of these visits, in this order. */
  follow(visits: readonly Visit[]): void {
    const { worker, day, places, legMetres, legSeconds, leaves, leavesRested, latest } = this;
    const last = visits.length;
    let metres = 0;
    let travel = 0;
    let work = 0;
    this.visits = visits;
    this.firstGap = 0;
    for (let gap = 0; gap < last; gap++) {
      const visit = visits[gap];
      const leg = (legMetres[gap] = worker.legs.metres(places[gap], visit.place));
      const seconds = (legSeconds[gap] = worker.legs.seconds(places[gap], visit.place, leg));
      places[gap + 1] = visit.place;
      leaves[gap + 1] = leaving(visit.openings[day], leaves[gap] + seconds, visit.seconds);
      leavesRested[gap + 1] = this.leavingRested(visit, leaves[gap], leavesRested[gap], seconds);
      metres += leg;
      travel += seconds;
      work += seconds + visit.seconds;
      if (visit.first) this.firstGap = gap + 1;
    }
    worker.minutesLeft[this.terms.week] += this.minutes - Math.round(work / 60);
    const end = this.endLessBreak(leaves[last], leavesRested[last]);
    this.metres = metres;
    this.travelSeconds = travel;
    this.workSeconds = work;
    this.onTime = end < NEVER;
    this.waitSeconds = this.onTime ? end - this.start - work : 0;

    places[last + 1] = ANYWHERE;
    legMetres[last] = legSeconds[last] = 0;
    latest[last] = this.shiftEnd;
    let room = this.shiftEnd - leaves[last];
    for (let gap = last - 1; gap >= 0; gap--) {
      const deadline = latest[gap + 1] - legSeconds[gap + 1] - visits[gap].seconds;
      latest[gap] = latestArrival(visits[gap].openings[day], deadline);
      room = Math.max(room, latest[gap] - leaves[gap]);
    }
    this.room = last + this.terms.worked < LIMITS.stopsPerRoute ? room : -1;
  }

  /**
   * Becomes the `best` spot if the visit costs less in one of its gaps, on top of `baseCost`.
   * With `blinks`, nearly so. A tour never goes to a store twice.
   */
  bid(visit: Visit, baseCost: number, best: Spot, blinks: Random | null): void {
    const { places, legMetres, firstGap, waitCost } = this;
    const { length } = this.visits;
    const there = this.worker.legs.metresTo(visit.place);
    const onwards = this.worker.legs.metresFrom(visit.place);
    const base = length === 0 ? baseCost + this.openingCost : baseCost;
    const openings = visit.openings[this.day];
    if (openings.length === 0) return;
    const soonestEnd = openings[0] + visit.seconds;
    const lastStart = openings[openings.length - 1];
    for (let gap = firstGap, last = visit.first ? firstGap : length; gap <= last; gap++) {
      if (this.leaves[gap] > lastStart) return;
      if (this.latest[gap] < soonestEnd) continue;
      const metresThere = there[places[gap]];
      const metresOn = onwards[places[gap + 1]];
      const detour = metresThere + metresOn - legMetres[gap];
      if (base + detour - waitCost >= best.cost) continue;
      const wait = this.waitWith(visit, gap, metresThere, metresOn);
      const cost = base + detour - waitCost + this.worker.waitPrice * wait;
      if (wait === NEVER || cost >= best.cost || blinks?.chance(BLINK)) continue;
      if (this.goesTo(visit)) return;
      best.tour = this;
      best.gap = gap;
      best.cost = cost;
    }
  }

  fitsLast(visit: Visit): boolean {
    const gap = this.visits.length;
    if (this.room < visit.seconds || (visit.first && gap > this.firstGap)) return false;
    const metres = this.worker.legs.metres(this.places[gap], visit.place);
    return this.waitWith(visit, gap, metres, 0) < NEVER && !this.goesTo(visit);
  }

  /** Whether the visit would fit, were the day free. */
  reaches({ place, openings, seconds }: Visit): boolean {
    const { legs } = this.worker;
    const arrival = this.start + legs.seconds(this.origin, place, legs.metres(this.origin, place));
    return leaving(openings[this.day], arrival, seconds) <= this.shiftEnd;
  }

  private goesTo({ place }: Visit): boolean {
    for (let at = this.visits.length; at > 0; at--) if (this.places[at] === place) return true;
    return false;
  }

  /** The day's seconds of waiting with a visit in this gap, or `NEVER` if it does not fit there. */
  private waitWith(visit: Visit, gap: number, metresThere: number, metresOn: number): number {
    const { worker, day, visits, places, leaves, latest, legSeconds } = this;
    if (latest[gap] - leaves[gap] < visit.seconds) return NEVER;
    const there = worker.legs.seconds(places[gap], visit.place, metresThere);
    let travel = worker.legs.seconds(visit.place, places[gap + 1], metresOn);
    let now = leaving(visit.openings[day], leaves[gap] + there, visit.seconds);
    if (now + travel > latest[gap]) return NEVER;
    const work = this.workSeconds + there + visit.seconds + travel - legSeconds[gap];
    if (Math.round(work / 60) - this.minutes > worker.minutesLeft[this.terms.week]) return NEVER;

    let rested = this.leavingRested(visit, leaves[gap], this.leavesRested[gap], there);
    for (let at = gap; at < visits.length; at++) {
      rested = this.leavingRested(visits[at], now, rested, travel);
      now = leaving(visits[at].openings[day], now + travel, visits[at].seconds);
      travel = legSeconds[at + 1];
    }
    const end = this.endLessBreak(now, rested);
    return end === NEVER ? NEVER : end - this.start - work;
  }

  /** The soonest that a visit is left with the break behind: taken earlier, or on the way to it. */
  private leavingRested(visit: Visit, unrested: number, rested: number, travel: number): number {
    const { meal } = this;
    if (!meal) return NEVER;
    const openings = visit.openings[this.day];
    const restingNow =
      unrested <= meal.last
        ? arrivalAfter(meal, openings, unrested + travel, visit.seconds)
        : NEVER;
    return leaving(openings, Math.min(rested + travel, restingNow), visit.seconds);
  }

  private endLessBreak(unrested: number, rested: number): number {
    const { meal, shiftEnd } = this;
    const without = unrested <= shiftEnd && (!meal || unrested <= meal.last) ? unrested : NEVER;
    return meal && rested <= shiftEnd ? Math.min(without, rested - meal.seconds) : without;
  }
}

import { LIMITS } from "@shelftrail/domain/limits";
import {
  earliestStart,
  latestArrival,
  TOO_LATE,
  type Openings,
} from "@shelftrail/domain/rules/scheduleWindows";
import type { Random } from "../random";
import type { TeamStore } from "./task";

/** The place that is no distance from any other: where every day ends, and starts without a home. */
export const ANYWHERE = 0;
export const NO_GAP = -1;
/** How often a gap is overlooked, so that the same ruin can be mended in another way. */
const BLINK = 0.01;

/** A store during the search. */
export interface Site {
  index: number;
  place: number;
  /** By place. */
  metresTo: Int32Array;
  visitSeconds: number;
  /** By day. */
  openings: Openings[];
  planned: TeamStore["planned"];
  visits: Visit[];
  /** The days that its visits should at least lie apart. */
  spacing: number;
  /** Nearest first, itself included. */
  nearSites: Site[];
  nearWorkers: Worker[];
}

export interface Visit {
  site: Site;
  /** Its part of the range. */
  firstDay: number;
  lastDay: number;
  tour: Tour | null;
}

/** A promoter during the search. */
export interface Worker {
  index: number;
  home: number;
  shiftStart: number;
  shiftEnd: number;
  pace: { seconds(metres: number): number };
  tours: Tour[];
  /** Of all of their tours. */
  visitSeconds: number;
}

const column = () => new Int32Array(LIMITS.stopsPerRoute + 2);

/** One promoter's day. Gap `n` lies before visit `n`, and the last gap after the last visit. */
export class Tour {
  visits: readonly Visit[] = [];
  metres = 0;
  travelSeconds = 0;
  visitSeconds = 0;
  /** Taking a visit out can make a tour late: two short legs may be quicker than one long one. */
  onTime = true;
  /** No longer visit fits in any gap. */
  room = 0;

  /** By gap: the place before it, its leg, when that begins, and when it must end at the latest. */
  private readonly places = column();
  private readonly legs = column();
  private readonly leaves = column();
  private readonly latest = column();

  constructor(
    readonly worker: Worker,
    readonly day: number,
  ) {
    this.places[0] = worker.home;
    this.leaves[0] = worker.shiftStart;
    this.follow([]);
  }

  /** Becomes the tour of these visits, in this order. */
  follow(visits: readonly Visit[]): void {
    const { worker, day, places, legs, leaves, latest } = this;
    this.visits = visits;
    this.metres = this.travelSeconds = 0;
    this.onTime = true;
    for (let gap = 0; gap < visits.length; gap++) {
      const { site } = visits[gap];
      const leg = site.metresTo[places[gap]];
      const travel = worker.pace.seconds(leg);
      const start = earliestStart(site.openings[day], leaves[gap] + travel);
      if (start === TOO_LATE || start + site.visitSeconds > worker.shiftEnd) this.onTime = false;
      legs[gap] = leg;
      places[gap + 1] = site.place;
      leaves[gap + 1] = start + site.visitSeconds;
      this.metres += leg;
      this.travelSeconds += travel;
    }
    places[visits.length + 1] = ANYWHERE;
    legs[visits.length] = 0;
    latest[visits.length] = worker.shiftEnd;
    this.room = worker.shiftEnd - leaves[visits.length];
    for (let gap = visits.length - 1; gap >= 0; gap--) {
      const { site } = visits[gap];
      const deadline = latest[gap + 1] - worker.pace.seconds(legs[gap + 1]) - site.visitSeconds;
      latest[gap] = latestArrival(site.openings[day], deadline);
      this.room = Math.max(this.room, latest[gap] - leaves[gap]);
    }
    if (visits.length === LIMITS.stopsPerRoute) this.room = -1;
  }

  /** Where a visit fits with the least detour, if that is below `limit`. With `blinks`, nearly so. */
  cheapestGap(site: Site, limit: number, blinks: Random | null): number {
    const { places, legs } = this;
    const { metresTo } = site;
    let best = NO_GAP;
    let onwards = metresTo[places[0]];
    for (let gap = 0, last = this.visits.length; gap <= last; gap++) {
      const there = onwards;
      onwards = metresTo[places[gap + 1]];
      const detour = there + onwards - legs[gap];
      if (detour >= limit || !this.fits(site, gap) || blinks?.chance(BLINK)) continue;
      best = gap;
      limit = detour;
    }
    return best;
  }

  detour({ metresTo }: Site, gap: number): number {
    return metresTo[this.places[gap]] + metresTo[this.places[gap + 1]] - this.legs[gap];
  }

  fits(site: Site, gap: number): boolean {
    if (Math.min(this.room, this.latest[gap] - this.leaves[gap]) < site.visitSeconds) return false;
    const { pace } = this.worker;
    const arrival = this.leaves[gap] + pace.seconds(site.metresTo[this.places[gap]]);
    const start = earliestStart(site.openings[this.day], arrival);
    if (start === TOO_LATE) return false;
    const onwards = pace.seconds(site.metresTo[this.places[gap + 1]]);
    return start + site.visitSeconds + onwards <= this.latest[gap];
  }
}

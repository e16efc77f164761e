import { joinedWork } from "@shelftrail/domain/rules/routePlan";
import { openingsOf, type Openings } from "@shelftrail/domain/rules/scheduleWindows";
import type { TeamStop, TeamStore } from "./task";
import type { Tour, Worker } from "./tour";

/** One of a need's visits. */
export interface Unit {
  need: number;
  /** One bit, which stands for its line among those of its store. */
  line: number;
  /** By day: by how many days it would be out of its part of the range, or too near a served day. */
  misfit: number[];
  /** The days that its line's visits should at least lie apart. */
  spacing: number;
}

/** A stop with the new work that it holds. Plain data, so that it can go to a thread. */
export interface Stop extends TeamStop {
  units: Unit[];
  /** It was on its day to begin with, and stays. */
  kept: boolean;
}

export const joined = (own: Stop, added: Stop): Stop => ({
  ...own,
  ...joinedWork(own, added),
  first: own.kept ? own.first : own.first || added.first,
  units: [...own.units, ...added.units],
});

/** A store during the search. */
export interface Site {
  store: TeamStore;
  place: number;
  resting: boolean;
  /** Its stops that the search may move. */
  visits: Visit[];
  kept: Visit[];
  /** Some of what it needs is on a day already. */
  served: boolean;
  /** The plan goes on with visits that its usual promoters have begun. */
  spokenFor: boolean;
  /** Those that have `visits`, nearest first and itself included. */
  nearSites: Site[];
  nearWorkers: Worker[];
  /** Who last lost one of its visits. */
  lastWorker: Worker | null;
  /** The metres from the nearest place where a day starts. */
  remoteness: number;
}

/** A stop during the search. */
export class Visit {
  tour: Tour | null = null;
  readonly place: number;
  readonly seconds: number;
  readonly kept: boolean;
  readonly first: boolean;
  /** By day. */
  readonly openings: Openings[];
  readonly misfit: Float64Array;
  readonly lines: number = 0;
  readonly spacing: number;

  constructor(
    readonly site: Site,
    readonly stop: Stop,
    days: number,
  ) {
    this.place = site.place;
    this.seconds = stop.plannedMin * 60;
    this.kept = stop.kept || site.resting;
    this.first = stop.first ?? false;
    const week = site.store.week.map((windows) => openingsOf(windows, stop.plannedMin));
    this.openings = Array.from({ length: days }, (_, day) => week[day % 7]);
    this.misfit = new Float64Array(stop.units.length > 0 ? days : 0);
    this.spacing = days;
    for (const unit of stop.units) {
      unit.misfit.forEach((misfit, day) => (this.misfit[day] += misfit));
      this.lines |= unit.line;
      this.spacing = Math.min(this.spacing, unit.spacing);
    }
  }

  /** The same store's visit for another stop. */
  as(stop: Stop): Visit {
    return new Visit(this.site, stop, this.openings.length);
  }
}

export const isPlaced = (visit: Visit) => visit.tour !== null;

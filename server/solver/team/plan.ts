import type { Balance } from "./balance";
import { measureCrowding } from "./spread";
import type { Site, Tour, Visit, Worker } from "./tour";

// What the search weighs, in metres. Each of these gives way to the ones before it.
const UNPLACED_VISIT = 1e8;
const ANOTHER_PROMOTER = 400_000;
const CROWDED_DAY = 100_000;
const UNEVEN_SECOND = 8;

/** Who visits what, as the search changes it. Changes are weighed together, then kept or undone. */
export class Plan {
  /** The cost of the changes that are neither kept nor undone yet. */
  change = 0;
  balance: Balance | null = null;
  /** The tours that those changes touched, and what each held before. */
  readonly touched: Tour[] = [];
  private readonly held: (readonly Visit[])[] = [];
  private readonly crowding: Float64Array;

  constructor(days: number) {
    this.crowding = new Float64Array(days);
  }

  /** Prepares `dayCost` for a visit that is on no tour. */
  consider(visit: Visit): void {
    measureCrowding(visit, this.crowding);
  }

  /** What it costs, apart from distance, to give one more of a store's visits to this promoter. */
  workerCost(site: Site, worker: Worker): number {
    const uneven = this.balance?.addedToPerson(worker, site.visitSeconds) ?? 0;
    return UNEVEN_SECOND * uneven + (isNewFace(site, worker) ? ANOTHER_PROMOTER : 0);
  }

  /** And what it costs to make the visit last considered on the day of this tour. */
  dayCost(site: Site, tour: Tour): number {
    const uneven = this.balance?.addedToDay(tour, site.visitSeconds) ?? 0;
    return UNEVEN_SECOND * uneven + CROWDED_DAY * this.crowding[tour.day];
  }

  insert(visit: Visit, tour: Tour, gap: number): void {
    this.change += this.placedCost(visit, tour);
    assign(visit, tour);
    this.reroute(tour, tour.visits.toSpliced(gap, 0, visit));
  }

  /** Takes consecutive visits off a tour, and adds them to `loose`. */
  remove(tour: Tour, first: number, count: number, loose: Visit[]): void {
    if (count === 0) return;
    for (let at = first; at < first + count; at++) {
      const visit = tour.visits[at];
      assign(visit, null);
      this.change -= this.placedCost(visit, tour);
      loose.push(visit);
    }
    this.reroute(tour, tour.visits.toSpliced(first, count));
  }

  /** Keeps the changes if they cost less than `tolerance`, and else undoes them. */
  settle(tolerance: number): void {
    const { touched, held } = this;
    if (this.change >= tolerance || touched.some(isLate)) {
      for (const tour of touched) for (const visit of tour.visits) assign(visit, null);
      for (let i = 0; i < touched.length; i++) {
        for (const visit of held[i]) assign(visit, touched[i]);
        touched[i].follow(held[i]);
      }
    }
    this.change = touched.length = held.length = 0;
  }

  private reroute(tour: Tour, visits: readonly Visit[]): void {
    if (!this.touched.includes(tour)) {
      this.touched.push(tour);
      this.held.push(tour.visits);
    }
    this.change -= tour.metres;
    tour.follow(visits);
    this.change += tour.metres;
  }

  /** A store's first visit counts double: when time is short, none should go without. */
  private placedCost(visit: Visit, tour: Tour): number {
    const { site } = visit;
    const first = site.planned.length === 0 && !site.visits.some(isPlaced);
    this.consider(visit);
    return (
      this.workerCost(site, tour.worker) +
      this.dayCost(site, tour) -
      UNPLACED_VISIT * (first ? 2 : 1)
    );
  }
}

const isLate = (tour: Tour) => !tour.onTime;
export const isPlaced = (visit: Visit) => visit.tour !== null;

function assign(visit: Visit, tour: Tour | null): void {
  if (visit.tour) addLoad(visit.tour, -visit.site.visitSeconds);
  if (tour) addLoad(tour, visit.site.visitSeconds);
  visit.tour = tour;
}

function addLoad(tour: Tour, seconds: number): void {
  tour.visitSeconds += seconds;
  tour.worker.visitSeconds += seconds;
}

/** Whether the store has visits, and none of them by this promoter. */
function isNewFace({ planned, visits }: Site, worker: Worker): boolean {
  let visited = planned.length > 0;
  for (const { promoter } of planned) if (promoter === worker.index) return false;
  for (const { tour } of visits) {
    if (tour?.worker === worker) return false;
    visited ||= tour !== null;
  }
  return visited;
}

import type { Balance } from "./balance";
import { measureCrowding } from "./spread";
import type { Tour, Worker } from "./tour";
import { isPlaced, type Site, type Visit } from "./visit";

// What the search weighs beside travel and waiting, in metres.
const UNPLACED_VISIT = 1e8;
export const ANOTHER_PROMOTER = 400_000;
const CROWDED_DAY = 100_000;
/** For starting a route, when there are routes that could be filled. */
export const FREE_DAY = 30_000;
const NOT_THE_USUAL_PROMOTER = 15_000;
const DOUBTFUL_DAY = 10_000;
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

  /** What it costs, apart from travel and waiting, to give a visit to this promoter. */
  workerCost({ site, seconds }: Visit, worker: Worker): number {
    const uneven = this.balance?.addedToPerson(worker, seconds) ?? 0;
    return UNEVEN_SECOND * uneven + newFaceCost(site, worker);
  }

  /** And what it costs to make the visit last considered on the day of this tour. */
  dayCost({ seconds }: Visit, tour: Tour): number {
    const uneven = this.balance?.addedToDay(tour, seconds) ?? 0;
    const doubt = tour.terms.doubtful ? DOUBTFUL_DAY : 0;
    return UNEVEN_SECOND * uneven + CROWDED_DAY * this.crowding[tour.day] + doubt;
  }

  insert(visit: Visit, tour: Tour, gap: number): void {
    this.change += this.placedCost(visit, tour);
    assign(visit, tour);
    this.reroute(tour, tour.visits.toSpliced(gap, 0, visit));
  }

  /** Takes consecutive visits off a tour, but for those that are kept, and adds them to `loose`. */
  remove(tour: Tour, first: number, count: number, loose: Visit[]): void {
    const before = loose.length;
    for (let at = first; at < first + count; at++) {
      const visit = tour.visits[at];
      if (visit.kept) continue;
      assign(visit, null);
      visit.site.lastWorker = tour.worker;
      this.change -= this.placedCost(visit, tour);
      loose.push(visit);
    }
    if (loose.length > before) this.reroute(tour, tour.visits.filter(isPlaced));
  }

  /** Keeps the changes if they cost less than `tolerance`, and else undoes them. */
  settle(tolerance: number): void {
    const { touched, held } = this;
    if (this.change >= tolerance || !touched.every(keepsRules)) {
      for (const tour of touched) for (const visit of tour.visits) assign(visit, null);
      for (let i = 0; i < touched.length; i++) {
        for (const visit of held[i]) assign(visit, touched[i]);
        touched[i].follow(held[i]);
      }
    }
    this.change = touched.length = held.length = 0;
  }

  /** What these tours cost, above what they would with only the visits that are kept. */
  costOf(tours: Tour[]): number {
    for (const tour of tours) this.remove(tour, 0, tour.visits.length, []);
    const cost = -this.change;
    this.settle(-Infinity);
    return cost;
  }

  private reroute(tour: Tour, visits: readonly Visit[]): void {
    if (!this.touched.includes(tour)) {
      this.touched.push(tour);
      this.held.push(tour.visits);
    }
    this.change -= tour.cost;
    tour.follow(visits);
    this.change += tour.cost;
  }

  /** A store's first visit counts once more: when time is short, none should go without. */
  private placedCost(visit: Visit, tour: Tour): number {
    const { site, stop } = visit;
    const first = !site.served && !site.visits.some(isPlaced);
    this.consider(visit);
    return (
      this.workerCost(visit, tour.worker) +
      this.dayCost(visit, tour) -
      UNPLACED_VISIT * (stop.units.length + Number(first))
    );
  }
}

const keepsRules = (tour: Tour) => tour.keepsRules;

export function assign(visit: Visit, tour: Tour | null): void {
  if (visit.tour) addLoad(visit.tour, -visit.seconds);
  if (tour) addLoad(tour, visit.seconds);
  visit.tour = tour;
}

function addLoad(tour: Tour, seconds: number): void {
  tour.visitSeconds += seconds;
  tour.worker.visitSeconds += seconds;
}

/** A store is best served by whoever usually goes there, and else by one other person. */
function newFaceCost({ store: { usual }, spokenFor, visits }: Site, worker: Worker): number {
  if (usual.length > 0 && usual.includes(worker.index)) return 0;
  const unusual = usual.length > 0 ? NOT_THE_USUAL_PROMOTER : 0;
  let anotherGoes = spokenFor;
  for (let i = 0; i < visits.length; i++) {
    const other = visits[i].tour?.worker;
    if (other === worker) return unusual;
    if (other) anotherGoes ||= usual.length === 0 || !usual.includes(other.index);
  }
  return anotherGoes ? unusual + ANOTHER_PROMOTER : unusual;
}

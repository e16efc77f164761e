import type { Random } from "../random";
import type { Model } from "./model";
import type { Plan } from "./plan";
import type { Spot, Worker } from "./tour";
import type { Visit } from "./visit";

const NEAR_SITES = 20;

const longestFirst = (a: Visit, b: Visit) => b.seconds - a.seconds;
const farthestFirst = (a: Visit, b: Visit) => b.site.remoteness - a.site.remoteness;
const nearestFirst = (a: Visit, b: Visit) => a.site.remoteness - b.site.remoteness;
const TURNS = [
  null,
  null,
  null,
  longestFirst,
  longestFirst,
  farthestFirst,
  farthestFirst,
  nearestFirst,
];

/** Puts visits into the plan one by one, each where it costs least. */
export class Recreate {
  /** The gaps looked at so far: a measure of time spent that is the same on every machine. */
  effort = 0;
  private readonly best: Spot = { tour: null, gap: 0, cost: Infinity };
  private readonly workers: Worker[];
  private readonly workerAt: Map<number, Worker>;
  /** By worker: the last of the `placings` that asked them. */
  private readonly asked: Int32Array;
  private placings = 0;

  constructor(
    private readonly plan: Plan,
    { task, workers }: Model,
    private readonly random: Random,
  ) {
    this.workers = workers;
    this.workerAt = new Map(workers.map((worker) => [worker.index, worker]));
    this.asked = new Int32Array(task.promoters.length);
  }

  /** Asks only the promoters who work or live near each store. Gives up after too many misses. */
  nearby(visits: Visit[], missesAllowed: number): void {
    const turn = this.random.oneOf(TURNS);
    this.random.shuffle(visits);
    for (const visit of turn ? visits.sort(turn) : visits) {
      this.askAround(visit, this.random);
      if (!this.best.tour && missesAllowed-- === 0) return;
      this.takeBest(visit);
    }
  }

  /** Leaves a visit out only if it fits nowhere at all. */
  anywhere(visits: Visit[]): void {
    for (const visit of visits.sort(farthestFirst)) {
      this.askAround(visit, null);
      if (!this.best.tour || visit.site.nearSites.length === 0)
        for (const worker of this.workers) this.ask(worker, visit, null);
      this.takeBest(visit);
      this.plan.settle(Infinity);
    }
  }

  private askAround(visit: Visit, blinks: Random | null): void {
    const { site } = visit;
    this.placings++;
    this.best.tour = null;
    this.best.cost = Infinity;
    this.plan.consider(visit);
    for (const { tour } of site.visits) if (tour) this.ask(tour.worker, visit, blinks);
    for (const usual of site.store.usual) {
      const worker = this.workerAt.get(usual);
      if (worker) this.ask(worker, visit, blinks);
    }
    for (const { worker } of this.plan.touched) this.ask(worker, visit, blinks);
    for (let i = 1; i < Math.min(NEAR_SITES, site.nearSites.length); i++) {
      const { visits } = site.nearSites[i];
      if (visits.length > 0 && visits[0].tour) this.ask(visits[0].tour.worker, visit, blinks);
    }
    for (const worker of site.nearWorkers) this.ask(worker, visit, blinks);
    // Someone who lives far from every store needs work too.
    this.ask(this.random.oneOf(this.workers), visit, blinks);
  }

  private ask(worker: Worker, visit: Visit, blinks: Random | null): void {
    if (this.asked[worker.index] === this.placings) return;
    this.asked[worker.index] = this.placings;
    this.searchTours(worker, visit, blinks);
  }

  private searchTours(worker: Worker, visit: Visit, blinks: Random | null): void {
    const { plan, best } = this;
    const workerCost = plan.workerCost(visit, worker);
    this.effort += worker.tours.length + visit.site.visits.length;
    for (const tour of worker.tours) {
      if (tour.room < visit.seconds) continue;
      const cost = workerCost + plan.dayCost(visit, tour);
      if (cost - tour.waitCost >= best.cost) continue;
      this.effort += tour.visits.length + 1;
      tour.bid(visit, cost, best, blinks);
    }
  }

  private takeBest(visit: Visit): void {
    if (this.best.tour) this.plan.insert(visit, this.best.tour, this.best.gap);
  }
}

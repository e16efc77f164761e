import type { Random } from "../random";
import type { Model } from "./model";
import { ANOTHER_PROMOTER, type Plan } from "./plan";
import type { Spot, Tour, Worker } from "./tour";
import { isPlaced, type Visit } from "./visit";

const NEAR_VISITS = 10;
const NEAR_WORKERS_SHARE = 1 / 4;
/** Someone who lives far from every store needs work too. */
const ANYONE_CHANCE = 0.2;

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
  /** By worker: the last of the `placings` that asked them, and what they cost in it. */
  private readonly asked: Int32Array;
  private readonly workerCosts: Float64Array;
  private placings = 0;

  constructor(
    private readonly plan: Plan,
    { task, workers }: Model,
    private readonly random: Random,
  ) {
    this.workers = workers;
    for (const { tours } of workers) for (const tour of tours) tour.asked = 0;
    this.workerAt = new Map(workers.map((worker) => [worker.index, worker]));
    this.workerCosts = new Float64Array(task.promoters.length);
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
    const { best, random } = this;
    this.placings++;
    best.tour = null;
    best.cost = Infinity;
    this.plan.consider(visit);
    for (const { tour } of site.visits) if (tour) this.ask(tour.worker, visit, blinks);
    for (const usual of site.store.usual) {
      const worker = this.workerAt.get(usual);
      if (worker) this.ask(worker, visit, blinks);
    }
    const outbidsOthers = best.cost < ANOTHER_PROMOTER / 2 && site.store.usual.length === 0;
    if (outbidsOthers && site.visits.some(isPlaced)) return;

    for (const tour of this.plan.touched) this.askTour(tour, visit, blinks);
    for (let i = 1, met = 0; i < site.nearSites.length && met < NEAR_VISITS; i++) {
      for (const { tour } of site.nearSites[i].visits) {
        if (!tour) continue;
        this.askTour(tour, visit, blinks);
        met++;
      }
    }
    if (site.lastWorker) this.ask(site.lastWorker, visit, blinks);
    if (blinks && best.tour && site.nearWorkers.length > 0) {
      for (let i = 0; i < NEAR_WORKERS_SHARE * site.nearWorkers.length; i++)
        this.ask(random.oneOf(site.nearWorkers), visit, blinks);
    } else for (const worker of site.nearWorkers) this.ask(worker, visit, blinks);
    if (random.chance(ANYONE_CHANCE)) this.ask(random.oneOf(this.workers), visit, blinks);
  }

  private ask({ tours }: Worker, visit: Visit, blinks: Random | null): void {
    for (let i = 0; i < tours.length; i++) this.askTour(tours[i], visit, blinks);
  }

  private askTour(tour: Tour, visit: Visit, blinks: Random | null): void {
    if (tour.asked === this.placings) return;
    tour.asked = this.placings;
    this.effort++;
    if (tour.room < visit.seconds) return;
    const { plan, best } = this;
    const { index } = tour.worker;
    if (this.asked[index] !== this.placings) {
      this.asked[index] = this.placings;
      this.workerCosts[index] = plan.workerCost(visit, tour.worker);
    }
    const cost = this.workerCosts[index] + plan.dayCost(visit, tour);
    if (cost - tour.waitCost >= best.cost) return;
    this.effort += tour.visits.length + 1;
    tour.bid(visit, cost, best, blinks);
  }

  private takeBest(visit: Visit): void {
    if (this.best.tour) this.plan.insert(visit, this.best.tour, this.best.gap);
  }
}

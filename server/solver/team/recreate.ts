import type { Random } from "../random";
import type { Plan } from "./plan";
import { ANYWHERE, NO_GAP, type Site, type Tour, type Visit, type Worker } from "./tour";

const NEAR_SITES = 20;

const fromHome = ({ site }: Visit) => site.metresTo[site.nearWorkers[0]?.home ?? ANYWHERE];
const longestFirst = (a: Visit, b: Visit) => b.site.visitSeconds - a.site.visitSeconds;
const farthestFirst = (a: Visit, b: Visit) => fromHome(b) - fromHome(a);
const nearestFirst = (a: Visit, b: Visit) => fromHome(a) - fromHome(b);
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
  private readonly best = { tour: null as Tour | null, gap: NO_GAP, cost: Infinity };
  /** By worker: the last of the `placings` that asked them. */
  private readonly asked: Int32Array;
  private placings = 0;

  constructor(
    private readonly plan: Plan,
    private readonly workers: Worker[],
    private readonly random: Random,
  ) {
    this.asked = new Int32Array(workers.length);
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
      if (!this.best.tour) for (const worker of this.workers) this.ask(worker, visit.site, null);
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
    for (const { tour } of site.visits) if (tour) this.ask(tour.worker, site, blinks);
    for (const { promoter } of site.planned)
      if (promoter >= 0) this.ask(this.workers[promoter], site, blinks);
    for (const { worker } of this.plan.touched) this.ask(worker, site, blinks);
    for (let i = 1; i < Math.min(NEAR_SITES, site.nearSites.length); i++) {
      const { visits } = site.nearSites[i];
      if (visits.length > 0 && visits[0].tour) this.ask(visits[0].tour.worker, site, blinks);
    }
    for (const worker of site.nearWorkers) this.ask(worker, site, blinks);
    // Someone who lives far from every store needs work too.
    this.ask(this.random.oneOf(this.workers), site, blinks);
  }

  private ask(worker: Worker, site: Site, blinks: Random | null): void {
    if (this.asked[worker.index] === this.placings) return;
    this.asked[worker.index] = this.placings;
    this.searchTours(worker, site, blinks);
  }

  private searchTours(worker: Worker, site: Site, blinks: Random | null): void {
    const { plan, best } = this;
    const workerCost = plan.workerCost(site, worker);
    this.effort += worker.tours.length + site.visits.length;
    for (const tour of worker.tours) {
      if (tour.room < site.visitSeconds) continue;
      const cost = workerCost + plan.dayCost(site, tour);
      if (cost >= best.cost) continue;
      this.effort += tour.visits.length + 1;
      const gap = tour.cheapestGap(site, best.cost - cost, blinks);
      if (gap === NO_GAP) continue;
      best.tour = tour;
      best.gap = gap;
      best.cost = cost + tour.detour(site, gap);
    }
  }

  private takeBest(visit: Visit): void {
    if (this.best.tour) this.plan.insert(visit, this.best.tour, this.best.gap);
  }
}

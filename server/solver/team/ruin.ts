import type { Random } from "../random";
import type { Plan } from "./plan";
import type { Tour, Worker } from "./tour";
import type { Site, Visit } from "./visit";

const AVERAGE_REMOVED = 8;
const LONGEST_STRING = 10;
const SPLIT_CHANCE = 0.5;
/** For a single day. With more days a trade is tried less often, since most would split a store. */
const TAIL_CHANCE = 0.5;
const AREA_CHANCE = 0.02;
const WHOLE_STORE_CHANCE = 0.7;
const NEAR_SITES = 10;
const MOST_RETRIED = 4;

/** The ways in which the search takes a part of the plan apart. */
export class Ruin {
  /** How many of the last strike's visits had no place before it. */
  retried = 0;
  private loose: Visit[] = [];

  constructor(
    private readonly plan: Plan,
    private readonly random: Random,
  ) {}

  /** Gives the visits near `seed` that now want a place, with a few that had none before. */
  strike(seed: Visit): Visit[] {
    this.loose = [];
    this.retryUnplaced(seed.site);
    this.retried = this.loose.length;
    const { tour } = seed;
    if (tour && this.random.chance(TAIL_CHANCE / tour.worker.tours.length))
      this.swapTails(seed, tour);
    else if (tour && this.random.chance(AREA_CHANCE)) this.swapAreas(seed, tour.worker);
    this.removeStrings(seed);
    if (this.random.chance(WHOLE_STORE_CHANCE)) this.freeWholeStores();
    return this.loose;
  }

  private retryUnplaced({ nearSites }: Site): void {
    for (let i = 0; i < Math.min(NEAR_SITES, nearSites.length); i++) {
      for (const visit of nearSites[i].visits) {
        if (!visit.tour && this.loose.length < MOST_RETRIED) this.loose.push(visit);
      }
    }
  }

  /** Takes a run of consecutive visits off each of a few tours that pass near the seed. */
  private removeStrings(seed: Visit): void {
    const { random } = this;
    const movable = seed.tour ? seed.tour.visits.length - seed.tour.terms.stops.length : Infinity;
    const longest = Math.min(LONGEST_STRING, Math.max(3, movable));
    const wanted = 1 + Math.floor(random.fraction() * ((4 * AVERAGE_REMOVED) / (1 + longest) - 1));
    const cut: Tour[] = [];
    for (const { visits } of seed.site.nearSites) {
      if (visits.length === 0) continue;
      const visit = visits.length === 1 ? visits[0] : random.oneOf(visits);
      const { tour } = visit;
      if (!tour || cut.includes(tour)) continue;
      this.removeString(tour, visit, random.between(1, Math.min(longest, tour.visits.length)));
      if (cut.push(tour) === wanted) return;
    }
  }

  /** A split string spares some visits in its middle. */
  private removeString(tour: Tour, through: Visit, length: number): void {
    const { random, plan, loose } = this;
    const { visits } = tour;
    const splits = length > 1 && length < visits.length && random.chance(SPLIT_CHANCE);
    const spared = splits ? random.between(1, visits.length - length) : 0;
    const head = splits ? random.between(1, length - 1) : length;
    const at = visits.indexOf(through);
    const span = length + spared;
    const first = random.between(Math.max(0, at - span + 1), Math.min(at, visits.length - span));
    plan.remove(tour, first + head + spared, length - head, loose);
    plan.remove(tour, first, head, loose);
  }

  /**
   * Two tours trade their ends, or all that they have. Moving visits one by one seldom gets there,
   * since the first to go pays for the whole way from home.
   */
  private swapTails(seed: Visit, tour: Tour): void {
    const { random } = this;
    const { nearSites, nearWorkers } = seed.site;
    const near = nearSites[random.between(0, Math.min(2 * NEAR_SITES, nearSites.length) - 1)];
    const met = near.visits.length > 0 ? random.oneOf(near.visits) : seed;
    const byHome = met.tour === tour && nearWorkers.length > 0;
    const other = byHome ? random.oneOf(random.oneOf(nearWorkers).tours) : met.tour;
    if (!other || other === tour) return;

    const whole = random.chance(0.2);
    const cut = whole ? 0 : tour.visits.indexOf(seed);
    const otherCut = whole ? 0 : other.visits.indexOf(met) + 1;
    const [tail, otherTail] = [this.takeTail(tour, cut), this.takeTail(other, otherCut)];
    this.append(other, tail);
    this.append(tour, otherTail);
  }

  /** Two promoters trade all their days, which no trade of one day leads to: it would split stores. */
  private swapAreas({ site }: Visit, worker: Worker): void {
    const other = site.nearWorkers.length > 0 ? this.random.oneOf(site.nearWorkers) : worker;
    const days = worker.tours.length;
    if (other === worker || days === 1 || other.tours.length !== days) return;
    const tours = [...worker.tours, ...other.tours];
    tours
      .map((tour) => this.takeTail(tour, 0))
      .forEach((visits, at) => this.append(tours[(at + days) % tours.length], visits));
  }

  private takeTail(tour: Tour, first: number): Visit[] {
    const tail: Visit[] = [];
    this.plan.remove(tour, first, tour.visits.length - first, tail);
    return tail;
  }

  private append(tour: Tour, visits: Visit[]): void {
    for (const visit of visits) {
      this.plan.consider(visit);
      const fits = this.plan.dayCost(visit, tour) < Infinity && tour.fitsLast(visit);
      if (fits) this.plan.insert(visit, tour, tour.visits.length);
      else this.loose.push(visit);
    }
  }

  /** A store changes hands only when all of its visits go together. */
  private freeWholeStores(): void {
    const { loose } = this;
    for (let i = 0, struck = loose.length; i < struck && loose.length < 4 * AVERAGE_REMOVED; i++) {
      for (const visit of loose[i].site.visits) {
        if (visit.tour) this.plan.remove(visit.tour, visit.tour.visits.indexOf(visit), 1, loose);
      }
    }
  }
}

import { sumOf } from "@shelftrail/domain/rules/sum";
import type { Tour, Worker } from "./tour";

/** How far a promoter's workload, and one of their days, may stray from even at no cost. */
const PERSON_LEEWAY = 0.07;
const DAY_LEEWAY = 0.25;
/** Even days matter less than even people. */
const DAY_WEIGHT = 0.3;

/** The seconds of visits that cost nothing. */
interface Band {
  least: number;
  most: number;
}

const ANY_LOAD: Band = { least: 0, most: Infinity };

/**
 * Has every promoter work the same share of their shifts. Only visit time is priced, against a
 * quota that allows for the travel so far. Pricing travel too would reward the idle for detours.
 */
export class Balance {
  /** How much of their weight even days have. */
  dayShare = 1;
  private readonly people: Band[] = [];
  private readonly days: Band[] = [];

  constructor(
    private readonly workers: Worker[],
    private readonly averageVisit: number,
  ) {}

  setQuotas(): void {
    const level = evenLevel(this.workers);
    for (const worker of this.workers) {
      const share = level * capacity(worker);
      const quota = Math.max(0, share - busy(worker) - travelOf(worker));
      const daily = quota / worker.tours.length;
      this.people[worker.index] = around(
        quota,
        Math.max(PERSON_LEEWAY * share, this.averageVisit / 2),
      );
      // Whoever has routes to fill is not given more days for the sake of even ones.
      this.days[worker.index] = worker.tours.some(({ openingCost }) => openingCost > 0)
        ? ANY_LOAD
        : around(daily, Math.max(DAY_LEEWAY * daily, this.averageVisit));
    }
  }

  /** The seconds of imbalance that one more visit adds to a promoter; negative where it helps. */
  addedToPerson({ index, visitSeconds }: Worker, seconds: number): number {
    return added(this.people[index], visitSeconds, seconds);
  }

  addedToDay({ worker, visitSeconds }: Tour, seconds: number): number {
    return this.dayShare * DAY_WEIGHT * added(this.days[worker.index], visitSeconds, seconds);
  }
}

/** The share of their shifts that all would work, but for those whose routes exceed it already. */
function evenLevel(workers: Worker[]): number {
  const working = workers.filter(({ tours }) => tours.length > 0);
  const work = sumOf(working, (worker) => busy(worker) + worker.visitSeconds + travelOf(worker));
  const level = work / sumOf(working, capacity);
  const withRoom = working.filter((worker) => settled(worker) < level * capacity(worker));
  return withRoom.length > 0 && withRoom.length < working.length ? evenLevel(withRoom) : level;
}

const capacity = ({ tours, promoter }: Worker) =>
  sumOf(tours, ({ start, shiftEnd }) => shiftEnd - start) + promoter.busy.shiftMin * 60;

const busy = ({ promoter }: Worker) => promoter.busy.min * 60;

/** The seconds of work that the search cannot take from them. */
const settled = (worker: Worker) =>
  busy(worker) + 60 * sumOf(worker.tours, ({ terms }) => sumOf(terms.stops, (s) => s.plannedMin));

const travelOf = ({ tours }: Worker) => sumOf(tours, (tour) => tour.travelSeconds);

const around = (middle: number, leeway: number): Band => ({
  least: middle - leeway,
  most: middle + leeway + 1,
});

const added = (band: Band, load: number, seconds: number) =>
  outside(band, load + seconds) - outside(band, load);

/** Overwork counts for more the larger it is, so that what cannot be avoided is shared. */
const outside = ({ least, most }: Band, load: number) =>
  load > most ? ((load - most) * load) / most : Math.max(0, least - load);

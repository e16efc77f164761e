import { sumOf } from "@shelftrail/domain/rules/sum";
import type { Tour, Worker } from "./tour";

/** How far a promoter's workload may stray from even at no cost. */
const PERSON_LEEWAY = 0.07;
/** Even days matter far less than even people: a day with an afternoon store is long anyway. */
const DAY_WEIGHT = 0.08;

/** The seconds of visits that cost nothing. */
interface Band {
  least: number;
  most: number;
}

/**
 * Has every promoter work the same share of their shifts. Only visit time is priced, against a
 * quota that allows for the travel so far. Pricing travel too would reward the idle for detours.
 */
export class Balance {
  /** How much of its weight evenness has. */
  private share = 1;
  private readonly people: Band[] = [];
  /** By promoter: the seconds of visits in an even day, or 0 if their days need not be even. */
  private readonly evenDays: number[] = [];

  constructor(
    private readonly workers: Worker[],
    private readonly averageVisit: number,
  ) {}

  /** Sets the quotas anew, and gives them this share of their weight. */
  weigh(share: number, level = evenLevel(this.workers)): void {
    this.share = share;
    for (const worker of this.workers) {
      const load = level * capacity(worker);
      const quota = Math.max(0, load - busy(worker) - travelOf(worker));
      const leeway = Math.max(PERSON_LEEWAY * load, this.averageVisit / 2);
      this.people[worker.index] = { least: quota - leeway, most: quota + leeway + 1 };
      // Whoever has routes to fill is not given more days for the sake of even ones.
      const { tours } = worker;
      const even = tours.length > 1 && tours.every(({ openingCost }) => openingCost === 0);
      this.evenDays[worker.index] = even ? Math.max(quota / tours.length, this.averageVisit) : 0;
    }
  }

  /** The seconds of imbalance that one more visit adds to a promoter; negative where it helps. */
  addedToPerson({ index, visitSeconds }: Worker, seconds: number): number {
    const band = this.people[index];
    return this.eased(band, visitSeconds + seconds) - this.eased(band, visitSeconds);
  }

  /** Only a small excess or lack is eased: regions could not mend a large one later. */
  private eased(band: Band, load: number): number {
    const off = outside(band, load);
    const large = off * Math.min(1, off / (2 * band.most));
    return large + this.share * (off - large);
  }

  addedToDay({ worker, visitSeconds }: Tour, seconds: number): number {
    const even = this.evenDays[worker.index];
    if (even === 0) return 0;
    return (
      this.share * DAY_WEIGHT * (stray(even, visitSeconds + seconds) - stray(even, visitSeconds))
    );
  }
}

/** The share of their shifts that all would work, but for those whose routes exceed it already. */
export function evenLevel(workers: Worker[]): number {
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

/** Next to nothing for a day that is a little long or short, and an even day's worth for an empty one. */
function stray(even: number, load: number): number {
  const off = Math.abs(load / even - 1);
  return even * off * off * off;
}

/** Overwork counts for more the larger it is, so that what cannot be avoided is shared. */
const outside = ({ least, most }: Band, load: number) =>
  load > most ? ((load - most) * load) / most : Math.max(0, least - load);

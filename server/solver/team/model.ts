import type { SpeedBand } from "@shelftrail/domain/api/speeds";
import { metresBetween } from "@shelftrail/domain/rules/geo";
import { travelSeconds } from "@shelftrail/domain/rules/legs";
import { openingsOf } from "@shelftrail/domain/rules/scheduleWindows";
import { spreadVisits } from "./spread";
import type { TeamTask } from "./task";
import { ANYWHERE, Tour, type Site, type Worker } from "./tour";

const NEAR_SITES = 64;
const NEAR_WORKERS = 6;
const TABLED_METRES = 50_000;

/** The schedule rule's travel times, worked out once for the legs that a search meets. */
class Pace {
  private readonly table: Int32Array;

  constructor(private readonly speeds: readonly SpeedBand[]) {
    this.table = new Int32Array(TABLED_METRES).map((_, metres) => travelSeconds(metres, speeds));
  }

  seconds(metres: number): number {
    return metres < TABLED_METRES ? this.table[metres] : travelSeconds(metres, this.speeds);
  }
}

export interface Model {
  days: number;
  workers: Worker[];
  sites: Site[];
}

/** A task as the search needs it: empty tours, distances, neighbours and the visits to place. */
export function modelOf(task: TeamTask): Model {
  const workers = workersOf(task);
  const sites = sitesOf(task);
  const toursByDay = Array.from({ length: task.days }, (_, day) =>
    workers.flatMap(({ tours }) => tours.filter((tour) => tour.day === day)),
  );
  const housed = workers.filter(({ home, tours }) => home !== ANYWHERE && tours.length > 0);
  for (const site of sites) {
    site.nearSites = nearest(sites, NEAR_SITES, (other) =>
      other === site ? 0 : 1 + site.metresTo[other.place],
    );
    site.nearWorkers = nearest(housed, NEAR_WORKERS, ({ home }) => site.metresTo[home]);
    const possibleDays = toursByDay.flatMap((tours, day) =>
      tours.some((tour) => tour.fits(site, 0)) ? day : [],
    );
    spreadVisits(site, task.stores[site.index].times, possibleDays);
  }
  return { days: task.days, workers, sites };
}

function workersOf({ promoters, stores }: TeamTask): Worker[] {
  const paces = new Map<readonly SpeedBand[], Pace>();
  return promoters.map(({ home, startMin, shiftEndMin, speeds, freeDays }, index) => {
    const pace = paces.get(speeds) ?? new Pace(speeds);
    paces.set(speeds, pace);
    const worker: Worker = {
      index,
      home: home ? 1 + stores.length + index : ANYWHERE,
      shiftStart: startMin * 60,
      shiftEnd: shiftEndMin * 60,
      pace,
      tours: [],
      visitSeconds: 0,
    };
    worker.tours = freeDays.map((day) => new Tour(worker, day));
    return worker;
  });
}

function sitesOf({ days, promoters, stores }: TeamTask): Site[] {
  const places = [null, ...stores, ...promoters.map(({ home }) => home)];
  return stores.map((store, index) => {
    const { plannedMin, planned } = store;
    const week = store.week.map((windows) => openingsOf(windows, plannedMin));
    return {
      index,
      place: 1 + index,
      metresTo: new Int32Array(places.map((place) => (place ? metresBetween(store, place) : 0))),
      visitSeconds: plannedMin * 60,
      openings: Array.from({ length: days }, (_, day) => week[day % 7]),
      planned,
      visits: [],
      spacing: 1,
      nearSites: [],
      nearWorkers: [],
    };
  });
}

function nearest<Item>(items: Item[], count: number, metres: (item: Item) => number): Item[] {
  // Distance and index in one number, since typed arrays sort far faster than a comparator does.
  const keys = new Float64Array(items.map((item, index) => metres(item) * items.length + index));
  return Array.from(keys.sort().subarray(0, count), (key) => items[key % items.length]);
}

import { waitPriceOf } from "@shelftrail/domain/rules/dayCost";
import type { Point } from "@shelftrail/domain/rules/geo";
import { pointKey, type Travel } from "@shelftrail/domain/rules/legs";
import { unlessOver } from "@shelftrail/domain/rules/scheduleWindows";
import { ANYWHERE, LegTable, rowsFor } from "./legTable";
import { assign, FREE_DAY } from "./plan";
import type { TeamDay, TeamStore, TeamTask } from "./task";
import { Tour, type Worker } from "./tour";
import { isPlaced, Visit, type Site, type Stop } from "./visit";

/** Some promoters' plans as plain data. */
export interface Layout {
  /** `days` holds the stops of each of the promoter's days. */
  plans: { promoter: number; minutesLeft: number[]; days: Stop[][] }[];
  loose: Stop[];
  /** The stores whose stops all stay as they are. */
  resting?: number[];
}

export interface Model {
  task: TeamTask;
  workers: Worker[];
  /** By store. */
  sites: Map<number, Site>;
}

/** The days as they are. */
export const untouchedLayout = ({ promoters }: TeamTask): Layout => ({
  plans: promoters.map(({ days, minutesLeft }, promoter) => ({
    promoter,
    minutesLeft,
    days: days.map(({ stops }) => stops.map((stop) => ({ ...stop, units: [], kept: true }))),
  })),
  loose: [],
});

const hasWork = ({ stops, worked }: TeamDay) => stops.length + worked > 0;

/** A layout as the search needs it, with a site for each of its stores and of `moreStores`. */
export function modelOf(
  task: TeamTask,
  { plans, loose, resting }: Layout,
  moreStores: number[] = [],
): Model {
  const stops = [...loose, ...plans.flatMap(({ days }) => days.flat())];
  const stores = [...new Set([...moreStores, ...stops.map(({ store }) => store)])];
  const rests = new Set(resting);
  const sites = new Map(
    stores.map((store, index) => [store, siteOf(task.stores[store], index + 1, rests.has(store))]),
  );
  const points: Point[] = stores.map((store) => task.stores[store]);
  const origins = new Map<string, number>();
  for (const { start } of plans.flatMap(({ promoter }) => task.promoters[promoter].days))
    if (start && !origins.has(pointKey(start))) origins.set(pointKey(start), points.push(start));

  const model: Model = { task, workers: [], sites };
  const straight = rowsFor(points);
  const tables = new Map<Travel, LegTable>();
  const filling = task.promoters.some(({ days }) => days.some(hasWork));
  for (const plan of plans) {
    const promoter = task.promoters[plan.promoter];
    const legs = tables.get(promoter.travel) ?? new LegTable(promoter.travel, points, straight);
    tables.set(promoter.travel, legs);
    const waitPrice = task.waitPrice ?? waitPriceOf(promoter.travel);
    const worker: Worker = {
      index: plan.promoter,
      promoter,
      legs,
      fullWaitPrice: waitPrice,
      waitPrice,
      tours: [],
      visitSeconds: 0,
      minutesLeft: [...plan.minutesLeft],
    };
    // Even workloads are no reason to keep work from someone who has none.
    const sparesFreeDays = task.balance ? promoter.days.some(hasWork) : filling;
    worker.tours = promoter.days.map((day, index) => {
      const tour = new Tour(
        worker,
        day,
        (day.start && origins.get(pointKey(day.start))) ?? ANYWHERE,
      );
      if (sparesFreeDays && !hasWork(day)) tour.openingCost = FREE_DAY;
      tour.follow(plan.days[index].map((stop) => visitOn(tour, addVisit(model, stop))));
      return tour;
    });
    // What is left counts from the days as they were given.
    worker.minutesLeft = [...plan.minutesLeft];
    model.workers.push(worker);
  }
  for (const stop of loose) addVisit(model, stop);
  for (const { store, servedOn } of task.needs) {
    const site = sites.get(store);
    if (site && servedOn.length > 0) [site.served, site.spokenFor] = [true, !filling];
  }
  return model;
}

const siteOf = (store: TeamStore, place: number, resting: boolean): Site => ({
  store,
  place,
  resting,
  visits: [],
  kept: [],
  served: false,
  spokenFor: false,
  nearSites: [],
  nearWorkers: [],
  lastWorker: null,
  remoteness: 0,
});

/** A visit that is no part of the model yet. */
export function visitFor({ task, sites }: Model, stop: Stop): Visit {
  const site = sites.get(stop.store);
  if (!site) throw new Error("A stop's store is not in the model");
  return new Visit(site, stop, task.days);
}

export function addVisit(model: Model, stop: Stop): Visit {
  const visit = visitFor(model, stop);
  (visit.kept ? visit.site.kept : visit.site.visits).push(visit);
  return visit;
}

function visitOn(tour: Tour, visit: Visit): Visit {
  visit.openings[tour.day] = unlessOver(visit.openings[tour.day], tour.start);
  assign(visit, tour);
  return visit;
}

export const movableVisits = ({ sites }: Model) =>
  [...sites.values()].flatMap(({ visits }) => visits);

export const looseVisits = (model: Model) =>
  movableVisits(model).filter((visit) => !isPlaced(visit));

export const toursOf = ({ workers }: Model) => workers.flatMap(({ tours }) => tours);

export const layoutOf = (model: Model): Layout => ({
  plans: model.workers.map(({ index, minutesLeft, tours }) => ({
    promoter: index,
    minutesLeft,
    days: tours.map(({ visits }) => visits.map(({ stop }) => stop)),
  })),
  loose: [...model.sites.values()]
    .flatMap(({ visits, kept }) => [...visits, ...kept])
    .flatMap(({ tour, stop }) => (tour ? [] : stop)),
});

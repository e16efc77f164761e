import { anneal, averageLegOf, placeTheRest, weighWaiting } from "./anneal";
import { bundle, joinStops } from "./join";
import {
  addVisit,
  layoutOf,
  modelOf,
  toursOf,
  untouchedLayout,
  type Layout,
  type Model,
} from "./model";
import { neededStops, stopFor, unplacedBy } from "./needs";
import { findNeighbours } from "./neighbours";
import type { Addition, TeamPlan, TeamTask } from "./task";
import type { Tour } from "./tour";

/** What a stop that several needs share leaves of the longest day, for travel and a break. */
const SECONDS_SPARED = 90 * 60;

/**
 * Gives each needed visit a promoter, a day and a place in that day's order, or says why it has
 * none. It joins a stop that goes to its store anyway, or else goes where it costs least.
 */
export function planTeam(task: TeamTask, steps: number): TeamPlan {
  const model = firstPlan(task);
  anneal(model, { steps, averageLeg: averageLegOf(model), easesIn: false });
  return finalPlan(task, layoutOf(model));
}

export const emptyModel = (task: TeamTask) =>
  modelOf(
    task,
    untouchedLayout(task),
    task.needs.map(({ store }) => store),
  );

export function firstPlan(task: TeamTask, waitShare = 1): Model {
  const model = emptyModel(task);
  for (const stop of neededStops(model)) addVisit(model, stop);
  const longestDay = toursOf(model).reduce((most, t) => Math.max(most, t.shiftEnd - t.start), 0);
  for (const site of model.sites.values()) {
    joinStops(site);
    bundle(site, longestDay - SECONDS_SPARED);
  }
  findNeighbours(model);
  weighWaiting(model, waitShare);
  placeTheRest(model);
  return model;
}

/** Work that found no room together may find some apart. */
export function finalPlan(task: TeamTask, { plans, loose }: Layout): TeamPlan {
  const apart = loose.flatMap(({ units }) => units.map((unit) => stopFor(task, unit)));
  const stores = task.needs.map(({ store }) => store);
  const model = modelOf(task, { plans, loose: apart }, stores);
  model.sites.forEach(joinStops);
  placeTheRest(model);
  model.sites.forEach(joinStops);

  const routes = toursOf(model)
    .map((tour) => ({ promoter: tour.worker.index, day: tour.day, added: additionsTo(tour) }))
    .filter(({ added }) => added.length > 0);
  return { routes, unplaced: unplacedBy(model, routes) };
}

function additionsTo({ visits }: Tour): Addition[] {
  let own = 0;
  return visits.flatMap(({ stop }) => {
    const after = stop.kept ? own++ : own;
    return stop.units.map(({ need }) => ({ need, after }));
  });
}

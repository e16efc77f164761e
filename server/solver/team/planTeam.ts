import type { UnplacedCause } from "@shelftrail/domain/api/proposals";
import { scheduleDay } from "@shelftrail/domain/rules/schedule";
import { anneal } from "./anneal";
import { modelOf } from "./model";
import { isPlaced } from "./plan";
import type { TeamPlan, TeamStore, TeamTask } from "./task";
import type { Site, Tour } from "./tour";

/** Gives each visit a promoter, a day and a place in that day's order, or says why it has none. */
export function planTeam(task: TeamTask, onProgress?: (share: number) => void): TeamPlan {
  const model = modelOf(task);
  anneal(task, model, onProgress);
  const tours = model.workers.flatMap((worker) => worker.tours);
  const workedDays = [...new Set(tours.map(({ day }) => day))];
  return {
    routes: tours.filter(({ visits }) => visits.length > 0).map((tour) => checkedRoute(task, tour)),
    unplaced: model.sites.flatMap((site) => {
      const store = task.stores[site.index];
      const visits = store.times - store.planned.length - site.visits.filter(isPlaced).length;
      return visits > 0
        ? { store: site.index, visits, cause: causeOf(store, site, workedDays) }
        : [];
    }),
  };
}

/** No route is taken on trust: the schedule rule measures it. */
function checkedRoute({ promoters, stores }: TeamTask, { worker, day, visits }: Tour) {
  const promoter = promoters[worker.index];
  const order = visits.map(({ site }) => site.index);
  const stops = order.map((index) => ({ ...stores[index], windows: stores[index].week[day % 7] }));
  const schedule = scheduleDay({ ...promoter, start: promoter.home ?? stops[0], stops });
  const { km, min, closedStops, pastShiftStops } = schedule;
  if (closedStops + pastShiftStops > 0) throw new Error("A planned route breaks the schedule rule");
  const waits = schedule.stops.flatMap(({ waitMin, startsAt }, place) =>
    waitMin > 0 ? { store: order[place], waitMin, startsAt } : [],
  );
  return { promoter: worker.index, day, stores: order, km, min, waits };
}

function causeOf({ week, planned }: TeamStore, site: Site, workedDays: number[]): UnplacedCause {
  if (!site.visits.every(isPlaced)) return "shifts_full";
  if (workedDays.length === 0) return "nobody_free";
  if (site.visits.length + planned.length > 0) return "too_few_days";
  if (workedDays.every((day) => week[day % 7]?.length === 0)) return "closed";
  return workedDays.every((day) => site.openings[day].length === 0)
    ? "visit_too_long"
    : "out_of_reach";
}

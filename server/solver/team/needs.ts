import type { UnplacedCause } from "@shelftrail/domain/api/proposals";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { toursOf, visitFor, type Model } from "./model";
import { spreadVisits } from "./spread";
import type { TeamNeed, TeamPlan, TeamTask } from "./task";
import type { Tour } from "./tour";
import type { Stop, Unit } from "./visit";

const stopOf = ({ store, templateIds, plannedMin, first }: TeamNeed, units: Unit[]): Stop => ({
  store,
  templateIds,
  plannedMin,
  first,
  units,
  kept: false,
});

export const stopFor = ({ needs }: TeamTask, unit: Unit) => stopOf(needs[unit.need], [unit]);

/** Finds what stands between a need and each of its days, other work aside. */
function prospector(model: Model) {
  const toursByDay = groupBy(toursOf(model), ({ day }) => day);
  return (need: TeamNeed) => {
    const visit = visitFor(model, stopOf(need, []));
    const reaches = (tour: Tour) => tour.reaches(visit);
    const worked = need.days.filter((day) => toursByDay.has(day));
    const open = worked.filter((day) => visit.site.store.week[day % 7]?.length !== 0);
    const longEnough = open.filter((day) => visit.openings[day].length > 0);
    const possible = longEnough.filter((day) => toursByDay.get(day)?.some(reaches));
    const toursOn = (day: number) => toursByDay.get(day)?.filter(reaches) ?? [];
    return { worked, open, longEnough, possible, toursOn };
  };
}

/** One stop for each visit that is needed and has a day on which it could be made. */
export function neededStops(model: Model): Stop[] {
  const { task } = model;
  const prospectsOf = prospector(model);
  const linesByStore = new Map<number, string[]>();
  return task.needs.flatMap((need, index) => {
    const lines = [...new Set([...(linesByStore.get(need.store) ?? []), need.line])];
    linesByStore.set(need.store, lines);
    return spreadVisits(need, prospectsOf(need).possible, task.days).map((due) =>
      stopFor(task, { need: index, line: 1 << (lines.indexOf(need.line) % 30), ...due }),
    );
  });
}

/** What these routes leave of each need, and why. */
export function unplacedBy(model: Model, routes: TeamPlan["routes"]): TeamPlan["unplaced"] {
  const prospectsOf = prospector(model);
  const placed = groupBy(
    routes.flatMap(({ day, added }) => added.map(({ need }) => ({ need, day }))),
    ({ need }) => need,
  );

  function causeOf(need: TeamNeed, taken: number[]): UnplacedCause {
    const { worked, open, longEnough, possible, toursOn } = prospectsOf(need);
    const tours = possible.filter((day) => !taken.includes(day)).flatMap(toursOn);
    if (tours.some(outOfHours(need))) return "weekly_limit";
    if (need.first && tours.some(({ room }) => room >= need.plannedMin * 60)) return "not_next";
    if (tours.length > 0) return "shifts_full";
    if (worked.length === 0) return "nobody_free";
    if (taken.length > 0) return "too_few_days";
    if (open.length === 0) return "closed";
    return longEnough.length === 0 ? "visit_too_long" : "out_of_reach";
  }

  return model.task.needs.flatMap((need, index) => {
    const days = placed.get(index)?.map(({ day }) => day) ?? [];
    const visits = need.times - days.length;
    return visits > 0
      ? { need: index, visits, cause: causeOf(need, [...need.servedOn, ...days]) }
      : [];
  });
}

/** The day has room, and the week has less. */
const outOfHours =
  ({ plannedMin }: TeamNeed) =>
  ({ room, worker, terms }: Tour) =>
    room >= plannedMin * 60 && worker.minutesLeft[terms.week] * 60 < room;

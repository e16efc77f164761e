import type { ProposalBody } from "@shelftrail/domain/api/proposals";
import { addDays, daysBetween, daysOf, weekdayOf } from "@shelftrail/domain/rules/dates";
import { windowBetween, windowsOn } from "@shelftrail/domain/rules/hours";
import { pointOf } from "@shelftrail/domain/rules/routePlan";
import { sumOf } from "@shelftrail/domain/rules/sum";
import type { ProposalResult } from "../../db/tables/proposals";
import type { Tx } from "../../db/transaction";
import type { Planning } from "../../routes/held";
import { loadSetting } from "../../routes/setting";
import type { TeamStore, TeamPlan, TeamTask } from "../../solver/team/task";
import { loadCalendar } from "./calendar";

export const settingOf = (tx: Tx, { promoterIds, needs }: ProposalBody) =>
  loadSetting(
    tx,
    promoterIds.map((promoterId, index) => ({ promoterId, stops: index === 0 ? needs : [] })),
  );

/** A request in the solver's terms, as things stand now. */
export async function loadTask(planning: Planning, request: ProposalBody): Promise<TeamTask> {
  const { from, to, promoterIds, needs, balance } = request;
  const [setting, calendar] = await Promise.all([
    settingOf(planning.tx, request),
    loadCalendar(planning, request),
  ]);
  const dates = daysOf(from, to);
  const weekdays = dates.slice(0, 7).map(weekdayOf);
  const placeInTask = new Map(promoterIds.map((id, index) => [id, index]));
  // Thousands of stores share a few texts.
  const weeks = new Map<string | null, TeamStore["week"]>();

  const promoters = promoterIds.map((id) => {
    const promoter = setting.promoter(id);
    const [startMin, shiftEndMin] = windowBetween(promoter.shiftStart, promoter.shiftEnd);
    const routes = calendar.routesOf(id);
    return {
      home: pointOf(promoter.homeLat, promoter.homeLon),
      startMin,
      shiftEndMin,
      travelMode: promoter.travelMode,
      speeds: calendar.company.speeds[promoter.travelMode],
      freeDays: dates.flatMap((date, day) => (calendar.isFree(promoter, date) ? day : [])),
      busy: { days: routes.dates.length, min: routes.min },
    };
  });

  const stores = needs.map(({ storeId, plannedMin, times }) => {
    const { lat, lon, hours } = setting.store(storeId);
    const week = weeks.get(hours) ?? weekdays.map((weekday) => windowsOn(hours, weekday));
    weeks.set(hours, week);
    const planned = calendar.visitsTo(storeId).map(({ date, promoterId }) => ({
      day: daysBetween(from, date),
      promoter: placeInTask.get(promoterId) ?? -1,
    }));
    return { lat, lon, plannedMin, times, week, planned };
  });

  return { days: dates.length, promoters, stores, balance };
}

/** The solver's plan in the request's terms. */
export const resultOf = (
  { from, promoterIds, needs }: ProposalBody,
  task: TeamTask,
  plan: TeamPlan,
): ProposalResult => ({
  routes: plan.routes.map(({ promoter, day, stores, km, min, waits }) => ({
    promoterId: promoterIds[promoter],
    date: addDays(from, day),
    storeIds: stores.map((store) => needs[store].storeId),
    plannedKm: km,
    plannedMin: min,
    waits: waits.map(({ store, ...wait }) => ({ storeId: needs[store].storeId, ...wait })),
  })),
  unplaced: plan.unplaced.map(({ store, ...why }) => ({ storeId: needs[store].storeId, ...why })),
  alreadyPlanned: sumOf(task.stores, ({ times, planned }) => Math.min(times, planned.length)),
});

import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { idsOf, lockRoutes, readRoutes, routeIdsIn, type Planning } from "../../routes/held";
import { everyStop, sameStops, slotKey, type Slot } from "../../routes/plan";
import { saveRoutes } from "../../routes/save";
import { planAgain } from "../freeDays";
import { usualDays } from "../usual";
import type { HeldDay, MergedDay } from "./mergePlan";
import type { WantedRow } from "./wantedRows";

/** What is planned on the sheet's dates, by promoter. A day is `fixed` once it is published or has cover in it. */
export async function loadDatedDays(planning: Planning, wanted: readonly WantedRow[]) {
  const listed = wanted.flatMap(({ promoter, when }) =>
    when.flatMap((visit): Slot | [] =>
      "date" in visit ? { promoterId: promoter.id, date: visit.date } : [],
    ),
  );
  const slots = [...new Map(listed.map((slot) => [slotKey(slot), slot])).values()];
  const usual = await usualDays(planning, slots);
  const routeIds = await routeIdsIn(planning.tx, [...usual.values()]);
  const routes = await readRoutes(planning.tx, [...routeIds.values()]);
  const routeOn = new Map(routes.map((route) => [slotKey(route), route]));

  const fixed = new Set<HeldDay>();
  const days = [...usual].map(([key, { promoterId, date, stops }]) => {
    const route = routeOn.get(key);
    const isPlainDraft =
      route &&
      !route.published &&
      sameStops(route.stops, stops) &&
      sameStops(everyStop(route), stops);
    const day = {
      id: route?.id ?? key,
      promoterId,
      date,
      stops: isPlainDraft ? route.stops : stops,
    };
    if (!isPlainDraft) fixed.add(day);
    return day;
  });
  return { fixed, of: groupBy(days, ({ promoterId }) => promoterId) };
}

export async function saveDatedDays(
  planning: Planning,
  days: readonly (MergedDay & { promoterId: string })[],
) {
  const drafts = days.flatMap(({ held: { id }, stops }) => (id ? { id, stops } : []));
  const stopsOf = new Map(drafts.map(({ id, stops }) => [id, stops]));
  const routes = await lockRoutes(planning, idsOf(drafts));
  await saveRoutes(
    planning,
    routes.map((before) => ({
      before,
      after: { ...before, stops: stopsOf.get(before.id) ?? before.stops },
    })),
  );
  await planAgain(
    planning,
    days.flatMap(({ held: { id, date }, promoterId, stops }) =>
      id ? [] : { promoterId, date, stops },
    ),
  );
}

import type { StopPlan } from "@shelftrail/domain/api/routes";
import { nextOccurrence } from "@shelftrail/domain/rules/repeating";
import { loadTemplates } from "../../contracts/import/templateFinder";
import type { Tx } from "../../db/transaction";
import { mapGently } from "../../jobs/batches";
import { loadStores } from "../../stores/import/storeFinder";
import { loadPromoters } from "./promoterFinder";
import { AND } from "./words";

/** The repeating days as a route sheet shows them: without what has ended or was retired. */
export async function loadStandingPlan(tx: Tx, today: string) {
  const [promoters, stores, templates, schedules] = await Promise.all([
    loadPromoters(tx),
    loadStores(tx),
    loadTemplates(tx),
    tx.db
      .selectFrom("schedules")
      .selectAll()
      .orderBy("weekday")
      .orderBy("everyWeeks")
      .orderBy("id")
      .execute(),
  ]);
  const usable = (stops: readonly StopPlan[]): StopPlan[] =>
    stops
      .filter(({ storeId }) => stores.get(storeId)?.active)
      .map((stop) => ({
        ...stop,
        templateIds: stop.templateIds.filter((id) => templates.has(id)),
      }));

  const days = await mapGently(schedules, (day) => {
    const date = promoters.has(day.promoterId) && nextOccurrence(day, today);
    return date ? { ...day, date, stops: usable(day.stops) } : [];
  });
  const tasksInWords = (ids: readonly string[]) =>
    ids.flatMap((id) => templates.get(id)?.label ?? []).join(AND);
  return { promoters, stores, templates, days: days.flat(), tasksInWords };
}

export type StandingPlan = Awaited<ReturnType<typeof loadStandingPlan>>;

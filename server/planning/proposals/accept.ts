import type { Acceptance, ProposalBody } from "@shelftrail/domain/api/proposals";
import type { ProposalResult } from "../../db/tables/proposals";
import { idsOf, type Planning } from "../../routes/held";
import { createRoutes } from "../../routes/save";
import { loadCalendar } from "./calendar";
import { loadPromoters } from "./records";
import { settingOf } from "./task";

/**
 * Makes drafts of a proposal's routes. What was planned since comes first: a day that is no longer
 * free is left out, and so is a visit that its store now has that day, or no longer needs.
 */
export async function makeDrafts(
  planning: Planning,
  request: ProposalBody,
  routes: ProposalResult["routes"],
): Promise<Acceptance> {
  const [setting, calendar, promoters] = await Promise.all([
    settingOf(planning.tx, request),
    loadCalendar(planning, request),
    loadPromoters(planning.tx, request.promoterIds),
  ]);
  const assignable = new Set(idsOf(promoters).filter((id) => !setting.whyNotAssignable(id)));
  const wanted = new Map(
    request.needs.map((need) => [
      need.storeId,
      { ...need, times: need.times - calendar.visitsTo(need.storeId).length },
    ]),
  );

  function takeVisit(storeId: string, date: string) {
    const need = wanted.get(storeId);
    const doubles = calendar.visitsTo(storeId).some((visit) => visit.date === date);
    if (!need || need.times <= 0 || doubles) return [];
    need.times--;
    return [need];
  }

  const drafts = routes
    .filter(
      ({ promoterId, date }) =>
        assignable.has(promoterId) && calendar.isFree(setting.promoter(promoterId), date),
    )
    .map(({ promoterId, date, storeIds }) => ({
      promoterId,
      date,
      stops: setting.stillUsable(storeIds.flatMap((storeId) => takeVisit(storeId, date))),
    }))
    .filter(({ stops }) => stops.length > 0);

  const created = await createRoutes(planning, drafts, setting);
  const leftOut =
    routes.flatMap(({ storeIds }) => storeIds).length -
    created.flatMap(({ stops }) => stops).length;
  return { created: created.length, routeIds: idsOf(created), leftOut };
}

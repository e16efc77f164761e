import type { ProposalBody } from "@shelftrail/domain/api/proposals";
import type { RoutePromoter } from "@shelftrail/domain/api/routes";
import { weekdayOf } from "@shelftrail/domain/rules/dates";
import { loadCompany } from "../../accounts/records";
import { statement } from "../../db/transaction";
import { loadAbsences } from "../../routes/cover";
import type { Planning } from "../../routes/held";
import type { Slot } from "../../routes/plan";

const selectRoutes = statement<{ promoterId: string; dates: string[]; min: number }>(`
  select promoter_id as "promoterId", json_agg(date) as dates, sum(planned_min)::int as min
  from routes where promoter_id = any ($1::uuid[]) and date between $2 and $3 and not deleted
  group by promoter_id`);

const selectVisits = statement<{ storeId: string; slots: Slot[] }>(`
  select store_id as "storeId",
    json_agg(json_build_object('promoterId', promoter_id, 'date', date) order by date, promoter_id) as slots
  from visits where store_id = any ($1::uuid[]) and date between $2 and $3
    and not cancelled and status not in ('skipped', 'missed') and (published or date >= $4)
  group by store_id`);

/** What is settled already on the days of a request: routes, visits, absences and holidays. */
export async function loadCalendar(
  planning: Planning,
  { from, to, promoterIds, needs }: ProposalBody,
) {
  const { tx, today } = planning;
  const [routes, visits, absenceOn, company] = await Promise.all([
    tx.run(selectRoutes, [promoterIds, from, to]),
    tx.run(selectVisits, [needs.map(({ storeId }) => storeId), from, to, today]),
    loadAbsences(planning),
    loadCompany(tx),
  ]);
  const routesByPromoter = new Map(routes.map((row) => [row.promoterId, row]));
  const visitsByStore = new Map(visits.map(({ storeId, slots }) => [storeId, slots]));
  const routesOf = (promoterId: string): { dates: string[]; min: number } =>
    routesByPromoter.get(promoterId) ?? { dates: [], min: 0 };

  return {
    company,
    routesOf,
    /** By anyone: those that were made or still can be. */
    visitsTo: (storeId: string) => visitsByStore.get(storeId) ?? [],
    isFree: ({ id, workDays }: RoutePromoter, date: string) =>
      date >= today &&
      workDays.includes(weekdayOf(date)) &&
      !company.holidays.includes(date) &&
      !routesOf(id).dates.includes(date) &&
      !absenceOn({ promoterId: id, date }),
  };
}

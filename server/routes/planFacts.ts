import {
  notAPromoter,
  promoterInactive,
  promoterNotFound,
  storeInactive,
  storeNotFound,
  templateNotFound,
} from "@shelftrail/domain/api/routeProblems";
import type { RoutePromoter, StopPlan } from "@shelftrail/domain/api/routes";
import type { Store } from "@shelftrail/domain/api/stores";
import type { Role } from "@shelftrail/domain/api/users";
import { workingTimeOf } from "@shelftrail/domain/api/workingTime";
import { startOf } from "@shelftrail/domain/rules/routePlan";
import { dayPlanOf } from "@shelftrail/domain/rules/schedule";
import { loadCompany } from "../accounts/records";
import { statement, type Tx } from "../db/transaction";
import { asNewStop, everyStop, type RoutePlan } from "./plan";

/** Stands in for the start of a draft that has no start point, no home and no stop yet. */
const NOWHERE = { lat: 0, lon: 0 };

const selectPromoters = statement<RoutePromoter & { role: Role }>(`
  select id, name, role, status, home_lat as "homeLat", home_lon as "homeLon", travel_mode as "travelMode",
    shift_start as "shiftStart", shift_end as "shiftEnd", work_days as "workDays",
    meal_break as "mealBreak", weekly_limit_min as "weeklyLimitMin"
  from users where id = any ($1::uuid[])`);

// The lock keeps a store from being deleted between this check and the new visit.
const selectStores = statement<
  Pick<Store, "id" | "name" | "lat" | "lon" | "hours" | "active" | "pinConfirmed">
>(`select id, name, lat, lon, hours, active, pin_confirmed as "pinConfirmed"
  from stores where id = any ($1::uuid[]) for key share`);

const selectTemplates = statement<{ id: string }>("select id from templates where not deleted");

function finder<Row extends { id: string }>(rows: Row[], missing: () => Error) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  return (id: string) => {
    const row = byId.get(id);
    if (!row) throw missing();
    return row;
  };
}

export type PlanFacts = Awaited<ReturnType<typeof loadPlanFacts>>;

/** The promoters, stores, templates and speeds on which these plans rest. */
export async function loadPlanFacts(
  tx: Tx,
  plans: readonly {
    promoterId: string;
    stops?: readonly StopPlan[];
    waiting?: readonly StopPlan[];
  }[],
) {
  const storeIds = plans.flatMap(({ stops = [], waiting }) =>
    everyStop({ stops, waiting }).map(({ storeId }) => storeId),
  );
  const [promoters, stores, liveTemplates, company] = await Promise.all([
    tx.run(selectPromoters, [[...new Set(plans.map(({ promoterId }) => promoterId))]]),
    tx.run(selectStores, [[...new Set(storeIds)]]),
    tx.run(selectTemplates),
    loadCompany(tx),
  ]);
  const promoter = finder(promoters, promoterNotFound);
  const store = finder(stores, storeNotFound);
  const activeStores = new Set(stores.flatMap(({ id, active }) => (active ? id : [])));
  const templates = new Set(liveTemplates.map(({ id }) => id));

  /** Why this person cannot be given work, if they cannot. */
  function whyNotAssignable(id: string) {
    const { name, role, status } = promoter(id);
    if (role !== "promoter") return notAPromoter({ name });
    return status === "inactive" ? promoterInactive({ name }) : undefined;
  }

  const startTimeOf = (plan: RoutePlan) => plan.startTime ?? promoter(plan.promoterId).shiftStart;

  return {
    promoter,
    store,
    startTimeOf,
    whyNotAssignable,

    checkAssignable(id: string) {
      const problem = whyNotAssignable(id);
      if (problem) throw problem;
    },

    /** A stop may keep a store or template that was retired since, but cannot gain one. */
    checkStop({ storeId, templateIds }: StopPlan, was?: StopPlan) {
      const { name, active } = store(storeId);
      if (!active && storeId !== was?.storeId) throw storeInactive({ name });
      if (!templateIds.every((id) => templates.has(id) || was?.templateIds.includes(id)))
        throw templateNotFound();
    },

    /** These stops for another day, without the stores and templates that were retired since. */
    stillUsable: (stops: readonly StopPlan[]) =>
      stops
        .filter(({ storeId }) => activeStores.has(storeId))
        .map((stop) =>
          asNewStop({ ...stop, templateIds: stop.templateIds.filter((id) => templates.has(id)) }),
        ),

    dayOf(plan: RoutePlan) {
      const { promoterId, date, start, stops } = plan;
      const person = promoter(promoterId);
      const places = stops.map(({ storeId, plannedMin }) => ({ ...store(storeId), plannedMin }));
      const { lat, lon } = startOf(start, person, places) ?? NOWHERE;
      const head = { date, startLat: lat, startLon: lon, startTime: startTimeOf(plan) };
      const startsAtFirstStop = startOf(start, person, []) === null;
      const { mealBreak } = workingTimeOf(company, person);
      return { ...dayPlanOf(head, places, person, company.speeds, mealBreak), startsAtFirstStop };
    },
  };
}

/** Throws unless this promoter can be given work, and these stops can be added to it. */
export async function checkPromoter(tx: Tx, promoterId: string, stops: readonly StopPlan[] = []) {
  const facts = await loadPlanFacts(tx, [{ promoterId, stops }]);
  facts.checkAssignable(promoterId);
  for (const stop of stops) facts.checkStop(stop);
  return { id: promoterId, name: facts.promoter(promoterId).name };
}

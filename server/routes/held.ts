import { notFound } from "@shelftrail/domain/api/problems";
import { routeChanged } from "@shelftrail/domain/api/routeProblems";
import { sql } from "kysely";
import { statement, type Tx } from "../db/transaction";
import type { Absence } from "../notices/routeWords";
import { slotKey, type HeldRoute, type Slot } from "./plan";

/** A transaction that alone may change its company's plans. `startPlanning` makes it. */
export interface Planning {
  tx: Tx;
  today: string;
  exclusive: true;
  /** The reason for a change, which its notices then give. */
  absence?: Absence;
}

const lockPlans = statement(
  "select pg_advisory_xact_lock(hashtextextended('plans of ' || current_company(), 0))",
);

/**
 * Waits for the company's other plan changes, so that two of them never interleave. Phones do not
 * wait for this lock: a change meets them only on the rows that `lockRoutes` takes.
 */
export async function startPlanning(tx: Tx, today: string): Promise<Planning> {
  await tx.run(lockPlans);
  return { tx, today, exclusive: true };
}

const lockRows = statement(
  "select from routes where id = any ($1::uuid[]) order by id for no key update",
);

const selectRoutes = statement<HeldRoute>(`
  select r.id, r.promoter_id as "promoterId", r.date, r.version, r.status <> 'draft' as published,
    case when r.custom_time then r.start_time end as "startTime",
    case when r.custom_start then json_build_object('lat', r.start_lat, 'lon', r.start_lon) end as start,
    (select coalesce(json_agg(stop order by seq), '[]') from (
      select id, seq, store_id as "storeId", template_ids as "templateIds", planned_min as "plannedMin",
        planned_arrival as "plannedArrival", status, iso(check_in_at) as "checkInAt", published
      from visits where route_id = r.id and not cancelled) stop) as stops
  from (select * from routes where id = any ($1::uuid[]) offset 0) r
  where not r.deleted order by r.date, r.id`);

export const readRoutes = (tx: Tx, ids: readonly string[]) => tx.run(selectRoutes, [ids]);

/** Call it once with every route that a change needs: a second call could deadlock with a sync. */
export const lockRouteRows = ({ tx }: Planning, ids: readonly string[]) => tx.run(lockRows, [ids]);

/** `lockRouteRows`, and the routes as they then stand. */
export async function lockRoutes(planning: Planning, ids: readonly string[]) {
  const [, routes] = await Promise.all([
    lockRouteRows(planning, ids),
    readRoutes(planning.tx, ids),
  ]);
  return routes;
}

/** With a `version`, refuses a route that has changed since. */
export async function lockRoute(planning: Planning, id: string, version?: number) {
  const route = (await lockRoutes(planning, [id])).at(0);
  if (!route) throw notFound();
  if (version !== undefined && version !== route.version) throw routeChanged();
  return route;
}

const selectInSlots = statement<Slot & { id: string }>(`
  select r.id, slot."promoterId", slot.date
  from unnest($1::uuid[], $2::date[]) slot ("promoterId", date), lateral (
    select id from routes where promoter_id = slot."promoterId" and date = slot.date and not deleted limit 1) r`);

/** The id of the route on each of these days that has one, by `slotKey`. */
export async function routeIdsIn(tx: Tx, slots: readonly Slot[]) {
  const found = await tx.run(selectInSlots, [
    slots.map(({ promoterId }) => promoterId),
    slots.map(({ date }) => date),
  ]);
  return new Map(found.map((route) => [slotKey(route), route.id]));
}

/** Those of these that fall on a day without a route. */
export async function onFreeDays<Day extends Slot>(tx: Tx, days: readonly Day[]) {
  const taken = await routeIdsIn(tx, days);
  return days.filter((day) => !taken.has(slotKey(day)));
}

export const amongPromoters = (ids: readonly string[]) =>
  sql<boolean>`promoter_id = any (${[...new Set(ids)]}::uuid[])`;

export type RouteQuery = ReturnType<typeof liveRoutes>;

export const liveRoutes = (tx: Tx) =>
  tx.db.selectFrom("routes").where("routes.deleted", "=", false);

export const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

import { notFound } from "@shelftrail/domain/api/problems";
import { routeChanged, routeMerged } from "@shelftrail/domain/api/routeProblems";
import type { DayRange } from "@shelftrail/domain/rules/repeating";
import { sql } from "kysely";
import { statement, type Tx } from "../db/transaction";
import { checkVersion } from "../http/writes";
import type { Absence } from "../notices/routeWords";
import { slotKey, type StoredRoute, type Slot } from "./plan";

/** A transaction that alone may change its company's plans. `startPlanning` makes it. */
export interface Planning {
  tx: Tx;
  today: string;
  exclusive: true;
  /** The reason for a change, which its notices then give. */
  absence?: Absence;
  /** Likewise: who turns out to have done the stops that it removes. */
  doneBy?: string;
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

const selectRoutes = statement<StoredRoute>(`
  select r.id, r.promoter_id as "promoterId", r.date, r.version, r.status <> 'draft' as published,
    case when r.custom_time then r.start_time end as "startTime",
    case when r.custom_start then json_build_object('lat', r.start_lat, 'lon', r.start_lon) end as start,
    held.*
  from (select * from routes where id = any ($1::uuid[]) offset 0) r, lateral (
    select coalesce(json_agg(stop order by seq) filter (where not cancelled), '[]') as stops,
      coalesce(json_agg(stop order by seq) filter (where cancelled), '[]') as waiting
    from (
      select id, seq, store_id as "storeId", template_ids as "templateIds", planned_min as "plannedMin",
        planned_arrival as "plannedArrival", status, iso(check_in_at) as "checkInAt", published, cancelled,
        iso(case when end_dist_m <= 500 then skipped_at end) as "skippedThereAt",
        note, do_next as "doNext", generated, parts
      from visits where route_id = r.id and (not cancelled or waiting and status = 'pending')) stop) held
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

const selectHeir = statement<Slot & { routeId: string; promoterName: string }>(`
  with recursive line as (
    select id, merged_into from routes where id = $1 and deleted
    union select r.id, r.merged_into from routes r join line on r.id = line.merged_into)
  select id as "routeId", promoter_id as "promoterId", date,
    (select name from users where id = promoter_id) as "promoterName"
  from routes where id = any (array(select id from line)) and not deleted`);

/** The refusal for a route that is not there. For the office only, since it names where the stops went. */
export async function whyRouteIsGone(tx: Tx, id: string) {
  const heir = (await tx.run(selectHeir, [id])).at(0);
  return heir ? routeMerged(heir) : notFound();
}

/** With a `version`, refuses a route that has changed since. */
export async function lockRoute(planning: Planning, id: string, version?: number) {
  const route = (await lockRoutes(planning, [id])).at(0);
  if (!route) throw await whyRouteIsGone(planning.tx, id);
  checkVersion(version, route, routeChanged);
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

// Work is seldom brought forward by more than a week, and pending work lies from today on.
const selectHolders = statement<Slot & { routeId: string; leftOn: string[] }>(`
  select route_id as "routeId", promoter_id as "promoterId", date, json_agg(distinct step ->> 'date') as "leftOn"
  from visits, jsonb_path_query(parts, '$[*].trail[*]') step
  where parts is not null and date >= least($2::date - 7, $4) and (not cancelled or waiting)
    and step ->> 'promoterId' = any ($1::text[]) and (step ->> 'date')::date between $2 and $3
  group by date, promoter_id, route_id order by date, promoter_id`);

/** The days that hold work which has left these promoters' days in a range, with the dates that it left. */
export const holdersOf = ({ tx, today }: Planning, promoterIds: string[], { from, to }: DayRange) =>
  tx.run(selectHolders, [promoterIds, from, to, today]);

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

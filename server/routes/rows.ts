import { randomUUID } from "node:crypto";
import type { RouteStatus, StopPlan } from "@shelftrail/domain/api/routes";
import { publishedStatusOf } from "@shelftrail/domain/rules/routeState";
import { scheduleDay } from "@shelftrail/domain/rules/schedule";
import { statement, type Tx } from "../db/transaction";
import { sameStop, slotKey, type Edit, type HeldRoute, type RoutePlan } from "./plan";
import type { Setting } from "./setting";

/** Few enough that other requests are answered in between. */
export const ROUTES_A_BATCH = 100;

const UNTOUCHED = { status: "pending", checkInAt: null } as const;

// A phone may hold work for any visit that was ever published, so such a visit and its route stay.
const dropVisits = statement(`
  with cancelled as (update visits set cancelled = true where id = any ($1::uuid[]) and published)
  delete from visits where id = any ($1::uuid[]) and not published`);

const dropRoutes = statement(`
  with marked as (
    update routes r set deleted = true, version = version + 1
    where id = any ($1::uuid[]) and (select true from visits where route_id = r.id limit 1) returning id)
  delete from routes where id = any ($1::uuid[]) and id not in (select id from marked)`);

const upsertRoutes = statement(`
  insert into routes (id, promoter_id, date, status, start_lat, start_lon, custom_start, start_time,
    custom_time, planned_km, planned_min, closed_stops, past_shift_stops)
  select * from json_to_recordset($1) as plan (id uuid, "promoterId" uuid, date date, status text,
    "startLat" float8, "startLon" float8, "customStart" boolean, "startTime" text, "customTime" boolean,
    km float8, min int, "closedStops" int, "pastShiftStops" int)
  on conflict (company_id, id) do update set promoter_id = excluded.promoter_id, date = excluded.date,
    status = excluded.status, start_lat = excluded.start_lat, start_lon = excluded.start_lon,
    custom_start = excluded.custom_start, start_time = excluded.start_time, custom_time = excluded.custom_time,
    planned_km = excluded.planned_km, planned_min = excluded.planned_min, closed_stops = excluded.closed_stops,
    past_shift_stops = excluded.past_shift_stops, version = routes.version + $2`);

const upsertVisits = statement(`
  insert into visits (id, route_id, promoter_id, date, store_id, seq, planned_min, planned_arrival,
    template_ids, published)
  select * from json_to_recordset($1) as stop (id uuid, "routeId" uuid, "promoterId" uuid, date date,
    "storeId" uuid, seq int, "plannedMin" int, "plannedArrival" text, "templateIds" uuid[], published boolean)
  on conflict (company_id, id) do update set promoter_id = excluded.promoter_id, date = excluded.date,
    store_id = excluded.store_id, seq = excluded.seq, planned_min = excluded.planned_min,
    planned_arrival = excluded.planned_arrival, template_ids = excluded.template_ids,
    published = excluded.published`);

/** The visit that a stop goes on being. Once published, a visit keeps its promoter, day and store. */
function continued(stop: StopPlan & { id?: string }, before: HeldRoute, after: RoutePlan) {
  const was = before.stops.find(({ id }) => id === stop.id);
  const inPlace = was?.storeId === stop.storeId && slotKey(before) === slotKey(after);
  return was?.published && !inPlace ? undefined : was;
}

function rowsOf(before: HeldRoute | undefined, after: RoutePlan, setting: Setting) {
  const { id: routeId, promoterId, date, stops } = after;
  const day = setting.dayOf(after);
  const times = scheduleDay(day);
  const kept = stops.map((stop) => before && continued(stop, before, after));
  const sameSlot = before !== undefined && slotKey(before) === slotKey(after);

  const visits = stops.flatMap(({ storeId, plannedMin, templateIds }, index) => {
    const was = kept[index];
    const row = {
      id: was?.id ?? randomUUID(),
      routeId,
      promoterId,
      date,
      storeId,
      plannedMin,
      templateIds,
      seq: index + 1,
      plannedArrival: times.stops[index].arrivesAt,
      published: after.published || (was?.published ?? false),
    };
    const unchanged =
      was &&
      sameSlot &&
      sameStop(was, row) &&
      was.seq === row.seq &&
      was.plannedArrival === row.plannedArrival &&
      was.published === row.published;
    return unchanged ? [] : row;
  });

  const status: RouteStatus = after.published
    ? publishedStatusOf(kept.map((was) => was ?? UNTOUCHED))
    : "draft";
  const startTime = setting.startTimeOf(after);
  const route = {
    id: routeId,
    promoterId,
    date,
    status,
    startLat: day.start.lat,
    startLon: day.start.lon,
    customStart: after.start !== null,
    startTime,
    customTime: startTime !== setting.promoter(promoterId).shiftStart,
    km: times.km,
    min: times.min,
    closedStops: times.closedStops,
    pastShiftStops: times.pastShiftStops,
  };
  return { route, visits, dropped: before?.stops.filter((was) => !kept.includes(was)) ?? [] };
}

/** Writes any number of edits, touching only the visits that differ. */
export async function writeEdits(
  tx: Tx,
  edits: readonly Edit[],
  setting: Setting,
  { newVersion }: { newVersion: boolean },
) {
  // Each batch is worked out while the database writes the one before.
  let writing: Promise<unknown> | undefined;
  for (let first = 0; first < edits.length; first += ROUTES_A_BATCH) {
    const batch = writeBatch(tx, edits.slice(first, first + ROUTES_A_BATCH), setting, newVersion);
    await Promise.race([writing, batch]);
    writing = batch;
  }
  await writing;
}

function writeBatch(tx: Tx, edits: readonly Edit[], setting: Setting, newVersion: boolean) {
  const written = edits.flatMap(({ before, after }) =>
    after ? rowsOf(before, after, setting) : [],
  );
  const deleted = edits.flatMap(({ before, after }) => (before && !after ? before : []));
  const dropped = [
    ...written.flatMap((rows) => rows.dropped),
    ...deleted.flatMap(({ stops }) => stops),
  ];
  const routes = written.map(({ route }) => route);
  const visits = written.flatMap((rows) => rows.visits);

  return Promise.all([
    dropped.length && tx.run(dropVisits, [dropped.map(({ id }) => id)]),
    deleted.length && tx.run(dropRoutes, [deleted.map(({ id }) => id)]),
    routes.length && tx.run(upsertRoutes, [JSON.stringify(routes), Number(newVersion)]),
    visits.length && tx.run(upsertVisits, [JSON.stringify(visits)]),
  ]);
}

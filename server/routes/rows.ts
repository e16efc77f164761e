import { randomUUID } from "node:crypto";
import type { RouteStatus } from "@shelftrail/domain/api/routes";
import { publishedStatusOf } from "@shelftrail/domain/rules/routeState";
import { scheduleDay, type DayPlan } from "@shelftrail/domain/rules/schedule";
import { dequal } from "dequal";
import { statement, type Tx } from "../db/transaction";
import { withRoads } from "../roads/tables";
import { coveredPromoter, leavingVisit, partsToStore } from "./parts";
import {
  everyStop,
  sameRemarks,
  sameSlot,
  sameStop,
  type CausedEdit,
  type StoredRoute,
  type RoutePlan,
} from "./plan";
import type { PlanFacts } from "./planFacts";

/** Few enough that other requests are answered in between. */
export const ROUTES_A_BATCH = 100;

const UNTOUCHED = { status: "pending", checkInAt: null } as const;

// A phone may hold work for any visit that was ever published, so such a visit and its route stay.
const dropVisits = statement(`
  with cancelled as (update visits set cancelled = true, waiting = false where id = any ($1::uuid[]) and published)
  delete from visits where id = any ($1::uuid[]) and not published`);

const dropRoutes = statement(`
  with marked as (
    update routes r set deleted = true, version = version + 1, merged_into = ($2::uuid[])[array_position($1, id)]
    where id = any ($1::uuid[]) and (($2::uuid[])[array_position($1, id)] is not null
      or (select true from visits where route_id = r.id limit 1))
    returning id)
  delete from routes where id = any ($1::uuid[]) and id not in (select id from marked)`);

const upsertRoutes = statement(`
  insert into routes (id, promoter_id, date, status, start_lat, start_lon, custom_start, start_time,
    custom_time, planned_km, planned_min, closed_stops, past_shift_stops, distance_basis)
  select * from json_to_recordset($1) as plan (id uuid, "promoterId" uuid, date date, status text,
    "startLat" float8, "startLon" float8, "customStart" boolean, "startTime" text, "customTime" boolean,
    km float8, min int, "closedStops" int, "pastShiftStops" int, basis text)
  on conflict (company_id, id) do update set promoter_id = excluded.promoter_id, date = excluded.date,
    status = excluded.status, start_lat = excluded.start_lat, start_lon = excluded.start_lon,
    custom_start = excluded.custom_start, start_time = excluded.start_time, custom_time = excluded.custom_time,
    planned_km = excluded.planned_km, planned_min = excluded.planned_min, closed_stops = excluded.closed_stops,
    past_shift_stops = excluded.past_shift_stops, distance_basis = excluded.distance_basis,
    version = routes.version + $2`);

const upsertVisits = statement(`
  insert into visits (id, route_id, promoter_id, date, store_id, seq, planned_min, planned_arrival,
    template_ids, published, note, do_next, parts, covers_for, generated, waiting, cancelled)
  select *, waiting from json_to_recordset($1) as stop (id uuid, "routeId" uuid, "promoterId" uuid, date date,
    "storeId" uuid, seq int, "plannedMin" int, "plannedArrival" text, "templateIds" uuid[], published boolean,
    note text, "doNext" boolean, parts jsonb, "coversFor" uuid, generated boolean, waiting boolean)
  on conflict (company_id, id) do update set promoter_id = excluded.promoter_id, date = excluded.date,
    store_id = excluded.store_id, seq = excluded.seq, planned_min = excluded.planned_min,
    planned_arrival = excluded.planned_arrival, template_ids = excluded.template_ids,
    published = excluded.published, note = excluded.note, do_next = excluded.do_next, parts = excluded.parts,
    covers_for = excluded.covers_for, generated = excluded.generated, waiting = excluded.waiting,
    cancelled = excluded.cancelled`);

const linkCopies = statement(`
  update visits set replaced_by = ($2::jsonb ->> id::text)::uuid, waiting = false
  where id = any ($1::uuid[]) and replaced_by is distinct from ($2::jsonb ->> id::text)::uuid`);

function rowsOf(before: StoredRoute | undefined, after: RoutePlan, day: DayPlan, facts: PlanFacts) {
  const { id: routeId, promoterId, date } = after;
  const times = scheduleDay(day);
  const held = before ? everyStop(before) : [];
  const inPlace = before !== undefined && sameSlot(before, after);
  const copies: [original: string, copy: string][] = [];

  const placed = everyStop(after).map((stop, index) => {
    const former = held.find(({ id }) => id === stop.id);
    // Once published, a visit keeps its promoter, day and store.
    const sameStore = former?.storeId === stop.storeId;
    const was = former?.published && !(inPlace && sameStore) ? undefined : former;
    const parts = partsToStore(sameStore && !was ? leavingVisit(stop) : stop, after);
    const row = {
      id: was?.id ?? stop.newId ?? randomUUID(),
      routeId,
      promoterId,
      date,
      storeId: stop.storeId,
      plannedMin: stop.plannedMin,
      templateIds: stop.templateIds,
      seq: index + 1,
      plannedArrival: times.stops.at(index)?.arrivesAt ?? null,
      published: after.published || (was?.published ?? false),
      note: stop.note || null,
      doNext: stop.doNext ?? false,
      parts,
      coversFor: coveredPromoter(parts, promoterId),
      generated: stop.generated ?? false,
      waiting: index >= after.stops.length,
    };
    for (const id of parts?.flatMap(({ copyOf = [] }) => copyOf) ?? []) copies.push([id, row.id]);

    const unchanged =
      was &&
      inPlace &&
      sameStop(was, row) &&
      sameRemarks(was, row) &&
      was.seq === row.seq &&
      was.plannedArrival === row.plannedArrival &&
      was.published === row.published &&
      was.generated === row.generated &&
      before.waiting.includes(was) === row.waiting &&
      dequal(was.parts, parts);
    return { was, row, unchanged };
  });
  const kept = placed.map(({ was }) => was);
  const visits = placed.flatMap(({ row, unchanged }) => (unchanged ? [] : row));

  const status: RouteStatus = after.published
    ? publishedStatusOf(kept.slice(0, after.stops.length).map((was) => was ?? UNTOUCHED))
    : "draft";
  const startTime = facts.startTimeOf(after);
  const route = {
    id: routeId,
    promoterId,
    date,
    status,
    startLat: day.start.lat,
    startLon: day.start.lon,
    customStart: after.start !== null,
    startTime,
    customTime: startTime !== facts.promoter(promoterId).shiftStart,
    km: times.km,
    min: times.min,
    closedStops: times.closedStops,
    pastShiftStops: times.pastShiftStops,
    basis: times.basis,
  };
  return { route, visits, copies, dropped: held.filter((was) => !kept.includes(was)) };
}

/** Writes any number of edits, touching only the visits that differ. */
export async function writeEdits(
  tx: Tx,
  edits: readonly CausedEdit[],
  facts: PlanFacts,
  { newVersion }: { newVersion: boolean },
) {
  // Each batch is worked out while the database writes the one before.
  let writing: Promise<unknown> | undefined;
  for (let first = 0; first < edits.length; first += ROUTES_A_BATCH) {
    const batch = writeBatch(tx, edits.slice(first, first + ROUTES_A_BATCH), facts, newVersion);
    await Promise.race([writing, batch]);
    writing = batch;
  }
  await writing;
}

async function writeBatch(
  tx: Tx,
  edits: readonly CausedEdit[],
  facts: PlanFacts,
  newVersion: boolean,
) {
  const staying = edits.flatMap(({ before, after }) => (after ? { before, after } : []));
  const days = await withRoads(
    tx,
    staying.map(({ after }) => facts.dayOf(after)),
  );
  const written = staying.map(({ before, after }, index) =>
    rowsOf(before, after, days[index], facts),
  );
  const deleted = edits.flatMap(({ before, after, mergedInto }) =>
    before && !after ? { ...before, mergedInto } : [],
  );
  const dropped = [...written.flatMap((rows) => rows.dropped), ...deleted.flatMap(everyStop)];
  const routes = written.map(({ route }) => route);
  const visits = written.flatMap((rows) => rows.visits);
  const copies = Object.fromEntries(written.flatMap((rows) => rows.copies));
  const originals = Object.keys(copies);

  return Promise.all([
    dropped.length && tx.run(dropVisits, [dropped.map(({ id }) => id)]),
    deleted.length &&
      tx.run(dropRoutes, [
        deleted.map(({ id }) => id),
        deleted.map(({ mergedInto }) => mergedInto),
      ]),
    routes.length && tx.run(upsertRoutes, [JSON.stringify(routes), Number(newVersion)]),
    visits.length && tx.run(upsertVisits, [JSON.stringify(visits)]),
    originals.length && tx.run(linkCopies, [originals, JSON.stringify(copies)]),
  ]);
}

import { id } from "@shelftrail/domain/api/fields";
import { notFound } from "@shelftrail/domain/api/problems";
import {
  createSchedule,
  DAYS_GENERATED_AHEAD,
  deleteSchedule,
  endsBeforeStart,
  generateDrafts,
  getSchedule,
  listSchedules,
  repeatRoutes,
  updateSchedule,
  type Schedule,
} from "@shelftrail/domain/api/schedules";
import { addDays } from "@shelftrail/domain/rules/dates";
import { checkRange, laterOf } from "@shelftrail/domain/rules/repeating";
import { sql } from "kysely";
import { z } from "zod";
import { onViolation } from "../db/errors";
import { cursorText, readCursor, toPage } from "../db/paging";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { FROM_HOME_AT_SHIFT_START } from "../routes/handOver";
import { readRoutes, startPlanning, type Planning } from "../routes/held";
import { checkRepeatingRoom } from "../routes/repeatingRoom";
import { checkPromoter } from "../routes/setting";
import { generate, retract, untouchedDrafts } from "./generate";
import { repeat } from "./repeat";

const namedStops = sql<Schedule["stops"]>`(
  select json_agg(stop) from (
    select listed.*, (select name from stores where id = listed."storeId" and active) as "storeName"
    from jsonb_to_recordset(stops) as listed ("storeId" uuid, "templateIds" uuid[], "plannedMin" int)) stop)`;

const selectSchedules = (tx: Tx) =>
  tx.db
    .selectFrom("schedules")
    .innerJoin("users", "users.id", "promoterId")
    .select([
      "schedules.id",
      "schedules.companyId",
      "promoterId",
      "name as promoterName",
      "nameKey",
    ])
    .select(["weekday", "everyWeeks", "startsOn", "endsOn", "startLat", "startLon", "startTime"])
    .select(namedStops.as("stops"));

const loadSchedule = (tx: Tx, scheduleId: string) =>
  selectSchedules(tx)
    .where("schedules.id", "=", scheduleId)
    .executeTakeFirstOrThrow(() => notFound());

const backwards = onViolation("schedules_end", endsBeforeStart);

/** Takes back a repeating day's untouched drafts. Returns the day through which to generate again. */
async function retractDraftsOf(planning: Planning, scheduleId: string) {
  const { tx, today } = planning;
  const drafts = await untouchedDrafts(tx, today).where("scheduleId", "=", scheduleId).execute();
  await retract(planning, drafts);
  return drafts.map(({ date }) => date).reduce(laterOf, addDays(today, DAYS_GENERATED_AHEAD));
}

const list = handle(listSchedules, async ({ tx, query }) => {
  const { promoterId, supervisorId } = query;
  const after = readCursor(query, z.tuple([cursorText, id, z.int32(), id]));
  let found = selectSchedules(tx).where((eb) => eb.and({ promoterId, supervisorId }));
  const key = sql`name_key, users.id, weekday, schedules.id`;
  if (after) found = found.where(sql<boolean>`(${key}) > (${sql.join(after)})`);
  const rows = await found
    .orderBy(key)
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query, (row) => [row.nameKey, row.promoterId, row.weekday, row.id]);
});

const one = handle(getSchedule, ({ tx, params }) => loadSchedule(tx, params.id));

const create = handle(createSchedule, async ({ tx, actor, body }) => {
  const planning = await startPlanning(tx, actor.today);
  const promoter = await checkPromoter(tx, body.promoterId, body.stops);
  const created = await tx.db
    .insertInto("schedules")
    .values({ ...body, stops: JSON.stringify(body.stops) })
    .returning("id")
    .executeTakeFirstOrThrow()
    .catch(backwards);
  await checkRepeatingRoom(planning, promoter);
  return loadSchedule(tx, created.id);
});

const update = handle(updateSchedule, async ({ tx, actor, params, body }) => {
  const planning = await startPlanning(tx, actor.today);
  const before = await loadSchedule(tx, params.id);
  const { promoterId = before.promoterId, stops } = body;
  const promoter = await checkPromoter(tx, promoterId, stops);

  const start = promoterId === before.promoterId ? {} : FROM_HOME_AT_SHIFT_START;
  const to = await retractDraftsOf(planning, before.id);
  await tx.db
    .updateTable("schedules")
    .set({ ...start, ...body, promoterId, stops: stops && JSON.stringify(stops) })
    .where("id", "=", before.id)
    .execute()
    .catch(backwards);
  await checkRepeatingRoom(planning, promoter);
  await generate(planning, { to, promoterIds: [before.promoterId, promoterId] });
  return loadSchedule(tx, before.id);
});

const remove = handle(deleteSchedule, async ({ tx, actor, params, query }) => {
  const planning = await startPlanning(tx, actor.today);
  const { promoterId } = await loadSchedule(tx, params.id);
  const to = query.removeDrafts && (await retractDraftsOf(planning, params.id));
  await tx.db.deleteFrom("schedules").where("id", "=", params.id).execute();
  // Another repeating day may have shared those drafts.
  if (to) await generate(planning, { to, promoterIds: [promoterId] });
});

const fromRoutes = handle(repeatRoutes, async ({ tx, actor, body }) => {
  const planning = await startPlanning(tx, actor.today);
  const routes = await readRoutes(tx, body.routeIds);
  if (routes.length < new Set(body.routeIds).size) throw notFound();
  return repeat(planning, routes, body.everyWeeks);
});

const generateRange = handle(generateDrafts, async ({ tx, actor, body }) => {
  checkRange(body);
  return { created: await generate(await startPlanning(tx, actor.today), body) };
});

export const scheduleHandlers = [list, one, create, update, remove, fromRoutes, generateRange];

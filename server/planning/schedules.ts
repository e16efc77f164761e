import { id } from "@shelftrail/domain/api/fields";
import { notFound } from "@shelftrail/domain/api/problems";
import {
  createSchedule,
  deleteSchedule,
  endsBeforeStart,
  generateDrafts,
  getSchedule,
  listSchedules,
  REPEAT_WEEKS,
  repeatRoutes,
  updateSchedule,
  type Schedule,
} from "@shelftrail/domain/api/schedules";
import { daysBetween } from "@shelftrail/domain/rules/dates";
import { checkRange, laterOf } from "@shelftrail/domain/rules/repeating";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { sql } from "kysely";
import { z } from "zod";
import { onViolation } from "../db/errors";
import { cursorText, readCursor, toPage } from "../db/paging";
import type { Tx } from "../db/transaction";
import { handle, handleInSteps } from "../http/handler";
import { FROM_HOME_AT_SHIFT_START } from "../routes/handOver";
import { liveRoutes, startPlanning, type Planning } from "../routes/held";
import { checkRepeatingRoom } from "../routes/repeatingRoom";
import { checkPromoter } from "../routes/setting";
import { daysToGenerate, generate, horizon, retract, untouchedDraftsOf } from "./generate";
import { repeat } from "./repeat";
import { inTurns, sharesOf } from "./turns";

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
  const drafts = await untouchedDraftsOf(planning, [scheduleId]);
  await retract(planning, drafts);
  return drafts.map(({ date }) => date).reduce(laterOf, horizon(planning.today));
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
  await generate(planning, [before.promoterId, promoterId], { to });
  return loadSchedule(tx, before.id);
});

const remove = handle(deleteSchedule, async ({ tx, actor, params, query }) => {
  const planning = await startPlanning(tx, actor.today);
  const { promoterId } = await loadSchedule(tx, params.id);
  const to = query.removeDrafts && (await retractDraftsOf(planning, params.id));
  await tx.db.deleteFrom("schedules").where("id", "=", params.id).execute();
  // Another repeating day may have shared those drafts.
  if (to) await generate(planning, [promoterId], { to });
});

const fromRoutes = handleInSteps(repeatRoutes, async ({ transact, actor: { today }, body }) => {
  const chosen = (tx: Tx) => liveRoutes(tx).where(sql<boolean>`id = any (${body.routeIds})`);
  const routes = await transact((tx) => chosen(tx).select("date").orderBy("date").execute());
  if (routes.length < new Set(body.routeIds).size) throw notFound();
  const lastDate = routes[routes.length - 1].date;
  const span = daysBetween(routes[0].date, lastDate);
  const everyWeeks = body.everyWeeks ?? REPEAT_WEEKS.find((weeks) => span < 7 * weeks) ?? 4;
  return repeat({ transact, today }, chosen, { everyWeeks, lastDate });
});

const generateRange = handleInSteps(generateDrafts, async ({ transact, actor, body }) => {
  checkRange(body);
  const { today } = actor;
  const turns = await inTurns(
    { transact, today },
    {
      until: body.to,
      shares: (tx) => sharesOf(daysToGenerate(tx, today, body)),
      turn: (planning, promoterIds) => generate(planning, promoterIds, body),
    },
  );
  return { created: sumOf(turns, (count) => count) };
});

export const scheduleHandlers = [list, one, create, update, remove, fromRoutes, generateRange];

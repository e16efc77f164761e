import { id } from "@shelftrail/domain/api/fields";
import { notFound } from "@shelftrail/domain/api/problems";
import {
  createSchedule,
  deleteSchedule,
  generateDrafts,
  getSchedule,
  handOverSchedules,
  listSchedules,
  REPEAT_WEEKS,
  repeatRoutes,
  stillWorksRoutes,
  updateSchedule,
  type Schedule,
} from "@shelftrail/domain/api/schedules";
import { daysBetween } from "@shelftrail/domain/rules/dates";
import { checkRange } from "@shelftrail/domain/rules/repeating";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { sql } from "kysely";
import { z } from "zod";
import { loadUser } from "../accounts/records";
import { cursorText, readCursor, toPage } from "../db/paging";
import { inTeamOf } from "../db/scope";
import type { Tx } from "../db/transaction";
import { handle, handleInSteps } from "../http/handler";
import { checkVersion, createOnce } from "../http/writes";
import { FROM_HOME_AT_SHIFT_START, handOverRoutes } from "../routes/handOver";
import { idsOf, liveRoutes, startPlanning } from "../routes/held";
import { storesOf } from "../routes/read";
import { daysToGenerate, generate } from "./generate";
import { repeat } from "./repeat";
import { saveSchedules } from "./scheduleWrites";
import { inTurns, sharesOf } from "./turns";

const namedStops = sql<Schedule["stops"]>`(
  select json_agg(stop) from (
    select listed.*, (select name from stores where id = listed."storeId" and active) as "storeName"
    from jsonb_to_recordset(stops) as listed ("storeId" uuid, "templateIds" uuid[], "plannedMin" int)) stop)`;

const ORPHANED = sql<boolean>`(role <> 'promoter' or status = 'inactive')`;

const selectSchedules = (tx: Tx) =>
  tx.db
    .selectFrom("schedules")
    .innerJoin("users", "users.id", "promoterId")
    .select([
      "schedules.id",
      "schedules.companyId",
      "schedules.version",
      "promoterId",
      "name as promoterName",
      "nameKey",
    ])
    .select(["weekday", "everyWeeks", "startsOn", "endsOn", "startLat", "startLon", "startTime"])
    .select(ORPHANED.as("orphaned"))
    .select(namedStops.as("stops"));

async function findSchedule(tx: Tx, scheduleId: string) {
  const day = await selectSchedules(tx).where("schedules.id", "=", scheduleId).executeTakeFirst();
  return day && { ...day, stores: (await storesOf(tx, day.stops)).filter(({ active }) => active) };
}

async function loadSchedule(tx: Tx, scheduleId: string) {
  const day = await findSchedule(tx, scheduleId);
  if (!day) throw notFound();
  return day;
}

const list = handle(listSchedules, async ({ tx, actor, query }) => {
  const { promoterId, supervisorId } = query;
  const after = readCursor(query, z.tuple([cursorText, id, z.int32(), id]));
  let found = selectSchedules(tx)
    .where((eb) => eb.and({ promoterId }))
    .where(inTeamOf(supervisorId, "promoterId"));
  if (query.orphaned)
    found = found.where(ORPHANED).where(sql<boolean>`coalesce(ends_on >= ${actor.today}, true)`);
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
  return createOnce(tx, body.id, {
    find: (scheduleId) => findSchedule(tx, scheduleId),
    async create(scheduleId) {
      await saveSchedules(planning, { created: [{ ...body, id: scheduleId }] });
      return loadSchedule(tx, scheduleId);
    },
  });
});

const update = handle(updateSchedule, async ({ tx, actor, params, body }) => {
  const planning = await startPlanning(tx, actor.today);
  const before = await loadSchedule(tx, params.id);
  const { version, promoterId = before.promoterId, ...fields } = body;
  checkVersion(version, before);
  const start = promoterId === before.promoterId ? {} : FROM_HOME_AT_SHIFT_START;
  await saveSchedules(planning, { changed: [{ ...start, ...fields, promoterId, id: before.id }] });
  return loadSchedule(tx, before.id);
});

const remove = handle(deleteSchedule, async ({ tx, actor, params, query }) => {
  const planning = await startPlanning(tx, actor.today);
  checkVersion(query.version, await loadSchedule(tx, params.id));
  await saveSchedules(planning, { removed: [params.id], spared: () => !query.removeDrafts });
});

const handOver = handle(handOverSchedules, async ({ tx, actor: { today }, body }) => {
  const planning = await startPlanning(tx, today);
  const { role, status } = await loadUser(tx, body.promoterId);
  if (role === "promoter" && status !== "inactive") throw stillWorksRoutes();
  const days = await selectSchedules(tx).where("promoterId", "=", body.promoterId).execute();
  const moved = await handOverRoutes(tx, today, body);
  // The days that came up while nobody had them.
  await generate(planning, [body.successorId], { joining: idsOf(days) });
  return moved;
});

const fromRoutes = handleInSteps(repeatRoutes, async ({ transact, actor: { today }, body }) => {
  const routes = await transact((tx) =>
    liveRoutes(tx)
      .select(["promoterId", "date"])
      .where(sql<boolean>`id = any (${body.routeIds})`)
      .orderBy("date")
      .execute(),
  );
  if (routes.length === 0) throw notFound();
  const span = daysBetween(routes[0].date, routes[routes.length - 1].date);
  const everyWeeks = body.everyWeeks ?? REPEAT_WEEKS.find((weeks) => span < 7 * weeks) ?? 4;
  // Only a rhythm that is chosen for one day overrules the one that the day had.
  const keepsRarer = routes.length > 1 || !body.everyWeeks;
  return repeat({ transact, today }, routes, { everyWeeks, keepsRarer });
});

const generateRange = handleInSteps(generateDrafts, async ({ transact, actor, body }) => {
  checkRange(body);
  const { today } = actor;
  const turns = await inTurns(
    { transact, today },
    {
      shares: (tx) => sharesOf(daysToGenerate(tx, today, body)),
      turn: (planning, promoterIds) => generate(planning, promoterIds, body),
    },
  );
  return { created: sumOf(turns, (count) => count) };
});

export const scheduleHandlers = [
  list,
  one,
  create,
  update,
  remove,
  handOver,
  fromRoutes,
  generateRange,
];

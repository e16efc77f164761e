import { id } from "@shelftrail/domain/api/fields";
import {
  getBoard,
  getWeekSummary,
  listUnvisitedStores,
  weekChanged,
  type BoardRow,
  type Week,
} from "@shelftrail/domain/api/week";
import { addDays, daysOf } from "@shelftrail/domain/rules/dates";
import { basisOf } from "@shelftrail/domain/rules/routePlan";
import { sql } from "kysely";
import { z } from "zod";
import { cursorText, readCursor, toPage } from "../db/paging";
import { inTeamOf } from "../db/scope";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { checkVersion } from "../http/writes";
import { liveRoutes } from "../routes/held";
import { isWaiting } from "../routes/waiting";
import { HOLIDAYS } from "./generate";

const byNameAndId = z.tuple([cursorText, id]);

export const lastDayOf = ({ from }: Week) => addDays(from, 6);

const inWeek = (from: string) => sql<boolean>`date between ${from} and ${lastDayOf({ from })}`;

export const weekBefore = (week: Week) => ({ ...week, from: addDays(week.from, -7) });

const routesOfWeek = (tx: Tx, { from, supervisorId }: Week) =>
  liveRoutes(tx).where(inWeek(from)).where(inTeamOf(supervisorId, "promoterId"));

/** Each day of the week for each promoter, since cover may have left a planned day without a route. */
export async function daysOfWeek({ db }: Tx, week: Week) {
  const promoters = await db
    .selectFrom("users")
    .select("id as promoterId")
    .where("role", "=", "promoter")
    .where(inTeamOf(week.supervisorId, "users.id"))
    .orderBy("id")
    .execute();
  const dates = daysOf(week.from, lastDayOf(week));
  return promoters.flatMap(({ promoterId }) => dates.map((date) => ({ promoterId, date })));
}

/** Differs once any of the routes is added, removed or changed by the office. */
const WEEK_VERSION =
  sql<number>`coalesce(bit_xor(hashtext(id::text || version)) & 2147483647, 0)`.as("version");

/** For an action on a whole week, which must be the week that its caller saw. */
export async function checkWeekVersion(tx: Tx, week: Week & { version?: number }) {
  if (week.version === undefined) return;
  checkVersion(
    week.version,
    await routesOfWeek(tx, week).select(WEEK_VERSION).executeTakeFirstOrThrow(),
    weekChanged,
  );
}

export const draftsOfWeek = (tx: Tx, week: Week, today: string) =>
  routesOfWeek(tx, week).where("status", "=", "draft").where("date", ">=", today);

// Statistics know nothing of a week that was just planned, and a join may then try every store with every visit.
const unvisitedStores = ({ db }: Tx, from: string, among = sql`true`) =>
  db.selectFrom(
    sql<{ id: string }>`(
      select id, min(sort_name) as sort_name from (
        select id, sort_name from stores where active and ${among}
        union all
        select store_id, null from visits where ${inWeek(from)} and not cancelled) mentions
      group by id having count(*) = count(sort_name))`.as("unvisited"),
  );

const board = handle(getBoard, async ({ tx, query }) => {
  const { from, supervisorId } = query;
  const theirRoutes = sql`routes r where promoter_id = users.id and ${inWeek(from)} and not deleted`;
  const days = sql<BoardRow["days"]>`(
    select coalesce(json_agg(day order by date), '[]') from (
      select id, version, date, status, planned_km as "plannedKm", planned_min as "plannedMin",
        closed_stops as "closedStops", past_shift_stops as "pastShiftStops",
        (select count(*) from visits where route_id = r.id and not cancelled) as stops,
        (select count(covers_for) from visits where route_id = r.id and not cancelled) as covering
      from ${theirRoutes}) day)`;
  const absences = sql<BoardRow["absences"]>`(
    select coalesce(json_agg(absence), '[]') from (
      select id, starts_on as "from", ends_on as "to", (select name from users where id = cover_id) as "coverName"
      from absences where promoter_id = users.id and ends_on >= ${from} and starts_on <= ${lastDayOf(query)}
    ) absence)`;

  // Someone who has left still gets a row for as long as the week holds routes of theirs.
  let promoters = tx.db
    .selectFrom("users")
    .select(["id", "name", "nameKey", "status", "photoUrl", "workDays", "weeklyLimitMin"])
    .where(inTeamOf(supervisorId, "users.id"))
    .where(
      sql<boolean>`(role = 'promoter' and status <> 'inactive' or exists (select from ${theirRoutes}))`,
    );
  for (const word of query.q?.match(/\S+/g) ?? [])
    promoters = promoters.where(sql`strpos(name_key, plain_words(${word}))`, ">", 0);
  const after = readCursor(query, byNameAndId);
  if (after) promoters = promoters.where(sql<boolean>`(name_key, id) > (${sql.join(after)})`);

  const page = promoters.orderBy(sql`name_key, id`).limit(query.limit + 1);
  const rows = await tx.db
    .selectFrom(page.as("users"))
    .selectAll()
    .select([days.as("days"), absences.as("absences")])
    .orderBy(sql`name_key, id`)
    .execute();
  return toPage(rows, query, (row) => [row.nameKey, row.id]);
});

const summary = handle(getWeekSummary, async ({ tx, actor, query }) => {
  const ahead = sql`date >= ${actor.today}`;
  // The day of someone who is absent or has left waits to be placed, and cannot be published.
  const toPublish = sql`${ahead} and status = 'draft' and id <> all (array(
    select route_id from visits where ${isWaiting("id", actor.today)} and not cancelled))`;
  const [totals, stores, lastWeek, waiting, bases] = await Promise.all([
    routesOfWeek(tx, query)
      .select([
        sql<number>`count(*)`.as("routes"),
        sql<number>`coalesce(sum(planned_km), 0)`.as("km"),
        sql<number>`coalesce(sum(planned_min), 0)`.as("min"),
        sql<number>`count(*) filter (where ${toPublish})`.as("drafts"),
        sql<number>`count(*) filter (where ${ahead} and past_shift_stops > 0)`.as("overloaded"),
        sql<number>`count(*) filter (where ${toPublish} and date = any (${HOLIDAYS}))`.as(
          "onHolidays",
        ),
        WEEK_VERSION,
      ])
      .executeTakeFirstOrThrow(),
    unvisitedStores(tx, query.from)
      .select(sql<number>`count(*)`.as("unvisitedStores"))
      .executeTakeFirstOrThrow(),
    routesOfWeek(tx, weekBefore(query)).select("id").limit(1).execute(),
    tx.db
      .selectFrom("visits")
      .select(sql<number>`count(*)`.as("waiting"))
      .where(isWaiting("id", actor.today))
      .where(inTeamOf(query.supervisorId, "promoterId"))
      .executeTakeFirstOrThrow(),
    routesOfWeek(tx, query)
      .select(["distanceBasis", sql<number>`sum(planned_km)`.as("plannedKm")])
      .groupBy("distanceBasis")
      .execute(),
  ]);
  return {
    ...totals,
    ...stores,
    ...waiting,
    distanceBasis: basisOf(bases),
    lastWeekPlanned: lastWeek.length > 0,
  };
});

const unvisited = handle(listUnvisitedStores, async ({ tx, query }) => {
  const after = readCursor(query, byNameAndId);
  const byName = sql`sort_name, id`;
  const unlisted = after && sql`(${byName}) > (${sql.join(after)})`;
  const ids = unvisitedStores(tx, query.from, unlisted).select("id").orderBy(byName);
  const rows = await tx.db
    .selectFrom("stores")
    .selectAll()
    .where(sql<boolean>`id = any (array ${ids.limit(query.limit + 1)})`)
    .orderBy(byName)
    .execute();
  return toPage(rows, query, (store) => [store.sortName, store.id]);
});

export const boardHandlers = [board, summary, unvisited];

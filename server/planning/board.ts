import { id } from "@shelftrail/domain/api/fields";
import {
  getBoard,
  getWeekSummary,
  listUnvisitedStores,
  type BoardRow,
  type Week,
} from "@shelftrail/domain/api/week";
import { addDays } from "@shelftrail/domain/rules/dates";
import { sql } from "kysely";
import { z } from "zod";
import { cursorText, readCursor, toPage } from "../db/paging";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { liveRoutes } from "../routes/held";

const byNameAndId = z.tuple([cursorText, id]);

export const lastDayOf = ({ from }: Week) => addDays(from, 6);

const inWeek = (from: string) => sql<boolean>`date between ${from} and ${lastDayOf({ from })}`;

export const weekBefore = (week: Week) => ({ ...week, from: addDays(week.from, -7) });

export function routesOfWeek(tx: Tx, { from, supervisorId }: Week) {
  const routes = liveRoutes(tx).where(inWeek(from));
  if (!supervisorId) return routes;
  const team = tx.db.selectFrom("users").select("id").where("supervisorId", "=", supervisorId);
  return routes.where("promoterId", "in", team);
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
      select id, date, status, planned_km as "plannedKm", planned_min as "plannedMin",
        closed_stops as "closedStops", past_shift_stops as "pastShiftStops",
        (select count(*) from visits where route_id = r.id and not cancelled) as stops
      from ${theirRoutes}) day)`;
  const absences = sql<BoardRow["absences"]>`(
    select coalesce(json_agg(absence), '[]') from (
      select starts_on as "from", ends_on as "to", (select name from users where id = cover_id) as "coverName"
      from absences where promoter_id = users.id and ends_on >= ${from} and starts_on <= ${lastDayOf(query)}
    ) absence)`;

  // Someone who has left still gets a row for as long as the week holds routes of theirs.
  let promoters = tx.db
    .selectFrom("users")
    .select(["id", "name", "nameKey", "status", "photoUrl", "workDays"])
    .where((eb) => eb.and({ supervisorId }))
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
  const [totals, stores, lastWeek] = await Promise.all([
    routesOfWeek(tx, query)
      .select([
        sql<number>`count(*)`.as("routes"),
        sql<number>`coalesce(sum(planned_km), 0)`.as("km"),
        sql<number>`coalesce(sum(planned_min), 0)`.as("min"),
        sql<number>`count(*) filter (where ${ahead} and status = 'draft')`.as("drafts"),
        sql<number>`count(*) filter (where ${ahead} and past_shift_stops > 0)`.as("overloaded"),
      ])
      .executeTakeFirstOrThrow(),
    unvisitedStores(tx, query.from)
      .select(sql<number>`count(*)`.as("unvisitedStores"))
      .executeTakeFirstOrThrow(),
    routesOfWeek(tx, weekBefore(query)).select("id").limit(1).execute(),
  ]);
  return { ...totals, ...stores, lastWeekPlanned: lastWeek.length > 0 };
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

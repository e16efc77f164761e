import { DAYS_GENERATED_AHEAD } from "@shelftrail/domain/api/schedules";
import { addDays, daysOf } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { fallsOn, laterOf } from "@shelftrail/domain/rules/repeating";
import { pointOf } from "@shelftrail/domain/rules/routePlan";
import { sql } from "kysely";
import { statement, type Tx } from "../db/transaction";
import { amongPromoters, idsOf, lockRoutes, type Planning } from "../routes/held";
import { slotKey } from "../routes/plan";
import { saveRoutes } from "../routes/save";
import { fillFreeDays } from "./freeDays";

const markGenerated = statement(`
  insert into generated_days (date, schedule_id, route_id) select * from unnest($1::date[], $2::uuid[], $3::uuid[])`);

export const HOLIDAYS = sql<string[]>`(select holidays from companies)::date[]`;

/** The last day whose drafts appear by themselves. */
export const horizon = (today: string) => addDays(today, DAYS_GENERATED_AHEAD);

interface Reach {
  from?: string;
  to?: string;
}

/** Each repeating day with every `date` of its weekday that it has not given yet. `fallsOn` has the last word. */
export const daysToGenerate = (
  tx: Tx,
  today: string,
  { from = today, to = horizon(today) }: Reach,
) =>
  tx.db.selectFrom([
    "schedules",
    sql<{ date: string }>`unnest(${daysOf(laterOf(from, today), to)}::date[])`.as<"days">(
      sql`days (date)`,
    ),
  ]).where(sql<boolean>`weekday = extract(isodow from date) and date <> all (${HOLIDAYS})
      and date <> all (array(select date from generated_days where schedule_id = schedules.id))`);

/** Makes the drafts of some promoters' repeating days, by default two weeks ahead. Returns how many. */
export async function generate(planning: Planning, promoterIds: string[], reach: Reach = {}) {
  const { tx, today } = planning;
  const candidates = await daysToGenerate(tx, today, reach)
    .selectAll()
    .where(amongPromoters(promoterIds))
    .where(
      sql<boolean>`(select role = 'promoter' and status <> 'inactive' from users where id = promoter_id)`,
    )
    .orderBy(sql`date, every_weeks, id`)
    .execute();
  const due = candidates.filter((day) => fallsOn(day, day.date));
  if (due.length === 0) return 0;

  // Repeating days that fall on the same date share one draft, the most frequent first.
  const drafts = [...groupBy(due, slotKey).values()].map((days) => ({
    ...days[0],
    start: pointOf(days[0].startLat, days[0].startLon),
    stops: days.flatMap(({ stops }) => stops),
  }));
  const routes = await fillFreeDays(planning, drafts);
  const routeOf = new Map(routes.map((route) => [slotKey(route), route.id]));
  const routeIds = due.map((day) => routeOf.get(slotKey(day)));
  await tx.run(markGenerated, [due.map(({ date }) => date), idsOf(due), routeIds]);
  return routes.length;
}

/** The generated drafts, from today on, that nobody has changed or published. */
export const untouchedDrafts = (tx: Tx, today: string) =>
  tx.db
    .selectFrom("generatedDays")
    // The limit keeps this one look-up a day, where a join might read all of the company's routes.
    .crossJoinLateral((eb) =>
      eb
        .selectFrom("routes")
        .selectAll()
        .whereRef("routes.id", "=", "routeId")
        .limit(1)
        .as("routes"),
    )
    .where("generatedDays.date", ">=", today)
    .where("version", "=", 1);

export const untouchedDraftsOf = ({ tx, today }: Planning, scheduleIds: string[]) =>
  untouchedDrafts(tx, today)
    .select(["routes.id", "routes.date", "scheduleId"])
    .where((eb) => eb("scheduleId", "=", eb.fn.any(eb.val(scheduleIds))))
    .execute();

/** Takes generated drafts back as if they had never been made. */
export async function retract(planning: Planning, drafts: readonly { id: string }[]) {
  const { db } = planning.tx;
  const routes = await lockRoutes(planning, idsOf(drafts));
  const edits = routes.map((before) => ({ before }));
  await saveRoutes(planning, edits);
  const theirs = amongPromoters(routes.map(({ promoterId }) => promoterId));
  await db
    .deleteFrom("generatedDays")
    .where("scheduleId", "in", db.selectFrom("schedules").select("id").where(theirs))
    .where((eb) => eb("routeId", "=", eb.fn.any(eb.val(idsOf(routes)))))
    .execute();
}

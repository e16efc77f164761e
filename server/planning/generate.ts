import { DAYS_GENERATED_AHEAD } from "@shelftrail/domain/api/schedules";
import { addDays, daysOf } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { fallsOn, laterOf, stopsTogether } from "@shelftrail/domain/rules/repeating";
import { pointOf } from "@shelftrail/domain/rules/routePlan";
import { sql } from "kysely";
import { statement, type Tx } from "../db/transaction";
import { loadCover } from "../routes/cover";
import { amongPromoters, idsOf, type Planning } from "../routes/held";
import { usualSlot } from "../routes/parts";
import { sameSlot, slotKey, type Slot } from "../routes/plan";
import { rearrange } from "../routes/rearrange";
import { loadFreeDays, planAgain } from "./freeDays";
import { usualDays } from "./usual";

const markGenerated = statement(
  "insert into generated_days (date, schedule_id) select * from unnest($1::date[], $2::uuid[])",
);

export const HOLIDAYS = sql<string[]>`(select holidays from companies)::date[]`;

/** The last day whose drafts appear by themselves. */
export const horizon = (today: string) => addDays(today, DAYS_GENERATED_AHEAD);

interface Reach {
  from?: string;
  to?: string;
  /** Repeating days that have just changed hands, and so also go into days that are planned. */
  joining?: string[];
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

  const isFree = await loadFreeDays(planning, due);
  const wanted = due.filter((day) => isFree(day) || reach.joining?.includes(day.id));
  // Repeating days that fall on the same date share one draft, the most frequent first.
  const drafts = [...groupBy(wanted, slotKey).values()].map((days) => ({
    ...days[0],
    start: pointOf(days[0].startLat, days[0].startLon),
    stops: stopsTogether(days),
  }));
  const planned = await planAgain(planning, drafts, true);
  await tx.run(markGenerated, [due.map(({ date }) => date), idsOf(due)]);
  return planned.length;
}

/** The days, from today on, that these promoters' repeating days have given. */
export const generatedDaysOf = ({ tx, today }: Planning, promoterIds: string[]) =>
  tx.db
    .selectFrom("schedules")
    .crossJoinLateral((eb) =>
      eb
        .selectFrom("generatedDays")
        .selectAll()
        .whereRef("scheduleId", "=", "schedules.id")
        .offset(0)
        .as("given"),
    )
    .select(["scheduleId", "promoterId", "date"])
    .where(amongPromoters(promoterIds))
    .where("date", ">=", today);

const forgetGenerated = statement(`
  delete from generated_days given using unnest($1::uuid[], $2::date[]) day (promoter_id, date)
  where given.date = day.date
    and schedule_id = any (array(select id from schedules where promoter_id = day.promoter_id))`);

/** Takes back those of these days that are untouched drafts, as if they had never been made, and returns them. */
export async function retract(planning: Planning, slots: readonly Slot[]) {
  const days = [...(await usualDays(planning, slots)).values()].filter(
    ({ untouched }) => untouched,
  );
  if (days.length === 0) return days;
  const plans = await rearrange(
    planning,
    await loadCover(planning),
    days.flatMap(({ holders }) => holders),
  );
  for (const day of days) {
    for (const holder of day.holders)
      plans.take(holder, (part) => !part.once && sameSlot(usualSlot(part, holder), day));
  }
  await plans.save({ automatic: true });
  await planning.tx.run(forgetGenerated, [
    days.map(({ promoterId }) => promoterId),
    days.map(({ date }) => date),
  ]);
  return days;
}

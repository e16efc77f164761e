import { getTrend, TREND_DAYS, type DayTally } from "@shelftrail/domain/api/dashboard";
import { addDays, daysOf } from "@shelftrail/domain/rules/dates";
import { sql } from "kysely";
import { statement, type Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { ofTeam, teamOf, type Team } from "./team";

const countDays = (days: readonly string[], team?: Team) => sql<DayTally>`
  select wanted as date, counts.* from unnest(${days}::date[]) wanted, lateral (
    select count(*) as planned, count(*) filter (where status = 'done') as done,
      count(*) filter (where status = 'skipped') as skipped
    from visits v
    where date = wanted and on_plan and ${ofTeam("v", team)}) counts`;

const lockTallies = statement(
  "select pg_advisory_xact_lock(hashtextextended('tallies' || $1::text, 0))",
);

const forgetChangedDays = statement(`
  with changed as (delete from changed_days returning date)
  delete from day_tallies where date in (select date from changed)`);

const selectTallies = statement<DayTally>(
  "select date, planned, done, skipped from day_tallies where date = any ($1::date[])",
);

/** A large company has 400,000 visits in four weeks, so days that are over are counted once. */
async function keptTallies(tx: Tx, days: readonly string[]) {
  const [, , kept] = await Promise.all([
    tx.run(lockTallies, [tx.companyId]),
    tx.run(forgetChangedDays),
    tx.run(selectTallies, [days]),
  ]);
  const { rows: added } = await sql<DayTally>`
    insert into day_tallies (date, planned, done, skipped) ${countDays(without(days, kept))}
    returning date, planned, done, skipped`.execute(tx.db);
  return [...kept, ...added];
}

const without = (days: readonly string[], tallies: readonly DayTally[]) =>
  days.filter((day) => !tallies.some(({ date }) => date === day));

export const trend = handle(getTrend, async ({ tx, actor, query }) => {
  const last = query.date ?? actor.today;
  const days = daysOf(addDays(last, 1 - TREND_DAYS), last);
  const team = await teamOf(tx, query.supervisorId);
  // A sync that began before midnight may still be writing to yesterday, unmarked as late.
  const yesterday = addDays(actor.today, -1);
  const kept = team
    ? []
    : await keptTallies(
        tx,
        days.filter((day) => day < yesterday),
      );
  const { rows: counted } = await countDays(without(days, kept), team).execute(tx.db);
  return { days: [...kept, ...counted].sort((a, b) => a.date.localeCompare(b.date)) };
});

import type { ContractFilter } from "@shelftrail/domain/api/contracts";
import {
  getCoverageTotals,
  listCoverage,
  type CoverageTotal,
  type Tally,
} from "@shelftrail/domain/api/coverage";
import { id, type PageQuery } from "@shelftrail/domain/api/fields";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { periodsTouching, type DayRange, type Rhythm } from "@shelftrail/domain/rules/periods";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { sql } from "kysely";
import { z } from "zod";
import { cursorText, readCursor, toPage } from "../db/paging";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { countedTasks } from "./countedTasks";
import { namedLines, passing } from "./lines";

/** The periods of all the lines that share a rhythm, for the database to count their tasks in. */
function calendarOf(rhythm: Omit<Rhythm, "times">, range: DayRange) {
  const touching = periodsTouching({ ...rhythm, times: 1 }, range);
  if (touching.length === 0) return [];
  const periods = touching.filter(({ to }) => to <= range.to);
  const owing = periods.filter(({ due }) => due > 0);
  return { ...rhythm, periods, owing };
}

/** Each matching line with its tally, as the table `line`. */
async function talliedLines(tx: Tx, filter: DayRange & ContractFilter, today: string) {
  const [rhythms] = await Promise.all([
    tx.db
      .selectFrom("contracts as c")
      .select(["per", "startsOn", "endsOn"])
      .distinct()
      .where(passing(filter))
      .execute(),
    sql`set local work_mem = '64MB'`.execute(tx.db),
  ]);
  const calendars = rhythms
    .flatMap((rhythm) => calendarOf(rhythm, filter))
    .map(({ per, startsOn, endsOn, periods, owing }) => ({
      per,
      starts_on: startsOn,
      ends_on: endsOn ?? "infinity",
      first_day: periods.at(0)?.covered.from,
      last_day: periods.at(-1)?.covered.to,
      starts: periods.map(({ from }) => from),
      // For each period, whether it is over. Null when it owes nothing.
      ended: periods.map(({ due, to }) => (due > 0 ? to < today : null)),
      owing: owing.length,
      owing_ended: owing.filter(({ to }) => to < today).length,
    }));
  const from = calendars.flatMap(({ first_day }) => first_day ?? []).sort()[0] ?? filter.to;

  return sql<Tally & { id: string; storeId: string; brandId: string | null }>`(
    with lines as materialized (
      select row_number() over ()::int as n, c.id, c.store_id, c.template_id, c.brand_id, c.times,
        first_day, last_day, starts, ended, owing, owing_ended
      from contracts c join json_to_recordset(${JSON.stringify(calendars)}) calendar (per text, starts_on date,
          ends_on date, first_day date, last_day date, starts date[], ended boolean[], owing int, owing_ended int)
        on (calendar.per, calendar.starts_on, calendar.ends_on) = (c.per, c.starts_on, coalesce(c.ends_on, 'infinity'))
      where ${passing(filter)}
    ), periods as (
      select n, times, ended[width_bucket(task.date, starts)] as ended,
        count(*)::int as planned, count(*) filter (where task.done)::int as delivered
      from lines join ${countedTasks({ from, to: filter.to }, today)} using (store_id, template_id)
      where task.date between first_day and last_day
      group by n, width_bucket(task.date, starts), 2, 3
    ), counted as (
      select n, sum(planned) as planned, sum(delivered) as delivered,
        sum(least(planned, times)) filter (where not ended) as met_by_plan,
        sum(least(delivered, times)) filter (where ended) as met_by_work
      from periods group by n)
    select id, store_id, brand_id, times * owing as due,
      coalesce(planned, 0) as planned, coalesce(delivered, 0) as delivered,
      times * (owing - owing_ended) - coalesce(met_by_plan, 0) as missing,
      times * owing_ended - coalesce(met_by_work, 0) as short
    from lines left join counted using (n))`.as("line");
}

export async function pageOfCoverage(
  tx: Tx,
  query: DayRange & ContractFilter & PageQuery,
  today: string,
) {
  const after = readCursor(query, z.tuple([z.int32(), cursorText, id]));
  const order = sql`-(line.missing + line.short), s.sort_name, line.id`;
  let found = tx.db
    .selectFrom(await talliedLines(tx, query, today))
    .innerJoin("stores as s", "s.id", "line.storeId")
    .selectAll("line")
    .select("s.sortName");
  if (after) found = found.where(sql<boolean>`(${order}) > (${sql.join(after)})`);
  const rows = await found
    .orderBy(order)
    .limit(query.limit + 1)
    .execute();

  const page = toPage(rows, query, (row) => [-(row.missing + row.short), row.sortName, row.id]);
  const named = await namedLines(tx)
    .where(sql<boolean>`c.id = any (${page.items.map((row) => row.id)}::uuid[])`)
    .execute();
  const byId = groupBy(named, (line) => line.id);
  const items = page.items.flatMap(
    (row) => byId.get(row.id)?.map((line) => ({ ...line, ...row, contractId: row.id })) ?? [],
  );
  return { ...page, items };
}

const COUNTS = ["due", "planned", "delivered", "missing", "short"] as const;

const totalOf = (parts: CoverageTotal[]) =>
  Object.fromEntries(
    (["lines", ...COUNTS] as const).map((name) => [name, sumOf(parts, (part) => part[name])]),
  ) as CoverageTotal;

const gapsFirst = (a: Tally, b: Tally) => b.missing + b.short - a.missing - a.short;

/** Coverage in all, by brand and by chain. */
export async function coverageTotals(tx: Tx, filter: DayRange & ContractFilter, today: string) {
  const parts = await tx.db
    .selectFrom(await talliedLines(tx, filter, today))
    .innerJoin("stores as s", "s.id", "line.storeId")
    .select(({ fn }) => [
      "line.brandId",
      "s.chain",
      sql<string | null>`(select name from brands where id = line.brand_id)`.as("brand"),
      fn.countAll<number>().as("lines"),
      ...COUNTS.map((name) => fn.sum<number>(`line.${name}`).as(name)),
    ])
    .groupBy(["line.brandId", "s.chain"])
    .orderBy("s.chain")
    .execute();
  return {
    ...totalOf(parts),
    brands: [...groupBy(parts, (part) => part.brandId)]
      .map(([brandId, own]) => ({ brandId, brand: own[0].brand, ...totalOf(own) }))
      .sort(gapsFirst),
    chains: [...groupBy(parts, (part) => part.chain)]
      .map(([chain, own]) => ({ chain, ...totalOf(own) }))
      .sort(gapsFirst),
  };
}

const list = handle(listCoverage, ({ tx, actor, query }) => pageOfCoverage(tx, query, actor.today));

const totals = handle(getCoverageTotals, ({ tx, actor, query }) =>
  coverageTotals(tx, query, actor.today),
);

export const coverageHandlers = [list, totals];

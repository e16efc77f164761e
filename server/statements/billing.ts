import { LISTED_REASONS } from "@shelftrail/domain/api/companyReasons";
import type { EntryKind } from "@shelftrail/domain/api/statements";
import { daysOfMonth } from "@shelftrail/domain/rules/months";
import { periodsTouching, type DayRange } from "@shelftrail/domain/rules/periods";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { NAMED_TASKS } from "../visits/taskRows";
import { IN_HISTORY } from "../visits/visitJson";
import type { Month } from "./month";

/** One task, or what one period lacked. */
export interface Entry {
  date: string;
  brandId: string | null;
  storeId: string;
  templateId: string;
  visitId: string | null;
  kind: EntryKind;
  priceCents: number | null;
  version: number | null;
  reason: string | null;
  count: number;
}

const IDENTITY = sql`date, brand_id, store_id, template_id, visit_id, kind, price_cents`;
export const ENTRY_COLUMNS = sql`${IDENTITY}, version, reason, count`;

/** What is left out narrows nothing. A null brand is the company's own lines. */
export interface Narrowing {
  brandId?: string | null;
  storeIds?: readonly string[];
}

const atStores = ({ storeIds }: Narrowing) =>
  storeIds ? sql`store_id = any (${storeIds}::uuid[])` : sql`true`;

const within = (part: Narrowing) =>
  sql<boolean>`${atStores(part)} and ${
    part.brandId === undefined ? sql`true` : sql`brand_id is not distinct from ${part.brandId}`
  }`;

/** The periods of each rhythm that a line has, and the first day whose tasks count in any. */
async function calendarsIn({ db }: Tx, range: DayRange, part: Narrowing, today: string) {
  const rhythms = await db
    .selectFrom("contracts")
    .select(["per", "startsOn", "endsOn"])
    .distinct()
    .where(within(part))
    .execute();
  let from = range.from;
  const calendars = rhythms.map((rhythm) => {
    const periods = periodsTouching({ ...rhythm, times: 1 }, range).map(({ covered, due, to }) => {
      if (covered.from < from) from = covered.from;
      const owes = due > 0 && to <= range.to && to < today;
      return { first_day: covered.from, last_day: covered.to, owes };
    });
    return [`${rhythm.per}${rhythm.startsOn}${rhythm.endsOn ?? ""}`, periods];
  });
  return { from, byRhythm: JSON.stringify(Object.fromEntries(calendars)) };
}

/**
 * The billing rule, on the record as it stands. A period bills its first `times` done tasks. The
 * company's own tasks count only where it has a line for them.
 */
async function currentEntries(tx: Tx, range: DayRange, part: Narrowing, today: string) {
  const calendars = await calendarsIn(tx, range, part, today);
  const mayHaveBrand = part.brandId
    ? sql`v.template_ids || v.edited_template_ids
        && array(select template_id from template_versions where brand_id = ${part.brandId})`
    : sql`true`;
  // A full join keeps the periods with no task, and can never be planned as a loop within a loop.
  return sql<Entry>`(
    with matched as materialized (
      select date, visit_id, version, outcome, reason, n, times, price_cents, last_day, owes,
        coalesce(task.brand_id, period.brand_id) as brand_id,
        coalesce(task.store_id, period.store_id) as store_id,
        coalesce(task.template_id, period.template_id) as template_id,
        count(*) filter (where outcome = 'done') over in_period as done_so_far,
        lead(n) over in_period is null as is_last
      from (
        select v.id as visit_id, v.date, v.store_id, v.check_in_at, template_id, version, brand_id, outcome, reason
        from visits v, lateral ${sql.raw(NAMED_TASKS)} named
        where v.date between ${calendars.from} and ${range.to} and ${sql.raw(IN_HISTORY)} and ${mayHaveBrand}
          and outcome <> 'pending' and ${within(part)}) task
      full join (
        select row_number() over () as n, brand_id, store_id, template_id, times, price_cents, days.*
        from contracts, jsonb_to_recordset(${calendars.byRhythm}::jsonb -> concat(per, starts_on, ends_on))
          days (first_day date, last_day date, owes boolean)
        where ${within(part)}) period
      on task.store_id = period.store_id and task.template_id = period.template_id
        and task.brand_id is not distinct from period.brand_id and date between first_day and last_day
      window in_period as (partition by n order by date, check_in_at, visit_id rows unbounded preceding))
    select date, brand_id, store_id, template_id, visit_id,
      case when outcome = 'not_done' then 'notDone' when outcome <> 'done' then outcome
        when done_so_far <= times then 'billed' else 'extra' end as kind,
      case when outcome = 'done' and done_so_far <= times then price_cents end as price_cents,
      version,
      case when outcome = 'not_done'
        and reason = any ((select not_done_reasons from companies) || ${LISTED_REASONS}::text[]) then reason end as reason,
      1 as count
    from matched where date >= ${range.from} and (brand_id is not null or n is not null)
    union all
    select last_day, brand_id, store_id, template_id, null, 'short', null, null, null, times - done_so_far::int
    from matched where owes and is_last and done_so_far < times)`;
}

/** For each closed month that this one adjusts: how it is now, less all that has been said of it. */
async function adjustments(tx: Tx, month: Month, part: Narrowing) {
  if (month.adjusts.length === 0) return [];
  const changes = await tx.db
    .selectFrom("monthChanges")
    .select(["month", sql<(string | null)[]>`array_agg(distinct store_id)`.as("storeIds")])
    .where("month", "in", month.adjusts)
    .where(sql<boolean>`(store_id is null or ${atStores(part)})`)
    .groupBy("month")
    .execute();

  return Promise.all(
    changes.map(async ({ month: closed, storeIds }) => {
      const days = daysOfMonth(closed);
      const changed = storeIds.every((id) => id !== null) ? { ...part, storeIds } : part;
      return sql<Entry>`
        select ${IDENTITY}, max(version), max(reason), sum(count)::int from (
          ${await currentEntries(tx, days, changed, month.today)}
          union all
          select ${IDENTITY}, version, reason, -count from closed_entries
          where month = any (${month.adjusts.filter((later) => later >= closed)})
            and date between ${days.from} and ${days.to} and ${within(changed)}) sides
        group by ${IDENTITY} having sum(count) <> 0`;
    }),
  );
}

/** A month's entries, as the table `entry`. */
export async function entriesOf(tx: Tx, month: Month, part: Narrowing = {}) {
  if (month.closedAt) {
    return sql<Entry>`(
      select ${ENTRY_COLUMNS} from closed_entries where month = ${month.month} and ${within(part)})`.as(
      "entry",
    );
  }
  const [own, adjusted] = await Promise.all([
    currentEntries(tx, month, part, month.today),
    adjustments(tx, month, part),
    sql`set local work_mem = '64MB'`.execute(tx.db),
  ]);
  return sql<Entry>`(${sql.join([own, ...adjusted], sql` union all `)})`.as("entry");
}

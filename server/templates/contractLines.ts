import { sql, type Expression } from "kysely";
import { statement, type Tx } from "../db/transaction";

/**
 * Template $1's lines pass to brand $3 on day $2, or the day after at a store where that day's work
 * has begun. The days before, and the price, stay with the brand that agreed them.
 */
export const handLinesOver = statement(`
  with dated as (
    select c.*, $2::date + (store_id in (
      select store_id from visits where date = $2 and status <> 'pending' and $1 = any (template_ids)))::int as passes_on
    from contracts c where template_id = $1
  ), changed as (
    update contracts c set
      ends_on = case when c.starts_on < passes_on then passes_on - 1 else c.ends_on end,
      brand_id = case when c.starts_on < passes_on then c.brand_id else $3 end,
      price_cents = case when c.starts_on < passes_on then c.price_cents end
    from dated where c.id = dated.id and (c.ends_on is null or c.ends_on >= passes_on) returning dated.*)
  insert into contracts (template_id, store_id, times, per, planned_min, starts_on, ends_on, weekdays)
  select template_id, store_id, times, per, planned_min, passes_on, ends_on, weekdays
  from changed where starts_on < passes_on`);

/** Ends the lines `c` that match on a day, and deletes those that would start later. */
export async function endLines({ db }: Tx, matching: Expression<boolean>, endsOn: string) {
  const { numDeletedRows } = await db
    .deleteFrom("contracts as c")
    .where(matching)
    .where("startsOn", ">", endsOn)
    .executeTakeFirstOrThrow();
  const { numUpdatedRows } = await db
    .updateTable("contracts as c")
    .set({ endsOn })
    .where(matching)
    .where(sql<boolean>`(ends_on is null or ends_on > ${endsOn})`)
    .executeTakeFirstOrThrow();
  return { ended: Number(numUpdatedRows), deleted: Number(numDeletedRows) };
}

import { sql, type Expression } from "kysely";
import { statement, type Tx } from "../db/transaction";

/** From day $2 on, template $1's lines are brand $3's. The days before stay with the brand that bought them. */
export const handLinesOver = statement(`
  with running as (select * from contracts where template_id = $1 and (ends_on is null or ends_on >= $2)),
  changed as (
    update contracts c set
      ends_on = case when c.starts_on < $2 then $2::date - 1 else c.ends_on end,
      brand_id = case when c.starts_on < $2 then c.brand_id else $3 end
    from running where c.id = running.id returning running.*)
  insert into contracts (template_id, store_id, times, per, planned_min, starts_on, ends_on, weekdays, price_cents)
  select template_id, store_id, times, per, planned_min, $2, ends_on, weekdays, price_cents
  from changed where starts_on < $2`);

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

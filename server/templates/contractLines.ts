import { statement } from "../db/transaction";

// What becomes of a template's contract lines. $1 is the template.

/** From day $2 on they are brand $3's. The days before stay with the brand that bought them. */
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

/** They end on day $2, and those that would start later go. */
export const endLines = statement(`
  with unstarted as (delete from contracts where template_id = $1 and starts_on > $2)
  update contracts set ends_on = $2
  where template_id = $1 and starts_on <= $2 and (ends_on is null or ends_on > $2)`);

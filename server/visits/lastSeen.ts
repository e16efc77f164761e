import { getLastSeen } from "@shelftrail/domain/api/observations";
import { notFound } from "@shelftrail/domain/api/problems";
import { OWN_STORE_DAYS } from "@shelftrail/domain/api/today";
import { statement } from "../db/transaction";
import { handle, ReadyJson } from "../http/handler";
import { OBSERVED_VALUE } from "./observations";

// Of product `p` at store $2, before the company's date, $3.
const EARLIER =
  "observations where store_id = $2 and product_id = p.id and date < $3::date and not voided";

const selectLastSeen = statement<{ json: string }>(`
  with own as (
    select template_ids from visits
    where store_id = $2 and promoter_id = $1 and published and date >= $3::date - ${OWN_STORE_DAYS}
  ), served as (
    select distinct brand_id from template_versions
    where template_id = any (array(select unnest(template_ids) from own)) and steps @> '[{"type": "products"}]'
  )
  select json_build_object('items', array(
    select json_build_object('productId', p.id, 'date', o.date, 'value', ${OBSERVED_VALUE},
      'lastPriceCents', coalesce(o.price_cents,
        (select price_cents from ${EARLIER} and price_cents is not null order by date desc limit 1)))
    from (
      select id from products where brand_id = any (array(select brand_id from served)) and not deleted
      union all
      select id from products
      where brand_id is null and not deleted and exists (select from served where brand_id is null)) p,
    -- Several steps of that day may each have asked for a part.
    lateral (
      select date, ${["present", "price_cents", "expires_on", "facings", "stock"]
        .map(
          (column) =>
            `(array_agg(${column} order by answered_at desc) filter (where ${column} is not null))[1] as ${column}`,
        )
        .join(", ")}
      from ${EARLIER} and date = (select date from ${EARLIER} order by date desc limit 1) group by date) o
    order by p.id))::text as json
  where exists (select from own)`);

export const lastSeen = handle(getLastSeen, async ({ tx, actor, params }) => {
  const row = (await tx.run(selectLastSeen, [actor.id, params.id, actor.today])).at(0);
  if (!row) throw notFound();
  return new ReadyJson(row.json);
});

import {
  countFindings,
  getPriceSpreads,
  getShelfShares,
  type FindingFilter,
  type PriceSpread,
  type ShelfFilter,
  type ShelfShare,
} from "@shelftrail/domain/api/findings";
import { notFound } from "@shelftrail/domain/api/problems";
import { mondayOf } from "@shelftrail/domain/rules/dates";
import { folded } from "@shelftrail/domain/rules/folded";
import { sql } from "kysely";
import { ofBrand } from "../brands/names";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { liveProducts } from "../products/read";
import { matchingFindings, seenWithin } from "./matching";

/** In how many stores each product had each kind of finding, most first. */
export function storesByProduct(tx: Tx, filter: FindingFilter) {
  const cases = matchingFindings(tx, filter)
    .select(["f.kind", "f.productId", "f.storeId"])
    .distinct();
  return tx.db
    .selectFrom(cases.as("f"))
    .select(({ fn }) => ["f.kind", "f.productId", fn.countAll<number>().as("stores")])
    .select(sql<string>`(select name from products where id = f.product_id)`.as("productName"))
    .groupBy(["f.kind", "f.productId"])
    .orderBy("stores", "desc")
    .orderBy("productName")
    .execute();
}

/** Competitors' items are left out. */
export async function shelfShares(tx: Tx, filter: ShelfFilter) {
  const monday = sql`${sql.lit(mondayOf(filter.from))}::date`;
  const { rows } = await sql<ShelfShare>`
    select ${monday} + (c.date - ${monday}) / 7 * 7 as week, s.chain, sum(looked) as looked, sum(present) as present
    from shelf_counts c join stores s on s.id = c.store_id
    where ${seenWithin("c", filter)} and ${ofBrand("c.brandId", filter)}
    group by 1, 2 order by 1, 2`.execute(tx.db);
  return rows;
}

const counts = handle(countFindings, async ({ tx, query }) => ({
  items: await storesByProduct(tx, query),
}));

const shelf = handle(getShelfShares, async ({ tx, query }) => ({
  items: await shelfShares(tx, query),
}));

const prices = handle(getPriceSpreads, async ({ tx, query: { productId, ...filter } }) => {
  const { brandId, category } = await tx.db
    .selectFrom("products")
    .select(["brandId", "category"])
    .where("id", "=", productId)
    .executeTakeFirstOrThrow(() => notFound());
  const rivals = await liveProducts(tx)
    .where("p.brandId", brandId ? "=" : "is", brandId)
    .where("p.competitor", "=", true)
    .execute();
  const ids = rivals
    .filter((rival) => folded(rival.category ?? "") === folded(category ?? ""))
    .map(({ id }) => id);

  // Each store counts once, however often it is visited.
  const { rows } = await sql<PriceSpread & { chain: string | null; overall: boolean }>`
    select p.id as product_id, p.name as product_name, p.competitor, s.chain, grouping(s.chain) = 1 as overall,
      count(*) as stores, min(price_cents) as lowest_cents, max(price_cents) as highest_cents,
      round(percentile_cont(0.5) within group (order by price_cents)::numeric) as median_cents
    from products p, stores s, lateral (
      select price_cents from observations o
      where o.store_id = s.id and o.product_id = p.id and ${seenWithin("o", filter)}
        and price_cents is not null and not voided
      order by o.date desc, o.answered_at desc limit 1) last
    where p.id = any (${[productId, ...ids]}::uuid[])
    group by p.id, p.name, p.competitor, rollup (s.chain)
    order by s.chain, p.id <> ${productId}, p.name`.execute(tx.db);
  return { items: rows.filter((row) => row.overall), chains: rows.filter((row) => !row.overall) };
});

export const figureHandlers = [counts, shelf, prices];

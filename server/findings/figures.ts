import type { ResponseOf } from "@shelftrail/domain/api/endpoint";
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
import { MATTERS, seenWithin } from "./matching";

/** In how many stores each product had each kind of finding, most first. */
export async function storesByProduct(tx: Tx, filter: FindingFilter) {
  // Product by product, since the index then gives the stores in order and nothing is sorted.
  const { rows } = await sql<ResponseOf<typeof countFindings>["items"][number]>`
    select f.kind, f.product_id, p.name as product_name, f.stores
    from products p, lateral (
      select p.id as product_id, kind, count(*) as stores from (
        select distinct on (kind, store_id) kind from findings f
        where product_id = p.id and ${seenWithin("f", filter)}) cases
      group by kind offset 0) f
    where ${ofBrand("p.brandId", filter)} and ${MATTERS}
      and ${filter.productId ? sql`p.id = ${filter.productId}` : sql`true`}
    order by stores desc, product_name, kind`.execute(tx.db);
  return rows;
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

  const seen = sql`from observations o where product_id = p.id and ${seenWithin("o", filter)}`;
  const priced = sql`${seen} and store_id = stocked.store_id and price_cents is not null and not voided`;
  // Each store counts once, however often it is visited.
  const { rows } = await sql<PriceSpread & { chain: string | null; overall: boolean }>`
    select p.id as product_id, p.name as product_name, p.competitor, s.chain, grouping(s.chain) = 1 as overall,
      count(*) as stores, min(price_cents) as lowest_cents, max(price_cents) as highest_cents,
      round(percentile_cont(0.5) within group (order by price_cents)::numeric) as median_cents
    from products p,
      lateral (select distinct on (store_id) store_id ${seen}) stocked,
      lateral (
        select price_cents ${priced} and date = (select date ${priced} order by date desc limit 1)
        order by answered_at desc limit 1) last,
      lateral (select chain from stores where id = stocked.store_id offset 0) s
    where p.id = any (${[productId, ...ids]}::uuid[])
    group by p.id, p.name, p.competitor, rollup (s.chain)
    order by s.chain, p.id <> ${productId}, p.name`.execute(tx.db);
  return { items: rows.filter((row) => row.overall), chains: rows.filter((row) => !row.overall) };
});

export const figureHandlers = [counts, shelf, prices];

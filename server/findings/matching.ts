import type { FindingFilter, ShelfFilter } from "@shelftrail/domain/api/findings";
import { sql } from "kysely";
import { ofBrand } from "../brands/names";
import { inChain } from "../brands/search";
import type { Tx } from "../db/transaction";

/** Whether the row of this alias is of the filter's days and stores. */
export function seenWithin(row: string, { from, to, chain, storeId }: ShelfFilter) {
  const conditions = [
    sql`${sql.ref(`${row}.date`)} between ${from} and ${to}`,
    chain && inChain(`${row}.storeId`, chain),
    storeId && sql`${sql.ref(`${row}.storeId`)} = ${storeId}`,
  ];
  return sql<boolean>`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

/** The findings `f` of products `p`. Of a competitor's item only the price matters. */
export const matchingFindings = ({ db }: Tx, filter: FindingFilter) =>
  db
    .selectFrom("findings as f")
    .innerJoin("products as p", "p.id", "f.productId")
    .where(seenWithin("f", filter))
    .where(ofBrand("p.brandId", filter))
    .$if(Boolean(filter.productId), (all) => all.where("p.id", "=", filter.productId!))
    .where(sql<boolean>`(not p.competitor or f.kind = 'price_jump')`);

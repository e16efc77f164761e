import type { FindingFilter, ShelfFilter } from "@shelftrail/domain/api/findings";
import { sql } from "kysely";
import { ofBrand } from "../brands/names";
import { inChain } from "../brands/search";
import type { Tx } from "../db/transaction";

/** Whether the row of this alias is of the filter's days and stores. */
export function seenWithin(row: string, { from, to, chain, storeId }: ShelfFilter) {
  const conditions = [
    sql`${sql.ref(`${row}.date`)} between ${from} and ${to}`,
    // "is true" makes it a filter and not a join.
    chain && sql`(${inChain(`${row}.storeId`, chain)}) is true`,
    storeId && sql`${sql.ref(`${row}.storeId`)} = ${storeId}`,
  ];
  return sql<boolean>`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

/** Whether finding `f` is shown. Of a competitor's item only the price matters. */
export const MATTERS = sql<boolean>`(f.kind = 'price_jump'
  or f.product_id not in (select id from products where competitor))`;

/** The findings `f`. With no join, they are read in the order of an index. */
export const matchingFindings = ({ db }: Tx, filter: FindingFilter) =>
  db
    .selectFrom("findings as f")
    .where(seenWithin("f", filter))
    .where(ofBrand("f.brandId", filter))
    .$if(Boolean(filter.productId), (all) => all.where("f.productId", "=", filter.productId!))
    .where(MATTERS);

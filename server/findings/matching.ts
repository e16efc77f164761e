import type { FindingFilter } from "@shelftrail/domain/api/findings";
import { sql } from "kysely";
import { ofBrand } from "../brands/names";
import { inChain } from "../brands/search";
import type { Tx } from "../db/transaction";

/** Whether a finding or an observation, of product `p`, passes the filter. */
export function passing(
  row: "f" | "o",
  { from, to, chain, storeId, productId, ...brand }: FindingFilter,
) {
  const conditions = [
    sql`${sql.ref(`${row}.date`)} between ${from} and ${to}`,
    ofBrand("p.brandId", brand),
    chain && inChain(`${row}.storeId`, chain),
    storeId && sql`${sql.ref(`${row}.storeId`)} = ${storeId}`,
    productId && sql`p.id = ${productId}`,
  ];
  return sql<boolean>`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

/** The findings `f` of products `p`. Of a competitor's item only the price matters. */
export const matchingFindings = ({ db }: Tx, filter: FindingFilter) =>
  db
    .selectFrom("findings as f")
    .innerJoin("products as p", "p.id", "f.productId")
    .where(passing("f", filter))
    .where(sql<boolean>`(not p.competitor or f.kind = 'price_jump')`);

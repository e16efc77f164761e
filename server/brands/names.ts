import type { BrandFilter } from "@shelftrail/domain/api/brands";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";

export const findBrandNamed = ({ db }: Tx, name: string) =>
  db
    .selectFrom("brands")
    .select(["id", "name"])
    .where("key", "=", sql<string>`brand_key(${name})`)
    .executeTakeFirst();

/** The brand of this name, which is added if there is none. No name is no brand. */
export async function brandNamed(tx: Tx, name: string | null | undefined) {
  if (!name) return null;
  await tx.db
    .insertInto("brands")
    .values({ name })
    .onConflict((taken) => taken.doNothing())
    .execute();
  return (await findBrandNamed(tx, name)) ?? null;
}

/** Whether the brand whose id stands in this column passes the filter. */
export function ofBrand(column: string, { brand, own }: BrandFilter) {
  if (brand)
    return sql<boolean>`${sql.ref(column)} = (select id from brands where key = brand_key(${brand}))`;
  return own ? sql<boolean>`${sql.ref(column)} is null` : sql<boolean>`true`;
}

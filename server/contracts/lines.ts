import type { ContractFilter } from "@shelftrail/domain/api/contracts";
import { notFound } from "@shelftrail/domain/api/problems";
import { sql } from "kysely";
import { ofBrand } from "../brands/names";
import { holdsWords, inChain } from "../brands/search";
import type { Tx } from "../db/transaction";

/** The lines `c` as the API gives them. One that an earlier brand bought has the template's name of then. */
export const namedLines = ({ db }: Tx) =>
  db
    .selectFrom("contracts as c")
    .innerJoin("stores as s", "s.id", "c.storeId")
    .selectAll("c")
    .select(["s.name as storeName", "s.code as storeCode", "s.address as storeAddress"])
    .select(["s.active as storeActive", "s.chain", "s.sortName"])
    .select([
      sql<string | null>`(select name from brands where id = c.brand_id)`.as("brand"),
      sql<string>`(select name from template_versions where template_id = c.template_id
        order by brand_id is distinct from c.brand_id, version desc limit 1)`.as("templateName"),
    ]);

export const findLine = (tx: Tx, id: string) =>
  namedLines(tx)
    .where("c.id", "=", id)
    .executeTakeFirstOrThrow(() => notFound());

export const lockLine = ({ db }: Tx, id: string) =>
  db
    .selectFrom("contracts")
    .selectAll()
    .where("id", "=", id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound());

export const among = (ids: string[]) => sql<boolean>`c.id = any (${ids}::uuid[])`;

/** Whether line `c` passes the filter. */
export function passing({ templateId, storeId, chain, q, ...brand }: ContractFilter) {
  const conditions = [
    ofBrand("c.brandId", brand),
    templateId && sql`c.template_id = ${templateId}`,
    storeId && sql`c.store_id = ${storeId}`,
    chain && inChain("c.storeId", chain),
    q && sql`c.store_id in (select id from stores where ${holdsWords("searchText", q)})`,
  ];
  return sql<boolean>`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

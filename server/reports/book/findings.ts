import type { FindingKind } from "@shelftrail/domain/api/findings";
import { sql } from "kysely";
import type { Tx } from "../../db/transaction";
import { matchingFindings } from "../../findings/matching";
import { BRANCH } from "../fragments";
import { answerShown, visitsMatching, type Selection } from "../matching";

/** One product's findings of one kind, and the latest of them. */
export interface ProductFindings {
  kind: FindingKind;
  productName: string;
  times: number;
  stores: number;
  date: string;
  storeName: string;
  storeBranch: string | null;
  expiresOn: string | null;
  priceCents: number | null;
  lastPriceCents: number | null;
}

/** By product, the most widespread first. Null if no product was looked at, when "none" would be no news. */
export async function gatherFindings(tx: Tx, selection: Selection) {
  const observed = sql`select from observations a where a.visit_id = v.id and ${answerShown(selection)}`;
  const audited = visitsMatching(tx, selection)
    .selectAll("v")
    .where(sql<boolean>`exists (${observed} offset 0)`);
  if (!(await audited.limit(1).executeTakeFirst())) return null;

  const { from = "-infinity", to = "infinity" } = selection;
  const ofVisit = matchingFindings(tx, { from, to })
    .selectAll("f")
    .where(
      sql<boolean>`f.visit_id = v.id and exists (${observed} and a.product_id = f.product_id offset 0)`,
    );
  const { rows } = await sql<ProductFindings>`
    with found as (select own.* from (${audited}) v, lateral (${ofVisit.offset(0)}) own)
    select latest.*, times, stores, s.name as store_name, ${BRANCH} as store_branch,
      (select name from products where id = product_id) as product_name
    from (select distinct on (kind, product_id) * from found order by kind, product_id, date desc, seen_at desc) latest
      join (
        select kind, product_id, count(*) as times, count(distinct store_id) as stores from found
        group by kind, product_id) counted using (kind, product_id),
      lateral (select * from stores where id = store_id limit 1) s
    order by stores desc, times desc, product_name`.execute(tx.db);
  return rows;
}

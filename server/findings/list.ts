import type { Parsed } from "@shelftrail/domain/api/endpoint";
import { day, id } from "@shelftrail/domain/api/fields";
import { findingKind, listFindings } from "@shelftrail/domain/api/findings";
import { sql } from "kysely";
import { z } from "zod";
import { storesIfFew } from "../brands/search";
import { readCursor, toPage } from "../db/paging";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { matchingFindings } from "./matching";

const ORDER = sql`f.date desc, f.visit_id desc, f.product_id desc, f.kind desc`;

const SAME_SHELF = sql`from observations o where o.store_id = f.store_id and o.product_id = f.product_id and not o.voided`;

const IN_A_ROW = sql<number | null>`case when f.kind = 'out_of_stock' then (
  select count(*) from (
    select bool_or(bool_or(present)) over (order by o.date desc, max(answered_at) desc) as seen_since
    ${SAME_SHELF} and o.date <= f.date and (o.date, o.answered_at) <= (f.date, f.seen_at) and present is not null
    group by o.date, o.visit_id) visited
  where not seen_since) end`;

const BACK_ON = sql<string | null>`case when f.kind = 'out_of_stock' then (
  select o.date ${SAME_SHELF} and o.date >= f.date and (o.date, o.answered_at) > (f.date, f.seen_at)
    and coalesce(present, false)
  order by o.date limit 1) end`;

const PHOTO_URL = sql<string | null>`(
  select '/media/' || photo
  from answers a, jsonb_array_elements_text(case when jsonb_typeof(a.value) = 'array' then a.value end) photo
  where a.visit_id = f.visit_id and a.template_id = f.template_id and a.type = 'photo'
    and (select uploader_id from media where id = (select photo::uuid)) = (
      select promoter_id from visits where id = f.visit_id and photo::uuid <> all (hidden_photo_ids))
  order by a.position limit 1)`;

const isLatest = (to: string) => sql<boolean>`not exists (
  select from findings later
  where (later.store_id, later.product_id, later.kind) = (f.store_id, f.product_id, f.kind) and later.date <= ${to}
    and (later.date, later.seen_at, later.visit_id) > (f.date, f.seen_at, f.visit_id) offset 0)`;

export async function pageOfFindings(tx: Tx, query: Parsed<typeof listFindings, "query">) {
  const after = readCursor(query, z.tuple([day, id, id, findingKind]));
  let found = matchingFindings(tx, query).selectAll("f");
  const storeIds = query.chain && (await storesIfFew(tx, query.chain));
  if (storeIds) found = found.where(sql<boolean>`f.store_id = any (${storeIds}::uuid[])`);
  if (query.kind) found = found.where("f.kind", "=", query.kind);
  if (after)
    found = found.where(
      sql<boolean>`(f.date, f.visit_id, f.product_id, f.kind) < (${sql.join(after)})`,
    );
  if (query.latest) found = found.where(isLatest(query.to));

  const rows = await tx.db
    .selectFrom(
      found
        .orderBy(ORDER)
        .limit(query.limit + 1)
        .as("f"),
    )
    .innerJoin("stores as s", "s.id", "f.storeId")
    .innerJoin("products as p", "p.id", "f.productId")
    .leftJoin("brands as b", "b.id", "f.brandId")
    .selectAll("f")
    .select(["p.name as productName", "p.competitor"])
    .select(["b.name as brand", "s.name as storeName", "s.address as storeAddress", "s.chain"])
    .select([IN_A_ROW.as("streak"), BACK_ON.as("backOn"), PHOTO_URL.as("photoUrl")])
    .orderBy(ORDER)
    .execute();
  const items = rows.map(({ streak, ...row }) => ({ ...row, inARow: streak }));
  return toPage(items, query, (row) => [row.date, row.visitId, row.productId, row.kind]);
}

export const list = handle(listFindings, ({ tx, query }) => pageOfFindings(tx, query));

import { sql } from "kysely";
import type { Tx } from "../db/transaction";

/** The documents that a promoter may open today. */
export const documentsFor = ({ db }: Tx, promoter: { id: string; today: string }) =>
  db
    .selectFrom("documents")
    .where(sql<boolean>`(audience = 'all' or ${promoter.id}::uuid = any (promoter_ids))`)
    .where(sql<boolean>`(expires_at is null or expires_at >= ${promoter.today}::date)`);

/** In a query over `documents`: the ids of the promoters who are expected to read one. */
export const audienceOfDocument = sql`(
  select id from users where role = 'promoter' and status <> 'inactive' and documents.audience = 'all'
  union all
  select id from users where role = 'promoter' and status <> 'inactive'
    and id in (select unnest(documents.promoter_ids)))`;

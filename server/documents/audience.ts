import { sql } from "kysely";
import type { Tx } from "../db/transaction";

/** The documents that a promoter may open today. */
export const documentsFor = ({ db }: Tx, promoter: { id: string; today: string }) =>
  db
    .selectFrom("documents")
    .where(sql<boolean>`(audience = 'all' or ${promoter.id}::uuid = any (promoter_ids))`)
    .where(sql<boolean>`(expires_at is null or expires_at >= ${promoter.today}::date)`);

const WORKING_PROMOTERS = sql`select id from users where role = 'promoter' and status <> 'inactive'`;

/**
 * In a query over `documents`: the ids of the promoters who are expected to read one. The array
 * and "is true" have the team read once for all documents, where a join would read it for each.
 */
export const audienceOfDocument = sql`(
  select unnest(array(${WORKING_PROMOTERS})) as id where documents.audience = 'all'
  union all
  select id from unnest(documents.promoter_ids) chosen (id) where id in (${WORKING_PROMOTERS}) is true)`;

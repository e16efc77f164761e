import { sql, type RawBuilder } from "kysely";
import type { Db } from "./transaction";

/** Rows as one JSON value, which is read many times faster than the rows themselves. Their names stay as written. */
export const asList = <Row>(rows: RawBuilder<Row>) =>
  sql<Row[]>`(select coalesce(json_agg(listed), '[]') from (${rows}) listed)`;

/** For rows that may be many thousands. */
export const readAll = async <Row>(db: Db, rows: RawBuilder<Row>) =>
  (await db.selectNoFrom(asList(rows).as("all")).executeTakeFirstOrThrow()).all;

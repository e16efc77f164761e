import { sql, type RawBuilder } from "kysely";

/** Rows as one JSON value, which is read many times faster than the rows themselves. */
export const asList = <Row>(rows: RawBuilder<Row>) =>
  sql<Row[]>`(select coalesce(json_agg(listed), '[]') from (${rows}) listed)`;

/** What tells store `s` from its chain's others. */
export const BRANCH = sql<string | null>`coalesce(nullif(s.address, ''), s.code)`;

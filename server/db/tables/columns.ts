import type { ColumnType, Generated } from "kysely";

/** Filled in from the transaction, so inserts leave it out. */
export interface CompanyRow {
  companyId: Generated<string>;
}

/** Read as ISO 8601 text; written as that or as a Date. */
export type Instant = ColumnType<string, string | Date, string | Date>;
export type DefaultInstant = ColumnType<string, string | Date | undefined, string | Date>;

/** Written with `JSON.stringify`: `pg` would turn an array into a PostgreSQL array. */
export type Json<Value> = ColumnType<Value, string, string>;
export type DefaultJson<Value> = ColumnType<Value, string | undefined, string>;

import pg from "pg";
import type { Logger } from "pino";

const { DATE, TIMESTAMPTZ, INT8, NUMERIC } = pg.types.builtins;
const TEXT_ARRAY: number = 1009;
const DATE_ARRAY = 1182;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

/** Days and instants stay strings from end to end: `pg` would shift a DATE by the process's zone. */
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(DATE_ARRAY, pg.types.getTypeParser(TEXT_ARRAY));
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

export function createPool(url: string, log: Logger, config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 30_000,
    idleTimeoutMillis: 300_000,
    // Compiling a query takes longer than any of ours runs.
    options: "-c TimeZone=UTC -c jit=off",
    ...config,
  });
  // Without both listeners a database restart would end the process.
  const report = (err: Error) => log.warn({ err }, "A database connection broke");
  pool.on("error", report);
  pool.on("connect", (client) => client.on("error", report));
  return pool;
}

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

/** Sent as statements, since a pooler refuses them as options. Compiling takes longer than any query of ours. */
const SESSION = "set timezone = 'UTC'; set jit = off";

/** `session` is SQL that each new connection runs first. */
export function createPool(
  url: string,
  log: Logger,
  { session = "", ...config }: pg.PoolConfig & { session?: string },
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 30_000,
    idleTimeoutMillis: 300_000,
    onConnect: (client) => client.query(`${SESSION}; ${session}`),
    ...config,
  });
  // Without both listeners a database restart would end the process.
  const report = (err: Error) => log.warn({ err }, "A database connection broke");
  pool.on("error", report);
  pool.on("connect", (client) => client.on("error", report));
  return pool;
}

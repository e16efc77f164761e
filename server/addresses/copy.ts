import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type pg from "pg";
import { from as copyFrom } from "pg-copy-streams";

type Cell = string | number | null;

const NEEDS_CARE = /[\\\t\n\r\0]/;

function copyCell(cell: Cell) {
  if (typeof cell !== "string") return cell ?? "\\N";
  return NEEDS_CARE.test(cell) ? cell.replace(/[\t\n\r\0]/g, " ").replaceAll("\\", "\\\\") : cell;
}

/** One row in the text format of COPY. */
export const copyLine = (cells: readonly Cell[]) => `${cells.map(copyCell).join("\t")}\n`;

export const copyInto = (
  client: pg.PoolClient,
  table: string,
  lines: Iterable<string> | AsyncIterable<string>,
) =>
  pipeline(
    Readable.from(lines, { highWaterMark: 2 }),
    client.query(copyFrom(`copy ${table} from stdin`)),
  );

/** One transaction, which waits for any other that holds the same lock. */
export async function inLockedTransaction<Result>(
  pool: pg.Pool,
  lock: string,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query("begin");
    await client.query("select pg_advisory_xact_lock(hashtext($1))", [lock]);
    const result = await work(client);
    await client.query("commit");
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, even from the middle of a COPY.
    client.release(true);
    throw error;
  }
}

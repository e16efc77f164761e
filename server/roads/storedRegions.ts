import { promisify } from "node:util";
import { deflate, inflate } from "node:zlib";
import type pg from "pg";
import { statement, type Tx } from "../db/transaction";
import type { Box, Region } from "./graph";

type Parts = Omit<Region, "box">;

export interface StoredRegion {
  id: string;
  box: Box;
  layout: Record<keyof Parts, Record<string, { number: number; length: number }>>;
}

/** Small enough to decode without holding up other requests. */
const CHUNK_BYTES = 1 << 20;

function chunksOf({ buffer, byteOffset, byteLength }: Int32Array) {
  return Array.from({ length: Math.ceil(byteLength / CHUNK_BYTES) }, (_, seq) => {
    const start = seq * CHUNK_BYTES;
    return new Uint8Array(buffer, byteOffset + start, Math.min(CHUNK_BYTES, byteLength - start));
  });
}

export async function removeRegion(client: pg.Pool | pg.PoolClient, name: string) {
  return (await client.query("delete from road_regions where name = $1", [name])).rowCount === 1;
}

/** Replaces any region of that name, all at once. */
export async function saveRegion(pool: pg.Pool, name: string, { box, ...parts }: Region) {
  const arrays: Int32Array[] = [];
  const layout = JSON.stringify(parts, (_, value: unknown) =>
    value instanceof Int32Array ? { number: arrays.push(value) - 1, length: value.length } : value,
  );
  const client = await pool.connect();
  try {
    await client.query("begin");
    await removeRegion(client, name);
    const { rows } = await client.query<{ id: string }>(
      "insert into road_regions (name, box, layout) values ($1, $2, $3) returning id",
      [name, box, layout],
    );
    for (const [number, array] of arrays.entries()) {
      for (const [seq, chunk] of chunksOf(array).entries()) {
        const bytes = await promisify(deflate)(chunk, { level: 1 });
        await client.query("insert into road_chunks values ($1, $2, $3, $4)", [
          rows[0].id,
          number,
          seq,
          bytes,
        ]);
      }
    }
    await client.query("commit");
  } finally {
    // Closing the connection takes back whatever was not committed.
    client.release(true);
  }
}

const selectRegions = statement<StoredRegion>("select id, box, layout from loaded_road_regions()");
const selectChunk = statement<{ bytes: Buffer | null }>("select road_chunk($1, $2, $3) as bytes");

/** The latest first. */
export const storedRegions = (tx: Tx) => tx.run(selectRegions);

export async function readPart<Name extends keyof Parts>(
  tx: Tx,
  { id, layout }: StoredRegion,
  name: Name,
) {
  const part: Record<string, Int32Array> = {};
  for (const [field, { number, length }] of Object.entries(layout[name])) {
    part[field] = new Int32Array(length);
    for (const [seq, chunk] of chunksOf(part[field]).entries()) {
      const [{ bytes }] = await tx.run(selectChunk, [id, number, seq]);
      if (!bytes) throw new Error("A road map was replaced while it was being read");
      chunk.set(await promisify(inflate)(bytes, { chunkSize: chunk.length + 64 }));
    }
  }
  return part as Parts[Name];
}

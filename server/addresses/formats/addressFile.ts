import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { basename } from "node:path";
import { Readable } from "node:stream";
import { fileTypeFromFile } from "file-type";
import type { AddressSource } from "../load/addressPoint";
import { csvPoints, type SkipRow } from "./csvPoints";
import { csvRows } from "./csvRows";
import { OSM_PASSES, osmPoints } from "./osm";

interface Listeners {
  /** Hears what share of the reading is done. */
  onRead(share: number): void;
  onSkip: SkipRow;
}

const CHUNK_BYTES = 256 * 1024;

/** An OpenStreetMap extract, or a CSV of OpenAddresses or CNEFE, plain or gzipped. */
export async function addressFile(
  path: string,
  { onRead, onSkip }: Listeners,
): Promise<AddressSource> {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) throw new Error("There is no such file.");
  if (stats.size === 0) throw new Error("It is empty.");

  const name = basename(path).replace(/\.gz$/i, "");
  const isOsm = /\.pbf$/i.test(path);
  const total = stats.size * (isOsm ? OSM_PASSES : 1);
  let read = 0;
  async function* bytes(): AsyncGenerator<Buffer> {
    for await (const chunk of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
      onRead((read += chunk.length) / total);
      yield chunk;
    }
  }
  if (isOsm) return { name, batches: osmPoints(bytes), townsArePatchy: true };

  const type = (await fileTypeFromFile(path))?.ext;
  if (type === "zip") throw new Error("It is a zip archive. Unpack it and load the CSV inside.");
  const rows = csvRows(() => Readable.from(bytes(), { objectMode: false }), {
    gzipped: type === "gz",
  });
  return { name, batches: csvPoints(rows, onSkip) };
}

import { createHash, randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, open, rename, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { fileLost } from "@shelftrail/domain/api/media";
import { MEGABYTE } from "@shelftrail/domain/limits";

export interface StoredName {
  companyId: string;
  id: string;
  sha256: string;
}

export const incomingFolder = (mediaDir: string) => join(mediaDir, "incoming");
export const companyFolder = (mediaDir: string, companyId: string) => join(mediaDir, companyId);

/** The digest is part of the name, so a second upload under one id can never replace the first. */
export const filePath = (mediaDir: string, { companyId, id, sha256 }: StoredName) =>
  join(companyFolder(mediaDir, companyId), id.slice(0, 2), `${id}.${sha256.slice(0, 16)}`);

export const thumbnailPath = (path: string) => `${path}.thumb`;

export function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT") throw error;
}

/** The file behind a row, which an unmounted disk or half a restore can take away. */
export async function findFile(mediaDir: string, name: StoredName) {
  const path = filePath(mediaDir, name);
  const stats = await stat(path).catch(unlessMissing);
  if (!stats) throw fileLost();
  return { path, bytes: stats.size };
}

/** The thumbnail goes last, so that whoever is just making one notices. */
export async function removeFile(path: string) {
  await rm(path, { force: true });
  await rm(thumbnailPath(path), { force: true });
}

export async function incomingPath(mediaDir: string): Promise<string> {
  await mkdir(incomingFolder(mediaDir), { recursive: true });
  return join(incomingFolder(mediaDir), randomUUID());
}

/** Streams an upload to disk and flushes it. */
export async function writeUpload(source: Readable, path: string) {
  const digest = createHash("sha256");
  const target = createWriteStream(path, { flush: true, highWaterMark: MEGABYTE });
  await pipeline(
    source,
    async function* (chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) {
        digest.update(chunk);
        yield chunk;
      }
    },
    target,
  );
  return { bytes: target.bytesWritten, sha256: digest.digest("hex") };
}

async function flushFolder(folder: string) {
  if (process.platform === "win32") return;
  const handle = await open(folder, "r");
  await handle.sync().finally(() => handle.close());
}

/** Moves an upload to its place so that it outlasts a power cut. */
export async function keepFile(incoming: string, path: string) {
  const folder = dirname(path);
  const created = await mkdir(folder, { recursive: true });
  await rename(incoming, path);
  const changed = created ? [folder, dirname(folder), dirname(dirname(folder))] : [folder];
  await Promise.all(changed.map(flushFolder));
}

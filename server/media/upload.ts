import { createHash, randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { rm } from "node:fs/promises";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import {
  allowanceUsedUp,
  mediaIdTaken,
  mediaUrlOf,
  uploadMedia,
} from "@shelftrail/domain/api/media";
import { MEGABYTE } from "@shelftrail/domain/limits";
import { statement } from "../db/transaction";
import { handleInSteps } from "../http/handler";
import { readUpload } from "../http/upload";
import { fileKey, removeFile } from "./files";
import { inspectFile } from "./inspect";

const findExceeded = statement<{ allowanceMb: number }>(`
  select media_allowance_mb as "allowanceMb" from companies
  where media_allowance_mb::bigint * ${MEGABYTE} < $2 + (select coalesce(sum(bytes), 0) from media_usage)
    and not exists (select from media where id = $1)`);
const insertMedia = statement(
  `insert into media (id, uploader_id, mime, bytes, sha256, taken_at, source)
   values ($1, $2, $3, $4, $5, $6, $7) on conflict do nothing`,
);
const findMedia = statement<{ uploaderId: string; sha256: string }>(
  `select uploader_id as "uploaderId", sha256 from media where id = $1`,
);

/** Streams an upload to disk and flushes it. */
async function writeUpload(source: Readable, path: string) {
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

export const upload = handleInSteps(uploadMedia, async ({ request, actor, transact, services }) => {
  const { storage } = services;
  const { companyId } = actor;
  const incoming = await storage.incomingPath();
  try {
    const { fields, content } = await readUpload(request, uploadMedia, (file) =>
      writeUpload(file, incoming),
    );
    const { bytes, sha256 } = content;
    const id = fields.id ?? randomUUID();
    const name = { companyId, id, sha256 };
    if (actor.hasMediaAllowance) {
      const [exceeded] = await transact((tx) => tx.run(findExceeded, [id, bytes]));
      if (exceeded) throw allowanceUsedUp(exceeded);
    }
    const mime = await inspectFile(companyId, incoming, bytes);

    // The file first: a row must never name bytes that are not stored.
    await storage.keep(fileKey(name), incoming);
    const [, [stored]] = await transact((tx) =>
      Promise.all([
        tx.run(insertMedia, [id, actor.id, mime, bytes, sha256, fields.takenAt, fields.source]),
        tx.run(findMedia, [id]),
      ]),
    );
    if (stored.sha256 !== sha256) await removeFile(storage, name);
    if (stored.sha256 !== sha256 || stored.uploaderId !== actor.id) throw mediaIdTaken();
    return { id, url: mediaUrlOf(id), mime };
  } catch (error) {
    await rm(incoming, { force: true });
    throw error;
  }
});

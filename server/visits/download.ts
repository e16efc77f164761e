import { open } from "node:fs/promises";
import { downloadMedia, mediaUrlOf } from "@shelftrail/domain/api/media";
import { notFound } from "@shelftrail/domain/api/problems";
import type { Tx } from "../db/transaction";
import { documentsFor } from "../documents/audience";
import type { Actor } from "../http/actor";
import { handle } from "../http/handler";
import { filePath, thumbnailPath } from "../media/files";

/** A promoter sees their own uploads, their documents, and the photos on colleagues' badges. */
async function mayDownload(tx: Tx, actor: Actor, file: { id: string; uploaderId: string }) {
  if (actor.role !== "promoter" || file.uploaderId === actor.id) return true;
  const url = mediaUrlOf(file.id);
  const citing = await documentsFor(tx, actor)
    .select("id")
    .where("fileUrl", "=", url)
    .unionAll(tx.db.selectFrom("users").select("id").where("photoUrl", "=", url))
    .execute();
  return citing.length > 0;
}

export const download = handle(
  downloadMedia,
  async ({ tx, actor, params, query, request, reply, services }) => {
    const file = await tx.db
      .selectFrom("media")
      .selectAll()
      .where("id", "=", params.id)
      .executeTakeFirst();
    if (!file || !(await mayDownload(tx, actor, file))) throw notFound();

    const small = query.size === "thumb" && file.mime !== "application/pdf";
    const etag = `"${file.sha256}${small ? "-thumb" : ""}"`;
    // A browser may keep the bytes, but asks each time whether it may still show them.
    reply.headers({
      etag,
      "cache-control": "private, no-cache",
      "content-security-policy": "default-src 'none'; sandbox",
    });
    reply.type(small ? "image/jpeg" : file.mime);
    if (request.headers["if-none-match"] === etag) {
      reply.status(304);
      return "";
    }

    const path = filePath(services.settings.MEDIA_DIR, file);
    const opened = await open(small ? thumbnailPath(path) : path);
    reply.header("content-length", (await opened.stat()).size);
    return opened.createReadStream();
  },
);

import { downloadMedia, mediaUrlOf } from "@shelftrail/domain/api/media";
import { notFound } from "@shelftrail/domain/api/problems";
import { inScope } from "../db/scope";
import type { Tx } from "../db/transaction";
import { documentsFor } from "../documents/audience";
import type { Actor } from "../http/actor";
import { handleInSteps } from "../http/handler";
import { openFile } from "../media/files";
import { readThumbnail } from "../media/thumbnail";
import { isHintPicture } from "../templates/hints";
import { isLastVisitPhoto } from "./lastVisits";

/** Their own uploads, their documents, the photos on colleagues' badges, and those that Today shows. */
async function isForPromoter(
  tx: Tx,
  actor: Actor,
  file: { id: string; uploaderId: string },
  now: Date,
) {
  if (file.uploaderId === actor.id) return true;
  const url = mediaUrlOf(file.id);
  const citing = await documentsFor(tx, actor)
    .select("id")
    .where("fileUrl", "=", url)
    .unionAll(tx.db.selectFrom("users").select("id").where("photoUrl", "=", url))
    .execute();
  return (
    citing.length > 0 || (await isHintPicture(tx, url)) || isLastVisitPhoto(tx, actor, file.id, now)
  );
}

async function permittedFile(tx: Tx, actor: Actor, id: string, now: Date) {
  const file = await tx.db.selectFrom("media").selectAll().where("id", "=", id).executeTakeFirst();
  if (!file) throw notFound();
  const permitted = await inScope(actor, {
    company: async () => true,
    own: () => isForPromoter(tx, actor, file, now),
  });
  if (!permitted) throw notFound();
  return file;
}

export const download = handleInSteps(
  downloadMedia,
  async ({ transact, actor, params, query, request, reply, services, now }) => {
    const file = await transact((tx) => permittedFile(tx, actor, params.id, now));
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

    if (small) return readThumbnail(services, file);
    const { content, bytes } = await openFile(services, file);
    reply.header("content-length", bytes);
    return content;
  },
);

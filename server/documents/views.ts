import {
  getDocument,
  listDocumentReaders,
  listDocuments,
  markDocumentRead,
  type CompanyDocument,
} from "@shelftrail/domain/api/documents";
import { id, sentInstant } from "@shelftrail/domain/api/fields";
import { notFound } from "@shelftrail/domain/api/problems";
import { sql } from "kysely";
import { z } from "zod";
import { cursorText, readCursor, toPage } from "../db/paging";
import { inScope } from "../db/scope";
import type { Tx } from "../db/transaction";
import type { Actor } from "../http/actor";
import { handle } from "../http/handler";
import { audienceOfDocument, documentsFor } from "./audience";
import { recordReads } from "./reads";

const itsReads = sql`document_reads where document_id = documents.id`;

const everyRead = sql<CompanyDocument["reads"]>`(select coalesce(json_agg(
  json_build_object('userId', user_id, 'readAt', iso(read_at)) order by read_at), '[]') from ${itsReads})`;

/** A promoter learns nothing of who else has a document or has read it. */
function documentsSeenBy(tx: Tx, actor: Actor, withReads = true) {
  const isPromoter = inScope(actor, { company: () => false, own: () => true });
  return (isPromoter ? documentsFor(tx, actor) : tx.db.selectFrom("documents"))
    .select(["id", "companyId", "title", "fileUrl", "mime", "bytes", "audience"])
    .select(["expiresAt", "neededAtDoor", "createdBy", "createdAt", "version"])
    .$if(isPromoter, (query) =>
      query.select(
        sql<string | null>`(select read_at from ${itsReads} and user_id = ${actor.id})`.as(
          "readAt",
        ),
      ),
    )
    .$if(!isPromoter, (query) =>
      query.select([
        "promoterIds",
        sql<number>`(select count(*) from ${audienceOfDocument} expected)`.as("audienceCount"),
        sql<number>`(select count(*) from (select user_id from ${itsReads} intersect ${audienceOfDocument}) done)`.as(
          "readCount",
        ),
      ]),
    )
    .$if(!isPromoter && withReads, (query) => query.select(everyRead.as("reads")));
}

export const documentSeenBy = (tx: Tx, actor: Actor, documentId: string) =>
  documentsSeenBy(tx, actor)
    .where("id", "=", documentId)
    .executeTakeFirstOrThrow(() => notFound());

const list = handle(listDocuments, async ({ tx, actor, query }) => {
  const after = readCursor(query, z.tuple([sentInstant, id]));
  let rows = documentsSeenBy(tx, actor, query.withReads)
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc");
  if (after) rows = rows.where(sql<boolean>`(created_at, id) < (${sql.join(after)})`);
  return toPage(await rows.limit(query.limit + 1).execute(), query, (row) => [
    row.createdAt,
    row.id,
  ]);
});

const read = handle(getDocument, ({ tx, actor, params }) => documentSeenBy(tx, actor, params.id));

const markRead = handle(markDocumentRead, async ({ tx, actor, params, body, now }) => {
  await documentsFor(tx, actor)
    .select("id")
    .where("id", "=", params.id)
    .executeTakeFirstOrThrow(() => notFound());
  await recordReads(
    tx,
    actor.id,
    [{ documentId: params.id, at: body.at ?? now.toISOString(), fileUrl: body.fileUrl }],
    now,
  );
});

const readers = handle(listDocumentReaders, async ({ tx, params, query }) => {
  const after = readCursor(query, z.tuple([cursorText, id]));
  const { expected } = await tx.db
    .selectFrom("documents")
    .select(sql<string[]>`array ${audienceOfDocument}`.as("expected"))
    .where("id", "=", params.id)
    .executeTakeFirstOrThrow(() => notFound());

  let rows = tx.db
    .selectFrom("users")
    .leftJoin("documentReads", (join) =>
      join.onRef("userId", "=", "id").on("documentId", "=", params.id),
    )
    .select(["id as userId", "name", "photoUrl", "readAt", "nameKey"])
    .where(sql<boolean>`(read_at is not null or id = any (${expected}))`)
    .orderBy("nameKey")
    .orderBy("id");
  if (query.read !== undefined) rows = rows.where("readAt", query.read ? "is not" : "is", null);
  if (after) rows = rows.where(sql<boolean>`(name_key, id) > (${sql.join(after)})`);
  return toPage(await rows.limit(query.limit + 1).execute(), query, (row) => [
    row.nameKey,
    row.userId,
  ]);
});

export const viewHandlers = [list, read, markRead, readers];

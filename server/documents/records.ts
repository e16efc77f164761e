import {
  audienceEmpty,
  audienceUnknown,
  createDocument,
  deleteDocument,
  updateDocument,
  type CompanyDocument,
} from "@shelftrail/domain/api/documents";
import { notFound } from "@shelftrail/domain/api/problems";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { checkVersion, createOnce } from "../http/writes";
import { ownMedia } from "../media/records";
import { discardUnlessCited } from "../media/uncited";
import { documentSeenBy } from "./views";

/** The ids to store. Someone who was chosen earlier and has since been deleted just drops out. */
async function chosenPromoters(
  { db }: Tx,
  { audience, promoterIds = [] }: Pick<CompanyDocument, "audience" | "promoterIds">,
  earlier: readonly string[] = [],
) {
  if (audience === "all") return [];
  if (promoterIds.length === 0) throw audienceEmpty();
  const users = await db
    .selectFrom("users")
    .select("id")
    .where(sql<boolean>`id = any (${promoterIds})`)
    .execute();
  const found = users.map((user) => user.id);
  const known = new Set([...found, ...earlier]);
  if (!promoterIds.every((id) => known.has(id))) throw audienceUnknown();
  return found;
}

async function describeFile(tx: Tx, uploaderId: string, fileUrl: string) {
  const { mime, bytes } = await ownMedia(tx, uploaderId, fileUrl);
  return { mime, bytes };
}

const selectDocument = ({ db }: Tx, id: string) =>
  db
    .selectFrom("documents")
    .select(["id", "fileUrl", "audience", "promoterIds", "version"])
    .where("id", "=", id);

const create = handle(createDocument, async ({ tx, actor, body, now }) => {
  const made = await createOnce<{ id: string }>(tx, body.id, {
    find: (id) => selectDocument(tx, id).executeTakeFirst(),
    create: async (id) =>
      tx.db
        .insertInto("documents")
        .values({
          ...body,
          ...(await describeFile(tx, actor.id, body.fileUrl)),
          id,
          promoterIds: await chosenPromoters(tx, body),
          createdBy: actor.id,
          createdAt: now,
        })
        .returning("id")
        .executeTakeFirstOrThrow(),
  });
  return documentSeenBy(tx, actor, made.id);
});

const update = handle(updateDocument, async ({ tx, actor, params: { id }, body: sent, now }) => {
  const { version, ...body } = sent;
  const before = await selectDocument(tx, id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound());
  checkVersion(version, before);
  const after = { ...before, ...body };
  const replaced = after.fileUrl !== before.fileUrl;
  await tx.db
    .updateTable("documents")
    .set({
      ...after,
      ...(replaced && {
        ...(await describeFile(tx, actor.id, after.fileUrl)),
        fileReplacedAt: now,
      }),
      promoterIds:
        (body.audience ?? body.promoterIds) &&
        (await chosenPromoters(tx, after, before.promoterIds)),
    })
    .where("id", "=", id)
    .execute();
  if (replaced) {
    await tx.db.deleteFrom("documentReads").where("documentId", "=", id).execute();
    await discardUnlessCited(tx, before.fileUrl);
  }
  return documentSeenBy(tx, actor, id);
});

const remove = handle(deleteDocument, async ({ tx, params, query }) => {
  const removed = await tx.db
    .deleteFrom("documents")
    .where("id", "=", params.id)
    .returning(["fileUrl", "version"])
    .executeTakeFirstOrThrow(() => notFound());
  checkVersion(query.version, removed);
  await discardUnlessCited(tx, removed.fileUrl);
});

export const recordHandlers = [create, update, remove];

import { notFound } from "@shelftrail/domain/api/problems";
import type { Tx } from "../db/transaction";

/** The templates that are not deleted, each with its current steps. */
export const currentTemplates = ({ db }: Tx) =>
  db
    .selectFrom("templates as t")
    .innerJoin("templateVersions as tv", (join) =>
      join.onRef("tv.templateId", "=", "t.id").onRef("tv.version", "=", "t.version"),
    )
    .select(["t.id", "t.companyId", "t.name", "t.brand", "t.version", "tv.steps"])
    .where("t.deleted", "=", false);

export const findTemplate = (tx: Tx, id: string) =>
  currentTemplates(tx)
    .where("t.id", "=", id)
    .executeTakeFirstOrThrow(() => notFound());

/** Waits for other edits of the template, then reads it. */
export async function lockTemplate(tx: Tx, id: string) {
  await tx.db.selectFrom("templates").select("id").where("id", "=", id).forNoKeyUpdate().execute();
  return findTemplate(tx, id);
}

import { hintNotPicture, type Step } from "@shelftrail/domain/api/templates";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { ownMedia } from "../media/records";

/** Whether any version of any template shows this file as an example. */
export async function isHintPicture({ db }: Tx, url: string) {
  const citing = await db
    .selectFrom("templateVersions")
    .select("version")
    .where(sql<boolean>`steps @> ${JSON.stringify([{ hintUrl: url }])}`)
    .limit(1)
    .execute();
  return citing.length > 0;
}

/** Every promoter can see an example, so a new one must be a picture that its author uploaded. */
export async function checkHintPictures(tx: Tx, authorId: string, steps: Step[]) {
  for (const url of new Set(steps.flatMap(({ hintUrl }) => hintUrl ?? []))) {
    if (await isHintPicture(tx, url)) continue;
    if ((await ownMedia(tx, authorId, url)).mime === "application/pdf") throw hintNotPicture();
  }
}

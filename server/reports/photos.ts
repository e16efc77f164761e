import { listPhotos } from "@shelftrail/domain/api/history";
import { sql } from "kysely";
import { toPage } from "../db/paging";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { termOfVersion } from "./brands";
import { answerShown, idsIfFew, selectionOf, visitsAfter, type Selection } from "./matching";
import { namedVisits, RECEIVED_PHOTOS } from "./visitRows";

/** The received photos of these visits, in the visits' order. */
export async function photoRows(tx: Tx, selection: Selection, visitIds: readonly string[]) {
  const answers = await namedVisits(tx, visitIds)
    .crossJoinLateral((eb) =>
      eb
        .selectFrom("answers")
        .selectAll()
        .whereRef("answers.visitId", "=", "v.id")
        .offset(0)
        .as("a"),
    )
    .select(["a.visitId", "v.date", "v.flags", "a.label", "a.templateId", "a.templateVersion"])
    .select(["a.answeredAt as takenAt", RECEIVED_PHOTOS.as("urls")])
    .where("a.type", "=", "photo")
    .where(answerShown(selection))
    .orderBy("a.answeredAt")
    .orderBy("a.position")
    .execute();
  return answers.flatMap(({ urls, flags, templateId, templateVersion, ...answer }) => {
    const brand = termOfVersion(selection.terms, templateId, templateVersion)?.brand ?? null;
    const afterDeactivation = flags.includes("after_deactivation");
    return urls.map((url) => ({ ...answer, url, brand, afterDeactivation }));
  });
}

export type PhotoRow = Awaited<ReturnType<typeof photoRows>>[number];

const FEW_PHOTO_ANSWERS = 2000;

/** Whether visit `v` has answered a photo step. */
async function hasPhotos({ db }: Tx) {
  const answers = db.selectFrom("answers").select("visitId as id").where("type", "=", "photo");
  const ids = await idsIfFew(answers, FEW_PHOTO_ANSWERS);
  // The offset keeps the planner from starting at every photo that the company ever took.
  return ids
    ? sql<boolean>`v.id = any (${ids}::uuid[])`
    : sql<boolean>`exists (select from answers where visit_id = v.id and type = 'photo' offset 0)`;
}

/** Photos may be another brand's or still on a phone, so a page can be empty and have a next one. */
export const gallery = handle(listPhotos, async ({ tx, query }) => {
  const selection = { ...(await selectionOf(tx, query)), condition: await hasPhotos(tx) };
  const visits = await visitsAfter(tx, selection, query, query.limit + 1);
  const ids = visits.slice(0, query.limit).map(({ id }) => id);
  const found = await photoRows(tx, selection, ids);

  const lastId = found.at(query.limit - 1)?.visitId;
  const items = lastId
    ? found.slice(0, found.findLastIndex((photo) => photo.visitId === lastId) + 1)
    : found;
  const visitsCovered = lastId ? ids.indexOf(lastId) + 1 : query.limit;
  return { ...toPage(visits, { limit: visitsCovered }, (key) => key), items };
});

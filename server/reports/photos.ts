import type { PageQuery } from "@shelftrail/domain/api/fields";
import { listPhotos } from "@shelftrail/domain/api/history";
import { toPage } from "../db/paging";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { selectionOf, visitsAfter, VOIDED, type Selection } from "./matching";
import { photosOfVisit } from "./photoSql";
import { namedVisits } from "./visitRows";

/** The received photos of these visits, in the visits' order. */
export async function photoRows(tx: Tx, selection: Selection, visitIds: readonly string[]) {
  const visits = await namedVisits(tx, selection, visitIds)
    .select(["v.id as visitId", "v.date", "v.flags", VOIDED.as("voided")])
    .select(photosOfVisit(selection).as("photos"))
    .execute();
  return visits.flatMap(({ photos, flags, voided, ...visit }) =>
    photos.map((photo) => ({
      ...visit,
      ...photo,
      voided: voided.includes(photo.templateId),
      afterDeactivation: !selection.forLink && flags.includes("after_deactivation"),
    })),
  );
}

export type PhotoRow = Awaited<ReturnType<typeof photoRows>>[number];

/** Photos may be another brand's or still on a phone, so a page can be empty and have a next one. */
export async function photoPage(tx: Tx, selection: Selection, page: PageQuery) {
  const visits = await visitsAfter(tx, { ...selection, withPhotos: true }, page, page.limit + 1);
  const ids = visits.slice(0, page.limit).map(({ id }) => id);
  const found = await photoRows(tx, selection, ids);

  const lastId = found.at(page.limit - 1)?.visitId;
  const items = lastId
    ? found.slice(0, found.findLastIndex((photo) => photo.visitId === lastId) + 1)
    : found;
  const visitsCovered = lastId ? ids.indexOf(lastId) + 1 : page.limit;
  return { ...toPage(visits, { limit: visitsCovered }, (key) => key), items };
}

export const gallery = handle(listPhotos, async ({ tx, query }) =>
  photoPage(tx, await selectionOf(tx, query), query),
);

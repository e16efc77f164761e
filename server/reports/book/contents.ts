import { PHOTOS_PER_BOOK, tooManyPhotos } from "@shelftrail/domain/api/exports";
import { mediaIdOf, mediaUrlOf } from "@shelftrail/domain/api/media";
import { sql } from "kysely";
import type { Tx } from "../../db/transaction";
import type { Transact } from "../../http/handler";
import { findFile } from "../../media/files";
import type { Edition } from "../columns";
import { readInBatches, type Selection } from "../matching";
import { photoRows, type PhotoRow } from "../photos";
import { summarise } from "./summary";

const VISITS_PER_BATCH = 500;

export type BookPhoto = PhotoRow & { path: string };

const withFilesIn =
  (mediaDir: string) => async (tx: Tx, selection: Selection, visitIds: string[]) => {
    const photos = await photoRows(tx, selection, visitIds);
    const files = await tx.db
      .selectFrom("media")
      .select(["companyId", "id", "sha256"])
      .where(sql<boolean>`id = any (${photos.map(({ url }) => mediaIdOf(url))}::uuid[])`)
      .where("mime", "<>", "application/pdf")
      .execute();
    const found = await Promise.all(files.map((file) => findFile(mediaDir, file)));
    const paths = new Map(files.map(({ id }, index) => [mediaUrlOf(id), found[index].path]));
    return photos.flatMap((photo): BookPhoto[] => {
      const path = paths.get(photo.url);
      return path ? [{ ...photo, path }] : [];
    });
  };

/** All that a book shows but the pictures' bytes, so that a refusal comes before the first page. */
export async function gatherBook(
  transact: Transact,
  edition: Edition,
  today: string,
  mediaDir: string,
) {
  const photos: BookPhoto[] = [];
  for await (const batch of readInBatches(
    transact,
    edition.selection,
    VISITS_PER_BATCH,
    withFilesIn(mediaDir),
  )) {
    for (const photo of batch) photos.push(photo);
    if (photos.length > PHOTOS_PER_BOOK) throw tooManyPhotos();
  }
  return transact(async (tx) => ({
    ...edition,
    today,
    photos,
    summary: await summarise(tx, edition.selection, today),
    company: await tx.db
      .selectFrom("companies")
      .select(["name", "timezone"])
      .executeTakeFirstOrThrow(),
  }));
}

export type Book = Awaited<ReturnType<typeof gatherBook>>;

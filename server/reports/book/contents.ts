import { PHOTOS_PER_BOOK, tooManyPhotos } from "@shelftrail/domain/api/exports";
import type { Transact } from "../../http/handler";
import type { Edition } from "../edition";
import { readInBatches } from "../matching";
import { photoRows, type PhotoRow } from "../photos";
import { gatherFindings } from "./findings";
import { summarise } from "./summary";

const VISITS_PER_BATCH = 500;

/** All that a book shows but the pictures' bytes, so that a refusal comes before the first page. */
export async function gatherBook(edition: Edition, transact: Transact) {
  const photos: PhotoRow[] = [];
  const withPhotos = { ...edition.selection, withPhotos: true };
  for await (const batch of readInBatches(transact, withPhotos, VISITS_PER_BATCH, photoRows)) {
    for (const photo of batch) if (photo.mime !== "application/pdf") photos.push(photo);
    if (photos.length > PHOTOS_PER_BOOK) throw tooManyPhotos();
  }
  return transact(async (tx) => ({
    ...edition,
    photos,
    summary: await summarise(tx, edition.selection, edition.today),
    findings: await gatherFindings(tx, edition.selection),
  }));
}

export type Book = Awaited<ReturnType<typeof gatherBook>>;

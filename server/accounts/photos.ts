import { mediaIdOf } from "@shelftrail/domain/api/media";
import { photoNotPicture } from "@shelftrail/domain/api/profile";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { discardMedia } from "../media/cleanup";
import { ownMedia } from "../media/records";
import { changeUser, type UserRow } from "./records";

type Photos = Partial<Pick<UserRow, "photoUrl" | "pendingPhotoUrl">>;

/** Where a newly chosen photo goes. A badge shows it, so a promoter's change waits for approval. */
export async function placePhoto(tx: Tx, user: UserRow, photoUrl: string) {
  const { mime } = await ownMedia(tx, user.id, photoUrl);
  if (mime === "application/pdf") throw photoNotPicture();
  const isChange = user.photoUrl !== null && user.photoUrl !== photoUrl;
  return user.role === "promoter" && isChange
    ? { pendingPhotoUrl: photoUrl }
    : { photoUrl, pendingPhotoUrl: null };
}

/** The same upload may also be a document, or the proof of a visit. */
const isCitedElsewhere = ({ db }: Tx, userId: string, url: string) =>
  db
    .selectFrom("documents")
    .select("id")
    .where("fileUrl", "=", url)
    .unionAll(
      db
        .selectFrom("visits")
        .innerJoin("answers", "answers.visitId", "visits.id")
        .select("visits.id")
        .where("visits.promoterId", "=", userId)
        .where(sql<boolean>`answers.value ? ${mediaIdOf(url)}`),
    )
    .executeTakeFirst();

/** Sets a user's photos, and deletes the files of those that they replace. */
export async function changePhotos(tx: Tx, user: UserRow, photos: Photos) {
  const { photoUrl, pendingPhotoUrl } = await changeUser(tx, user.id, photos);
  for (const url of [user.photoUrl, user.pendingPhotoUrl]) {
    if (!url || url === photoUrl || url === pendingPhotoUrl) continue;
    if (!(await isCitedElsewhere(tx, user.id, url))) await discardMedia(tx, [url]);
  }
}

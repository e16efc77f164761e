import { photoNotPicture } from "@shelftrail/domain/api/profile";
import type { Tx } from "../db/transaction";
import { ownMedia } from "../media/records";
import { discardUnlessCited } from "../media/uncited";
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

/** Sets a user's photos, and deletes the files of those that they replace. */
export async function changePhotos(tx: Tx, user: UserRow, photos: Photos) {
  await changeUser(tx, user.id, photos);
  for (const url of [user.photoUrl, user.pendingPhotoUrl]) {
    if (url) await discardUnlessCited(tx, url);
  }
}

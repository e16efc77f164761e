import { photoNotPicture } from "@shelftrail/domain/api/profile";
import type { Tx } from "../db/transaction";
import { ownMedia } from "../media/records";
import type { UserRow } from "./records";

/** Where a newly chosen photo goes. A badge shows it, so a promoter's change waits for approval. */
export async function placePhoto(tx: Tx, user: UserRow, photoUrl: string) {
  const { mime } = await ownMedia(tx, user.id, photoUrl);
  if (mime === "application/pdf") throw photoNotPicture();
  const isChange = user.photoUrl !== null && user.photoUrl !== photoUrl;
  return user.role === "promoter" && isChange
    ? { pendingPhotoUrl: photoUrl }
    : { photoUrl, pendingPhotoUrl: null };
}

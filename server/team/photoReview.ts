import { photoChanged, reviewPhoto } from "@shelftrail/domain/api/membership";
import { changePhotos } from "../accounts/photos";
import { lockUser } from "../accounts/records";
import { logChange } from "../audit/log";
import { handle } from "../http/handler";
import { loadMember } from "./members";

export const judgePhoto = handle(reviewPhoto, async ({ tx, actor, params, body }) => {
  const user = await lockUser(tx, params.id);
  if (user.pendingPhotoUrl !== body.photoUrl) throw photoChanged();
  const photoUrl = body.approved ? body.photoUrl : user.photoUrl;
  await changePhotos(tx, user, { photoUrl, pendingPhotoUrl: null });
  if (body.approved) await logChange(tx, actor.id, { action: "photo_approved", userId: user.id });
  return loadMember(tx, user.id, actor.today);
});

import { openDoorPage } from "@shelftrail/domain/api/badges";
import { mediaIdOf } from "@shelftrail/domain/api/media";
import { handlePublic } from "../http/handler";
import { readThumbnail } from "../media/thumbnail";
import type { Services } from "../services";
import { findCard, type Card } from "./card";
import { doorPage } from "./doorPage";
import { inDoorStyle } from "./doorStyle";
import { tokenFits } from "./token";

/** The photo travels inside the page, so that no address gives it out by itself. */
async function inlinePhoto(services: Services, { companyId, photoUrl }: Card) {
  if (!photoUrl) return undefined;
  const file = await services.database.inCompany(companyId, ({ db }) =>
    db.selectFrom("media").selectAll().where("id", "=", mediaIdOf(photoUrl)).executeTakeFirst(),
  );
  if (!file) return undefined;
  // Someone is waiting at a door, so a failing disk costs the photo and not the verdict.
  const picture = await readThumbnail(services, file).catch((err: Error) =>
    services.log.error({ err }, "A badge photo could not be read"),
  );
  return picture ? `data:image/jpeg;base64,${picture.toString("base64")}` : undefined;
}

export const serveDoorPage = handlePublic(openDoorPage, async (call) => {
  const { params, query, language, now, reply, services } = call;
  const card = tokenFits(services.settings, params.id, query.token)
    ? await findCard(services, params.id, now)
    : undefined;
  const photo = card?.status === "valid" ? await inlinePhoto(services, card) : undefined;
  reply.status(card ? 200 : 404).headers({
    "referrer-policy": "no-referrer",
    "x-robots-tag": "noindex, nofollow, noarchive",
  });
  return inDoorStyle(reply, doorPage(language, card, photo));
});

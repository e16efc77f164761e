import { readFile } from "node:fs/promises";
import { openDoorPage } from "@shelftrail/domain/api/badges";
import { mediaIdOf } from "@shelftrail/domain/api/media";
import { handlePublic } from "../http/handler";
import { filePath, thumbnailPath } from "../media/files";
import type { Services } from "../services";
import { findCard, type Card } from "./card";
import { doorPage } from "./doorPage";
import { DOOR_CONTENT_POLICY } from "./doorStyle";
import { tokenFits } from "./token";

/** The photo travels inside the page, so that no address gives it out by itself. */
async function inlinePhoto({ database, settings }: Services, { companyId, photoUrl }: Card) {
  if (!photoUrl) return undefined;
  const file = await database.inCompany(companyId, ({ db }) =>
    db.selectFrom("media").selectAll().where("id", "=", mediaIdOf(photoUrl)).executeTakeFirst(),
  );
  if (!file) return undefined;
  const picture = await readFile(thumbnailPath(filePath(settings.MEDIA_DIR, file)), "base64");
  return `data:image/jpeg;base64,${picture}`;
}

export const serveDoorPage = handlePublic(openDoorPage, async (call) => {
  const { params, query, language, now, reply, services } = call;
  const card = tokenFits(services.settings, params.id, query.token)
    ? await findCard(services, params.id, now)
    : undefined;
  const photo = card?.status === "valid" ? await inlinePhoto(services, card) : undefined;
  reply.status(card ? 200 : 404).headers({
    "content-security-policy": DOOR_CONTENT_POLICY,
    "referrer-policy": "no-referrer",
    "x-robots-tag": "noindex, nofollow, noarchive",
  });
  return doorPage(language, card, photo);
});

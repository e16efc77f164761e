import { openClientPhoto } from "@shelftrail/domain/api/clientLinks";
import { notFound } from "@shelftrail/domain/api/problems";
import type { Sharp } from "sharp";
import { handlePublic } from "../http/handler";
import { withPicture } from "../media/decode";
import { readThumbnail } from "../media/thumbnail";
import { photoRows } from "../reports/photos";
import { clientWith } from "./client";

const LONGEST_SIDE_PX = 1600;

/** Drawn anew, which drops the position that a camera may have written into the file. */
const redrawn = (picture: Sharp) =>
  picture
    .resize(LONGEST_SIDE_PX, LONGEST_SIDE_PX, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 85 })
    .toBuffer();

export const servePhoto = handlePublic(openClientPhoto, async (call) => {
  const { params, query, services, reply } = call;
  const client = await clientWith(params.token, call);
  const { selection, company } = await client.editionOf({}, call.language);
  const photos = await client.transact((tx) => photoRows(tx, selection, [params.visitId]));
  const photo = photos.find(({ id, mime }) => id === params.mediaId && mime !== "application/pdf");
  if (!photo) throw notFound();

  // A report in Power BI or Google Sheets shows it from another site.
  reply.headers({
    "cross-origin-resource-policy": "cross-origin",
    "cache-control": "private, max-age=60",
  });
  const file = { companyId: company.id, id: photo.id, sha256: photo.sha256 };
  return query.size ? readThumbnail(services, file) : withPicture(services, file, redrawn);
});

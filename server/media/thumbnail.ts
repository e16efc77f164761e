import { buffer } from "node:stream/consumers";
import type { Sharp } from "sharp";
import type { Services } from "../services";
import { withPicture } from "./decode";
import { fileKey, thumbnailKey, type StoredName } from "./files";
import { keepBytes, type Storage } from "./storage/storage";

/** A fifth of a step photo, so that its JPEG is decoded at a quarter of its size. */
const SIDE_PX = 320;

const shrink = (picture: Sharp) =>
  picture
    .resize(SIDE_PX, SIDE_PX, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 75 })
    .toBuffer();

async function keepBeside(storage: Storage, name: StoredName, thumbnail: Buffer) {
  await keepBytes(storage, thumbnailKey(name), thumbnail);
  // A picture that was erased meanwhile must leave no small copy behind.
  if (!(await storage.has(fileKey(name)))) await storage.remove(thumbnailKey(name));
}

/** A small upright JPEG of a picture, made when it is first asked for. */
export async function readThumbnail(services: Services, name: StoredName) {
  const { storage, log } = services;
  const kept = await storage.open(thumbnailKey(name));
  if (kept) return buffer(kept.content);

  const thumbnail = await withPicture(services, name, shrink);
  await keepBeside(storage, name, thumbnail).catch((err: Error) =>
    log.warn({ err }, "A thumbnail could not be kept"),
  );
  return thumbnail;
}

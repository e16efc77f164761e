import { readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import sharp from "sharp";
import type { Services } from "../services";
import {
  filePath,
  findFile,
  incomingPath,
  thumbnailPath,
  unlessMissing,
  type StoredName,
} from "./files";

/** A fifth of a step photo, so that its JPEG is decoded at a quarter of its size. */
const SIDE_PX = 320;

const shrink = (path: string) =>
  sharp(path, { failOn: "none", autoOrient: true })
    .resize(SIDE_PX, SIDE_PX, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 75 })
    .toBuffer();

async function keepBeside(path: string, thumbnail: Buffer, mediaDir: string) {
  const incoming = await incomingPath(mediaDir);
  await writeFile(incoming, thumbnail, { flush: true });
  await rename(incoming, thumbnailPath(path));
  // A picture that was erased meanwhile must leave no small copy behind.
  if (!(await stat(path).catch(unlessMissing))) await rm(thumbnailPath(path), { force: true });
}

/** A small upright JPEG of a picture, made when it is first asked for. */
export async function readThumbnail({ settings, log }: Services, name: StoredName) {
  const { MEDIA_DIR } = settings;
  const kept = await readFile(thumbnailPath(filePath(MEDIA_DIR, name))).catch(unlessMissing);
  if (kept) return kept;

  const { path } = await findFile(MEDIA_DIR, name);
  const thumbnail = await shrink(path);
  await keepBeside(path, thumbnail, MEDIA_DIR).catch((err: Error) =>
    log.warn({ err }, "A thumbnail could not be kept"),
  );
  return thumbnail;
}

import { createReadStream } from "node:fs";
import { text } from "node:stream/consumers";
import {
  fileDamaged,
  fileEmpty,
  fileTypeRefused,
  imageTooLarge,
  mediaType,
} from "@shelftrail/domain/api/media";
import { LIMITS } from "@shelftrail/domain/limits";
import { fileTypeFromFile } from "file-type";
import sharp from "sharp";

/** A fifth of a step photo, so that its JPEG is decoded at a quarter of its size. */
const THUMBNAIL_SIDE_PX = 320;
const PDF_TRAILER_BYTES = 4096;

// Each picture is read once, so caching it would only hold files open.
sharp.cache(false);

/** Making the thumbnail decodes the whole picture, which is also the proof that it is whole. */
const makeThumbnail = (path: string) =>
  sharp(path, { failOn: "error", autoOrient: true, limitInputPixels: LIMITS.imageMegapixels * 1e6 })
    .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 75 })
    .toBuffer()
    .catch((error: Error) => {
      throw error.message.includes("pixel limit") ? imageTooLarge() : fileDamaged();
    });

/** Judges a file by its content. Throws the `Problem` that refuses it. */
export async function inspectFile(path: string, bytes: number) {
  if (bytes === 0) throw fileEmpty();
  const { data: mime } = mediaType.safeParse((await fileTypeFromFile(path))?.mime);
  if (!mime) throw fileTypeRefused();
  if (mime !== "application/pdf") return { mime, thumbnail: await makeThumbnail(path) };

  const trailer = await text(
    createReadStream(path, { start: Math.max(0, bytes - PDF_TRAILER_BYTES) }),
  );
  if (!trailer.includes("%%EOF")) throw fileDamaged();
  return { mime };
}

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

const PDF_TRAILER_BYTES = 4096;

// Each picture is read once, so caching it would only hold files open.
sharp.cache(false);

/** Shrinking a picture to a few pixels is the cheapest way to decode all of it. */
const provePictureWhole = (path: string) =>
  sharp(path, { failOn: "error", limitInputPixels: LIMITS.imageMegapixels * 1e6 })
    .resize(8, 8, { fit: "fill", kernel: "linear" })
    .raw()
    .toBuffer()
    .catch((error: Error) => {
      throw error.message.includes("pixel limit") ? imageTooLarge() : fileDamaged();
    });

async function provePdfWhole(path: string, bytes: number) {
  const start = Math.max(0, bytes - PDF_TRAILER_BYTES);
  if (!(await text(createReadStream(path, { start }))).includes("%%EOF")) throw fileDamaged();
}

/** Judges a file by its content, and gives its type. Throws the `Problem` that refuses it. */
export async function inspectFile(path: string, bytes: number) {
  if (bytes === 0) throw fileEmpty();
  const { data: mime } = mediaType.safeParse((await fileTypeFromFile(path))?.mime);
  if (!mime) throw fileTypeRefused();
  await (mime === "application/pdf" ? provePdfWhole(path, bytes) : provePictureWhole(path));
  return mime;
}

import { createReadStream } from "node:fs";
import { text } from "node:stream/consumers";
import { fileDamaged, fileEmpty, fileTypeRefused, mediaType } from "@shelftrail/domain/api/media";
import { Problem } from "@shelftrail/domain/problem";
import { fileTypeFromFile } from "file-type";
import { decodePicture } from "./decode";

const PDF_TRAILER_BYTES = 4096;

/** Shrinking a picture to a few pixels is the cheapest way to decode all of it. */
const provePictureWhole = (companyId: string, path: string) =>
  decodePicture(companyId, path, { failOn: "error" }, (picture) =>
    picture.resize(8, 8, { fit: "fill", kernel: "linear" }).raw().toBuffer(),
  ).catch((error: Error) => {
    throw error instanceof Problem ? error : fileDamaged();
  });

async function provePdfWhole(path: string, bytes: number) {
  const start = Math.max(0, bytes - PDF_TRAILER_BYTES);
  if (!(await text(createReadStream(path, { start }))).includes("%%EOF")) throw fileDamaged();
}

/** Judges a file by its content, and gives its type. Throws the `Problem` that refuses it. */
export async function inspectFile(companyId: string, path: string, bytes: number) {
  if (bytes === 0) throw fileEmpty();
  const { data: mime } = mediaType.safeParse((await fileTypeFromFile(path))?.mime);
  if (!mime) throw fileTypeRefused();
  await (mime === "application/pdf"
    ? provePdfWhole(path, bytes)
    : provePictureWhole(companyId, path));
  return mime;
}

import type { Sharp } from "sharp";
import { withPicture } from "../../media/decode";
import { fileKey } from "../../media/files";
import type { PhotoRow } from "../photos";
import type { Book } from "./contents";
import { INK } from "./paper";

/** A photo as a JPEG of the size that `resize` gives it, or null: one bad file must not cost the book. */
export async function pictureOf(
  { services, company }: Book,
  { id, sha256 }: PhotoRow,
  resize: (picture: Sharp) => Sharp,
) {
  const file = { companyId: company.id, id, sha256 };
  try {
    return await withPicture(services, file, (picture) =>
      resize(picture)
        .flatten({ background: INK.white })
        .jpeg({ quality: 72 })
        .toBuffer({ resolveWithObject: true }),
    );
  } catch (err) {
    services.log.warn({ err, file: fileKey(file) }, "A photo book has a gap for this file");
    return null;
  }
}

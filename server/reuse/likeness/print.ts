import sharp, { type Sharp } from "sharp";
import type { Grey } from "./grey";

/** By its short side, so that a photo between a screenshot's bars stays large enough. */
const SHORT_SIDE_PX = 160;
const MOST_LONG_SIDE_PX = 400;

/** What is kept of a photo to compare others with: a small grey JPEG. */
export async function printOf(picture: Sharp) {
  const { width, height } = await picture.metadata();
  const long = Math.round((SHORT_SIDE_PX * Math.max(width, height)) / Math.min(width, height));
  const side = Math.min(long, MOST_LONG_SIDE_PX);
  return picture
    .resize(side, side, { fit: "inside", fastShrinkOnLoad: false })
    .flatten()
    .toColourspace("b-w")
    .jpeg({ quality: 80 })
    .toBuffer();
}

export async function greyOf(print: Uint8Array): Promise<Grey> {
  const { data, info } = await sharp(print).greyscale().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: new Float32Array(data) };
}

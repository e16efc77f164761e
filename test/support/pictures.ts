import sharp from "sharp";

/** A plain JPEG. Another shade gives other bytes. */
export const jpeg = ({ width = 320, height = 240, shade = 120 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: { r: shade, g: 140, b: 200 } } })
    .jpeg()
    .toBuffer();

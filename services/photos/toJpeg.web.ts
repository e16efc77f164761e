import { LIMITS } from "@shelftrail/domain/limits";
import { JPEG_QUALITY, type Jpeg } from "./photo";

/** The browser's own decoder and scaler: the image manipulator resamples in script there, for seconds. */
export async function toJpeg(source: string): Promise<Jpeg> {
  const image = new Image();
  image.src = source;
  await image.decode().finally(() => URL.revokeObjectURL(source));

  const scale = Math.min(1, LIMITS.photoSidePx / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map((side) =>
    Math.max(1, Math.round(side * scale)),
  );
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The browser gave no canvas to draw on");
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, width, height);

  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), width, height };
}

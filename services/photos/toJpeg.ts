import { LIMITS } from "@shelftrail/domain/limits";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { JPEG_QUALITY, type Jpeg } from "./photo";

/** Always encodes anew, since a picture from the library may be HEIC. */
export async function toJpeg(source: string): Promise<Jpeg> {
  const context = ImageManipulator.manipulate(source);
  let image: ImageRef | undefined;
  try {
    // Loading turns the picture upright, so only the rendered one tells which side is longer.
    image = await context.renderAsync();
    if (Math.max(image.width, image.height) > LIMITS.photoSidePx) {
      const full = image;
      const longer = full.width >= full.height ? "width" : "height";
      image = await context.resize({ [longer]: LIMITS.photoSidePx }).renderAsync();
      full.release();
    }
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    image?.release();
    context.release();
    // The picker's copy is several megabytes, and a day's photos would fill a cheap phone.
    const original = new File(source);
    if (source.startsWith(Paths.cache.uri) && original.exists) original.delete();
  }
}

import exifr from "exifr/dist/mini.umd.js";
import type { ImagePickerAsset } from "expo-image-picker";

/** A picture's EXIF times. The library's smallest bundle knows tags only by number. */
export async function tagsOf({ file }: ImagePickerAsset): Promise<unknown> {
  // It reads only JPEG, and rejects anything else.
  const tags: Record<number, unknown> | undefined =
    file && (await exifr.parse(file, { gps: false }).catch(() => undefined));
  return { DateTimeOriginal: tags?.[0x9003], OffsetTimeOriginal: tags?.[0x9011] };
}

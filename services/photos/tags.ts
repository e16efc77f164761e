import type { ImagePickerAsset } from "expo-image-picker";

/** A picture's EXIF tags, which a phone's picker reads itself. */
export const tagsOf = async ({ exif }: ImagePickerAsset): Promise<unknown> => exif;

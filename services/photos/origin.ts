import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import type { ImagePickerAsset } from "expo-image-picker";
import { z } from "zod";
import type { Photo } from "./photo";
import { tagsOf } from "./tags";

const timeTags = z.object({
  DateTimeOriginal: z.string().regex(/^\d{4}:\d\d:\d\d \d\d:\d\d:\d\d$/),
  // Without one, the time is read in the phone's own zone, in which its camera wrote it.
  OffsetTimeOriginal: z
    .string()
    .regex(/^[+-]\d\d:\d\d$/)
    .catch(""),
});

/** NaN when the picture has no such tag, or a camera with no clock filled it with zeros. */
async function taggedTimeOf(asset: ImagePickerAsset) {
  const { data } = timeTags.safeParse(await tagsOf(asset));
  if (!data) return NaN;
  const [day, time] = data.DateTimeOriginal.split(" ");
  return Date.parse(`${day.replaceAll(":", "-")}T${time}${data.OffsetTimeOriginal}`);
}

/**
 * Where and when a picked picture was made. `cameraOpenedAt` is given when the camera was asked
 * for: a browser may offer stored files all the same, and those are older.
 */
export async function originOf(
  asset: ImagePickerAsset,
  cameraOpenedAt?: number,
): Promise<Pick<Photo, "source" | "takenAt">> {
  const tagged = await taggedTimeOf(asset);
  const isNew =
    cameraOpenedAt !== undefined &&
    ![tagged, asset.file?.lastModified ?? NaN].some((at) => at < cameraOpenedAt - MINUTE_MS);
  if (isNew) return { source: "camera", takenAt: new Date().toISOString() };
  return { source: "gallery", takenAt: tagged ? new Date(tagged).toISOString() : null };
}

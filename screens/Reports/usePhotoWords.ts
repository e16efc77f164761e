import type { StepPhoto } from "@shelftrail/domain/api/history";
import { useFormat, useTexts } from "../../hooks";

type Taken = Pick<StepPhoto, "takenAt" | "source">;

/** When and how a photo was taken, as far as that is known. */
export function usePhotoWords() {
  const t = useTexts("reports");
  const format = useFormat();
  /** With its day, unless that is the one given. */
  function when({ takenAt }: Taken, day?: string) {
    if (!takenAt) return t("photo.timeUnknown");
    if (format.dayOf(takenAt) === day) return format.time(takenAt);
    return format.dateTime(takenAt, "dated");
  }
  return {
    when,
    inFull: (photo: Taken) => `${when(photo)} · ${t(`photo.${photo.source ?? "sourceUnknown"}`)}`,
  };
}

import type { Visit } from "@shelftrail/domain/api/visits";
import { useFormat, useTexts } from "../../hooks";

/** A visit's time in store, and how it is known unless the phone's clock measured it. */
export function useMinutesWords() {
  const t = useTexts("reports");
  const format = useFormat();
  return ({ minutesInStore, correctedMin, leftAt, status }: Visit) => {
    if (minutesInStore === null) return status === "done" ? t("minutes.unknown") : null;
    const time = format.duration(minutesInStore);
    if (correctedMin !== null) return t("minutes.corrected", { time });
    return leftAt ? t("minutes.stated", { time }) : time;
  };
}

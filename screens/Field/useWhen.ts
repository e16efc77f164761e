import type { Instant } from "@shelftrail/domain/rules/dates";
import { useFormat, useTexts, useToday } from "../../hooks";

/** "at 09:12", or on any day but today "on Mar 10 at 09:12". */
export function useWhen() {
  const t = useTexts("field");
  const format = useFormat();
  const today = useToday();
  return (at: Instant) => {
    const [day, time] = [format.dayOf(at), format.time(at)];
    return day === today
      ? t("visit.at", { time })
      : t("visit.on", { day: format.day(day, "short"), time });
  };
}

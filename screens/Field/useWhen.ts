import { addDays, type Instant } from "@shelftrail/domain/rules/dates";
import { useFormat, useTexts, useToday } from "../../hooks";

/** "at 09:12" on the `implied` day, by default today; else "yesterday at …" or "on Mar 10 at …". */
export function useWhen(implied?: string) {
  const t = useTexts("field");
  const format = useFormat();
  const today = useToday();
  return (at: Instant) => {
    const [day, time] = [format.dayOf(at), format.time(at)];
    if (day === (implied ?? today)) return t("visit.at", { time });
    if (day === addDays(today, -1)) return t("visit.yesterday", { time });
    return t("visit.on", { day: format.day(day, "short"), time });
  };
}

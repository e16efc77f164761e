import { addDays, instantIn } from "@shelftrail/domain/rules/dates";
import { WORKABLE_UNTIL } from "@shelftrail/domain/rules/visitTime";
import { useMemo } from "react";
import { useCompanyZone, useMinutesSince, useToday } from "../../hooks/useFormat";

/** The earliest day whose stops can still be worked, as the clock moves on. */
export function useWorkableFrom(today: string) {
  const zone = useCompanyZone();
  const phoneDay = useToday();
  const end = useMemo(
    () => instantIn(zone, phoneDay, WORKABLE_UNTIL).toISOString(),
    [zone, phoneDay],
  );
  return useMinutesSince(end) < 0 ? addDays(today, -1) : today;
}

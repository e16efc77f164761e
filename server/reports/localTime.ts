import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { DateTime } from "luxon";

/**
 * Spells instants as `YYYY-MM-DD HH:MM` in a zone. Zone look-ups are slow and zones differ by
 * whole quarter hours, so there is one look-up a quarter.
 */
export function localTimeIn(zone: string) {
  const quarters = new Map<number, { hour: string; minute: number }>();
  return (instant: string) => {
    const minutes = Math.floor(Date.parse(instant) / MINUTE_MS);
    const start = Math.floor(minutes / 15) * 15;
    let quarter = quarters.get(start);
    if (!quarter) {
      const local = DateTime.fromMillis(start * MINUTE_MS, { zone, locale: "en-US" });
      quarter = { hour: local.toFormat("yyyy-MM-dd HH:"), minute: local.minute };
      quarters.set(start, quarter);
    }
    return quarter.hour + String(quarter.minute + minutes - start).padStart(2, "0");
  };
}

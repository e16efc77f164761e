import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { IANAZone } from "luxon";

/** Spells instants as `YYYY-MM-DD HH:MM` in a zone. Its offset is slow to find, and changes only on a quarter hour. */
export function localTimeIn(timezone: string) {
  const zone = IANAZone.create(timezone);
  const offsets = new Map<number, number>();
  return (instant: string) => {
    const ms = Date.parse(instant);
    const quarter = Math.floor(ms / (15 * MINUTE_MS));
    const offset = offsets.get(quarter) ?? zone.offset(ms);
    offsets.set(quarter, offset);
    return new Date(ms + offset * MINUTE_MS).toISOString().slice(0, 16).replace("T", " ");
  };
}

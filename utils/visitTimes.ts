import type { Visit } from "@shelftrail/domain/api/visits";
import { asksWhenLeft, stayMs } from "@shelftrail/domain/rules/visitTime";
import type { Format } from "./format";

type Times = Pick<Visit, "checkInAt" | "checkOutAt" | "leftAt" | "skippedAt" | "plannedMin">;

/** "09:05 – 09:47", as far as the visit got. "09:05 – ?" when nobody knows when the promoter left. */
export function timesOf(visit: Times, format: Format) {
  const { checkInAt, checkOutAt, leftAt, skippedAt } = visit;
  const end = leftAt ?? checkOutAt ?? skippedAt;
  const unknown = checkOutAt ? stayMs(visit) === null : skippedAt && asksWhenLeft(visit, skippedAt);
  const times = [checkInAt && format.time(checkInAt), end && (unknown ? "?" : format.time(end))];
  return times.filter(Boolean).join(" – ") || undefined;
}

import type { Visit } from "@shelftrail/domain/api/visits";
import type { Format } from "./format";

/** "09:05 – 09:47", as far as the visit got. */
export function timesOf(
  { checkInAt, checkOutAt, skippedAt }: Pick<Visit, "checkInAt" | "checkOutAt" | "skippedAt">,
  format: Format,
) {
  const times = [checkInAt, checkOutAt ?? skippedAt].flatMap((at) => (at ? format.time(at) : []));
  return times.length > 0 ? times.join(" – ") : undefined;
}

import type { Visit } from "@shelftrail/domain/api/visits";
import type { Format } from "../../utils/format";

/** "09:12–09:48", as much of it as has happened. */
export const timesOf = ({ checkInAt, checkOutAt, skippedAt }: Visit, format: Format) =>
  [checkInAt, checkOutAt ?? skippedAt].flatMap((at) => (at ? format.time(at) : [])).join("–");

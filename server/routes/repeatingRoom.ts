import { repeatingDayFull } from "@shelftrail/domain/api/schedules";
import { LIMITS } from "@shelftrail/domain/limits";
import { mostStopsOnOneDate } from "@shelftrail/domain/rules/repeating";
import type { Planning } from "./held";

/** Throws if this promoter's repeating days would give some route more stops than it can hold. */
export async function checkRepeatingRoom(
  { tx, today }: Planning,
  promoter: { id: string; name: string },
) {
  const days = await tx.db
    .selectFrom("schedules")
    .selectAll()
    .where("promoterId", "=", promoter.id)
    .execute();
  if (mostStopsOnOneDate(days, today) > LIMITS.stopsPerRoute) throw repeatingDayFull(promoter);
}

import { repeatingDayFull } from "@shelftrail/domain/api/schedules";
import { LIMITS } from "@shelftrail/domain/limits";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { mostStopsOnOneDate } from "@shelftrail/domain/rules/repeating";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { loadUser } from "../accounts/records";
import type { Tx } from "../db/transaction";
import { amongPromoters, type Planning } from "./held";

/** The most frequent first, which is their order on a date that they share. */
export const repeatingDaysOf = ({ db }: Tx, promoterIds: readonly string[]) =>
  db
    .selectFrom("schedules")
    .selectAll()
    .where(amongPromoters(promoterIds))
    .orderBy("everyWeeks")
    .orderBy("id")
    .execute();

export type RepeatingDay = Awaited<ReturnType<typeof repeatingDaysOf>>[number];

/** Throws if a promoter's repeating days would give some route more stops than it can hold. */
export async function checkRepeatingRoom({ tx, today }: Planning, promoterIds: readonly string[]) {
  const all = await repeatingDaysOf(tx, promoterIds);
  for (const days of groupBy(all, ({ promoterId, weekday }) => promoterId + weekday).values()) {
    if (sumOf(days, ({ stops }) => stops.length) <= LIMITS.stopsPerRoute) continue;
    if (mostStopsOnOneDate(days, today) > LIMITS.stopsPerRoute)
      throw repeatingDayFull({ name: (await loadUser(tx, days[0].promoterId)).name });
  }
}

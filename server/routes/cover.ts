import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { holdsDay } from "@shelftrail/domain/rules/repeating";
import type { Tx } from "../db/transaction";
import type { Planning } from "./held";
import type { Slot } from "./plan";

export const selectAbsences = (tx: Tx) =>
  tx.db
    .selectFrom("absences")
    .innerJoin("users as away", "away.id", "promoterId")
    .leftJoin("users as cover", "cover.id", "coverId")
    .select(["absences.id", "promoterId", "coverId", "startsOn as from", "endsOn as to"])
    .select("absences.version")
    .select(["away.name as promoterName", "cover.name as coverName"]);

/** Finds the absence, if there is one, on a promoter's day from today on. */
export async function loadAbsences({ tx, today }: Pick<Planning, "tx" | "today">) {
  const absences = await selectAbsences(tx)
    .select(["cover.role as coverRole", "cover.status as coverStatus"])
    .where("endsOn", ">=", today)
    .execute();
  const byPromoter = groupBy(absences, ({ promoterId }) => promoterId);
  return ({ promoterId, date }: Slot) =>
    byPromoter.get(promoterId)?.find((absence) => holdsDay(absence, date));
}

export type Cover = Awaited<ReturnType<typeof loadCover>>;

export async function loadCover(planning: Planning) {
  const absenceOn = await loadAbsences(planning);

  /**
   * The days that a promoter's work passes through, from their own to the one where it stays. A cover
   * who is absent too passes it on, and it waits with the last who has nobody to pass it to.
   */
  function wayFrom({ promoterId, date }: Slot) {
    const way = [{ promoterId, date }];
    for (;;) {
      const { coverId, coverRole, coverStatus } = absenceOn(way[way.length - 1]) ?? {};
      const able = coverRole === "promoter" && coverStatus !== "inactive";
      if (!coverId || !able || way.some((day) => day.promoterId === coverId)) return way;
      way.push({ promoterId: coverId, date });
    }
  }

  return { isAbsent: (slot: Slot) => absenceOn(slot) !== undefined, wayFrom };
}

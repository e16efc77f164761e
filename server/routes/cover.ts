import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { holdsDay } from "@shelftrail/domain/rules/repeating";
import type { Tx } from "../db/transaction";
import type { Planning } from "./held";
import { moveStops } from "./move";
import type { Slot } from "./plan";

export const selectAbsences = (tx: Tx) =>
  tx.db
    .selectFrom("absences")
    .innerJoin("users as away", "away.id", "promoterId")
    .leftJoin("users as cover", "cover.id", "coverId")
    .select(["absences.id", "promoterId", "coverId", "startsOn as from", "endsOn as to"])
    .select(["away.name as promoterName", "cover.name as coverName"]);

/** Finds the absence, if there is one, on a promoter's day from today on. */
export async function loadAbsences({ tx, today }: Planning) {
  const absences = await selectAbsences(tx)
    .select(["cover.role as coverRole", "cover.status as coverStatus"])
    .where("endsOn", ">=", today)
    .execute();
  const byPromoter = groupBy(absences, ({ promoterId }) => promoterId);
  return ({ promoterId, date }: Slot) =>
    byPromoter.get(promoterId)?.find((absence) => holdsDay(absence, date));
}

/** Finds who works a promoter's day: they themselves, their cover, or nobody. */
export async function loadCover(planning: Planning) {
  const absenceOn = await loadAbsences(planning);

  /** A cover who is absent too passes the day on to their own cover. */
  function whoWorks(slot: Slot, asked: string[] = []): Slot | null {
    const absence = absenceOn(slot);
    if (!absence) return slot;
    const { coverId, coverRole, coverStatus } = absence;
    const able = coverRole === "promoter" && coverStatus !== "inactive";
    if (!coverId || !able || asked.includes(coverId)) return null;
    return whoWorks({ promoterId: coverId, date: slot.date }, [...asked, coverId]);
  }

  return whoWorks;
}

/** Moves those of these routes that fall in an absence to whoever covers it. */
export async function followAbsences(planning: Planning, routes: (Slot & { id: string })[]) {
  const whoWorks = await loadCover(planning);
  const moves = routes.flatMap((route) => {
    const to = whoWorks(route);
    return to === route ? [] : { routeId: route.id, to };
  });
  return moveStops(planning, moves, { withdrawRest: true });
}

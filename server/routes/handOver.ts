import { sql } from "kysely";
import { statement, type Tx } from "../db/transaction";
import { loadCover } from "./cover";
import { liveRoutes, startPlanning } from "./held";
import { moveStops } from "./move";
import { checkRepeatingRoom } from "./repeatingRoom";
import { checkPromoter } from "./setting";

export const FROM_HOME_AT_SHIFT_START = { startLat: null, startLon: null, startTime: null };

/**
 * Gives a leaving promoter's pending stops, from today on, and their repeating days to a
 * successor. What nobody takes stays as a draft, for a supervisor to move.
 */
export async function handOverRoutes(tx: Tx, today: string, { promoterId, successorId }: HandOver) {
  const planning = await startPlanning(tx, today);
  const successor = successorId && (await checkPromoter(tx, successorId));
  await passOnStandingPlans(tx, promoterId, successorId ?? null);
  if (successor) await checkRepeatingRoom(planning, successor);
  const routes = await liveRoutes(tx)
    .select(["id", "date"])
    .where("promoterId", "=", promoterId)
    .where("date", ">=", today)
    .orderBy("date")
    .execute();
  const whoWorks = await loadCover(planning);
  const moves = routes.map(({ id, date }) => ({
    routeId: id,
    to: successorId ? whoWorks({ promoterId: successorId, date }) : null,
  }));
  return moveStops(planning, moves, { withdrawRest: true });
}

async function passOnStandingPlans({ db }: Tx, promoterId: string, successorId: string | null) {
  await db
    .updateTable("absences")
    .set({ coverId: sql`nullif(${successorId}::uuid, promoter_id)` })
    .where("coverId", "=", promoterId)
    .execute();
  if (!successorId) return;
  await db
    .updateTable("schedules")
    .set({ promoterId: successorId, ...FROM_HOME_AT_SHIFT_START })
    .where("promoterId", "=", promoterId)
    .execute();
}

interface HandOver {
  promoterId: string;
  successorId?: string | null;
}

const lockOwn = statement("select from routes where promoter_id = $1 order by id for update");

const deleteVisits = statement("delete from visits where promoter_id = $1");

// A reassigned route still holds the cancelled visits of those who had it before.
const returnToEarlierPromoter = statement(`
  update routes r set deleted = true, promoter_id = v.promoter_id
  from visits v where r.promoter_id = $1 and v.route_id = r.id`);

const deleteRoutes = statement("delete from routes where promoter_id = $1");

/** Clears the way for deleting a user who has no past visits, and leaves everyone else's alone. */
export async function dropRoutesOf(tx: Tx, today: string, userId: string) {
  await startPlanning(tx, today);
  await passOnStandingPlans(tx, userId, null);
  const steps = [lockOwn, deleteVisits, returnToEarlierPromoter, deleteRoutes];
  await Promise.all(steps.map((step) => tx.run(step, [userId])));
}

import { updateCompany } from "@shelftrail/domain/api/company";
import { dayIn } from "@shelftrail/domain/rules/dates";
import { sql } from "kysely";
import { loadCompany } from "../accounts/records";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { idsOf, lockRoutes, startPlanning } from "../routes/held";

/** In a zone further west, a day that had ended has not, so its stops are not missed yet. */
async function reopenDays(tx: Tx, today: string) {
  const planning = await startPlanning(tx, today);
  const missedEarly = sql<boolean>`status = 'missed' and date >= ${today}`;
  const routes = tx.db.selectFrom("visits").select("routeId as id").distinct().where(missedEarly);
  await lockRoutes(planning, idsOf(await routes.execute()));
  await tx.db.updateTable("visits").set({ status: "pending" }).where(missedEarly).execute();
}

export const editCompany = handle(updateCompany, async ({ tx, actor, body, now }) => {
  const { speeds = {}, holidays, ...fields } = body;
  await tx.db
    .updateTable("companies")
    .set({
      ...fields,
      speeds: sql`speeds || ${JSON.stringify(speeds)}`,
      holidays: holidays && [...new Set(holidays)].sort(),
    })
    .execute();
  const today = dayIn(body.timezone ?? actor.timezone, now);
  if (today < actor.today) await reopenDays(tx, today);
  return loadCompany(tx);
});

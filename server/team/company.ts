import type { FieldChanges } from "@shelftrail/domain/api/audit";
import { updateCompany, type Company } from "@shelftrail/domain/api/company";
import { travelMode } from "@shelftrail/domain/api/users";
import { dayIn } from "@shelftrail/domain/rules/dates";
import { sql, type NotNull } from "kysely";
import { loadCompany } from "../accounts/records";
import { differences, logEdit } from "../audit/log";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { checkVersion } from "../http/writes";
import { idsOf, lockRoutes, startPlanning } from "../routes/held";
import { holdCompany } from "./roster";

/** In a zone further west, a day that had ended has not, so its stops are not missed yet. */
async function reopenDays(tx: Tx, today: string) {
  const planning = await startPlanning(tx, today);
  const missedEarly = sql<boolean>`status = 'missed' and date >= ${today}`;
  const routes = tx.db
    .selectFrom("visits")
    .select("routeId as id")
    .distinct()
    .where(missedEarly)
    .where("routeId", "is not", null)
    .$narrowType<{ id: NotNull }>();
  await lockRoutes(planning, idsOf(await routes.execute()));
  await tx.db.updateTable("visits").set({ status: "pending" }).where(missedEarly).execute();
}

const LOGGED_WHOLE = [
  "name",
  "timezone",
  "currency",
  "notDoneReasons",
  "refusedEntryReason",
  "mealBreak",
  "weeklyLimitMin",
  "unplannedVisits",
] as const;

/** Of the holidays, those removed and those added; of the speeds, each table that changed. */
function changesToLog(before: Company, after: Company): FieldChanges {
  const onlyIn = (one: Company, other: Company) => ({
    holidays: one.holidays.filter((day) => !other.holidays.includes(day)),
  });
  return {
    ...differences(before, after, LOGGED_WHOLE),
    ...differences(onlyIn(before, after), onlyIn(after, before), ["holidays"]),
    ...differences(before.speeds, after.speeds, travelMode.options),
  };
}

export const editCompany = handle(updateCompany, async ({ tx, actor, body, now }) => {
  const { speeds = {}, holidays, version, ...fields } = body;
  await holdCompany(tx);
  const before = await loadCompany(tx);
  checkVersion(version, before);
  await tx.db
    .updateTable("companies")
    .set({
      ...fields,
      speeds: sql`speeds || ${JSON.stringify(speeds)}`,
      holidays: holidays && [...new Set(holidays)].sort(),
    })
    .execute();
  const after = await loadCompany(tx);
  const today = dayIn(after.timezone, now);
  if (today < actor.today) await reopenDays(tx, today);
  await logEdit(tx, actor.id, { action: "settings_changed", changes: changesToLog(before, after) });
  return after;
});

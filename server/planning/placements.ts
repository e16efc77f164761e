import { listVisitsToPlace, placeVisits } from "@shelftrail/domain/api/placements";
import { pastDay } from "@shelftrail/domain/api/routeProblems";
import { SUGGESTED_AT_ONCE } from "@shelftrail/domain/api/suggestions";
import { sql } from "kysely";
import { inTeamOf } from "../db/scope";
import { statement } from "../db/transaction";
import { handle } from "../http/handler";
import { loadAbsences } from "../routes/cover";
import { idsOf, startPlanning, type Planning } from "../routes/held";
import { mapParts } from "../routes/parts";
import { applyPlacements, PLACEABLE } from "../routes/place";
import type { Slot } from "../routes/plan";
import { isWaiting } from "../routes/waiting";
import { TASK_ROWS } from "../visits/taskRows";
import { recordAbsence } from "./absences";

const list = handle(listVisitsToPlace, async ({ tx, actor, query }) => {
  const { promoterId, supervisorId, date, visitIds } = query;
  const pendingThatDay = date && sql<boolean>`date = ${date} and visits.status = 'pending'`;
  const named =
    visitIds &&
    sql<boolean>`visits.id = any (${visitIds}::uuid[]) and visits.status not in ('checked_in', 'done')`;
  const items = await tx.db
    .selectFrom("visits")
    .innerJoin("stores", "stores.id", "storeId")
    .innerJoin("users", "users.id", "promoterId")
    .select(["visits.id", "date", "promoterId", "visits.status", "plannedMin", "published"])
    .select(["users.name as promoterName", "stores.name as storeName", "address as storeAddress"])
    .select(sql<number>`count(*) over ()`.as("total"))
    .where(named ?? (pendingThatDay || isWaiting("visits.id", actor.today)))
    .where(sql.raw<boolean>(PLACEABLE))
    .where((eb) => eb.and({ promoterId }))
    .where(inTeamOf(supervisorId, "promoterId"))
    .orderBy(sql`date, users.name_key, promoter_id, seq`)
    .limit(SUGGESTED_AT_ONCE)
    .execute();
  return { items, total: items.at(0)?.total ?? 0 };
});

/** A new stop that was joined to another is remembered among its parts. */
const selectPlacedAlready = statement<{ id: string }>(`
  select id from visits where id = any ($1::uuid[])
  union select wanted from visits, unnest($1::uuid[]) wanted
    where parts is not null and date >= $2 and parts @> jsonb_build_array(jsonb_build_object('placedAs', wanted))`);

const selectFinishedTasks = statement<{ id: string; finished: string[] }>(`
  select id, array(select template_id from ${TASK_ROWS} task where outcome = 'done') as finished
  from visits v where id = any ($1::uuid[]) and status = 'skipped'`);

async function withNoShow(planning: Planning, { promoterId, date }: Slot): Promise<Planning> {
  if (date < planning.today) throw pastDay();
  if ((await loadAbsences(planning))({ promoterId, date })) return planning;
  return {
    ...planning,
    absence: await recordAbsence(planning, { promoterId, from: date, to: date }),
  };
}

const place = handle(placeVisits, async ({ tx, actor, body }) => {
  const { visits, stops, absent, publishDrafts } = body;
  let planning = await startPlanning(tx, actor.today);
  if (absent) planning = await withNoShow(planning, absent);
  const placed = new Set(idsOf(await tx.run(selectPlacedAlready, [idsOf(stops), actor.today])));
  const added = stops
    .filter(({ id }) => !placed.has(id) && placed.add(id))
    .map(({ id, promoterId, date, position, startTime, ...stop }) => ({
      promoterId,
      date,
      position,
      startTime,
      stop: mapParts({ ...stop, newId: id }, (part) => ({
        ...part,
        once: true,
        sent: true,
        placedAs: id,
      })),
    }));
  const skipped = await tx.run(selectFinishedTasks, [visits.map(({ visitId }) => visitId)]);
  const given = visits.map((visit) => ({
    ...visit,
    finished: skipped.find(({ id }) => id === visit.visitId)?.finished,
  }));
  return applyPlacements(planning, [...given, ...added], { vacated: absent, publishDrafts });
});

export const placementHandlers = [list, place];

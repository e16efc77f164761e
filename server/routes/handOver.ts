import { sql } from "kysely";
import { statement, type Tx } from "../db/transaction";
import { announceLeftWork } from "../notices/routesLeft";
import { loadCover } from "./cover";
import { liveRoutes, startPlanning, type Planning } from "./held";
import type { Slot } from "./plan";
import { rearrange } from "./rearrange";
import { checkRepeatingRoom } from "./repeatingRoom";
import { checkPromoter } from "./planFacts";

export const FROM_HOME_AT_SHIFT_START = { startLat: null, startLon: null, startTime: null };

/**
 * Gives a leaving promoter's pending stops, from today on, and their repeating days to a
 * successor. What nobody takes waits to be placed, and their supervisor is told.
 */
export async function handOverRoutes(tx: Tx, today: string, { promoterId, successorId }: HandOver) {
  const planning = await startPlanning(tx, today);
  const successor = successorId && (await checkPromoter(tx, successorId));
  await passOnStandingPlans(planning, promoterId, successorId ?? null);
  if (successor) await checkRepeatingRoom(planning, [successor.id]);
  const [cover, days] = await Promise.all([
    loadCover(planning),
    liveRoutes(tx)
      .select(["promoterId", "date"])
      .where("promoterId", "=", promoterId)
      .where("date", ">=", today)
      .orderBy("date")
      .execute(),
  ]);
  const wayOn = ({ date }: Slot) =>
    successor ? cover.wayFrom({ promoterId: successor.id, date }) : [];
  const plans = await rearrange(planning, cover, [...days, ...days.flatMap(wayOn)], promoterId);
  for (const day of days) {
    if (successor) plans.move(day, wayOn(day));
    plans.review(day);
  }
  const outcome = await plans.save({ automatic: true });
  await tx.run(forgetStarts, [promoterId]);
  const [{ repeatingDays }] = await tx.run(countPlans, [promoterId, today]);
  await announceLeftWork(tx, promoterId, { stops: outcome.unplaced.length, repeatingDays });
  return outcome;
}

// A chosen start may be the leaver's home, and their stops will never come back to it.
const forgetStarts = statement(`
  update visits set parts = (
    select jsonb_agg(jsonb_set(part, '{trail}', to_jsonb(array(
      select case when step ->> 'promoterId' = $1 then step || '{"start": null}' else step end
      from jsonb_array_elements(part -> 'trail') step))))
    from jsonb_array_elements(parts) part)
  where parts is not null and jsonb_path_exists(parts,
    '$[*].trail[*] ? (@.promoterId == $id && exists(@.start.lat))', jsonb_build_object('id', $1::text))`);

const countPlans = statement<{ stops: number; repeatingDays: number }>(`
  select (select count(*) from visits where promoter_id = $1 and date >= $2
      and status = 'pending' and (not cancelled or waiting))::int as stops,
    (select count(*) from schedules where promoter_id = $1 and coalesce(ends_on, $2) >= $2)::int as "repeatingDays"`);

/** Whether deleting this user would take work that the office has planned with them. */
export async function hasPlans(tx: Tx, today: string, userId: string) {
  const [{ stops, repeatingDays }] = await tx.run(countPlans, [userId, today]);
  return stops + repeatingDays > 0;
}

async function passOnStandingPlans(
  { tx: { db }, today }: Planning,
  promoterId: string,
  successorId: string | null,
) {
  await db
    .updateTable("absences")
    .set({ coverId: sql`nullif(${successorId}::uuid, promoter_id)` })
    .where("coverId", "=", promoterId)
    .where("endsOn", ">=", today)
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

const endCovering = statement("update absences set cover_id = null where cover_id = $1");

const deleteVisits = statement("delete from visits where promoter_id = $1");

// A reassigned route still holds the cancelled visits of those who had it before.
const returnToEarlierPromoter = statement(`
  update routes r set deleted = true, promoter_id = v.promoter_id
  from visits v where r.promoter_id = $1 and v.route_id = r.id`);

const deleteRoutes = statement("delete from routes where promoter_id = $1");

const selectCovered = statement<Slot>(`
  select distinct covers_for as "promoterId", date from visits
  where promoter_id = $1 and date >= $2 and (not cancelled or waiting)
    and covers_for in (select id from users where role = 'promoter' and status <> 'inactive')`);

async function returnCoveredStops(planning: Planning, coverId: string) {
  const [cover, covered] = await Promise.all([
    loadCover(planning),
    planning.tx.run(selectCovered, [coverId, planning.today]),
  ]);
  const holderOf = ({ date }: Slot) => ({ promoterId: coverId, date });
  const plans = await rearrange(planning, cover, [...covered, ...covered.map(holderOf)], coverId);
  for (const day of covered)
    plans.move(holderOf(day), [day], {
      only: ({ trail }) => trail.at(0)?.promoterId === day.promoterId,
    });
  await plans.save({ automatic: true });
}

/** Clears the way for deleting a user who has no past visits, and leaves everyone else's alone. */
export async function dropRoutesOf(tx: Tx, today: string, userId: string) {
  const planning = await startPlanning(tx, today);
  await tx.run(endCovering, [userId]);
  await returnCoveredStops(planning, userId);
  const steps = [lockOwn, deleteVisits, returnToEarlierPromoter, deleteRoutes, forgetStarts];
  await Promise.all(steps.map((step) => tx.run(step, [userId])));
}

import { randomUUID } from "node:crypto";
import { notFound } from "@shelftrail/domain/api/problems";
import type { StopPlan } from "@shelftrail/domain/api/routes";
import { endsBeforeStart, type EveryWeeks } from "@shelftrail/domain/api/schedules";
import { weekdayOf } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { fallsOn, laterOf } from "@shelftrail/domain/rules/repeating";
import { joinedWork, pointOf } from "@shelftrail/domain/rules/routePlan";
import { bestPosition } from "@shelftrail/domain/rules/schedule";
import { onViolation } from "../db/errors";
import { statement } from "../db/transaction";
import { idsOf, type Planning } from "../routes/held";
import { asNewStop, newPlan, type Slot } from "../routes/plan";
import { checkRepeatingRoom, repeatingDaysOf, type RepeatingDay } from "../routes/repeatingRoom";
import { loadPlanFacts, type PlanFacts } from "../routes/planFacts";
import { generate, generatedDaysOf, horizon, retract } from "./generate";

type ScheduleRow = Pick<
  RepeatingDay,
  "promoterId" | "weekday" | "everyWeeks" | "startsOn" | "stops"
> &
  Partial<Pick<RepeatingDay, "id" | "endsOn" | "startLat" | "startLon" | "startTime">>;

interface ScheduleChanges {
  created?: readonly ScheduleRow[];
  changed?: readonly ({ id: string } & Partial<ScheduleRow>)[];
  removed?: readonly string[];
  /** Days whose drafts stay as they are. */
  spared?(day: Slot): boolean;
}

const upsertSchedules = statement(`
  insert into schedules (id, promoter_id, weekday, every_weeks, starts_on, ends_on, start_lat, start_lon, start_time, stops)
  select * from json_to_recordset($1) as day (id uuid, "promoterId" uuid, weekday int, "everyWeeks" int,
    "startsOn" date, "endsOn" date, "startLat" float8, "startLon" float8, "startTime" text, stops jsonb)
  on conflict (company_id, id) do update set promoter_id = excluded.promoter_id, weekday = excluded.weekday,
    every_weeks = excluded.every_weeks, starts_on = excluded.starts_on, ends_on = excluded.ends_on,
    start_lat = excluded.start_lat, start_lon = excluded.start_lon, start_time = excluded.start_time,
    stops = excluded.stops`);

const deleteSchedules = statement("delete from schedules where id = any ($1::uuid[])");

function checkRow(row: ScheduleRow, before: RepeatingDay | undefined, facts: PlanFacts) {
  if (row.promoterId !== before?.promoterId) facts.checkAssignable(row.promoterId);
  for (const stop of row.stops) {
    const was = before?.stops.find(({ storeId }) => storeId === stop.storeId);
    // A store that it has may be gone altogether, and is then left out of its drafts.
    if (!was || stop.templateIds.some((id) => !was.templateIds.includes(id)))
      facts.checkStop(stop, was);
  }
}

/**
 * The one way in which repeating days change, for one or thousands. The drafts that they have given,
 * and that nobody has touched, are made again wherever cover has taken them. A new day's own drafts
 * are left to `generate`. Returns how many drafts it made.
 */
export async function saveSchedules(
  planning: Planning,
  { created = [], changed = [], removed = [], spared }: ScheduleChanges,
) {
  const { tx, today } = planning;
  const former = await tx.db
    .selectFrom("schedules")
    .selectAll()
    .where((eb) => eb("id", "=", eb.fn.any(eb.val([...idsOf(changed), ...removed]))))
    .execute();
  const formerOf = new Map(former.map((day) => [day.id, day]));
  const rows = [
    ...created.map((day) => ({ ...day, id: day.id ?? randomUUID() })),
    ...changed.map((fields) => {
      const before = formerOf.get(fields.id);
      if (!before) throw notFound();
      return { ...before, ...fields };
    }),
  ].map((row) => ({ ...row, endsOn: row.endsOn ?? null, stops: row.stops.map(asNewStop) }));
  const facts = await loadPlanFacts(tx, rows);
  for (const row of rows) checkRow(row, formerOf.get(row.id), facts);

  const promoterIds = [...former, ...rows].map(({ promoterId }) => promoterId);
  const rowsOf = groupBy(rows, ({ promoterId }) => promoterId);
  const outdated = (await generatedDaysOf(planning, promoterIds).execute()).filter(
    (day) =>
      !spared?.(day) &&
      (formerOf.has(day.scheduleId) ||
        rowsOf.get(day.promoterId)?.some((row) => fallsOn(row, day.date))),
  );
  const retracted = await retract(planning, outdated);

  await tx.run(deleteSchedules, [removed]);
  await tx
    .run(upsertSchedules, [JSON.stringify(rows)])
    .catch(onViolation("schedules_end", endsBeforeStart));
  await checkRepeatingRoom(planning, [...rowsOf.keys()]);

  const handedOver = rows.filter(
    ({ id, promoterId }) => (formerOf.get(id) ?? { promoterId }).promoterId !== promoterId,
  );
  return generate(
    planning,
    [...former, ...handedOver, ...retracted].map(({ promoterId }) => promoterId),
    {
      to: retracted.map(({ date }) => date).reduce(laterOf, horizon(today)),
      joining: idsOf(handedOver),
    },
  );
}

/** A stop that is to come back every so many weeks, from this day on. */
interface RepeatedStop extends Slot {
  everyWeeks: EveryWeeks;
  endsOn?: string | null;
  stop: StopPlan;
}

function withStop(day: ScheduleRow, { stop, date }: RepeatedStop, facts: PlanFacts) {
  const host = day.stops.find(({ storeId }) => storeId === stop.storeId);
  if (host)
    return day.stops.map((own) => (own === host ? { ...own, ...joinedWork(own, stop) } : own));
  const plan = newPlan({ ...day, date, start: pointOf(day.startLat, day.startLon) });
  const [added] = facts.dayOf({ ...plan, stops: [stop] }).stops;
  const usable = facts.dayOf({ ...plan, stops: facts.stillUsable(day.stops) });
  return day.stops.toSpliced(bestPosition(usable, added), 0, stop);
}

/** Adds each stop to its promoter's repeating day of that rhythm and end, or else to a new one. */
export async function addToRepeatingDays(planning: Planning, added: readonly RepeatedStop[]) {
  const present = await repeatingDaysOf(
    planning.tx,
    added.map(({ promoterId }) => promoterId),
  );
  const facts = await loadPlanFacts(planning.tx, [
    ...present,
    ...added.map((one) => ({ ...one, stops: [one.stop] })),
  ]);
  const daysOf = groupBy<ScheduleRow, string>(present, ({ promoterId }) => promoterId);
  const touched = new Set<ScheduleRow>();

  for (const one of added) {
    const { promoterId, date, everyWeeks, endsOn = null } = one;
    const theirs = daysOf.get(promoterId) ?? [];
    let day = theirs.find(
      (own) =>
        own.everyWeeks === everyWeeks && own.endsOn === endsOn && fallsOn({ ...own, endsOn }, date),
    );
    if (!day) {
      day = { promoterId, weekday: weekdayOf(date), everyWeeks, startsOn: date, endsOn, stops: [] };
      daysOf.set(promoterId, [...theirs, day]);
    }
    day.stops = withStop(day, one, facts);
    touched.add(day);
  }

  await saveSchedules(planning, {
    created: [...touched].filter(({ id }) => !id),
    changed: [...touched].flatMap(({ id, stops }) => (id ? { id, stops } : [])),
  });
  return touched.size;
}

import type { EveryWeeks } from "@shelftrail/domain/api/schedules";
import { addDays, weekdayOf } from "@shelftrail/domain/rules/dates";
import { everCoincide, fallsOn, laterOf } from "@shelftrail/domain/rules/repeating";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { statement, type Tx } from "../db/transaction";
import type { CompanyDay } from "../jobs/eachCompany";
import { amongPromoters, idsOf, readRoutes, type Planning, type RouteQuery } from "../routes/held";
import { asNewStop, sameStops, type HeldRoute } from "../routes/plan";
import { generate, horizon, retract, untouchedDraftsOf } from "./generate";
import { routesInTurns } from "./turns";

const insertSchedules = statement(`
  insert into schedules (generated_on, promoter_id, weekday, every_weeks, starts_on, start_lat, start_lon, start_time, stops)
  select $2, * from json_to_recordset($1) as day ("promoterId" uuid, weekday int, "everyWeeks" int, "startsOn" date,
    "startLat" float8, "startLon" float8, "startTime" text, stops jsonb)`);

const deleteSchedules = statement("delete from schedules where id = any ($1::uuid[])");

const scheduleOf = (route: HeldRoute, everyWeeks: EveryWeeks) => ({
  promoterId: route.promoterId,
  weekday: weekdayOf(route.date),
  everyWeeks,
  startsOn: route.date,
  endsOn: null as string | null,
  startLat: route.start?.lat ?? null,
  startLon: route.start?.lon ?? null,
  startTime: route.startTime,
  stops: route.stops.map(asNewStop),
});

type RepeatingDay = ReturnType<typeof scheduleOf>;

const SETTINGS = ["everyWeeks", "endsOn", "startLat", "startLon", "startTime"] as const;

const alreadyGives = (old: RepeatingDay, day: RepeatingDay) =>
  fallsOn(old, day.startsOn) &&
  SETTINGS.every((setting) => old[setting] === day[setting]) &&
  sameStops(old.stops, day.stops);

const clash = (a: RepeatingDay, b: RepeatingDay) =>
  a.promoterId === b.promoterId && everCoincide(a, b);

/** Ends repeating days, each on the date given, with their later drafts that nobody has touched. */
async function replace(
  planning: Planning,
  replaced: { id: string; on: string }[],
  models: HeldRoute[],
) {
  if (replaced.length === 0) return;
  // Until its heir starts, a replaced day still gives its drafts.
  const to = addDays(replaced.map(({ on }) => on).reduce(laterOf), -1);
  const promoterIds = models.map(({ promoterId }) => promoterId);
  await generate(planning, promoterIds, { to });
  const modelIds = new Set(idsOf(models));
  const outdated = (await untouchedDraftsOf(planning, idsOf(replaced))).filter(
    ({ id, date, scheduleId }) =>
      !modelIds.has(id) && replaced.some((old) => old.id === scheduleId && date > old.on),
  );
  await retract(planning, outdated);
  await planning.tx.run(deleteSchedules, [idsOf(replaced)]);
}

/** The routes come by date, and of two that would fall on the same dates the later one stands. */
async function repeatSome(planning: Planning, routes: HeldRoute[], everyWeeks: EveryWeeks) {
  const { tx, today } = planning;
  const models = routes.filter(({ stops }) => stops.length > 0);
  const wanted = models
    .map((route) => scheduleOf(route, everyWeeks))
    .filter((day, index, all) => !all.slice(index + 1).some((later) => clash(day, later)));
  const promoterIds = wanted.map(({ promoterId }) => promoterId);
  const present = await tx.db
    .selectFrom("schedules")
    .selectAll()
    .where(amongPromoters(promoterIds))
    .execute();

  const changed = wanted.filter((day) => {
    const rivals = present.filter((old) => clash(old, day));
    return rivals.length !== 1 || !alreadyGives(rivals[0], day);
  });
  const replaced = present.flatMap((old) => {
    const heir = changed.find((day) => clash(old, day));
    return heir ? { id: old.id, on: heir.startsOn } : [];
  });
  await replace(planning, replaced, models);
  await tx.run(insertSchedules, [JSON.stringify(changed), today]);
  return { schedules: wanted.length, created: await generate(planning, promoterIds) };
}

/**
 * Makes a repeating day of each of these routes, the last of which is on `lastDate`. It replaces
 * the promoter's repeating days that would fall on the same dates, unless that changes nothing.
 */
export async function repeat(
  company: CompanyDay,
  routes: (tx: Tx) => RouteQuery,
  { everyWeeks, lastDate }: { everyWeeks: EveryWeeks; lastDate: string },
) {
  const turns = await routesInTurns(company, {
    until: laterOf(lastDate, horizon(company.today)),
    routes,
    turn: async (planning, ids) =>
      repeatSome(planning, await readRoutes(planning.tx, ids), everyWeeks),
  });
  return {
    schedules: sumOf(turns, ({ schedules }) => schedules),
    created: sumOf(turns, ({ created }) => created),
  };
}

import { REPEAT_WEEKS, type EveryWeeks } from "@shelftrail/domain/api/schedules";
import { addDays, daysBetween, weekdayOf } from "@shelftrail/domain/rules/dates";
import { everCoincide } from "@shelftrail/domain/rules/repeating";
import { statement } from "../db/transaction";
import { idsOf, type Planning } from "../routes/held";
import { asNewStop, type HeldRoute } from "../routes/plan";
import { generate, retract, untouchedDrafts } from "./generate";

const insertSchedules = statement(`
  insert into schedules (promoter_id, weekday, every_weeks, starts_on, start_lat, start_lon, start_time, stops)
  select * from json_to_recordset($1) as day ("promoterId" uuid, weekday int, "everyWeeks" int, "startsOn" date,
    "startLat" float8, "startLon" float8, "startTime" text, stops jsonb)`);

const deleteSchedules = statement("delete from schedules where id = any ($1::uuid[])");

const scheduleOf = (route: HeldRoute, everyWeeks: EveryWeeks) => ({
  promoterId: route.promoterId,
  weekday: weekdayOf(route.date),
  everyWeeks,
  startsOn: route.date,
  endsOn: null,
  startLat: route.start?.lat,
  startLon: route.start?.lon,
  startTime: route.startTime,
  stops: route.stops.map(asNewStop),
});

/**
 * Makes a repeating day of each of these routes, which come by date. It replaces the promoter's
 * repeating days that would fall on the same dates, and their drafts that nobody has touched.
 */
export async function repeat(planning: Planning, routes: HeldRoute[], cycle?: EveryWeeks) {
  const { tx, today } = planning;
  const span = routes.length && daysBetween(routes[0].date, routes[routes.length - 1].date);
  const everyWeeks = cycle ?? REPEAT_WEEKS.find((weeks) => span < 7 * weeks) ?? 4;

  const wanted = new Map<string, ReturnType<typeof scheduleOf>[]>();
  for (const route of routes.filter(({ stops }) => stops.length > 0)) {
    const day = scheduleOf(route, everyWeeks);
    const others = wanted.get(day.promoterId)?.filter((other) => !everCoincide(other, day));
    wanted.set(day.promoterId, [...(others ?? []), day]);
  }
  const promoterIds = [...wanted.keys()];
  const schedules = [...wanted.values()].flat();

  const present = await tx.db
    .selectFrom("schedules")
    .select(["id", "promoterId", "weekday", "everyWeeks", "startsOn", "endsOn"])
    .where((eb) => eb("promoterId", "=", eb.fn.any(eb.val(promoterIds))))
    .execute();
  const replacedFrom = new Map(
    present.flatMap((old) => {
      const heir = wanted.get(old.promoterId)?.find((day) => everCoincide(old, day));
      return heir ? [[old.id, heir.startsOn] as const] : [];
    }),
  );

  if (replacedFrom.size > 0) {
    // Until its heir starts, a replaced day still gives its drafts.
    const lastStart = [...replacedFrom.values()].sort()[replacedFrom.size - 1];
    await generate(planning, { promoterIds, to: addDays(lastStart, -1) });
    const models = new Set(idsOf(routes));
    const outdated = (await untouchedDrafts(tx, today).execute()).filter(
      ({ id, date, scheduleId }) => {
        const from = replacedFrom.get(scheduleId);
        return from !== undefined && date > from && !models.has(id);
      },
    );
    await retract(planning, outdated);
    await tx.run(deleteSchedules, [[...replacedFrom.keys()]]);
  }

  await tx.run(insertSchedules, [JSON.stringify(schedules)]);
  return { schedules: schedules.length, created: await generate(planning, { promoterIds }) };
}

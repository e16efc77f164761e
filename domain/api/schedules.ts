import { z } from "zod";
import { LIMITS } from "../limits";
import { defineProblem } from "../problem";
import { defineEndpoint } from "./endpoint";
import { byId, day, id, pageOf, pageQuery, queryFlag, timeOfDay } from "./fields";
import { movedStops, newStop, startFields, stopPlan, wholeStart } from "./routes";
import { store } from "./stores";
import { defineChange, defineCreate, defineDelete } from "./writes";

/** Drafts of repeating days appear this far ahead by themselves. */
export const DAYS_GENERATED_AHEAD = 14;
export const LONGEST_RANGE_DAYS = 366;
const ROUTES_REPEATED_AT_ONCE = 20_000;

export const endsBeforeStart = defineProblem("ends_before_start", 422, {
  en: "The last day cannot come before the first.",
  pt: "O último dia não pode vir antes do primeiro.",
});

export const rangeTooLong = defineProblem("range_too_long", 422, {
  en: `Choose at most ${LONGEST_RANGE_DAYS} days at a time.`,
  pt: `Escolha no máximo ${LONGEST_RANGE_DAYS} dias por vez.`,
});

export const repeatingDayFull = defineProblem(
  "repeating_day_full",
  409,
  ({ name }: { name: string }) => ({
    en: `${name}'s repeating days would add up to more than ${LIMITS.stopsPerRoute} stops on one date. Shorten or stop one of them, or choose another promoter.`,
    pt: `Os roteiros fixos de ${name} somariam mais de ${LIMITS.stopsPerRoute} paradas na mesma data. Reduza ou encerre um deles, ou escolha outro promotor.`,
  }),
);

export const REPEAT_WEEKS = [1, 2, 4] as const;
export const everyWeeks = z.literal(REPEAT_WEEKS);
export type EveryWeeks = z.infer<typeof everyWeeks>;

/** A repeating day. It first falls on `weekday` (1 is Monday) on or after `startsOn`. */
export const schedule = z.object({
  id,
  companyId: id,
  promoterId: id,
  promoterName: z.string(),
  weekday: z.int(),
  everyWeeks,
  startsOn: day,
  endsOn: day.nullable(),
  startLat: z.number().nullable(),
  startLon: z.number().nullable(),
  startTime: timeOfDay.nullable(),
  version: z.int(),
  /** Its promoter no longer works routes, so it gives no drafts. */
  orphaned: z.boolean(),
  /** `storeName` is null once the store is inactive or gone, and the stop is then left out. */
  stops: z.array(stopPlan.extend({ storeName: z.string().nullable() })),
});
export type Schedule = z.infer<typeof schedule>;

const scheduleDetail = schedule.extend({ stores: z.array(store) });
export type ScheduleDetail = z.infer<typeof scheduleDetail>;

const scheduleBody = z.object({
  promoterId: id,
  weekday: z.int().min(1).max(7),
  everyWeeks,
  startsOn: day,
  endsOn: day.nullish(),
  ...startFields,
  stops: z.array(newStop).min(1).max(LIMITS.stopsPerRoute),
});

export const listSchedules = defineEndpoint({
  method: "GET",
  path: "/schedules",
  summary: "List repeating days by promoter's name and weekday",
  access: "office",
  query: pageQuery.extend({
    promoterId: id.optional(),
    supervisorId: id.optional(),
    orphaned: queryFlag
      .optional()
      .describe("Only those that still run, and whose promoter has left"),
  }),
  response: pageOf(schedule),
});

export const getSchedule = defineEndpoint({
  method: "GET",
  path: "/schedules/:id",
  summary: "One repeating day, with its active stores",
  access: "office",
  params: byId,
  response: scheduleDetail,
});

export const createSchedule = defineCreate({
  method: "POST",
  path: "/schedules",
  summary: "Repeat a day every 1, 2 or 4 weeks",
  access: "office",
  body: scheduleBody.check(wholeStart),
  response: scheduleDetail,
  status: 201,
});

export const updateSchedule = defineChange({
  ...getSchedule,
  method: "PATCH",
  summary: "Change a repeating day, and with it the drafts of it that nobody has touched",
  body: scheduleBody.partial().check(wholeStart),
});

export const deleteSchedule = defineDelete({
  method: "DELETE",
  path: "/schedules/:id",
  summary: "Stop repeating a day; `removeDrafts` also removes its drafts that nobody has touched",
  access: "office",
  params: byId,
  query: z.object({ removeDrafts: queryFlag.optional() }),
});

export const stillWorksRoutes = defineProblem("still_works_routes", 409, {
  en: "This promoter works routes, so their repeating days stay theirs.",
  pt: "Este promotor faz roteiros, então os roteiros fixos continuam com ele.",
});

export const handOverSchedules = defineEndpoint({
  method: "POST",
  path: "/schedules/hand-over",
  write: "repeatable",
  summary: "Give a leaver's repeating days, and their stops that still wait, to another promoter",
  access: "office",
  body: z.object({ promoterId: id, successorId: id }),
  response: movedStops,
});

/** How many repeating days were made, and how many drafts they have given so far. */
export const repeated = z.object({ schedules: z.int(), created: z.int() });

export const repeatRoutes = defineEndpoint({
  method: "POST",
  path: "/schedules/from-routes",
  slow: true,
  write: "repeatable",
  summary:
    "Repeat the usual plan of each route's day, changing in place any repeating day on the same dates",
  access: "office",
  body: z.object({
    routeIds: z.array(id).min(1).max(ROUTES_REPEATED_AT_ONCE),
    /** By default the shortest cycle that holds all of the routes. */
    everyWeeks: everyWeeks.optional(),
  }),
  response: repeated,
  status: 201,
});

export const generateDrafts = defineEndpoint({
  method: "POST",
  path: "/schedules/generate",
  slow: true,
  write: "repeatable",
  summary: "Make the drafts of repeating days; a day that has a route is left alone",
  access: "office",
  body: z.object({ from: day, to: day }),
  response: z.object({ created: z.int() }),
});

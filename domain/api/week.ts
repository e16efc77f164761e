import { z } from "zod";
import { absence } from "./absences";
import { defineEndpoint } from "./endpoint";
import { day, id, pageOf, pageQuery, text, timeOfDay } from "./fields";
import { route, routeLength } from "./routes";
import { everyWeeks, repeated } from "./schedules";
import { store } from "./stores";
import { user } from "./users";

/** The seven days from `from`, for one supervisor's promoters or for everyone. */
const week = z.object({ from: day, supervisorId: id.optional() });
export type Week = z.infer<typeof week>;

const boardDay = route
  .pick({
    id: true,
    date: true,
    status: true,
    plannedKm: true,
    plannedMin: true,
    closedStops: true,
    pastShiftStops: true,
  })
  .extend({ stops: z.int() });
export type BoardDay = z.infer<typeof boardDay>;

const boardRow = user
  .pick({ id: true, name: true, status: true, photoUrl: true, workDays: true })
  .extend({
    days: z.array(boardDay),
    absences: z.array(absence.pick({ from: true, to: true, coverName: true })),
  });
export type BoardRow = z.infer<typeof boardRow>;

export const getBoard = defineEndpoint({
  method: "GET",
  path: "/week",
  summary: "The week board: promoters by name, each with their days",
  access: "office",
  query: pageQuery.extend({ ...week.shape, q: text(200).optional() }),
  response: pageOf(boardRow),
});

const weekSummary = z.object({
  routes: z.int(),
  km: z.number(),
  min: z.int(),
  /** Those from today on, which can still be optimized and published. */
  drafts: z.int(),
  /** Days from today on that run past the shift. */
  overloaded: z.int(),
  /** Active stores on nobody's route that week, whoever supervises them. */
  unvisitedStores: z.int(),
  lastWeekPlanned: z.boolean(),
});
export type WeekSummary = z.infer<typeof weekSummary>;

export const getWeekSummary = defineEndpoint({
  method: "GET",
  path: "/week/summary",
  summary: "A week's totals, and what needs attention in it",
  access: "office",
  query: week,
  response: weekSummary,
});

export const listUnvisitedStores = defineEndpoint({
  method: "GET",
  path: "/week/unvisited",
  summary: "The active stores that nobody visits in a week",
  access: "office",
  query: pageQuery.extend({ from: day }),
  response: pageOf(store),
});

export const copyLastWeek = defineEndpoint({
  method: "POST",
  path: "/week/copy",
  slow: true,
  summary: "Copy the week before as drafts, leaving out holidays, past days and days with a route",
  access: "office",
  body: week,
  response: z.object({ created: z.int(), skipped: z.int() }),
});

export const optimizeWeek = defineEndpoint({
  method: "POST",
  path: "/week/optimize",
  slow: true,
  summary: "Optimize a week's drafts, keeping opening hours",
  access: "office",
  body: week,
  response: z.object({
    routes: z.int(),
    reordered: z.int(),
    before: routeLength,
    after: routeLength,
    approximate: z.boolean(),
    /** The days that now end later than they did, by `laterMin`. */
    endLater: z.array(
      z.object({
        routeId: id,
        date: day,
        promoterName: z.string(),
        endsAt: timeOfDay,
        laterMin: z.int(),
        pastShift: z.boolean(),
      }),
    ),
  }),
});

export const publishWeek = defineEndpoint({
  method: "POST",
  path: "/week/publish",
  slow: true,
  summary: "Publish a week's drafts, with one notice for each promoter",
  access: "office",
  body: week,
  response: z.object({
    published: z.int(),
    promoters: z.int(),
    /** Stores on these routes whose pin is still to confirm. */
    pinsToConfirm: z.int(),
    refused: z.array(
      z.object({ routeId: id, date: day, promoterName: z.string(), message: z.string() }),
    ),
  }),
});

export const repeatWeek = defineEndpoint({
  method: "POST",
  path: "/week/repeat",
  slow: true,
  summary: "Make a repeating day of each of a week's routes",
  access: "office",
  body: week.extend({ everyWeeks: everyWeeks.default(1) }),
  response: repeated,
  status: 201,
});

import { z } from "zod";
import { defineProblem } from "../problem";
import { absence } from "./absences";
import { defineEndpoint } from "./endpoint";
import { day, id, pageOf, pageQuery, text } from "./fields";
import { route } from "./routes";
import { everyWeeks, repeated } from "./schedules";
import { store } from "./stores";
import { user } from "./users";
import { defineChange } from "./writes";

export const weekChanged = defineProblem("week_changed", 409, {
  en: "This week's routes have changed since they were shown. Look at them again first.",
  pt: "Os roteiros desta semana mudaram desde que foram exibidos. Confira de novo antes.",
});

export const onHoliday = defineProblem("on_holiday", 409, {
  en: "That day is a holiday. To have it worked, open the route and publish it there.",
  pt: "Esse dia é feriado. Para que seja trabalhado, abra o roteiro e publique por lá.",
});

/** The seven days from `from`, for one supervisor's promoters or for everyone. */
const week = z.object({ from: day, supervisorId: id.optional() });
export type Week = z.infer<typeof week>;

const boardDay = route
  .pick({
    id: true,
    version: true,
    date: true,
    status: true,
    plannedKm: true,
    plannedMin: true,
    closedStops: true,
    pastShiftStops: true,
  })
  .extend({
    stops: z.int(),
    /** Those of them that are another promoter's. */
    covering: z.int(),
  });
export type BoardDay = z.infer<typeof boardDay>;

const boardRow = user
  .pick({
    id: true,
    name: true,
    status: true,
    photoUrl: true,
    workDays: true,
    weeklyLimitMin: true,
  })
  .extend({
    days: z.array(boardDay),
    absences: z.array(absence.pick({ id: true, from: true, to: true, coverName: true })),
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
  distanceBasis: route.shape.distanceBasis,
  min: z.int(),
  /** Those from today on, which can still be optimized and published. */
  drafts: z.int(),
  /** Days from today on that run past the shift. */
  overloaded: z.int(),
  /** Drafts that fall on a holiday, which publishing the week leaves out. */
  onHolidays: z.int(),
  /** Active stores on nobody's route that week, whoever supervises them. */
  unvisitedStores: z.int(),
  lastWeekPlanned: z.boolean(),
  /** Visits that wait to be placed, in this week or any other. */
  waiting: z.int(),
  /** For the actions on the whole week. It differs once any of its routes has changed. */
  version: z.int(),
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
  summary:
    "Copy the usual plan of the week before as drafts, leaving out holidays, past days and planned days",
  access: "office",
  write: "repeatable",
  body: week,
  response: z.object({ created: z.int(), skipped: z.int() }),
});

export const publishWeek = defineChange({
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

export const repeatWeek = defineChange({
  method: "POST",
  path: "/week/repeat",
  slow: true,
  summary: "Make a repeating day of each of a week's routes",
  access: "office",
  body: week.extend({ everyWeeks: everyWeeks.default(1) }),
  response: repeated,
  status: 201,
});

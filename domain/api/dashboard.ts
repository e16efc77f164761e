import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { exception } from "./exceptions";
import { computedDay, day, id, instant } from "./fields";
import { routeStatus } from "./routes";
import { visitStatus } from "./visits";

export const DASHBOARD_LIMITS = { checkIns: 500, exceptions: 100, exceptionsCounted: 1000 };
export const TREND_DAYS = 28;

const dayAndTeam = z.object({
  /** Today by default. */
  date: day.optional(),
  /** Only the promoters who report to this user. */
  supervisorId: id.optional(),
});

const routeProgress = z.object({
  routeId: id,
  status: routeStatus,
  promoterId: id,
  promoterName: z.string(),
  promoterPhotoUrl: z.string().nullable(),
  /** When the promoter's phone last reached the server. */
  lastContactAt: instant.nullable(),
  /** Where the promoter is checked in. */
  atStoreName: z.string().nullable(),
  done: z.int(),
  inProgress: z.int(),
  missed: z.int(),
  skipped: z.int(),
  pending: z.int(),
});
export type RouteProgress = z.infer<typeof routeProgress>;

const checkInPoint = z.object({
  visitId: id,
  promoterId: id,
  storeName: z.string(),
  status: visitStatus,
  at: instant,
  lat: z.number(),
  lon: z.number(),
  outsideRadius: z.boolean(),
});
export type CheckInPoint = z.infer<typeof checkInPoint>;

const dashboard = z.object({
  date: day,
  /** The server's time, against which last contacts are judged. */
  now: instant,
  /** The day's published routes, by promoter name. */
  routes: z.array(routeProgress),
  draftRoutes: z.int(),
  /** The day's latest check-ins that have a position. */
  checkIns: z.array(checkInPoint),
  /** The newest open exceptions, whatever their date. `GET /exceptions` has the rest. */
  exceptions: z.array(exception),
  openExceptions: z.int(),
  /** What the workspace has so far. */
  setup: z.object({
    stores: z.boolean(),
    templates: z.boolean(),
    promoters: z.boolean(),
    routes: z.boolean(),
  }),
});
export type Dashboard = z.infer<typeof dashboard>;

export const getDashboard = defineEndpoint({
  method: "GET",
  path: "/dashboard",
  summary: "A day's progress per promoter, its check-ins, and the open exceptions",
  access: "office",
  query: dayAndTeam,
  response: dashboard,
});

const dayTally = z.object({ date: computedDay, planned: z.int(), done: z.int(), skipped: z.int() });
export type DayTally = z.infer<typeof dayTally>;

export const getTrend = defineEndpoint({
  method: "GET",
  path: "/dashboard/trend",
  summary: `Visits planned and done on each of the ${TREND_DAYS} days up to a date`,
  access: "office",
  query: dayAndTeam,
  response: z.object({ days: z.array(dayTally) }),
});

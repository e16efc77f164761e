import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { branch, exception } from "./exceptions";
import { computedDay, day, id, instant } from "./fields";
import { routeStatus } from "./routes";
import { visitStatus } from "./visits";

export const DASHBOARD_LIMITS = {
  checkIns: 500,
  exceptions: 100,
  exceptionsCounted: 1000,
  skippedStops: 500,
};
export const TREND_DAYS = 28;

const dayAndTeam = z.object({
  /** Today by default. */
  date: day.optional(),
  /** Only the promoters who report to this user. */
  supervisorId: id.optional(),
});

const promoterDay = z.object({
  promoterId: id,
  promoterName: z.string(),
  promoterPhotoUrl: z.string().nullable(),
  promoterPhone: z.string().nullable(),
  /** When the promoter's phone last reached the server. */
  lastContactAt: instant.nullable(),
  /** An absence is on record for the day, so no check-in is due. */
  absent: z.boolean(),
  routeId: id.nullable(),
  status: routeStatus.nullable(),
  /** Where the promoter is checked in. */
  atStoreName: z.string().nullable(),
  atStoreBranch: branch,
  /** The stops of the plan. */
  done: z.int(),
  inProgress: z.int(),
  missed: z.int(),
  skipped: z.int(),
  pending: z.int(),
  /** Unplanned visits, and stops that were worked although they had left the plan. */
  offPlanDone: z.int(),
  offPlanInProgress: z.int(),
  /** When, as `HH:MM`, and where today's plan expects the next check-in. */
  dueAt: z.string().nullable(),
  dueStoreName: z.string().nullable(),
  dueStoreBranch: branch,
  /** Minutes since `dueAt`, below zero before it. */
  overdueMin: z.int().nullable(),
  /** No check-in yet, 15 minutes after the first was expected. */
  late: z.boolean(),
});
export type PromoterDay = z.infer<typeof promoterDay>;

const routeProgress = promoterDay.extend({ routeId: id, status: routeStatus });

const skippedStop = z.object({
  visitId: id,
  promoterId: id,
  storeName: z.string(),
  storeBranch: branch,
  reason: z.string(),
  note: z.string().nullable(),
});
export type SkippedStop = z.infer<typeof skippedStop>;

const checkInPoint = z.object({
  visitId: id,
  promoterId: id,
  storeName: z.string(),
  storeBranch: branch,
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
  /** Those who worked that day although they have no published route. */
  withoutRoute: z.array(promoterDay),
  draftRoutes: z.int(),
  /** The day's skipped stops that nobody has rescheduled or closed. */
  skippedStops: z.array(skippedStop),
  /** Stops of any day whose promoter is away or has left. */
  waitingStops: z.int(),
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
    /** A route, even a draft, or a repeating day. */
    plan: z.boolean(),
    /** A published route. */
    routes: z.boolean(),
    /** The first day from today on that has a route. */
    plannedFrom: day.nullable(),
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

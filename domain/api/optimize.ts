import { z } from "zod";
import { byId, day, id, timeOfDay } from "./fields";
import { distanceBasis } from "./roads";
import { getRoute } from "./routes";
import { getWeekSummary } from "./week";
import { defineChange } from "./writes";

/** `min` is travel and visits. Waiting comes on top. */
const routeLength = z.object({ km: z.number(), min: z.int(), waitMin: z.int() });
export type RouteLength = z.infer<typeof routeLength>;

const orderedDay = routeLength.extend({
  endsAt: timeOfDay,
  /** The same in minutes from midnight, which go on counting overnight. */
  endMin: z.int(),
  closedStops: z.int(),
});
export type OrderedDay = z.infer<typeof orderedDay>;

export const optimizeRoute = defineChange({
  method: "POST",
  path: "/routes/:id/optimize",
  summary: "Put a draft's stops in the order with the least travel and waiting",
  access: "office",
  params: byId,
  body: z.object({ keepHours: z.boolean().optional() }),
  response: z.object({
    route: getRoute.response,
    before: orderedDay,
    after: orderedDay,
    approximate: z.boolean(),
    /** A better order that is longer or ends later than the day did, which `keepHours` would apply. */
    alternative: orderedDay.extend({ extraKm: z.number() }).nullable(),
  }),
});

export const optimizeWeek = defineChange({
  method: "POST",
  path: "/week/optimize",
  slow: true,
  summary: "Optimize a week's drafts, keeping opening hours",
  access: "office",
  body: getWeekSummary.query,
  response: z.object({
    routes: z.int(),
    reordered: z.int(),
    distanceBasis: distanceBasis.default("straight"),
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

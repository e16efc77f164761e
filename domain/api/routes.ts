import { z } from "zod";
import { day, id, timeOfDay } from "./fields";
import { visit } from "./visits";

export const routeStatus = z.enum(["draft", "published", "in_progress", "done"]);
export type RouteStatus = z.infer<typeof routeStatus>;

/** A route without its stops. */
export const routeHead = z.object({
  id,
  companyId: id,
  promoterId: id,
  date: day,
  status: routeStatus,
  startLat: z.number(),
  startLon: z.number(),
  startTime: timeOfDay,
  plannedKm: z.number(),
  plannedMin: z.int(),
  version: z.int(),
});

export const route = routeHead.extend({ visits: z.array(visit) });
export type Route = z.infer<typeof route>;

import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { id } from "./fields";
import { travelMode } from "./users";
import { defineChange } from "./writes";

export const TRAFFIC_LIMITS = { least: 0.5, most: 5, daysCompared: 28, leastLegs: 20 } as const;

const factor = z.number().min(TRAFFIC_LIMITS.least).max(TRAFFIC_LIMITS.most);

/** How many times as long a leg takes as it would on empty roads. */
export const trafficFactors = z.object({
  car: factor,
  motorcycle: factor,
  transit: factor,
  walk: factor,
});
export type TrafficFactors = z.infer<typeof trafficFactors>;

export const DEFAULT_TRAFFIC: TrafficFactors = { car: 1.5, motorcycle: 1.25, transit: 1, walk: 1 };

const traffic = trafficFactors.extend({
  /** The company's. */
  id,
  version: z.int(),
  /** Without a road map the factors are not used. */
  mapLoaded: z.boolean(),
});
export type Traffic = z.infer<typeof traffic>;

export const getTraffic = defineEndpoint({
  method: "GET",
  path: "/company/traffic",
  summary: "How much traffic slows each travel mode on a road map",
  access: "admin",
  response: traffic,
});

export const updateTraffic = defineChange({
  ...getTraffic,
  method: "PATCH",
  summary: "Change the traffic factors; routes from today on are timed again",
  body: trafficFactors.partial(),
});

/** The minutes are a typical leg's. */
const trafficFit = z.object({
  travelMode,
  legs: z.int(),
  realMin: z.number(),
  emptyRoadsMin: z.number(),
  factor: z.number(),
});
export type TrafficFit = z.infer<typeof trafficFit>;

export const getTrafficFit = defineEndpoint({
  method: "GET",
  path: "/company/traffic/fit",
  summary:
    "The factors that fit the team's latest gaps from check-out to check-in, where there are enough",
  access: "admin",
  response: z.object({ modes: z.array(trafficFit) }),
});

import { z } from "zod";
import { LIMITS } from "../limits";
import { defineEndpoint } from "./endpoint";
import { latitude, longitude } from "./fields";
import { travelMode } from "./records";

export { distanceBasis } from "./records";

export const DAYS_DRAWN_AT_ONCE = 31;

/** A day's start and its stops. */
const dayPoints = z
  .array(z.object({ lat: latitude, lon: longitude }))
  .max(LIMITS.stopsPerRoute + 1);

export const getRoadLegs = defineEndpoint({
  method: "POST",
  path: "/roads/legs",
  summary:
    "Metres and seconds along the roads from each of a day's points to each; changes nothing",
  access: "office",
  write: "repeatable",
  body: z.object({ travelMode, points: dayPoints }),
  response: z.object({
    /** Row by row, with -1 where no road leads. Null if no map covers the points. */
    roads: z
      .object({ points: dayPoints, metres: z.array(z.int()), seconds: z.array(z.int()) })
      .nullable(),
  }),
});

/**
 * The legs that follow roads, each named "LAT LON LAT LON" by its ends. A line is latitudes and
 * longitudes in turn, in 100,000ths of a degree, each counted from the one before.
 */
const streets = z.object({ lines: z.record(z.string(), z.array(z.int())) });
export type StreetLines = z.infer<typeof streets>["lines"];

export const getStreets = defineEndpoint({
  method: "POST",
  path: "/roads/streets",
  summary: "The streets that lead through some days' points, for drawing; changes nothing",
  access: "office",
  write: "repeatable",
  body: z.object({
    days: z.array(z.object({ travelMode, points: dayPoints })).max(DAYS_DRAWN_AT_ONCE),
  }),
  response: streets,
});

export const getOwnStreets = defineEndpoint({
  method: "GET",
  path: "/roads/mine",
  summary: "The streets of a promoter's published routes of the coming week, to keep for offline",
  access: "promoter",
  polled: true,
  response: streets,
});

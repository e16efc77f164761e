import { DEFAULT_SPEEDS } from "@shelftrail/domain/api/speeds";
import { metresBetween } from "@shelftrail/domain/rules/geo";
import { windowsOn } from "@shelftrail/domain/rules/hours";
import fc from "fast-check";

/** On a coarse grid some 10 km wide, so that places often coincide. */
const degrees = fc.nat(9).map((step) => step / 100);
export const aPlace = fc.record({ lat: degrees, lon: degrees });

/** In the last, a detour is quicker than the straight way. */
export const aSpeedTable = fc.constantFrom(...Object.values(DEFAULT_SPEEDS), [
  { upToKm: 4, kmh: 60 },
  { upToKm: null, kmh: 3 },
]);

const HOURS = [
  null,
  null,
  "08:00-20:00",
  "07:00-11:00",
  "13:00-18:00",
  "08:00-10:00,14:00-16:00",
  "09:00-09:45",
  "off",
];
export const someWindows = fc.constantFrom(...HOURS.map((hours) => windowsOn(hours, 1)));

export const aMealBreak = fc.constantFrom(
  null,
  { minutes: 60, from: "11:30", to: "14:00" },
  { minutes: 30, from: "09:30", to: "10:15" },
);

const points = Array.from({ length: 100 }, (_, i) => ({
  lat: (i % 10) / 100,
  lon: Math.floor(i / 10) / 100,
}));
const metres = points.flatMap((from) =>
  points.map((to) => metresBetween(from, to) + Math.round(Math.max(0, to.lat - from.lat) * 2e5)),
);
/** Over the whole grid. The way north is much longer than the way south. */
export const ONE_WAY_ROADS = { points, metres, seconds: metres.map((leg) => Math.round(leg / 9)) };
export const someRoads = fc.constantFrom(null, ONE_WAY_ROADS);

import { DEFAULT_SPEEDS } from "@shelftrail/domain/api/speeds";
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

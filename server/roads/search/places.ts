import { EARTH_RADIUS_M, type Point } from "@shelftrail/domain/rules/geo";
import Flatbush from "flatbush";
import { UNITS_A_DEGREE, type Streets } from "../graph";

/** Beyond this a point counts as off the map. */
const FARTHEST_ROAD_M = 500;
const REACHES_M = [60, 180, FARTHEST_ROAD_M];

const RADIANS_A_UNIT = Math.PI / 180 / UNITS_A_DEGREE;
const METRES_A_UNIT = EARTH_RADIUS_M * RADIANS_A_UNIT;

type Corners = Pick<Streets, "firstCorner" | "lats" | "lons">;

/** Where a point meets the roads: so far along a segment, from 0 to 1, and so many metres aside. */
export interface Place {
  segment: number;
  share: number;
  asideM: number;
}

/** The metres from one corner to the next. */
export function cornerSpan({ lats, lons }: Corners, corner: number) {
  const north = lats[corner + 1] - lats[corner];
  const east =
    (lons[corner + 1] - lons[corner]) * Math.cos((lats[corner] + north / 2) * RADIANS_A_UNIT);
  return Math.sqrt(north * north + east * east) * METRES_A_UNIT;
}

/** Gives a function that finds the nearest place on a segment where one may stop. */
export function placeFinder(streets: Streets, stoppable: Int32Array) {
  const { firstCorner, lats, lons, centimetres } = streets;
  const index = Flatbush.from(streets.index.buffer, streets.index.byteOffset);

  return ({ lat, lon }: Point): Place | null => {
    const [y, x] = [lat * UNITS_A_DEGREE, lon * UNITS_A_DEGREE];
    const narrowing = Math.cos(y * RADIANS_A_UNIT);
    for (const reachM of REACHES_M) {
      const [high, wide] = [reachM / METRES_A_UNIT, reachM / METRES_A_UNIT / narrowing];
      let nearest = { square: high * high, segment: -1, corner: 0, part: 0 };
      for (const segment of index.search(x - wide, y - high, x + wide, y + high)) {
        const end = stoppable[segment] ? firstCorner[segment + 1] - 1 : 0;
        for (let corner = firstCorner[segment]; corner < end; corner++) {
          const north = y - lats[corner];
          const east = (x - lons[corner]) * narrowing;
          const rise = lats[corner + 1] - lats[corner];
          const run = (lons[corner + 1] - lons[corner]) * narrowing;
          const part = Math.min(
            1,
            Math.max(0, (north * rise + east * run) / (rise * rise + run * run || 1)),
          );
          const square = (north - part * rise) ** 2 + (east - part * run) ** 2;
          if (square < nearest.square) nearest = { square, segment, corner, part };
        }
      }
      const { square, segment, corner, part } = nearest;
      if (segment < 0) continue;
      let metres = part * cornerSpan(streets, corner);
      for (let passed = firstCorner[segment]; passed < corner; passed++)
        metres += cornerSpan(streets, passed);
      const isAtEnd = part === 1 && corner + 2 === firstCorner[segment + 1];
      const share = isAtEnd ? 1 : Math.min(1, (100 * metres) / (centimetres[segment] || 1));
      return { segment, share, asideM: Math.sqrt(square) * METRES_A_UNIT };
    }
    return null;
  };
}

/** The line of an arc, or of the part between two shares of it. */
export function lineOf(streets: Streets, arc: number, from = 0, to = 1): Point[] {
  if (arc & 1) return lineOf(streets, arc ^ 1, 1 - to, 1 - from).reverse();
  const { firstCorner, lats, lons, centimetres } = streets;
  const segment = arc >> 1;
  const [start, end] = [from, to].map((share) => (share * centimetres[segment]) / 100);
  const last = firstCorner[segment + 1] - 2;
  const line: Point[] = [];
  for (let corner = firstCorner[segment], passed = 0; corner <= last && passed <= end; corner++) {
    const span = cornerSpan(streets, corner);
    const pointAt = (metres: number) => {
      const part = Math.min(1, (metres - passed) / (span || 1));
      const along = (units: Int32Array) =>
        Math.round((units[corner] + part * (units[corner + 1] - units[corner])) / 10) /
        (UNITS_A_DEGREE / 10);
      return { lat: along(lats), lon: along(lons) };
    };
    if (line.length === 0 && (passed + span >= start || corner === last)) line.push(pointAt(start));
    if (line.length > 0) line.push(pointAt(end));
    passed += span;
  }
  return line;
}

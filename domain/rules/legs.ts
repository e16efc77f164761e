import type { SpeedBand } from "../api/speeds";
import type { TravelMode } from "../api/users";
import { metresBetween, type Point } from "./geo";

// Every plan's distances and travel times come from here.

/** Stands in a road table for a leg that has an end far from any road. */
export const NO_ROAD = -1;

/** Legs along the roads. The one from point `a` to point `b` is at `a * points.length + b`. */
export interface RoadTable {
  points: readonly Point[];
  metres: ArrayLike<number>;
  seconds: ArrayLike<number>;
}

/** How someone gets about. Plain data, so that it can go to a thread or to the app. */
export interface Travel {
  travelMode: TravelMode;
  speeds: readonly SpeedBand[];
  /** Legs that it lacks are straight lines at `speeds`. */
  roads?: RoadTable | null;
}

/** In whole numbers. The way back may differ. */
export interface Leg {
  metres: number;
  seconds: number;
  onRoads: boolean;
}

export const pointKey = ({ lat, lon }: Point) => `${lat} ${lon}`;

export const distinctPoints = (points: readonly Point[]) => [
  ...new Map(points.map(({ lat, lon }) => [pointKey({ lat, lon }), { lat, lon }])).values(),
];

/** A team's table is asked about by each of its thousands of days. */
const rowsByTable = new WeakMap<RoadTable, Map<string, number>>();

function rowsIn(roads: RoadTable, points: readonly Point[]) {
  const rows = rowsByTable.get(roads) ?? new Map(roads.points.map((p, row) => [pointKey(p), row]));
  rowsByTable.set(roads, rows);
  return points.map((point) => rows.get(pointKey(point)) ?? NO_ROAD);
}

/** Finds the leg from one of these points to another, by their positions in the list. */
export function legsAmong({ speeds, roads }: Travel, points: readonly Point[]) {
  function straight(from: number, to: number): Leg {
    const metres = metresBetween(points[from], points[to]);
    return { metres, seconds: travelSeconds(metres, speeds), onRoads: false };
  }
  if (!roads) return straight;

  const rows = rowsIn(roads, points);
  return (from: number, to: number): Leg => {
    const at = rows[from] * roads.points.length + rows[to];
    return rows[from] === NO_ROAD || rows[to] === NO_ROAD || roads.metres[at] === NO_ROAD
      ? straight(from, to)
      : { metres: roads.metres[at], seconds: roads.seconds[at], onRoads: true };
  };
}

/**
 * A straight leg goes at the speed of the band that its length falls in, but never takes less time
 * than a shorter leg in a slower band would.
 */
export function travelSeconds(metres: number, speeds: readonly SpeedBand[]): number {
  let seconds = 0;
  for (let band = 0; band < speeds.length; band++) {
    const upTo = (speeds[band].upToKm ?? Infinity) * 1000;
    seconds = Math.max(seconds, (Math.min(metres, upTo) * 3.6) / speeds[band].kmh);
    if (metres <= upTo) break;
  }
  return Math.round(seconds);
}

export type DistanceBasis = "roads" | "mixed" | "straight";

export function basisOf(legs: readonly Leg[]): DistanceBasis {
  if (!legs.some(({ onRoads }) => onRoads)) return "straight";
  return legs.every(({ onRoads, metres }) => onRoads || metres === 0) ? "roads" : "mixed";
}

/** Of several days together. */
export function commonBasis(
  days: readonly { basis: DistanceBasis; metres: number }[],
): DistanceBasis {
  const bases = [
    ...new Set(
      days.flatMap(({ basis, metres }) => (metres > 0 || basis !== "straight" ? basis : [])),
    ),
  ];
  return bases.length > 1 ? "mixed" : (bases.at(0) ?? "straight");
}

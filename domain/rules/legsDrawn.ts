import type { StreetLines } from "../api/roads";
import type { Point } from "./geo";
import { pointKey } from "./legs";

const STEPS_A_DEGREE = 100_000;

export const legKey = (from: Point, to: Point) => `${pointKey(from)} ${pointKey(to)}`;

export function packLine(line: readonly Point[]): number[] {
  const steps = line
    .flatMap(({ lat, lon }) => [lat, lon])
    .map((d) => Math.round(d * STEPS_A_DEGREE));
  return steps.map((step, index) => step - (steps[index - 2] ?? 0));
}

function unpackLine(packed: readonly number[]): Point[] {
  const line = [];
  for (let [index, lat, lon] = [0, 0, 0]; index < packed.length; index += 2) {
    lat += packed[index];
    lon += packed[index + 1];
    line.push({ lat: lat / STEPS_A_DEGREE, lon: lon / STEPS_A_DEGREE });
  }
  return line;
}

/** The way through some points: along the streets where a leg has a line, and else straight. */
export const alongStreets = (points: readonly Point[], lines: StreetLines = {}): Point[] =>
  points.flatMap((point, index) =>
    index === 0 ? point : [...unpackLine(lines[legKey(points[index - 1], point)] ?? []), point],
  );

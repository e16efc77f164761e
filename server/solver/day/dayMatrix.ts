import { metresBetween } from "@shelftrail/domain/rules/geo";
import { travelSeconds } from "@shelftrail/domain/rules/legs";
import type { DayPlan } from "@shelftrail/domain/rules/schedule";
import {
  ANY_TIME,
  earliestStart,
  openingsOf,
  TOO_LATE,
  type Openings,
} from "@shelftrail/domain/rules/scheduleWindows";

/**
 * A day as numbers. Node 0 is where it starts and ends, and the stops are the nodes from 1 on.
 * The leg from `a` to `b` is at `a * size + b`, and between two stops it is the same both ways.
 */
export interface DayMatrix {
  size: number;
  metres: Int32Array;
  seconds: Int32Array;
  departure: number;
  visitSeconds: Int32Array;
  openings: Openings[];
}

/** One closed store outweighs any distance. */
export const CLOSED_COST = 1e10;

/** A set of stops is a number, with this bit for each. A route's 30 stops fit. */
export const bitOf = (stop: number) => 1 << (stop - 1);

export const stopsOf = ({ size }: DayMatrix) => Array.from({ length: size - 1 }, (_, i) => i + 1);

export function dayMatrix({
  start,
  startsAtFirstStop,
  startMin,
  speeds,
  stops,
}: DayPlan): DayMatrix {
  const points = [start, ...stops];
  const size = points.length;
  const departure = startMin * 60;
  // A route ends at its last stop, so the legs back to node 0 stay at nothing.
  const metres = new Int32Array(size * size);
  for (let from = startsAtFirstStop ? 1 : 0; from < size; from++) {
    for (let to = 1; to < size; to++)
      metres[from * size + to] = metresBetween(points[from], points[to]);
  }
  // A store that is closed in every order has no say in the order.
  const inPlay = (openings: Openings) =>
    earliestStart(openings, departure) === TOO_LATE ? ANY_TIME : openings;
  return {
    size,
    metres,
    seconds: metres.map((leg) => travelSeconds(leg, speeds)),
    departure,
    visitSeconds: Int32Array.of(0, ...stops.map((stop) => stop.plannedMin * 60)),
    openings: [
      ANY_TIME,
      ...stops.map((stop) => openingsOf(stop.windows, stop.plannedMin)).map(inPlay),
    ],
  };
}

/** Metres, plus `CLOSED_COST` for each stop that would be closed. */
export function costOf(day: DayMatrix, stops: Iterable<number>): number {
  let cost = 0;
  let at = 0;
  let now = day.departure;
  for (const stop of stops) {
    const arrival = now + day.seconds[at * day.size + stop];
    const start = earliestStart(day.openings[stop], arrival);
    cost += day.metres[at * day.size + stop] + (start === TOO_LATE ? CLOSED_COST : 0);
    now = Math.max(start, arrival) + day.visitSeconds[stop];
    at = stop;
  }
  return cost + day.metres[at * day.size];
}

export function nearestNeighbour(day: DayMatrix): number[] {
  const { size, metres } = day;
  const left = stopsOf(day);
  const stops: number[] = [];
  while (left.length > 0) {
    const legs = left.map((stop) => metres[(stops.at(-1) ?? 0) * size + stop]);
    stops.push(...left.splice(legs.indexOf(Math.min(...legs)), 1));
  }
  return stops;
}

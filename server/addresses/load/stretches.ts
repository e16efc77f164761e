import { metresBetween } from "@shelftrail/domain/rules/geo";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import type { AddressPoint } from "./addressPoint";

/** About 220 m. Points in touching squares are on one stretch. */
const SQUARE_DEGREES = 0.002;
const SQUARES_A_ROW = 400_000;
const NEIGHBOURS = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((col) => row * SQUARES_A_ROW + col));

const LONGEST_GAP_M = 1500;
const SAME_DOOR_M = 60;

export type Door = AddressPoint & { number: number };

const byNumber = (points: readonly AddressPoint[]) =>
  points
    .filter((point): point is Door => point.number !== null)
    .sort((a, b) => a.number - b.number);

const squareOf = ({ lat, lon }: AddressPoint) =>
  Math.floor(lat / SQUARE_DEGREES) * SQUARES_A_ROW + Math.floor(lon / SQUARE_DEGREES);

/** Whether the numbers go on across a gap, such as a park, at the pace of a metre each. */
function numberingContinues(a: Door, b: Door) {
  const metres = metresBetween(a, b);
  const step = b.number - a.number;
  return metres < LONGEST_GAP_M && metres < 1.5 * step + 50 && metres > step / 2;
}

/** Splits the points of one name into the separate streets that bear it. */
export function splitIntoStretches(points: readonly AddressPoint[]): AddressPoint[][] {
  const joinedTo = new Map(points.map((point) => [squareOf(point), squareOf(point)]));
  function rootOf(square: number) {
    let root = square;
    while (joinedTo.get(root) !== root) root = joinedTo.get(root) ?? root;
    joinedTo.set(square, root);
    return root;
  }
  const join = (a: number, b: number) => joinedTo.set(rootOf(b), rootOf(a));

  for (const square of joinedTo.keys()) {
    for (const step of NEIGHBOURS) if (joinedTo.has(square + step)) join(square, square + step);
  }
  byNumber(points).forEach((door, i, doors) => {
    if (i > 0 && numberingContinues(doors[i - 1], door))
      join(squareOf(doors[i - 1]), squareOf(door));
  });
  return [...groupBy(points, (point) => rootOf(squareOf(point))).values()];
}

/** A stretch's doors by rising number. The flats of one building count once. */
export function doorsOf(stretch: readonly AddressPoint[]): Door[] {
  return [...groupBy(byNumber(stretch), (door) => door.number).values()].flatMap(distinctSpots);
}

const SPOTS_COMPARED = 50;

/** Leaves out each point that lies on top of an earlier one. */
export function distinctSpots<P extends AddressPoint>(points: readonly P[]): P[] {
  const kept: P[] = [];
  for (const point of points) {
    const recent = kept.slice(-SPOTS_COMPARED);
    if (!recent.some((other) => metresBetween(point, other) < SAME_DOOR_M)) kept.push(point);
  }
  return kept;
}

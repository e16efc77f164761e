import { metresBetween, type Point } from "@shelftrail/domain/rules/geo";

/** Infinity when there are no points to be near to. */
export const kmFrom = (near: readonly Point[], point: Point) =>
  Math.min(...near.map((each) => metresBetween(each, point))) / 1000;

/** How far from its stores a company may be expected to have another. */
export const HOME_RANGE_KM = 150;

/** A tie-breaker within a city, and as much as a wrong word across a continent. */
export const distanceCost = (near: readonly Point[], point: Point) =>
  near.length === 0 ? 0 : 0.17 * Math.log2(1 + kmFrom(near, point) / 30);

import type { Point } from "@shelftrail/domain/rules/geo";

/** A row of the index: one connected stretch of a street or, if `shop` is filled, a shop on it. */
export interface Place extends Point {
  shop: string;
  street: string;
  city: string;
  region: string;
  /** Each with the street's middle within it. The one that holds most of the street is first. */
  districts: (Point & { name: string })[];
  /** Their keys, with spaces between. */
  postcodes: string;
  /** How many rows of the source it stands for: a measure of its size. */
  points: number;
  firstNumber: number | null;
}

export const MILLIONTHS = 1e6;

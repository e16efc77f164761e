import type { Point } from "@shelftrail/domain/rules/geo";
import { legsAmong, type Leg, type Travel } from "@shelftrail/domain/rules/legs";

/** The place that is no distance from any other: where every day ends, and starts without a home. */
export const ANYWHERE = 0;
const REMEMBERED_METRES = 50_000;

type Rows = (Int32Array | undefined)[];

/** The legs of one way of travelling, remembered as the search asks. Place `n` is point `n - 1`. */
export class LegTable {
  private readonly find: (from: number, to: number) => Leg;
  private readonly outwards: Rows;
  private readonly inwards: Rows;
  /** A straight leg's seconds follow from its metres. */
  private readonly secondsByMetres: Int32Array;

  /** Straight lines are as long either way and in every mode, so all tables share their `straight` rows. */
  constructor(
    travel: Travel,
    private readonly points: readonly Point[],
    straight: Rows,
  ) {
    this.find = legsAmong(travel, points);
    this.outwards = travel.roads ? rowsFor(points) : straight;
    this.inwards = travel.roads ? rowsFor(points) : straight;
    this.secondsByMetres = new Int32Array(travel.roads ? 0 : REMEMBERED_METRES);
  }

  /** By the place gone to. */
  metresFrom(place: number): Int32Array {
    return (this.outwards[place] ??= this.row(place, true));
  }

  /** By the place come from. */
  metresTo(place: number): Int32Array {
    return (this.inwards[place] ??= this.row(place, false));
  }

  metres(from: number, to: number): number {
    const row = this.inwards[to];
    if (row) return row[from];
    return from === ANYWHERE ? 0 : this.find(from - 1, to - 1).metres;
  }

  /** Of the leg that has these `metres`. */
  seconds(from: number, to: number, metres: number): number {
    if (from === ANYWHERE || to === ANYWHERE) return 0;
    if (metres >= this.secondsByMetres.length) return this.find(from - 1, to - 1).seconds;
    return (this.secondsByMetres[metres] ||= this.find(from - 1, to - 1).seconds);
  }

  private row(place: number, outwards: boolean): Int32Array {
    const row = new Int32Array(this.points.length + 1);
    for (let other = 0; other < this.points.length; other++)
      row[other + 1] = (
        outwards ? this.find(place - 1, other) : this.find(other, place - 1)
      ).metres;
    return row;
  }
}

export const rowsFor = (points: readonly Point[]): Rows =>
  Array.from({ length: points.length + 1 });

import type { Point } from "@shelftrail/domain/rules/geo";
import type pg from "pg";
import { statement } from "../../db/transaction";
import { ask } from "../search/ask";
import { readQuery } from "../search/query";
import { findTowns } from "../search/towns";

/** What the list of the world's towns can tell about a position. */
export interface Gazetteer {
  /** Every town that a text may name. It is `certain` if the text is just that town, with or without its region. */
  townsIn(text: string): Promise<(Point & { certain: boolean })[]>;
  /** Each whole degree of latitude and longitude that has a town around it. */
  inhabitedDegrees(): Promise<Point[]>;
}

const selectDegrees = statement<Point>(
  "select distinct round(lat) as lat, round(lon) as lon from address_towns",
);

export function gazetteer(pool: pg.Pool, townsLoaded: () => Promise<void>): Gazetteer {
  let degrees: Point[] | undefined;
  return {
    async townsIn(text) {
      await townsLoaded();
      // The space says that the last word is finished.
      const mentions = await findTowns(pool, readQuery(`${text} `), [], { loosely: false });
      return mentions.map(({ town: { lat, lon }, alone }) => ({ lat, lon, certain: alone }));
    },
    async inhabitedDegrees() {
      await townsLoaded();
      return (degrees ??= await ask(pool, selectDegrees, []));
    },
  };
}

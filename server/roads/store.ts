import type { TravelMode } from "@shelftrail/domain/api/users";
import type { Point } from "@shelftrail/domain/rules/geo";
import type { RoadTable } from "@shelftrail/domain/rules/legs";
import type { Tx } from "../db/transaction";
import { isWithin, type NetworkName, type Streets } from "./graph";
import { pathBetween } from "./search/path";
import { Router } from "./search/router";
import { emptyTable, fillTable, takeTurns } from "./search/table";
import { readPart, storedRegions, type StoredRegion } from "./storedRegions";

export interface Roads {
  /** With no traffic. Null if none of the points is on a map. */
  table(points: readonly Point[], mode: TravelMode): Promise<RoadTable | null>;
  /** The line from each point to the next, or null where no road leads there. */
  path(points: readonly Point[], mode: TravelMode): Promise<(Point[] | null)[]>;
}

const NETWORK_OF: Record<TravelMode, NetworkName> = {
  car: "car",
  motorcycle: "motorcycle",
  walk: "foot",
  transit: "foot",
};

/** More than the farthest that a point may be from its road. */
const MARGIN_DEGREES = 0.02;

const covers =
  ({ box: { south, west, north, east } }: StoredRegion) =>
  (point: Point) =>
    isWithin(
      {
        south: south - MARGIN_DEGREES,
        west: west - MARGIN_DEGREES,
        north: north + MARGIN_DEGREES,
        east: east + MARGIN_DEGREES,
      },
      point,
    );

// A process reads each part of a region when it is first needed, and keeps it while the region is there.
const streets = new Map<string, Promise<Streets>>();
const routers: Record<NetworkName, Map<string, Promise<Router>>> = {
  car: new Map(),
  motorcycle: new Map(),
  foot: new Map(),
};

function kept<Value>(cache: Map<string, Promise<Value>>, id: string, read: () => Promise<Value>) {
  const value = cache.get(id) ?? read();
  if (!cache.has(id)) value.catch(() => cache.delete(id));
  cache.set(id, value);
  return value;
}

const routerOf = (tx: Tx, region: StoredRegion, mode: TravelMode) =>
  kept(routers[NETWORK_OF[mode]], region.id, async () => {
    const shared = await kept(streets, region.id, () => readPart(tx, region, "streets"));
    return new Router(shared, await readPart(tx, region, NETWORK_OF[mode]));
  });

/** The maps as they now stand, or null if there is none. Use it only while the transaction is open. */
export async function roadsOf(tx: Tx): Promise<Roads | null> {
  const regions = await storedRegions(tx);
  const ids = regions.map(({ id }) => id);
  for (const cache of [streets, ...Object.values(routers)]) {
    for (const id of cache.keys()) if (!ids.includes(id)) cache.delete(id);
  }
  if (regions.length === 0) return null;

  return {
    async table(points, mode) {
      const near = regions.filter((region) => points.some(covers(region)));
      if (near.length === 0) return null;
      const table = emptyTable(points);
      for (const region of near) await fillTable(await routerOf(tx, region, mode), table);
      return table;
    },

    async path(points, mode) {
      const lines: (Point[] | null)[] = [];
      for (const [leg, end] of points.slice(1).entries()) {
        lines.push(null);
        for (const region of regions.filter((each) => [points[leg], end].every(covers(each))))
          lines[leg] ??= pathBetween(await routerOf(tx, region, mode), points[leg], end);
        await takeTurns();
      }
      return lines;
    },
  };
}

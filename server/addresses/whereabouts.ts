import type { Point } from "@shelftrail/domain/rules/geo";
import { statement } from "../db/transaction";
import type { Transact } from "../http/handler";
import type { AddressSearch } from "./addressSearch";

// Ids are random, so the first by id are a fair sample.
const storeClusters = statement<Point>(`
  select avg(lat) as lat, avg(lon) as lon from (select lat, lon from stores order by id limit 200) sample
  group by round(lat), round(lon) order by count(*) desc, 1 limit 8`);

const townsOfZones = new WeakMap<AddressSearch, Map<string, Point[]>>();

/** The city that names a time zone, or none. */
async function cityOfZone(search: AddressSearch, timezone: string): Promise<Point[]> {
  const known = townsOfZones.get(search) ?? new Map<string, Point[]>();
  townsOfZones.set(search, known);
  if (!known.has(timezone)) {
    const hits = await search.findAddresses(timezone.split("/").slice(1).at(-1) ?? "", []);
    known.set(timezone, hits.filter((hit) => hit.precision === "town").slice(0, 1));
  }
  return known.get(timezone) ?? [];
}

/** Where a company works: around its stores or, until it has one, the city that names its time zone. */
export async function whereabouts(
  transact: Transact,
  search: AddressSearch,
  timezone: string,
): Promise<Point[]> {
  const clusters = await transact((tx) => tx.run(storeClusters));
  return clusters.length > 0 ? clusters : cityOfZone(search, timezone);
}

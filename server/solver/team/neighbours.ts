import { ANYWHERE } from "./legTable";
import type { Model } from "./model";
import type { Worker } from "./tour";

const NEAR_SITES = 64;
const NEAR_WORKERS = 6;

/** Tells each store that needs visits which others are near, and who starts or works nearby. */
export function findNeighbours({ workers, sites }: Model): void {
  const inPlay = [...sites.values()].filter(({ visits }) => visits.length > 0);
  const starting = placesOf(workers, ({ tours }) => tours.map(({ origin }) => origin));
  const passing = placesOf(workers, ({ tours }) =>
    tours.flatMap(({ visits }) => visits.flatMap(({ kept, place }) => (kept ? place : []))),
  );
  for (const site of inPlay) {
    // What is near hardly depends on how one travels.
    const metres = workers[0].legs.metresTo(site.place);
    const distance = ({ places }: { places: number[] }) =>
      places.reduce((least, place) => Math.min(least, metres[place]), Infinity);
    const homes = nearest(starting, NEAR_WORKERS, distance);
    const near = [...nearest(passing, 2 * NEAR_WORKERS, distance), ...homes];
    site.nearWorkers = [...new Set(near.map(({ worker }) => worker))];
    site.remoteness = homes.length > 0 ? distance(homes[0]) : 0;
    site.nearSites = nearest(inPlay, NEAR_SITES, (other) =>
      other === site ? -1 : metres[other.place],
    );
  }
}

const placesOf = (workers: Worker[], find: (worker: Worker) => number[]) =>
  workers
    .map((worker) => ({ worker, places: [...new Set(find(worker))].filter((p) => p !== ANYWHERE) }))
    .filter(({ places }) => places.length > 0);

/** Nearest first. Few items enter a short sorted list, so this is far quicker than sorting all. */
export function nearest<Item>(
  items: readonly Item[],
  count: number,
  metres: (item: Item) => number,
) {
  const found: { item: Item; distance: number }[] = [];
  for (const item of items) {
    const distance = metres(item);
    if (found.length === count && distance >= found[count - 1].distance) continue;
    let at = Math.min(found.length, count - 1);
    for (; at > 0 && found[at - 1].distance > distance; at--) found[at] = found[at - 1];
    found[at] = { item, distance };
  }
  return found.map(({ item }) => item);
}

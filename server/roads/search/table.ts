import { setImmediate as letOthersRun } from "node:timers/promises";
import { metresBetween, type Point } from "@shelftrail/domain/rules/geo";
import { NO_ROAD } from "@shelftrail/domain/rules/legs";
import { intList, NumberList } from "../graph";
import type { Place } from "./places";
import type { Router } from "./router";

const SLICE_MS = 4;
/** A pin is usually in the middle of its building, and this far from the street costs no travel. */
const FORECOURT_M = 100;
const OFF_ROAD_MS_A_METRE = 400;

let sliceStart = 0;

/** Await it between searches, so that other requests are served. */
export async function takeTurns() {
  if (performance.now() - sliceStart < SLICE_MS) return;
  await letOthersRun();
  sliceStart = performance.now();
}

/** For each node, the places that are reached downhill from it. Its entries lie side by side. */
async function bucketsOf(router: Router, places: readonly (Place | null)[]) {
  const bucketOf = new Map<number, number>();
  const [buckets, targets] = [intList(), intList()];
  const figures = new NumberList<Float64Array>(Float64Array);
  for (const [target, place] of places.entries()) {
    if (!place) continue;
    const { nodes, costs, ms, cm } = router.climb(place, false);
    for (let i = 0; i < nodes.length; i++) {
      if (!bucketOf.has(nodes[i])) bucketOf.set(nodes[i], bucketOf.size);
      buckets.push(bucketOf.get(nodes[i]) ?? 0);
      targets.push(target);
      figures.push(costs[i]);
      figures.push(ms[i]);
      figures.push(cm[i]);
    }
    await takeTurns();
  }

  const first = new Int32Array(bucketOf.size + 1);
  for (const bucket of buckets.all) first[bucket + 1] += 1;
  for (let bucket = 0; bucket < bucketOf.size; bucket++) first[bucket + 1] += first[bucket];
  const next = first.slice();
  const target = new Int32Array(buckets.length);
  const [cost, ms, cm] = [0, 1, 2].map(() => new Float64Array(buckets.length));
  for (let entry = 0; entry < buckets.length; entry++) {
    const at = next[buckets.values[entry]]++;
    target[at] = targets.values[entry];
    cost[at] = figures.values[3 * entry];
    ms[at] = figures.values[3 * entry + 1];
    cm[at] = figures.values[3 * entry + 2];
  }
  return { bucketOf, first, target, cost, ms, cm };
}

type Buckets = Awaited<ReturnType<typeof bucketsOf>>;
/** For each target: its best route so far, and the entries of bucket and climb at that route's top. */
type Best = Record<"cost" | "ms" | "cm", Float64Array> & Record<"down" | "up", Int32Array>;

/** A best route climbs from its start and descends to its end, so the two searches meet at its top. */
function meet(router: Router, from: Place, buckets: Buckets, best: Best) {
  const climb = router.climb(from, true);
  const { bucketOf, first, target, cost } = buckets;
  const { cost: least, down, up } = best;
  least.fill(Infinity);
  for (let i = 0; i < climb.nodes.length; i++) {
    const bucket = bucketOf.get(climb.nodes[i]);
    if (bucket === undefined) continue;
    const climbed = climb.costs[i];
    for (let at = first[bucket], end = first[bucket + 1]; at < end; at++) {
      const to = target[at];
      const total = climbed + cost[at];
      if (total >= least[to]) continue;
      least[to] = total;
      down[to] = at;
      up[to] = i;
    }
  }
  for (let to = 0; to < least.length; to++) {
    if (least[to] === Infinity) continue;
    best.ms[to] = climb.ms[up[to]] + buckets.ms[down[to]];
    best.cm[to] = climb.cm[up[to]] + buckets.cm[down[to]];
  }
}

export interface Table {
  points: readonly Point[];
  metres: Int32Array;
  seconds: Int32Array;
}

function writeRow(
  router: Router,
  places: readonly (Place | null)[],
  row: number,
  best: Best,
  table: Table,
) {
  const { points, metres, seconds } = table;
  const from = places[row];
  for (let column = 0; from && column < places.length; column++) {
    const to = places[column];
    const cell = row * places.length + column;
    if (!to || metres[cell] !== NO_ROAD) continue;
    const arc = router.arcBetween(from, to);
    const part = Math.abs(to.share - from.share);
    const isDirect = arc !== undefined && router.network.arcCost[arc] * part <= best.cost[column];
    if (!isDirect && best.cost[column] === Infinity) continue;

    const cm = isDirect ? router.streets.centimetres[from.segment] * part : best.cm[column];
    const ms = isDirect ? router.network.arcMs[arc] * part : best.ms[column];
    let aside = Math.max(0, from.asideM - FORECOURT_M) + Math.max(0, to.asideM - FORECOURT_M);
    // Neighbours far from the street do not walk out to it and back.
    if (aside > 0) aside = Math.min(aside, metresBetween(points[row], points[column]));
    metres[cell] = Math.round(cm / 100 + aside);
    seconds[cell] = Math.round((ms + aside * OFF_ROAD_MS_A_METRE) / 1000);
  }
}

/** Fills in those legs of a table that it lacks and that this router's roads give. */
export async function fillTable(router: Router, table: Table) {
  const places: (Place | null)[] = [];
  for (const point of table.points) {
    places.push(router.placeOf(point));
    await takeTurns();
  }
  const buckets = await bucketsOf(router, places);
  const [cost, ms, cm] = [0, 1, 2].map(() => new Float64Array(places.length));
  const [down, up] = [0, 1].map(() => new Int32Array(places.length));
  const best = { cost, ms, cm, down, up };
  for (const [row, from] of places.entries()) {
    if (!from) continue;
    meet(router, from, buckets, best);
    writeRow(router, places, row, best, table);
    await takeTurns();
  }
}

export function emptyTable(points: readonly Point[]): Table {
  const cells = () => new Int32Array(points.length ** 2).fill(NO_ROAD);
  return { points, metres: cells(), seconds: cells() };
}

import Flatbush from "flatbush";
import { intList, UNITS_A_DEGREE, type Box, type Streets } from "../graph";
import { tooLarge, type RoadMap, type Way } from "../osm/readMap";
import { cornerSpan } from "../search/places";

const MOST_SEGMENTS = 1_500_000;

/** Cuts the ways into segments, wherever they meet, end, leave the map or pass a barrier. */
export function cutIntoStreets(map: RoadMap) {
  const { ways, refs, barriers } = map;
  const passes = new Uint8Array(map.lats.length);
  for (const node of refs) if (node >= 0 && passes[node] < 2) passes[node] += 1;
  for (const node of barriers.keys()) passes[node] = 2;

  const junctionAt = new Map<number, number>();
  const [junctionOf, firstCorner, lats, lons] = [intList(), intList(), intList(), intList()];
  const wayOf: Way[] = [];

  function addSegment(way: Way, first: number, last: number) {
    for (const node of [refs[first], refs[last]]) {
      if (!junctionAt.has(node)) junctionAt.set(node, junctionAt.size);
      junctionOf.push(junctionAt.get(node) ?? 0);
    }
    firstCorner.push(lats.length);
    for (let at = first; at <= last; at++) {
      lats.push(map.lats[refs[at]]);
      lons.push(map.lons[refs[at]]);
    }
    if (wayOf.push(way) > MOST_SEGMENTS) throw tooLarge(MOST_SEGMENTS, "stretches of road");
  }

  for (const way of ways) {
    let first = way.start;
    for (let at = first + 1; at < way.end; at++) {
      if (refs[at] < 0 || refs[first] < 0) first = at;
      else if (passes[refs[at]] > 1 || at + 1 === way.end || refs[at + 1] < 0) {
        addSegment(way, first, at);
        first = at;
      }
    }
  }
  if (wayOf.length === 0) throw new Error("It has no roads, or none inside the box.");
  firstCorner.push(lats.length);

  const corners = { firstCorner: firstCorner.all, lats: lats.all, lons: lons.all };
  const index = new Flatbush(wayOf.length, 16, Int32Array);
  const centimetres = new Int32Array(wayOf.length).map((_, segment) => {
    const [first, end] = corners.firstCorner.subarray(segment);
    const [ys, xs] = [corners.lats.subarray(first, end), corners.lons.subarray(first, end)];
    index.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
    let metres = 0;
    for (let corner = first; corner < end - 1; corner++) metres += cornerSpan(corners, corner);
    return Math.round(metres * 100);
  });
  index.finish();
  const packed = new Int32Array(Math.ceil(index.data.byteLength / 4));
  new Uint8Array(packed.buffer).set(new Uint8Array(index.data));

  const streets: Streets = { ...corners, junctionOf: junctionOf.all, centimetres, index: packed };
  const [west, south, east, north] = [index.minX, index.minY, index.maxX, index.maxY].map(
    (units) => units / UNITS_A_DEGREE,
  );
  const box: Box = { west, south, east, north };
  return { streets, box, wayOf, junctionAt, barriers, restrictions: map.restrictions };
}

export type CutMap = ReturnType<typeof cutIntoStreets>;

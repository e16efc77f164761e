import type { OsmElement, OsmRelation, Tags } from "../../addresses/formats/osmElements";
import {
  intList,
  isWithin,
  NETWORKS,
  NumberList,
  UNITS_A_DEGREE,
  type Box,
  type NetworkName,
} from "../graph";
import { wayUse, type WayUse } from "./rules";

const MOST_WAYS = 500_000;
const MOST_NODES = 30_000_000;

export interface Way {
  id: number;
  uses: Record<NetworkName, WayUse | null>;
  /** Its nodes in `RoadMap.refs`. */
  start: number;
  end: number;
}

export const tooLarge = (most: number, what: string) =>
  new Error(
    `It has more than ${most.toLocaleString("en-US")} ${what}. Choose a part of it with --box=WEST,SOUTH,EAST,NORTH.`,
  );

/** Nodes by their place in the order of ids. */
class Nodes {
  private readonly ids = new NumberList<Float64Array>(Float64Array);
  readonly lats = intList();
  readonly lons = intList();
  private isSorted = true;

  add(id: number, lat: number, lon: number) {
    if (this.ids.length === MOST_NODES) throw tooLarge(MOST_NODES, "points");
    this.isSorted &&= !(id < this.ids.values[this.ids.length - 1]);
    this.ids.push(id);
    this.lats.push(Math.round(lat * UNITS_A_DEGREE));
    this.lons.push(Math.round(lon * UNITS_A_DEGREE));
  }

  /** -1 for a node outside the file or the box. */
  placeOf(id: number) {
    if (!this.isSorted) this.sort();
    const { values, length } = this.ids;
    let [low, high] = [0, length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (values[middle] < id) low = middle + 1;
      else high = middle;
    }
    return low < length && values[low] === id ? low : -1;
  }

  private sort() {
    const ids = this.ids.all;
    const order = Int32Array.from(ids.keys()).sort((a, b) => ids[a] - ids[b]);
    for (const { values } of [this.ids, this.lats, this.lons])
      values.set(Float64Array.from(order, (from) => values[from]));
    this.isSorted = true;
  }
}

/** The ways that anyone may use, in one pass over a map's elements. */
export async function readMap(
  blocks: AsyncIterable<OsmElement[]> | Iterable<OsmElement[]>,
  box?: Box,
) {
  const nodes = new Nodes();
  const nodeIds = new NumberList<Float64Array>(Float64Array);
  const ways: Way[] = [];
  const barriers: [number, Tags][] = [];
  const restrictions: OsmRelation[] = [];
  const usesOfTags = new Map<string, Way["uses"]>();

  function addWay(id: number, refs: readonly number[], tags: Tags) {
    // An extract lists its nodes before its ways.
    if (box && refs.every((ref) => nodes.placeOf(ref) < 0)) return;
    const key = JSON.stringify(tags);
    const uses = usesOfTags.get(key) ?? {
      car: wayUse(tags, "car"),
      motorcycle: wayUse(tags, "motorcycle"),
      foot: wayUse(tags, "foot"),
    };
    usesOfTags.set(key, uses);
    if (!NETWORKS.some((network) => uses[network])) return;
    if (ways.length === MOST_WAYS) throw tooLarge(MOST_WAYS, "roads and paths");
    if (nodeIds.length > MOST_NODES) throw tooLarge(MOST_NODES, "points");
    const start = nodeIds.extend(refs.length);
    nodeIds.values.set(refs, start);
    ways.push({ id, uses, start, end: nodeIds.length });
  }

  for await (const block of blocks) {
    for (const element of block) {
      const { tags } = element;
      if (element.type === "node" && (!box || isWithin(box, element))) {
        nodes.add(element.id, element.lat, element.lon);
        if (tags?.barrier) barriers.push([element.id, tags]);
      } else if (element.type === "way" && (tags?.highway || tags?.route === "ferry")) {
        addWay(element.id, element.refs, tags);
      } else if (element.type === "relation" && tags?.type?.startsWith("restriction")) {
        restrictions.push(element);
      }
    }
  }

  const refs = new Int32Array(nodeIds.length).map((_, i) => nodes.placeOf(nodeIds.values[i]));
  return {
    ways,
    refs,
    lats: nodes.lats.all,
    lons: nodes.lons.all,
    barriers: new Map(barriers.map(([id, tags]) => [nodes.placeOf(id), tags])),
    /** A member that is a node goes by its place, as in `refs`. */
    restrictions: restrictions.map(({ tags = {}, members }) => ({
      tags,
      members: members.map((member) =>
        member.type === "node" ? { ...member, ref: nodes.placeOf(member.ref) } : member,
      ),
    })),
  };
}

export type RoadMap = Awaited<ReturnType<typeof readMap>>;

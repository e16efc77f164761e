import { CM, COST, EDGE, intList, MS, NODE, VIA, type Network, type NetworkName } from "../graph";
import type { Way } from "../osm/readMap";
import { blocks } from "../osm/rules";
import { strongComponents } from "./components";
import { turnRules } from "./restrictions";
import type { CutMap } from "./streets";

/** A network before its shortcuts. Node `n` leaves by the edges from `first[n]` to `first[n + 1]`. */
export type PlainGraph = Pick<Network, "arcCost" | "arcMs" | "stoppable" | "turns"> & {
  first: Int32Array;
  edges: Int32Array;
};

/** Fewer nodes than this, cut off from the rest, are a car park or a flaw of the map rather than a town. */
const SMALLEST_TOWN = 1000;
const MS_A_CM_AT_1_KMH = 36;
const LONGEST_ARC_MS = 100_000_000;

function timeArcs({ streets: { centimetres }, wayOf }: CutMap, network: NetworkName) {
  const crossings = new Map<Way, number>();
  for (const [segment, way] of wayOf.entries()) {
    if (way.uses[network]?.seconds)
      crossings.set(way, (crossings.get(way) ?? 0) + centimetres[segment]);
  }
  const arcMs = new Int32Array(2 * wayOf.length);
  const arcCost = arcMs.map((_, arc) => {
    const [way, length] = [wayOf[arc >> 1], centimetres[arc >> 1]];
    const use = way.uses[network];
    if (!use?.kmh[arc & 1]) return 0;
    const ms = use.seconds
      ? (1000 * use.seconds * length) / (crossings.get(way) || 1)
      : (length * MS_A_CM_AT_1_KMH) / use.kmh[arc & 1];
    arcMs[arc] = Math.round(Math.min(ms, LONGEST_ARC_MS));
    return Math.max(1, Math.round(arcMs[arc] * use.dislike));
  });
  return { arcMs, arcCost };
}

/** The segments from which one can both reach a town's other roads and come back. */
function stoppableSegments(
  first: Int32Array,
  edges: Int32Array,
  { wayOf }: CutMap,
  network: NetworkName,
) {
  const { componentOf, sizes } = strongComponents(first, edges);
  const enough = Math.min(
    SMALLEST_TOWN,
    sizes.reduce((most, size) => Math.max(most, size), 0),
  );
  const stoppable = new Int32Array(wayOf.length);
  for (const [node, component] of componentOf.entries()) {
    for (
      let edge = first[node];
      sizes[component] >= enough && edge < first[node + 1];
      edge += EDGE
    ) {
      const segment = ~edges[edge + VIA] >> 1;
      if (componentOf[edges[edge + NODE]] === component && wayOf[segment].uses[network]?.stoppable)
        stoppable[segment] = 1;
    }
  }
  return stoppable;
}

export function plainGraph(map: CutMap, network: NetworkName): PlainGraph {
  const { streets, junctionAt, barriers } = map;
  const { junctionOf, centimetres } = streets;
  const { arcMs, arcCost } = timeArcs(map, network);
  const rules = turnRules(map, network, (arc) => arcCost[arc] > 0);
  const barred = new Set(
    [...barriers].flatMap(([node, tags]) => (blocks(tags, network) ? junctionAt.get(node) : [])),
  );

  const junctions = junctionAt.size;
  const lastArcFrom = new Int32Array(junctions).fill(-1);
  const earlierArc = junctionOf.map((junction, arc) => {
    const earlier = lastArcFrom[junction];
    if (arcCost[arc] > 0) lastArcFrom[junction] = arc;
    return earlier;
  });

  /** For each copy of a junction, the arcs by which it is reached. */
  const histories: number[][] = [];
  const copies = new Map<string, number>();
  function nodeAfter(history: readonly number[], arc: number) {
    const junction = junctionOf[arc ^ 1];
    const came = barred.has(junction) ? [arc] : rules.remembered(history, arc);
    if (!came) return junction;
    const copy = copies.get(came.join()) ?? junctions + histories.push(came) - 1;
    copies.set(came.join(), copy);
    return copy;
  }

  const [first, edges, turns] = [intList(), intList(), intList()];
  for (let node = 0; node < junctions + histories.length; node++) {
    first.push(edges.length);
    const history = node < junctions ? [] : histories[node - junctions];
    const back = history.length > 0 ? history[history.length - 1] ^ 1 : -1;
    const junction = back < 0 ? node : junctionOf[back];
    for (let arc = lastArcFrom[junction]; arc >= 0; arc = earlierArc[arc]) {
      if (barred.has(junction) ? arc !== back : !rules.allows(history, arc)) continue;
      const next = nodeAfter(history, arc);
      const edge = edges.extend(EDGE);
      edges.values[edge + NODE] = next;
      edges.values[edge + COST] = arcCost[arc];
      edges.values[edge + MS] = arcMs[arc];
      edges.values[edge + CM] = centimetres[arc >> 1];
      edges.values[edge + VIA] = ~arc;
      if (Math.max(node, next) >= junctions)
        for (const value of [arc, node, nodeAfter([], arc)]) turns.push(value);
    }
  }
  first.push(edges.length);

  const stoppable = stoppableSegments(first.all, edges.all, map, network);
  return { arcCost, arcMs, stoppable, turns: turns.all, first: first.all, edges: edges.all };
}

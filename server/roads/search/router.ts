import FlatQueue from "flatqueue";
import { CM, COST, EDGE, MS, NODE, type Network, type Streets } from "../graph";
import { placeFinder, type Place } from "./places";

/** The nodes that a search settled on its way up the hierarchy, and what it took to reach each. */
interface Climb {
  nodes: number[];
  costs: number[];
  ms: number[];
  cm: number[];
  /** The position of the node before it in these lists, and the edge between; or -1 and the arc of the place. */
  parents: number[];
  edges: number[];
}

/** How far along an arc a place is. */
export const shareOn = (arc: number, { share }: Place) => (arc & 1 ? 1 - share : share);

/** Searches one network. Each search runs to its end at once, so all share the same working arrays. */
export class Router {
  readonly placeOf: ReturnType<typeof placeFinder>;
  private readonly queue = new FlatQueue<number>();
  private readonly costs: Float64Array;
  private readonly parents: Int32Array;
  private readonly edges: Int32Array;
  /** For arcs that reach a copy of their junction, or also leave copies. */
  private readonly heads = new Map<number, number>();
  private readonly tails = new Map<number, number[]>();

  constructor(
    readonly streets: Streets,
    readonly network: Network,
  ) {
    const { firstOut, stoppable, turns } = network;
    this.placeOf = placeFinder(streets, stoppable);
    this.costs = new Float64Array(firstOut.length).fill(Infinity);
    this.parents = new Int32Array(firstOut.length);
    this.edges = new Int32Array(firstOut.length);
    for (let at = 0; at < turns.length; at += 3) {
      const [arc, tail, head] = turns.subarray(at);
      this.heads.set(arc, head);
      this.tails.set(arc, [...(this.tails.get(arc) ?? []), tail]);
    }
  }

  /** The arc that leads straight from one place to another on the same segment, if one does. */
  arcBetween(from: Place, to: Place) {
    if (from.segment !== to.segment) return undefined;
    return [2 * from.segment, 2 * from.segment + 1].find(
      (arc) => this.network.arcCost[arc] > 0 && shareOn(arc, from) <= shareOn(arc, to),
    );
  }

  /** Upward from a place when `leaving` it, or else against the traffic toward it. */
  climb(place: Place, leaving: boolean): Climb {
    const { network, streets, queue, costs, parents, edges } = this;
    const [first, upward] = leaving
      ? [network.firstOut, network.edgesOut]
      : [network.firstIn, network.edgesIn];
    const [firstDown, downward] = leaving
      ? [network.firstIn, network.edgesIn]
      : [network.firstOut, network.edgesOut];
    const partOf = (arc: number) => (leaving ? 1 - shareOn(arc, place) : shareOn(arc, place));
    const reached: number[] = [];
    function reach(node: number, cost: number, parent: number, edge: number) {
      if (cost >= costs[node]) return;
      reached.push(node);
      costs[node] = cost;
      parents[node] = parent;
      edges[node] = edge;
      queue.push(node, cost);
    }

    for (const arc of [2 * place.segment, 2 * place.segment + 1]) {
      // A place on a junction is on every street that meets there, whichever way its own runs.
      if (network.arcCost[arc] === 0 && partOf(arc) > 0) continue;
      const ends = leaving
        ? [this.heads.get(arc) ?? streets.junctionOf[arc ^ 1]]
        : [streets.junctionOf[arc], ...(this.tails.get(arc) ?? [])];
      for (const node of ends) reach(node, network.arcCost[arc] * partOf(arc), -1, arc);
    }

    const climb: Climb = { nodes: [], costs: [], ms: [], cm: [], parents: [], edges: [] };
    while (queue.length > 0) {
      const cost = queue.peekValue()!;
      const node = queue.pop()!;
      // A node that is reached more cheaply from above is on no best route.
      let isBeaten = cost > costs[node];
      for (let down = firstDown[node]; !isBeaten && down < firstDown[node + 1]; down += EDGE)
        isBeaten = costs[downward[down + NODE]] + downward[down + COST] < cost;
      if (isBeaten) continue;

      const parent = parents[node];
      const edge = edges[node];
      const position = climb.nodes.push(node) - 1;
      climb.costs.push(cost);
      climb.ms.push(
        parent < 0 ? network.arcMs[edge] * partOf(edge) : climb.ms[parent] + upward[edge + MS],
      );
      climb.cm.push(
        parent < 0
          ? streets.centimetres[edge >> 1] * partOf(edge)
          : climb.cm[parent] + upward[edge + CM],
      );
      climb.parents.push(parent);
      climb.edges.push(edge);
      for (let up = first[node]; up < first[node + 1]; up += EDGE)
        reach(upward[up + NODE], cost + upward[up + COST], position, up);
    }
    for (const node of reached) costs[node] = Infinity;
    return climb;
  }
}

import FlatQueue from "flatqueue";
import { CM, COST, EDGE, MS, NODE, VIA, type Network } from "../graph";
import { EdgeLists } from "./edgeLists";
import type { PlainGraph } from "./plainGraph";

/** A search for a way round that gives up only costs a needless shortcut. */
const MOST_SETTLED = 300;
const NODES_A_REPORT = 2000;

/** Finds how cheaply some nodes are reached from another without passing the one being taken out. */
class WitnessSearch {
  readonly costs: Float64Array;
  /** For a node that is being looked for: the cost to match. */
  readonly wanted: Float64Array;
  private readonly reached: number[] = [];
  private readonly queue = new FlatQueue<number>();

  constructor(
    private readonly outs: EdgeLists,
    nodes: number,
  ) {
    this.costs = new Float64Array(nodes).fill(Infinity);
    this.wanted = new Float64Array(nodes);
  }

  run(from: number, avoided: number, targets: number, limit: number) {
    const { costs, wanted, reached, queue, outs } = this;
    const edges = outs.pool.values;
    while (reached.length > 0) costs[reached.pop()!] = Infinity;
    queue.clear();
    costs[from] = 0;
    reached.push(from);
    queue.push(from, 0);

    for (let settled = 0; targets > 0 && queue.length > 0 && settled < MOST_SETTLED;) {
      const cost = queue.peekValue()!;
      const node = queue.pop()!;
      if (cost > costs[node]) continue;
      settled += 1;
      for (let edge = outs.start[node], end = outs.end[node]; edge < end; edge += EDGE) {
        const next = edges[edge + NODE];
        const total = cost + edges[edge + COST];
        if (total > limit || total >= costs[next] || next === avoided) continue;
        if (costs[next] === Infinity) reached.push(next);
        if (total <= wanted[next] && costs[next] > wanted[next]) targets -= 1;
        costs[next] = total;
        queue.push(next, total);
      }
    }
  }
}

function edgeListsOf({ first, edges }: PlainGraph) {
  const nodes = first.length - 1;
  const [outs, ins] = [new EdgeLists(nodes), new EdgeLists(nodes)];
  function connect(from: number, to: number, cost: number, ms: number, cm: number, via: number) {
    outs.add(from, to, cost, ms, cm, via);
    ins.add(to, from, cost, ms, cm, via);
  }
  for (let node = 0; node < nodes; node++) {
    for (let at = first[node]; at < first[node + 1]; at += EDGE) {
      if (edges[at + NODE] !== node)
        connect(
          node,
          edges[at + NODE],
          edges[at + COST],
          edges[at + MS],
          edges[at + CM],
          edges[at + VIA],
        );
    }
  }
  return { nodes, outs, ins, connect };
}

/**
 * Takes the nodes out one by one, the least important first, adding a shortcut for each best route
 * that led through one. What a node is still joined to when it goes are its edges upward.
 */
export function contract(graph: PlainGraph, onProgress: (share: number) => void): Network {
  const { nodes, outs, ins, connect } = edgeListsOf(graph);
  const witness = new WitnessSearch(outs, nodes);
  const depth = new Int32Array(nodes);
  /** Pairs of an edge in and an edge out, of the node that was last weighed. */
  const needed: number[] = [];

  function weigh(node: number) {
    const [inEdges, outEdges] = [ins.pool.values, outs.pool.values];
    const [firstOut, endOut] = [outs.start[node], outs.end[node]];
    const { wanted, costs } = witness;
    needed.length = 0;
    for (let into = ins.start[node]; into < ins.end[node]; into += EDGE) {
      const from = inEdges[into + NODE];
      let [targets, limit] = [0, 0];
      for (let out = firstOut; out < endOut; out += EDGE) {
        if (outEdges[out + NODE] === from) continue;
        const through = inEdges[into + COST] + outEdges[out + COST];
        wanted[outEdges[out + NODE]] = through;
        limit = Math.max(limit, through);
        targets += 1;
      }
      witness.run(from, node, targets, limit);
      for (let out = firstOut; out < endOut; out += EDGE) {
        const to = outEdges[out + NODE];
        if (costs[to] > wanted[to]) needed.push(into, out);
        wanted[to] = 0;
      }
    }
    const removed = (ins.end[node] - ins.start[node] + endOut - firstOut) / EDGE;
    return depth[node] + (3 * needed.length) / (removed || 1);
  }

  function takeOut(node: number) {
    for (let pair = 0; pair < needed.length; pair += 2) {
      const [a, b] = [ins.pool.values, outs.pool.values];
      const [i, o] = [needed[pair], needed[pair + 1]];
      const cost = a[i + COST] + b[o + COST];
      if (cost < 2 ** 31)
        connect(a[i + NODE], b[o + NODE], cost, a[i + MS] + b[o + MS], a[i + CM] + b[o + CM], node);
    }
    for (const [own, theirs] of [
      [outs, ins],
      [ins, outs],
    ]) {
      for (let edge = own.start[node]; edge < own.end[node]; edge += EDGE) {
        const neighbour = own.pool.values[edge + NODE];
        theirs.remove(neighbour, node);
        depth[neighbour] = Math.max(depth[neighbour], depth[node] + 1);
      }
    }
  }

  const queue = new FlatQueue<number>();
  for (let node = 0; node < nodes; node++) queue.push(node, weigh(node));
  while (queue.length > 0) {
    const node = queue.pop()!;
    // Its weight is out of date if a neighbour has gone since.
    const weight = weigh(node);
    if (weight > (queue.peekValue() ?? Infinity)) queue.push(node, weight);
    else {
      takeOut(node);
      if (queue.length % NODES_A_REPORT === 0) onProgress((1 - queue.length / nodes) ** 8);
    }
  }

  const [up, down] = [outs.packed(), ins.packed()];
  const { arcCost, arcMs, stoppable, turns } = graph;
  return {
    arcCost,
    arcMs,
    stoppable,
    turns,
    firstOut: up.first,
    edgesOut: up.edges,
    firstIn: down.first,
    edgesIn: down.edges,
  };
}

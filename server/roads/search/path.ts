import type { Point } from "@shelftrail/domain/rules/geo";
import { EDGE, NODE, VIA, type Network } from "../graph";
import { lineOf } from "./places";
import { shareOn, type Router } from "./router";

function viaOf(first: Int32Array, edges: Int32Array, node: number, other: number) {
  let edge = first[node];
  while (edge < first[node + 1] && edges[edge + NODE] !== other) edge += EDGE;
  return edges[edge + VIA];
}

/** The real arcs that an edge stands for. */
function arcsOf(network: Network, from: number, to: number, via: number): number[] {
  if (via < 0) return [~via];
  const { firstIn, edgesIn, firstOut, edgesOut } = network;
  return [
    ...arcsOf(network, from, via, viaOf(firstIn, edgesIn, via, from)),
    ...arcsOf(network, via, to, viaOf(firstOut, edgesOut, via, to)),
  ];
}

function roadLine(router: Router, start: Point, end: Point): Point[] | null {
  const { streets, network } = router;
  const [from, to] = [router.placeOf(start), router.placeOf(end)];
  if (!from || !to) return null;
  const [up, down] = [router.climb(from, true), router.climb(to, false)];
  const descents = new Map(down.nodes.map((node, position) => [node, position]));
  let [least, i, j] = [Infinity, -1, -1];
  for (const [position, node] of up.nodes.entries()) {
    const descent = descents.get(node);
    const cost = descent === undefined ? Infinity : up.costs[position] + down.costs[descent];
    if (cost < least) [least, i, j] = [cost, position, descent ?? -1];
  }

  const direct = router.arcBetween(from, to);
  if (direct !== undefined && network.arcCost[direct] * Math.abs(to.share - from.share) <= least)
    return lineOf(streets, direct, shareOn(direct, from), shareOn(direct, to));
  if (i < 0) return null;

  const arcs: number[] = [];
  for (; up.parents[i] >= 0; i = up.parents[i])
    arcs.unshift(
      ...arcsOf(network, up.nodes[up.parents[i]], up.nodes[i], network.edgesOut[up.edges[i] + VIA]),
    );
  for (; down.parents[j] >= 0; j = down.parents[j])
    arcs.push(
      ...arcsOf(
        network,
        down.nodes[j],
        down.nodes[down.parents[j]],
        network.edgesIn[down.edges[j] + VIA],
      ),
    );
  const [leaving, arriving] = [up.edges[i], down.edges[j]];
  return [
    ...lineOf(streets, leaving, shareOn(leaving, from), 1),
    ...arcs.flatMap((arc) => lineOf(streets, arc)),
    ...lineOf(streets, arriving, 0, shareOn(arriving, to)),
  ];
}

/** The streets from one point to another, with both of them. Null if no road leads there. */
export function pathBetween(router: Router, start: Point, end: Point): Point[] | null {
  const line = roadLine(router, start, end);
  return (
    line &&
    [start, ...line, end]
      .map(({ lat, lon }) => ({ lat, lon }))
      .filter(({ lat, lon }, i, all) => lat !== all[i - 1]?.lat || lon !== all[i - 1].lon)
  );
}

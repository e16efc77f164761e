import { EDGE, NODE } from "../graph";

/** The sets of nodes that can all reach each other, by Tarjan's method with a stack of its own. */
export function strongComponents(first: Int32Array, edges: Int32Array) {
  const count = first.length - 1;
  const [visitedAs, lowest] = [new Int32Array(count), new Int32Array(count)];
  const componentOf = new Int32Array(count).fill(-1);
  const nextEdge = first.slice();
  const [sizes, unassigned, trail]: number[][] = [[], [], []];
  let visits = 0;

  function enter(node: number) {
    visitedAs[node] = lowest[node] = ++visits;
    unassigned.push(node);
    trail.push(node);
  }

  for (let root = 0; root < count; root++) {
    if (!visitedAs[root]) enter(root);
    while (trail.length > 0) {
      const node = trail[trail.length - 1];
      if (nextEdge[node] < first[node + 1]) {
        const next = edges[nextEdge[node] + NODE];
        if (!visitedAs[next]) enter(next);
        else {
          if (componentOf[next] < 0) lowest[node] = Math.min(lowest[node], lowest[next]);
          nextEdge[node] += EDGE;
        }
        continue;
      }
      trail.pop();
      if (lowest[node] < visitedAs[node]) continue;
      const members = unassigned.splice(unassigned.lastIndexOf(node));
      for (const member of members) componentOf[member] = sizes.length;
      sizes.push(members.length);
    }
  }
  return { componentOf, sizes };
}

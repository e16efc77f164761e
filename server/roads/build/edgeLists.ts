import { CM, COST, EDGE, intList, MS, NODE, VIA } from "../graph";

/** Each node's edges, side by side in one array. A list that outgrows its room moves to the end. */
export class EdgeLists {
  readonly pool = intList();
  readonly start: Int32Array;
  readonly end: Int32Array;
  private readonly limit: Int32Array;

  constructor(nodes: number) {
    this.start = new Int32Array(nodes);
    this.end = new Int32Array(nodes);
    this.limit = new Int32Array(nodes);
  }

  private find(node: number, other: number) {
    const { values } = this.pool;
    for (let edge = this.start[node]; edge < this.end[node]; edge += EDGE) {
      if (values[edge + NODE] === other) return edge;
    }
    return -1;
  }

  /** Of two edges between the same nodes, the cheaper stays. */
  add(node: number, other: number, cost: number, ms: number, cm: number, via: number) {
    let edge = this.find(node, other);
    if (edge >= 0 && this.pool.values[edge + COST] <= cost) return;
    if (edge < 0) {
      if (this.end[node] === this.limit[node]) this.move(node);
      edge = this.end[node];
      this.end[node] += EDGE;
    }
    const { values } = this.pool;
    values[edge + NODE] = other;
    values[edge + COST] = cost;
    values[edge + MS] = ms;
    values[edge + CM] = cm;
    values[edge + VIA] = via;
  }

  remove(node: number, other: number) {
    const edge = this.find(node, other);
    if (edge < 0) return;
    const last = (this.end[node] -= EDGE);
    this.pool.values.copyWithin(edge, last, last + EDGE);
  }

  private move(node: number) {
    const used = this.end[node] - this.start[node];
    const room = Math.max(3 * EDGE, 2 * used);
    const start = this.pool.extend(room);
    this.pool.values.copyWithin(start, this.start[node], this.end[node]);
    this.start[node] = start;
    this.end[node] = start + used;
    this.limit[node] = start + room;
  }

  /** With no gaps, in the order of the nodes. */
  packed() {
    const first = new Int32Array(this.start.length + 1);
    for (const [node, start] of this.start.entries())
      first[node + 1] = first[node] + this.end[node] - start;
    const edges = new Int32Array(first[this.start.length]);
    for (const [node, start] of this.start.entries())
      edges.set(this.pool.values.subarray(start, this.end[node]), first[node]);
    return { first, edges };
  }
}

// A region's roads as flat arrays. A segment is a stretch of road between two junctions. An arc is a
// segment in one direction: 2 × segment along it, and one more against it.

export const NETWORKS = ["car", "motorcycle", "foot"] as const;
export type NetworkName = (typeof NETWORKS)[number];

/** Positions are in OpenStreetMap's own unit. */
export const UNITS_A_DEGREE = 1e7;

export interface Box {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const isWithin = (
  { south, west, north, east }: Box,
  { lat, lon }: { lat: number; lon: number },
) => lat >= south && lat <= north && lon >= west && lon <= east;

/** What all ways of travelling share. */
export type Streets = {
  /** The junction at which each arc starts. It ends at the start of `arc ^ 1`. */
  junctionOf: Int32Array;
  centimetres: Int32Array;
  /** A segment's corners run from its entry here to the next segment's. */
  firstCorner: Int32Array;
  lats: Int32Array;
  lons: Int32Array;
  /** The segments' bounds, as Flatbush packs them. */
  index: Int32Array;
};

/** The fields of an edge. `VIA` is the node that a shortcut skips, or `~arc` for a real arc. */
export const [NODE, COST, MS, CM, VIA, EDGE] = [0, 1, 2, 3, 4, 5];

/**
 * One way of travelling, as a contraction hierarchy. Its nodes are the junctions, and then copies of
 * those at which the way that one came by forbids a turn.
 */
export type Network = {
  /** What a route minimises: an arc's milliseconds, and more where one would rather not go. 0 if closed. */
  arcCost: Int32Array;
  arcMs: Int32Array;
  /** 1 for a segment on which a trip may start or end. */
  stoppable: Int32Array;
  /** For each edge that touches a copy: its arc, the node that it leaves, and where a trip that starts on it gets to. */
  turns: Int32Array;
  /** Each node's edges to nodes of higher rank, and from them. */
  firstOut: Int32Array;
  edgesOut: Int32Array;
  firstIn: Int32Array;
  edgesIn: Int32Array;
};

export type Region = { box: Box; streets: Streets } & Record<NetworkName, Network>;

/** A typed array that grows: a city has too many numbers for plain ones. */
export class NumberList<Values extends Int32Array | Float64Array> {
  values: Values;
  length = 0;

  constructor(private readonly Kind: new (length: number) => Values) {
    this.values = new Kind(1024);
  }

  /** Makes room for so many more, and returns where they start. */
  extend(count: number) {
    if (this.length + count > this.values.length) {
      const grown = new this.Kind(Math.ceil((this.length + count) * 1.5));
      grown.set(this.values);
      this.values = grown;
    }
    return (this.length += count) - count;
  }

  push(value: number) {
    const at = this.extend(1);
    this.values[at] = value;
  }

  get all() {
    return this.values.subarray(0, this.length) as Values;
  }
}

export const intList = () => new NumberList<Int32Array>(Int32Array);

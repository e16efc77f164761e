import { finished } from "node:stream/promises";
import type { Point } from "@shelftrail/domain/rules/geo";
import { OSMTransform } from "osm-pbf-parser-node";

export type Tags = Partial<Record<string, string>>;

export interface OsmRelation {
  type: "relation";
  members: { type: string; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmElement =
  | ({ type: "node"; id: number; tags?: Tags } & Point)
  | { type: "way"; id: number; refs: number[]; tags?: Tags }
  | OsmRelation
  // The file's header.
  | { type?: undefined; tags?: undefined };

/** The elements of a .osm.pbf file, block by block, with only the tags named. */
export async function* osmElements(
  bytes: AsyncIterable<Buffer>,
  tags: string[],
): AsyncGenerator<OsmElement[]> {
  const parser = new OSMTransform({ withTags: { node: tags, way: tags, relation: tags } });
  try {
    // Not piped: on bad input the parser throws from within `write`, which would end the process.
    for await (const chunk of bytes) {
      parser.write(chunk);
      for (let block = parser.read(); block; block = parser.read()) yield block;
    }
    await finished(parser.end().resume());
  } catch (cause) {
    throw new Error("It is not a whole OpenStreetMap .osm.pbf file. Download it again.", { cause });
  }
}

/** The positions of chosen nodes, at 16 bytes each: a country has too many for a Map. */
export class NodePositions {
  private ids = new Float64Array(1024);
  private count = 0;
  /** Latitude and longitude by turns, in OpenStreetMap's own unit. */
  private positions = new Int32Array(0);

  want(id: number) {
    if (this.count === this.ids.length) {
      const grown = new Float64Array(this.count * 2);
      grown.set(this.ids);
      this.ids = grown;
    }
    this.ids[this.count++] = id;
  }

  /** Called once every node that is needed has been wanted. */
  seal() {
    this.ids = this.ids.slice(0, this.count).sort();
    this.positions = new Int32Array(this.count * 2);
  }

  offer(id: number, { lat, lon }: Point) {
    const index = this.indexOf(id);
    if (index >= 0) this.positions.set([Math.round(lat * 1e7), Math.round(lon * 1e7)], index * 2);
  }

  /** Undefined for a node that lies outside the extract. */
  get(id: number): Point | undefined {
    const at = this.indexOf(id) * 2;
    const [lat, lon] = [this.positions[at], this.positions[at + 1]];
    return lat || lon ? { lat: lat / 1e7, lon: lon / 1e7 } : undefined;
  }

  private indexOf(id: number) {
    let [low, high] = [0, this.count];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle] < id) low = middle + 1;
      else high = middle;
    }
    return this.ids[low] === id ? low : -1;
  }
}

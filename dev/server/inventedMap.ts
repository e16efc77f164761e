import type { OsmElement, Tags } from "../../server/addresses/formats/osmElements";

// A grid of streets that exist nowhere, laid over the demo's part of São Paulo.
const [SOUTH, WEST, BLOCK_DEGREES] = [-23.66, -46.732, 0.004];
const [ROWS, COLUMNS] = [49, 44];
const AVENUES_APART = 6;
const BRIDGES_APART = 12;
const WEST_BANK = 13;

/** A river runs from north to south here. Only every second avenue bridges it. */
export const RIVER_LON = WEST + (WEST_BANK + 0.5) * BLOCK_DEGREES;

const nodeAt = (row: number, column: number) => row * COLUMNS + column + 1;

/** Avenues go both ways, and the streets between them one way, by turns. */
const tagsOf = (line: number): Tags =>
  line % AVENUES_APART === 0
    ? { highway: "primary", maxspeed: "50" }
    : { highway: "residential", oneway: line % 2 ? "yes" : "-1" };

export function inventedMap(): OsmElement[] {
  const [nodes, ways]: OsmElement[][] = [[], []];
  const join = (refs: number[], tags: Tags) =>
    ways.push({ type: "way", id: ways.length + 1, refs, tags });
  for (let row = 0; row < ROWS; row++) {
    for (let column = 0; column < COLUMNS; column++) {
      const id = nodeAt(row, column);
      const lat = SOUTH + (row + 0.2 * Math.sin(column / 3 + row)) * BLOCK_DEGREES;
      const lon = WEST + (column + 0.2 * Math.sin(row / 4 + 2 * column)) * BLOCK_DEGREES;
      nodes.push({ type: "node", id, lat, lon });
      const isBank = column === WEST_BANK || column === WEST_BANK + 1 || column === COLUMNS - 1;
      if (row + 1 < ROWS) join([id, nodeAt(row + 1, column)], tagsOf(isBank ? 0 : column));
      if (column + 1 < COLUMNS && (column !== WEST_BANK || row % BRIDGES_APART === 0))
        join([id, nodeAt(row, column + 1)], tagsOf(row));
    }
  }
  return [...nodes, ...ways];
}

import { notInSheet, sheetHasNoRows, tooManyRows } from "@shelftrail/domain/api/importProblems";
import { fileEmpty } from "@shelftrail/domain/api/media";
import { LIMITS } from "@shelftrail/domain/limits";
import {
  bestOf,
  MOST_TOP_LINES,
  titlesAtTop,
  type Grid,
  type Line,
  type TitleCounter,
} from "./grid";
import { withoutTotals } from "./totalRows";

export interface Table {
  sheets: string[];
  sheet?: string;
  /** One for each column, empty where it has none. */
  titles: string[];
  /** The cells just above the titles, which may name groups of columns. */
  above: string[];
  /** In a CSV, a row with a cell beyond these was split at a separator that belongs to a text. */
  mostCells: number;
  lines: Line[];
}

const ZIP_SIGNATURE = "PK\x03\x04";
const E_MAIL_OR_COORDINATE = /\S@\S|\d[.,]\d{3}/;

// A thread reads one file, and starts sooner for loading only that file's reader.
const readGrids = async (bytes: Buffer, countTitles: TitleCounter): Promise<Grid[]> =>
  bytes.toString("latin1", 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE
    ? (await import("./readXlsx")).readXlsx(bytes)
    : [(await import("./readCsv")).readCsv(bytes, countTitles)];

const filledCells = ({ cells }: Line) => cells.filter(Boolean).length;

/** The line with the most known titles, or else the first full one. None if data comes first. */
function headerOf(lines: readonly Line[], countTitles: TitleCounter): Line | undefined {
  const top = lines.slice(0, MOST_TOP_LINES);
  const titled = bestOf(top, ({ cells }) => countTitles(cells));
  if (countTitles(titled.cells) > 1) return titled;
  const fullest = Math.max(...top.map(filledCells));
  const first = top.find((line) => filledCells(line) * 2 > fullest);
  return first?.cells.some((cell) => E_MAIL_OR_COORDINATE.test(cell)) ? undefined : first;
}

/** The list in a CSV or XLSX file, wherever its header is. */
export async function readTable(
  bytes: Buffer,
  countTitles: TitleCounter,
  { sheet, mayLackTitles }: { sheet?: string; mayLackTitles?: boolean } = {},
): Promise<Table> {
  if (bytes.length === 0) throw fileEmpty();
  const grids = (await readGrids(bytes, countTitles)).filter(({ lines }) => lines.length > 0);
  if (grids.length === 0) throw fileEmpty();
  const grid = sheet
    ? grids.find(({ name }) => name?.trim() === sheet)
    : bestOf(grids, ({ lines, hidden }) =>
        hidden ? -1 : titlesAtTop(lines.slice(0, -1), countTitles),
      );
  if (!grid) throw notInSheet({ name: sheet ?? "" });

  const isBare = mayLackTitles && titlesAtTop(grid.lines, countTitles) === 0;
  const header = isBare ? undefined : headerOf(grid.lines, countTitles);
  const repeatsHeader = ({ cells }: Line) =>
    header?.cells.every((title, i) => title === (cells[i] ?? ""));
  const lines = withoutTotals(
    grid.lines.filter((line) => line.row > (header?.row ?? 0) && !repeatsHeader(line)),
  );
  if (lines.length === 0) throw sheetHasNoRows();
  if (lines.length > LIMITS.importRows) throw tooManyRows();

  const width = grid.lines.reduce(
    (most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1),
    0,
  );
  const mostCells = header && grid.name === undefined ? header.cells.length : width;
  return {
    sheets: grids.flatMap(({ name }) => name ?? []),
    sheet: grid.name,
    titles: Array.from({ length: Math.min(width, mostCells) }, (_, i) => header?.cells[i] ?? ""),
    above: grid.lines.find(({ row }) => row + 1 === header?.row)?.cells ?? [],
    mostCells,
    lines,
  };
}

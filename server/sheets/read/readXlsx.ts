import { notASheet, sheetTooLarge, tooManyRows } from "@shelftrail/domain/api/imports";
import { fileDamaged } from "@shelftrail/domain/api/media";
import { LIMITS, MEGABYTE } from "@shelftrail/domain/limits";
import { Problem } from "@shelftrail/domain/problem";
import { Unzip, UnzipInflate } from "fflate";
import readWorkbook from "read-excel-file/node";
import { MOST_LINES, toLine, type Grid } from "./grid";

/** Small, because a crafted archive unpacks to a thousand times its size. */
const PACKED_BYTES_A_STEP = 4096;

/** The reader fills in every gap, so one cell in a far corner would cost as much as a full sheet. */
const MOST_CELLS_SPANNED = 20_000_000;

const FILLED_CELL = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** Watches a part's XML go by, and throws once it holds too many rows or spans too many cells. */
function cellWatcher() {
  let [rows, lastRow, lastColumn] = [0, "", ""];
  return (xml: Uint8Array) => {
    for (const [, column, row] of Buffer.from(xml).toString("latin1").matchAll(FILLED_CELL)) {
      if (row !== lastRow && ++rows > MOST_LINES) throw tooManyRows();
      lastRow = row;
      if (column.padStart(7) > lastColumn.padStart(7)) lastColumn = column;
    }
    if (Number(lastRow) * columnNumber(lastColumn) > MOST_CELLS_SPANNED) throw sheetTooLarge();
  };
}

/** Unpacks the archive without keeping any of it, since the sizes that it declares may be false. */
function checkLimits(bytes: Buffer) {
  const size = { declared: 0, unpacked: 0 };
  function grow(which: keyof typeof size, by: number) {
    size[which] += by;
    if (size[which] > LIMITS.importUnpackedMb * MEGABYTE) throw sheetTooLarge();
  }
  let isWorkbook = false;
  const archive = new Unzip((part) => {
    isWorkbook ||= part.name.startsWith("xl/");
    grow("declared", part.originalSize ?? 0);
    const watch = cellWatcher();
    part.ondata = (error, chunk) => {
      if (error) throw error;
      grow("unpacked", chunk.length);
      watch(chunk);
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PACKED_BYTES_A_STEP) {
    archive.push(
      bytes.subarray(at, at + PACKED_BYTES_A_STEP),
      at + PACKED_BYTES_A_STEP >= bytes.length,
    );
  }
  if (!isWorkbook) throw notASheet();
}

/** Excel keeps a time of day as a fraction of its day zero, which may fall a hair short. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? "");
  const moment = new Date(cell.getTime() + 500).toJSON() ?? "";
  return moment < "1905" ? moment.slice(11, 16) : moment.slice(0, 10);
}

export async function readXlsx(bytes: Buffer): Promise<Grid[]> {
  try {
    checkLimits(bytes);
    return (await readWorkbook(bytes)).map(({ sheet, data }) => ({
      name: sheet,
      lines: data.flatMap((cells, i) => toLine(i + 1, cells.map(cellText)) ?? []),
    }));
  } catch (error) {
    throw error instanceof Problem ? error : fileDamaged();
  }
}

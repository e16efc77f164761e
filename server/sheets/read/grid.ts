import { storableText } from "@shelftrail/domain/api/fields";
import { cellTooLong, sheetTooLarge } from "@shelftrail/domain/api/importProblems";
import { MOST_COLUMNS } from "@shelftrail/domain/api/imports";
import { LIMITS } from "@shelftrail/domain/limits";

/** A row that is not blank, with the number that a spreadsheet shows beside it. */
export interface Line {
  row: number;
  cells: string[];
  /** The columns in which a formula has failed. They count as blank. */
  failed?: number[];
}

export interface Grid {
  /** Only the sheets of a workbook have names. */
  name?: string;
  hidden?: boolean;
  lines: Line[];
}

/** How many of the cells are known column titles. */
export type TitleCounter = (cells: readonly string[]) => number;

/** The header is looked for among this many lines at the top. */
export const MOST_TOP_LINES = 30;
export const MOST_LINES = LIMITS.importRows + MOST_TOP_LINES;

/** What R, pandas, Excel and people write for "nothing". */
const NO_VALUE = /^(NA|#?[Nn]\/[AaDd]|NaN|nan|NULL|null|#[A-Z/0]+[!?]|[-–—]+)$/;

export const tidyText = (text: string) =>
  storableText(text)
    .replace(/\x1b\[[\d;]*m|(?!\s)\p{Cc}|[\u200b\ufeff]/gu, "")
    .replace(/\s+/g, " ")
    .trim()
    .normalize();

/** A blank cell changes nothing, and nor does one that differs only in its spaces, or not by `keyOf`. */
export function textAfter<Kept extends string | null>(
  written: string | null | undefined,
  kept: Kept,
  keyOf = (text: string) => text,
) {
  if (!written || written === kept) return kept;
  return kept && keyOf(written) === keyOf(tidyText(kept)) ? kept : written;
}

/** Excel's own limit. */
const LONGEST_CELL = 32_767;

/** What one file may fill memory with. A few bytes of a workbook can stand for any amount. */
export class CellBudget {
  private cells = 6_000_000;
  private characters = 40_000_000;

  spendCells(count: number) {
    if ((this.cells -= count) < 0) throw sheetTooLarge();
  }

  spendText(cell: string, added = cell.length) {
    if (cell.length > LONGEST_CELL) throw cellTooLong({ start: cell.slice(0, 30) });
    if ((this.characters -= added) < 0) throw sheetTooLarge();
  }
}

export function toLine(row: number, written: readonly string[], budget: CellBudget): Line | null {
  if (written.findLastIndex(Boolean) >= MOST_COLUMNS) throw sheetTooLarge();
  const cells = written
    .slice(0, MOST_COLUMNS)
    .map((cell) => cell && tidyText(cell).replace(NO_VALUE, ""));
  budget.spendCells(cells.length);
  if (!cells.some(Boolean)) return null;
  const hasFailed = (cell: string, i: number) => !cell && written[i][0] === "#";
  const failed = cells.some(hasFailed)
    ? cells.flatMap((cell, i) => (hasFailed(cell, i) ? i : []))
    : undefined;
  return { row, cells, failed };
}

export const titlesAtTop = (lines: readonly Pick<Line, "cells">[], countTitles: TitleCounter) =>
  Math.max(0, ...lines.slice(0, MOST_TOP_LINES).map(({ cells }) => countTitles(cells)));

/** The first of the items that score highest. */
export function bestOf<Item>(items: readonly Item[], scoreOf: (item: Item) => number): Item {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}

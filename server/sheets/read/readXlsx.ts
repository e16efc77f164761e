import { posix } from "node:path";
import { sheetTooLarge, tooManyRows } from "@shelftrail/domain/api/importProblems";
import { MOST_COLUMNS } from "@shelftrail/domain/api/imports";
import { fileDamaged } from "@shelftrail/domain/api/media";
import { Problem } from "@shelftrail/domain/problem";
import { CellBudget, MOST_LINES, toLine, type Grid, type Line } from "./grid";
import { openWorkbook, type ReadPart } from "./xlsxArchive";
import {
  numberText,
  readNumberFormats,
  readSharedTexts,
  valueReader,
  type NumberFormat,
} from "./xlsxCells";

const MOST_SHEETS = 1000;

interface Workbook {
  readPart: ReadPart;
  budget: CellBudget;
  texts: readonly string[];
  formats: readonly NumberFormat[];
  from1904: boolean;
}

/** "C7" is column 2 of row 7. */
function placeOf(reference: string) {
  let [column, at] = [0, 0];
  for (; reference[at] > "9"; at++) column = column * 26 + reference.charCodeAt(at) - 64;
  return { column: column - 1, row: Number(reference.slice(at)) };
}

/** A cell that is merged down several rows is read in each of them. */
function fillMerged(lines: Line[], ranges: readonly string[], budget: CellBudget) {
  const indexOfRow = new Map(lines.map(({ row }, index) => [row, index]));
  for (const range of ranges) {
    const [top, bottom = top] = range.split(":").map(placeOf);
    const first = indexOfRow.get(top.row) ?? lines.length;
    const value = lines[first]?.cells[top.column];
    for (let i = first + 1; value && lines[i]?.row <= bottom.row; i++) {
      const { cells } = lines[i];
      budget.spendCells(Math.max(1, top.column - cells.length));
      budget.spendText(value);
      while (cells.length < top.column) cells.push("");
      cells[top.column] = value;
    }
  }
}

function readLines(path: string, { readPart, budget, texts, formats, from1904 }: Workbook) {
  const lines: Line[] = [];
  const merged: string[] = [];
  let [row, column, type, style] = [0, -1, "n", 0];
  let cells: string[] = [];

  const value = valueReader("c", budget, (written) => {
    if (written === "") return;
    if (!(column >= 0 && column < MOST_COLUMNS)) throw sheetTooLarge();
    while (cells.length < column) cells.push("");
    if (type === "s") budget.spendText((cells[column] = texts[Number(written)]));
    else if (type === "n") cells[column] = numberText(written, formats[style], from1904);
    else if (type === "b") cells[column] = String(written === "1");
    else cells[column] = type === "d" ? written.slice(0, 10) : written;
  });

  readPart(path, {
    text: value.text,
    open(tag, attribute) {
      value.open(tag);
      if (tag === "c") {
        const reference = attribute("r");
        column = reference ? placeOf(reference).column : column + 1;
        [type, style] = [attribute("t") ?? "n", Number(attribute("s") ?? 0)];
      } else if (tag === "row") {
        [row, column] = [Math.trunc(Number(attribute("r")?.slice(0, 15))) || row + 1, -1];
      } else if (tag === "mergeCell") {
        budget.spendCells(10);
        merged.push(attribute("ref") ?? "");
      }
    },
    close(tag) {
      value.close(tag);
      if (tag !== "row" || cells.length === 0) return;
      const line = toLine(row, cells, budget);
      if (line && lines.push(line) > MOST_LINES) throw tooManyRows();
      cells = [];
    },
  });
  fillMerged(lines, merged, budget);
  return lines;
}

/** The workbook's sheets, and where its other parts are. */
function readContents(readPart: ReadPart) {
  const paths = new Map<string | undefined, string>();
  readPart("xl/_rels/workbook.xml.rels", {
    open(tag, attribute) {
      if (tag !== "Relationship") return;
      const path = posix.resolve("/xl", attribute("Target") ?? "").slice(1);
      paths.set(attribute("Id"), path).set(posix.basename(attribute("Type") ?? ""), path);
      if (paths.size > 10 * MOST_SHEETS) throw sheetTooLarge();
    },
  });
  const sheets: { name: string; hidden: boolean; path: string }[] = [];
  let from1904 = false;
  readPart("xl/workbook.xml", {
    open(tag, attribute) {
      if (tag === "workbookPr") from1904 ||= /^(1|true)$/.test(attribute("date1904") ?? "");
      const path = tag === "sheet" && paths.get(attribute("id"));
      if (!path) return;
      const hidden = /hidden/i.test(attribute("state") ?? "");
      const name = attribute("name")?.slice(0, 100) ?? "";
      if (sheets.push({ name, hidden, path }) > MOST_SHEETS) throw sheetTooLarge();
    },
  });
  return { sheets, from1904, textsAt: paths.get("sharedStrings"), stylesAt: paths.get("styles") };
}

/** Costs what its filled cells cost, however far apart they lie. */
export function readXlsx(bytes: Buffer): Grid[] {
  try {
    const [readPart, budget] = [openWorkbook(bytes), new CellBudget()];
    const { sheets, from1904, textsAt, stylesAt } = readContents(readPart);
    const texts = textsAt ? readSharedTexts(readPart, textsAt, budget) : [];
    const formats = stylesAt ? readNumberFormats(readPart, stylesAt, budget) : [];
    return sheets.map(({ path, ...sheet }) => ({
      ...sheet,
      lines: readLines(path, { readPart, budget, texts, formats, from1904 }),
    }));
  } catch (error) {
    throw error instanceof Problem ? error : fileDamaged();
  }
}

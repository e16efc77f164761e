import { notASheet, quotesBroken, tooManyRows } from "@shelftrail/domain/api/importProblems";
import iconv from "iconv-lite";
import { chardet } from "jschardet";
import Papa from "papaparse";
import { FORMULA_LIKE } from "../writeCsv";
import {
  bestOf,
  CellBudget,
  MOST_LINES,
  MOST_TOP_LINES,
  titlesAtTop,
  toLine,
  type Grid,
  type Line,
  type TitleCounter,
} from "./grid";

const ENCODINGS = ["utf-8", "utf-16", "utf-16-le", "utf-16-be", "windows-1252"];
const SEPARATORS = [";", "\t", ",", "|"];
const SAMPLE_LENGTH = 100_000;

const ONE_COLUMN = "\x1f";
const MOST_LINES_SPLIT = 0.7;

/** Decimal commas and addresses outnumber the real separators, so it is the titles that decide. */
const separatorOf = (text: string, countTitles: TitleCounter) =>
  bestOf([...SEPARATORS, ONE_COLUMN], (delimiter) => {
    const sample = text.slice(0, SAMPLE_LENGTH).replace(/(?<=\d),(?=\d\d? ?\p{L})/gu, ".");
    const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: "greedy" });
    const top = data.slice(0, MOST_TOP_LINES).map((cells) => ({ cells }));
    if (delimiter === ONE_COLUMN)
      return /[\t;]/.test(sample)
        ? 0
        : Math.max(MOST_LINES_SPLIT, titlesAtTop(top.slice(0, 1), countTitles));
    const split = top.filter(({ cells }) => cells.length > 1);
    return titlesAtTop(split, countTitles) + split.length / (top.length + 0.1);
  });

/** Undoes the two ways of keeping a cell as text: `'=1+1` and `="007"`. */
const unguarded = (cell: string) =>
  cell[0] === "'" && FORMULA_LIKE.test(cell) ? cell.slice(1) : cell.replace(/^="([^"]*)"$/, "$1");

export function readCsv(bytes: Buffer, countTitles: TitleCounter): Grid {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding) throw notASheet();
  // Excel shows no row for a first line such as "sep=;".
  const text = iconv
    .decode(bytes, encoding)
    .replace(/\r\n?/g, "\n")
    .replace(/^sep=.\n/i, "")
    .replace(/^```\w*$/gm, "");

  const lines: Line[] = [];
  const budget = new CellBudget();
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(text, countTitles),
    newline: "\n",
    fastMode: false,
    step({ data, errors }) {
      row += 1;
      if (errors.length > 0) throw quotesBroken({ row });
      for (const cell of data) budget.spendText(cell);
      const line = data.some(Boolean) && toLine(row, data.map(unguarded), budget);
      if (line && lines.push(line) > MOST_LINES) throw tooManyRows();
    },
  });
  return { lines };
}

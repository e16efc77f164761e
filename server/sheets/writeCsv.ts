import { Readable } from "node:stream";
import type { Translated } from "@shelftrail/domain/language";
import Papa from "papaparse";
import type { SheetLayout } from "./layout";

/** What Excel expects where each language is spoken. */
const DIALECTS: Translated<{ delimiter: string; decimal: string }> = {
  en: { delimiter: ",", decimal: "." },
  pt: { delimiter: ";", decimal: "," },
};

/** Text that a spreadsheet would run. It is written behind one more apostrophe. */
export const FORMULA_LIKE = /^'*[=+\-@\t\r]/;

async function* csvText<Row>({ language, columns, batches }: SheetLayout<Row>) {
  const { delimiter, decimal } = DIALECTS[language];
  const spell = (value: string | number | null) => {
    if (typeof value === "number") return String(value).replace(".", decimal);
    return value && FORMULA_LIKE.test(value) ? `'${value}` : value;
  };
  const lines = (rows: (string | null)[][]) => `${Papa.unparse(rows, { delimiter })}\r\n`;

  yield Papa.BYTE_ORDER_MARK + lines([columns.map(({ title }) => spell(title))]);
  for await (const rows of batches) {
    if (rows.length > 0)
      yield lines(rows.map((row) => columns.map(({ value }) => spell(value(row)))));
  }
}

export const writeCsv = <Row>(sheet: SheetLayout<Row>) =>
  Readable.from(csvText(sheet), { objectMode: false });

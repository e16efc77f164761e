import { PassThrough, Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { ZipArchive } from "archiver-node";
import type { SheetLayout } from "./layout";
import { rowWriter, sheetEnd, sheetPath, sheetStart, workbookFiles } from "./xlsxParts";

/** Excel opens 1,048,576 rows a sheet, so a batch that starts past this goes on the next. */
const ROWS_PER_SHEET = 1_000_000;

async function fill<Row>(zip: ZipArchive, sheet: SheetLayout<Row>, rowsPerSheet: number) {
  const { name, language, columns } = sheet;
  const rowXml = rowWriter(columns);
  const batches = (async function* () {
    yield* sheet.batches;
  })();
  let next = await batches.next();

  async function* sheetXml() {
    let count = 1;
    yield sheetStart(columns);
    for (; !next.done && count <= rowsPerSheet; next = await batches.next())
      yield next.value.map((row) => rowXml(row, (count += 1))).join("");
    yield sheetEnd(columns.length, count);
  }

  const names: string[] = [];
  do {
    const xml = Readable.from(sheetXml(), { objectMode: false });
    zip.append(xml, { name: `xl/${sheetPath(names.length)}` });
    names.push(names.length === 0 ? name : `${name} ${names.length + 1}`);
    await finished(xml);
  } while (!next.done);

  for (const file of workbookFiles(names, language)) zip.append(file.xml, { name: file.name });
  await zip.finalize();
}

/** Streams a workbook. Every text is a text cell, whatever it starts with. */
export function writeXlsx<Row>(sheet: SheetLayout<Row>, rowsPerSheet = ROWS_PER_SHEET): Readable {
  const zip = new ZipArchive({ zlib: { level: 3 } });
  const output = zip.pipe(new PassThrough());
  const fail = (error: Error) => output.destroy(error);
  zip.on("error", fail);
  fill(zip, sheet, rowsPerSheet).catch(fail);
  return output;
}

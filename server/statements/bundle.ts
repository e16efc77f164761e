import { Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { tooManyPhotos } from "@shelftrail/domain/api/exports";
import type { Language } from "@shelftrail/domain/language";
import { Problem } from "@shelftrail/domain/problem";
import { addDays, daysBetween } from "@shelftrail/domain/rules/dates";
import type { DayRange } from "@shelftrail/domain/rules/periods";
import { ZipArchive } from "archiver-node";
import type { Transact } from "../http/handler";
import { withAbsences } from "../reports/absentRows";
import { gatherBook } from "../reports/book/contents";
import { writeBook } from "../reports/book/writeBook";
import { baseName, editionOf, type Edition } from "../reports/edition";
import { selectionOf } from "../reports/matching";
import { SHEETS } from "../reports/sheets";
import type { Services } from "../services";
import type { SheetLayout } from "../sheets/layout";
import { writeXlsx } from "../sheets/writeXlsx";
import { brandStatement, brandTotals } from "./brandStatements";
import type { Month } from "./month";
import { brandSheet, promoterSheet } from "./sheets";
import { statementPdf } from "./statementPdf";
import { WORDS } from "./words";

interface Order {
  month: Month;
  language: Language;
  services: Services;
  transact: Transact;
}

type Files = AsyncGenerator<[name: string, content: Readable]>;

export const fileName = (title: string, brand: string | null | undefined, month: string) =>
  `${baseName(title, { brand: brand ?? undefined })}_${month}`;

/** One book, or one for each half of the days for as long as they hold too many photos. */
async function* books(edition: Edition, transact: Transact, { from, to }: DayRange): Files {
  const name = baseName(edition.words.photoBook, {
    brand: edition.selection.brand?.name,
    from,
    to,
  });
  const selection = { ...edition.selection, from, to };
  const book = await gatherBook({ ...edition, selection }, transact).catch((error: unknown) => {
    if (error instanceof Problem && error.code === tooManyPhotos.code) return error;
    throw error;
  });
  if (!(book instanceof Problem)) yield [`${name}.pdf`, writeBook(book)];
  else if (from === to)
    yield [`${name}.txt`, Readable.from(Buffer.from(book.text[edition.language]))];
  else {
    const middle = addDays(from, Math.floor(daysBetween(from, to) / 2));
    yield* books(edition, transact, { from, to: middle });
    yield* books(edition, transact, { from: addDays(middle, 1), to });
  }
}

async function* filesOf(order: Order): Files {
  const { month, language, transact } = order;
  const { from, to } = month;
  const editionFor = (brand: string | undefined, forClient: boolean) =>
    transact(async (tx) =>
      editionOf(tx, { ...(await selectionOf(tx, { from, to, brand })), forClient }, order),
    );
  const workbook = (sheet: SheetLayout<unknown>, brand?: string | null): [string, Readable] => [
    `${fileName(sheet.name, brand, month.month)}.xlsx`,
    writeXlsx(sheet),
  ];

  async function* proofOf(brand?: string): Files {
    const edition = await editionFor(brand, true);
    const { visits, ...others } = SHEETS;
    if (brand) yield workbook(visits(edition, transact), brand);
    for (const sheetOf of Object.values(others)) yield workbook(sheetOf(edition, transact), brand);
    yield* books(edition, transact, month);
  }

  async function* folderOf(brandId: string | null): Files {
    const statement = await transact((tx) => brandStatement(tx, month, brandId, language));
    const name = fileName(WORDS[language].statement, statement.brand, month.month);
    yield [`${name}.pdf`, statementPdf(statement, language)];
    yield workbook(brandSheet(transact, statement, language), statement.brand);
    if (statement.brand) yield* proofOf(statement.brand);
  }

  const whole = await editionFor(undefined, false);
  yield workbook(await transact((tx) => promoterSheet(tx, month, language)));
  yield workbook(withAbsences(SHEETS.visits(whole, transact), whole, transact));

  const brands = await transact((tx) => brandTotals(tx, month, language));
  if (brands.every(({ brandId }) => !brandId)) yield* proofOf();
  for (const [index, { brandId, brand }] of brands.entries()) {
    // Numbered, since two names can differ only in what a file's name cannot hold.
    const folder = baseName(String(index + 1).padStart(2, "0"), {
      brand: brand ?? month.companyName,
    });
    for await (const [name, content] of folderOf(brandId)) yield [`${folder}/${name}`, content];
  }
}

/** One file is made at a time, at the pace of the reader. They are all packed already. */
async function* zipped(files: Files) {
  const zip = new ZipArchive({ store: true });
  let current: Readable | undefined;
  async function fill() {
    for await (const [name, content] of files) {
      if (zip.destroyed) return void content.destroy();
      zip.append((current = content), { name });
      await finished(content);
    }
    await zip.finalize();
  }
  fill().catch((error: Error) => zip.destroy(error));
  try {
    yield* zip;
  } finally {
    current?.destroy();
  }
}

export const monthBundle = (order: Order) =>
  Readable.from(zipped(filesOf(order)), { objectMode: false });

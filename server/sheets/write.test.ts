import { buffer } from "node:stream/consumers";
import fc from "fast-check";
import readExcelFile from "read-excel-file/node";
import { expect, test } from "vitest";
import { offerAs } from "./send";
import { writeCsv } from "./writeCsv";
import { writeXlsx } from "./writeXlsx";

const sheetOf = (batches, language = "en", kinds = [undefined, undefined]) => ({
  name: "Lojas",
  language,
  columns: kinds.map((kind, i) => ({ title: ["Nome", "Preço"][i], kind, value: (row) => row[i] })),
  batches,
});
const workbookOf = async (...args) => readExcelFile(await buffer(writeXlsx(...args)));

test("a CSV opens in each language's Excel with accents and numbers intact, and runs nothing", async () => {
  const rows = [
    ["Pão; Açúcar", -12.9],
    ["=SUM(A1)", null],
    ["'@home", 0],
  ];
  expect(String(await buffer(writeCsv(sheetOf([[], rows]))))).toBe(
    "\ufeffNome,Preço\r\nPão; Açúcar,-12.9\r\n'=SUM(A1),\r\n''@home,0\r\n",
  );
  expect(String(await buffer(writeCsv(sheetOf([rows], "pt"))))).toBe(
    "\ufeffNome;Preço\r\n\"Pão; Açúcar\";-12,9\r\n'=SUM(A1);\r\n''@home;0\r\n",
  );
});

test("any text and number come back from a workbook as they went in", async () => {
  const text = fc.string({ unit: "grapheme" }).map((some) => `=<${some}&"x`);
  const rows = fc.sample(
    fc.tuple(
      text,
      fc.integer().map((cents) => cents / 100),
    ),
    300,
  );
  const [{ data }] = await workbookOf(sheetOf([rows]));
  expect(data).toEqual([["Nome", "Preço"], ...rows]);
});

test("days and moments are dates in a workbook", async () => {
  const [{ data }] = await workbookOf(
    sheetOf([[["2026-03-11", "2026-03-11 23:41"]]], "pt", ["day", "moment"]),
  );
  expect(data[1].map((cell) => cell.toISOString().slice(0, 16))).toEqual([
    "2026-03-11T00:00",
    "2026-03-11T23:41",
  ]);
});

test("rows past a sheet's end go on to the next sheet", async () => {
  const sheets = await workbookOf(sheetOf([1, 2, 3].map((n) => [["a", n]])), 2);
  expect(sheets.map(({ sheet, data }) => [sheet, data.map((row) => row[1])])).toEqual([
    ["Lojas", ["Preço", 1, 2]],
    ["Lojas 2", ["Preço", 3]],
  ]);
});

test.each([writeCsv, writeXlsx])("a failure half way fails the file: %#", async (write) => {
  async function* failing() {
    yield [["a", 1]];
    throw new Error("The database went away");
  }
  await expect(buffer(write(sheetOf(failing())))).rejects.toThrow("went away");
});

test("a download's name is plain, so that Android can read it", () => {
  const headers = {};
  offerAs({ header: (name, value) => (headers[name] = value) }, 'Pão "Чай" 2.pdf');
  expect(headers["content-disposition"]).toBe('attachment; filename="Pao - 2.pdf"');
});

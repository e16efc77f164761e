import { buffer } from "node:stream/consumers";
import { constants, deflateRawSync } from "node:zlib";
import { Problem } from "@shelftrail/domain/problem";
import fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import { parseSheet } from "../../sheets/read/parseSheet";
import { writeXlsx } from "../../sheets/writeXlsx";
import { METRES, storeSheet } from "./storeSheet";

async function read(content, choices = {}) {
  const { outline, batches } = await parseSheet(storeSheet, {
    bytes: Buffer.from(content),
    language: "en",
    ...choices,
  });
  return { ...outline, rows: batches.flatMap((batch) => JSON.parse(batch)) };
}
const rowsOf = async (content, choices) => (await read(content, choices)).rows;
const refusalOf = (content, choices) => read(content, choices).catch((error) => error);

const workbook = ([titles, ...rows]) =>
  buffer(
    writeXlsx({
      name: "Plan1",
      language: "pt",
      columns: titles.map((title, i) => ({ title, value: (row) => row[i] ?? null })),
      batches: [rows],
    }),
  );

/** A workbook as other programs write it, around these pieces of XML. */
function bookWith({ rows, after = "", texts = "", styles = "" }) {
  const parts = { worksheet: "worksheets/a.xml", sharedStrings: "texts.xml", styles: "styles.xml" };
  const relations = Object.entries(parts).map(
    ([type, path]) => `<Relationship Id="${type}1" Type="any/${type}" Target="/xl/${path}"/>`,
  );
  const files = {
    "xl/worksheets/a.xml": `<x:worksheet><x:sheetData>${rows}</x:sheetData>${after}</x:worksheet>`,
    "xl/texts.xml": `<sst>${texts}</sst>`,
    "xl/styles.xml": `<styleSheet>${styles}</styleSheet>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${relations.join("")}</Relationships>`,
    "xl/workbook.xml": '<workbook><sheet name="Plan1" r:id="worksheet1"/></workbook>',
  };
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])),
    { level: 1 },
  );
}
const textRow = (row, cells) =>
  `<row r="${row}">${cells.map((text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`).join("")}</row>`;

const TABLE = [
  ["Código", "Nome", "Endereço", "Latitude", "Longitude"],
  ["007", "Pão & Cia", "Rua São João, 12, Sé, São Paulo", -23.5614, -46.6559],
  ["008", 'Empório "Três Irmãos"', "Praça da Sé; fundos", -23.55, -46.634],
];
const STORES = TABLE.slice(1).map(([code, name, address, lat, lon]) => ({
  code,
  name,
  address,
  point: { lat, lon },
  notes: [],
}));
const CLEAN = Papa.unparse(TABLE);
const withCommas = TABLE.map((cells) =>
  cells.map((cell) => (typeof cell === "number" ? String(cell).replace(".", ",") : cell)),
);

describe("a re-saved sheet gives the clean sheet's stores", () => {
  test.each(
    Object.entries({
      "UTF-8 with a byte order mark": `\ufeff${CLEAN}`,
      "Windows-1252, semicolons and decimal commas": iconv.encode(
        Papa.unparse(withCommas, { delimiter: ";" }),
        "win1252",
      ),
      "UTF-16 with tabs": iconv.encode(Papa.unparse(TABLE, { delimiter: "\t" }), "utf16"),
      "a separator line": `sep=,\r\n${CLEAN}`,
      "title rows": `Lojas\r\nRelatório de março, 2026\r\n\r\n${CLEAN}`,
      "empty rows": CLEAN.replaceAll("\r\n", "\r\n,,,,\n\n"),
      "old Mac line ends": CLEAN.replaceAll("\r\n", "\r"),
      "titles in other case": CLEAN.replace(/.*/, " CODIGO ,NOME_DA_LOJA,endereco,LAT,Lng"),
      "Spanish titles": CLEAN.replace(/.*/, "Código,Nombre,Dirección,Latitud,Longitud"),
      "titles with a prefix": CLEAN.replace(/.*/, "pdv_cod,pdv_nome,pdv_endereco,pdv_lat,pdv_lng"),
      "a row of totals": `${CLEAN}\r\nTotal,,,-47.1114,-93.2899`,
      "a repeated header": Papa.unparse([TABLE[0], TABLE[1], TABLE[0], TABLE[2]]),
      "an empty first column": Papa.unparse(TABLE.map((cells) => ["", ...cells.toReversed()])),
      "decomposed accents": CLEAN.normalize("NFD"),
      "a workbook with a title": workbook([["Lojas ativas", "", "", "", ""], [], ...TABLE]),
    }),
  )("%s", async (_, content) => expect(await rowsOf(await content)).toMatchObject(STORES));
});

test("rows keep the numbers that a spreadsheet shows", async () => {
  const rows = await rowsOf('Report\n\nname,address\n"Two\nlines",Rua A\n\nB,Rua B');
  expect(rows).toMatchObject([{ row: 4, name: "Two lines" }, { row: 6 }]);
});

test("a store may be called Total", async () => {
  const rows = await rowsOf("name,lat,lon\nShell,-23.5,-46.6\nBP,-23.4,-46.5\nTotal,-23.3,-46.4");
  expect(rows.map(({ name }) => name)).toEqual(["Shell", "BP", "Total"]);
});

test("a workbook is read as it shows: merged cells, styled text, kept zeros and far rows", async () => {
  const book = bookWith({
    texts: "<si><r><t>P&#227;o </t></r><r><t>&amp; Cia</t></r><rPh><t>pan</t></rPh></si>",
    styles: `<numFmts><numFmt numFmtId="164" formatCode="0000"/></numFmts>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs>`,
    rows: `${textRow(1, ["Código", "Nome", "Cidade"])}
      <row r="2"><c s="1"><f>3+4</f><v>7</v></c><c t="s"><v>0</v></c><c t="str"><v>Recife</v></c></row>
      ${textRow(3, ["8", "Lua"])}${textRow(2_000_000_000, ["9", "Sol", "Olinda"])}`,
    after: '<mergeCells><mergeCell ref="C2:C3"/></mergeCells>',
  });
  expect(await rowsOf(book)).toMatchObject([
    { code: "0007", name: "Pão & Cia", address: "Recife" },
    { code: "8", address: "Recife" },
    { row: 2_000_000_000, address: "Olinda" },
  ]);
});

test("columns are guessed from their values, and the guess can be corrected", async () => {
  const sheet =
    'id,nome,descricao,onde,apelido\n1,Sol,"Av. Brasil, 10","-23.5, -46.6",S\n2,Lua,"Rua Sete, 5","-23.4, -46.5",L';
  expect((await read(sheet)).mapping).toEqual({ name: 1, address: 2, coordinates: 3 });
  const mapping = { name: "Apelido", code: 0, address: null };
  expect((await read(sheet, { mapping })).mapping).toEqual({ name: 4, code: 0, coordinates: 3 });
  expect(await refusalOf(sheet, { mapping: { name: "Loja" } })).toMatchObject({
    code: "not_in_sheet",
  });
});

test("address columns make one line, and with no name column code and town name the store", async () => {
  expect(await rowsOf("storenum,street,número,city,state\n7,Rua Sete,15,Recife,PE")).toMatchObject([
    { code: "7", name: "7 Recife", address: "Rua Sete, 15, Recife, PE" },
  ]);
});

test("a doubtful value is reported with its row, the value and the fix", async () => {
  const rows = await rowsOf(
    "nome;lat;lon;raio\nA;-23,5;-46,6;1.500\nB;-23.561.414;-46,6;\nC;0;0;\nD;1,5;2,5;80;x\n;1,5;2,5;",
  );
  expect(rows).toEqual([
    { row: 2, problem: expect.stringMatching(/^raio "1.500": Write whole metres/) },
    { row: 3, problem: expect.stringMatching(/"-23.561.414".*such as -23.5614/) },
    { row: 4, problem: expect.stringContaining('"0", "0"') },
    { row: 5, problem: expect.stringMatching(/more cells than columns, from "x"/) },
    { row: 6, problem: expect.stringContaining("no name or code") },
  ]);
});

describe("a file that cannot be imported is refused with its cause", async () => {
  const book = await workbook(TABLE);
  const cell = (at) => `<row><c r="${at}"><v>1</v></c></row>`;

  test.each([
    ["file_empty", () => ""],
    ["sheet_has_no_rows", () => "name,address\n\n"],
    ["columns_missing", () => "wer,wo\nKiosk,Bonn"],
    ["quotes_broken", () => 'name,address\n"Sol,Rua A\nLua,Rua B'],
    ["not_a_sheet", () => Buffer.from("d0cf11e0a1b11ae1000000000000", "hex")],
    ["not_a_sheet", () => zipSync({ "content.xml": strToU8("<a/>") })],
    ["file_damaged", () => book.subarray(0, book.length / 2)],
    ["too_many_rows", () => `name,address\n${"a,b\n".repeat(50_001)}`],
    [
      "too_many_rows",
      () =>
        bookWith({ rows: Array.from({ length: 60_000 }, (_, i) => cell(`A${i + 1}`)).join("") }),
    ],
    ["sheet_too_large", () => `${"a,".repeat(600)}\n`],
    ["sheet_too_large", () => bookWith({ rows: cell("XFD40000") })],
    ["sheet_too_large", () => bookWith({ rows: textRow(1, ["a".repeat(5_000_000)]) })],
    ["sheet_too_large", () => `name,address\n${"a".repeat(40_000)},b`],
    [
      "sheet_too_large",
      () =>
        bookWith({
          texts: `<si><t>${"a".repeat(30_000)}</t></si>`,
          rows: '<row><c t="s"><v>0</v></c></row>'.repeat(2000),
        }),
    ],
  ])("%s", async (code, content) => expect(await refusalOf(content())).toMatchObject({ code }));

  test("an archive that unpacks to more than it declares", async () => {
    const megabyte = deflateRawSync(Buffer.alloc(2 ** 20), { finishFlush: constants.Z_FULL_FLUSH });
    const packed = Buffer.concat(Array(300).fill(megabyte));
    const path = "xl/worksheets/sheet1.xml";
    const header = Buffer.from(zipSync({ [path]: strToU8("<a/>") })).subarray(0, 30 + path.length);
    header.writeUInt32LE(packed.length, 18);
    const rest = zipSync(unzipSync(book, { filter: ({ name }) => name !== path }));
    expect(await refusalOf(Buffer.concat([header, packed, rest]))).toMatchObject({
      code: "sheet_too_large",
    });
  });

  test("damage anywhere in a workbook", () =>
    fc.assert(
      fc.asyncProperty(fc.nat(book.length - 1), fc.nat(255), async (at, byte) => {
        const outcome = await refusalOf(book.with(at, byte));
        expect(outcome instanceof Problem || outcome.rows.length > 0).toBe(true);
      }),
      { numRuns: 60 },
    ));
});

test("whatever the cells hold, each filled row is read or reported under its own number", () => {
  const cell = fc.oneof(
    fc.string(),
    fc.string({ unit: "grapheme" }),
    fc.double().map(String),
    fc.constantFrom('"', "\n", ";", "=1+1"),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(cell, { minLength: 4, maxLength: 4 }), { minLength: 1 }),
      fc.constantFrom(",", ";", "\t"),
      async (rows, delimiter) => {
        const table = [
          ["code", "name", "lat", "lon", "radius"],
          ...rows.map((cells, i) => [`c${i}`, ...cells]),
        ];
        const numbers = (await rowsOf(Papa.unparse(table, { delimiter }))).map(({ row }) => row);
        expect(numbers).toEqual(rows.map((_, i) => i + 2));
      },
    ),
  );
});

test("any bytes give rows or a refusal", () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom("", "name,city\n", "\ufeff", "PK\x03\x04"),
      fc.oneof(fc.uint8Array(), fc.string()),
      async (start, rest) => {
        const outcome = await refusalOf(Buffer.concat([Buffer.from(start), Buffer.from(rest)]));
        expect(outcome instanceof Problem || outcome.rows.length > 0).toBe(true);
      },
    ),
    { numRuns: 300 },
  ));

test("a radius is read only when it can mean one thing", () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 50_000 }),
      fc.constantFrom("", " m", ",0", ".00"),
      (metres, ending) => {
        expect(METRES.parse(`${metres}${ending}`)).toBe(metres);
        expect(METRES.parse((metres + 1000).toLocaleString("pt-BR"))).toBeUndefined();
      },
    ),
  ));

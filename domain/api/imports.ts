import { z } from "zod";
import { LIMITS } from "../limits";
import { defineProblem, problemBody } from "../problem";
import { explain } from "../validation";
import { defineEndpoint } from "./endpoint";
import { SHEET_TYPES, type SheetFormat } from "./exports";
import { byId, id, queryFlag, text } from "./fields";
import { role } from "./users";

export type ImportKind = "stores" | "team";

/** A longer sheet is answered with 202, and followed at `/imports/:id`. */
export const MOST_ROWS_AT_ONCE = 1000;
export const MOST_COLUMNS = 500;

export const PLACE_FIELDS = [
  "address",
  "number",
  "district",
  "city",
  "region",
  "postcode",
  "lat",
  "lon",
  "coordinates",
] as const;

export const IMPORT_FIELDS = {
  stores: ["name", "code", "chain", ...PLACE_FIELDS, "hours", "radiusM", "pinConfirmed", "active"],
  team: [
    "name",
    "lastName",
    "email",
    "role",
    "supervisor",
    "travelMode",
    "shiftStart",
    "shiftEnd",
    "workDays",
    ...PLACE_FIELDS,
  ],
} as const;
export type ImportField<Kind extends ImportKind = ImportKind> =
  (typeof IMPORT_FIELDS)[Kind][number];

function parseJson(written: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(written || "{}");
  } catch {
    context.addIssue({
      code: "custom",
      ...explain({ en: "This is not JSON.", pt: "Isto não é JSON." }),
    });
  }
}

const uploadFields = (kind: ImportKind) =>
  z.object({
    mapping: z
      .string()
      .transform(parseJson)
      .pipe(
        z.partialRecord(
          z.enum(IMPORT_FIELDS[kind]),
          z.union([z.int().min(0), text(500), z.null()]),
        ),
      )
      .optional()
      .describe(
        `JSON that corrects the guess: for a field, its column's title, its index from 0, or null for none. Fields: ${IMPORT_FIELDS[kind].join(", ")}`,
      ),
    sheet: text(100).optional().describe("Which sheet of a workbook to read"),
  });
export type SheetChoices = z.output<ReturnType<typeof uploadFields>>;

/** How a file was understood. */
export const sheetOutline = z.object({
  /** A workbook's sheets that hold anything, and the one that was read. */
  sheets: z.array(z.string()),
  sheet: z.string().optional(),
  columns: z.array(z.object({ title: z.string(), samples: z.array(z.string()) })),
  /** For each field that has a column, that column's index. */
  mapping: z.record(z.string(), z.int()),
  rows: z.int(),
});
export type SheetOutline = z.infer<typeof sheetOutline>;

const rowRemark = z.object({ row: z.int(), message: z.string() });
export type RowRemark = z.infer<typeof rowRemark>;

const previewRow = z.object({
  row: z.int(),
  outcome: z.enum(["created", "updated", "unchanged"]),
  name: z.string(),
  /** A store's address, or a person's e-mail. */
  detail: z.string(),
  code: z.string().nullish(),
  chain: z.string().nullish(),
  role: role.optional(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  pinConfirmed: z.boolean().optional(),
});
export type PreviewRow = z.infer<typeof previewRow>;

const importReport = sheetOutline.extend({
  /** Only a long import has one. */
  id: id.optional(),
  status: z.enum(["running", "done", "failed"]),
  /** From 0 to 1. */
  progress: z.number(),
  error: problemBody.optional(),
  dryRun: z.boolean(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  toConfirm: z.int(),
  /** The rows that were not stored. */
  problems: z.array(rowRemark),
  /** What was guessed or left aside in rows that were stored. */
  notes: z.array(rowRemark),
  /** The first rows, and for the map an even sample of all. */
  preview: z.array(previewRow),
  points: z.array(
    previewRow
      .pick({ row: true, name: true, pinConfirmed: true })
      .extend({ lat: z.number(), lon: z.number() }),
  ),
});
export type ImportReport = z.infer<typeof importReport>;

const importCall = (kind: ImportKind) =>
  ({
    method: "POST",
    query: z.object({
      dryRun: z.union([queryFlag, z.literal("").transform(() => true)]).default(false),
    }),
    upload: uploadFields(kind),
    response: importReport,
  }) as const;

export const importStores = defineEndpoint({
  ...importCall("stores"),
  path: "/stores/import",
  summary:
    "Add and update stores from a CSV or XLSX file; above 1,000 rows, 202 with an id to follow",
  access: "office",
});

export const importTeam = defineEndpoint({
  ...importCall("team"),
  path: "/users/import",
  summary:
    "Invite and update people from a CSV or XLSX file; above 1,000 rows, 202 with an id to follow",
  access: "admin",
});

export const IMPORT_CALLS = { stores: importStores, team: importTeam };

export const getImport = defineEndpoint({
  method: "GET",
  path: "/imports/:id",
  summary: "The progress of a long import, and then its result",
  access: "office",
  params: byId,
  response: importReport,
});

const storeExport = (format: SheetFormat) =>
  defineEndpoint({
    method: "GET",
    path: `/stores/export.${format}`,
    summary: "Every store, as a sheet that imports back unchanged",
    access: "office",
    download: SHEET_TYPES[format],
  });

export const exportStores = { csv: storeExport("csv"), xlsx: storeExport("xlsx") };

export const notASheet = defineProblem("not_a_sheet", 415, {
  en: "This is not a CSV or XLSX file. In your spreadsheet program, save it as one of those, with no password.",
  pt: "Este arquivo não é CSV nem XLSX. No seu programa de planilhas, salve-o em um desses formatos, sem senha.",
});

export const sheetHasNoRows = defineProblem("sheet_has_no_rows", 422, {
  en: "This sheet has no rows under its column titles.",
  pt: "Esta planilha não tem linhas abaixo dos títulos das colunas.",
});

export const tooManyRows = defineProblem("too_many_rows", 413, {
  en: `The limit is ${LIMITS.importRows.toLocaleString("en-US")} rows. Split the sheet and import each part.`,
  pt: `O limite é de ${LIMITS.importRows.toLocaleString("pt-BR")} linhas. Divida a planilha e importe cada parte.`,
});

export const sheetTooLarge = defineProblem("sheet_too_large", 413, {
  en: `The limit is ${LIMITS.importUnpackedMb} MB unpacked and ${MOST_COLUMNS} columns. Copy just the list into a new file.`,
  pt: `O limite é de ${LIMITS.importUnpackedMb} MB descompactados e ${MOST_COLUMNS} colunas. Copie só a lista para um arquivo novo.`,
});

export const cellTooLong = defineProblem(
  "sheet_too_large",
  413,
  ({ start }: { start: string }) => ({
    en: `The cell that starts with "${start}" holds over 32,767 characters. Shorten it.`,
    pt: `A célula que começa com "${start}" tem mais de 32.767 caracteres. Encurte-a.`,
  }),
);

export const quotesBroken = defineProblem("quotes_broken", 422, ({ row }: { row: number }) => ({
  en: `Row ${row} opens a quote (") that does not close at the end of its cell. Remove or close it.`,
  pt: `A linha ${row} abre aspas (") que não fecham no fim da célula. Remova-as ou feche-as.`,
}));

export const notInSheet = defineProblem("not_in_sheet", 422, ({ name }: { name: string }) => ({
  en: `This file has no column or sheet "${name}".`,
  pt: `Este arquivo não tem a coluna ou aba "${name}".`,
}));

const NEEDED_COLUMNS = {
  stores: {
    en: "Choose the column with each store's name or code, and those with its address, town or coordinates.",
    pt: "Escolha a coluna com o nome ou código de cada loja e as colunas com endereço, cidade ou coordenadas.",
  },
  team: {
    en: "Choose the columns with each person's name and e-mail.",
    pt: "Escolha as colunas com o nome e o e-mail de cada pessoa.",
  },
};

/** Its details hold the outline, from which the columns can be chosen. */
export const columnsMissing = defineProblem(
  "columns_missing",
  422,
  ({ kind }: SheetOutline & { kind: ImportKind }) => NEEDED_COLUMNS[kind],
);

export const importInterrupted = defineProblem("import_interrupted", 503, {
  en: "The import was interrupted, and nothing was changed. Try again.",
  pt: "A importação foi interrompida e nada foi alterado. Tente de novo.",
});

import { z } from "zod";
import { problemBody } from "../problem";
import { explain } from "../validation";
import { brandFilter } from "./brands";
import { defineEndpoint } from "./endpoint";
import { SHEET_TYPES, type SheetFormat } from "./exports";
import { byId, id, queryFlag, text } from "./fields";
import { role } from "./users";

export type ImportKind = keyof typeof IMPORT_FIELDS;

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

/** How a sheet of something else names a store. */
export const STORE_FIELDS = ["code", "store", "chain", "address", "storeId"] as const;

export const IMPORT_FIELDS = {
  stores: [
    "name",
    "code",
    "chain",
    ...PLACE_FIELDS,
    "hours",
    "contact",
    "phone",
    "entryNotes",
    "radiusM",
    "pinConfirmed",
    "active",
  ],
  team: [
    "name",
    "lastName",
    "email",
    "phone",
    "role",
    "supervisor",
    "travelMode",
    "shiftStart",
    "shiftEnd",
    "workDays",
    ...PLACE_FIELDS,
  ],
  schedules: [
    "promoter",
    "email",
    ...STORE_FIELDS,
    "days",
    "date",
    "week",
    "frequency",
    "everyWeeks",
    "order",
    "minutes",
    "template",
    "brand",
    "startsOn",
    "endsOn",
  ],
  contracts: [
    ...STORE_FIELDS,
    "timesAWeek",
    "timesAFortnight",
    "timesAMonth",
    "frequency",
    "per",
    "days",
    "minutes",
    "price",
    "template",
    "brand",
    "startsOn",
    "endsOn",
  ],
  products: ["name", "ean", "code", "category", "chains", "competitor", "brand"],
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

const sheetOwner = z.object({
  brandId: id.optional().describe("For contracts and products: the brand whose sheet this is"),
  templateId: id.optional().describe("For contracts: the template of rows that name none"),
});
export type SheetOwner = z.infer<typeof sheetOwner>;

const uploadFields = (kind: ImportKind) =>
  sheetOwner.extend({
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
    answers: z
      .string()
      .transform(parseJson)
      .pipe(z.record(z.string().regex(/^\w{1,40}$/), text(100)))
      .optional()
      .describe("JSON that answers a dry run's `questions`: for a `key`, the `value` of an option"),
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
  /** The columns whose titles are weekdays, weeks or dates. */
  dayColumns: z.array(z.int()).optional(),
  rows: z.int(),
});
export type SheetOutline = z.infer<typeof sheetOutline>;

const rowRemark = z.object({ row: z.int(), message: z.string() });

/** From those that most need a look to those that least do. */
export const NOTE_KINDS = [
  "plan_kept",
  "far_away",
  "pin_outdated",
  "failed_formula",
  "cut_short",
  "bad_coordinates",
  "supervisor_unknown",
  "contact_unused",
  "pin_kept",
  "hours_unused",
  "home_not_found",
  "name_made_up",
  "pin_guessed",
  "other",
] as const;

const rowNote = rowRemark.extend({ kind: z.enum(NOTE_KINDS) });
export type RowNote = z.infer<typeof rowNote>;

/** Answers that any question of their kind takes. */
export const LEAVE_OUT = "leave_out";
export const NEW_RECORD = "new";

const importQuestion = z.object({
  key: z.string(),
  /** One about a promoter, store or template also takes the id of any other. */
  kind: z.enum(["reading", "promoter", "template", "store", "same_or_new"]),
  message: z.string(),
  /** How many rows it settles, from which on. None if it is about the whole sheet. */
  rows: z.int(),
  firstRow: z.int().optional(),
  options: z.array(
    z.object({ value: z.string(), label: z.string(), detail: z.string().optional() }),
  ),
  /** The one that holds. While it is null, the rows are among the `problems`. */
  answer: z.string().nullable(),
  /** It has an answer even if none is sent. */
  assumed: z.boolean(),
});
export type ImportQuestion = z.infer<typeof importQuestion>;

const shownField = z.enum([...new Set(Object.values(IMPORT_FIELDS).flat()), "home"]);
export type ShownField = z.infer<typeof shownField>;

const fieldValue = z.union([z.string(), z.number(), z.boolean(), z.array(z.int()), z.null()]);
export type FieldValue = z.infer<typeof fieldValue>;

const changedRow = z.object({
  row: z.int(),
  name: z.string(),
  detail: z.string(),
  changes: z.array(z.object({ field: shownField, from: fieldValue, to: fieldValue })),
});
export type ChangedRow = z.infer<typeof changedRow>;

const previewRow = z.object({
  row: z.int(),
  outcome: z.enum(["created", "updated", "unchanged"]),
  name: z.string(),
  /** A store's address, a person's e-mail or phone, a visit's promoter, or a line's or product's brand. */
  detail: z.string(),
  code: z.string().nullish(),
  chain: z.string().nullish(),
  role: role.optional(),
  /** What else was read, by field. */
  values: z.partialRecord(shownField, fieldValue).optional(),
  lat: z.number().nullish(),
  lon: z.number().nullish(),
  pinConfirmed: z.boolean().optional(),
});
export type PreviewRow = z.infer<typeof previewRow>;

const removal = z.object({ name: z.string(), detail: z.string() });
export type Removal = z.infer<typeof removal>;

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
  /** The rows that were not stored, each with the key of any question that would settle it. */
  problems: z.array(rowRemark.extend({ question: z.string().optional() })),
  /** What was guessed or left aside in rows that were stored. */
  notes: z.array(rowNote),
  /** What the sheet leaves open. `answers` settles them. */
  questions: z.array(importQuestion),
  /** Every updated row, with its old and new values. */
  changed: z.array(changedRow),
  /** The visits that a route sheet takes off the plan. */
  removals: z.array(removal),
  /** New people with no e-mail, who need a link to get in. */
  withoutEmail: z.int().optional(),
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
    write: "repeatable",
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

export const importSchedules = defineEndpoint({
  ...importCall("schedules"),
  path: "/schedules/import",
  summary:
    "Make repeating days, and drafts of dated rows, from a route sheet; above 1,000 rows, 202 with an id to follow",
  access: "office",
});

export const importContracts = defineEndpoint({
  ...importCall("contracts"),
  path: "/contracts/import",
  summary:
    "Add and change contract lines from a client's sheet; above 1,000 rows, 202 with an id to follow",
  access: "office",
});

export const importProducts = defineEndpoint({
  ...importCall("products"),
  path: "/products/import",
  summary:
    "Add and update products from a CSV or XLSX file; above 1,000 rows, 202 with an id to follow",
  access: "office",
});

export const IMPORT_CALLS = {
  stores: importStores,
  team: importTeam,
  schedules: importSchedules,
  contracts: importContracts,
  products: importProducts,
};

export const getImport = defineEndpoint({
  method: "GET",
  path: "/imports/:id",
  summary: "The progress of a long import, and then its result",
  access: "office",
  params: byId,
  response: importReport,
});

function exportCalls<const More extends object>(list: string, what: string, more: More) {
  const call = (format: SheetFormat) =>
    ({
      ...more,
      method: "GET",
      path: `${list}/export.${format}`,
      summary: `${what}, as a sheet that imports back unchanged`,
      access: "office",
      download: SHEET_TYPES[format],
    }) as const;
  return { csv: call("csv"), xlsx: call("xlsx") };
}

export const exportStores = exportCalls("/stores", "Every store", {});
export const exportSchedules = exportCalls("/schedules", "Every stop of the repeating days", {});
export const exportProducts = exportCalls("/products", "The products", { query: brandFilter });

import { columnsMissing } from "@shelftrail/domain/api/importProblems";
import type {
  ImportField,
  ImportKind,
  SheetChoices,
  SheetOutline,
} from "@shelftrail/domain/api/imports";
import type { Language } from "@shelftrail/domain/language";
import { inBatches } from "../../jobs/batches";
import { mapColumns, titleCounter, type Clues, type Mapping } from "./columns";
import { readTable, type Table } from "./readTable";
import {
  inLanguage,
  quote,
  RowRefusal,
  SheetRow,
  unlessRefused,
  type WordedNote,
} from "./sheetRow";

export type RowOf<Kind extends ImportKind> = SheetRow<ImportField<Kind>>;
type Column = { index: number };

/** What one kind of import reads from a sheet. */
export interface SheetReader<Kind extends ImportKind, Values, More extends Column = never> {
  kind: Kind;
  clues: Clues<ImportField<Kind>>;
  /** A list with no known title is all data, as when it was pasted. */
  mayLackTitles?: boolean;
  /** For a layout whose titles are not just one line. */
  reshape?(table: Table): Table;
  /** Columns that are no one field's, since their titles are data. */
  moreColumns?(table: Table): More[];
  hasEnough(mapping: Mapping<ImportField<Kind>>, more: readonly More[]): boolean;
  readRow(row: RowOf<Kind>, more: readonly More[]): Values;
}

export interface SheetUpload extends SheetChoices {
  bytes: Uint8Array;
  language: Language;
}

export type ReadRow<Values> = Values & {
  row: number;
  notes: WordedNote[];
  /** An earlier row with the very same cells. */
  repeats?: number;
};

export interface ParsedSheet {
  outline: SheetOutline;
  /** JSON arrays of `ReadRow` and `RefusedRow`. As text they leave the thread without holding up the server. */
  batches: string[];
}

const SAMPLES = 3;
const SAMPLED_LINES = 200;

const outlineOf = (
  { sheets, sheet, titles, lines }: Table,
  mapping: Mapping<string>,
): SheetOutline => ({
  sheets,
  sheet,
  columns: titles.map((title, i) => {
    const values = new Set(
      lines.slice(0, SAMPLED_LINES).map(({ cells }) => cells[i]?.slice(0, 80)),
    );
    return { title: title.slice(0, 200), samples: [...values].filter(Boolean).slice(0, SAMPLES) };
  }),
  mapping: mapping as SheetOutline["mapping"],
  rows: lines.length,
});

const tooManyCells = (extra: string) =>
  new RowRefusal({
    en: `There are more cells than columns, from ${quote(extra)} on. Put quotes around any value that holds the separator.`,
    pt: `Há mais células do que colunas, a partir de ${quote(extra)}. Ponha entre aspas os valores que contêm o separador.`,
  });

const failedFormula = (title: string) =>
  ({
    kind: "failed_formula",
    en: `The cell under ${quote(title)} shows a formula's error, and counts as blank.`,
    pt: `A célula de ${quote(title)} mostra um erro de fórmula e conta como vazia.`,
  }) as const;

export async function parseSheet<Kind extends ImportKind, Values, More extends Column>(
  {
    kind,
    clues,
    mayLackTitles,
    reshape,
    moreColumns,
    hasEnough,
    readRow,
  }: SheetReader<Kind, Values, More>,
  { bytes, language, ...chosen }: SheetUpload,
): Promise<ParsedSheet> {
  const found = await readTable(
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    titleCounter(clues),
    { sheet: chosen.sheet, mayLackTitles },
  );
  const table = reshape?.(found) ?? found;
  const mapping = mapColumns(table, clues, chosen.mapping);
  const more = (moreColumns?.(table) ?? []).filter(
    ({ index }) => !Object.values(mapping).includes(index),
  );
  const outline = {
    ...outlineOf(table, mapping),
    dayColumns: moreColumns && more.map(({ index }) => index),
  };
  if (!hasEnough(mapping, more)) throw columnsMissing({ ...outline, kind });

  const used = new Set([...Object.values(mapping), ...more.map(({ index }) => index)]);
  const firstSeen = new Map<string, number>();
  const rows = table.lines.map(({ row, cells, failed = [] }) => {
    const content = cells.join("\t").trimEnd();
    const repeats = firstSeen.get(content);
    firstSeen.set(content, repeats ?? row);
    return unlessRefused(row, language, (): ReadRow<Values> => {
      const extra = cells.slice(table.mostCells).find(Boolean);
      if (extra) throw tooManyCells(extra);
      const reading = new SheetRow(cells, table.titles, mapping);
      for (const index of failed.filter((each) => used.has(each)))
        reading.notes.push(failedFormula(table.titles[index]));
      return {
        ...readRow(reading, more),
        row,
        repeats,
        notes: reading.notes.map((note) => inLanguage(note, language)),
      };
    });
  });
  return { outline, batches: inBatches(rows).map((batch) => JSON.stringify(batch)) };
}

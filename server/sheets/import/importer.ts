import { isDeepStrictEqual } from "node:util";
import type {
  ChangedRow,
  FieldValue,
  ImportKind,
  ImportReport,
  PreviewRow,
  SheetOutline,
  SheetOwner,
  ShownField,
} from "@shelftrail/domain/api/imports";
import type { Language } from "@shelftrail/domain/language";
import { setImmediate as letOthersRun } from "node:timers/promises";
import { statement, type Tx } from "../../db/transaction";
import type { Actor } from "../../http/actor";
import type { Transact } from "../../http/handler";
import type { Services } from "../../services";
import type { ReadRow } from "../read/parseSheet";
import type { RefusedRow, WordedNote } from "../read/sheetRow";
import type { Questions } from "./questions";

export interface ImportOrder extends SheetOwner {
  actor: Pick<Actor, "id" | "companyId" | "timezone" | "today">;
  language: Language;
  dryRun: boolean;
  answers: Record<string, string>;
}

export interface ImportContext extends ImportOrder {
  services: Services;
  transact: Transact;
  /** How many rows the reader refused. */
  unreadRows: number;
  /** Hears what share of the work is done. It throws if the import must stop. */
  onProgress(share: number): void;
}

export type Outcome = Pick<PreviewRow, "outcome"> & Pick<ChangedRow, "changes">;
type StoredRow = PreviewRow & Outcome & { notes: WordedNote[] };
export type RowResult = StoredRow | RefusedRow;

export interface ImportResult extends Partial<Pick<ImportReport, "removals" | "withoutEmail">> {
  rows: RowResult[];
  questions?: Questions;
}

export type Shown = Partial<Record<ShownField, FieldValue>>;

/** What becomes of a record, given its fields as the preview shows them. */
export function outcomeOf(before: Shown | undefined, after: Shown): Outcome {
  if (!before) return { outcome: "created", changes: [] };
  const changes = (Object.keys(after) as ShownField[]).flatMap((field) => {
    const [from = null, to = null] = [before[field], after[field]];
    return from === to || isDeepStrictEqual(from, to) ? [] : { field, from, to };
  });
  return { outcome: changes.length > 0 ? "updated" : "unchanged", changes };
}

export interface Importer<Values> {
  kind: ImportKind;
  /** The thread that turns an upload into rows. */
  thread: string;
  /** Does the slow work, outside any transaction. What it returns then stores every row in one. */
  prepare(
    rows: ReadRow<Values>[],
    context: ImportContext,
  ): Promise<(tx: Tx) => Promise<ImportResult>>;
}

const lockImports = statement(
  "select pg_advisory_xact_lock(hashtextextended('import of ' || $1 || current_company(), 0))",
);

/** Or a file sent twice at once would find none of its rows both times, and add them twice. */
export const oneImportAtATime = (tx: Tx, kind: ImportKind) => tx.run(lockImports, [kind]);

export const isRefused = (row: object): row is RefusedRow => "problem" in row;

const PREVIEW_ROWS = 100;
const MAP_POINTS = 2000;

export function reportOf(
  outline: SheetOutline,
  dryRun: boolean,
  { rows: results, questions, removals = [], withoutEmail }: ImportResult,
): ImportReport {
  results.sort((a, b) => a.row - b.row);
  const stored = results.filter((row): row is StoredRow => !isRefused(row));
  const count = (outcome: StoredRow["outcome"]) =>
    stored.filter((row) => row.outcome === outcome).length;
  const step = Math.ceil(stored.length / MAP_POINTS);
  return {
    ...outline,
    status: "done",
    progress: 1,
    dryRun,
    created: count("created"),
    updated: count("updated"),
    unchanged: count("unchanged"),
    toConfirm: stored.filter((row) => row.pinConfirmed === false).length,
    problems: results
      .filter(isRefused)
      .map(({ problem, ...row }) => ({ ...row, message: problem })),
    notes: stored.flatMap(({ row, notes }) => notes.map((note) => ({ row, ...note }))),
    questions: questions?.list() ?? [],
    changed: stored.flatMap(({ row, name, detail, changes }) =>
      changes.length > 0 ? { row, name, detail, changes } : [],
    ),
    removals,
    withoutEmail,
    preview: stored.slice(0, PREVIEW_ROWS),
    points: stored.flatMap(({ row, name, lat = null, lon = null, pinConfirmed }, i) =>
      i % step === 0 && lat !== null && lon !== null ? { row, name, lat, lon, pinConfirmed } : [],
    ),
  };
}

/** Returns the last step, which stores the rows and gives what became of each. */
export async function prepareImport<Values>(
  importer: Importer<Values>,
  batches: readonly string[],
  context: Omit<ImportContext, "unreadRows">,
) {
  const rows: (ReadRow<Values> | RefusedRow)[] = [];
  for (const batch of batches) {
    rows.push(...(JSON.parse(batch) as typeof rows));
    await letOthersRun();
  }
  const unread = rows.filter(isRefused);
  const store = await importer.prepare(
    rows.filter((row): row is ReadRow<Values> => !isRefused(row)),
    { ...context, unreadRows: unread.length },
  );
  return async (tx: Tx): Promise<ImportResult> => {
    const result = await store(tx);
    return { ...result, rows: result.rows.concat(unread) };
  };
}

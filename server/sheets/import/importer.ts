import type {
  ImportKind,
  ImportReport,
  PreviewRow,
  SheetOutline,
} from "@shelftrail/domain/api/imports";
import type { Language } from "@shelftrail/domain/language";
import { setImmediate as letOthersRun } from "node:timers/promises";
import type { Tx } from "../../db/transaction";
import type { Actor } from "../../http/actor";
import type { Transact } from "../../http/handler";
import type { Services } from "../../services";
import type { ReadRow } from "../read/parseSheet";
import type { RefusedRow } from "../read/sheetRow";

export interface ImportOrder {
  actor: Pick<Actor, "id" | "companyId" | "timezone" | "today">;
  language: Language;
  dryRun: boolean;
}

export interface ImportContext extends ImportOrder {
  services: Services;
  transact: Transact;
  /** Hears what share of the work is done. It throws if the import must stop. */
  onProgress(share: number): void;
}

type StoredRow = PreviewRow & { notes: string[] };
export type RowResult = StoredRow | RefusedRow;

export interface Importer<Values> {
  kind: ImportKind;
  /** The thread that turns an upload into rows. */
  thread: string;
  /** Does the slow work, outside any transaction. What it returns then stores every row in one. */
  prepare(
    rows: ReadRow<Values>[],
    context: ImportContext,
  ): Promise<(tx: Tx) => Promise<RowResult[]>>;
}

export const isRefused = (row: object): row is RefusedRow => "problem" in row;

const PREVIEW_ROWS = 100;
const MAP_POINTS = 2000;

export function reportOf(
  outline: SheetOutline,
  dryRun: boolean,
  results: RowResult[],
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
    problems: results.filter(isRefused).map(({ row, problem }) => ({ row, message: problem })),
    notes: stored.flatMap(({ row, notes }) => notes.map((message) => ({ row, message }))),
    preview: stored.slice(0, PREVIEW_ROWS),
    points: stored.flatMap(({ row, name, lat, lon, pinConfirmed }, i) =>
      i % step === 0 && lat !== null && lon !== null ? { row, name, lat, lon, pinConfirmed } : [],
    ),
  };
}

/** Returns the last step, which stores the rows and gives what became of each. */
export async function prepareImport<Values>(
  importer: Importer<Values>,
  batches: readonly string[],
  context: ImportContext,
) {
  const rows: (ReadRow<Values> | RefusedRow)[] = [];
  for (const batch of batches) {
    rows.push(...(JSON.parse(batch) as typeof rows));
    await letOthersRun();
  }
  const store = await importer.prepare(
    rows.filter((row): row is ReadRow<Values> => !isRefused(row)),
    context,
  );
  return async (tx: Tx) => (await store(tx)).concat(rows.filter(isRefused));
}

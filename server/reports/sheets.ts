import type { Tx } from "../db/transaction";
import type { Transact } from "../http/handler";
import type { SheetColumn, SheetLayout } from "../sheets/layout";
import { answerColumns, answerRows } from "./answerSheet";
import type { Edition } from "./edition";
import { readInBatches, type Selection } from "./matching";
import { productColumns, productRows } from "./productSheet";
import { taskColumns, taskRows } from "./taskSheet";
import { sheetRows } from "./visitRows";
import { visitColumns } from "./visitSheet";
import type { Words } from "./words";

/** A batch has few enough visits to hold the event loop for some milliseconds only. */
const sheet =
  <Row>(
    title: keyof Words,
    visitsPerBatch: number,
    rows: (tx: Tx, selection: Selection, visitIds: string[]) => Promise<Row[]>,
    columns: (edition: Edition) => SheetColumn<Row>[],
  ) =>
  (edition: Edition, transact: Transact): SheetLayout<Row> => ({
    name: edition.words[title],
    language: edition.language,
    columns: columns(edition),
    batches: readInBatches(transact, edition.selection, visitsPerBatch, rows),
  });

export const SHEETS = {
  visits: sheet("visits", 300, sheetRows, visitColumns),
  tasks: sheet("tasks", 300, taskRows, taskColumns),
  answers: sheet("answers", 60, answerRows, answerColumns),
  products: sheet("products", 20, productRows, productColumns),
};

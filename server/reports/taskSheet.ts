import { OUTCOME_NAMES } from "@shelftrail/domain/visitWords";
import type { Tx } from "../db/transaction";
import { amongVisitColumns, momentColumn } from "./columns";
import type { Edition } from "./edition";
import type { Selection } from "./matching";
import { sheetRows } from "./visitRows";

export async function taskRows(tx: Tx, selection: Selection, visitIds: readonly string[]) {
  const visits = await sheetRows(tx, selection, visitIds);
  return visits.flatMap((visit) => visit.tasks.map((task) => ({ task, ...visit })));
}

type TaskRow = Awaited<ReturnType<typeof taskRows>>[number];

const noteOf = ({ task, decisions }: TaskRow) =>
  task.outcome === "voided"
    ? (decisions.findLast(({ templateId }) => templateId === task.templateId)?.note ?? null)
    : task.note;

/** A visit's minutes are left to its own sheet: here they would be summed once for each task. */
export function taskColumns(edition: Edition) {
  const { words, language, selection } = edition;
  return amongVisitColumns<TaskRow>(
    edition,
    [
      { title: words.brand, width: 18, value: ({ task }) => task.brand },
      { title: words.template, width: 26, value: ({ task }) => task.name },
      { title: words.outcome, value: ({ task }) => OUTCOME_NAMES[language][task.outcome] },
      { title: words.reason, width: 30, value: ({ task }) => task.reason },
      momentColumn(edition, words.checkIn, (row) => row.checkInAt),
      { title: words.address, width: 40, value: (row) => row.storeAddress },
    ],
    [!selection.brand && { title: words.note, width: 30, value: noteOf }],
  );
}

import { OUTCOME_NAMES } from "@shelftrail/domain/visitWords";
import { amongVisitColumns, momentColumn } from "./columns";
import type { Edition } from "./edition";
import type { VisitRow } from "./visitRows";
import type { Words } from "./words";

/** Says how the minutes are known, unless the phone's clock measured them. */
function minutesRemark(words: Words, row: VisitRow) {
  if (row.minutesInStore === null) return row.shownStatus === "done" ? words.unknown : null;
  if (row.correctedMin !== null) return words.corrected;
  return row.leftAt && words.stated;
}

export function visitColumns(edition: Edition) {
  const { words, language, selection } = edition;
  const notDone = ({ tasks }: VisitRow) =>
    tasks
      .filter(({ outcome }) => outcome === "not_done" || outcome === "voided")
      .map(({ name, outcome, reason }) => `${name}: ${reason ?? OUTCOME_NAMES[language][outcome]}`);
  return amongVisitColumns<VisitRow>(
    edition,
    [
      { title: words.stop, width: 8, value: (row) => row.seq || null },
      { title: words.plannedArrival, value: (row) => row.plannedArrival },
      momentColumn(edition, words.checkIn, (row) => row.checkInAt),
      momentColumn(edition, words.checkOut, (row) => row.checkOutAt),
      { title: words.plannedMinutes, value: (row) => (row.routeId ? row.plannedMin : null) },
      { title: words.minutesInStore, value: (row) => row.minutesInStore },
      { title: words.distance, value: (row) => row.checkInDistM },
      {
        title: words.accuracy,
        value: (row) => row.checkInAccuracyM && Math.round(row.checkInAccuracyM),
      },
      { title: words.photosTaken, value: (row) => row.photosTaken },
      { title: words.photosReceived, value: (row) => row.photosReceived },
      {
        title: words.templates,
        width: 34,
        value: (row) => row.tasks.map(({ name }) => name).join(", "),
      },
      { title: words.address, width: 40, value: (row) => row.storeAddress },
      { title: words.skipReason, width: 30, value: (row) => row.skipReason },
    ],
    [
      { title: words.minutesRemark, width: 24, value: (row) => minutesRemark(words, row) },
      momentColumn(edition, words.leftAt, (row) => row.leftAt),
      { title: words.tasksNotDone, width: 34, value: (row) => notDone(row).join("; ") },
      !selection.brand && { title: words.note, width: 30, value: (row) => row.skipNote },
    ],
  );
}

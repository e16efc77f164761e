import type { AnsweredVisit } from "../api/visits";
import { Problem } from "../problem";
import { isFinished } from "./routeState";
import { judgeBatch, type HeldRecords, type SentChange } from "./syncBatch";
import type { Receipt } from "./syncReceipt";
import { OPEN_TASK } from "./tasks";
import { NOT_BEGUN, NOT_ENDED } from "./visitBlanks";

/** A change that arrived after another phone had ended its visit. */
interface KeptChange {
  sent: SentChange;
  receipt: Receipt;
}

const typeOf = ({ sent: { change } }: KeptChange) =>
  change instanceof Problem ? null : change.type;

/** A skipped visit keeps its answers, which the second record adds to. A done one is told anew. */
function reopened(visit: AnsweredVisit, withCheckIn: boolean): AnsweredVisit {
  const open: AnsweredVisit = {
    ...visit,
    ...NOT_ENDED,
    status: "checked_in",
    flags: visit.flags.filter((flag) => flag !== "skipped"),
    minutesInStore: null,
    correctedMin: null,
    tasks: visit.tasks.map((task) =>
      task.outcome === "voided" ? task : { ...task, ...OPEN_TASK },
    ),
    ...(visit.status === "done" && { answers: [], observations: [] }),
  };
  const ofPhotos = visit.flags.filter((flag) => flag === "photo_old" || flag === "photo_reused");
  return withCheckIn ? open : { ...open, ...NOT_BEGUN, flags: ofPhotos };
}

/** The skip with which a visit ended, as a change. */
export function skipOf(visit: AnsweredVisit): SentChange {
  const { id: visitId, tasks } = visit;
  const change = {
    type: "skip" as const,
    visitId,
    clientId: visitId,
    at: visit.skippedAt ?? "",
    reason: visit.skipReason ?? "",
    note: visit.skipNote,
    photoId: visit.skipPhotoId,
    lat: visit.endLat,
    lon: visit.endLon,
    accuracyM: visit.endAccuracyM,
    templateVersions: Object.fromEntries(
      tasks.map((task) => [task.templateId, task.templateVersion]),
    ),
  };
  return { raw: change, clientId: visitId, visitId, change };
}

/**
 * The visit as it would stand had the kept changes come first. If they do not end a skipped
 * visit, its skip follows them.
 */
export function secondRecordOf(
  first: AnsweredVisit,
  kept: readonly KeptChange[],
  records: HeldRecords,
) {
  const held = records.visits.find(({ visit }) => visit.id === first.id);
  const last = kept.at(-1);
  if (!held || !last) return { visit: first, acceptable: false };

  const after = (visit: AnsweredVisit, { sent, receipt }: KeptChange) => {
    const alone = { ...records, ledger: [], visits: [{ ...held, visit }] };
    return judgeBatch([sent], alone, receipt).visits.get(visit.id) ?? visit;
  };
  const types = kept.map(typeOf);
  const start = reopened(held.visit, first.checkInAt !== null && !types.includes("checkin"));
  const told = kept.reduce(after, start);
  if (first.status !== "skipped") return { visit: told, acceptable: false };

  return {
    visit: isFinished(told) ? told : after(told, { ...last, sent: skipOf(first) }),
    acceptable:
      told.status === "done" ||
      told.answers !== start.answers ||
      told.observations !== start.observations,
  };
}

import type { FieldChanges, LoggedAction } from "@shelftrail/domain/api/audit";
import { notFound } from "@shelftrail/domain/api/problems";
import type { AnsweredVisit, Decision } from "@shelftrail/domain/api/visits";
import {
  correctMinutes,
  hidePhoto,
  noTimeInStore,
  restoreTask,
  showPhoto,
  taskNotDone,
  voidTask,
} from "@shelftrail/domain/api/visitsReview";
import { photosOf } from "@shelftrail/domain/rules/steps";
import { withTask } from "@shelftrail/domain/rules/tasks";
import { recordedMinutes } from "@shelftrail/domain/rules/visitTime";
import { isOpen } from "@shelftrail/domain/rules/visitWork";
import { logChange } from "../audit/log";
import { statement, type Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { lockVisit, readVisit } from "./locks";

export interface Deciding {
  tx: Tx;
  actor: { id: string };
  now: Date;
}

const LOGGED_AS: Record<Decision["kind"], LoggedAction> = {
  void: "task_voided",
  restore: "task_restored",
  minutes: "minutes_corrected",
  hide_photo: "photo_hidden",
  show_photo: "photo_shown",
  accept_work: "work_accepted",
};

const writeDecided = statement(`
  update visits set (worked_tasks, corrected_min, hidden_photo_ids, decisions) = (
    select * from json_to_record($2)
      as decided (tasks worked_task[], "correctedMin" int, "hiddenPhotoIds" uuid[], decisions jsonb))
  where id = $1`);

/** Stores a locked visit as the office has decided it, with the decision beside it and in the admins' log. */
export async function recordDecision(
  { tx, actor, now }: Deciding,
  decided: AnsweredVisit,
  decision: Omit<Decision, "at">,
  changes?: FieldChanges,
) {
  const { id: visitId, promoterId: userId } = decided;
  const decisions = [...decided.decisions, { ...decision, at: now.toISOString() }];
  const action = LOGGED_AS[decision.kind];
  const [, , visit] = await Promise.all([
    tx.run(writeDecided, [visitId, JSON.stringify({ ...decided, decisions })]),
    logChange(tx, actor.id, { action, visitId, userId, changes, note: decision.note || undefined }),
    readVisit(tx, visitId),
  ]);
  return visit;
}

// A decision that already holds is not recorded again.

export async function decideTask(
  deciding: Deciding,
  { id, templateId }: { id: string; templateId: string },
  kind: "void" | "restore",
  note: string,
) {
  const visit = await lockVisit(deciding.tx, id);
  const task = visit.tasks.find((each) => each.templateId === templateId);
  if (!task) throw notFound();
  if (task.outcome !== "done" && task.outcome !== "voided") throw taskNotDone();
  const outcome = kind === "void" ? "voided" : "done";
  if (task.outcome === outcome) return visit;
  const decided = { ...visit, tasks: withTask(visit, { ...task, outcome }) };
  return recordDecision(deciding, decided, { kind, templateId, note }, { task: { to: task.name } });
}

const photosCited = ({ answers, tasks, skipPhotoId }: AnsweredVisit) => [
  ...answers.flatMap(photosOf),
  ...tasks.map(({ photoId }) => photoId),
  skipPhotoId,
];

export async function decidePhoto(
  deciding: Deciding,
  { id, mediaId }: { id: string; mediaId: string },
  kind: "hide_photo" | "show_photo",
  note: string,
) {
  const visit = await lockVisit(deciding.tx, id);
  if (!photosCited(visit).includes(mediaId)) throw notFound();
  const hide = kind === "hide_photo";
  if (visit.hiddenPhotoIds.includes(mediaId) === hide) return visit;
  const others = visit.hiddenPhotoIds.filter((hidden) => hidden !== mediaId);
  const hiddenPhotoIds = hide ? [...others, mediaId] : others;
  return recordDecision(deciding, { ...visit, hiddenPhotoIds }, { kind, mediaId, note });
}

const minutes = handle(correctMinutes, async (call) => {
  const visit = await lockVisit(call.tx, call.params.id);
  if (visit.checkInAt === null || isOpen(visit)) throw noTimeInStore();
  const correctedMin = call.body.minutes;
  if (correctedMin === visit.correctedMin) return visit;
  return recordDecision(
    call,
    { ...visit, correctedMin },
    { kind: "minutes", ...call.body },
    { minutes: { from: visit.minutesInStore, to: correctedMin ?? recordedMinutes(visit) } },
  );
});

export const decisionHandlers = [
  handle(voidTask, (call) => decideTask(call, call.params, "void", call.body.note)),
  handle(restoreTask, (call) => decideTask(call, call.params, "restore", call.body.note)),
  handle(hidePhoto, (call) => decidePhoto(call, call.params, "hide_photo", call.body.note)),
  handle(showPhoto, (call) => decidePhoto(call, call.params, "show_photo", call.body.note)),
  minutes,
];

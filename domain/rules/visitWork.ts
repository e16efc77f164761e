import { mediaUrlOf } from "../api/media";
import type { ChangeOf, VisitChange } from "../api/sync";
import type { Answer, AnsweredVisit, Visit } from "../api/visits";
import { defineProblem } from "../problem";
import {
  arrivalFlags,
  departureFlags,
  isOldPhoto,
  placeOf,
  withFlags,
  type PinnedStore,
  type Place,
} from "./flags";
import { checkObservation, withObservation } from "./observations";
import { isFinished } from "./routeState";
import { checkAnswer, isSameStep, photosOf, type StepRef } from "./steps";
import {
  DONE,
  endedTasks,
  hasWork,
  isComplete,
  notDoneFor,
  OPEN_TASK,
  openSteps,
  taskOf,
  tasksWorkedAt,
  withTask,
  type TaskTemplate,
} from "./tasks";
import { NOT_BEGUN } from "./visitBlanks";
import { recordedMinutes } from "./visitTime";

export const visitFinished = defineProblem("visit_finished", 409, {
  en: "This visit is already finished.",
  pt: "Esta visita já foi encerrada.",
});

export const anotherVisitOpen = defineProblem("another_visit_open", 409, {
  en: "Check out of your open visit first.",
  pt: "Faça primeiro o check-out da visita em aberto.",
});

const notCheckedIn = defineProblem("not_checked_in", 409, {
  en: "Check in before you check out.",
  pt: "Faça o check-in antes do check-out.",
});

const workBegun = defineProblem("work_begun", 409, {
  en: "This check-in cannot be undone, because the visit already has answers.",
  pt: "Não é possível desfazer este check-in, porque a visita já tem respostas.",
});

export const unknownTask = defineProblem("unknown_task", 422, {
  en: "This task is not part of the visit.",
  pt: "Esta tarefa não faz parte da visita.",
});

export const unknownStep = defineProblem("unknown_step", 422, {
  en: "This step is not part of the visit's tasks.",
  pt: "Esta etapa não faz parte das tarefas da visita.",
});

export const stepsMissing = defineProblem<{ missing: StepRef[] }>("steps_missing", 422, {
  en: "Answer the required steps before you check out.",
  pt: "Responda às etapas obrigatórias antes do check-out.",
});

/** What a change is judged against, besides its visit. */
export interface VisitContext {
  store: PinnedStore;
  /** The visit's templates at the versions that the phone showed. */
  templates: readonly TaskTemplate[];
  anotherOpen?: boolean;
  /** Those of the cited photos whose bytes the server has. */
  photos?: readonly { id: string; takenAt: string | null }[];
}

/** The one visit at which a promoter is. One that was left open no longer counts. */
export const isOpen = (visit: Pick<Visit, "status" | "flags">) =>
  visit.status === "checked_in" && !visit.flags.includes("left_open");

/** Whether being at `other` bars a check-in at `visit`. One left from an earlier day does not. */
export const barsCheckIn = (
  other: Pick<Visit, "status" | "flags" | "date">,
  visit: Pick<Visit, "date">,
  today: string,
) => isOpen(other) && !(other.date < visit.date && other.date < today);

/**
 * How one change moves a visit: the phone's instant view and the server both call this.
 * Returns a new visit, or the same if nothing changes. Throws the `Problem` that refuses the change.
 */
export function applyChange(
  visit: AnsweredVisit,
  change: VisitChange,
  context: VisitContext,
): AnsweredVisit {
  if (isFinished(visit)) throw visitFinished();
  switch (change.type) {
    case "checkin":
      return checkIn(visit, change, context);
    case "undo_checkin":
      return undoCheckIn(visit);
    case "answer":
      return answer(visit, change, context);
    case "product":
      return observe(visit, change, context);
    case "not_done":
    case "undo_not_done":
      return decideTask(visit, change, context);
    case "checkout":
      return checkOut(visit, change, context);
    case "skip":
      return skip(visit, change, context);
  }
}

function checkIn(
  visit: AnsweredVisit,
  change: ChangeOf<"checkin">,
  { store, anotherOpen }: VisitContext,
) {
  if (visit.status === "checked_in") return visit;
  if (anotherOpen) throw anotherVisitOpen();

  const place = placeOf(change, store);
  const tasks =
    visit.status === "missed"
      ? visit.tasks.map((task) => (task.outcome === "missed" ? { ...task, ...OPEN_TASK } : task))
      : visit.tasks;
  return withFlags<AnsweredVisit>(
    {
      ...visit,
      status: "checked_in",
      cancelled: visit.cancelled && visit.routeId !== null,
      checkInAt: change.at,
      checkInLat: place?.lat ?? null,
      checkInLon: place?.lon ?? null,
      checkInAccuracyM: place?.accuracyM ?? null,
      checkInDistM: place?.distM ?? null,
      outsideRadius: place?.outside ?? false,
      tasks,
    },
    ...arrivalFlags(place, store),
    change.mocked === true && "mock_location",
    visit.routeId === null && "unplanned",
  );
}

/** An unplanned visit has nothing to go back to, so it is called off. */
function undoCheckIn(visit: AnsweredVisit): AnsweredVisit {
  if (visit.status !== "checked_in") return visit;
  if (hasWork(visit)) throw workBegun();
  const cancelled = visit.cancelled || visit.routeId === null;
  return { ...visit, ...NOT_BEGUN, cancelled, minutesInStore: null, correctedMin: null };
}

function stepCited(change: ChangeOf<"answer" | "product">, templates: readonly TaskTemplate[]) {
  const template = templates.find(
    ({ id, version }) => id === change.templateId && version === change.templateVersion,
  );
  const position = template?.steps.findIndex((step) => step.id === change.stepId) ?? -1;
  if (!template || position < 0) throw unknownStep();
  return { template, position, step: template.steps[position] };
}

function answer(
  visit: AnsweredVisit,
  change: ChangeOf<"answer">,
  { templates, photos = [] }: VisitContext,
) {
  const { clientId, templateId, templateVersion, stepId, answeredAt } = change;
  const { template, step, position } = stepCited(change, templates);
  const value = checkAnswer(step, change.value);
  const earlier = visit.answers.find((held) => isSameStep(held, change));
  const cited = photosOf({ type: step.type, value });
  const arrived = photos.filter(({ id }) => cited.includes(id));
  const given: Answer = {
    id: earlier?.id ?? clientId,
    visitId: visit.id,
    templateId,
    templateVersion,
    stepId,
    label: step.label,
    type: step.type,
    position,
    value,
    photoUrls: cited
      .map(mediaUrlOf)
      .filter(
        (url) =>
          earlier?.photoUrls.includes(url) || arrived.some(({ id }) => mediaUrlOf(id) === url),
      ),
    answeredAt,
    clientId,
  };
  const answers = earlier
    ? visit.answers.map((held) => (held === earlier ? given : held))
    : [...visit.answers, given];
  return withFlags(
    { ...visit, answers, tasks: tasksWorkedAt(visit, template) },
    arrived.some(({ takenAt }) => isOldPhoto(takenAt, visit)) && "photo_old",
  );
}

function observe(visit: AnsweredVisit, change: ChangeOf<"product">, { templates }: VisitContext) {
  const { templateId, stepId, productId } = change;
  const { template, step } = stepCited(change, templates);
  const seen = { templateId, stepId, productId, value: checkObservation(step, change.value) };
  const observations = withObservation(visit.observations, seen);
  return { ...visit, observations, tasks: tasksWorkedAt(visit, template) };
}

function decideTask(
  visit: AnsweredVisit,
  change: ChangeOf<"not_done" | "undo_not_done">,
  { templates }: VisitContext,
) {
  const template = templates.find(({ id }) => id === change.templateId);
  if (!template) throw unknownTask();
  const outcome = change.type === "not_done" ? notDoneFor(change) : OPEN_TASK;
  return { ...visit, tasks: withTask(visit, { ...taskOf(visit, template), ...outcome }) };
}

const endedAt = (place: Place | null) => ({
  endLat: place?.lat ?? null,
  endLon: place?.lon ?? null,
  endAccuracyM: place?.accuracyM ?? null,
  endDistM: place?.distM ?? null,
});

function checkOut(
  visit: AnsweredVisit,
  change: ChangeOf<"checkout">,
  { store, templates }: VisitContext,
) {
  if (visit.status !== "checked_in") throw notCheckedIn();
  const missing = openSteps(visit, templates, change);
  if (missing.length) throw stepsMissing({ missing });

  const place = placeOf(change, store);
  const done: AnsweredVisit = {
    ...visit,
    ...endedAt(place),
    status: "done",
    checkOutAt: change.at,
    leftAt: change.leftAt ?? null,
    tasks: endedTasks(visit, templates, () => DONE),
  };
  done.minutesInStore = done.correctedMin ?? recordedMinutes(done);
  return withFlags(
    done,
    ...departureFlags(done, place, store),
    change.mocked === true && "mock_location",
  );
}

const skip = (visit: AnsweredVisit, change: ChangeOf<"skip">, { store, templates }: VisitContext) =>
  withFlags<AnsweredVisit>(
    {
      ...visit,
      ...endedAt(placeOf(change, store)),
      status: "skipped",
      skippedAt: change.at,
      skipReason: change.reason,
      skipNote: change.note || null,
      skipPhotoId: change.photoId ?? null,
      tasks: endedTasks(visit, templates, (template) =>
        isComplete(visit, template, change) ? DONE : notDoneFor(change),
      ),
    },
    "skipped",
    change.mocked === true && "mock_location",
  );

import type { Store } from "../api/stores";
import type { ChangeOf, VisitChange } from "../api/sync";
import type { Answer, AnsweredVisit, Visit, VisitFlag } from "../api/visits";
import { mediaUrlOf } from "../api/media";
import { defineProblem } from "../problem";
import { metresBetween } from "./geo";
import { isFinished } from "./routeState";
import { checkAnswer, isSameStep, missingSteps, type StepRef, type TemplateSteps } from "./steps";

const visitFinished = defineProblem("visit_finished", 409, {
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

export const unknownStep = defineProblem("unknown_step", 422, {
  en: "This step is not part of the visit's tasks.",
  pt: "Esta etapa não faz parte das tarefas da visita.",
});

export const stepsMissing = defineProblem<{ missing: StepRef[] }>("steps_missing", 422, {
  en: "Answer the required steps before you check out.",
  pt: "Responda às etapas obrigatórias antes do check-out.",
});

/** What a change is judged against, besides its visit. */
export interface WorkSetting {
  store: Pick<Store, "lat" | "lon" | "radiusM" | "pinConfirmed">;
  /** The visit's templates at the versions that the phone showed. */
  templates: readonly TemplateSteps[];
  anotherOpen: boolean;
  /** Those of the cited photos whose bytes the server has. */
  mediaIds?: readonly string[];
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

export function withFlags<V extends Pick<Visit, "flags">>(
  visit: V,
  ...raised: (VisitFlag | false)[]
): V {
  const added = raised.filter((flag): flag is VisitFlag => flag && !visit.flags.includes(flag));
  return added.length ? { ...visit, flags: [...visit.flags, ...added] } : visit;
}

/**
 * How one change moves a visit: the phone's instant view and the server both call this.
 * Returns a new visit, or throws the `Problem` that refuses the change.
 */
export function applyChange(
  visit: AnsweredVisit,
  change: VisitChange,
  setting: WorkSetting,
): AnsweredVisit {
  if (isFinished(visit)) throw visitFinished();
  switch (change.type) {
    case "checkin":
      return checkIn(visit, change, setting);
    case "answer":
      return answer(visit, change, setting);
    case "checkout":
      return checkOut(visit, change, setting);
    case "skip":
      return withFlags(
        { ...visit, status: "skipped" as const, skippedAt: change.at, skipReason: change.reason },
        "skipped",
      );
  }
}

function checkIn(
  visit: AnsweredVisit,
  change: ChangeOf<"checkin">,
  { store, anotherOpen }: WorkSetting,
) {
  if (visit.status === "checked_in") return visit;
  if (anotherOpen) throw anotherVisitOpen();

  const { lat, lon, accuracyM } = change;
  const position = typeof lat === "number" && typeof lon === "number" ? { lat, lon } : null;
  const distance = position && metresBetween(position, store);
  const outsideRadius = distance !== null && distance > store.radiusM;
  return withFlags(
    {
      ...visit,
      status: "checked_in" as const,
      checkInAt: change.at,
      checkInLat: position?.lat ?? null,
      checkInLon: position?.lon ?? null,
      // iOS reports an unknown accuracy as a negative one.
      checkInAccuracyM:
        position && typeof accuracyM === "number" && accuracyM >= 0 ? accuracyM : null,
      checkInDistM: distance,
      outsideRadius,
    },
    !position && "no_position",
    outsideRadius && (store.pinConfirmed ? "outside_radius" : "pin_unconfirmed"),
    change.mocked === true && "mock_location",
  );
}

function answer(
  visit: AnsweredVisit,
  change: ChangeOf<"answer">,
  { templates, mediaIds }: WorkSetting,
) {
  const { clientId, templateId, templateVersion, stepId, answeredAt } = change;
  const steps =
    templates.find((t) => t.id === templateId && t.version === templateVersion)?.steps ?? [];
  const position = steps.findIndex((step) => step.id === stepId);
  if (position < 0) throw unknownStep();

  const step = steps[position];
  const value = checkAnswer(step, change.value);
  const earlier = visit.answers.find((held) => isSameStep(held, change));
  const received = (id: string) =>
    mediaIds?.includes(id) || earlier?.photoUrls.includes(mediaUrlOf(id));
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
    photoUrls: Array.isArray(value) ? value.filter(received).map(mediaUrlOf) : [],
    answeredAt,
    clientId,
  };
  const answers = earlier
    ? visit.answers.map((held) => (held === earlier ? given : held))
    : [...visit.answers, given];
  return { ...visit, answers };
}

function checkOut(visit: AnsweredVisit, change: ChangeOf<"checkout">, { templates }: WorkSetting) {
  if (visit.status !== "checked_in") throw notCheckedIn();
  const missing = missingSteps(templates, visit.answers);
  if (missing.length) throw stepsMissing({ missing });
  return { ...visit, status: "done" as const, checkOutAt: change.at };
}

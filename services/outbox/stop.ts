import type { Observation } from "@shelftrail/domain/api/observations";
import { stepType } from "@shelftrail/domain/api/steps";
import { isKnown } from "@shelftrail/domain/api/tolerant";
import type { AnsweredVisit, Task } from "@shelftrail/domain/api/visits";
import { Problem } from "@shelftrail/domain/problem";
import {
  mergeObservations,
  observedIn,
  type ProductCounts,
} from "@shelftrail/domain/rules/observations";
import { isFinished } from "@shelftrail/domain/rules/routeState";
import {
  isAnswered,
  isSameStep,
  photosOf,
  shownSteps,
  type StepRef,
} from "@shelftrail/domain/rules/steps";
import { hasWork, isAudited, openSteps, taskOf } from "@shelftrail/domain/rules/tasks";
import { unplannedVisit } from "@shelftrail/domain/rules/visitBlanks";
import { applyChange } from "@shelftrail/domain/rules/visitWork";
import { v4 as uuid } from "uuid";
import {
  stateOf,
  type OutboxItem,
  type ShownStore,
  type ShownTemplate,
  type StepOfVisit,
} from "./format";
import { countUnsent } from "./unsent";

export interface StopBasis {
  /** The newest copy of the visit that the server has given. */
  held: AnsweredVisit;
  store: ShownStore;
  templates: ShownTemplate[];
}

/** One visit with all that is needed to show it and work on it. */
export interface Stop extends StopBasis {
  /** The server's copy with the unsent work laid over it. */
  visit: AnsweredVisit;
  unsent: readonly OutboxItem[];
  /** The steps whose typed text is not an answer yet. */
  drafts: readonly StepOfVisit[];
}

const lastMerge = new WeakMap<AnsweredVisit, { other: AnsweredVisit; merged: AnsweredVisit }>();

/** The newer of two copies, with the observations of both, since either may lack some. */
export function newestOf(first: AnsweredVisit, other?: AnsweredVisit) {
  if (!other) return first;
  const [older, newer] = other.revision > first.revision ? [first, other] : [other, first];
  if (!older.observations?.length) return newer;

  let merge = lastMerge.get(first);
  if (merge?.other !== other) {
    const observations = mergeObservations(older.observations, newer.observations);
    merge = { other, merged: { ...newer, observations } };
    lastMerge.set(first, merge).set(merge.merged, merge);
  }
  return merge.merged;
}

export function observationIn(item: OutboxItem): Observation[] {
  if (item.kind !== "change" || item.change.type !== "product") return [];
  const { templateId, stepId, productId, value } = item.change;
  return [{ templateId, stepId, productId, value }];
}

const withSeen = (visit: AnsweredVisit, seen: Observation[]) =>
  seen.length > 0 ? { ...visit, observations: mergeObservations(visit.observations, seen) } : visit;

export function layOver(
  { held, store, templates }: StopBasis,
  unsent: readonly OutboxItem[],
  drafts: readonly StepOfVisit[] = [],
): Stop {
  let visit = held;
  // Thousands of observations may wait, so they are laid over together.
  const seen: Observation[] = [];
  for (const item of unsent) {
    if (item.kind !== "change" || item.change.type === "read" || stateOf(item) === "refused")
      continue;
    if (item.change.type === "product") {
      seen.push(...observationIn(item));
      continue;
    }
    if (isFinished(visit)) continue;
    visit = withSeen(visit, seen.splice(0));
    try {
      visit = applyChange(visit, item.change, { store, templates });
    } catch (error) {
      // It no longer fits, as after a refused check-in. The server will say so in its turn.
      if (!(error instanceof Problem)) throw error;
    }
  }
  return { held, store, templates, visit: withSeen(visit, seen), unsent, drafts };
}

/** A stop of the promoter's own making. It exists once they check in at it. */
export function unplannedStop(
  store: ShownStore,
  templates: ShownTemplate[],
  { promoterId, date }: Pick<AnsweredVisit, "promoterId" | "date">,
) {
  const held = unplannedVisit({ id: uuid(), promoterId, date, storeId: store.id }, templates);
  return layOver({ held, store, templates }, []);
}

const answerTo = (visit: AnsweredVisit, step: StepRef) =>
  visit.answers.find((answer) => isSameStep(answer, step));

export const valueOf = (visit: AnsweredVisit, step: StepRef) =>
  answerTo(visit, step)?.value ?? null;

export function photoIdsOf(visit: AnsweredVisit, step: StepRef) {
  const answer = answerTo(visit, step);
  return answer ? photosOf(answer) : [];
}

/** What has been seen in a products step, by product id. */
export const observedAt = (visit: AnsweredVisit, step: StepRef) =>
  new Map(observedIn(visit, step).map(({ productId, value }) => [productId, value]));

export const stepOf = (templates: readonly ShownTemplate[], { templateId, stepId }: StepRef) =>
  templates.find(({ id }) => id === templateId)?.steps.find(({ id }) => id === stepId);

/** The steps that the answers so far show, in their order. */
export const stepsShown = (visit: AnsweredVisit, templates: readonly ShownTemplate[]) =>
  templates.flatMap(({ id: templateId, steps }) =>
    shownSteps(steps, (stepId) => valueOf(visit, { templateId, stepId })).map(
      ({ id: stepId }): StepRef => ({ templateId, stepId }),
    ),
  );

/** Those of them whose tasks can be done. */
export const stepsToDo = (visit: AnsweredVisit, templates: readonly ShownTemplate[]) =>
  stepsShown(
    visit,
    templates.filter((template) => taskOf(visit, template).outcome !== "not_done"),
  );

/** A finished visit's tasks as they were recorded, and any other's as this phone shows them. */
export const tasksOf = ({ visit, templates }: Stop): Task[] =>
  isFinished(visit) && visit.tasks.length > 0
    ? visit.tasks
    : templates.map((template) => taskOf(visit, template));

/** What the end of a visit tells the server that this app could show. */
export function shownOf(templates: readonly ShownTemplate[], productCounts?: ProductCounts) {
  const types = new Set(templates.flatMap(({ steps }) => steps.map(({ type }) => type)));
  const unknown = [...types].filter((type) => !isKnown(stepType, type));
  return { productCounts, unknownStepTypes: unknown.length > 0 ? unknown : undefined };
}

/** Narrow `templates` to ask about one task. */
export function progressOf(
  { visit, templates }: Pick<Stop, "visit" | "templates">,
  counts?: ProductCounts,
) {
  const answered = stepsToDo(visit, templates).map((step) =>
    stepOf(templates, step)?.type === "products"
      ? isAudited(visit, step, counts)
      : isAnswered(valueOf(visit, step)),
  );
  return {
    total: answered.length,
    answered: answered.filter(Boolean).length,
    missing: openSteps(visit, templates, shownOf(templates, counts)).length,
  };
}

export const canUndoCheckIn = ({ visit, drafts }: Stop) =>
  visit.status === "checked_in" && drafts.length === 0 && !hasWork(visit);

export type Receipt = "received" | "waiting" | "attention";

/** Whether the server has the work done at a stop. Null while there is none. */
export function receiptOf({ visit, unsent, drafts }: Stop): Receipt | null {
  const { flagged, refused, total } = countUnsent(unsent, drafts);
  if (flagged + refused > 0) return "attention";
  if (total > 0) return "waiting";
  return visit.status === "checked_in" || isFinished(visit) ? "received" : null;
}

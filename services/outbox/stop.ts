import type { AnsweredVisit } from "@shelftrail/domain/api/visits";
import { Problem } from "@shelftrail/domain/problem";
import { isFinished } from "@shelftrail/domain/rules/routeState";
import { isAnswered, isSameStep, missingSteps, type StepRef } from "@shelftrail/domain/rules/steps";
import { applyChange } from "@shelftrail/domain/rules/visitWork";
import { stateOf, type OutboxItem, type ShownStore, type ShownTemplate } from "./format";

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
}

export const newestOf = (first: AnsweredVisit, ...others: (AnsweredVisit | undefined)[]) =>
  others.reduce<AnsweredVisit>(
    (newest, copy) => (copy && copy.revision > newest.revision ? copy : newest),
    first,
  );

export function layOver(
  { held, store, templates }: StopBasis,
  unsent: readonly OutboxItem[],
): Stop {
  let visit = held;
  for (const item of unsent) {
    if (isFinished(visit)) break;
    if (item.kind !== "change" || item.change.type === "read" || stateOf(item) === "refused")
      continue;
    try {
      visit = applyChange(visit, item.change, { store, templates, anotherOpen: false });
    } catch (error) {
      // It no longer fits, as after a refused check-in. The server will say so in its turn.
      if (!(error instanceof Problem)) throw error;
    }
  }
  return { held, store, templates, visit, unsent };
}

export const valueOf = (visit: AnsweredVisit, step: StepRef) =>
  visit.answers.find((answer) => isSameStep(answer, step))?.value ?? null;

export function photoIdsOf(visit: AnsweredVisit, step: StepRef) {
  const value = valueOf(visit, step);
  return Array.isArray(value) ? value : [];
}

export const stepOf = (templates: readonly ShownTemplate[], { templateId, stepId }: StepRef) =>
  templates.find(({ id }) => id === templateId)?.steps.find(({ id }) => id === stepId);

/** Every step of these templates, in the order that they are shown. */
export const stepsOf = (templates: readonly ShownTemplate[]): StepRef[] =>
  templates.flatMap(({ id, steps }) => steps.map((step) => ({ templateId: id, stepId: step.id })));

export function progressOf({ visit, templates }: Stop) {
  const steps = stepsOf(templates);
  return {
    total: steps.length,
    answered: steps.filter((step) => isAnswered(valueOf(visit, step))).length,
    missing: missingSteps(templates, visit.answers).length,
  };
}

export type Receipt = "received" | "waiting" | "attention";

/** Whether the server has the work done at a stop. Null while there is none. */
export function receiptOf({ visit, unsent }: Stop): Receipt | null {
  if (unsent.some((item) => stateOf(item) !== "waiting")) return "attention";
  if (unsent.length > 0) return "waiting";
  return visit.status === "checked_in" || isFinished(visit) ? "received" : null;
}

import type { ChangeOf } from "../api/sync";
import type { Template } from "../api/templates";
import type { AnsweredVisit, Task } from "../api/visits";
import { observedIn, type ProductCounts } from "./observations";
import { isAnswered, missingSteps, type StepRef } from "./steps";

/** A template at the version that a phone showed. */
export type TaskTemplate = Pick<
  Template,
  "id" | "version" | "name" | "brand" | "brandId" | "steps"
>;

type Work = Pick<AnsweredVisit, "tasks" | "answers" | "observations">;
type Excuse = Pick<ChangeOf<"skip">, "reason" | "note" | "photoId">;

export const OPEN_TASK = { outcome: "pending", reason: null, note: null, photoId: null } as const;

export const DONE = { outcome: "done" } as const;

export const notDoneFor = ({ reason, note, photoId }: Excuse) =>
  ({ outcome: "not_done", reason, note: note || null, photoId: photoId ?? null }) as const;

const recordOf = ({ tasks }: Pick<Work, "tasks">, templateId: string) =>
  tasks.find((task) => task.templateId === templateId);

/** Its outcome was given by a person, and does not follow from its answers. */
const isDecided = (task?: Task) => task?.outcome === "not_done" || task?.outcome === "voided";

/** The task of a template at a visit that has not ended. */
export function taskOf(visit: Pick<Work, "tasks">, template: TaskTemplate): Task {
  const { id: templateId, version: templateVersion, name, brand } = template;
  const record = recordOf(visit, templateId);
  return {
    ...OPEN_TASK,
    ...(isDecided(record) && record),
    templateId,
    templateVersion,
    name,
    brand,
  };
}

/** The visit's tasks with this one in its place, or at the end. */
export const withTask = (visit: Pick<Work, "tasks">, task: Task) =>
  recordOf(visit, task.templateId)
    ? visit.tasks.map((each) => (each.templateId === task.templateId ? task : each))
    : [...visit.tasks, task];

/** The visit's tasks once work is done on this version of a template. */
export const tasksWorkedAt = (visit: Pick<Work, "tasks">, template: TaskTemplate) =>
  recordOf(visit, template.id)?.templateVersion === template.version
    ? visit.tasks
    : withTask(visit, taskOf(visit, template));

/** A products step needs its whole list, or one product where the list is not known. */
export const isAudited = (visit: Work, step: StepRef, counts?: ProductCounts) =>
  observedIn(visit, step).length >= (counts?.[step.templateId] ?? 1);

/** What a phone says that it showed, besides the templates. */
export interface Shown {
  productCounts?: ProductCounts;
  unknownStepTypes?: readonly string[];
}

/** Every app that can name unknown kinds of step knows these. Later kinds do not belong here. */
const FIRST_KINDS = "checkbox number text photo choice choices date signature products".split(" ");

const excusing = (template: TaskTemplate, types: readonly string[]) => ({
  ...template,
  steps: template.steps.map((step) =>
    types.includes(step.type) && !FIRST_KINDS.includes(step.type)
      ? { ...step, required: false }
      : step,
  ),
});

/** The required steps that block a check-out. A task that cannot be done has none. */
export function openSteps(
  visit: Work,
  templates: readonly TaskTemplate[],
  { productCounts, unknownStepTypes }: Shown = {},
) {
  const toDo = templates
    .filter(({ id }) => !isDecided(recordOf(visit, id)))
    .map((template) => (unknownStepTypes ? excusing(template, unknownStepTypes) : template));
  return missingSteps(toDo, visit.answers, (step) => isAudited(visit, step, productCounts));
}

const entriesOf = ({ answers, observations = [] }: Work) => [
  ...answers.filter(({ value }) => isAnswered(value)),
  ...observations,
];

/** Whether anything has been entered at a visit since its check-in. */
export const hasWork = (visit: Work) => entriesOf(visit).length > 0 || visit.tasks.some(isDecided);

export const isComplete = (visit: Work, template: TaskTemplate, shown?: Shown) =>
  entriesOf(visit).some(({ templateId }) => templateId === template.id) &&
  openSteps(visit, [template], shown).length === 0;

/** The tasks at a visit's end, where `outcomeOf` judges those that nobody has decided. */
export const endedTasks = (
  visit: Work,
  templates: readonly TaskTemplate[],
  outcomeOf: (template: TaskTemplate) => Partial<Task>,
) =>
  templates.map((template) => {
    const task = taskOf(visit, template);
    return isDecided(task) ? task : { ...task, ...outcomeOf(template) };
  });

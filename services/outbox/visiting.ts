import type { SentPosition } from "@shelftrail/domain/api/sync";
import { defineProblem } from "@shelftrail/domain/problem";
import type { ProductCounts } from "@shelftrail/domain/rules/observations";
import { isSameStep, type StepRef } from "@shelftrail/domain/rules/steps";
import { openSteps } from "@shelftrail/domain/rules/tasks";
import { stayMs } from "@shelftrail/domain/rules/visitTime";
import { anotherVisitOpen, stepsMissing } from "@shelftrail/domain/rules/visitWork";
import { v4 as uuid } from "uuid";
import type { Answers } from "./answers";
import type { Journal } from "./journal";
import type { PickedPhoto } from "./ports";
import type { NewChange, Queue } from "./queue";
import { shownOf, stepOf, stepsShown, stepsToDo, type StopBasis } from "./stop";

export const leftAtUnfit = defineProblem("left_at_unfit", 422, {
  en: "Give a time between your check-in and now.",
  pt: "Informe um horário entre o seu check-in e agora.",
});

interface Ending {
  position?: SentPosition | null;
  /** How many products the screen listed for each template. */
  productCounts?: ProductCounts;
}

type Excused = Extract<NewChange, { type: "skip" | "not_done" }>;

/** What may go with a reason. */
interface Backing {
  note?: string;
  photo?: PickedPhoto | null;
}

const isAmong = (steps: StepRef[], step: StepRef) => steps.some((each) => isSameStep(each, step));

/** The course of a visit: its beginning, its tasks' outcomes and its end. */
export function createVisiting(journal: Journal, queue: Queue, answers: Answers) {
  const about = ({ held }: StopBasis) => ({ visitId: held.id, at: queue.now() });

  function ending(stop: StopBasis, { position, productCounts }: Ending) {
    const { templates } = queue.current(stop);
    const templateVersions = Object.fromEntries(templates.map(({ id, version }) => [id, version]));
    return { ...about(stop), ...position, templateVersions, ...shownOf(templates, productCounts) };
  }

  function checkComplete(stop: StopBasis, unfit: StepRef[], counts?: ProductCounts) {
    const { visit, templates } = queue.current(stop);
    const blocking = [...unfit, ...openSteps(visit, templates, shownOf(templates, counts))];
    const missing = stepsToDo(visit, templates).filter((step) => isAmong(blocking, step));
    if (missing.length > 0) throw stepsMissing({ missing });
  }

  /** So that no report holds an answer that a later one has hidden. Photos stay, as proof. */
  async function takeBackHidden(stop: StopBasis) {
    const { visit, templates } = queue.current(stop);
    const shown = stepsShown(visit, templates);
    for (const given of visit.answers) {
      if (given.type !== "photo" && stepOf(templates, given) && !isAmong(shown, given))
        await answers.give(stop, given, null);
    }
  }

  /** Text that did not fit its step can no longer become an answer. */
  const dropDrafts = ({ held }: StopBasis) =>
    journal.remove(
      "draft",
      journal.all("draft").filter(({ visitId }) => visitId === held.id),
    );

  function excuse(stop: StopBasis, change: Excused, { note, photo }: Backing) {
    const named = photo ? [{ ...photo, id: uuid() }] : [];
    const task = { templateId: change.type === "not_done" ? change.templateId : "", stepId: "" };
    return answers.withFiles(stop, task, named, (photos) =>
      queue.add({ ...change, note, photoId: named.at(0)?.id }, { stop, photos }),
    );
  }

  return {
    /** `isBarred` is asked at the last moment, since finding a position takes long enough for another check-in. */
    checkIn: (stop: StopBasis, position: SentPosition | null, isBarred = () => false) =>
      queue.save(async () => {
        if (isBarred()) throw anotherVisitOpen();
        const { routeId, storeId, templateIds } = stop.held;
        const unplanned = routeId === null && { storeId, templateIds };
        await queue.add({ type: "checkin", ...about(stop), ...position, ...unplanned }, { stop });
      }),

    undoCheckIn: (stop: StopBasis) =>
      answers.conclude(stop, async () => {
        await queue.add({ type: "undo_checkin", ...about(stop) }, { stop });
        await dropDrafts(stop);
        await queue.markUndone(stop);
      }),

    notDone: (stop: StopBasis, templateId: string, why: Backing & { reason: string }) =>
      queue.save(() => {
        const shown = queue.current(stop).templates.find(({ id }) => id === templateId);
        const task = { templateId, templateVersion: shown?.version, reason: why.reason };
        return excuse(stop, { type: "not_done", ...about(stop), ...task }, why);
      }),

    resumeTask: (stop: StopBasis, templateId: string) =>
      queue.save(() => queue.add({ type: "undo_not_done", ...about(stop), templateId }, { stop })),

    /** Rejects with `details.missing` while a step is unanswered or its typed text does not fit. */
    readyToCheckOut: (stop: StopBasis, productCounts?: ProductCounts) =>
      answers.conclude(stop, async (unfit) => checkComplete(stop, unfit, productCounts)),

    checkOut: (stop: StopBasis, { leftAt, ...end }: Ending & { leftAt?: string | null } = {}) =>
      answers.conclude(stop, async (unfit) => {
        checkComplete(stop, unfit, end.productCounts);
        const { visit } = queue.current(stop);
        if (leftAt && stayMs({ ...visit, leftAt, checkOutAt: queue.now() }) === null)
          throw leftAtUnfit();
        await takeBackHidden(stop);
        await queue.add({ type: "checkout", ...ending(stop, end), leftAt }, { stop });
        await dropDrafts(stop);
      }),

    skip: (stop: StopBasis, reason: string, details: Ending & Backing = {}) =>
      answers.conclude(stop, async () => {
        await takeBackHidden(stop);
        await excuse(stop, { type: "skip", ...ending(stop, details), reason }, details);
        await dropDrafts(stop);
      }),
  };
}

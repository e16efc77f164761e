import type { AnswerValue } from "@shelftrail/domain/api/visits";
import type { Language } from "@shelftrail/domain/language";
import { LIMITS } from "@shelftrail/domain/limits";
import { Problem } from "@shelftrail/domain/problem";
import { readTyped, type StepRef } from "@shelftrail/domain/rules/steps";
import { unknownStep } from "@shelftrail/domain/rules/visitWork";
import { v4 as uuid } from "uuid";
import type { RecordOf } from "./format";
import type { Journal } from "./journal";
import type { OutboxPorts } from "./ports";
import type { Queue } from "./queue";
import { photoIdsOf, stepOf, valueOf, type StopBasis } from "./stop";

const CAMERA = { id: "open" };
/** An old browser never says that its file chooser was closed. */
const PHOTO_PATIENCE_MS = 20_000;

type Picking = () => Promise<{ uri: string }[]>;

const placeOf = (stop: StopBasis, { templateId, stepId }: StepRef) => ({
  visitId: stop.held.id,
  templateId,
  stepId,
});
const draftIdOf = (stop: StopBasis, step: StepRef) => Object.values(placeOf(stop, step)).join(".");

/** The answering of steps: taps, typing and photos. */
export function createAnswers(journal: Journal, queue: Queue, { files, clock }: OutboxPorts) {
  let receiving: Promise<unknown> = Promise.resolve();

  async function give(stop: StopBasis, step: StepRef, value: AnswerValue, newIds: string[] = []) {
    const { visit, templates } = queue.current(stop);
    if (value === valueOf(visit, step)) return;
    const templateVersion = templates.find(({ id }) => id === step.templateId)?.version;
    if (templateVersion === undefined) throw unknownStep();
    const place = placeOf(stop, step);
    await queue.add(
      { type: "answer", ...place, templateVersion, value, answeredAt: queue.now() },
      { stop, photos: newIds.map((id) => ({ id, ...place })) },
    );
  }

  async function commit(stop: StopBasis, draft: RecordOf<"draft">) {
    const step = stepOf(queue.current(stop).templates, draft);
    if (step) await give(stop, draft, readTyped(step, draft.text, draft.language));
    await journal.remove("draft", [draft]);
  }

  /** Turns all that is typed in a visit into answers. Returns the steps whose text does not fit. */
  async function commitAll(stop: StopBasis) {
    const unfit: StepRef[] = [];
    for (const draft of journal.all("draft").filter(({ visitId }) => visitId === stop.held.id)) {
      await commit(stop, draft).catch((error: unknown) => {
        if (!(error instanceof Problem)) throw error;
        unfit.push({ templateId: draft.templateId, stepId: draft.stepId });
      });
    }
    return unfit;
  }

  const noteCamera = (stop: StopBasis, step: StepRef, photoIds: string[]) =>
    journal.put("camera", [{ ...CAMERA, ...placeOf(stop, step), photoIds }]);

  /** Cites the photos whose files were kept just before the app was killed. */
  async function finishAttaching(stop: StopBasis, camera: RecordOf<"camera">) {
    const before = photoIdsOf(queue.current(stop).visit, camera);
    const ids = [];
    for (const id of camera.photoIds)
      if (!before.includes(id) && (await files.uriOf(id))) ids.push(id);
    if (ids.length > 0) await give(stop, camera, [...before, ...ids], ids);
  }

  async function attach(stop: StopBasis, step: StepRef, photos: { uri: string }[]) {
    const before = photoIdsOf(queue.current(stop).visit, step);
    const ids = photos.slice(0, LIMITS.photosPerStep - before.length).map(() => uuid());
    if (ids.length === 0) return;
    await noteCamera(stop, step, ids);
    try {
      for (const [i, id] of ids.entries()) await files.keep(id, photos[i].uri);
      await give(stop, step, [...before, ...ids], ids);
    } catch (error) {
      for (const id of ids) await files.remove(id);
      throw error;
    }
  }

  async function receive(stop: StopBasis, step: StepRef, picking: Picking) {
    try {
      const photos = await picking();
      await queue.save(() => attach(stop, step, photos));
    } finally {
      await queue.save(() => journal.remove("camera", [CAMERA]));
    }
  }

  const actions = {
    answer: (stop: StopBasis, step: StepRef, value: AnswerValue) =>
      queue.save(() => give(stop, step, value)),

    /** Keeps what is in a field at each keystroke, without making a change of it yet. */
    type: (stop: StopBasis, step: StepRef, text: string, language: Language) =>
      queue.save(async () => {
        await queue.markStarted(stop);
        const id = draftIdOf(stop, step);
        await journal.put("draft", [{ id, ...placeOf(stop, step), text, language }]);
      }),

    typedIn: (stop: StopBasis, step: StepRef) => journal.get("draft", draftIdOf(stop, step))?.text,

    finishTyping: (stop: StopBasis, step: StepRef) =>
      queue.save(async () => {
        const draft = journal.get("draft", draftIdOf(stop, step));
        if (draft) await commit(stop, draft);
      }),

    /** The step is written down first, because Android may destroy the app behind the camera. */
    async addPhotos(stop: StopBasis, step: StepRef, picking: Picking) {
      await queue.save(async () => {
        await queue.markStarted(stop);
        await noteCamera(stop, step, []);
      });
      const received = receive(stop, step, picking);
      receiving = Promise.allSettled([receiving, received]);
      await received;
    },

    /** Gives the step for which the camera was open the photo that the system kept. */
    async recoverPhotos(recovering: Picking) {
      const camera = await queue.save(async () => journal.get("camera", CAMERA.id));
      const started = camera && journal.get("started", camera.visitId);
      if (!started) return;
      const stop = { ...started, held: started.visit };
      const received = receive(stop, camera, async () => {
        await queue.save(() => finishAttaching(stop, camera));
        return recovering();
      });
      // If only the app's window was destroyed, the call that opened the camera never ends.
      receiving = Promise.allSettled([received]);
      await received;
    },

    removePhoto: (stop: StopBasis, step: StepRef, id: string) =>
      queue.save(async () => {
        const rest = photoIdsOf(queue.current(stop).visit, step).filter((each) => each !== id);
        await give(stop, step, rest.length > 0 ? rest : null);
        await journal.remove("item", [{ id }]);
        await files.remove(id);
      }),
  };

  /** Ends a visit once it has all that is under way: a photo being made smaller, and typed text. */
  async function conclude(stop: StopBasis, end: (unfit: StepRef[]) => Promise<void>) {
    await new Promise<void>((resolve) => {
      const cancel = clock.after(PHOTO_PATIENCE_MS, resolve);
      void receiving.then(cancel).then(resolve);
    });
    await queue.save(async () => end(await commitAll(stop)));
  }

  return { actions, conclude };
}

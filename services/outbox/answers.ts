import { sentInstant } from "@shelftrail/domain/api/fields";
import type { Observation } from "@shelftrail/domain/api/observations";
import type { AnswerValue } from "@shelftrail/domain/api/visits";
import type { Language } from "@shelftrail/domain/language";
import { LIMITS } from "@shelftrail/domain/limits";
import { Problem } from "@shelftrail/domain/problem";
import { checkObservation } from "@shelftrail/domain/rules/observations";
import { readTyped, type StepRef } from "@shelftrail/domain/rules/steps";
import { unknownStep } from "@shelftrail/domain/rules/visitWork";
import { v4 as uuid } from "uuid";
import type { RecordOf } from "./format";
import type { Journal } from "./journal";
import type { OutboxPorts, PhotoFacts, PickedPhoto } from "./ports";
import type { NewPhoto, Queue } from "./queue";
import { photoIdsOf, stepOf, valueOf, type StopBasis } from "./stop";

const CAMERA = { id: "open" };
/** An old browser never says that its file chooser was closed. */
const PHOTO_PATIENCE_MS = 20_000;

type Picking = () => Promise<PickedPhoto[]>;
type NamedPhoto = PickedPhoto & { id: string };

/** A time that the server would refuse must not cost the photo. */
const factsOf = ({ takenAt, source }: PhotoFacts): PhotoFacts => ({
  takenAt: sentInstant.safeParse(takenAt).data,
  source,
});

const placeOf = (stop: StopBasis, { templateId, stepId }: StepRef) => ({
  visitId: stop.held.id,
  templateId,
  stepId,
});
const draftIdOf = (stop: StopBasis, step: StepRef) => Object.values(placeOf(stop, step)).join(".");

/** The answering of steps: taps, typing and photos. */
export function createAnswers(journal: Journal, queue: Queue, { files, clock }: OutboxPorts) {
  let receiving: Promise<unknown> = Promise.resolve();

  function citing(stop: StopBasis, step: StepRef) {
    const template = queue.current(stop).templates.find(({ id }) => id === step.templateId);
    if (!template) throw unknownStep();
    return { ...placeOf(stop, step), templateVersion: template.version, answeredAt: queue.now() };
  }

  async function give(stop: StopBasis, step: StepRef, value: AnswerValue, photos?: NewPhoto[]) {
    if (value === valueOf(queue.current(stop).visit, step)) return;
    await queue.add({ type: "answer", ...citing(stop, step), value }, { stop, photos });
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

  const noteCamera = (stop: StopBasis, step: StepRef, photos: NamedPhoto[]) =>
    journal.put("camera", [
      {
        ...CAMERA,
        ...placeOf(stop, step),
        photoIds: photos.map(({ id }) => id),
        facts: photos.map(factsOf),
      },
    ]);

  /** Keeps the files of photos, unless `cite` then fails to store the change that names them. */
  async function withFiles(
    stop: StopBasis,
    step: StepRef,
    named: NamedPhoto[],
    cite: (photos: NewPhoto[]) => Promise<void>,
  ) {
    try {
      for (const { id, uri } of named) await files.keep(id, uri);
      await cite(
        named.map((photo) => ({ id: photo.id, ...placeOf(stop, step), ...factsOf(photo) })),
      );
    } catch (error) {
      for (const { id } of named) await files.remove(id);
      throw error;
    }
  }

  const takenFor = (stop: StopBasis, step: StepRef) => photoIdsOf(queue.current(stop).visit, step);

  const addToAnswer = (stop: StopBasis, step: StepRef, photos: NewPhoto[]) =>
    give(stop, step, [...takenFor(stop, step), ...photos.map(({ id }) => id)], photos);

  /** Cites the photos whose files were kept just before the app was killed. */
  async function finishAttaching(stop: StopBasis, camera: RecordOf<"camera">) {
    const photos = [];
    for (const [i, id] of camera.photoIds.entries()) {
      if (!takenFor(stop, camera).includes(id) && (await files.uriOf(id)))
        photos.push({ id, ...placeOf(stop, camera), ...camera.facts?.[i] });
    }
    if (photos.length > 0) await addToAnswer(stop, camera, photos);
  }

  async function attach(stop: StopBasis, step: StepRef, picked: PickedPhoto[]) {
    const room = LIMITS.photosPerStep - takenFor(stop, step).length;
    const named = picked.slice(0, room).map((photo) => ({ ...photo, id: uuid() }));
    if (named.length === 0) return;
    await noteCamera(stop, step, named);
    await withFiles(stop, step, named, (photos) => addToAnswer(stop, step, photos));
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

    /** Records what was seen of these products, all of them or none. */
    observe: (stop: StopBasis, ref: StepRef, seen: Pick<Observation, "productId" | "value">[]) =>
      queue.save(() => {
        const step = stepOf(queue.current(stop).templates, ref);
        if (!step) throw unknownStep();
        const cited = citing(stop, ref);
        const changes = seen.map(({ productId, value }) => ({
          type: "product" as const,
          ...cited,
          productId,
          value: checkObservation(step, value),
        }));
        return queue.add(changes, { stop });
      }),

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

  /** Runs `end` once a visit has all that is under way: a photo being made smaller, and typed text. */
  async function conclude(stop: StopBasis, end: (unfit: StepRef[]) => Promise<void>) {
    await new Promise<void>((resolve) => {
      const cancel = clock.after(PHOTO_PATIENCE_MS, resolve);
      void receiving.then(cancel).then(resolve);
    });
    await queue.save(async () => end(await commitAll(stop)));
  }

  return { actions, conclude, give, withFiles };
}

export type Answers = ReturnType<typeof createAnswers>;

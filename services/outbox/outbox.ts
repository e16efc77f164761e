import type { ChangeOf } from "@shelftrail/domain/api/sync";
import { isSameStep, missingSteps } from "@shelftrail/domain/rules/steps";
import { anotherVisitOpen, stepsMissing } from "@shelftrail/domain/rules/visitWork";
import type { OwnWork } from "./agenda";
import { createAnswers } from "./answers";
import { dropCopies } from "./copies";
import { stateOf, visitIdOf, type OutboxItem } from "./format";
import { createJournal } from "./journal";
import type { OutboxPorts } from "./ports";
import { createQueue } from "./queue";
import { createRunner, IDLE, type Activity } from "./runner";
import { stepsOf, type StopBasis } from "./stop";

export interface OutboxState extends OwnWork, Activity {
  /** False until storage has been read. */
  ready: boolean;
  /** How many stored items this version of the app cannot read. They are kept. */
  unreadable: number;
}

export const NO_OUTBOX: OutboxState = {
  ...IDLE,
  ready: false,
  items: [],
  started: [],
  confirmed: [],
  unreadable: 0,
};

type Position = Pick<ChangeOf<"checkin">, "lat" | "lon" | "accuracyM" | "mocked">;

/**
 * One user's outbox. Each action resolves once its work is in storage, and rejects with a
 * `Problem` when it is not.
 */
export function openOutbox(userId: string, ports: OutboxPorts, onChange: () => void) {
  let state = NO_OUTBOX;

  function publish(news: Partial<OutboxState>) {
    const keys = Object.keys(news) as (keyof OutboxState)[];
    if (keys.every((key) => news[key] === state[key])) return;
    state = { ...state, ...news };
    onChange();
  }

  const journal = createJournal(ports.storage, userId, () =>
    publish({
      ready: true,
      items: journal.all("item"),
      started: journal.all("started"),
      confirmed: journal.all("confirmed"),
      unreadable: journal.unreadable(),
    }),
  );
  const runner = createRunner(`shelftrail.outbox.${userId}`, journal, ports, publish);
  const queue = createQueue(journal, ports.clock, runner.nudge);
  const answers = createAnswers(journal, queue, ports);

  /** For upkeep that loses nothing when storage fails, and is done again later. */
  const tryInTurn = (work: () => Promise<void>) => journal.inTurn(work).catch(() => undefined);

  let catchingUp = false;
  const stopWatching = ports.tabs.watch((key) => {
    if (!journal.markStale(key) || catchingUp) return;
    catchingUp = true;
    ports.clock.after(0, () => {
      catchingUp = false;
      return tryInTurn(journal.catchUp);
    });
  });

  async function sendAnew(isChosen: (item: OutboxItem) => boolean) {
    await tryInTurn(() => {
      const chosen = journal.all("item").filter((item) => item.trouble && isChosen(item));
      return journal.put(
        "item",
        chosen.map((item) => ({ ...item, failures: 0, trouble: undefined })),
      );
    });
    await runner.runNow();
  }

  /** Drops the records of visits, except those that still have unsent work. */
  async function forget(visitIds: readonly string[]) {
    const busy = new Set(journal.all("item").map(visitIdOf));
    const ids = visitIds.filter((id) => !busy.has(id));
    const isTheirs = ({ visitId }: { visitId: string }) => ids.includes(visitId);
    await dropCopies(journal, ports.files, isTheirs);
    await journal.remove("draft", journal.all("draft").filter(isTheirs));
    await journal.remove(
      "started",
      ids.map((id) => ({ id })),
    );
    await journal.remove(
      "confirmed",
      journal.all("confirmed").filter(({ id }) => !journal.get("started", id)),
    );
  }

  const about = ({ held }: StopBasis) => ({ visitId: held.id, at: queue.now() });

  return {
    ...answers.actions,
    state: () => state,

    /** `isBarred` is asked at the last moment, since finding a position takes long enough for another check-in. */
    checkIn: (stop: StopBasis, position: Position | null, isBarred = () => false) =>
      queue.save(async () => {
        if (isBarred()) throw anotherVisitOpen();
        await queue.add({ type: "checkin", ...about(stop), ...position }, { stop });
      }),

    /** Rejects with `details.missing` while a step is unanswered or its typed text does not fit. */
    checkOut: (stop: StopBasis) =>
      answers.conclude(stop, async (unfit) => {
        const { visit, templates } = queue.current(stop);
        const blocking = [...unfit, ...missingSteps(templates, visit.answers)];
        const missing = stepsOf(templates).filter((step) =>
          blocking.some((each) => isSameStep(each, step)),
        );
        if (missing.length > 0) throw stepsMissing({ missing });
        const templateVersions = Object.fromEntries(
          templates.map(({ id, version }) => [id, version]),
        );
        await queue.add({ type: "checkout", ...about(stop), templateVersions }, { stop });
      }),

    skip: (stop: StopBasis, reason: string) =>
      answers.conclude(stop, () => queue.add({ type: "skip", ...about(stop), reason }, { stop })),

    markRead: (documentId: string, title: string) =>
      queue.save(() => queue.add({ type: "read", documentId, at: queue.now() }, { title })),

    /** Starts a new round for all that failed. What was refused stays as it is. */
    sendAll: () => sendAnew((item) => stateOf(item) !== "refused"),

    /** Sends these items again, refused or not. */
    retry: (ids: readonly string[]) => sendAnew(({ id }) => ids.includes(id)),

    /** Only what was refused can be dismissed. */
    dismiss: (id: string) =>
      queue.save(async () => {
        const item = journal.get("item", id);
        if (!item || stateOf(item) !== "refused") return;
        await journal.remove("item", [item]);
        if (item.kind === "photo") await ports.files.remove(id);
      }),

    forget: (visitIds: readonly string[]) => tryInTurn(() => forget(visitIds)),

    /** Stops sending. Unsent work and the open visit stay for this user's return; the rest goes. */
    close() {
      runner.stop();
      stopWatching();
      return tryInTurn(() => {
        const over = journal.all("confirmed").filter(({ visit }) => visit.status !== "checked_in");
        return forget(over.map(({ id }) => id));
      });
    },
  };
}

export type Outbox = ReturnType<typeof openOutbox>;

import { isSameStep } from "@shelftrail/domain/rules/steps";
import type { OwnWork } from "./agenda";
import { createAnswers } from "./answers";
import { dropCopies } from "./copies";
import { FAILURES_BEFORE_FLAG, stateOf, visitIdOf, type OutboxItem } from "./format";
import { createJournal } from "./journal";
import type { OutboxPorts } from "./ports";
import { createQueue } from "./queue";
import { createRunner, IDLE, type Activity } from "./runner";
import { canGiveUp, countUnsent, type Unsent } from "./unsent";
import { createVisiting } from "./visiting";

export interface OutboxState extends OwnWork, Activity {
  /** False until storage has been read. */
  ready: boolean;
  unsent: Unsent;
  /** How many changes, photos and typed texts other accounts have left on this phone. */
  othersUnsent: number;
}

export const NO_OUTBOX: OutboxState = {
  ...IDLE,
  ready: false,
  items: [],
  started: [],
  confirmed: [],
  drafts: [],
  unsent: countUnsent([]),
  othersUnsent: 0,
};

/** The earlier value while the new one says the same, so that a keystroke redraws nothing. */
const steady = <Value>(earlier: Value, next: Value) =>
  JSON.stringify(earlier) === JSON.stringify(next) ? earlier : next;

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

  const journal = createJournal(ports.storage, userId, () => {
    const items = journal.all("item");
    const drafts = journal
      .all("draft")
      .map(({ visitId, templateId, stepId }) => ({ visitId, templateId, stepId }));
    publish({
      ready: true,
      items,
      started: journal.all("started"),
      confirmed: journal.all("confirmed"),
      drafts: steady(state.drafts, drafts),
      unsent: steady(state.unsent, countUnsent(items, drafts, journal.unreadable())),
      othersUnsent: journal.othersUnsent(),
    });
  });
  const runner = createRunner(`shelftrail.outbox.${userId}`, journal, ports, publish, tryAgain);
  const queue = createQueue(journal, ports, runner.nudge);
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

  function renew(isChosen: (item: OutboxItem) => boolean, failures = 0) {
    const chosen = journal.all("item").filter((item) => item.trouble && isChosen(item));
    return journal.put(
      "item",
      chosen.map((item) => ({ ...item, failures, trouble: undefined })),
    );
  }

  /** Starts a new round for all that failed. What was refused stays as it is. */
  async function sendAll() {
    await tryInTurn(() => renew((item) => stateOf(item) !== "refused"));
    await runner.runNow();
  }

  /** A round that nobody asked for. One photo tries the way for the rest, since data is paid for. */
  async function tryAgain() {
    const flagged = journal.all("item").filter((item) => stateOf(item) === "flagged");
    const photos = flagged.filter(({ kind }) => kind === "photo");
    const scout = photos.at(Math.random() * photos.length);
    await tryInTurn(async () => {
      await renew((item) => item.kind === "change" && stateOf(item) !== "refused");
      await renew(({ id }) => id === scout?.id, FAILURES_BEFORE_FLAG - 1);
    });
    await runner.runNow();
    if (scout && !journal.get("item", scout.id)) await sendAll();
  }

  /** An answer that was set aside, and whose correction the server has since stored. */
  function wasCorrected(item: OutboxItem) {
    if (item.kind !== "change" || item.change.type !== "answer") return false;
    const { change } = item;
    return (journal.get("confirmed", change.visitId)?.visit.answers ?? []).some(
      (stored) => isSameStep(stored, change) && stored.answeredAt > change.answeredAt,
    );
  }

  /** The network may be another by now. And 1.1.0 took a reply that it could not read for a firewall's. */
  async function unblock() {
    const isBlocked = ({ trouble }: OutboxItem) => trouble?.cause === "blocked";
    await journal.remove("item", journal.all("item").filter(isBlocked).filter(wasCorrected));
    await renew(isBlocked, FAILURES_BEFORE_FLAG - 1);
  }

  async function giveUp(ids: readonly string[]) {
    const given = journal.all("item").filter((item) => ids.includes(item.id) && canGiveUp(item));
    // The server may never hear that a visit ended, and must not refuse later check-ins for it.
    if (given.some((item) => item.kind === "change" && item.trouble?.cause !== "refused")) {
      const checkIns = journal
        .all("item")
        .flatMap((item) =>
          item.kind === "change" && item.change.type === "checkin"
            ? { ...item, change: { ...item.change, outOfTurn: true } }
            : [],
        );
      await journal.put("item", checkIns);
    }
    await journal.remove("item", given);
    for (const { id, kind } of given) if (kind === "photo") await ports.files.remove(id);
    runner.nudge();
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

  void tryInTurn(unblock);

  return {
    ...answers.actions,
    ...createVisiting(journal, queue, answers),
    state: () => state,
    sendAll,

    markRead: (documentId: string, title: string, fileUrl?: string) =>
      queue.save(() =>
        queue.add({ type: "read", documentId, fileUrl, at: queue.now() }, { title }),
      ),

    /** Sends these items again, refused or not. */
    async retry(ids: readonly string[]) {
      await tryInTurn(() => renew(({ id }) => ids.includes(id)));
      await runner.runNow();
    },

    /** Throws away those of these items that `canGiveUp` allows. */
    dismiss: (...ids: string[]) => queue.save(() => giveUp(ids)),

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

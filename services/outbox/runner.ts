import { clearOf, nextBatch } from "./batches";
import { createCourier, type Outcome } from "./courier";
import { stateOf, type ChangeItem } from "./format";
import type { Journal } from "./journal";
import type { OutboxPorts } from "./ports";

const FIRST_PAUSE_MS = 2_000;
const LONGEST_PAUSE_MS = 60_000;
const BETWEEN_ROUNDS_MS = 240_000;
const PROGRESS_STEP = 0.05;

export interface Activity {
  sending: boolean;
  upload: { id: string; fraction: number } | null;
}

export const IDLE: Activity = { sending: false, upload: null };

/** Half of a wait is chance, so that a team's phones do not return as one. */
const upTo = (ms: number) => ms * (0.5 + Math.random() / 2);

const pauseAfter = (setbacks: number) =>
  upTo(Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** setbacks));

/** Whether the first change is not flagged, or the first that no stuck one holds back. */
function hasTriesLeft(changes: readonly ChangeItem[]) {
  const stuck = changes.filter((item) => item.stuck);
  const [firstFree = changes[0]] = clearOf(stuck, changes);
  return [changes[0], firstFree].some((item) => stateOf(item) === "waiting");
}

/** Decides what is sent when: changes first and in order, then photos, with a pause after a setback. */
export function createRunner(
  name: string,
  journal: Journal,
  ports: OutboxPorts,
  onActivity: (activity: Activity) => void,
  startNewRound: () => unknown,
) {
  const courier = createCourier(journal, ports);
  let running: Promise<void> | null = null;
  let cancelPause: (() => void) | null = null;
  let cancelRound: (() => void) | null = null;
  let setbacks = 0;
  let wanted = false;
  let newWork = false;
  let stopped = false;

  const maySend = () => !stopped && ports.isOnline();

  async function sendChanges(batch: ChangeItem[], passedOver: ChangeItem[]) {
    onActivity({ sending: true, upload: null });
    const outcome = await courier.sendChanges(batch);
    if (outcome === "stuck") passedOver.push(batch[0]);
    newWork ||= outcome !== "setback";
    return outcome;
  }

  /** Null when nothing is due. `passedOver` gathers the stuck changes that have had their try. */
  function sendNext(passedOver: ChangeItem[]): Promise<Outcome> | null {
    const unsent = courier.unsent();
    const changes = clearOf(
      passedOver,
      unsent.filter((item) => item.kind === "change"),
    );
    // New work takes a flagged change along for one more try.
    const changesDue = changes.length > 0 && (newWork || hasTriesLeft(changes));
    newWork = false;
    if (changesDue) return sendChanges(nextBatch(changes), passedOver);

    const [photo] = unsent
      .filter((item) => item.kind === "photo")
      .sort((a, b) => a.failures - b.failures);
    if (!photo || stateOf(photo) === "flagged") return null;
    let shown = -1;
    const show = (fraction: number) => {
      if (fraction - shown < PROGRESS_STEP) return;
      shown = fraction;
      onActivity({ sending: true, upload: { id: photo.id, fraction } });
    };
    show(0);
    return courier.sendPhoto(photo, show);
  }

  async function drain() {
    await journal.inTurn(journal.catchUp);
    const passedOver: ChangeItem[] = [];
    while (maySend()) {
      const outcome = await sendNext(passedOver);
      if (!outcome) break;
      if (outcome === "setback") return pause();
      if (outcome === "through") setbacks = 0;
    }
    await courier.settle();
  }

  function endPause() {
    cancelPause?.();
    cancelPause = null;
  }

  function pause() {
    if (maySend()) cancelPause = ports.clock.after(pauseAfter(setbacks++), run);
  }

  function endRound() {
    cancelRound?.();
    cancelRound = null;
  }

  /** What is flagged is tried again every few minutes, for as long as the app stays open. */
  function planRound() {
    if (stopped || !courier.unsent().some((item) => stateOf(item) === "flagged")) return endRound();
    cancelRound ??= ports.clock.after(upTo(BETWEEN_ROUNDS_MS), () => {
      endRound();
      if (maySend()) startNewRound();
    });
  }

  async function runWhileWanted() {
    do {
      wanted = false;
      endPause();
      // Only storage can throw here. Every item is still in it, so the remedy is to try again.
      await ports.tabs.alone(name, drain).catch(pause);
    } while (maySend() && (wanted || (newWork && !cancelPause)));
    running = null;
    planRound();
    onActivity(IDLE);
  }

  function run(): Promise<void> {
    if (!maySend()) return running ?? Promise.resolve();
    wanted = true;
    return (running ??= runWhileWanted());
  }

  return {
    /** Sends at once, whatever pause was under way. Resolves when nothing more can go for now. */
    runNow() {
      setbacks = 0;
      newWork = true;
      return run();
    },
    /** There is a new item. It does not cut a pause short. */
    nudge() {
      newWork = true;
      if (!running && !cancelPause) void run();
    },
    stop() {
      stopped = true;
      endPause();
      endRound();
    },
  };
}

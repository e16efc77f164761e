import { nextBatch } from "./batches";
import { createCourier } from "./courier";
import { stateOf } from "./format";
import type { Journal } from "./journal";
import type { OutboxPorts } from "./ports";

const FIRST_PAUSE_MS = 2_000;
const LONGEST_PAUSE_MS = 60_000;
const PROGRESS_STEP = 0.05;

export interface Activity {
  sending: boolean;
  upload: { id: string; fraction: number } | null;
}

export const IDLE: Activity = { sending: false, upload: null };

/** Doubles with each setback. Half of it is chance, so that a team's phones do not return as one. */
const pauseAfter = (setbacks: number) =>
  Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** setbacks) * (0.5 + Math.random() / 2);

/** Decides what is sent when: changes first and in order, then photos, with a pause after a setback. */
export function createRunner(
  name: string,
  journal: Journal,
  ports: OutboxPorts,
  onActivity: (activity: Activity) => void,
) {
  const courier = createCourier(journal, ports);
  let running: Promise<void> | null = null;
  let cancelPause: (() => void) | null = null;
  let setbacks = 0;
  let wanted = false;
  let newWork = false;
  let stopped = false;

  const maySend = () => !stopped && ports.isOnline();

  /** Null when nothing is due. */
  function sendNext(): Promise<boolean> | null {
    const unsent = courier.unsent();
    const changes = unsent.filter((item) => item.kind === "change");
    // Nothing may overtake a flagged change, so new work takes it along for one more try.
    const changesDue = changes.length > 0 && (newWork || stateOf(changes[0]) === "waiting");
    newWork = false;
    if (changesDue) {
      onActivity({ sending: true, upload: null });
      return courier.sendChanges(nextBatch(changes)).then((through) => {
        newWork ||= through;
        return through;
      });
    }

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
    while (maySend()) {
      const request = sendNext();
      if (!request) break;
      if (!(await request)) return pause();
      setbacks = 0;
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

  async function runWhileWanted() {
    do {
      wanted = false;
      endPause();
      // Only storage can throw here. Every item is still in it, so the remedy is to try again.
      await ports.tabs.alone(name, drain).catch(pause);
    } while (maySend() && (wanted || (newWork && !cancelPause)));
    running = null;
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
    },
  };
}

import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { createListeners } from "../utils/listeners";
import type { SessionService } from "./session/sessionService";
import { slot, type KeyValueStore } from "./session/sessionStorage";

export const PIN_LENGTH = 4;
/** Long enough to take a photo or glance at the maps app. */
export const GRACE_MINUTES = 5;
const MOST_WRONG_PINS = 5;

interface LockState {
  enabled: boolean;
  biometrics: boolean;
  locked: boolean;
}

const OFF: LockState = { enabled: false, biometrics: false, locked: false };

interface Dependencies {
  session: SessionService;
  storage: KeyValueStore;
  secrets?: KeyValueStore;
}

/** The optional PIN. It belongs to the user who set it, and goes when they sign out. */
export function createLockService({ session, storage, secrets }: Dependencies) {
  // That there is a PIN is kept apart from the PIN, so that a keychain error cannot open the app.
  const settings = slot<{ userId: string; biometrics: boolean }>(storage, "lock");
  const secret = slot<{ pin: string; wrong: number }>(secrets, "pin");
  const { subscribe, tell } = createListeners();
  let state = OFF;
  let leftAt: number | undefined;
  let signIns = session.era();

  function set(change: Partial<LockState>) {
    state = { ...state, ...change };
    tell();
  }

  async function load(locked: boolean) {
    const userId = session.current()?.user.id;
    // Nor may a storage error open it.
    const saved = await settings
      .read()
      .catch(async () => (await secret.read()) && { userId, biometrics: false });
    const isTheirs = saved && userId && saved.userId === userId;
    set(isTheirs ? { enabled: true, biometrics: saved.biometrics, locked } : OFF);
  }

  async function enable(biometrics: boolean) {
    const userId = session.current()?.user.id;
    if (!userId) return;
    await settings.write({ userId, biometrics });
    set({ enabled: true, biometrics });
  }

  async function turnOff() {
    await settings.write(null);
    set(OFF);
    await secret.write(null);
  }
  session.onSignOut(turnOff);
  session.subscribe(() => {
    if (signIns === session.era()) return;
    signIns = session.era();
    set(OFF);
    void Promise.allSettled([load(false)]);
  });

  return {
    available: secrets !== undefined,
    state: () => state,
    subscribe,

    /** Call once the session is restored. Opening the app locks it; signing in does not. */
    restore: () => load(true),

    leave() {
      leftAt ??= Date.now();
    },
    resume() {
      const away = Date.now() - (leftAt ?? Date.now());
      leftAt = undefined;
      // A clock that was set back proves nothing about the time away.
      if (state.enabled && (away < 0 || away >= GRACE_MINUTES * MINUTE_MS)) set({ locked: true });
    },

    /** True for the right PIN, or else the number of tries left. With none left it signs out. */
    async check(pin: string): Promise<true | number> {
      const held = await secret.read();
      const right = held?.pin === pin;
      const wrong = right ? 0 : (held?.wrong ?? MOST_WRONG_PINS) + 1;
      if (held) await secret.write({ ...held, wrong });
      if (wrong >= MOST_WRONG_PINS) await session.signOut();
      return right || Math.max(0, MOST_WRONG_PINS - wrong);
    },
    unlock: () => set({ locked: false }),

    async setPin(pin: string) {
      await secret.write({ pin, wrong: 0 });
      await enable(state.biometrics);
    },
    allowBiometrics: enable,
    turnOff,
  };
}

import {
  refreshSession,
  signedOutEverywhere,
  signOut,
  type Session,
} from "@shelftrail/domain/api/accounts";
import { accountInactive, noSession } from "@shelftrail/domain/api/problems";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { createListeners } from "../../utils/listeners";
import { isRefusal, Refusal } from "../api/errors";
import type { Transport } from "../api/transport";
import { completed, createSessionStorage } from "./sessionStorage";
import type { Identity, KeyValueStore, Tokens } from "./sessionStorage";

/** Access tokens last 15 minutes. */
const RENEW_AFTER_MS = 13 * MINUTE_MS;
const FAREWELL_TIMEOUT_MS = 5000;

export type SessionEnd = "signedOut" | "expired" | "deactivated";
type AuthHeaders = { Authorization: string };

interface Dependencies {
  transport: Transport;
  storage: KeyValueStore;
  secrets?: KeyValueStore;
}

/** Deactivated or signed out from elsewhere, this device can only hand in its work. */
const withoutAccess = ({ user, company }: Identity, signedOut: boolean): Identity => ({
  user: { ...user, status: "inactive" },
  company,
  signedOut,
});

/** Who is signed in, and their tokens. Only the server's own refusal, or the user, ends a session. */
export function createSessionService({ transport, storage, secrets }: Dependencies) {
  const saved = createSessionStorage(storage, secrets);
  const { subscribe, tell } = createListeners();
  const cleaners = new Set<(userId: string) => unknown>();
  let identity: Identity | null = null;
  let tokens: Tokens | null = null;
  let lastEnd: SessionEnd | null = null;
  let restoring: Promise<void> | undefined;
  let renewing: Promise<void> | undefined;
  /** Rises at each sign-in and sign-out, so that a late reply cannot undo either. */
  let era = 0;

  function show(next: Identity | null) {
    identity = next;
    tell();
  }

  async function adopt({ accessToken, refreshToken, user, company, signedOut }: Session) {
    const next = signedOut ? withoutAccess({ user, company }, true) : { user, company };
    tokens = { accessToken, refreshToken, receivedAt: Date.now() };
    lastEnd = null;
    // A full disk must not stop the session from working until the app closes.
    await Promise.allSettled([saved.tokens.write(tokens), remember(next)]);
  }

  async function remember(next: Identity) {
    if (JSON.stringify(next) === JSON.stringify(identity)) return;
    show(next);
    await saved.identity.write(next);
  }

  function update(change: Partial<Identity>) {
    if (!identity || (change.user && change.user.id !== identity.user.id)) return;
    void Promise.allSettled([remember({ ...identity, ...change })]);
  }

  function newEra() {
    era += 1;
    renewing = undefined;
  }

  async function end(reason: SessionEnd) {
    newEra();
    tokens = null;
    lastEnd = reason;
    show(null);
    await Promise.allSettled([saved.identity.write(null), saved.tokens.write(null)]);
  }

  async function loadTokens() {
    const started = era;
    const stored = tokens ?? (await saved.tokens.read());
    if (era === started) tokens ??= stored;
    return tokens;
  }

  async function trade() {
    const started = era;
    try {
      const body = { refreshToken: tokens?.refreshToken };
      const ask = () => transport.send(refreshSession, { body });
      // A browser's tabs share one cookie, so they take turns to trade it.
      const locks = secrets ? undefined : globalThis.navigator?.locks;
      const { data } = await (locks ? locks.request("shelftrail.session", ask) : ask());
      if (era === started) await adopt(data);
    } catch (error) {
      if (era === started && isRefusal(error, noSession)) {
        await end(identity?.user.status === "inactive" ? "deactivated" : "expired");
      }
      throw error;
    } finally {
      if (era === started) renewing = undefined;
    }
  }

  /** A token of that user's and nobody else's, renewed if it is old or is the `rejected` one. */
  async function accessToken(userId: string | undefined, rejected?: string) {
    const isCurrent = () => userId !== undefined && identity?.user.id === userId;
    const held = await loadTokens();
    const usable =
      held && held.accessToken !== rejected && Date.now() - held.receivedAt < RENEW_AFTER_MS;
    if (!usable && isCurrent()) await (renewing ??= trade());
    if (!tokens || !isCurrent()) throw new Refusal(401, noSession().toBody(transport.language()));
    return tokens.accessToken;
  }

  async function sendFarewell() {
    try {
      const body = await saved.farewell.read();
      // A browser has one cookie, and by now it belongs to the new session.
      const superseded = !secrets && identity;
      if (body && !superseded) {
        await transport.send(signOut, { body, timeoutMs: FAREWELL_TIMEOUT_MS });
      }
      if (body) await saved.farewell.write(null);
    } catch {
      // It stays written down, for the next start or reconnection.
    }
  }

  async function leave(userId: string) {
    const cleaning = [...cleaners];
    await Promise.allSettled([
      loadTokens().then((held) => saved.farewell.write({ refreshToken: held?.refreshToken })),
    ]);
    await end("signedOut");
    await Promise.allSettled(cleaning.map(async (clean) => clean(userId)));
  }

  return {
    current: () => identity,
    /** Why nobody is signed in, if someone was since the app started. */
    lastEnd: () => lastEnd,
    era: () => era,

    subscribe,

    /** Reads the stored session, once, with no request. */
    restore: () =>
      (restoring ??= saved.identity.read().then(
        async (stored) => {
          if (era > 0) return;
          if (stored) show(completed(stored));
          // The iOS keychain outlives an uninstall.
          else await Promise.allSettled([saved.tokens.write(null)]);
        },
        () => (restoring = undefined),
      )),

    /** Starts the session that a sign-in call gave, in place of any other. */
    async begin(session: Session) {
      if (identity && identity.user.id !== session.user.id) await leave(identity.user.id);
      newEra();
      identity = null;
      await adopt(session);
      void sendFarewell();
    },

    /** Takes a newer copy of the signed-in user or their company. */
    update,

    /** Runs a request with the user's token, and once more with a new one after a 401. */
    async authorised<Reply>(
      request: (headers: AuthHeaders) => Promise<Reply>,
      userId = identity?.user.id,
    ): Promise<Reply> {
      const attempt = (token: string) => request({ Authorization: `Bearer ${token}` });
      const token = await accessToken(userId);
      try {
        return await attempt(token).catch(async (error: unknown) => {
          if (!isRefusal(error, noSession)) throw error;
          return attempt(await accessToken(userId, token));
        });
      } catch (error) {
        const signedOut = isRefusal(error, signedOutEverywhere);
        if (
          (signedOut || isRefusal(error, accountInactive)) &&
          identity &&
          identity.user.id === userId
        )
          update(withoutAccess(identity, signedOut));
        throw error;
      }
    },

    /** Lets a service remove what it cached for a user who signs out. */
    onSignOut(clean: (userId: string) => unknown) {
      cleaners.add(clean);
      return () => void cleaners.delete(clean);
    },

    /** Works offline too: the server is then told by a later `sendFarewell`. */
    async signOut() {
      if (!identity) return;
      await leave(identity.user.id);
      await sendFarewell();
    },

    sendFarewell,
  };
}

export type SessionService = ReturnType<typeof createSessionService>;

import { randomUUID } from "node:crypto";
import { setImmediate as nextTick } from "node:timers/promises";
import { signIn } from "@shelftrail/domain/api/accounts";
import { getToday } from "@shelftrail/domain/api/today";
import { getAdapter } from "axios";
import { createApiClient } from "../../services/api/client";
import { createTransport } from "../../services/api/transport";
import { buildAgenda } from "../../services/outbox/agenda";
import { createOutboxService } from "../../services/outbox/outboxService";
import { createSessionService } from "../../services/session/sessionService";

const LONGEST_PAUSE_MS = 60_000;
const overHttp = getAdapter("http");

/** What outlives the app: its key-value rows and its files. */
export const emptyDisk = () => ({ rows: new Map(), files: new Map() });

/** What a proxy or a Wi-Fi login page might answer in the server's place. */
export const htmlReply = (status) => ({
  status,
  headers: { "content-type": "text/html" },
  data: "<h1>Wi-Fi</h1>",
});

/**
 * One run of the app's real session, API client and outbox, without a screen. Its timers fire only
 * when told to. `network` may tamper with requests, and `beforeWrite` may throw or kill the app.
 */
export function launchApp({
  server,
  disk = emptyDisk(),
  online = true,
  network = (request, pass) => pass(request),
  beforeWrite = () => undefined,
}) {
  const reconnects = new Set();
  const timers = new Set();
  let alive = true;
  let run = Promise.resolve();

  const ifAlive = (work) => {
    if (!alive) throw new Error("The app was killed");
    return work();
  };
  const write = (place, key, value) =>
    ifAlive(() => {
      beforeWrite(key, value);
      ifAlive(() => (value === undefined ? place.delete(key) : place.set(key, value)));
    });

  const storage = {
    getItem: async (key) => disk.rows.get(key) ?? null,
    setItem: async (key, value) => write(disk.rows, key, value),
    removeItem: async (key) => write(disk.rows, key),
    getAllKeys: async () => [...disk.rows.keys()].sort(),
    multiGet: async (keys) => keys.map((key) => [key, disk.rows.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => write(disk.rows, key, value)),
    multiRemove: async (keys) => keys.forEach((key) => write(disk.rows, key)),
  };
  const cameraRoll = new Map();
  const files = {
    keep: async (id, uri) => write(disk.files, id, cameraRoll.get(uri)),
    uriOf: async (id) => (disk.files.has(id) ? id : null),
    remove: async (id) => write(disk.files, id),
  };

  const transport = createTransport({
    apiUrl: server.url,
    language: () => "en",
    adapter: async (request) => ifAlive(() => network({ ...request, proxy: false }, overHttp)),
  });
  const session = createSessionService({ transport, storage, secrets: storage });
  const formPart = async ({ uri, mime }) => new Blob([disk.files.get(uri)], { type: mime });
  const api = createApiClient({ transport, session, formPart });
  const service = createOutboxService({
    session,
    api,
    storage,
    files,
    online: { isOnline: () => alive && online, subscribe: (heard) => reconnects.add(heard) },
    tabs: { alone: (_name, work) => (run = work()), watch: () => () => undefined },
    clock: {
      now: server.clock.now,
      after(ms, work) {
        const timer = { ms, work };
        timers.add(timer);
        return () => timers.delete(timer);
      },
    },
  });

  const app = {
    disk,
    api,
    session,
    timers,
    plan: undefined,
    get outbox() {
      return service.current();
    },
    get items() {
      return service.state().items;
    },
    isAlive: () => alive,
    kill: () => void (alive = false),
    signIn: async ({ email }, password) =>
      session.begin(await api.call(signIn, { body: { email, password } })),
    fetchPlan: () => api.call(getToday),
    agenda: (plan = app.plan) =>
      buildAgenda(plan, service.state(), session.current().company.timezone),
    stop: (visit) => app.agenda().stops.get(visit.id),

    /** What a camera would give for these pictures. */
    snap: (...pictures) =>
      async function picking() {
        return pictures.map((bytes) => {
          const uri = randomUUID();
          cameraRoll.set(uri, bytes);
          return { uri, takenAt: server.clock.now().toISOString(), source: "camera" };
        });
      },

    /** Waits until the outbox has nothing under way. */
    async rest() {
      for (let last; last !== run; await nextTick()) await (last = run).catch(() => undefined);
    },
    async setOnline(next) {
      if (next !== online) {
        online = next;
        reconnects.forEach((heard) => heard(next));
      }
      await app.rest();
    },
    /** Ends the pause that the outbox is in. */
    async fireTimers() {
      for (const timer of [...timers]) if (timers.delete(timer)) timer.work();
      await app.rest();
    },
    /** Ends pause after pause, until all is sent or waits for the next round. Returns their lengths. */
    async endRound() {
      const pauses = [];
      for (let pause; (pause = [...timers].find(({ ms }) => ms <= LONGEST_PAUSE_MS));) {
        pauses.push(pause.ms);
        timers.delete(pause);
        pause.work();
        await app.rest();
      }
      return pauses;
    },
  };
  return app;
}

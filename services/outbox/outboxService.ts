import { createListeners } from "../../utils/listeners";
import type { ApiClient } from "../api/client";
import type { OnlineService } from "../onlineService";
import type { SessionService } from "../session/sessionService";
import { apiTransport } from "./apiTransport";
import { NO_OUTBOX, openOutbox, type Outbox } from "./outbox";
import type { Clock, OutboxPorts } from "./ports";

const deviceClock: Clock = {
  now: () => new Date(),
  after(ms, work) {
    const timer = setTimeout(work, ms);
    return () => clearTimeout(timer);
  },
};

interface Dependencies extends Pick<OutboxPorts, "storage" | "files" | "tabs"> {
  session: SessionService;
  api: ApiClient;
  online: OnlineService;
  clock?: Clock;
}

/** Keeps the signed-in user's outbox open, and starts it on sign-in and on reconnect. */
export function createOutboxService(dependencies: Dependencies) {
  const { session, api, online, clock = deviceClock, ...ports } = dependencies;
  const { subscribe, tell } = createListeners();
  let ownerId: string | undefined;
  let outbox: Outbox | null = null;

  const sendAll = async () => outbox?.sendAll();

  function followSession() {
    const userId = session.current()?.user.id;
    if (userId === ownerId) return;
    void outbox?.close();
    ownerId = userId;
    outbox = null;
    if (userId) {
      const transport = apiTransport(api, userId);
      outbox = openOutbox(userId, { ...ports, clock, transport, isOnline: online.isOnline }, tell);
    }
    tell();
    void sendAll();
  }

  session.subscribe(followSession);
  online.subscribe((isOnline) => isOnline && void sendAll());
  followSession();

  return {
    /** Null while nobody is signed in. */
    current: () => outbox,
    state: () => outbox?.state() ?? NO_OUTBOX,
    subscribe,
    /** Never rejects. Resolves when nothing more can be sent for now. */
    sendAll,
  };
}

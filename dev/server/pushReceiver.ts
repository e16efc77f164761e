import { randomUUID } from "node:crypto";
import { createServer, type IncomingMessage } from "node:http";
import { json } from "node:stream/consumers";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { listen } from "./listen";

export interface ReceivedPush {
  to: string;
  title: string;
  body: string;
  data?: Record<string, string>;
  channelId?: string;
  ticketId: string;
  receivedAt: Date;
}

const MESSAGES_PER_REQUEST = 100;
const NOT_REGISTERED = {
  status: "error",
  message: "Not registered",
  details: { error: "DeviceNotRegistered" },
};

const RATE_EXCEEDED = { status: "error", details: { error: "MessageRateExceeded" } };

/** Answers as Expo's push service documents, and keeps the messages. */
export async function startPushReceiver() {
  const state = {
    pushes: [] as ReceivedPush[],
    down: false,
    /** Tokens reported dead at once, in the ticket. */
    deadInTicket: new Set<string>(),
    /** Tokens reported dead later, in the receipt. */
    deadInReceipt: new Set<string>(),
    /** Tokens that have been sent too much for now. */
    throttled: new Set<string>(),
    /** Tokens that another Expo project gave out. */
    foreign: new Set<string>(),
    /** When set, as with Expo's enhanced security, every request must carry it. */
    accessToken: "",
  };

  function ticketFor(message: ReceivedPush) {
    if (state.deadInTicket.has(message.to)) return NOT_REGISTERED;
    if (state.throttled.has(message.to)) return RATE_EXCEEDED;
    const ticketId = randomUUID();
    state.pushes.push({ ...message, ticketId, receivedAt: new Date() });
    return { status: "ok", id: ticketId };
  }

  const receiptsFor = (ids: string[]) =>
    Object.fromEntries(
      state.pushes
        .filter(({ ticketId }) => ids.includes(ticketId))
        .map(({ ticketId, to }) => [
          ticketId,
          state.deadInReceipt.has(to) ? NOT_REGISTERED : { status: "ok" },
        ]),
    );

  function answer({ url: path = "", headers }: IncomingMessage, body: unknown): [number, object] {
    if (state.accessToken && headers.authorization !== `Bearer ${state.accessToken}`)
      return [403, { errors: [{ code: "UNAUTHORIZED" }] }];
    if (state.down) return [503, { errors: [{ code: "INTERNAL_SERVER_ERROR" }] }];
    if (!body) return [400, { errors: [{ code: "VALIDATION_ERROR" }] }];
    if (path.endsWith("/getReceipts"))
      return [200, { data: receiptsFor((body as { ids: string[] }).ids) }];
    const messages = [body].flat() as ReceivedPush[];
    if (messages.length > MESSAGES_PER_REQUEST)
      return [400, { errors: [{ code: "PUSH_TOO_MANY_NOTIFICATIONS" }] }];
    const projects = groupBy(
      messages.map(({ to }) => to),
      (token) => (state.foreign.has(token) ? "@other/app" : "@agency/shelftrail"),
    );
    if (projects.size > 1) {
      const details = Object.fromEntries(projects);
      return [400, { errors: [{ code: "PUSH_TOO_MANY_EXPERIENCE_IDS", details }] }];
    }
    return [200, { data: messages.map(ticketFor) }];
  }

  const server = createServer(async (request, response) => {
    const [status, reply] = answer(request, await json(request).catch(() => null));
    response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(reply));
  });
  const port = await listen(server);
  return Object.assign(state, {
    url: `http://127.0.0.1:${port}/--/api/v2/push/send`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}

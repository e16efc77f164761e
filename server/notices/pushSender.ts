import { z } from "zod";

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** A ticket, given when the service takes a message, or the receipt that it gives later. */
const outcome = z.object({
  status: z.enum(["ok", "error"]),
  id: z.string().optional(),
  details: z.object({ error: z.string().optional() }).optional(),
});
export type PushOutcome = z.infer<typeof outcome>;

const tickets = z.object({ data: z.array(outcome) });
const receipts = z.object({ data: z.record(z.string(), outcome) });

export interface PushSender {
  /** One ticket for each message, in their order. */
  send(messages: PushMessage[]): Promise<PushOutcome[]>;
  /** By ticket id. A receipt that is not ready is missing. */
  receipts(ticketIds: string[]): Promise<Partial<Record<string, PushOutcome>>>;
}

const PATIENCE_MS = 15_000;

async function post(url: URL, body: object): Promise<unknown> {
  const reply = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json", accept: "application/json" },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  if (reply.ok) return reply.json();
  await reply.body?.cancel();
  throw new Error(`The push service answered ${reply.status}`);
}

export const expoPushSender = (sendUrl: string): PushSender => ({
  async send(messages) {
    const audible = messages.map((message) => ({ ...message, sound: "default", priority: "high" }));
    return tickets.parse(await post(new URL(sendUrl), audible)).data;
  },
  receipts: async (ids) =>
    receipts.parse(await post(new URL("getReceipts", sendUrl), { ids })).data,
});

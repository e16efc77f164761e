import { PUSH_CHANNEL } from "@shelftrail/domain/api/accounts";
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

const mixedProjects = z.object({
  errors: z.tuple(
    [
      z.object({
        code: z.literal("PUSH_TOO_MANY_EXPERIENCE_IDS"),
        details: z.record(z.string(), z.array(z.string())).catch({}),
      }),
    ],
    z.unknown(),
  ),
});

/** One request may name only one Expo project's tokens. Nothing of this one was sent. */
export class MixedProjects extends Error {
  constructor(readonly tokensByProject: string[][]) {
    super("The push tokens belong to several projects");
  }
}

const PATIENCE_MS = 15_000;

export function expoPushSender(sendUrl: string, accessToken?: string): PushSender {
  async function post(url: URL, body: object): Promise<unknown> {
    const reply = await fetch(url, {
      method: "POST",
      headers: {
        "content-type": "application/json",
        accept: "application/json",
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    if (reply.ok) return reply.json();
    const mixed = mixedProjects.safeParse(await reply.json().catch(() => null)).data;
    if (mixed) throw new MixedProjects(Object.values(mixed.errors[0].details));
    throw new Error(`The push service answered ${reply.status}`);
  }

  const audible = { sound: "default", priority: "high", channelId: PUSH_CHANNEL };
  return {
    async send(messages) {
      const body = messages.map((message) => ({ ...message, ...audible }));
      return tickets.parse(await post(new URL(sendUrl), body)).data;
    },
    receipts: async (ids) =>
      receipts.parse(await post(new URL("getReceipts", sendUrl), { ids })).data,
  };
}

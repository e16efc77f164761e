import type { Translated } from "@shelftrail/domain/language";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { enqueue, type Job } from "../jobs/job";
import type { Services } from "../services";
import { MixedProjects, type PushMessage, type PushOutcome } from "./pushSender";

const MESSAGES_PER_REQUEST = 100;
const MESSAGES_PER_SECOND = 600;
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_ROUNDS = 4;

interface PushNotice {
  userId: string;
  words: Translated<Pick<PushMessage, "title" | "body">>;
  data: PushMessage["data"];
}

interface Ticket {
  id: string;
  token: string;
}

const devicesOf = ({ db }: Tx, notices: readonly PushNotice[]) =>
  db
    .selectFrom("devices")
    .innerJoin("users", "users.id", "devices.userId")
    .select(["token", "userId", "language"])
    .where("userId", "=", sql<string>`any(${notices.map(({ userId }) => userId)})`)
    .where("status", "=", "active")
    .execute();

/** Unbinds the phones that the service calls dead, and logs its other complaints. */
async function heedFailures(
  { database, log }: Services,
  outcomes: (Partial<PushOutcome> & { token: string })[],
) {
  const dead = [];
  for (const { status, details, token } of outcomes) {
    if (details?.error === "DeviceNotRegistered") dead.push(token);
    // The service's own message quotes the token.
    else if (status === "error") log.warn({ reason: details?.error }, "A push was not delivered");
  }
  await database.privileged.forgetDevices(dead);
}

const checkReceipts: Job<{ companyId: string; tickets: Ticket[]; round: number }> = {
  name: "check_push_receipts",
  maxAttempts: 12,
  async run({ companyId, tickets, round }, services) {
    const receipts = await services.push.receipts(tickets.map(({ id }) => id));
    await heedFailures(
      services,
      tickets.map(({ id, token }) => ({ ...receipts[id], token })),
    );
    const unanswered = tickets.filter(({ id }) => !receipts[id]);
    await services.database.inCompany(companyId, (tx) => awaitReceipts(tx, unanswered, round + 1));
  },
};

async function awaitReceipts(tx: Tx, tickets: Ticket[], round = 1) {
  if (tickets.length === 0 || round > RECEIPT_ROUNDS) return;
  await enqueue(tx, checkReceipts, [{ companyId: tx.companyId, tickets, round }], {
    delayMs: RECEIPT_DELAY_MS * round,
  });
}

type Addressed = PushNotice & { token: string };

const sendPushes: Job<{ companyId: string; notices: Addressed[] }> = {
  name: "send_pushes",
  async run({ companyId, notices }, services) {
    const { database, push } = services;
    // Someone may have signed out while this waited.
    const devices = await database.inCompany(companyId, (tx) => devicesOf(tx, notices));
    const due = notices.flatMap((notice) =>
      devices
        .filter(({ token, userId }) => token === notice.token && userId === notice.userId)
        .map(({ language }) => ({ notice, words: notice.words[language] })),
    );
    if (due.length === 0) return;

    let tickets: PushOutcome[];
    try {
      tickets = await push.send(
        due.map(({ notice, words }) => ({ to: notice.token, ...words, data: notice.data })),
      );
    } catch (error) {
      if (!(error instanceof MixedProjects)) throw error;
      return database.inCompany(companyId, (tx) => queueByProject(tx, notices, error));
    }
    const outcomes = due.map(({ notice }, i) => ({ ...tickets[i], token: notice.token, notice }));
    await heedFailures(services, outcomes);
    const taken = outcomes.flatMap(({ id, token }) => (id ? [{ id, token }] : []));
    const throttled = outcomes.flatMap(({ details, notice }) =>
      details?.error === "MessageRateExceeded" ? [notice] : [],
    );
    await database.inCompany(companyId, async (tx) => {
      await awaitReceipts(tx, taken);
      await queueRequests(tx, throttled, 5 * MINUTE_MS);
    });
  },
};

async function queueRequests(tx: Tx, all: Addressed[], afterMs = 0) {
  for (let start = 0; start < all.length; start += MESSAGES_PER_REQUEST) {
    const notices = all.slice(start, start + MESSAGES_PER_REQUEST);
    await enqueue(tx, sendPushes, [{ companyId: tx.companyId, notices }], {
      delayMs: afterMs + Math.floor(start / MESSAGES_PER_SECOND) * 1000,
    });
  }
}

/** A job for each project, so that one which refuses us holds back no other. */
async function queueByProject(tx: Tx, notices: Addressed[], mixed: MixedProjects) {
  const projectOf = ({ token }: Addressed) =>
    mixed.tokensByProject.find((tokens) => tokens.includes(token)) ?? token;
  const groups = [...groupBy(notices, projectOf).values()];
  if (groups.length < 2) throw mixed;
  for (const group of groups) await queueRequests(tx, group);
}

/** Queues each user's one notice for all of their phones. */
export async function queuePushes(tx: Tx, notices: readonly PushNotice[]) {
  const noticeOf = Object.fromEntries(notices.map((notice) => [notice.userId, notice]));
  const devices = await devicesOf(tx, notices);
  await queueRequests(
    tx,
    devices.map(({ userId, token }) => ({ ...noticeOf[userId], token })),
  );
}

export const pushJobs = [sendPushes, checkReceipts];

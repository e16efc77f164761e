import type { Tx } from "../db/transaction";
import { enqueue, type Job } from "../jobs/job";
import { sendLetter } from "./letter";
import { queuePushes } from "./push";
import { findRecipient } from "./recipient";
import { destinationOf, routeLetter, summarise, type RouteChange } from "./routeWords";

export type { RouteChange };

interface Notice {
  userId: string;
  changes: RouteChange[];
}

export const mailRouteNotice: Job<Notice & { companyId: string }> = {
  name: "mail_route_notice",
  // Thousands are queued at once, and nobody sits waiting for one.
  priority: 10,
  async run({ companyId, userId, changes }, services) {
    const recipient = await services.database.inCompany(companyId, (tx) =>
      findRecipient(tx, userId),
    );
    if (recipient) await sendLetter(services, recipient, routeLetter(recipient, changes));
  },
};

/** One change a day for each promoter: a route that they now have outranks one that they lost. */
function byPromoter(changes: readonly RouteChange[]): Notice[] {
  const daysOf = new Map<string, Map<string, RouteChange>>();
  for (const change of changes) {
    const days = daysOf.get(change.promoterId) ?? new Map<string, RouteChange>();
    if (change.kind !== "withdrawn" || !days.has(change.date)) days.set(change.date, change);
    daysOf.set(change.promoterId, days);
  }
  return [...daysOf].map(([userId, days]) => ({
    userId,
    changes: [...days.values()].sort((a, b) => (a.date < b.date ? -1 : 1)),
  }));
}

/** Queues one mail and one push for each promoter, however many of their routes changed. */
export async function announceRouteChanges(tx: Tx, changes: readonly RouteChange[]): Promise<void> {
  if (changes.length === 0) return;
  const notices = byPromoter(changes);
  await enqueue(
    tx,
    mailRouteNotice,
    notices.map((notice) => ({ ...notice, companyId: tx.companyId })),
  );
  await queuePushes(
    tx,
    notices.map(({ userId, changes: own }) => ({
      userId,
      words: { en: summarise(own, "en"), pt: summarise(own, "pt") },
      data: destinationOf(own),
    })),
  );
}

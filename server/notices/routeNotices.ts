import type { Tx } from "../db/transaction";
import { enqueue, type Job } from "../jobs/job";
import { sendLetter } from "./letter";
import { queuePushes } from "./push";
import { findRecipient } from "./recipient";
import { mailLeftWork } from "./routesLeft";
import {
  destinationOf,
  routeLetter,
  summarise,
  type Absence,
  type RouteChange,
  type RouteNotice,
} from "./routeWords";

export type { RouteChange };

/** It mails under the id of the job that queued it, which may itself have run twice. */
const mailRouteNotice: Job<RouteNotice & { companyId: string; jobId?: string }> = {
  name: "mail_route_notice",
  // Thousands are queued at once, and nobody sits waiting for one.
  priority: 10,
  async run(payload, context) {
    const { companyId, jobId = context.jobId, ...notice } = payload;
    const recipient = await context.database.inCompany(companyId, (tx) =>
      findRecipient(tx, notice.userId),
    );
    if (recipient)
      await sendLetter({ ...context, jobId }, recipient, routeLetter(recipient, notice));
  },
};

/** The action queues this one job, and so does not wait while thousands are queued. */
const spreadRouteNotices: Job<{ companyId: string; notices: RouteNotice[] }> = {
  name: "spread_route_notices",
  run: ({ companyId, notices }, { database, jobId }) =>
    database.inCompany(companyId, async (tx) => {
      await enqueue(
        tx,
        mailRouteNotice,
        notices.map((notice) => ({ ...notice, companyId, jobId })),
      );
      await queuePushes(
        tx,
        notices.map((notice) => ({
          userId: notice.userId,
          words: { en: summarise(notice, "en"), pt: summarise(notice, "pt") },
          data: destinationOf(notice),
        })),
      );
    }),
};

export const routeNoticeJobs = [spreadRouteNotices, mailRouteNotice, mailLeftWork];

/** One change a day for each promoter: a route that they now have outranks one that they lost. */
function byPromoter(changes: readonly RouteChange[], absence?: Absence): RouteNotice[] {
  const parties = [absence?.absent, absence?.cover, ...(absence?.relieved ?? [])].flatMap(
    (person) => person?.id ?? [],
  );
  const daysOf = new Map(parties.map((id) => [id, new Map<string, RouteChange>()]));
  for (const change of changes) {
    const days = daysOf.get(change.promoterId) ?? new Map<string, RouteChange>();
    if (change.kind !== "withdrawn" || !days.has(change.date)) days.set(change.date, change);
    daysOf.set(change.promoterId, days);
  }
  return [...daysOf].map(([userId, days]) => ({
    userId,
    changes: [...days.values()].sort((a, b) => (a.date < b.date ? -1 : 1)),
    absence: parties.includes(userId) ? absence : undefined,
  }));
}

/** Queues one mail and one push for each promoter, however many of their routes changed. */
export async function announceRouteChanges(
  tx: Tx,
  changes: readonly RouteChange[],
  absence?: Absence,
): Promise<void> {
  const notices = byPromoter(changes, absence);
  if (notices.length === 0) return;
  await enqueue(tx, spreadRouteNotices, [{ companyId: tx.companyId, notices }]);
}

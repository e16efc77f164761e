import { hasStarted, isOutOfTouch, LATE_AFTER_MIN } from "@shelftrail/domain/rules/attention";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { statement, type Tx } from "../db/transaction";
import { inEachCompany } from "../jobs/eachCompany";
import { enqueue, type Job } from "../jobs/job";
import { sendLetter } from "../notices/letter";
import { queuePushes } from "../notices/push";
import { findRecipient } from "../notices/recipient";
import { LATE_PATH, lateLetter, latePush, type LatePromoter } from "./lateWords";
import { promoterDays } from "./promoterDays";

const QUIET_MS = 60 * MINUTE_MS;

async function daysOf(tx: Tx, date: string, promoterIds: string[], now: Date) {
  const { timezone } = await tx.db
    .selectFrom("companies")
    .select("timezone")
    .executeTakeFirstOrThrow();
  const days = await promoterDays(tx, date, promoterIds, { timezone, now });
  const moment = { date, timezone, now: now.toISOString() };
  return days.map((day): LatePromoter => ({ ...day, silent: isOutOfTouch(day, moment) }));
}

interface LateMail {
  companyId: string;
  supervisorId: string;
  date: string;
  promoterIds: string[];
}

/** It looks again, so that a mail which was held up names nobody who has checked in since. */
const mailLateNotice: Job<LateMail> = {
  name: "mail_late_notice",
  async run({ companyId, supervisorId, date, promoterIds }, context) {
    const [recipient, days] = await context.database.inCompany(companyId, (tx) =>
      Promise.all([
        findRecipient(tx, supervisorId),
        daysOf(tx, date, promoterIds, context.clock.now()),
      ]),
    );
    const late = days.filter((day) => day.late);
    if (recipient && late.length > 0)
      await sendLetter(context, recipient, lateLetter(late, recipient.language));
  },
};

interface Watcher {
  supervisorId: string;
  hasPhone: boolean;
  told: string[];
  /** Their promoters with no check-in today, of whom they have not been told. */
  unstarted: string[];
}

const takeTurn = statement("select pg_advisory_xact_lock(hashtextextended('late' || $1::text, 0))");

// Admins stand in for a missing supervisor, unless all that could reach them is an unconfirmed address.
const selectWatchers = statement<Watcher>(`
  with office as materialized (
    select id, role, late_notices, email_proven, exists (select from devices where user_id = users.id) as has_phone
    from users where role <> 'promoter' and status = 'active')
  select boss.id as "supervisorId", boss.has_phone as "hasPhone",
    coalesce(n.promoter_ids, '{}') as told, array_agg(u.id) as unstarted
  from routes r
    cross join lateral (select id, supervisor_id from users where id = r.promoter_id limit 1) u
    left join office own on own.id = u.supervisor_id
    join office boss on boss.late_notices
      and coalesce(boss.id = own.id, boss.role = 'admin' and (boss.email_proven or boss.has_phone))
    left join late_notices n on n.supervisor_id = boss.id and n.date = $1
  where r.date = $1 and r.status = 'published' and not r.deleted
    and (n.told_at is null or n.told_at <= $2 and u.id <> all (n.promoter_ids))
  group by boss.id, boss.has_phone, n.promoter_ids`);

/** First stops lie minutes apart, so a notice waits a little for teammates who are about to be late too. */
function readyToTell(days: readonly LatePromoter[]) {
  const overdue = days.filter(
    (day) => day.late || (!hasStarted(day) && (day.overdueMin ?? -1) >= 0),
  );
  const waitedEnough = overdue.some(({ overdueMin }) => (overdueMin ?? 0) >= 2 * LATE_AFTER_MIN);
  const late = overdue.filter((day) => day.late);
  return waitedEnough || late.length === overdue.length ? late : [];
}

async function tell(tx: Tx, watcher: Watcher, late: LatePromoter[], date: string, now: Date) {
  const { supervisorId } = watcher;
  const promoterIds = late.map(({ promoterId }) => promoterId);
  const notice = { date, promoterIds: [...watcher.told, ...promoterIds], toldAt: now };
  await tx.db
    .insertInto("lateNotices")
    .values({ supervisorId, ...notice })
    .onConflict((earlier) => earlier.columns(["companyId", "supervisorId"]).doUpdateSet(notice))
    .execute();
  if (!watcher.hasPhone)
    return enqueue(tx, mailLateNotice, [
      { companyId: tx.companyId, supervisorId, date, promoterIds },
    ]);
  const words = { en: latePush(late, "en"), pt: latePush(late, "pt") };
  return queuePushes(tx, [{ userId: supervisorId, words, data: { path: LATE_PATH } }]);
}

/** Tells each supervisor of their late promoters, by push or else by mail, at most once an hour. */
export const noticeLatePromoters: Job<object> = {
  name: "notice_late_promoters",
  every: "* * * * *",
  run: (_, services) =>
    inEachCompany(services, async (tx, today) => {
      const now = services.clock.now();
      const [, watchers] = await Promise.all([
        tx.run(takeTurn, [tx.companyId]),
        tx.run(selectWatchers, [today, new Date(+now - QUIET_MS)]),
      ]);
      if (watchers.length === 0) return;
      const days = await daysOf(
        tx,
        today,
        watchers.flatMap(({ unstarted }) => unstarted),
        now,
      );
      for (const watcher of watchers) {
        const theirs = new Set(watcher.unstarted);
        const late = readyToTell(days.filter(({ promoterId }) => theirs.has(promoterId)));
        if (late.length > 0) await tell(tx, watcher, late, today, now);
      }
    }),
};

export const lateNoticeJobs = [noticeLatePromoters, mailLateNotice];

import {
  ACCOUNT_LIMITS,
  linkNotValid,
  setPassword,
  tooManyInvitations,
  tooManyInvitationsToday,
} from "@shelftrail/domain/api/accounts";
import { dayIn } from "@shelftrail/domain/rules/dates";
import { sql } from "kysely";
import { issueBadge } from "../badges/records";
import type { Tx } from "../db/transaction";
import { handlePublic } from "../http/handler";
import { enqueue } from "../jobs/job";
import { mailInvitation } from "./linkMail";
import { findLink } from "./links";
import { hashPassword, storeHash } from "./passwords";
import { changeUser, loadCompany, loadUser } from "./records";
import { dropCredentials, openSession } from "./sessions";

// In UTC, since a company can change its own zone.
const utcToday = sql<string>`(now() at time zone 'UTC')::date`;
const sentToday = sql<number>`case when invitations_day = ${utcToday} then invitations_that_day else 0 end`;

/** How many more invitations the company may mail, and the refusal of the one after those. */
export async function invitationRoom({ db }: Tx) {
  const { invitationsSent, dailyInvitations, today, unproven } = await db
    .selectFrom("companies")
    .select(["invitationsSent", "dailyInvitations", sentToday.as("today")])
    .select(
      sql<boolean>`exists (select from users where not email_proven and status = 'active')`.as(
        "unproven",
      ),
    )
    .executeTakeFirstOrThrow();
  const limit = dailyInvitations ?? Infinity;
  const untilProven = unproven ? ACCOUNT_LIMITS.unprovenInvitations - invitationsSent : Infinity;
  return untilProven <= limit - today
    ? { left: untilProven, refusal: tooManyInvitations() }
    : { left: limit - today, refusal: tooManyInvitationsToday({ limit }) };
}

/** Each mail counts against the day's allowance, also one that is sent again. */
export async function queueInvitations(tx: Tx, inviterId: string, userIds: readonly string[]) {
  const { invitationsThatDay, dailyInvitations: limit } = await tx.db
    .updateTable("companies")
    .set({ invitationsDay: utcToday, invitationsThatDay: sql`${sentToday} + ${userIds.length}` })
    .returning(["invitationsThatDay", "dailyInvitations"])
    .executeTakeFirstOrThrow();
  if (limit !== null && invitationsThatDay > limit) throw tooManyInvitationsToday({ limit });
  await enqueue(
    tx,
    mailInvitation,
    userIds.map((userId) => ({ companyId: tx.companyId, userId, inviterId })),
  );
}

/**
 * Gives pending users the inviter's language, and mails those who have an address, which is new to
 * the company. The others need an access link.
 */
export async function invitePeople(tx: Tx, inviterId: string, userIds: readonly string[]) {
  if (userIds.length === 0) return;
  const invited = sql<boolean>`id = any (${userIds})`;
  const { language } = await loadUser(tx, inviterId);
  await tx.db
    .updateTable("users")
    .set({ language })
    .where(invited)
    .where("language", "<>", language)
    .execute();

  const mailed = await tx.db
    .selectFrom("users")
    .select("id")
    .where(invited)
    .where("email", "<>", "")
    .execute();
  if (mailed.length === 0) return;
  const { left, refusal } = await invitationRoom(tx);
  if (mailed.length > left) throw refusal;
  await tx.db
    .updateTable("companies")
    .set((eb) => ({ invitationsSent: eb("invitationsSent", "+", mailed.length) }))
    .execute();
  await queueInvitations(
    tx,
    inviterId,
    mailed.map(({ id }) => id),
  );
}

/** Someone with an e-mail sets only a first password by it: a magic link is their way to a new one. */
export const acceptInvitation = handlePublic(setPassword, async (call) => {
  const spend = await findLink(call.services, "invite", call.body.code);
  const hash = await hashPassword(call.body.password);
  return spend(async (tx, { id, email, status }) => {
    if (status !== "pending" && email) throw linkNotValid();
    await dropCredentials(tx, id);
    await storeHash(tx, id, hash);
    const joins = status === "pending";
    if (joins) await issueBadge(tx, id, dayIn((await loadCompany(tx)).timezone, call.now));
    // A newcomer goes on in the language in which they read the invitation's page.
    const saidLanguage = call.request.headers["accept-language"]?.includes(call.language);
    const language = joins && saidLanguage ? call.language : undefined;
    return openSession(tx, call, await changeUser(tx, id, { status: "active", language }));
  });
});

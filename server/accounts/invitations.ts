import {
  ACCOUNT_LIMITS,
  linkNotValid,
  setPassword,
  tooManyInvitations,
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
import { changeUser, loadCompany, loadUser, type UserRow } from "./records";
import { openSession } from "./sessions";

/** How many more people the company may invite: without end, once its founder's address is proven. */
export async function invitationsLeft({ db }: Tx): Promise<number> {
  const unproven = await db
    .selectFrom(["companies", "users"])
    .select("invitationsSent")
    .where("emailProven", "=", false)
    .where("status", "=", "active")
    .executeTakeFirst();
  return unproven ? ACCOUNT_LIMITS.unprovenInvitations - unproven.invitationsSent : Infinity;
}

export const queueInvitations = (tx: Tx, inviter: UserRow, userIds: readonly string[]) =>
  enqueue(
    tx,
    mailInvitation,
    userIds.map((userId) => ({ companyId: tx.companyId, userId, inviter: inviter.name })),
  );

/** Invites pending users at addresses that are new to the company, in the inviter's language. */
export async function invitePeople(tx: Tx, inviterId: string, userIds: readonly string[]) {
  if (userIds.length === 0) return;
  await tx.db
    .updateTable("companies")
    .set((eb) => ({ invitationsSent: eb("invitationsSent", "+", userIds.length) }))
    .execute();
  if ((await invitationsLeft(tx)) < 0) throw tooManyInvitations();

  const inviter = await loadUser(tx, inviterId);
  await tx.db
    .updateTable("users")
    .set({ language: inviter.language })
    .where("id", "=", sql<string>`any(${userIds})`)
    .where("language", "<>", inviter.language)
    .execute();
  await queueInvitations(tx, inviter, userIds);
}

export const acceptInvitation = handlePublic(setPassword, async (call) => {
  const spend = await findLink(call.services, "invite", call.body.code);
  const hash = await hashPassword(call.body.password);
  return spend(async (tx, { id, status }) => {
    if (status !== "pending") throw linkNotValid();
    await storeHash(tx, id, hash);
    const { timezone } = await loadCompany(tx);
    await issueBadge(tx, id, dayIn(timezone, call.now));
    return openSession(tx, call, await changeUser(tx, id, { status: "active" }));
  });
});

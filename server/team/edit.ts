import { accountErased } from "@shelftrail/domain/api/membership";
import { wrongRole } from "@shelftrail/domain/api/problems";
import {
  emailFixed,
  emailTaken,
  homeIncomplete,
  identityFields,
  inviteUser,
  notPending,
  resendInvitation,
  supervisorNotValid,
  updateUser,
} from "@shelftrail/domain/api/users";
import { invitePeople, queueInvitations } from "../accounts/invitations";
import { limitLinks } from "../accounts/limits";
import { changeUser, loadUser, type UserRow } from "../accounts/records";
import { onViolation } from "../db/errors";
import type { Tx } from "../db/transaction";
import { handle, handleInSteps } from "../http/handler";
import { loadMember } from "./members";
import { holdMember, keepAnAdmin, leaveRole } from "./roster";

const onEmailTaken = onViolation("users_email", emailTaken);

async function checkSupervisor({ db }: Tx, supervisorId: string | null | undefined) {
  if (!supervisorId) return;
  await db
    .selectFrom("users")
    .select("id")
    .where("id", "=", supervisorId)
    .where("role", "<>", "promoter")
    .where("status", "<>", "inactive")
    .executeTakeFirstOrThrow(() => supervisorNotValid());
}

/** Judged on the saved row, since a request may name only one half of a pair. */
function checkSaved(user: UserRow) {
  if (user.supervisorId === user.id) throw supervisorNotValid();
  if ((user.homeLat === null) !== (user.homeLon === null)) throw homeIncomplete();
}

export const invite = handle(inviteUser, async ({ tx, actor, body }) => {
  await holdMember(tx, actor.id);
  await checkSupervisor(tx, body.supervisorId);
  const user = await tx.db
    .insertInto("users")
    .values({ ...body, status: "pending" })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(onEmailTaken);
  checkSaved(user);
  await invitePeople(tx, actor.id, [user.id]);
  return loadMember(tx, user.id, actor.today);
});

export const inviteAgain = handleInSteps(
  resendInvitation,
  async ({ actor, params, services, transact }) => {
    const user = await transact((tx) => loadUser(tx, params.id));
    if (user.status !== "pending") throw notPending();
    await limitLinks(services, `${user.companyId} ${user.email}`);
    await transact(async (tx) => queueInvitations(tx, await loadUser(tx, actor.id), [user.id]));
  },
);

export const editMember = handle(updateUser, async ({ tx, actor, params, body }) => {
  const user = await holdMember(tx, params.id);
  const changed = identityFields
    .keyof()
    .options.filter((field) => body[field] !== undefined && body[field] !== user[field]);

  if (actor.role !== "admin" && (changed.length > 0 || user.role !== "promoter")) throw wrongRole();
  if (user.erasedAt) throw accountErased();
  if (changed.includes("supervisorId")) await checkSupervisor(tx, body.supervisorId);
  if (changed.includes("role")) await keepAnAdmin(tx, user);
  await leaveRole(tx, actor.today, user, body.role ?? user.role);

  const saved = await changeUser(tx, user.id, body).catch(onEmailTaken);
  checkSaved(saved);
  if (changed.includes("email")) {
    if (saved.status !== "pending") throw emailFixed();
    await invitePeople(tx, actor.id, [user.id]);
  }
  return loadMember(tx, user.id, actor.today);
});

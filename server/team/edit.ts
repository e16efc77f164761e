import { wrongRole } from "@shelftrail/domain/api/problems";
import {
  accountErased,
  emailFixed,
  emailTaken,
  homeIncomplete,
  identityFields,
  inviteUser,
  notPending,
  resendInvitation,
  shiftBackwards,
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
import { keepAnAdmin, lockMember, releaseTeamOf } from "./roster";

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
  if (user.shiftEnd <= user.shiftStart) throw shiftBackwards();
}

export const invite = handle(inviteUser, async ({ tx, actor, body }) => {
  await lockMember(tx, actor.id);
  await checkSupervisor(tx, body.supervisorId);
  const user = await tx.db
    .insertInto("users")
    .values({ ...body, status: "pending" })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(onEmailTaken);
  checkSaved(user);
  await invitePeople(tx, actor.id, [user.id]);
  return { ...(await loadUser(tx, user.id)), badge: null };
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
  const user = await lockMember(tx, params.id);
  const changed = identityFields
    .keyof()
    .options.filter((field) => body[field] !== undefined && body[field] !== user[field]);

  if (actor.role !== "admin" && (changed.length > 0 || user.role !== "promoter")) throw wrongRole();
  if (user.email === "") throw accountErased();
  if (changed.includes("email") && user.status !== "pending") throw emailFixed();
  if (changed.includes("supervisorId")) await checkSupervisor(tx, body.supervisorId);
  if (changed.includes("role")) {
    await keepAnAdmin(tx, user);
    if (body.role === "promoter") await releaseTeamOf(tx, user.id);
  }

  checkSaved(await changeUser(tx, user.id, body).catch(onEmailTaken));
  if (changed.includes("email")) await invitePeople(tx, actor.id, [user.id]);
  return loadMember(tx, user.id, actor.today);
});

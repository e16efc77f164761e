import {
  accountErased,
  deactivateUser,
  reactivateUser,
  successorNotValid,
} from "@shelftrail/domain/api/membership";
import { supervisorNotValid } from "@shelftrail/domain/api/users";
import { invitePeople } from "../accounts/invitations";
import { storedHash } from "../accounts/passwords";
import { changeUser, type UserRow } from "../accounts/records";
import { endSessionsOf } from "../accounts/sessions";
import { onSecondUnproven } from "../accounts/workspaces";
import { logChange } from "../audit/log";
import { issueBadge, revokeBadgeOf } from "../badges/records";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { checkVersion } from "../http/writes";
import { handOverRoutes } from "../routes/handOver";
import { loadMember } from "./members";
import { holdMember, keepAnAdmin } from "./roster";
import { checkSupervisor, passOnTeam } from "./supervision";

async function checkSuccessor(tx: Tx, successorId: string, leaver: UserRow) {
  if (leaver.role !== "promoter") {
    if (successorId === leaver.id) throw supervisorNotValid();
    return checkSupervisor(tx, successorId);
  }
  await tx.db
    .selectFrom("users")
    .select("id")
    .where((eb) => eb.and({ id: successorId, role: "promoter" }))
    .where("id", "<>", leaver.id)
    .where("status", "<>", "inactive")
    .executeTakeFirstOrThrow(() => successorNotValid());
}

export const deactivate = handle(deactivateUser, async ({ tx, actor, params, body, now }) => {
  const user = await holdMember(tx, params.id);
  const { successorId } = body;
  const inField = user.role === "promoter";
  if (user.status !== "inactive") checkVersion(body.version, user);
  await keepAnAdmin(tx, user);
  if (successorId) await checkSuccessor(tx, successorId, user);
  const handOver = await handOverRoutes(tx, actor.today, {
    promoterId: user.id,
    successorId: inField ? successorId : null,
  });
  if (!inField) await passOnTeam(tx, user.id, { successorId, actorId: actor.id });

  await changeUser(tx, user.id, { status: "inactive", deactivatedAt: user.deactivatedAt ?? now });
  await endSessionsOf(tx, user.id, now);
  await revokeBadgeOf(tx, user.id);
  if (user.status !== "inactive") {
    const changes = successorId ? { successor: { to: successorId } } : undefined;
    await logChange(tx, actor.id, { action: "deactivated", userId: user.id, changes });
  }
  return { ...(await loadMember(tx, user.id, actor.today)), handOver };
});

export const reactivate = handle(reactivateUser, async ({ tx, actor, params, body }) => {
  const { id, erasedAt, status } = await holdMember(tx, params.id);
  if (erasedAt) throw accountErased();
  const before = await loadMember(tx, id, actor.today);
  if (status !== "inactive") return before;
  checkVersion(body.version, before);

  const hadJoined = before.badge !== null || (await storedHash(tx, id)) !== undefined;
  await changeUser(tx, id, { status: hadJoined ? "active" : "pending", deactivatedAt: null }).catch(
    onSecondUnproven,
  );
  if (hadJoined) await issueBadge(tx, id, actor.today);
  else await invitePeople(tx, actor.id, [id]);
  await logChange(tx, actor.id, { action: "reactivated", userId: id });
  return loadMember(tx, id, actor.today);
});

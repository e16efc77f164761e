import {
  accountErased,
  deactivateUser,
  reactivateUser,
  successorNotValid,
} from "@shelftrail/domain/api/membership";
import { invitePeople } from "../accounts/invitations";
import { storedHash } from "../accounts/passwords";
import { changeUser } from "../accounts/records";
import { onSecondUnproven } from "../accounts/workspaces";
import { issueBadge, revokeBadgeOf } from "../badges/records";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { handOverRoutes } from "../routes/handOver";
import { loadMember } from "./members";
import { holdMember, keepAnAdmin } from "./roster";

const checkSuccessor = ({ db }: Tx, successorId: string, leavingId: string) =>
  db
    .selectFrom("users")
    .select("id")
    .where((eb) => eb.and({ id: successorId, role: "promoter" }))
    .where("id", "<>", leavingId)
    .where("status", "<>", "inactive")
    .executeTakeFirstOrThrow(() => successorNotValid());

export const deactivate = handle(deactivateUser, async ({ tx, actor, params, body, now }) => {
  const user = await holdMember(tx, params.id);
  await keepAnAdmin(tx, user);
  if (body.successorId) await checkSuccessor(tx, body.successorId, user.id);
  const handOver = await handOverRoutes(tx, actor.today, { ...body, promoterId: user.id });
  // Sessions stay: with them a promoter's phone hands in the work that it still holds.
  await changeUser(tx, user.id, { status: "inactive", deactivatedAt: user.deactivatedAt ?? now });
  await revokeBadgeOf(tx, user.id);
  await tx.db.deleteFrom("links").where("userId", "=", user.id).execute();
  return { ...(await loadMember(tx, user.id, actor.today)), handOver };
});

export const reactivate = handle(reactivateUser, async ({ tx, actor, params }) => {
  const { id, erasedAt, status } = await holdMember(tx, params.id);
  if (erasedAt) throw accountErased();
  const before = await loadMember(tx, id, actor.today);
  if (status !== "inactive") return before;

  const hadJoined = before.badge !== null || (await storedHash(tx, id)) !== undefined;
  await changeUser(tx, id, { status: hadJoined ? "active" : "pending", deactivatedAt: null }).catch(
    onSecondUnproven,
  );
  if (hadJoined) await issueBadge(tx, id, actor.today);
  else await invitePeople(tx, actor.id, [id]);
  return loadMember(tx, id, actor.today);
});

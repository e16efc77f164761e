import { signedOutEverywhere } from "@shelftrail/domain/api/accounts";
import {
  deleteUser,
  eraseUser,
  stillActive,
  userClosedExceptions,
  userHasVisits,
} from "@shelftrail/domain/api/membership";
import { eraseAccount } from "@shelftrail/domain/api/profile";
import { sql } from "kysely";
import { changePhotos } from "../accounts/photos";
import { demandPassword } from "../accounts/profile";
import { changeUser, type UserRow } from "../accounts/records";
import { dropCredentials } from "../accounts/sessions";
import { logChange } from "../audit/log";
import { pseudonymOf } from "../audit/pseudonym";
import { revokeBadgeOf } from "../badges/records";
import { statement, type Tx } from "../db/transaction";
import type { Actor } from "../http/actor";
import { handle, handleInSteps } from "../http/handler";
import { checkVersion } from "../http/writes";
import { discardCompanyMedia } from "../media/cleanup";
import { dropRoutesOf, handOverRoutes, hasPlans } from "../routes/handOver";
import { forgetImports } from "../sheets/import/forget";
import { holdMember, keepAnAdmin } from "./roster";
import { passOnTeam } from "./supervision";

const NO_PHOTOS = { photoUrl: null, pendingPhotoUrl: null };

// A phone that has been in touch ($3) may hold unsent work on any visit published up to today.
const findTraces = statement<{ visited: boolean; closed: boolean }>(`
  select exists (
      select from visits v where promoter_id = $1 and (
        status <> 'pending'
        or (published and not cancelled and date < $2)
        or (published and $3 and date <= $2)
        or exists (select from answers where visit_id = v.id offset 0))) as visited,
    exists (select from exceptions where closed_by = $1) as closed`);

/** Why the record of work still needs this user's row, if it does. */
async function reasonToKeep(tx: Tx, user: UserRow, today: string) {
  const [{ visited, closed }] = await tx.run(findTraces, [user.id, today, !!user.lastContactAt]);
  if (visited) return userHasVisits();
  return closed ? userClosedExceptions() : undefined;
}

/** What goes with a person, whether or not their row stays. */
async function letGo(tx: Tx, user: UserRow, actor: Actor) {
  if (user.role !== "promoter") await passOnTeam(tx, user.id, { actorId: actor.id });
  await changePhotos(tx, user, NO_PHOTOS);
  await forgetImports(tx, user);
}

async function removeUser(tx: Tx, user: UserRow, actor: Actor) {
  await dropRoutesOf(tx, actor.today, user.id);
  await letGo(tx, user, actor);
  await tx.db
    .updateTable("documents")
    .set({ promoterIds: sql`array_remove(promoter_ids, ${user.id})` })
    .where(sql<boolean>`${user.id} = any (promoter_ids)`)
    .execute();
  await tx.db.deleteFrom("users").where("id", "=", user.id).execute();
}

async function leavePseudonym(tx: Tx, user: UserRow, actor: Actor, now: Date) {
  await handOverRoutes(tx, actor.today, { promoterId: user.id });
  // Routes start at home, so their starts are blurred to about a kilometre.
  for (const table of ["routes", "schedules"] as const) {
    await tx.db
      .updateTable(table)
      .set({
        startLat: sql`round(start_lat::numeric, 2)`,
        startLon: sql`round(start_lon::numeric, 2)`,
      })
      .where("promoterId", "=", user.id)
      .execute();
  }
  // A late check-out or a skip may have been made at home. Its distance from the store stays.
  await tx.db
    .updateTable("visits")
    .set({ endLat: null, endLon: null })
    .where("promoterId", "=", user.id)
    .where("endLat", "is not", null)
    .execute();
  await letGo(tx, user, actor);
  await changeUser(tx, user.id, {
    name: pseudonymOf(user.id, user.language),
    email: "",
    phone: null,
    erasedAt: now,
    status: "inactive",
    deactivatedAt: user.deactivatedAt ?? now,
    homeLat: null,
    homeLon: null,
  });
  await revokeBadgeOf(tx, user.id);
  await dropCredentials(tx, user.id);
  await tx.db.deleteFrom("links").where("userId", "=", user.id).execute();
}

async function erase(tx: Tx, user: UserRow, actor: Actor, now: Date) {
  const isNeeded =
    (await reasonToKeep(tx, user, actor.today)) ?? (await hasPlans(tx, actor.today, user.id));
  if (isNeeded) await leavePseudonym(tx, user, actor, now);
  else await removeUser(tx, user, actor);
  await logChange(tx, actor.id, { action: "erased", userId: user.id });
}

async function isAlone({ db }: Tx, user: UserRow) {
  const colleague = await db
    .selectFrom("users")
    .select("id")
    .where("id", "<>", user.id)
    .where("status", "<>", "inactive")
    .limit(1)
    .executeTakeFirst();
  return !colleague;
}

export async function removeWorkspace(tx: Tx) {
  // The cascade reaches tables in no set order.
  await sql`set constraints all deferred`.execute(tx.db);
  await tx.db.deleteFrom("companies").where("id", "=", tx.companyId).execute();
  await discardCompanyMedia(tx);
}

export const deleteMember = handle(deleteUser, async ({ tx, actor, params, query }) => {
  const user = await holdMember(tx, params.id);
  checkVersion(query.version, user);
  await keepAnAdmin(tx, user);
  const refusal = await reasonToKeep(tx, user, actor.today);
  if (refusal) throw refusal;
  await removeUser(tx, user, actor);
  await logChange(tx, actor.id, { action: "deleted", userId: user.id });
});

export const eraseMember = handle(eraseUser, async ({ tx, actor, params, now }) => {
  const user = await holdMember(tx, params.id);
  if (user.status !== "inactive") throw stillActive();
  if (!user.erasedAt) await erase(tx, user, actor, now);
});

export const eraseOwnAccount = handleInSteps(eraseAccount, async (call) => {
  const { actor, body, now, transact } = call;
  // A deactivated promoter may. A phone that was signed out from elsewhere may not.
  if (actor.status === "active" && actor.deactivatedAt) throw signedOutEverywhere();
  await demandPassword(call, body.password);
  await transact(async (tx) => {
    const user = await holdMember(tx, actor.id);
    if (user.role === "admin" && (await isAlone(tx, user))) return removeWorkspace(tx);
    await keepAnAdmin(tx, user);
    await erase(tx, user, actor, now);
  });
});

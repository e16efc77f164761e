import { deleteUser, userClosedExceptions, userHasVisits } from "@shelftrail/domain/api/membership";
import { eraseAccount } from "@shelftrail/domain/api/profile";
import type { Translated } from "@shelftrail/domain/language";
import { sql } from "kysely";
import { changePhotos } from "../accounts/photos";
import { demandPassword } from "../accounts/profile";
import { changeUser, type UserRow } from "../accounts/records";
import { dropCredentials } from "../accounts/sessions";
import { revokeBadgeOf } from "../badges/records";
import { statement, type Tx } from "../db/transaction";
import { handle, handleInSteps } from "../http/handler";
import { discardCompanyMedia } from "../media/cleanup";
import { dropRoutesOf, handOverRoutes } from "../routes/handOver";
import { holdMember, keepAnAdmin, releaseTeamOf } from "./roster";

const FORMER_MEMBER: Translated = { en: "Former member", pt: "Ex-integrante" };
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

async function removeUser(tx: Tx, user: UserRow, today: string) {
  await dropRoutesOf(tx, today, user.id);
  await releaseTeamOf(tx, user.id);
  await changePhotos(tx, user, NO_PHOTOS);
  await tx.db
    .updateTable("documents")
    .set({ promoterIds: sql`array_remove(promoter_ids, ${user.id})` })
    .where(sql<boolean>`${user.id} = any (promoter_ids)`)
    .execute();
  await tx.db.deleteFrom("users").where("id", "=", user.id).execute();
}

async function leavePseudonym(tx: Tx, user: UserRow, today: string, now: Date) {
  await handOverRoutes(tx, today, { promoterId: user.id });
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
  await releaseTeamOf(tx, user.id);
  await changePhotos(tx, user, NO_PHOTOS);
  await changeUser(tx, user.id, {
    name: `${FORMER_MEMBER[user.language]} ${user.id.slice(0, 6).toUpperCase()}`,
    email: "",
    phone: null,
    erasedAt: now,
    status: "inactive",
    deactivatedAt: now,
    homeLat: null,
    homeLon: null,
  });
  await revokeBadgeOf(tx, user.id);
  await dropCredentials(tx, user.id);
  await tx.db.deleteFrom("links").where("userId", "=", user.id).execute();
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

async function removeWorkspace(tx: Tx) {
  // The cascade reaches tables in no set order.
  await sql`set constraints all deferred`.execute(tx.db);
  await tx.db.deleteFrom("companies").where("id", "=", tx.companyId).execute();
  await discardCompanyMedia(tx);
}

export const deleteMember = handle(deleteUser, async ({ tx, actor, params }) => {
  const user = await holdMember(tx, params.id);
  await keepAnAdmin(tx, user);
  const refusal = await reasonToKeep(tx, user, actor.today);
  if (refusal) throw refusal;
  await removeUser(tx, user, actor.today);
});

export const eraseOwnAccount = handleInSteps(eraseAccount, async (call) => {
  const { actor, body, now, transact } = call;
  await demandPassword(call, body.password);
  await transact(async (tx) => {
    const user = await holdMember(tx, actor.id);
    if (user.role === "admin" && (await isAlone(tx, user))) return removeWorkspace(tx);
    await keepAnAdmin(tx, user);
    return (await reasonToKeep(tx, user, actor.today))
      ? leavePseudonym(tx, user, actor.today, now)
      : removeUser(tx, user, actor.today);
  });
});

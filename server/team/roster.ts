import { lastAdmin, type Role } from "@shelftrail/domain/api/users";
import { loadUser, type UserRow } from "../accounts/records";
import type { Tx } from "../db/transaction";
import { handOverRoutes } from "../routes/handOver";
import { passOnTeam } from "./supervision";

export const holdCompany = ({ db }: Tx) =>
  db.selectFrom("companies").select("id").forNoKeyUpdate().execute();

/**
 * Loads a user under the company's lock. Changes to the team thus happen one at a time, and two
 * admins cannot each remove the other.
 */
export async function holdMember(tx: Tx, userId: string): Promise<UserRow> {
  await holdCompany(tx);
  return loadUser(tx, userId);
}

/** Throws if the company would have no active admin without this user. */
export async function keepAnAdmin({ db }: Tx, leaving: UserRow) {
  if (leaving.role !== "admin" || leaving.status !== "active") return;
  await db
    .selectFrom("users")
    .select("id")
    .where("role", "=", "admin")
    .where("status", "=", "active")
    .where("id", "<>", leaving.id)
    .executeTakeFirstOrThrow(() => lastAdmin());
}

/** A promoter supervises nobody, and only a promoter has routes. */
export async function leaveRole(
  tx: Tx,
  today: string,
  user: Pick<UserRow, "id" | "role">,
  next: Role,
) {
  if (next === user.role) return;
  if (next === "promoter") await passOnTeam(tx, user.id);
  if (user.role === "promoter") await handOverRoutes(tx, today, { promoterId: user.id });
}

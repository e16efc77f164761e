import { badgeStatusOn } from "@shelftrail/domain/rules/badge";
import { dayIn } from "@shelftrail/domain/rules/dates";
import type { Tx } from "../db/transaction";
import type { Services } from "../services";

/** A badge with its holder, and its status at this moment. */
export async function loadCard({ db }: Tx, badgeId: string, now: Date) {
  const row = await db
    .selectFrom("badges")
    .innerJoin("users", "users.id", "badges.userId")
    .innerJoin("companies", "companies.id", "badges.companyId")
    .selectAll("badges")
    .select(["users.name", "role", "photoUrl", "users.status as holderStatus"])
    .select(["companies.name as companyName", "timezone"])
    .where("badges.id", "=", badgeId)
    .executeTakeFirst();
  if (!row) return undefined;
  const status =
    row.holderStatus === "active" ? badgeStatusOn(dayIn(row.timezone, now), row) : "revoked";
  return { ...row, status, checkedAt: now.toISOString() };
}

export type Card = NonNullable<Awaited<ReturnType<typeof loadCard>>>;

/** Looks in every company. Not to be called inside a transaction. */
export async function findCard({ database }: Services, badgeId: string, now: Date) {
  const owner = await database.privileged.companyOfBadge(badgeId);
  return owner && database.inCompany(owner.companyId, (tx) => loadCard(tx, badgeId, now));
}

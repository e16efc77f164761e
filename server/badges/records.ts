import { randomInt } from "node:crypto";
import { aYearAfter, BADGE_ALPHABET, BADGE_ID_LENGTH } from "@shelftrail/domain/rules/badge";
import type { Tx } from "../db/transaction";

const newBadgeId = () =>
  Array.from(
    { length: BADGE_ID_LENGTH },
    () => BADGE_ALPHABET[randomInt(BADGE_ALPHABET.length)],
  ).join("");

/** The user's badge, issued now if they have none. */
export async function ensureBadge({ db }: Tx, userId: string, today: string) {
  // An insert gives way both to a taken id and to a request that got there first.
  for (;;) {
    const badge = await db
      .selectFrom("badges")
      .selectAll()
      .where("userId", "=", userId)
      .where("replaced", "=", false)
      .executeTakeFirst();
    if (badge) return badge;
    await db
      .insertInto("badges")
      .values({ id: newBadgeId(), userId, issuedAt: today, validUntil: aYearAfter(today) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

const revoking = ({ db }: Tx, userId: string) =>
  db.updateTable("badges").set({ status: "revoked" }).where("userId", "=", userId);

export const revokeBadgeOf = (tx: Tx, userId: string) => revoking(tx, userId).execute();

/** Gives the user a badge with a new id. Any earlier one reads as revoked from now on. */
export async function issueBadge(tx: Tx, userId: string, today: string) {
  await revoking(tx, userId).set({ replaced: true }).execute();
  return ensureBadge(tx, userId, today);
}

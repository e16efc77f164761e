import { phoneKey } from "@shelftrail/domain/rules/phone";
import { sql } from "kysely";
import type { Db } from "./transaction";

const liveAttempts = (now: Date) =>
  sql<Date[]>`array(select expiry from unnest(attempts.expiries) expiry where expiry > ${now})`;
const liveCount = (now: Date) => sql<number>`cardinality(${liveAttempts(now)})`;

/**
 * Every query that sees across companies. Each one finds out which company is meant, or keeps
 * what belongs to none; the work itself then runs under row-level security.
 */
export const privilegedLookups = (db: Db) => ({
  companies: () => db.selectFrom("companies").select(["id", "timezone"]).execute(),

  hasCompanies: async () =>
    (await db.selectFrom("companies").select("id").limit(1).execute()).length > 0,

  accountsOf: ({ email, phone }: { email?: string; phone?: string }) =>
    db
      .selectFrom("users")
      .innerJoin("companies", "companies.id", "users.companyId")
      .leftJoin("passwords", (join) =>
        join
          .onRef("passwords.companyId", "=", "users.companyId")
          .onRef("passwords.userId", "=", "users.id"),
      )
      .select(["users.id", "users.companyId", "email", "emailProven", "phoneKey"])
      .select(["status", "language", "hash"])
      .select("companies.name as companyName")
      .where(
        phone
          ? sql<boolean>`phone_key = ${phoneKey(phone)}`
          : sql<boolean>`email = ${email} and email <> ''`,
      )
      .orderBy(sql`plain_words(companies.name) collate "C"`)
      .execute(),

  companyOfLink: (codeHash: string) =>
    db
      .selectFrom("links")
      .select(["companyId", "userId"])
      .where("codeHash", "=", codeHash)
      .executeTakeFirst(),

  brandOfLink: (tokenHash: string) =>
    db
      .selectFrom("clientLinks as link")
      .innerJoin("brands", (join) =>
        join.onRef("brands.companyId", "=", "link.companyId").onRef("brands.id", "=", "brandId"),
      )
      .select(["link.companyId", "brandId", "name as brand"])
      .where("tokenHash", "=", tokenHash)
      .executeTakeFirst(),

  companyOfBadge: (badgeId: string) =>
    db.selectFrom("badges").select("companyId").where("id", "=", badgeId).executeTakeFirst(),

  /** A push token names a phone, which may last have been signed in to any company. */
  async forgetDevices(tokens: readonly string[]) {
    if (tokens.length > 0) await db.deleteFrom("devices").where("token", "in", tokens).execute();
  },

  async countAttempts(key: string, now: Date): Promise<number> {
    const row = await db
      .selectFrom("attempts")
      .select(liveCount(now).as("count"))
      .where("key", "=", key)
      .executeTakeFirst();
    return row?.count ?? 0;
  },

  /** Counts one more attempt, unless there are `most` already. One statement, so races cannot pass it. */
  async addAttempt(key: string, most: number, now: Date, expiry: Date): Promise<boolean> {
    const added = await db
      .insertInto("attempts")
      .values({ key, expiries: [expiry] })
      .onConflict((conflict) =>
        conflict
          .column("key")
          .doUpdateSet({ expiries: sql`${liveAttempts(now)} || excluded.expiries` })
          .where(liveCount(now), "<", most),
      )
      .returning("key")
      .execute();
    return added.length > 0;
  },

  async forgetAttempts(now: Date) {
    await db.deleteFrom("attempts").where(liveCount(now), "=", 0).execute();
  },
});

export type PrivilegedLookups = ReturnType<typeof privilegedLookups>;

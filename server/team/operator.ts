import { randomUUID } from "node:crypto";
import type { Language } from "@shelftrail/domain/language";
import { sql } from "kysely";
import { mailInvitation } from "../accounts/linkMail";
import { createLink } from "../accounts/links";
import { USUAL_CURRENCY } from "../accounts/workspaces";
import type { Database } from "../db/database";
import type { Tx } from "../db/transaction";
import { enqueue } from "../jobs/job";

// What whoever runs the server can do to its companies.

export const companyOverview = ({ db }: Tx) =>
  db
    .selectFrom("companies")
    .select(["id", "name", "createdAt", "mediaAllowanceMb", "dailyInvitations"])
    .select([
      sql<number>`(select count(*) from users where status <> 'inactive')`.as("people"),
      sql<string[]>`array(select coalesce(nullif(email, ''), phone) from users
        where role = 'admin' and status <> 'inactive' order by 1)`.as("admins"),
      sql<number>`(select coalesce(sum(bytes), 0) from media_usage)`.as("mediaBytes"),
    ])
    .executeTakeFirst();

export type CompanyOverview = NonNullable<Awaited<ReturnType<typeof companyOverview>>>;

export async function listCompanies(database: Database) {
  const companies: CompanyOverview[] = [];
  for (const { id } of await database.privileged.companies()) {
    const company = await database.inCompany(id, companyOverview);
    if (company) companies.push(company);
  }
  return companies.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

interface NewCompany {
  name: string;
  timezone: string;
  admin: { name: string; email: string; language: Language };
}

/** It has no allowances. Its admin is mailed an invitation, and the link that this gives does as well. */
export const addCompany = (database: Database, { admin, ...company }: NewCompany) =>
  database.inCompany(randomUUID(), async (tx) => {
    await tx.db
      .insertInto("companies")
      .values({ ...company, currency: USUAL_CURRENCY[admin.language] })
      .execute();
    const user = await tx.db
      .insertInto("users")
      .values({ ...admin, role: "admin", status: "pending" })
      .returningAll()
      .executeTakeFirstOrThrow();
    await enqueue(tx, mailInvitation, [{ companyId: tx.companyId, userId: user.id }]);
    return { id: tx.companyId, link: await createLink(tx, "invite", user, new Date()) };
  });

import type { Tx } from "../db/transaction";

/** Whom a mail goes to, as they stand when it is sent. Nobody, if they are gone or deactivated. */
export const findRecipient = ({ db }: Tx, userId: string) =>
  db
    .selectFrom("users")
    .innerJoin("companies", "companies.id", "users.companyId")
    .select(["users.id", "users.name", "email", "emailProven", "language", "role", "status"])
    .select(["phoneKey", "companies.name as companyName"])
    .where("users.id", "=", userId)
    .where("status", "<>", "inactive")
    .executeTakeFirst();

export type Recipient = NonNullable<Awaited<ReturnType<typeof findRecipient>>>;

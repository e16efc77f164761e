import { linkNotValid } from "@shelftrail/domain/api/accounts";
import { DAY_MS, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { sql } from "kysely";
import type { LinkPurpose } from "../db/tables/accounts";
import type { Tx } from "../db/transaction";
import type { Services } from "../services";
import { lockUser, type UserRow } from "./records";
import { digestOf, newSecret } from "./secrets";

export const MAGIC_LINK_MINUTES = 15;
export const INVITATION_DAYS = 7;

const LIFE_MS: Record<LinkPurpose, number> = {
  magic: MAGIC_LINK_MINUTES * MINUTE_MS,
  invite: INVITATION_DAYS * DAY_MS,
  confirm: INVITATION_DAYS * DAY_MS,
};

export interface Link {
  path: LinkPurpose;
  code: string;
  expiresAt: string;
}

type Holder = Pick<UserRow, "id" | "email" | "phoneKey">;

/** A link is void once this has changed, since it went to the wrong person. */
const addressOf = ({ email, phoneKey }: Holder) => email || (phoneKey ?? "");

/**
 * Makes a code that can be spent once, for one purpose. Only its digest is kept. An admin who is
 * shown it (`madeBy`) could use it too, so it is good only while they are one.
 */
export async function createLink(
  { db }: Tx,
  purpose: LinkPurpose,
  user: Holder,
  now: Date,
  madeBy?: string,
): Promise<Link> {
  const code = newSecret();
  const expiresAt = new Date(now.getTime() + LIFE_MS[purpose]).toISOString();
  await db
    .insertInto("links")
    .values({
      codeHash: digestOf(code),
      purpose,
      userId: user.id,
      sentTo: addressOf(user),
      expiresAt,
      madeBy,
    })
    .execute();
  return { path: purpose, code, expiresAt };
}

export const voidSignInLinks = ({ db }: Tx, userId: string) =>
  db.deleteFrom("links").where("userId", "=", userId).where("purpose", "<>", "confirm").execute();

export const voidLinksMadeBy = ({ db }: Tx, adminId: string) =>
  db.deleteFrom("links").where("madeBy", "=", adminId).execute();

const MAKER_IS_ADMIN = sql<boolean>`(made_by is null
  or exists (select from users where id = made_by and role = 'admin' and status = 'active'))`;

/** Refuses an unknown code at once. The function that it gives spends the code, unless `work` throws. */
export async function findLink({ database, clock }: Services, purpose: LinkPurpose, code: string) {
  const codeHash = digestOf(code.toLowerCase());
  const owner = await database.privileged.companyOfLink(codeHash);
  if (!owner) throw linkNotValid();

  return <Result>(work: (tx: Tx, user: UserRow) => Promise<Result>) =>
    database.inCompany(owner.companyId, async (tx) => {
      const user = await lockUser(tx, owner.userId);
      const { numDeletedRows } = await tx.db
        .deleteFrom("links")
        .where((eb) => eb.and({ codeHash, purpose, sentTo: addressOf(user) }))
        .where("expiresAt", ">", clock.now().toISOString())
        .where(MAKER_IS_ADMIN)
        .executeTakeFirst();
      if (!numDeletedRows || user.status === "inactive") throw linkNotValid();
      return work(tx, user);
    });
}

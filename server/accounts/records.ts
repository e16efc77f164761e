import type { Company } from "@shelftrail/domain/api/company";
import { notFound } from "@shelftrail/domain/api/problems";
import { DEFAULT_SPEEDS } from "@shelftrail/domain/api/speeds";
import type { Selectable, Updateable } from "kysely";
import type { Tables } from "../db/tables";
import type { Tx } from "../db/transaction";

export type UserRow = Selectable<Tables["users"]>;

/** The transaction's company, with the default speeds where it has set none. */
export async function loadCompany({ db }: Tx): Promise<Company> {
  const row = await db.selectFrom("companies").selectAll().executeTakeFirstOrThrow();
  return { ...row, speeds: { ...DEFAULT_SPEEDS, ...row.speeds } };
}

const selectUser = ({ db }: Tx, id: string) =>
  db.selectFrom("users").selectAll().where("id", "=", id);

export const findUser = (tx: Tx, id: string) => selectUser(tx, id).executeTakeFirst();

export const loadUser = (tx: Tx, id: string) =>
  selectUser(tx, id).executeTakeFirstOrThrow(() => notFound());

export const lockUser = (tx: Tx, id: string) =>
  selectUser(tx, id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound());

/** Fields that are undefined stay as they are. */
export const changeUser = ({ db }: Tx, id: string, fields: Updateable<Tables["users"]>) =>
  db
    .updateTable("users")
    .set({ ...fields, id })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound());

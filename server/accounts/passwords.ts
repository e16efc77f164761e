import argon2 from "argon2";
import type { Tx } from "../db/transaction";

const COST = { type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

/** Two hashes at a time: more would take every thread that files and DNS also wait for. */
const lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];
let turn = 0;

function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  turn = (turn + 1) % lanes.length;
  const result = lanes[turn].then(work);
  lanes[turn] = result.catch(() => {});
  return result;
}

// Keyboards differ in how they compose an accented letter.
export const hashPassword = (password: string) =>
  inTurn(() => argon2.hash(password.normalize(), COST));

/** Takes as long without a hash as with one, so that timing tells nothing about an address. */
export const passwordFits = (password: string, hash: string | null | undefined) =>
  hash
    ? inTurn(() => argon2.verify(hash, password.normalize()))
    : hashPassword(password).then(() => false);

export async function storedHash({ db }: Tx, userId: string) {
  const row = await db
    .selectFrom("passwords")
    .select("hash")
    .where("userId", "=", userId)
    .executeTakeFirst();
  return row?.hash;
}

export const storeHash = ({ db }: Tx, userId: string, hash: string) =>
  db
    .insertInto("passwords")
    .values({ userId, hash })
    .onConflict((conflict) => conflict.columns(["companyId", "userId"]).doUpdateSet({ hash }))
    .execute();

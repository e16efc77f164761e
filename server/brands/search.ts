import { sql } from "kysely";
import type { Tx } from "../db/transaction";

/** Whether a column of plain words holds every word of `q`. */
export const holdsWords = (column: string, q: string) =>
  sql<boolean>`${sql.ref(column)} like all (array(
    select '%' || word || '%' from string_to_table(plain_words(${q}), ' ') word))`;

const ofChain = (chain: string) => sql<boolean>`chain_key = (select chain_key(${chain}))`;

/** Whether the store whose id stands in this column is of the chain. */
export const inChain = (column: string, chain: string) =>
  sql<boolean>`${sql.ref(column)} in (select id from stores where ${ofChain(chain)})`;

/** What happened at so few stores is looked up. With more, it is met sooner by reading day after day. */
const STORES_OF_SMALL_CHAIN = 200;

export async function storesIfFew({ db }: Tx, chain: string) {
  const stores = await db
    .selectFrom("stores")
    .select("id")
    .where(ofChain(chain))
    .limit(STORES_OF_SMALL_CHAIN + 1)
    .execute();
  return stores.length > STORES_OF_SMALL_CHAIN ? undefined : stores.map((store) => store.id);
}

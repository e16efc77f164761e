import { sql } from "kysely";

/** Whether a column of plain words holds every word of `q`. */
export const holdsWords = (column: string, q: string) =>
  sql<boolean>`${sql.ref(column)} like all (array(
    select '%' || word || '%' from string_to_table(plain_words(${q}), ' ') word))`;

/** Whether the store whose id stands in this column is of the chain. */
export const inChain = (column: string, chain: string) =>
  sql<boolean>`${sql.ref(column)} in (select id from stores where chain_key = (select chain_key(${chain})))`;

import { sql } from "kysely";

/** Whether a column of plain words holds every word of `q`. */
export const holdsWords = (column: string, q: string) =>
  sql<boolean>`${sql.ref(column)} like all (array(
    select '%' || word || '%' from string_to_table(plain_words(${q}), ' ') word))`;

import { sql } from "kysely";

/** What tells store `s` from its chain's others. */
export const BRANCH = sql<string | null>`coalesce(nullif(s.address, ''), s.code)`;

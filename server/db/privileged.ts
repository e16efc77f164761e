import type { Db } from "./transaction";

/**
 * Every query that sees across companies. Each one only finds out which company is meant;
 * the work itself then runs under row-level security.
 */
export const privilegedLookups = (db: Db) => ({
  companies: () => db.selectFrom("companies").select(["id", "timezone"]).execute(),
});

export type PrivilegedLookups = ReturnType<typeof privilegedLookups>;

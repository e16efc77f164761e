import { runMigrations } from "graphile-worker";
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from "kysely";
import type { Logger } from "pino";
import { MIGRATIONS } from "./migrations";
import { createPool } from "./pool";
import { secureRows } from "./rowSecurity";

const asMigration = (text: string): Migration => ({
  async up(db) {
    await sql.raw(text).execute(db);
  },
});

/** Brings the database up to date, one process at a time. Returns the row-secured role's name. */
export async function migrate(url: string, log: Logger): Promise<string> {
  const pool = createPool(url, log, { max: 3 });
  try {
    const client = await pool.connect();
    try {
      await client.query("select pg_advisory_lock(hashtext('shelftrail migrations'))");
      await runMigrations({ pgPool: pool });
      const migrations = Object.fromEntries(
        Object.entries(MIGRATIONS).map(([name, text]) => [name, asMigration(text)]),
      );
      const { error } = await new Migrator({
        db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
        provider: { getMigrations: async () => migrations },
      }).migrateToLatest();
      if (error) throw error;
      return await secureRows(client);
    } finally {
      client.release();
    }
  } finally {
    await pool.end();
  }
}

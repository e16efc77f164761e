import { randomBytes, randomUUID } from "node:crypto";
import { runMigrations } from "graphile-worker";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { createDatabase, dropDatabase } from "../../dev/server/databases";
import { MIGRATIONS } from "../../server/db/migrations";

test("the brands that templates carried become records, and each version keeps its own", async () => {
  const name = `shelftrail_test_${randomBytes(6).toString("hex")}`;
  const pgPool = new pg.Pool({ connectionString: await createDatabase(name) });
  onTestFinished(() => pgPool.end().then(() => dropDatabase(name)));
  await runMigrations({ connectionString: pgPool.options.connectionString });

  const [passed, other] = [randomUUID(), randomUUID()];
  for (const [migration, text] of Object.entries(MIGRATIONS)) {
    await pgPool.query(text);
    if (migration !== "013_reports") continue;
    await pgPool.query(`
      set local app.company_id = '${randomUUID()}';
      insert into companies (name, timezone) values ('Vitrine', 'America/Sao_Paulo');
      insert into templates (id, name, brand, version, deleted) values
        ('${passed}', 'Lua audit', 'Lua', 4, false), ('${other}', 'Tasting', 'Café Sol', 1, false);
      insert into template_versions (template_id, version, steps, former_brand, former_until) values
        ('${passed}', 1, '[]', 'CAFE SOL', '2026-01-10'), ('${passed}', 2, '[]', 'CAFE SOL', '2026-01-10'),
        ('${passed}', 3, '[]', 'Gone', '2026-02-01'), ('${passed}', 4, '[]', null, null),
        ('${other}', 1, '[]', null, null)`);
  }

  const { rows } = await pgPool.query({
    rowMode: "array",
    text: `select tv.name, b.name, to_char(since at time zone 'UTC', 'YYYY-MM-DD HH24')
      from template_versions tv join brands b on b.id = brand_id order by template_id = '${other}', tv.version`,
  });
  expect(rows).toEqual([
    ["CAFE SOL", "Café Sol", "1900-01-01 00"],
    ["CAFE SOL", "Café Sol", "1900-01-01 00"],
    ["Gone", "Gone", "2026-01-11 03"],
    ["Lua audit", "Lua", "2026-02-02 03"],
    ["Tasting", "Café Sol", "1900-01-01 00"],
  ]);
});

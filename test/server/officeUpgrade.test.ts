import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { createDatabase, dropDatabase } from "../../dev/server/databases";
import { MIGRATIONS } from "../../server/db/migrations";
import { createReleasedTables } from "../support/recordReleased";
import { newDatabaseName } from "../support/testServer";

const MIGRATION = "031_office";

// Two admins each made a link for Ana, on different days. Bia's link was mailed.
const STORED = `
  select set_config('app.company_id', gen_random_uuid()::text, false);
  insert into companies (name, timezone) values ('Vitrine', 'UTC');
  insert into rates (id, visit_cents) values (current_company(), 1800);
  insert into users (name, email, phone, role, status) values
    ('Ana', '', '11 98888-7777', 'promoter', 'pending'), ('Bia', 'bia@agency.test', null, 'promoter', 'pending'),
    ('Caio', 'caio@agency.test', null, 'admin', 'active'), ('Dora', 'dora@agency.test', null, 'admin', 'active');
  insert into audit_log (at, action, actor_id, user_id)
  select now() - ago, 'access_link_made', maker.id, ana.id
  from (values ('Caio', interval '2 days'), ('Dora', '1 day')) made (name, ago) join users maker using (name), users ana
  where ana.name = 'Ana';
  insert into links (code_hash, purpose, user_id, sent_to, expires_at)
  select id::text, 'invite', user_id, '11988887777', at + interval '7 days' from audit_log
  union all select 'mailed', 'invite', id, email, now() + interval '7 days' from users where name = 'Bia';`;

test("stored rates hold from the start, and stored access links learn who made them", async () => {
  const name = newDatabaseName();
  const pool = new pg.Pool({ connectionString: await createDatabase(name), max: 1 });
  onTestFinished(() => pool.end().then(() => dropDatabase(name)));
  const rowsOf = async (query) => (await pool.query(query)).rows;
  await createReleasedTables(pool);
  const [{ last }] = await rowsOf("select max(name) as last from kysely_migration");
  for (const [step, text] of Object.entries(MIGRATIONS))
    if (step > last && step < MIGRATION) await pool.query(text);
  await pool.query(STORED);
  await pool.query(MIGRATIONS[MIGRATION]);

  expect(await rowsOf("select visit_cents, starts_on, earlier from rates")).toEqual([
    { visit_cents: 1800, starts_on: null, earlier: [] },
  ]);
  const makers = await rowsOf(
    "select name from links left join users on id = made_by order by expires_at",
  );
  expect(makers.map((maker) => maker.name)).toEqual(["Caio", "Dora", null]);
});

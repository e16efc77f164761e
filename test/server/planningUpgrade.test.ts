import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { createDatabase, dropDatabase } from "../../dev/server/databases";
import { migrate } from "../../server/db/migrate";
import { createLog } from "../../server/realServices";
import { createReleasedTables } from "../support/recordReleased";
import { newDatabaseName } from "../support/testServer";

// A repeating day gave the first three Mondays: one is untouched, one edited, one published. The fourth was made by hand.
const STORED = `
  select set_config('app.company_id', gen_random_uuid()::text, false);
  insert into companies (name, timezone) values ('Vitrine', 'UTC');
  insert into users (name, email, role, status) values ('Ana', 'ana@agency.test', 'promoter', 'active');
  insert into stores (name, address, lat, lon) values ('Sol', '', 0, 0);
  insert into schedules (promoter_id, weekday, every_weeks, starts_on, stops) select id, 1, 1, '2026-05-04', '[]' from users;
  insert into routes (promoter_id, date, status, version, start_lat, start_lon)
  select id, date '2026-05-04' + 7 * week, day.status, version, 0, 0
  from users, (values (0, 'draft', 1), (1, 'draft', 2), (2, 'published', 2), (3, 'draft', 1)) day (week, status, version);
  insert into visits (route_id, promoter_id, date, store_id, seq, planned_min)
  select routes.id, promoter_id, date, stores.id, 1, 30 from routes, stores;
  insert into generated_days (schedule_id, date, route_id)
  select schedules.id, date, routes.id from schedules, routes where date < '2026-05-25';`;

test("the drafts that 1.1.0 generated, and nobody touched, go on following their repeating day", async () => {
  const name = newDatabaseName();
  const url = await createDatabase(name);
  const pool = new pg.Pool({ connectionString: url, max: 1 });
  onTestFinished(() => pool.end().then(() => dropDatabase(name)));
  await createReleasedTables(pool);
  await pool.query(STORED);
  await migrate(url, createLog("error"));

  const { rows } = await pool.query("select generated from visits order by date");
  expect(rows.map(({ generated }) => generated)).toEqual([true, false, false, false]);
});

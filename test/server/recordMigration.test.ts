import { randomBytes } from "node:crypto";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { createDatabase, dropDatabase } from "../../dev/server/databases";
import { migrate } from "../../server/db/migrate";
import { createLog } from "../../server/realServices";
import { TASKS_JSON } from "../../server/visits/taskRows";
import { createReleasedTables } from "../support/recordReleased";

const STEPS = JSON.stringify([
  { id: "tidy", label: "Tidy", type: "checkbox", required: true },
  { id: "notes", label: "Notes", type: "text", required: false },
]);

// As 1.1.0 stored it. Ids are made from names.
const STORED = `
  create function id(name text) returns uuid language sql immutable return md5(name)::uuid;
  select set_config('app.company_id', id('company')::text, false);
  insert into companies (name, timezone) values ('Vitrine', 'UTC');
  insert into users (id, name, email, role, status) values (id('ana'), 'Ana', 'ana@agency.test', 'promoter', 'active');
  insert into stores (id, name, address, lat, lon) values (id('store'), 'Sol', '', 0, 0);
  insert into templates (id, name, brand) select id(name), name, name from unnest('{A,B,C}'::text[]) name;
  insert into template_versions (template_id, version, steps) select id, 1, '${STEPS}' from templates;
  insert into routes (id, promoter_id, date, status, start_lat, start_lon) values
    (id('worked'), id('ana'), '2026-03-02', 'in_progress', 0, 0), (id('withdrawn'), id('ana'), '2026-03-03', 'draft', 0, 0);
  insert into visits (id, route_id, promoter_id, date, store_id, seq, planned_min, template_ids, edited_template_ids,
    published, status, skip_reason, check_in_at, check_out_at)
  select id(seq::text), id(route), id('ana'), '2026-03-02', id('store'), seq, 30, array[id('A'), id('B')],
    array(select id(unnest(edited::text[]))), true, status, case when status = 'skipped' then 'Closed' end,
    case when minutes > 0 then timestamptz '2026-03-02 12:00Z' end, timestamptz '2026-03-02 12:00Z' + minutes * interval '1 minute'
  from (values (1, 'worked', 'done', '{}', 40), (2, 'worked', 'done', '{B,C}', 1152), (3, 'worked', 'skipped', '{}', null),
    (4, 'worked', 'skipped', '{}', null), (5, 'worked', 'missed', '{}', null), (6, 'withdrawn', 'pending', '{}', null)
  ) as stored (seq, route, status, edited, minutes);
  insert into answers (visit_id, template_id, id, client_id, answered_at, template_version, position, step_id, label, type, value)
  select id(visit), id(template), gen_random_uuid(), gen_random_uuid(), now(), 1, 0, step, step, 'text', value::jsonb
  from (values ('1', 'A', 'tidy', 'true'), ('1', 'B', 'tidy', 'true'), ('2', 'A', 'tidy', 'true'), ('2', 'C', 'tidy', 'true'),
    ('3', 'A', 'tidy', 'true'), ('3', 'B', 'tidy', 'false'), ('3', 'B', 'notes', '"Half"')) as given (visit, template, step, value);`;

test("the visits that 1.1.0 stored get their tasks, their minutes and their place on the plan", async () => {
  const name = `shelftrail_test_${randomBytes(6).toString("hex")}`;
  const url = await createDatabase(name);
  const client = new pg.Client(url);
  onTestFinished(() => client.end().then(() => dropDatabase(name)));
  await client.connect();
  await createReleasedTables(client);
  await client.query(STORED);
  await migrate(url, createLog("error"));

  const { rows } = await client.query(
    `select on_plan, minutes_in_store, ${TASKS_JSON} as tasks from visits v order by seq`,
  );
  const told = ({ brand, outcome, reason }) => [brand, outcome, reason].filter(Boolean).join(" ");
  expect(rows.map((row) => [row.on_plan, row.minutes_in_store, ...row.tasks.map(told)])).toEqual([
    [true, 40, "A done", "B done"],
    [true, null, "A done", "C done"],
    [true, null, "A done", "B not_done Closed"],
    [true, null, "A not_done Closed", "B not_done Closed"],
    [true, null, "A missed", "B missed"],
    [false, null, "A pending", "B pending"],
  ]);
});

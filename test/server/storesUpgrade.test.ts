import { randomBytes, randomUUID } from "node:crypto";
import { getImport } from "@shelftrail/domain/api/imports";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { createDatabase, dropDatabase } from "../../dev/server/databases";
import { MIGRATIONS } from "../../server/db/migrations";

const OLD_REPORT = {
  ...{ sheets: [], columns: [], mapping: {}, rows: 1, status: "done", progress: 1, dryRun: false },
  ...{ created: 1, updated: 0, unchanged: 0, toConfirm: 0, problems: [], preview: [], points: [] },
  notes: [{ row: 2, message: "Confirm the pin." }],
};

test("every store of 1.1.0 keeps its code, and each chain its usual spelling", async () => {
  const name = `shelftrail_test_${randomBytes(6).toString("hex")}`;
  const client = new pg.Client({ connectionString: await createDatabase(name) });
  await client.connect();
  onTestFinished(() => client.end().then(() => dropDatabase(name)));
  const apply = async (wanted) => {
    for (const [slot, text] of Object.entries(MIGRATIONS))
      if (wanted(slot)) await client.query(text);
  };

  await client.query(`set check_function_bodies = off; set app.company_id = '${randomUUID()}'`);
  await apply((slot) => slot < "014");
  await client.query(`
    insert into companies (name, timezone) values ('Vitrine', 'America/Bahia');
    insert into stores (name, chain, code, address, lat, lon) values
      ('A', 'Ipê', '007', '', 1, 1), ('B', 'IPE', '7', '', 1, 1), ('C', 'Ipê', '8', '', 1, 1), ('D', null, null, '', 1, 1);
    insert into imports (kind, progress, touched_at, report) values ('stores', 1, now(), '${JSON.stringify(OLD_REPORT)}')`);
  await apply((slot) => /^01[47]/.test(slot));

  const { rows } = await client.query({
    rowMode: "array",
    text: "select chain, code from stores order by name",
  });
  expect(rows).toEqual([
    ["Ipê", "007"],
    ["Ipê", "7"],
    ["Ipê", "8"],
    [null, null],
  ]);
  await client.query("update stores set radius_m = 80, code = code");
  await expect(client.query("update stores set code = '08' where name = 'B'")).rejects.toThrow(
    "stores_code",
  );
  const [{ report }] = (await client.query("select report from imports")).rows;
  expect(getImport.response.parse(report)).toMatchObject(OLD_REPORT);
});

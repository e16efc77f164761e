import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, test } from "vitest";
import { handlers } from "../../server/subjects";
import { allowedCaller, createWorld, sendRow } from "../support/accessRows";
import { ACCESS_TABLE } from "../support/accessTable";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);

/** Traces of a call, which a second call may add to without making a second of anything. */
const TRACES = ["links", "imports", "changed_days", "audit_log"];
const NEVER_SEEN = 999_999;

const tables = await server.sql(
  `select table_name as name from information_schema.columns
   join pg_tables on tablename = table_name and schemaname = table_schema
   where table_schema = 'public' and column_name = 'company_id' and table_name <> all ($1)`,
  [TRACES],
);

async function eachTable({ agency }, measure) {
  await server.jobsDone();
  const parts = tables.map(
    ({ name }) => `(select ${measure} from ${name} t where company_id = $1) as ${name}`,
  );
  const company = `(select ${measure} from companies t where id = $1) as companies`;
  return (await server.sql(`select ${[company, ...parts]}`, [agency.id]))[0];
}
const counts = (world) => eachTable(world, "count(*)");
const contents = (world) => eachTable(world, "string_agg(t::text, ' ' order by t::text)");

const refusesStale = (part) => async (send, request, world) => {
  const before = await contents(world);
  const stale = { ...request, [part]: { ...request[part], version: NEVER_SEEN } };
  expect((await send(stale)).status).toBe(409);
  expect(await contents(world)).toEqual(before);
};

const RULES = {
  async create(send, request, world) {
    const own = { ...request, body: { ...request.body, id: randomUUID() } };
    const doubleClick = await Promise.all([send(own), send(own)]);
    const after = await counts(world);
    for (const { status, body } of [...doubleClick, await send(own)])
      expect([status < 300 || body, body.id]).toEqual([true, own.body.id]);
    expect(await counts(world)).toEqual(after);
  },
  change: refusesStale("body"),
  delete: refusesStale("query"),
  async repeatable(send, request, world) {
    expect((await send(request)).status).toBeLessThan(300);
    const after = await counts(world);
    expect((await send(request)).status).toBeLessThan(500);
    expect(await counts(world)).toEqual(after);
  },
};

const officeWrites = handlers
  .map(({ endpoint }) => endpoint)
  .filter(({ method, access }) => method !== "GET" && ["office", "admin"].includes(access))
  .map((endpoint) => [`${endpoint.method} ${endpoint.path}`, endpoint]);

describe("every office write outlasts a lost reply and a second editor", () => {
  test.each(officeWrites)("%s", async (call, { method, write }) => {
    expect(Object.keys(RULES), "its declaration names a kind of write").toContain(write);
    if (method === "PATCH") expect(write).toBe("change");
    const [expected, requestIn] = ACCESS_TABLE[call];
    const world = await createWorld(server);
    const send = (request) => sendRow(allowedCaller(world, expected), call, request);
    await RULES[write](send, (await requestIn?.(world)) ?? {}, world);
  });
});

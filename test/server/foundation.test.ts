import { afterAll, expect, test } from "vitest";
import { readSettings } from "../../server/settings";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);

test("health answers once the server can serve", async () => {
  expect((await server.nobody.send("GET", "/health")).status).toBe(204);
});

test("the OpenAPI document lists the endpoints", async () => {
  const { body } = await server.nobody.send("GET", "/openapi.json");
  expect(body.paths).toHaveProperty("/health");
});

test("an error comes in the caller's language", async () => {
  const { status, body } = await server.nobody.send("GET", "/nothing", undefined, {
    "accept-language": "pt-BR",
  });
  expect([status, body.code]).toEqual([404, "not_found"]);
  expect(body.message).toContain("não existe");
});

test("a query that forgets its filter still sees one company only", async () => {
  const [ours, theirs] = [await server.agency(), await server.agency()];
  const [own, foreign] = [await ours.store(), await theirs.store()];

  const seen = await ours.inCompany(({ db }) => db.selectFrom("stores").select("id").execute());
  expect(seen).toEqual([{ id: own.id }]);

  await ours.inCompany(({ db }) => db.updateTable("stores").set({ name: "Renamed" }).execute());
  expect(await server.sql("select name from stores where id = $1", [foreign.id])).toEqual([
    { name: foreign.name },
  ]);
  await expect(ours.store({ companyId: theirs.id })).rejects.toThrow(/row-level security/);
  await expect(ours.route(await ours.user("promoter"), { stores: [foreign] })).rejects.toThrow(
    /foreign key/,
  );
});

test("every table that has a company is row-secured", async () => {
  const open = await server.sql(`
    select relname from pg_class c join pg_attribute on attrelid = c.oid
    where attname = 'company_id' and relkind = 'r' and not relrowsecurity`);
  expect(open).toEqual([]);
});

test("a query that outlives its transaction is refused", async () => {
  const agency = await server.agency();
  const { db } = await agency.inCompany(async (tx) => tx);
  await expect(db.selectFrom("stores").selectAll().execute()).rejects.toThrow("has ended");
});

test.each([undefined, "secret", "a".repeat(64)])(
  "production refuses the secret %s",
  (APP_SECRET) => {
    const given = Object.entries({ ...server.services.settings, APP_SECRET });
    const environment = Object.fromEntries(given.map(([key, value]) => [key, value?.toString()]));
    expect(() => readSettings(environment)).toThrow(/^[^\n]*\n {2}APP_SECRET: [^\n]*$/);
  },
);

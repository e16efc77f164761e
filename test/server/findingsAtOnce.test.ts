import { listFindings } from "@shelftrail/domain/api/findings";
import { sql } from "kysely";
import { afterAll, expect, test, vi } from "vitest";
import { phoneOn } from "../support/changes";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const phone = phoneOn(server.clock);

const fields = ["present", "expiry"];
const steps = [{ id: "shelf", label: "Shelf", type: "products", required: false, fields }];

async function setUp(productCount) {
  const agency = await server.agency();
  const template = await agency.template({ brand: "Aurora", steps });
  const products = await server.sql(
    "insert into products (company_id, brand_id, name) select $1, $2, generate_series(1, $3) returning id",
    [agency.id, template.brandId, productCount],
  );
  const found = async (more = {}) => {
    const query = { from: agency.today(), to: agency.today(), brand: "Aurora", ...more };
    return (await agency.admin.call(listFindings, { query })).items;
  };
  return { agency, template, products, found };
}

/** Every product at each of a route's stops, with an expiry 40 days off. */
const observe = ({ db }, route) =>
  sql`insert into observations (visit_id, store_id, date, template_id, template_version, step_id, product_id,
      client_id, answered_at, present, expires_on)
    select v.id, store_id, date, v.id, 1, 'shelf', p.id, v.id, now(), true, date + 40
    from visits v, products p where route_id = ${route.id}`.execute(db);

const BLOCKED =
  "select from pg_stat_activity where datname = current_database() and pg_blocking_pids(pid) <> '{}'";

/** Starts `others` while `change` is uncommitted, and commits it once each of them waits or has ended. */
async function during(agency, change, others) {
  let running;
  await agency.inCompany(async (tx) => {
    await change(tx);
    let ended = 0;
    running = Promise.all(others.map((other) => other().finally(() => ended++)));
    await vi.waitUntil(
      async () => (await server.sql(BLOCKED)).length + ended >= others.length,
      20_000,
    );
  });
  await running;
}

test("two phones that each correct a store and go on to the other's are both served", async () => {
  const { agency, template, products, found } = await setUp(90);
  const seen = (visit, present) =>
    products.map((product) => phone.observe(visit, template, "shelf", product, { present }));
  const stores = [await agency.store(), await agency.store()];
  const syncs = [];
  for (const order of [stores, stores.toReversed()]) {
    const promoter = await agency.user("promoter");
    const { visits } = await agency.route(promoter, { stores: order, templates: [template] });
    const [first, second] = visits;
    await phone.send(promoter, phone.checkIn(first), ...seen(first, true));
    const moves = [phone.checkOut(first), phone.checkIn(second)];
    syncs.push(() => phone.send(promoter, ...seen(first, false), ...moves, ...seen(second, false)));
  }

  const third = await agency.route(await agency.user("promoter"), { stores });
  await during(agency, (tx) => observe(tx, third), syncs);
  expect(await found({ productId: products[0].id })).toHaveLength(4);
});

test("work that arrives while a brand's days to expiry change is judged by the new number", async () => {
  const { agency, found } = await setUp(1);
  const route = await agency.route(await agency.user("promoter"));
  await during(agency, ({ db }) => db.updateTable("brands").set({ nearExpiryDays: 45 }).execute(), [
    () => agency.inCompany((tx) => observe(tx, route)),
  ]);
  expect(await found()).toMatchObject([{ kind: "near_expiry" }]);
});

// PostgreSQL has room for some thousands of locks, and deleting a company touches all its stores at once.
test("a change at any number of stores takes few locks", async () => {
  const { agency } = await setUp(1);
  const route = await agency.route(await agency.user("promoter"), { stores: 150 });
  const held = sql`select from pg_locks where pid = pg_backend_pid() and locktype = 'advisory'`;
  const { rows } = await agency.inCompany((tx) =>
    observe(tx, route).then(() => held.execute(tx.db)),
  );
  expect(rows.length).toBeLessThanOrEqual(64);
});

import { updateBrand } from "@shelftrail/domain/api/brands";
import * as api from "@shelftrail/domain/api/findings";
import {
  createProduct,
  deleteProduct,
  getShelfList,
  listProducts,
  updateProduct,
} from "@shelftrail/domain/api/products";
import { addDays, instantIn } from "@shelftrail/domain/rules/dates";
import { isPriceJump, productsFor } from "@shelftrail/domain/rules/products";
import { afterAll, expect, test } from "vitest";
import { chance, pick } from "../../dev/server/demo/chance";
import { allItems } from "../../services/api/pages";
import { phoneOn } from "../support/changes";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const phone = phoneOn(server.clock);

const MARCH = { from: "2026-03-01", to: "2026-03-31" };
const fields = ["present", "price", "expiry"];
const steps = [{ id: "shelf", label: "Shelf", type: "products", required: false, fields }];
const missing = { present: false };
const at = (priceCents, expiresOn) => ({ present: true, priceCents, expiresOn });

async function setUp() {
  const agency = await server.agency();
  const { call, send } = agency.admin;
  const template = await agency.template({ brand: "Aurora", steps });
  const product = (name, more = {}) =>
    call(createProduct, { body: { name, brand: "Aurora", ...more } });

  /** A whole visit on a day of March. Each of `seen` is a product and its value. */
  async function audit(store, dayOfMarch, ...seen) {
    const date = addDays(MARCH.from, dayOfMarch - 1);
    const promoter = await agency.user("promoter");
    const [visit] = (await agency.route(promoter, { stores: [store], templates: [template], date }))
      .visits;
    const { results } = await phone.send(
      promoter,
      phone.checkIn(visit),
      ...seen.map(([{ id: productId }, value], n) => ({
        ...phone.answer(visit, template, "shelf", value),
        type: "product",
        productId,
        answeredAt: new Date(+instantIn(agency.timezone, date, "08:00") + n).toISOString(),
      })),
      phone.checkOut(visit),
    );
    expect(results.filter(({ status }) => status !== "applied")).toEqual([]);
    return visit;
  }

  async function decide(visit, decision) {
    const { status } = await send("POST", `/visits/${visit.id}/tasks/${template.id}/${decision}`, {
      note: "Checked",
    });
    expect(status).toBe(200);
  }

  const found = (query = {}) =>
    allItems((cursor) =>
      call(api.listFindings, {
        query: { ...MARCH, limit: 7, ...query, ...(cursor && { cursor }) },
      }),
    );
  return { agency, call, template, product, audit, decide, found };
}

test("a product that was audited for one brand cannot take its findings to another", async () => {
  const { agency, call, product, audit, found } = await setUp();
  const [seen, unseen] = [await product("Juice"), await product("Tea")];
  await audit(await agency.store(), 10, [seen, missing]);
  const move = (params) => call(updateProduct, { params, body: { brand: "Rival" } });
  await expect(move(seen)).rejects.toThrow("product_has_history");
  expect(await move(unseen)).toMatchObject({ brand: "Rival" });
  expect(await found({ brand: "Aurora" })).toHaveLength(1);
});

test("a barcode is one product's, whatever its zeros, and a cut one is named", async () => {
  const { agency, call, template, product } = await setUp();
  const sweets = await product("Sweets", { ean: "22000018465.0", chains: ["Pão de Mel"] });
  expect(sweets.ean).toBe("22000018465");
  await expect(product("Twin", { ean: "0022000018465" })).rejects.toThrow("barcode_taken");
  await expect(product("Cut", { ean: "7,89E+12" })).rejects.toThrow("cut this barcode");
  await product("Their copy", { ean: "0022000018465", brand: "Zenith", competitor: true });
  expect(
    (await call(listProducts, { query: { q: "0022000018465", brand: "aurora" } })).items,
  ).toEqual([sweets]);

  const promoter = await agency.user("promoter");
  const listFor = async (chain) =>
    productsFor(
      (await promoter.call(getShelfList, { query: { brandId: template.brandId } })).items,
      chain,
    );
  expect(await listFor("PAO DE MEL")).toMatchObject([{ id: sweets.id }]);
  expect(await listFor(null)).toEqual([]);
  await call(deleteProduct, { params: sweets });
  expect(await listFor("Pão de Mel")).toEqual([]);
  await product("Sweets again", { ean: sweets.ean });
});

test("a stock-out counts its visits in a row, and says when the product came back", async () => {
  const { agency, call, template, product, audit, decide, found } = await setUp();
  const [store, coffee] = [await agency.store({ chain: "Sol" }), await product("Coffee")];
  const [rival, tea] = [await product("Rival", { competitor: true }), await product("Tea")];
  await audit(store, 1, [coffee, missing]);
  await audit(store, 2, [coffee, missing], [coffee, at(500)], [rival, missing]);
  await audit(store, 4, [coffee, missing]);
  await audit(store, 5, [tea, at(300)]);
  const middle = await audit(store, 6, [coffee, missing]);
  await audit(store, 9, [coffee, missing]);

  expect((await found()).map(({ kind, inARow, backOn }) => [kind, inARow, backOn])).toEqual([
    ["out_of_stock", 3, null],
    ["out_of_stock", 2, null],
    ["out_of_stock", 1, null],
    ["out_of_stock", 1, "2026-03-02"],
  ]);
  await decide(middle, "void");
  expect(await found({ latest: true, chain: "SOL" })).toMatchObject([
    { date: "2026-03-09", inARow: 2 },
  ]);
  expect(await found({ brand: "Zenith" })).toEqual([]);
  expect((await call(api.countFindings, { query: MARCH })).items).toMatchObject([
    { productName: "Coffee", stores: 1 },
  ]);
  expect((await call(api.getShelfShares, { query: MARCH })).items).toEqual([
    { week: "2026-02-23", chain: "Sol", looked: 1, present: 0 },
    { week: "2026-03-02", chain: "Sol", looked: 3, present: 2 },
    { week: "2026-03-09", chain: "Sol", looked: 1, present: 0 },
  ]);

  // A product can follow once the work in which it was seen has moved.
  const rebrand = { brand: "Zenith", rebrandPastWork: true };
  await agency.admin.send("PATCH", `/templates/${template.id}`, rebrand);
  await call(updateProduct, { params: rival, body: { competitor: false, brand: "Zenith" } });
  const ofZenith = { ...MARCH, brand: "Zenith" };
  expect(await found(ofZenith)).toMatchObject([{ productName: "Rival" }]);
  expect((await call(api.getShelfShares, { query: ofZenith })).items).toMatchObject([
    { looked: 1, present: 0 },
  ]);
});

test("an expiry is near within 30 days of the visit, or the brand's own number", async () => {
  const { agency, call, template, product, audit, found } = await setUp();
  const [near, far] = [await product("Near"), await product("Far")];
  await audit(await agency.store(), 1, [near, at(100, "2026-03-31")], [far, at(100, "2026-04-01")]);
  const namesWith = async (nearExpiryDays) => {
    await call(updateBrand, { params: { id: template.brandId }, body: { nearExpiryDays } });
    return (await found({ kind: "near_expiry" })).map(({ productName }) => productName).sort();
  };
  expect(await namesWith(undefined)).toEqual(["Near"]);
  expect(await namesWith(31)).toEqual(["Far", "Near"]);
  expect(await namesWith(29)).toEqual([]);
});

test("shares and expiries follow a product that changes its brand or turns out to be a competitor's", async () => {
  const { agency, call, template, product, audit, found } = await setUp();
  const [coffee, tea] = [await product("Coffee"), await product("Tea")];
  await audit(await agency.store(), 2, [coffee, at(100, "2026-04-11")], [tea, missing]);
  const shares = async (brand) =>
    (await call(api.getShelfShares, { query: { ...MARCH, brand } })).items.map(
      ({ present, looked }) => `${present} of ${looked}`,
    );
  const edit = (params, body) => call(updateProduct, { params, body });

  await edit(tea, { competitor: true });
  expect(await shares("Aurora")).toEqual(["1 of 1"]);
  await edit(coffee, { competitor: true });
  expect(await shares("Aurora")).toEqual([]);
  for (const own of [coffee, tea]) await edit(own, { competitor: false });
  expect(await shares("Aurora")).toEqual(["1 of 2"]);

  await agency.insert("brands", { name: "Zenith", nearExpiryDays: 40 });
  const rebrand = { brand: "Zenith", rebrandPastWork: true };
  await agency.admin.send("PATCH", `/templates/${template.id}`, rebrand);
  await edit(coffee, { brand: "Zenith" });
  expect([await shares("Aurora"), await shares("Zenith")]).toEqual([["0 of 1"], ["1 of 1"]]);
  expect(await found({ brand: "Aurora" })).toMatchObject([{ productName: "Tea" }]);
  expect(await found({ brand: "Zenith" })).toMatchObject([{ kind: "near_expiry" }]);
});

test("price jumps are those that the phone's rule gives, in whatever order work arrives or is voided", async () => {
  const { agency, product, audit, decide, found } = await setUp();
  const seed = process.env.SEED ?? "";
  const store = await agency.store();
  const products = await Promise.all([..."ABCDEFGH"].map((name) => product(name)));
  const values = [
    missing,
    at(null),
    at(699),
    at(700),
    at(1000),
    at(1000),
    at(1300),
    at(1301),
    at(0),
  ];
  const days = Array.from({ length: 10 }, (_, n) => ({
    day: n + 1,
    seen: products.map((item, place) => [item, pick(values, seed, n, place)]),
  }));
  for (const each of days.toSorted((a, b) => chance(seed, a.day) - chance(seed, b.day)))
    each.visit = await audit(store, each.day, ...each.seen);

  async function expectJumpsOf(counted) {
    const last = new Map();
    const jumps = counted.flatMap(({ visit, seen }) =>
      seen.flatMap(([{ id }, { priceCents }]) => {
        const before = last.get(id);
        if (typeof priceCents !== "number") return [];
        last.set(id, priceCents);
        return isPriceJump(before, priceCents) ? [visit.id, id, before, priceCents].join() : [];
      }),
    );
    const listed = await found({ kind: "price_jump" });
    expect(jumps.length).toBeGreaterThan(5);
    expect(
      listed.map((f) => [f.visitId, f.productId, f.lastPriceCents, f.priceCents].join()).sort(),
    ).toEqual(jumps.sort());
  }

  await expectJumpsOf(days);
  for (const n of [3, 4]) await decide(days[n].visit, "void");
  await expectJumpsOf(days.toSpliced(3, 2));
  await decide(days[3].visit, "restore");
  await expectJumpsOf(days.toSpliced(4, 1));

  await server.sql(`set constraints all deferred; delete from companies where id = '${agency.id}'`);
  expect(await server.sql("select from findings where company_id = $1", [agency.id])).toEqual([]);
});

test("prices count each store's last one, beside the competitors of the category", async () => {
  const { agency, call, product, audit } = await setUp();
  const coffee = await product("Coffee", { category: "Café" });
  const rival = await product("Rival", { category: "CAFE", competitor: true });
  const juice = await product("Rival juice", { category: "Juice", competitor: true });
  const stores = [];
  for (const chain of ["Lua", "Sol", "Sol"]) stores.push(await agency.store({ chain }));
  await audit(stores[0], 1, [coffee, at(100)]);
  await audit(stores[0], 2, [coffee, at(900)], [rival, at(800)], [juice, at(50)]);
  await audit(stores[1], 2, [coffee, at(1000)]);
  await audit(stores[2], 2, [coffee, at(1201)]);

  const { items, chains } = await call(api.getPriceSpreads, {
    query: { ...MARCH, productId: coffee.id },
  });
  const short = (row) => [
    row.chain,
    row.productName,
    row.lowestCents,
    row.medianCents,
    row.highestCents,
  ];
  expect([...items, ...chains].map(short)).toEqual([
    [undefined, "Coffee", 900, 1000, 1201],
    [undefined, "Rival", 800, 800, 800],
    ["Lua", "Coffee", 900, 900, 900],
    ["Lua", "Rival", 800, 800, 800],
    ["Sol", "Coffee", 1000, 1101, 1201],
  ]);
});

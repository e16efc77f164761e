import {
  countStores,
  createStore,
  deleteStore,
  dismissPinSuggestion,
  getStore,
  listChains,
  listPinSuggestions,
  listStorePoints,
  listStores,
  updateStore,
} from "@shelftrail/domain/api/stores";
import { addDays } from "@shelftrail/domain/rules/dates";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { AVENIDA_PAULISTA } from "../support/agency";
import { phoneOn } from "../support/changes";
import { startTestServer } from "../support/testServer";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const place = { name: "Mercado Sol", address: "", ...AVENIDA_PAULISTA };
const north = (metres) => ({ ...AVENIDA_PAULISTA, lat: AVENIDA_PAULISTA.lat + metres / 111_195 });

async function checkInAt(agency, store, position) {
  const phone = phoneOn(server.clock);
  const promoter = await agency.user("promoter");
  const { visits } = await agency.route(promoter, { stores: [store] });
  return (await phone.send(promoter, phone.checkIn(visits[0], position))).visits[0];
}

describe("a store's record", () => {
  test("coordinates confirm the pin, unless the caller says that they are a guess", async () => {
    const { admin } = await server.agency();
    expect(await admin.call(createStore, { body: { ...place, chain: " " } })).toMatchObject({
      pinConfirmed: true,
      radiusM: 150,
      chain: null,
      hours: null,
      active: true,
    });

    const params = await admin.call(createStore, {
      body: { ...place, chain: "Sol", pinConfirmed: false },
    });
    const edit = (body) => admin.call(updateStore, { params, body });
    expect(await edit({ ...place, hours: "ask Maria" })).toMatchObject({
      pinConfirmed: false,
      hours: "ask Maria",
      chain: "Sol",
    });
    expect(await edit({})).toMatchObject({ pinConfirmed: false });
    expect(await edit(north(30))).toMatchObject({ pinConfirmed: true });
    expect(await edit({ chain: "" })).toMatchObject({ chain: null, pinConfirmed: true });
  });

  test("a code is unique in its company, whatever its case", async () => {
    const [ours, theirs] = await Promise.all([server.agency(), server.agency()]);
    const add = ({ admin }, code) => admin.send("POST", "/stores", { ...place, code });
    for (const code of ["SÉ-1", "", ""]) expect((await add(ours, code)).status).toBe(201);
    expect(await add(ours, "sé-1")).toMatchObject({
      status: 409,
      body: { code: "store_code_taken" },
    });
    expect((await add(theirs, "SÉ-1")).status).toBe(201);
  });

  test("deleting is refused with planned visits, and keeps a store that has history", async () => {
    const agency = await server.agency();
    const { admin } = agency;
    const promoter = await agency.user("promoter");
    const [planned, visited, unused] = await Promise.all([1, 2, 3].map(() => agency.store()));
    await agency.route(promoter, { stores: [planned], status: "draft" });
    await agency.route(promoter, { stores: [visited], date: addDays(agency.today(), -1) });

    const refusal = { status: 409, body: { code: "store_has_visits", details: { visits: 1 } } };
    expect(await admin.send("DELETE", `/stores/${planned.id}`)).toMatchObject(refusal);
    expect(await admin.send("PATCH", `/stores/${planned.id}`, { active: false })).toMatchObject(
      refusal,
    );
    await admin.call(deleteStore, { params: visited });
    await admin.call(deleteStore, { params: unused });

    expect(await admin.call(getStore, { params: visited })).toMatchObject({ active: false });
    expect((await admin.send("GET", `/stores/${unused.id}`)).status).toBe(404);
    expect(await admin.call(countStores)).toEqual({ active: 1, inactive: 1, toConfirm: 0 });
  });

  test("moving the pin leaves past verdicts alone", async () => {
    const agency = await server.agency();
    const store = await agency.store();
    const visit = await checkInAt(agency, store, north(400));
    await agency.admin.call(updateStore, { params: store, body: { ...north(400), radiusM: 500 } });
    expect(
      await server.sql("select check_in_dist_m, outside_radius from visits where id = $1", [
        visit.id,
      ]),
    ).toEqual([{ check_in_dist_m: 400, outside_radius: true }]);
  });
});

describe("finding stores", () => {
  let admin, closed;
  const names = async (query) =>
    (await admin.call(listStores, { query })).items.map((store) => store.name);

  beforeAll(async () => {
    const agency = await server.agency();
    admin = agency.admin;
    await (await server.agency()).store({ name: "Empório São João" });
    [closed] = await Promise.all(
      [
        { name: "Fechada", chain: "Antiga", active: false },
        { name: "Empório São João", chain: "Ótima", code: "SP-017" },
        { name: "Água Branca", chain: "Ótima", address: "Rua Olho-d’Água, 50", ...north(5000) },
        { name: "bom Supermercado", chain: "Pague Bem", pinConfirmed: false },
        { name: "ЛЕНТА" },
      ].map(agency.store),
    );
  });

  test.each([
    [{ q: "SAO joao" }, ["Empório São João"]],
    [{ q: "joão ÓTIMA" }, ["Empório São João"]],
    [{ q: "sp-017" }, ["Empório São João"]],
    [{ q: "olho d'agua 50" }, ["Água Branca"]],
    [{ q: "mercado" }, ["bom Supermercado"]],
    [{ q: "лента" }, ["ЛЕНТА"]],
    [{ q: "100% 'x_\\ $1" }, []],
    [{ chain: "Ótima" }, ["Água Branca", "Empório São João"]],
    [{ pinConfirmed: false }, ["bom Supermercado"]],
    [{ active: false }, ["Fechada"]],
    [{ south: north(4000).lat, north: north(6000).lat, west: -47, east: -46 }, ["Água Branca"]],
  ])("%o", async (query, expected) => {
    expect(await names(query)).toEqual(expected);
    const points = await admin.call(listStorePoints, { query });
    expect(points.items.map((point) => point.name)).toEqual(expected);
  });

  test("ids find inactive stores too", async () => {
    expect(await names({ ids: closed.id })).toEqual(["Fechada"]);
    expect(await names({ ids: "" })).toEqual([]);
  });

  test("pages follow the alphabet, not the character codes", async () => {
    const first = await admin.call(listStores, { query: { limit: 2 } });
    expect(first.items.map((store) => store.name)).toEqual(["Água Branca", "bom Supermercado"]);
    expect(await names({ cursor: first.nextCursor })).toEqual(["Empório São João", "ЛЕНТА"]);
  });

  test("a sample of points says how many there are in all", async () => {
    const { items, total } = await admin.call(listStorePoints, { query: { limit: 3 } });
    expect([items.length, total]).toEqual([3, 4]);
  });

  test("chains count their active stores", async () => {
    expect((await admin.call(listChains)).items).toEqual([
      { name: "Antiga", stores: 0 },
      { name: "Ótima", stores: 2 },
      { name: "Pague Bem", stores: 1 },
    ]);
  });
});

describe("pin suggestions", () => {
  const suggestions = async ({ admin }) => (await admin.call(listPinSuggestions)).items;

  test("three sound check-ins that agree suggest their middle, until the pin is moved", async () => {
    const agency = await server.agency();
    const store = await agency.store({ pinConfirmed: false });
    const unconvincing = [
      north(390),
      north(410),
      north(900),
      { ...north(400), mocked: true },
      { ...north(400), accuracyM: 2000 },
    ];
    for (const position of unconvincing) await checkInAt(agency, store, position);
    expect(await suggestions(agency)).toEqual([]);

    await checkInAt(agency, store, north(400));
    const [suggestion] = await suggestions(agency);
    expect(suggestion).toMatchObject({ store: { id: store.id }, promoters: 3 });
    expect(suggestion.spot.lat).toBeCloseTo(north(400).lat, 5);

    await agency.admin.call(updateStore, { params: store, body: suggestion.spot });
    expect(await suggestions(agency)).toEqual([]);
  });

  test("a dismissed one comes back only with three new check-ins", async () => {
    const agency = await server.agency();
    const store = await agency.store();
    for (const metres of [400, 410, 420]) await checkInAt(agency, store, north(metres));
    await agency.admin.call(dismissPinSuggestion, { params: store });
    server.clock.set(server.clock.now().getTime() + 60_000);

    for (const metres of [400, 410, 420]) {
      expect(await suggestions(agency)).toEqual([]);
      await checkInAt(agency, store, north(metres));
    }
    expect(await suggestions(agency)).toHaveLength(1);
  });
});

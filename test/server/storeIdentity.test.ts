import { readFileSync } from "node:fs";
import {
  createStore,
  findStoresByCodes,
  listChains,
  listStores,
  updateStore,
} from "@shelftrail/domain/api/stores";
import { chainKey, codeKey } from "@shelftrail/domain/rules/storeKeys";
import fc from "fast-check";
import { afterAll, describe, expect, test } from "vitest";
import { loadDemoStreets } from "../../dev/server/demoStreets";
import { storeImporter } from "../../server/stores/import/storeImporter";
import { storeSheet } from "../../server/stores/import/storeSheet";
import { directImport } from "../support/sheets";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
await loadDemoStreets(server.services.database);
await server.services.planner.townsIn("Porto");
await server.sql(
  "insert into address_towns values ('salvador', 'Salvador', 'Salvador', 'Bahia', 'BA', 'BR', -12.97, -38.51, 1)",
);

const send = directImport(server, storeSheet, storeImporter);
const storesOf = async ({ admin }, query) => (await admin.call(listStores, { query })).items;

/** Imports sheets in turn into a new company. Gives the last one's report, and the stores by name. */
async function after(...sheets) {
  const agency = await server.agency();
  let report;
  for (const sheet of sheets) {
    const isFile = /\.(csv|xlsx)$/.test(sheet);
    report = await send(agency, isFile ? readFileSync(`test/fixtures/sheets/${sheet}`) : sheet);
  }
  return { agency, ...report, stores: await storesOf(agency) };
}

describe("sheets as agencies have them", () => {
  test.each([
    [
      ["chain-a.csv", "chain-b.csv"],
      { stores: ["Bom Cesto", "Bom Cesto", "Super Ipê", "Super Ipê"].map((chain) => ({ chain })) },
    ],
    [
      ["zeros-a.csv", "zeros-b.csv"],
      { unchanged: 2, stores: [{ code: "0007" }, { code: "0012" }] },
    ],
    [
      ["corrected-a.csv", "corrected-b.csv"],
      {
        stores: [{ name: "Mercado Aurora" }, { lat: -23.618, pinConfirmed: true }],
        changed: [
          { changes: [{ field: "name", from: "Mercado Auroar", to: "Mercado Aurora" }] },
          { changes: [{ field: "coordinates", from: "-23.168, -46.639", to: "-23.618, -46.639" }] },
        ],
      },
    ],
    [["scientific.csv"], { stores: [{ code: null }], notes: [{ kind: "cut_short" }] }],
    [
      ["far-from-town.csv"],
      {
        stores: [true, false, false].map((pinConfirmed) => ({ pinConfirmed })),
        notes: ["minus sign", "swapped"].map((why) => ({ message: expect.stringContaining(why) })),
      },
    ],
    [["typed-hours.csv"], { created: 5, notes: [] }],
    [["typed-hours.csv", "typed-hours.csv"], { unchanged: 5 }],
    [["prefixed-titles.csv"], { stores: [{ code: "1", address: "Rua das Flores, 10" }] }],
    [["total-row.csv"], { created: 2 }],
  ])("%s", async (files, expected) =>
    expect(await after(...files)).toMatchObject({ problems: [], ...expected }),
  );

  test("merged.xlsx", async () => {
    const [{ chain, address }, second] = (await after("merged.xlsx")).stores;
    expect([chain, address].every(Boolean)).toBe(true);
    expect(second).toMatchObject({
      chain,
      address: expect.stringContaining(address.split(", ").at(-1)),
    });
  });
});

const TITLES = "rede;código;nome;endereço;lat;lon\n";
const AURORA = ";;Mercado Aurora;Av. Paulista, 1000;-23.5614;-46.6559";
const IPE = "Ipê;1;Ipê Paulista;;-23.5614;-46.6559";

test.each([
  ["a fixed house number", "same", ";;Aurora;Av. Paulista, 100;;", ";;Aurora;Av. Paulista, 1000;;"],
  [
    "a branch's fixed latitude",
    "same",
    "Dia;;Dia;Rua A;-23.16;-46.63",
    "Dia;;Dia;Rua A;-23.61;-46.63",
  ],
  ["a code that is added", "same", AURORA, "Sol;9;MERCADO AURORA;;-23.5614;-46.6559"],
  ["a chain that is added", "same", ";1;Ipê Paulista;;-23.5614;-46.6559", IPE],
  ["a code with no chain", "same", IPE, ";01;Ipê Avenida;;-23.5614;-46.6559"],
  ["a coded store that moved", "same", IPE, "IPE;1;Ipê Paulista;;-23.6;-46.7"],
  ["swapped coordinates put right", "same", ";;Lua;;-46.6559;-23.5614", ";;Lua;;-23.5614;-46.6559"],
  ["the same name elsewhere", "asked", AURORA, ";;Mercado Aurora;Rua Augusta, 5;-23.6;-46.7"],
  ["another name at the same door", "asked", AURORA, AURORA.replace("Aurora", "Boreal")],
  ["a code with another name and place", "asked", IPE, "Ipê;1;Ipê Mooca;;-23.6;-46.7"],
  ["an unnamed chain's Loja 1", "asked", ";1;Loja 1;;-23.5;-46.6", ";1;Loja 1;;-23.6;-46.7"],
  ["a coded store under another chain", "asked", IPE, IPE.replace("Ipê;", "Cesto;")],
  ["a second chain's Loja 1", "new", "Ipê;1;Loja 1;;-23.5;-46.6", "Cesto;1;Loja 1;;-23.6;-46.7"],
  ["another branch", "new", "Dia;;Dia;Rua A, 1;-23.5;-46.6", "Dia;;Dia;Rua B, 2;-23.6;-46.7"],
  ["a neighbour in a mall", "new", ";;Farmácia Sol;;-23.5;-46.6", ";;Mercado Lua;;-23.5;-46.6"],
  ["the next number", "new", ";;Quiosque 1;;-23.5;-46.6", ";;Quiosque 2;;-23.5;-46.6"],
])("%s is %s", async (_, verdict, first, second) => {
  const expected = {
    same: { updated: 1, stores: { length: 1 } },
    asked: {
      questions: [{ kind: "same_or_new" }],
      problems: [{ row: 2 }],
      stores: [{ version: 1 }],
    },
    new: { created: 1, stores: { length: 2 } },
  };
  expect(await after(TITLES + first, TITLES + second)).toMatchObject(expected[verdict]);
});

test("an answer settles a row, and the same sheet then changes nothing", async () => {
  const moved = `${TITLES};;Mercado Aurora;Rua Augusta, 5;-23.6;-46.7`;
  for (const [option, stores] of [
    [0, 1],
    [1, 2],
  ]) {
    const { agency, questions } = await after(TITLES + AURORA, moved);
    const [{ key, options }] = questions;
    await send(agency, moved, { answers: { [key]: options[option].value } });
    expect(await send(agency, moved)).toMatchObject({ unchanged: 1, questions: [] });
    expect(await storesOf(agency)).toHaveLength(stores);
  }
});

describe("when the address changes", () => {
  const sheet = (address, found = ";") =>
    `code;name;address;lat;lon;pin confirmed\n1;A;${address};${found};yes\n2;B;${address};-23.5;-46.6;yes`;
  const outcome = [
    { pinSource: "address", pinConfirmed: true, lat: expect.not.closeTo(-23.565157, 4) },
    { pinSource: "former_address", pinConfirmed: false, lat: -23.5 },
  ];

  test("by sheet, a pin from the address follows it and any other waits, even beside stale coordinates", async () => {
    const { agency, stores } = await after(sheet("Av. Paulista, 1000"));
    const edited = sheet("Rua Augusta, 500", `${stores[0].lat};${stores[0].lon}`);
    expect(await send(agency, edited)).toMatchObject({ updated: 2, toConfirm: 1 });
    expect(await send(agency, edited)).toMatchObject({ unchanged: 2 });
    expect(await storesOf(agency)).toMatchObject(outcome);
  });

  test("by an edit likewise, unless it is only spelled anew or the pin is vouched for", async () => {
    const { agency, stores } = await after(sheet("Av. Paulista, 1000"));
    const edit = (body) =>
      Promise.all(stores.map(({ id }) => agency.admin.call(updateStore, { params: { id }, body })));
    const stay = stores.map(({ lat }) => ({ lat, pinConfirmed: true }));
    expect(await edit({ address: "Avenida Paulista 1000, São Paulo" })).toMatchObject(stay);
    const moved = await edit({ address: "Rua Augusta, 500" });
    expect(moved).toMatchObject(outcome);
    expect(await edit({ address: "Av. Paulista, 20", pinConfirmed: true })).toMatchObject(
      moved.map(({ lat }) => ({ lat, pinConfirmed: true, pinSource: "given" })),
    );
  });
});

test("a chain has one spelling, and each of its codes one store", async () => {
  const agency = await server.agency();
  const { admin } = agency;
  const body = (chain, code) => ({
    name: `${chain} ${code}`,
    address: "",
    lat: 1,
    lon: 1,
    chain,
    code,
  });
  const first = await admin.call(createStore, { body: body("pao de acucar", "007") });
  const second = await admin.call(createStore, { body: body("PÃO DE AÇÚCAR", "8") });
  await admin.call(createStore, { body: body("Dia", "7") });
  expect((await admin.send("POST", "/stores", body("Pão-de-Açúcar", "7"))).status).toBe(409);
  expect(await storesOf(agency, { chain: "Pão de açucar" })).toHaveLength(2);

  await admin.call(updateStore, { params: first, body: { chain: "Pão de Açúcar" } });
  expect((await admin.call(listChains)).items[1]).toEqual({ name: "Pão de Açúcar", stores: 2 });
  expect((await storesOf(agency))[2].chain).toBe("Pão de Açúcar");

  const find = (chain) =>
    admin.call(findStoresByCodes, { body: { codes: ["08", "7", "9"], chain } });
  expect(await find()).toMatchObject({
    items: [{ id: second.id }],
    ambiguous: ["7"],
    unknown: ["9"],
  });
  expect((await find("pao de acucar")).items.map(({ id }) => id)).toEqual([second.id, first.id]);
});

test("the keys of chains and codes are the same in SQL", async () => {
  const unit = fc.constantFrom(..."aZ09 0-_.&'’ÃçÉñßºİΣσЛ店№½😀\u00a0\u2013");
  const texts = fc.sample(fc.string({ unit, minLength: 1 }), 500);
  const rows = await server.sql("select chain_key(t), code_key(t) from unnest($1::text[]) t", [
    texts,
  ]);
  expect(rows).toEqual(
    texts.map((text) => ({ chain_key: chainKey(text), code_key: codeKey(text) })),
  );
});

import { createBrand, deleteBrand, listBrands, updateBrand } from "@shelftrail/domain/api/brands";
import * as api from "@shelftrail/domain/api/contracts";
import {
  getCoverageTotals,
  getUnplannedShares,
  listCoverage,
} from "@shelftrail/domain/api/coverage";
import { listRoutes } from "@shelftrail/domain/api/routes";
import { createSchedule, generateDrafts, listSchedules } from "@shelftrail/domain/api/schedules";
import { deleteTemplate, getTemplate, updateTemplate } from "@shelftrail/domain/api/templates";
import { addDays } from "@shelftrail/domain/rules/dates";
import { periodsEndingIn } from "@shelftrail/domain/rules/periods";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { afterAll, expect, test } from "vitest";
import { chance, pick } from "../../dev/server/demo/chance";
import { lackingIn } from "../../server/contracts/lacking";
import { allItems } from "../../services/api/pages";
import { phoneOn } from "../support/changes";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const phone = phoneOn(server.clock);

const TODAY = "2026-03-11";
const WEEK = { from: "2026-03-09", to: "2026-03-15" };
const TERMS = { times: 2, per: "week", plannedMin: 30, startsOn: "2026-03-02", priceCents: 3500 };
const steps = [{ id: "tidy", label: "Tidy", type: "checkbox", required: true }];

async function setUp() {
  const agency = await server.agency();
  const [promoter, store] = [await agency.user("promoter"), await agency.store({ chain: "Sol" })];
  const coffee = await agency.template({ name: "Coffee audit", brand: "Café Aurora", steps });
  const juice = await agency.template({ name: "Juice audit", brand: "Zenith", steps });
  const { call } = agency.admin;
  const sign = (template, terms = {}) =>
    call(api.createContract, {
      body: { ...TERMS, templateId: template.id, storeId: store.id, ...terms },
    });
  const items = async (endpoint, query = {}) => (await call(endpoint, { query })).items;
  return { agency, promoter, store, coffee, juice, call, sign, items };
}

test("a brand has one name, whatever its case or accents, and a new name shows everywhere", async () => {
  const { agency, coffee, call, sign, items } = await setUp();
  await sign(coffee);
  expect((await agency.template({ brand: "CAFE aurora" })).brand).toBe("Café Aurora");
  await expect(call(createBrand, { body: { name: "zénith" } })).rejects.toThrow("brand_name_taken");

  const params = { id: coffee.brandId };
  await call(updateBrand, { params, body: { name: "Alvorada" } });
  expect((await call(getTemplate, { params: coffee })).brand).toBe("Alvorada");
  expect(await items(api.listContracts, { brand: "alvorada" })).toMatchObject([
    { brand: "Alvorada" },
  ]);
  await expect(call(deleteBrand, { params })).rejects.toThrow("brand_in_use");

  const typo = await agency.template({ brand: "Zenit" });
  await call(updateTemplate, { params: typo, body: { brand: "Zenith" } });
  await call(deleteBrand, { params: { id: typo.brandId } });
  expect((await items(listBrands)).map(({ name }) => name)).toEqual(["Alvorada", "Zenith"]);
});

test("lines of one template and store never overlap, and new terms start a new line", async () => {
  const { agency, store, coffee, call, sign, items } = await setUp();
  const line = await sign(coffee);
  await expect(sign(coffee, { startsOn: "2027-01-04" })).rejects.toThrow("contract_overlaps");
  await expect(sign(coffee, { times: 3, weekdays: [1, 4] })).rejects.toThrow("too_many_times");

  const raise = { params: line, body: { priceCents: 4000, from: "2026-03-16" } };
  expect(await call(api.updateContract, raise)).toEqual(await call(api.updateContract, raise));
  expect(await items(api.listContracts)).toMatchObject([
    { startsOn: "2026-03-02", endsOn: "2026-03-15", priceCents: 3500 },
    { startsOn: "2026-03-16", endsOn: null, priceCents: 4000, times: 2 },
  ]);

  const body = { ...TERMS, templateId: coffee.id, storeIds: [store.id, (await agency.store()).id] };
  expect(await call(api.createContracts, { body })).toEqual({
    created: 1,
    unchanged: 0,
    overlapping: 1,
  });
  expect(await call(api.createContracts, { body })).toEqual({
    created: 0,
    unchanged: 1,
    overlapping: 1,
  });

  const ending = { brand: "Café Aurora", chain: "SOL", endsOn: "2026-03-08" };
  expect(await call(api.endContracts, { body: ending })).toEqual({ ended: 1, deleted: 1 });
  expect((await items(api.listContracts)).filter(({ endsOn }) => !endsOn)).toHaveLength(1);
});

test("a template that passes to another brand leaves it the past, and a deleted one ends its lines", async () => {
  const { coffee, call, sign, items } = await setUp();
  await sign(coffee);
  await call(updateTemplate, { params: coffee, body: { name: "Lua audit", brand: "Luna" } });
  await call(updateTemplate, { params: coffee, body: { brand: "Lua", rebrandPastWork: true } });
  await call(deleteTemplate, { params: coffee });
  expect(await items(api.listContracts)).toMatchObject([
    { brand: "Café Aurora", templateName: "Coffee audit", endsOn: "2026-03-10", priceCents: 3500 },
    { brand: "Lua", templateName: "Lua audit", startsOn: TODAY, endsOn: TODAY, priceCents: null },
  ]);
});

test("only a task of the line's template counts, and only while it is done or can be", async () => {
  const { agency, promoter, store, coffee, juice, call, sign, items } = await setUp();
  const [ofCoffee, ofJuice] = [await sign(coffee, { times: 3 }), await sign(juice, { times: 2 })];
  const plan = (date, templates, status) =>
    agency.route(promoter, { stores: [store], templates, date, status });
  await plan("2026-03-10", [coffee, juice], "draft");
  await plan("2026-03-13", [coffee], "draft");
  const [visit] = (await plan(TODAY, [coffee, juice], "published")).visits;
  await phone.send(
    promoter,
    phone.checkIn(visit),
    phone.answer(visit, coffee, "tidy", true),
    phone.skip(visit),
  );

  expect(await items(listCoverage, WEEK)).toMatchObject([
    { contractId: ofJuice.id, due: 2, planned: 0, delivered: 0, missing: 2 },
    { contractId: ofCoffee.id, due: 3, planned: 2, delivered: 1, missing: 1 },
  ]);
  expect(
    await call(getCoverageTotals, { query: { ...WEEK, from: "2026-03-02", brand: "zenith" } }),
  ).toMatchObject({
    due: 4,
    missing: 2,
    short: 2,
    chains: [{ chain: "Sol", lines: 1 }],
  });
  expect(
    await agency.inCompany((tx) => lackingIn(tx, { ...WEEK, brand: "Café Aurora" }, TODAY)),
  ).toMatchObject([{ contractId: ofCoffee.id, from: TODAY, to: WEEK.to, missing: 1 }]);
});

test("this morning's visit stays with the brand that the template served then", async () => {
  const { agency, promoter, store, coffee, call, sign, items } = await setUp();
  await sign(coffee);
  const [visit] = (await agency.route(promoter, { stores: [store], templates: [coffee] })).visits;
  await phone.send(
    promoter,
    phone.checkIn(visit),
    phone.answer(visit, coffee, "tidy", true),
    phone.checkOut(visit),
  );
  await call(updateTemplate, { params: coffee, body: { brand: "Lua" } });
  expect(await items(listCoverage, { ...WEEK, brand: "Café Aurora" })).toMatchObject([
    { endsOn: TODAY, delivered: 1 },
  ]);
  expect(await items(listCoverage, { ...WEEK, brand: "Lua" })).toMatchObject([{ delivered: 0 }]);
});

test("coverage equals a count by the period rule, for any mix of rhythms", async () => {
  const { agency, promoter, coffee, juice, call, sign } = await setUp();
  const seed = process.env.SEED ?? "";
  const dayAt = (...words) => addDays("2026-01-20", Math.floor(chance(seed, ...words) * 90));
  const stores = await Promise.all(Array.from({ length: 20 }, () => agency.store()));
  const lines = [];
  for (const [n, { id: storeId }] of stores.entries()) {
    const [startsOn, last] = [dayAt(n, "a"), dayAt(n, "b")].sort();
    const terms = { storeId, per: pick(api.per.options, seed, n), times: pick([1, 2, 3], n) };
    lines.push(await sign(coffee, { ...terms, startsOn, endsOn: last }));
    lines.push(await sign(coffee, { ...terms, startsOn: addDays(last, 1) }));
    lines.push(await sign(juice, { ...terms, startsOn }));
  }
  const visits = [];
  for (let n = 0; n < 90; n += 2) {
    const date = addDays("2026-01-20", n);
    const visited = stores.filter((_, place) => place === 0 || chance(seed, n, place) < 0.4);
    const templates = pick([[coffee], [juice], [coffee, juice]], seed, n);
    visits.push(...(await agency.route(promoter, { stores: visited, templates, date })).visits);
  }
  await server.sql("update visits set status = 'done' where company_id = $1 and date < $2", [
    agency.id,
    TODAY,
  ]);

  for (let round = 0; round < 8; round++) {
    const [from, to] = [dayAt(round, "from"), dayAt(round, "to")].sort();
    const rows = await allItems((cursor) =>
      call(listCoverage, { query: { from, to, limit: 17, ...(cursor && { cursor }) } }),
    );
    const gaps = rows.map((row) => row.missing + row.short);
    expect(gaps).toEqual(gaps.toSorted((a, b) => b - a));
    expect((await call(getCoverageTotals, { query: { from, to } })).planned).toBe(
      sumOf(rows, (row) => row.planned),
    );

    for (const line of lines) {
      const own = visits.filter(
        (v) => v.storeId === line.storeId && v.templateIds.includes(line.templateId),
      );
      const expected = { due: 0, planned: 0, delivered: 0, missing: 0, short: 0 };
      const row = rows.find(({ id }) => id === line.id) ?? { ...expected };
      for (const { due, covered, to: end } of periodsEndingIn(line, { from, to })) {
        const within = own.filter(({ date }) => date >= covered.from && date <= covered.to);
        expected.due += due;
        expected.planned += within.length;
        expected.delivered += within.filter(({ date }) => date < TODAY).length;
        expected[end < TODAY ? "short" : "missing"] += Math.max(0, due - within.length);
      }
      expect(row).toMatchObject(expected);
    }
  }
});

test("a line that shrinks or goes takes its tasks off routes and repeating days, and no others", async () => {
  const { promoter, store, coffee, juice, call, sign, items } = await setUp();
  const line = await sign(coffee, { times: 2, startsOn: "2026-03-16" });
  await sign(juice, { times: 1, plannedMin: 20 });
  for (const [weekday, templateIds, plannedMin] of [
    [1, [coffee.id], 30],
    [2, [coffee.id, juice.id], 50],
  ]) {
    const stops = [{ storeId: store.id, templateIds, plannedMin }];
    const day = { promoterId: promoter.id, weekday, everyWeeks: 1, startsOn: "2026-03-16", stops };
    await call(createSchedule, { body: day });
  }
  await call(generateDrafts, { body: { from: TODAY, to: "2026-03-25" } });
  expect(await items(api.listSurplus)).toEqual([]);

  await call(api.updateContract, { params: line, body: { times: 1 } });
  expect(await items(api.listSurplus)).toMatchObject([
    { contractId: line.id, dates: ["2026-03-17", "2026-03-24"], repeatingDays: 1 },
  ]);
  await call(api.removeSurplus, { body: { contractIds: [line.id] } });
  const juiceAlone = { templateIds: [juice.id], plannedMin: 20 };
  const nextWeek = { from: "2026-03-16", to: "2026-03-22" };
  expect(await items(listRoutes, nextWeek)).toMatchObject([
    { visits: [{ templateIds: [coffee.id] }] },
    { visits: [juiceAlone] },
  ]);
  expect(await items(api.listSurplus)).toEqual([]);

  await call(api.deleteContract, { params: line, query: { takeOff: true } });
  expect(await items(listRoutes, nextWeek)).toMatchObject([{ visits: [juiceAlone] }]);
  expect(await items(listSchedules)).toMatchObject([{ weekday: 2, stops: [juiceAlone] }]);
});

test("a week is told of its unplanned share of monthly lines, the same with or without a brand", async () => {
  const { agency, promoter, coffee, juice, call, sign } = await setUp();
  const monthly = { times: 1, per: "month", startsOn: "2026-03-01" };
  const stores = await Promise.all(Array.from({ length: 8 }, () => agency.store()));
  for (const [place, { id }] of stores.entries())
    await sign(place < 5 ? coffee : juice, { ...monthly, storeId: id });
  const lacking = async (query = {}) =>
    sumOf(
      (await call(getUnplannedShares, { query: { ...WEEK, ...query } })).brands,
      (own) => own.missing,
    );
  expect((await call(getCoverageTotals, { query: WEEK })).missing).toBe(0);
  // By the 15th of 31 days, four of the eight have had their turn.
  expect(await lacking()).toBe(4);
  expect((await lacking({ brand: "Zenith" })) + (await lacking({ brand: "Café Aurora" }))).toBe(4);
  // Coverage counts a month in the week in which it ends.
  expect(await lacking({ from: "2026-03-30", to: "2026-03-31" })).toBe(0);

  await agency.route(promoter, { stores, templates: [coffee, juice] });
  expect(await lacking()).toBe(0);
});

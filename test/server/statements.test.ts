import { randomUUID } from "node:crypto";
import { updateCompany } from "@shelftrail/domain/api/company";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { getLooseEnds } from "@shelftrail/domain/api/months";
import {
  getBrandStatement,
  getPromoterStatement,
  listBrandStatements,
  listPromoterStatements,
  updateRates,
} from "@shelftrail/domain/api/statements";
import { updateTemplate } from "@shelftrail/domain/api/templates";
import { restoreTask, voidTask } from "@shelftrail/domain/api/visitsReview";
import { unzipSync } from "fflate";
import * as exportLimits from "@shelftrail/domain/api/exports";
import { afterAll, beforeEach, expect, test, vi } from "vitest";
import { midnightSweep } from "../../server/visits/sweep";
import { EVERY_STEP_TYPE } from "../support/agency";
import { phoneOn } from "../support/changes";
import { billingOffice, rowsOf } from "../support/month";
import { jpeg } from "../support/pictures";
import { startTestServer } from "../support/testServer";

vi.spyOn(exportLimits, "PHOTOS_PER_BOOK", "get").mockReturnValue(1);
afterAll(() => vi.restoreAllMocks());

const server = await startTestServer();
afterAll(server.stop);
let office, agency, admin, ana, aurora, store;
beforeEach(async () => {
  server.clock.set("2027-04-05T15:00:00Z");
  office = await billingOffice(server);
  ({ agency, admin } = office);
  ana = await agency.user("promoter", { name: "Ana Lima" });
  aurora = await office.brand("Aurora");
  store = await agency.store();
});

const brandsIn = async (month) =>
  (await admin.call(listBrandStatements, { query: { month } })).items;
const monthOf = (user, month) =>
  user.call(getPromoterStatement, { params: user, query: { month } });
const sellFrom22March = (terms = {}) =>
  office.sell(aurora, store, { startsOn: "2027-03-22", priceCents: 3500, ...terms });
async function workOn(...days) {
  const visits = [];
  for (const day of days) visits.push(await office.worked(ana, `2027-${day}`, store, [aurora]));
  return visits;
}

test("twice a week at 35.00: a third visit is extra, and a week is short in the month in which it ends", async () => {
  await sellFrom22March();
  const [first] = await workOn("03-22", "03-24", "03-26", "03-30");
  expect(await brandsIn("2027-03")).toMatchObject([
    { brand: "Aurora", billed: 3, extra: 1, short: 0, amountCents: 10_500 },
  ]);
  expect(await brandsIn("2027-04")).toMatchObject([{ billed: 0, short: 1, amountCents: 0 }]);
  await office.decide(voidTask, first, aurora);
  expect(await brandsIn("2027-03")).toMatchObject([{ billed: 3, extra: 0, voided: 1 }]);
});

test("a brand's statement gives only listed reasons, and a firm with no lines has no statement", async () => {
  const own = await agency.template({ steps: [] });
  for (const [day, reason] of [
    ["01", "Sem estoque"],
    ["02", "Out of stock"],
    ["03", "Busy with Boreal"],
  ])
    await office.worked(ana, `2027-03-${day}`, store, [aurora, own], (at) => [
      { type: "not_done", templateId: aurora.id, at, reason },
    ]);
  expect(await brandsIn("2027-03")).toMatchObject([{ brand: "Aurora", notDone: 3 }]);
  const query = { month: "2027-03", brandId: aurora.brandId };
  expect((await admin.call(getBrandStatement, { query })).reasons).toEqual([
    { reason: "Out of stock", count: 2 },
    { reason: null, count: 1 },
  ]);
});

test("a promoter's month counts km in the order worked, pays no voided visit, and says why", async () => {
  const [far, near] = await Promise.all(
    [0.09, 0.018].map((north) => agency.store({ lat: store.lat + north })),
  );
  await admin.call(updateRates, { params: agency, body: { visitCents: 1000, kmCents: 85 } });
  await admin.call(updateRates, { params: ana, body: { visitCents: 1800, startsOn: null } });
  const visits = [];
  for (const stop of [store, far, near])
    visits.push(await office.worked(ana, "2027-03-10", stop, [aurora]));
  await office.plan(ana, "2027-03-10", await agency.store({ lat: 0 }), [aurora]);
  await office.decide(voidTask, visits[1], aurora, "Old photo");
  // Saturday to Monday, of which Sunday is no work day.
  await agency.insert("absences", {
    promoterId: ana.id,
    startsOn: "2027-03-13",
    endsOn: "2027-03-15",
  });
  await agency.user("promoter");

  const totals = {
    days: 1,
    absentDays: 2,
    visitsDone: 3,
    visitsVoided: 1,
    minutesInStore: 90,
    km: 18.01,
    distanceBasis: "straight",
    amountCents: 2 * 1800 + 1531,
  };
  expect(
    (await ana.call(listPromoterStatements, { query: { month: "2027-03" } })).items,
  ).toMatchObject([totals]);
  expect(await monthOf(ana, "2027-03")).toMatchObject({
    ...totals,
    voidedTasks: [{ task: "Aurora shelf", note: "Old photo" }],
  });
});

test("work that arrives after the closing is billed and paid once, at that month's price and rate", async () => {
  await sellFrom22March({ endsOn: "2027-03-28" });
  await admin.call(updateRates, { params: agency, body: { visitCents: 1000 } });
  const [voided] = await workOn("03-22");
  await office.decide(voidTask, voided, aurora);
  const offline = await office.plan(ana, "2027-03-25", store, [aurora]);
  await expect(office.close("2027-04")).rejects.toThrow("month_not_over");
  await office.close("2027-03");
  const march = [await brandsIn("2027-03"), await monthOf(ana, "2027-03")];

  await admin.call(updateRates, { params: agency, body: { visitCents: 9900 } });
  await admin.call(updateCompany, { body: { currency: "EUR" } });
  await office.work(ana, offline);
  await office.decide(restoreTask, voided, aurora);
  expect([await brandsIn("2027-03"), await monthOf(ana, "2027-03")]).toEqual(march);
  const adjustments = { billed: 2, short: -2, voided: -1, amountCents: 7000 };
  expect(await brandsIn("2027-04")).toMatchObject([{ ...adjustments, adjustments }]);
  expect((await monthOf(ana, "2027-04")).adjustments).toMatchObject({
    visitsDone: 1,
    amountCents: 2000,
  });

  server.clock.set("2027-05-03T15:00:00Z");
  expect(await brandsIn("2027-05")).toEqual([]);
  await office.close("2027-04");
  expect(await brandsIn("2027-04")).toMatchObject([{ adjustments }]);
  expect([await brandsIn("2027-05"), (await monthOf(ana, "2027-05")).byDay]).toEqual([[], []]);
});

test("a new rate holds from today, or from its day, and earlier days keep theirs", async () => {
  const set = (of, body) => admin.call(updateRates, { params: of, body });
  const paid = async () => (await monthOf(ana, "2027-03")).byDay.map((day) => day.amountCents);
  await workOn("03-08", "03-15", "03-22");
  await set(agency, { visitCents: 1000 });
  expect(await set(agency, { visitCents: 1500 })).toMatchObject({ startsOn: agency.today() });
  await set(ana, { visitCents: 2000 });
  expect(await paid()).toEqual([1000, 1000, 1000]);

  await set(agency, { startsOn: "2027-03-08" });
  await set(agency, { startsOn: "2027-03-15" });
  await set(ana, { startsOn: "2027-03-22" });
  expect(await paid()).toEqual([1000, 1500, 2000]);
  const sheet = await admin.send("GET", "/statements/promoters.csv?month=2027-03");
  expect(rowsOf(sheet.body)).toMatchObject([
    {
      "Rate a visit (USD)": "10",
      "Rates later in the month": "2027-03-15: $15.00 a visit; 2027-03-22: $20.00 a visit",
      "Amount (USD)": "45",
    },
  ]);

  const offline = await office.plan(ana, "2027-03-16", store, [aurora]);
  await office.close("2027-03");
  expect(await set(agency, { visitCents: 9900, startsOn: null })).toMatchObject({ earlier: [] });
  await office.work(ana, offline);
  expect(await paid()).toEqual([1000, 1500, 2000]);
  expect((await monthOf(ana, "2027-04")).adjustments).toMatchObject({ amountCents: 1500 });
});

test("a month that was closed before rates had days pays late work at its own rates", async () => {
  const offline = await office.plan(ana, "2027-03-16", store, [aurora]);
  await office.close("2027-03");
  await server.sql("update closed_months set rates = $2 where company_id = $1", [
    agency.id,
    JSON.stringify([{ id: agency.id, visitCents: 700, kmCents: null }]),
  ]);
  await office.work(ana, offline);
  expect((await monthOf(ana, "2027-04")).adjustments).toMatchObject({ amountCents: 700 });
});

test("a closed day's km change only with its stops, and not with a pin that moved since", async () => {
  const next = await agency.store({ lat: store.lat + 0.09 });
  await admin.call(updateRates, { params: agency, body: { visitCents: 1000, kmCents: 100 } });
  await workOn("03-22");
  const second = await office.worked(ana, "2027-03-22", next, [aurora]);
  await office.close("2027-03");
  await server.sql("update stores set lat = lat + 1 where id = $1", [next.id]);
  await office.decide(voidTask, second, aurora);
  expect((await monthOf(ana, "2027-04")).adjustments).toMatchObject({ km: 0, amountCents: -1000 });
});

test("work that arrives during the closing is in one month or the next", async () => {
  await office.sell(aurora, store, {
    startsOn: "2027-03-01",
    times: 31,
    per: "month",
    priceCents: 100,
  });
  const visits = [];
  for (let day = 10; day < 22; day += 1) {
    const promoter = await agency.user("promoter");
    visits.push([promoter, await office.plan(promoter, `2027-03-${day}`, store, [aurora])]);
  }
  await Promise.all(
    visits.flatMap((sent, turn) => [
      office.work(...sent),
      turn % 4 === 3 && office.close("2027-03"),
    ]),
  );
  const billed = [...(await brandsIn("2027-03")), ...(await brandsIn("2027-04"))].map(
    (month) => month.billed,
  );
  expect(billed.reduce((a, b) => a + b)).toBe(12);
});

test("past work that is moved to another brand adjusts both", async () => {
  await workOn("03-22");
  await office.close("2027-03");
  await admin.call(updateTemplate, {
    params: aurora,
    body: { brand: "Boreal", rebrandPastWork: true },
  });
  expect(await brandsIn("2027-03")).toMatchObject([{ brand: "Aurora", extra: 1 }]);
  expect(await brandsIn("2027-04")).toMatchObject([
    { brand: "Aurora", extra: -1 },
    { brand: "Boreal", extra: 1 },
  ]);
});

test("before closing, the office is told what is unreviewed and which phones may hold work", async () => {
  const phone = phoneOn(server.clock);
  const lastHeard = (name, lastContactAt) => agency.user("promoter", { name, lastContactAt });
  const [silent, inTouch] = [
    await lastHeard("Bia", "2027-03-31T11:00:00Z"),
    await lastHeard("Caio", "2027-04-02T11:00:00Z"),
  ];
  for (const promoter of [silent, inTouch])
    await office.plan(promoter, "2027-03-31", store, [aurora]);
  const shelf = await agency.template({
    steps: EVERY_STEP_TYPE.filter(({ type }) => type === "photo"),
  });
  const visit = await office.plan(ana, "2027-03-30", await agency.store({ lat: -23 }), [shelf]);
  await office.work(ana, visit, () => [
    phone.answer(visit, shelf, "shelf", [randomUUID(), randomUUID()]),
  ]);
  await server.runJob(midnightSweep);

  expect(await admin.call(getLooseEnds, { params: { month: "2027-03" } })).toMatchObject({
    unreviewed: 1,
    phones: [
      { promoterName: "Ana Lima", missingPhotos: 2, unheardStops: 0 },
      { promoterName: "Bia", missingPhotos: 0, unheardStops: 1 },
    ],
  });
});

test("one download holds every brand's statement, sheets and book", async () => {
  await office.worked(ana, "2027-03-22", store, [aurora, await office.brand("../Pão & Cia")]);
  const files = unzipSync((await admin.send("GET", "/months/2027-03/everything.zip")).body);
  const ofBrand = (folder, name) => [
    `${folder}/Statement_${name}_2027-03.pdf`,
    ...["Statement", "Visits", "Tasks", "Answers", "Products"].map(
      (sheet) => `${folder}/${sheet}_${name}_2027-03.xlsx`,
    ),
    `${folder}/Photo-book_${name}_2027-03-01_2027-03-31.pdf`,
  ];
  expect(Object.keys(files)).toEqual([
    "Promoters_2027-03.xlsx",
    "Visits_2027-03.xlsx",
    ...ofBrand("01_Pão-Cia", "Pão-Cia"),
    ...ofBrand("02_Aurora", "Aurora"),
  ]);
  const sheet = unzipSync(files["02_Aurora/Tasks_Aurora_2027-03.xlsx"]);
  const text = Object.values(sheet)
    .map((part) => Buffer.from(part).toString())
    .join();
  expect([text.includes("Aurora shelf"), text.includes("Pão")]).toEqual([true, false]);
});

test("a month with more photos than a book holds gets several books", async () => {
  const phone = phoneOn(server.clock);
  const shelf = await agency.template({
    steps: EVERY_STEP_TYPE.filter(({ type }) => type === "photo"),
  });
  for (const date of ["2027-03-16", "2027-03-17"]) {
    const visit = await office.plan(ana, date, store, [shelf]);
    const photo = await ana.upload(uploadMedia, await jpeg());
    await office.work(ana, visit, () => [phone.answer(visit, shelf, "shelf", [photo.id])]);
  }
  const files = unzipSync((await admin.send("GET", "/months/2027-03/everything.zip")).body);
  expect(Object.keys(files).filter((name) => name.endsWith(".pdf"))).toEqual([
    "Photo-book_2027-03-01_2027-03-16.pdf",
    "Photo-book_2027-03-17_2027-03-31.pdf",
  ]);
});

import { randomUUID } from "node:crypto";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { instantIn, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { afterAll, expect, test } from "vitest";
import { midnightSweep } from "../../server/visits/sweep";
import { phoneOn } from "../support/changes";
import { jpeg } from "../support/pictures";
import { startTestServer } from "../support/testServer";

// One agency's last week of March 2026 and the days after it. Each test goes on from the one before.

const server = await startTestServer({ now: "2026-03-23T10:00:00.000Z" });
afterAll(server.stop);

const [MON, TUE, WED, THU, FRI] = [23, 24, 25, 26, 27].map((day) => `2026-03-${day}`);
const WEEK = `from=${MON}&to=2026-03-29`;
const STEPS = [
  { id: "shelf", label: "Shelf", type: "photo", required: true },
  { id: "items", label: "Items", type: "products", required: true, fields: ["present", "price"] },
];

const agency = await server.agency();
const phone = phoneOn(server.clock);

async function ask(call, body = undefined, caller = agency.admin) {
  const reply = await caller.send(...call.split(" "), body);
  expect(reply.status, `${call}: ${JSON.stringify(reply.body)}`).toBeLessThan(300);
  return reply.body;
}

async function reach(date, time = "08:00") {
  server.clock.set(instantIn(agency.timezone, date, time));
  await server.runJob(midnightSweep);
}

const ana = await agency.user("promoter", { name: "Ana Souza" });
const bruno = await agency.user("promoter", { name: "Bruno Lima" });
const store = await agency.store({ name: "Mercado Sol", address: "" });

async function client(brand, times, priceCents) {
  const template = await agency.template({ name: `${brand} shelf`, brand, steps: STEPS });
  const line = {
    templateId: template.id,
    storeId: store.id,
    per: "week",
    plannedMin: 20,
    startsOn: MON,
  };
  await ask("POST /contracts", { ...line, times, priceCents });
  const product = await ask("POST /products", { name: `${brand} 500 g`, brand });
  return { ...template, product, link: await ask(`POST /brands/${template.brandId}/links`, {}) };
}
const serra = await client("Serra", 4, 3500);
const brisa = await client("Brisa", 2, 2000);
await ask(`PATCH /rates/${agency.id}`, { visitCents: 1000 });

async function plan(date, ...templates) {
  const stops = [{ storeId: store.id, templateIds: templates.map(({ id }) => id), plannedMin: 40 }];
  const { id } = await ask("POST /routes", { promoterId: ana.id, date, stops });
  return (await ask(`POST /routes/${id}/publish`, {})).visits[0];
}
const monday = await plan(MON, serra, brisa);
const tuesday = await plan(TUE, serra);
const wednesday = await plan(WED, serra, brisa);
const friday = await plan(FRI, serra);

async function work(promoter, visit, template, priceCents) {
  const bytes = Buffer.concat([await jpeg(), Buffer.from(randomUUID())]);
  const photo = await promoter.upload(uploadMedia, bytes);
  server.clock.advance(20 * MINUTE_MS);
  return [
    phone.answer(visit, template, "shelf", [photo.id]),
    phone.observe(visit, template, "items", template.product, { present: true, priceCents }),
  ];
}

const wholeVisit = async (promoter, visit, template, priceCents, checkIn = {}) => [
  phone.checkIn(visit, checkIn),
  ...(await work(promoter, visit, template, priceCents)),
  phone.checkOut(visit),
];

const pathOf = (url) => new URL(url).pathname;

async function feedOf({ link }, name) {
  const text = String(await ask(`GET ${pathOf(link.feeds[name])}`, undefined, server.nobody));
  const [titles, ...rows] = text
    .trim()
    .split("\r\n")
    .map((line) => line.split(","));
  return rows.map((cells) => Object.fromEntries(titles.map((title, i) => [title, cells[i]])));
}

/** A brand's March, once coverage, history and its client's feed are seen to agree with the statement. */
async function marchOf(template) {
  const { brand } = template;
  const { items } = await ask("GET /statements/brands?month=2026-03");
  const { billed, extra, short, amountCents } = items.find((item) => item.brand === brand);
  const [coverage] = (await ask(`GET /coverage?${WEEK}&brand=${brand}`)).items;
  const history = await ask(`GET /visits/totals?${WEEK}&brand=${brand}`);
  const fed = (await feedOf(template, "visits")).filter(({ outcome }) => outcome === "done");
  expect([coverage.delivered, history.done, fed.length]).toEqual(Array(3).fill(billed + extra));
  expect(coverage.short).toBe(short);
  return { billed, extra, short, amountCents };
}

async function payOf(promoter, month) {
  const [own] = (await ask(`GET /statements/promoters?month=${month}`, undefined, promoter)).items;
  return [own.visitsDone, own.minutesInStore, own.amountCents];
}

const priceJumps = async () =>
  (await ask(`GET /findings?${WEEK}&brand=Serra`)).items.map((found) => [
    found.date,
    found.lastPriceCents,
  ]);

test("one brand's task is billed while the other's cannot be done", async () => {
  await reach(MON);
  const excuse = phone.notDone(monday, brisa, {
    reason: "Brisa's driver is late",
    note: "Ask Rita",
  });
  await phone.send(ana, ...(await wholeVisit(ana, monday, serra, 1000)).toSpliced(1, 0, excuse));
  expect(await marchOf(serra)).toEqual({ billed: 1, extra: 0, short: 0, amountCents: 3500 });
  expect(await marchOf(brisa)).toEqual({ billed: 0, extra: 0, short: 0, amountCents: 0 });
});

test("a no-show who had only lost her signal is paid, and her cover stays home", async () => {
  await reach(TUE);
  const offline = await wholeVisit(ana, tuesday, serra, 1500);
  await ask("POST /absences", { promoterId: ana.id, coverId: bruno.id, from: TUE, to: TUE });
  await phone.send(ana, ...offline);
  await server.jobsDone();

  expect(await ask("GET /today", undefined, bruno)).toMatchObject({
    routes: [],
    withdrawn: [{ date: TUE }],
  });
  expect(await marchOf(serra)).toMatchObject({ billed: 2 });
  expect(await ask(`GET /statements/promoters/${ana.id}?month=2026-03`)).toMatchObject({
    days: 2,
    absentDays: 0,
  });
  expect(await priceJumps()).toEqual([[TUE, 1000]]);
});

test("of a stop that was handed on half done, the cover does only the other half", async () => {
  await reach(WED);
  const offline = [
    phone.checkIn(wednesday),
    ...(await work(ana, wednesday, serra, 1500)),
    phone.skip(wednesday),
  ];
  await ask("POST /absences", { promoterId: ana.id, coverId: bruno.id, from: WED, to: WED });
  await phone.send(ana, ...offline);
  await server.jobsDone();

  const [copy] = (await ask("GET /today", undefined, bruno)).routes[0].visits;
  expect(copy.templateIds).toEqual([brisa.id]);
  await phone.send(bruno, ...(await wholeVisit(bruno, copy, brisa, 800)));
  expect([await marchOf(serra), await marchOf(brisa)]).toMatchObject([
    { billed: 3 },
    { billed: 1 },
  ]);
});

test("an unplanned visit counts towards the contract, and a void takes a task out of everything", async () => {
  await reach(THU);
  const adding = { storeId: store.id, templateIds: [serra.id] };
  await phone.send(ana, ...(await wholeVisit(ana, { id: randomUUID() }, serra, 1500, adding)));
  expect(await marchOf(serra)).toEqual({ billed: 4, extra: 0, short: 0, amountCents: 14_000 });

  await ask(`POST /visits/${tuesday.id}/tasks/${serra.id}/void`, { note: "Another store's shelf" });
  expect(await marchOf(serra)).toMatchObject({ billed: 3 });
  expect(await priceJumps()).toEqual([[WED, 1000]]);
  expect((await feedOf(serra, "products")).map(({ date }) => date)).toEqual([MON, WED, THU]);
});

test("work that the office accepts after the month closed is billed and paid once, in the next", async () => {
  await reach(FRI);
  await phone.send(ana, phone.skip(friday), ...(await wholeVisit(ana, friday, serra, 1500)));
  await reach("2026-04-02");
  const march = { billed: 3, extra: 0, short: 1, amountCents: 10_500 };
  expect(await marchOf(serra)).toEqual(march);
  expect(await payOf(ana, "2026-03")).toEqual([3, 60, 2000]);
  expect(await ask("GET /months/2026-03/loose-ends")).toMatchObject({ refusedChanges: 1 });
  const doneOnFriday = async () =>
    (await ask("GET /dashboard/trend")).days.find(({ date }) => date === FRI).done;
  expect(await doneOnFriday()).toBe(0);
  await ask("POST /months/2026-03/close", {});

  await ask(`POST /visits/${friday.id}/second-record/accept`, {});
  await ask(`POST /visits/${monday.id}/minutes`, { minutes: 35, note: "Waited at the dock" });
  const serraIn = async (month) =>
    (await ask(`GET /statements/brands?month=${month}`)).items.find(
      ({ brand }) => brand === "Serra",
    );
  expect(await serraIn("2026-03")).toMatchObject(march);
  expect(await serraIn("2026-04")).toMatchObject({ billed: 1, short: -1, amountCents: 3500 });
  expect([await payOf(ana, "2026-03"), await payOf(ana, "2026-04")]).toEqual([
    [3, 60, 2000],
    [1, 35, 1000],
  ]);
  expect(await doneOnFriday()).toBe(1);

  const [stored] = await server.sql(
    "select count(*) as visits, sum(minutes_in_store) as minutes from visits where promoter_id = $1 and status = 'done'",
    [ana.id],
  );
  expect(stored).toEqual({ visits: 4, minutes: 95 });
});

test("through all of it, a client's link shows nothing of the other brand, the notes or the surnames", async () => {
  const page = pathOf(serra.link.url);
  const paths = [
    ...["delivery", "findings", "photos"].map(
      (tab) => `${page}?tab=${tab}&${WEEK}&storeId=${store.id}`,
    ),
    ...Object.values(serra.link.feeds).map(pathOf),
  ];
  for (const path of paths) {
    const shown = String(await ask(`GET ${path}`, undefined, server.nobody));
    expect(shown).toContain("Mercado Sol");
    expect(shown).not.toMatch(/Brisa|Rita|Souza|Lima|dock|Another store/);
  }
});

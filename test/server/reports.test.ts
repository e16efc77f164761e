import { randomUUID } from "node:crypto";
import { getDashboard, getTrend } from "@shelftrail/domain/api/dashboard";
import { closeException, listExceptions } from "@shelftrail/domain/api/exceptions";
import { getVisit, listPhotos, listVisits } from "@shelftrail/domain/api/history";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { updateTemplate } from "@shelftrail/domain/api/templates";
import readExcelFile from "read-excel-file/node";
import { afterAll, describe, expect, test } from "vitest";
import { midnightSweep } from "../../server/visits/sweep";
import { phoneOn } from "../support/changes";
import { jpeg } from "../support/pictures";
import { bookPages, csvRows, everyPage, reportFile } from "../support/reports";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const phone = phoneOn(server.clock);
const idsOf = (rows) => rows.map(({ id }) => id);
const cancel = (...visits) =>
  server.sql("update visits set cancelled = true where id = any ($1)", [idsOf(visits)]);

test("history holds published visits, and a cancelled one once it was worked", async () => {
  const agency = await server.agency();
  const [zeca, erica] = await Promise.all(
    ["Zeca", "Érica"].map((name) => agency.user("promoter", { name })),
  );
  const store = await agency.store({ chain: "Boa Praça" });
  const [worked, dropped, kept] = (await agency.route(zeca, { stores: 3 })).visits;
  const [hers] = (await agency.route(erica, { stores: [store] })).visits;
  const [past] = (await agency.route(erica, { date: "2026-03-02" })).visits;
  const [draft] = (await agency.route(zeca, { date: "2026-03-12", status: "draft" })).visits;
  await cancel(worked, dropped);
  await phone.send(zeca, phone.skip(worked));

  const found = async (query, user = agency.admin) =>
    idsOf(await everyPage(user, listVisits, query));
  expect(await found({})).toEqual(idsOf([hers, worked, kept, past]));
  expect(await found({ from: "2026-03-01", to: "2026-03-10" })).toEqual([past.id]);
  expect(await found({ status: "skipped" })).toEqual([worked.id]);
  expect(await found({ chain: "Boa Praça" })).toEqual([hers.id]);
  expect(await found({ storeId: store.id })).toEqual([hers.id]);
  expect(await found({}, erica)).toEqual(idsOf([hers, past]));
  expect(await found({ promoterId: zeca.id }, erica)).toEqual([]);
  expect((await zeca.send("GET", `/visits/${draft.id}`)).status).toBe(404);
  expect((await zeca.call(getVisit, { params: worked })).exceptions).toEqual([]);
});

describe("a company with a large chain and thousands of photos", async () => {
  const agency = await server.agency();
  const promoter = await agency.user("promoter");
  const stores = [await agency.store(), await agency.store({ chain: "Garoa" })];
  const template = await agency.template();
  const { visits } = await agency.route(promoter, {
    stores: [...stores, ...stores],
    templates: [template],
  });
  const photos = [];
  for (const visit of visits.slice(2)) {
    const photo = await promoter.upload(uploadMedia, await jpeg());
    await phone.send(promoter, phone.answer(visit, template, "shelf", [photo.id]));
    photos.push({ url: photo.url });
  }
  await server.sql(
    `insert into stores (company_id, name, chain, address, lat, lon)
     select $1, 'Garoa ' || n, 'Garoa', '', 0, 0 from generate_series(1, 200) n`,
    [agency.id],
  );
  await server.sql(
    `insert into answers select company_id, visit_id, template_id, id, client_id, answered_at, template_version,
       position, 'unsent' || n, label, type, jsonb_build_array(gen_random_uuid())
     from answers, generate_series(1, 1000) n where company_id = $1`,
    [agency.id],
  );

  test("its history and gallery are filtered like a small one's", async () => {
    const chain = { chain: "Garoa" };
    expect(idsOf(await everyPage(agency.admin, listVisits, chain))).toEqual(
      idsOf([visits[1], visits[3]]),
    );
    expect(await agency.admin.call(listPhotos, { query: { limit: 2 } })).toMatchObject({
      items: photos,
      nextCursor: null,
    });
    expect(await everyPage(agency.admin, listPhotos, chain)).toMatchObject([photos[1]]);
  });

  test("a photo book marks the gap of a lost file, and the log names it", async () => {
    await server.loseFile(photos[0].url);
    const pages = await bookPages(agency.admin);
    expect(pages[2].match(/its file cannot be read/g)).toHaveLength(1);
    expect(pages[2].match(/Shelf photo/g)).toHaveLength(2);
    expect(server.logLines.findLast((line) => line.includes("gap"))).toContain(
      photos[0].url.slice(-36),
    );
  });
});

describe("the Dashboard", async () => {
  const agency = await server.agency();
  const boss = await agency.user("supervisor", { name: "Marta" });
  const ana = await agency.user("promoter", { name: "Ana", supervisorId: boss.id });
  const bia = await agency.user("promoter", { name: "Bia" });
  const template = await agency.template();
  const { visits, stores } = await agency.route(ana, { stores: 5 });
  await agency.route(bia);
  const past = await agency.route(bia, { date: "2026-03-03", stores: 3 });
  await cancel(visits[4]);
  await server.runJob(midnightSweep);
  await phone.send(
    ana,
    phone.checkIn(visits[0], { at: "2026-03-11T12:30:00Z" }),
    phone.checkOut(visits[0]),
    phone.skip(visits[1]),
  );
  await phone.send(ana, phone.checkIn(visits[2], { lat: -23.565 }));
  const board = (query = {}) => boss.call(getDashboard, { query });

  test("counts each promoter's day, for a team or everyone and for any date", async () => {
    const { routes, checkIns, exceptions } = await board();
    expect(routes).toMatchObject([
      {
        promoterName: "Ana",
        done: 1,
        skipped: 1,
        inProgress: 1,
        pending: 1,
        missed: 0,
        atStoreName: stores[2].name,
        lastContactAt: expect.any(String),
      },
      { promoterName: "Bia", pending: 1, lastContactAt: null },
    ]);
    expect(checkIns.map((point) => point.outsideRadius)).toEqual([true, false]);
    expect(exceptions).toMatchObject([
      { kind: "outside_radius", visitId: visits[2].id, checkInDistM: 400 },
      { kind: "skipped", skipReason: "Store closed", storeAddress: "Avenida Paulista, 1578" },
    ]);
    expect((await board({ supervisorId: boss.id })).routes).toHaveLength(1);
    expect((await board({ supervisorId: agency.admin.id })).exceptions).toEqual([]);
    expect(await board({ date: "2026-03-03" })).toMatchObject({
      routes: [{ missed: 3 }],
      exceptions,
      openExceptions: 2,
    });
  });

  test("a day that was counted is counted again after late work or another plan", async () => {
    const tally = async (query = {}) =>
      (await boss.call(getTrend, { query })).days.find(({ date }) => date === past.date);
    expect(await tally()).toMatchObject({ planned: 3, done: 0 });
    await phone.send(bia, phone.checkIn(past.visits[0]), phone.checkOut(past.visits[0]));
    expect(await tally()).toMatchObject({ planned: 3, done: 1 });
    await cancel(past.visits[1]);
    expect(await tally()).toMatchObject({ planned: 2, done: 1 });
    const added = await agency.route(ana, { date: past.date });
    expect(await tally()).toMatchObject({ planned: 3, done: 1 });
    expect(await tally({ supervisorId: boss.id })).toMatchObject({ planned: 1, done: 0 });
    await server.sql("update routes set status = 'draft' where id = $1", [added.id]);
    expect(await tally()).toMatchObject({ planned: 2, done: 1 });
  });

  test("a closed exception keeps its note and who closed it", async () => {
    const open = await everyPage(boss, listExceptions);
    expect(open).toEqual((await board()).exceptions);
    const closed = await boss.call(closeException, {
      params: open[0],
      body: { note: "Called her" },
    });
    expect(closed).toMatchObject({ note: "Called her", closedBy: boss.id, closedByName: "Marta" });
    await expect(agency.admin.call(closeException, { params: open[0] })).rejects.toThrow("409");
    expect(await everyPage(boss, listExceptions, { closed: true })).toEqual([closed]);
    expect((await board()).exceptions).toEqual(open.slice(1));
  });

  test("a refused change shows what was entered, however little of it can be read", async () => {
    await phone.send(ana, phone.answer(visits[2], template, "price", -12.9));
    await phone.send(ana, 7);
    const refused = await everyPage(boss, listExceptions, { kind: "refused_change" });
    expect(refused).toMatchObject([
      { visitId: null, refused: { type: null, value: null } },
      {
        refused: {
          type: "answer",
          stepLabel: "Shelf price",
          value: -12.9,
          refusal: expect.stringMatching(/\w+/),
        },
      },
    ]);
  });
});

describe("proof for a brand", async () => {
  const agency = await server.agency();
  const { admin } = agency;
  const promoter = await agency.user("promoter", { name: "João Conceição" });
  const step = (id, type, label) => ({ id, type, label, required: false });
  const aurora = await agency.template({
    name: "Gôndola",
    brand: "Café Aurora",
    steps: [
      step("ours", "number", "Preço"),
      step("theirs", "number", "Preço"),
      step("note", "text", "Nota"),
      step("shelf", "photo", "Foto da gôndola"),
    ],
  });
  const zenith = await agency.template({ name: "Zenith audit", brand: "Zenith" });
  const stores = [await agency.store({ name: "Empório Łódź" }), await agency.store()];
  const [visit, second] = (await agency.route(promoter, { stores, templates: [aurora, zenith] }))
    .visits;
  const [ours, theirs, later] = await Promise.all(
    [1, 2, 3].map(async () => promoter.upload(uploadMedia, await jpeg())),
  );
  await server.sql("update users set status = 'inactive', deactivated_at = $2 where id = $1", [
    promoter.id,
    server.clock.now(),
  ]);
  await phone.send(
    promoter,
    phone.checkIn(visit, { at: "2026-03-11T12:05:00Z" }),
    phone.answer(visit, aurora, "ours", 12.9),
    phone.answer(visit, aurora, "theirs", 0),
    phone.answer(visit, aurora, "note", "=1+1"),
    phone.answer(visit, aurora, "shelf", [ours.id, randomUUID()]),
    phone.answer(visit, zenith, "tidy", true),
    phone.answer(visit, zenith, "price", 777),
    phone.answer(visit, zenith, "shelf", [theirs.id]),
    phone.checkOut(visit, { at: "2026-03-11T12:47:00Z" }),
    phone.answer(second, zenith, "shelf", [later.id]),
  );
  await admin.call(updateTemplate, { params: aurora, body: { steps: aurora.steps.slice(2) } });

  const ofAurora = { brand: "cafe aurora" };
  const download = (file) => reportFile(admin, file, ofAurora);
  const csv = (name, query = ofAurora, language = "en") => csvRows(admin, name, query, language);
  async function xlsx(file) {
    const [
      {
        data: [titles, ...rows],
      },
    ] = await readExcelFile(await download(file));
    return rows.map((row) => Object.fromEntries(titles.map((title, i) => [title, row[i]])));
  }
  const gallery = async (query) =>
    (await everyPage(admin, listPhotos, query)).map(({ url }) => url);

  test("visits export planned against done, in the company's zone", async () => {
    expect(await xlsx("visits.xlsx")).toMatchObject([
      {
        Promoter: "João Conceição",
        "Check-in": new Date("2026-03-11T09:05Z"),
        "Planned minutes": 30,
        "Minutes in store": 42,
        "Distance (m)": 0,
        "Photos taken": 2,
        "Photos received": 1,
        Templates: "Gôndola",
        Flags: "After access ended",
      },
      { Status: "Pending", "Photos taken": 0 },
    ]);
    expect(await csv("visits", { status: "done" }, "pt")).toMatchObject([
      { Status: "Concluída", "Check-out": "2026-03-11 09:47", Ocorrências: "Após o fim do acesso" },
    ]);
  });

  test.each([
    [
      "visits",
      "Stop,Planned arrival,Check-in,Check-out,Planned minutes,Minutes in store,Distance (m),Accuracy (m),Photos taken,Photos received,Templates,Address,Skip reason",
    ],
    ["answers", "Brand,Template,Step no.,Step,Answer,Answered at,Photo links,Version,Step ID"],
  ])("the released columns of %s keep their places", async (name, own) => {
    expect(String(await reportFile(admin, `${name}.csv`))).toContain(
      `\ufeffDate,Promoter,Store code,Store,Chain,Status,${own},Flags,Visit ID`,
    );
  });

  test("answers keep deleted steps and namesakes apart, and hold no other brand's", async () => {
    expect(await xlsx("answers.xlsx")).toMatchObject([
      { Step: "Preço", "Step ID": "ours", Answer: 12.9, Flags: "After access ended" },
      { Step: "Preço", "Step ID": "theirs", Answer: 0 },
      { Answer: "=1+1" },
      { "Photo links": server.url + ours.url },
    ]);
    expect((await csv("answers")).map((row) => row.Answer)).toEqual(["12.9", "0", "'=1+1", "2"]);
    expect(await csv("answers", {})).toHaveLength(8);
    expect(await csv("answers", { brand: "Nobody" })).toEqual([]);
  });

  test("the photo book has a cover, a summary and captions, and no other brand", async () => {
    const pages = await bookPages(admin, ofAurora);
    expect(pages).toEqual([
      expect.stringMatching(/Café Aurora.*Vitrine Trade/),
      expect.stringMatching(/50%\s+Completion.*1\s+Photos/),
      expect.stringMatching(
        /Empório Łódź Avenida Paulista, 1578 Time unknown · João Conceição.*After access ended · Foto da gôndola/,
      ),
    ]);
    expect(pages.join()).not.toMatch(/Zenith|Shelf photo/);
  });

  test("the gallery pages through received photos", async () => {
    expect((await admin.call(listPhotos, { query: {} })).items[0]).toMatchObject({
      storeName: "Empório Łódź",
      storeAddress: "Avenida Paulista, 1578",
    });
    expect((await gallery({ limit: 1 })).sort()).toEqual([ours.url, theirs.url, later.url].sort());
    expect(await gallery({ brand: "Café Aurora" })).toEqual([ours.url]);
  });

  test("past work follows a corrected brand, and stays behind when a template passes to another", async () => {
    await admin.call(updateTemplate, {
      params: zenith,
      body: { brand: "Zênite", rebrandPastWork: true },
    });
    await admin.call(updateTemplate, { params: zenith, body: { brand: "Café Aurora" } });
    expect(await gallery({ brand: "Zênite" })).toEqual([theirs.url, later.url]);
    expect(await gallery({ brand: "Café Aurora" })).toEqual([ours.url]);
    expect(await gallery({ brand: "Zenith" })).toEqual([]);
  });

  test("a template that goes back and forth shows neither brand the other's name or answers", async () => {
    const { admin: office, ...company } = await server.agency();
    const params = await company.template({ brand: "Sol" });
    for (const brand of ["Sol", "Lua", "Sol", "Lua"]) {
      const template = await office.call(updateTemplate, {
        params,
        body: { brand, name: `${brand} audit` },
      });
      const promoter = await company.user("promoter");
      const { visits } = await company.route(promoter, { templates: [template] });
      await phone.send(promoter, phone.answer(visits[0], template, "notes", `For ${brand}`));
    }
    const csv = async (name) =>
      String((await office.send("GET", `/reports/${name}.csv?brand=Sol`)).body);
    expect((await csv("answers")).match(/For \w+|Lua/g)).toEqual(["For Sol", "For Sol"]);
    expect(await csv("visits")).not.toContain("Lua");
  });
});

import { setTimeout as sleep } from "node:timers/promises";
import { getVisit, getVisitTotals, listPhotos, listVisits } from "@shelftrail/domain/api/history";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { getAnswerSummary } from "@shelftrail/domain/api/summaries";
import { correctMinutes, hidePhoto, voidTask } from "@shelftrail/domain/api/visitsReview";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { afterAll, describe, expect, test, vi } from "vitest";
import { phoneOn } from "../support/changes";
import { jpeg } from "../support/pictures";
import { bookPages, csvRows, everyPage, reportFile } from "../support/reports";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const phone = phoneOn(server.clock);
const step = (id, type, more = {}) => ({ id, type, label: id, required: false, ...more });
const arrive = (visit) => phone.checkIn(visit, { at: `${visit.date}T12:00:00Z` });
const leave = (visit) => phone.checkOut(visit, { at: `${visit.date}T12:30:00Z` });
const shoot = async (promoter, fields = {}) => promoter.upload(uploadMedia, await jpeg(), fields);

test("minutes that are unknown are in no total, and the phone, the screen, the sheet and the book agree", async () => {
  const { admin, ...agency } = await server.agency();
  const ana = await agency.user("promoter");
  const visits = [];
  for (const day of ["02-28", "03-01", "03-03", "03-05", "03-07"])
    visits.push(...(await agency.route(ana, { date: `2026-${day}` })).visits);
  const [february, measured, forgotten, stated, corrected] = visits;
  await phone.send(
    ana,
    ...[february, measured].flatMap((visit) => [arrive(visit), leave(visit)]),
    arrive(forgotten),
    phone.checkOut(forgotten, { at: "2026-03-04T11:00:00Z" }),
    arrive(stated),
    phone.checkOut(stated, { at: "2026-03-06T11:00:00Z", leftAt: "2026-03-05T12:45:00Z" }),
    arrive(corrected),
    leave(corrected),
  );
  await admin.call(correctMinutes, { params: corrected, body: { minutes: 15, note: "Lunch" } });

  const query = { from: "2026-03-01", to: "2026-03-31" };
  const totals = await admin.call(getVisitTotals, { query });
  expect(totals).toMatchObject({ done: 4, minutesInStore: 90, unknownTimes: 1, statedTimes: 1 });
  expect(await ana.call(getVisitTotals, { query })).toEqual(totals);
  expect(sumOf(await everyPage(ana, listVisits, query), (visit) => visit.minutesInStore)).toBe(90);
  const sheet = await csvRows(admin, "visits", query);
  expect(sheet.map((row) => [row["Minutes in store"], row["About the minutes"]])).toEqual([
    ["30", ""],
    ["", "Unknown"],
    ["45", "Stated by the promoter"],
    ["15", "Corrected by the office"],
  ]);
  expect((await bookPages(admin, query))[1]).toMatch(
    /1.5 Hours in store.*left out of the hours: 1\..*stated later: 1\./,
  );
  const bia = await agency.user("promoter");
  expect(await bia.call(getVisitTotals, { query: { promoterId: ana.id } })).toMatchObject({
    visits: 0,
  });
});

describe("a stop that serves two brands", async () => {
  const { admin, ...agency } = await server.agency();
  const ana = await agency.user("promoter");
  const steps = [step("tidy", "checkbox", { required: true }), step("shelf", "photo")];
  const sol = await agency.template({ name: "Sol audit", brand: "Sol", steps });
  const lua = await agency.template({ name: "Lua audit", brand: "Lua", steps });
  const stores = await Promise.all(
    ["Rua Augusta, 9", "Rua Bela, 20", ""].map((address, i) =>
      agency.store({ name: "Garoa", address, code: `L${i}` }),
    ),
  );
  const [halfDone, voided, skipped] = (await agency.route(ana, { stores, templates: [sol, lua] }))
    .visits;
  const photos = [
    await shoot(ana, { takenAt: "2026-03-11T12:05:00Z", source: "camera" }),
    await shoot(ana, { takenAt: "2026-03-11T11:21:00Z", source: "gallery" }),
    await shoot(ana),
    await shoot(ana),
    await shoot(ana),
  ];
  const ids = photos.map(({ id }) => id);
  await phone.send(
    ana,
    arrive(halfDone),
    phone.answer(halfDone, sol, "tidy", true),
    phone.answer(halfDone, sol, "shelf", ids.slice(0, 4)),
    { ...phone.skip(halfDone, "Out of stock"), note: "SECRET" },
    arrive(voided),
    phone.answer(voided, sol, "tidy", true),
    phone.answer(voided, sol, "shelf", [ids[4]]),
    phone.answer(voided, lua, "tidy", true),
    leave(voided),
    phone.skip(skipped, "The manager wants only LUÁ here"),
  );
  const body = { note: "SECRET" };
  await admin.call(hidePhoto, { params: { id: halfDone.id, mediaId: ids[3] }, body });
  await admin.call(voidTask, { params: { id: voided.id, templateId: sol.id }, body });
  const column = async (name, title, query = {}) =>
    (await csvRows(admin, name, query)).map((row) => row[title]);

  test("tells each brand how its own task ended", async () => {
    expect(await column("visits", "Status", { brand: "Sol" })).toEqual([
      "Done",
      "Not done",
      "Not done",
    ]);
    expect(await column("visits", "Skip reason", { brand: "Sol" })).toEqual(["", "", ""]);
    expect(await column("tasks", "Outcome", { brand: "Sol" })).toEqual([
      "Done",
      "Voided",
      "Not done",
    ]);
    expect(await column("tasks", "Reason", { brand: "Lua" })).toEqual([
      "Out of stock",
      "",
      "The manager wants only LUÁ here",
    ]);
    expect(await column("visits", "Status")).toEqual(["Skipped", "Done", "Skipped"]);
    expect(await everyPage(admin, listVisits, { brand: "sol", status: "done" })).toMatchObject([
      { id: halfDone.id },
    ]);
    expect(await admin.call(getVisitTotals, { query: { brand: "Sol" } })).toMatchObject({
      done: 1,
      skipped: 2,
    });
  });

  test("shows a brand no other brand, internal note, hidden photo or voided work", async () => {
    const query = { brand: "Sol" };
    const files = await Promise.all(
      ["visits", "tasks", "answers", "products"].map((name) =>
        reportFile(admin, `${name}.csv`, query),
      ),
    );
    const pages = await bookPages(admin, query);
    const forClient = [...files, ...pages].join();
    const lists = [
      await everyPage(admin, listVisits, query),
      await everyPage(admin, listPhotos, query),
    ];
    expect(forClient + JSON.stringify(lists)).not.toMatch(
      new RegExp(`\\blu[aá]|SECRET|${lua.id}`, "i"),
    );
    expect(forClient).not.toMatch(new RegExp(`Skipped|${ids[3]}|${ids[4]}`));
    expect(pages[1]).toContain("3 Photos");
    expect(await column("visits", "Photos received", query)).toEqual(["3", "0", "0"]);
    expect(await column("visits", "Internal note")).toContain("SECRET");
  });

  test("gives each photo its own time and source, or says that they are unknown", async () => {
    const told = [
      { takenAt: "2026-03-11T12:05:00.000Z", source: "camera", label: "shelf" },
      { takenAt: "2026-03-11T11:21:00.000Z", source: "gallery" },
      { takenAt: null, source: null, hidden: false },
      { hidden: true },
    ];
    expect(await everyPage(admin, listPhotos)).toMatchObject([
      ...told,
      { voided: true, brand: "Sol" },
    ]);
    expect((await admin.call(getVisit, { params: halfDone })).photos).toMatchObject(told);
    expect((await csvRows(admin, "answers"))[1]).toMatchObject({
      "Photo times": "2026-03-11 09:05, 2026-03-11 08:21, Unknown, Unknown",
      "Photo sources": "Camera, Gallery, Unknown, Unknown",
    });
    const [, summary, pictures] = await bookPages(admin);
    expect(pictures).toMatch(
      /Garoa Rua Augusta, 9 .*09:05.*08:21 · From the gallery.*Time unknown/,
    );
    for (const branch of ["Rua Augusta, 9", "Rua Bela, 20", "L2"])
      expect(summary).toContain(`Garoa ${branch}`);
  });

  test("reads no picture for HEAD, and no more once the reader has left", async () => {
    await server.sql(
      `insert into answers select company_id, visit_id, template_id, id, client_id, answered_at, template_version,
         position, 'again' || n, label, type, value
       from answers, generate_series(1, 1000) n where visit_id = $1 and type = 'photo'`,
      [halfDone.id],
    );
    const opened = vi.spyOn(server.services.storage, "open");
    const ask = (method) =>
      fetch(`${server.url}/reports/photos.pdf`, {
        method,
        headers: { authorization: `Bearer ${admin.token()}` },
      });
    expect((await ask("HEAD")).status).toBe(200);
    await sleep(100);
    expect(opened).not.toHaveBeenCalled();

    const reader = (await ask("GET")).body.getReader();
    while (opened.mock.calls.length < 10) expect((await reader.read()).done).toBe(false);
    await reader.cancel();
    let before;
    do {
      before = opened.mock.calls.length;
      await sleep(200);
    } while (opened.mock.calls.length > before);
    expect(before).toBeLessThan(1000);
  });
});

test("an absent promoter has a row in the day's sheet, and none in a brand's", async () => {
  const { admin, ...agency } = await server.agency();
  const [ana, bia] = await Promise.all(
    ["Ana", "Bia"].map((name) => agency.user("promoter", { name })),
  );
  await agency.route(ana, { templates: [await agency.template({ brand: "Sol" })] });
  await agency.insert("absences", {
    promoterId: bia.id,
    startsOn: "2026-03-07",
    endsOn: "2026-03-09",
  });
  const [startsOn, endsOn] = [agency.today(), "2026-03-20"];
  await admin.send("POST", "/absences", {
    promoterId: ana.id,
    from: startsOn,
    to: endsOn,
    coverId: bia.id,
  });

  const sheet = await csvRows(admin, "visits", { from: "2026-03-08" });
  expect(sheet.map((row) => [row.Date, row.Promoter, row.Status, row["Internal note"]])).toEqual([
    ["2026-03-09", "Bia", "Absent", ""],
    ["2026-03-11", "Bia", "Pending", ""],
    ["2026-03-11", "Ana", "Absent", "Covered by Bia"],
  ]);
  expect(await csvRows(admin, "visits", { brand: "Sol" })).toHaveLength(1);
});

describe("every kind of step", async () => {
  const { admin, ...agency } = await server.agency();
  const ana = await agency.user("promoter");
  const template = await agency.template({
    brand: "Sol",
    steps: [
      step("stock", "choice", { options: ["Full", "Low", "Out"] }),
      step("ordered", "checkbox", { showIf: { stepId: "stock", when: "anyOf", options: ["Low"] } }),
      step("tidy", "checkbox"),
      step("price", "number"),
      step("posters", "choices", { options: ["Door", "Aisle"] }),
      step("next", "date"),
      step("manager", "signature"),
      step("list", "products", { fields: ["present", "price"] }),
    ],
  });
  const [coffee, tea] = await Promise.all(
    [{ name: "Coffee", ean: "07891000100103" }, { name: "Tea" }].map((fields) =>
      agency.insert("products", { brandId: template.brandId, ...fields }),
    ),
  );
  const { visits } = await agency.route(ana, { stores: 5, templates: [template] });
  const observe = ({ id }, value) => ({
    ...phone.answer(visits[0], template, "list", value),
    type: "product",
    productId: id,
  });
  const given = [
    {
      stock: "Low",
      ordered: true,
      tidy: true,
      price: 4,
      posters: ["Door", "Aisle"],
      next: "2026-04-01",
      manager: "M1 2L3 4",
    },
    { stock: "Low", price: 5, posters: ["Door"] },
    { stock: "Full", tidy: false, price: 6.5 },
    { price: 20 },
    { stock: "Out", tidy: true, price: 999 },
  ];
  await phone.send(
    ana,
    observe(coffee, { present: true, priceCents: 499 }),
    observe(tea, { present: false }),
  );
  for (const [i, visit] of visits.entries()) {
    const answers = Object.entries(given[i]).map((entry) =>
      phone.answer(visit, template, ...entry),
    );
    await phone.send(ana, arrive(visit), ...answers, leave(visit));
  }
  await admin.call(voidTask, {
    params: { id: visits[4].id, templateId: template.id },
    body: { note: "No" },
  });

  test("is summed up over the done tasks in which it was shown", async () => {
    const counts = (...pairs) => pairs.map(([option, count]) => ({ option, count }));
    expect((await admin.call(getAnswerSummary)).items).toMatchObject([
      {
        brand: "Sol",
        tasksDone: 4,
        steps: [
          { stepId: "stock", answered: 3, shares: counts(["Full", 1], ["Low", 2], ["Out", 0]) },
          { stepId: "ordered", answered: 2, shares: counts([null, 1]) },
          { stepId: "tidy", answered: 4, shares: counts([null, 1]) },
          { stepId: "price", answered: 4, range: { lowest: 4, median: 5.75, highest: 20 } },
          { stepId: "posters", answered: 2, shares: counts(["Door", 2], ["Aisle", 1]) },
        ],
      },
    ]);
    expect((await admin.call(getAnswerSummary, { query: { brand: "Lua" } })).items).toEqual([]);
  });

  test("gives the book a findings page, if products were looked at in its visits", async () => {
    expect((await bookPages(admin, { brand: "Sol" }))[2]).toMatch(
      /Findings Out of stock: 1 .* Tea 1 1 Mercado \d+, Avenida Paulista.*Near expiry: 0/,
    );
    expect(await bookPages(admin, { storeId: visits[1].storeId })).toHaveLength(2);
  });

  test("is exported in words, and each product in a row", async () => {
    const query = { storeId: visits[0].storeId };
    const answers = await csvRows(admin, "answers", query);
    expect(answers.slice(4).map((row) => row.Answer)).toEqual([
      "Door; Aisle",
      "2026-04-01",
      "Signed",
    ]);
    expect(await csvRows(admin, "products", query)).toMatchObject([
      {
        Brand: "Sol",
        Product: "Coffee",
        Barcode: "07891000100103",
        "On the shelf": "Yes",
        Price: "4.99",
      },
      { Product: "Tea", "On the shelf": "No", Price: "" },
    ]);
    expect((await admin.call(getVisit, { params: visits[0] })).products).toMatchObject([
      { name: "Coffee", priceCents: 499 },
      { name: "Tea", present: false },
    ]);
  });
});

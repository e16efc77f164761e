import { randomUUID } from "node:crypto";
import { getLastSeen } from "@shelftrail/domain/api/observations";
import { addDays } from "@shelftrail/domain/rules/dates";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { statement } from "../../server/db/transaction";
import { NAMED_TASKS } from "../../server/visits/taskRows";
import { outcomesOf, recordDay } from "../support/recordDay";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);

let day, first, second, coffee, soap;
const begin = async (options = {}) => {
  day = await recordDay(server, options);
  ({ first, second, coffee, soap } = day);
};

const tasksAt = async (visit) =>
  (await day.stored(visit)).tasks.map(({ brand, outcome, reason }) =>
    [brand, outcome, reason].filter(Boolean).join(" "),
  );
const decide = (path, body = { note: "Checked by phone" }) =>
  day.admin.send("POST", `/visits/${first.id}/${path}`, body);

describe("a task", () => {
  beforeEach(() => begin());

  test("that cannot be done frees its required steps, until it is taken up again", async () => {
    await day.send(day.checkIn(first), day.complete(first, coffee));
    const changedMind = [
      day.notDone(first, soap),
      day.resumeTask(first, soap),
      day.checkOut(first),
    ];
    expect(outcomesOf(await day.send(changedMind)).at(-1)).toBe("steps_missing");
    await day.send(day.notDone(first, soap, { note: "Ask Rita" }), day.checkOut(first));
    expect(await tasksAt(first)).toEqual(["Serra done", "Brisa not_done No stock"]);
    expect((await day.stored(first)).tasks[1].note).toBe("Ask Rita");
  });

  test("that is complete outlasts a skip, and one of a missed stop is missed", async () => {
    const half = day.answer(first, soap, "tidy", true);
    await day.send(day.checkIn(first), day.complete(first, coffee), half, day.skip(first));
    await day.nextDayAt("08:00");
    expect(await tasksAt(first)).toEqual(["Serra done", "Brisa not_done Store closed"]);
    expect(await tasksAt(second)).toEqual(["Serra missed", "Brisa missed"]);
  });

  test("keeps the name and brand that the phone showed, or that its day had", async () => {
    const offline = day.wholeVisit(first);
    await day.nextDayAt("08:00");
    await day.admin.send("PATCH", `/templates/${coffee.id}`, { name: "Tea shelf", brand: "Folha" });
    await day.send(offline);
    for (const visit of [first, second])
      expect((await day.stored(visit)).tasks[0]).toMatchObject({
        name: "Coffee shelf",
        brand: "Serra",
      });
    const [coming] = (await day.agency.route(day.promoter, { templates: [coffee] })).visits;
    expect(await tasksAt(coming)).toEqual(["Folha pending"]);
  });

  test("that the phone never had is not held against the promoter", async () => {
    const templateVersions = { [coffee.id]: 1, [soap.id]: 1 };
    const offline = [
      ...day.wholeVisit(first, { checkOut: { templateVersions } }),
      { ...day.skip(second), templateVersions },
    ];
    const templateIds = [coffee.id, (await day.agency.template({ brand: "Folha" })).id];
    for (const { id } of [first, second])
      await day.admin.send("PATCH", `/visits/${id}`, { templateIds });
    await day.send(offline);
    expect(await tasksAt(first)).toEqual(["Serra done", "Brisa done"]);
    expect(await tasksAt(second)).toEqual([
      "Serra not_done Store closed",
      "Brisa not_done Store closed",
    ]);
  });
});

describe("the office", () => {
  beforeEach(() => begin());

  test("voids, restores, corrects and hides with a note, which is logged and which the promoter sees", async () => {
    const photo = await day.upload();
    await day.send(day.wholeVisit(first, { more: [day.answer(first, coffee, "shelf", [photo])] }));
    await decide(`tasks/${coffee.id}/void`);
    await decide(`tasks/${soap.id}/void`);
    await decide(`tasks/${soap.id}/restore`);
    await decide("minutes", { minutes: 45, note: "Waited at the dock" });
    await decide(`photos/${photo}/hide`);

    const [shown] = (await day.today()).routes[0].visits;
    expect(shown).toMatchObject({
      tasks: [{ outcome: "voided" }, { outcome: "done" }],
      minutesInStore: 45,
      hiddenPhotoIds: [photo],
      answers: { length: 5 },
    });
    expect(shown.decisions.map(({ kind }) => kind)).toEqual([
      "void",
      "void",
      "restore",
      "minutes",
      "hide_photo",
    ]);
    expect(shown.decisions[3].note).toBe("Waited at the dock");
    const log = await server.sql("select changes from audit_log where visit_id = $1 order by id", [
      first.id,
    ]);
    expect([log.length, log[3].changes]).toEqual([5, { minutes: { from: 20, to: 45 } }]);

    await decide("minutes", { minutes: null, note: "Another visit was meant" });
    expect((await decide(`photos/${photo}/show`)).body).toMatchObject({
      minutesInStore: 20,
      hiddenPhotoIds: [],
    });
  });

  test("cannot decide without a note, or about what is not there", async () => {
    await day.send(day.skip(first));
    const replies = await Promise.all([
      decide(`tasks/${coffee.id}/void`, { note: " " }),
      decide(`tasks/${coffee.id}/restore`),
      decide("minutes", { minutes: 5, note: "Guess" }),
      decide(`photos/${randomUUID()}/hide`),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([400, 409, 409, 404]);
  });
});

describe("work on a visit that another phone has ended", () => {
  beforeEach(() => begin());
  const secondRecord = async () =>
    (await day.admin.send("GET", `/visits/${first.id}/second-record`)).body;

  test("is one exception, from which the office accepts it", async () => {
    const photo = await day.upload();
    const offline = day.wholeVisit(first, { more: [day.answer(first, coffee, "shelf", [photo])] });
    await day.send(day.skip(first), day.skip(second));
    await day.send(offline.slice(0, 3));
    expect(outcomesOf(await day.send(offline))).toEqual(Array(7).fill("visit_finished"));
    expect(await day.openExceptions()).toEqual(["refused_change", "skipped", "skipped"]);
    const { visit, acceptable } = await secondRecord();
    expect([acceptable, visit.answers.flatMap(({ photoUrls }) => photoUrls)]).toEqual([
      true,
      [`/media/${photo}`],
    ]);
    expect((await day.stored(first)).status).toBe("skipped");

    expect((await decide("second-record/accept")).body).toMatchObject({
      status: "done",
      flags: [],
      minutesInStore: 20,
      answers: { length: 5 },
      decisions: [{ kind: "accept_work", skipReason: "Store closed" }],
    });
    expect(await tasksAt(first)).toEqual(["Serra done", "Brisa done"]);
    expect(outcomesOf(await day.send(offline))).toEqual(Array(7).fill("duplicate"));
    expect(await day.openExceptions()).toEqual(["skipped"]);
  });

  test("that never ended leaves the visit skipped, with what was finished", async () => {
    const offline = [day.checkIn(first), ...day.complete(first, coffee)];
    await day.send(day.skip(first), offline);
    expect((await decide("second-record/accept")).body.status).toBe("skipped");
    expect(await tasksAt(first)).toEqual(["Serra done", "Brisa not_done Store closed"]);
  });

  test("cannot replace a visit that was done", async () => {
    await day.send(day.wholeVisit(first), day.skip(first));
    expect(await secondRecord()).toMatchObject({ visit: { status: "skipped" }, acceptable: false });
    expect((await decide("second-record/accept")).status).toBe(409);
  });
});

describe("observations", () => {
  const steps = [
    { id: "shelf", label: "Shelf", type: "products", required: true, fields: ["present", "price"] },
  ];
  const addProduct = (fields = {}) =>
    day.agency.insert("products", { name: "Coffee", brandId: coffee.brandId, ...fields });
  const visitOn = async (date) =>
    (
      await day.agency.route(day.promoter, {
        stores: [day.route.stores[0]],
        templates: [coffee],
        date,
      })
    ).visits[0];
  const seen = (product, value = { present: true }, at = visit) =>
    day.observe(at, coffee, "shelf", product, value);
  const rows = () =>
    server.sql("select present, price_cents from observations where visit_id = $1 order by 1, 2", [
      visit.id,
    ]);

  let visit, beans, ground;
  beforeEach(async () => {
    await begin({ steps });
    [beans, ground] = [await addProduct(), await addProduct()];
    await addProduct({ chains: ["Another chain"] });
    visit = await visitOn(addDays(day.date, 1));
    await day.nextDayAt("08:00");
    await day.send(day.checkIn(visit));
  });

  test("are replaced by a correction, which a replay does not undo", async () => {
    const mistyped = seen(beans, { present: true, priceCents: 49_900 });
    await day.send(mistyped, seen(beans, { present: true, priceCents: 499 }));
    await day.send(mistyped, seen(ground, { present: false, priceCents: 899 }));
    expect(await rows()).toEqual([
      { present: false, price_cents: null },
      { present: true, price_cents: 499 },
    ]);
    expect((await day.today()).routes[0].visits[0].observations).toHaveLength(2);
    expect(outcomesOf(await day.send(day.undoCheckIn(visit)))).toEqual(["work_begun"]);
  });

  test("that make no sense are refused one by one", async () => {
    const reply = await day.send(
      seen({ id: randomUUID() }),
      seen(await addProduct({ brandId: soap.brandId })),
      seen(beans, { present: true, expiresOn: "2026-02-31" }),
      seen(beans, { priceCents: 499 }),
      seen(beans),
    );
    expect(outcomesOf(reply)).toEqual([
      "unknown_product",
      "unknown_product",
      "invalid_input",
      "presence_missing",
      "applied",
    ]);
  });

  test("of a list that changes meanwhile are all stored, and check-out goes by the list shown", async () => {
    const stamps = async () => (await day.today()).productLists;
    const before = await stamps();
    expect(await stamps()).toEqual([{ brandId: coffee.brandId, stamp: before[0].stamp }]);
    await addProduct();
    expect(await stamps()).not.toEqual(before);

    expect(outcomesOf(await day.send(seen(beans), day.checkOut(visit)))).toEqual([
      "applied",
      "steps_missing",
    ]);
    await day.admin.send("DELETE", `/products/${ground.id}`);
    const hadMore = day.checkOut(visit, { productCounts: { [coffee.id]: 3 } });
    const reply = await day.send(seen(ground), hadMore, day.checkOut(visit));
    expect(outcomesOf(reply)).toEqual(["applied", "steps_missing", "applied"]);
    expect(await rows()).toHaveLength(2);
  });

  test("give the next visit each product's last values, and its last price", async () => {
    await day.send(seen(beans, { present: true, priceCents: 499 }), day.skip(visit));
    const date = addDays(day.date, 2);
    const next = await visitOn(date);
    day.pass(24 * 60);
    await day.send(day.checkIn(next), seen(beans, { present: false }, next));
    const lastSeen = async () =>
      (await day.promoter.call(getLastSeen, { params: { id: visit.storeId } })).items;
    expect(await lastSeen()).toMatchObject([{ value: { present: true, priceCents: 499 } }]);
    day.pass(24 * 60);
    expect(await lastSeen()).toEqual([
      { productId: beans.id, date, value: { present: false }, lastPriceCents: 499 },
    ]);
  });
});

test("under row security, a task's version is found through the index", async () => {
  const agency = await server.agency();
  const [, plan] = await agency.inCompany((tx) =>
    Promise.all([
      tx.run(statement("set local enable_seqscan = off")),
      tx.run(statement(`explain select task.name from visits v, lateral ${NAMED_TASKS} task`)),
    ]),
  );
  expect(plan.map(Object.values).join("\n")).toMatch(/Index Cond: .*\(template_id = /);
});

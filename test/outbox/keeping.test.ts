import { setTimeout as sleep } from "node:timers/promises";
import { DAY_MS, dayIn } from "@shelftrail/domain/rules/dates";
import { describe, expect, test } from "vitest";
import { companyDay, stopsOn } from "../../services/outbox/agenda";
import { photoIdsOf, valueOf } from "../../services/outbox/stop";
import { jpeg } from "../support/pictures";
import { HERE, promoterDay } from "./promoterDay";

const outboxKeys = ({ disk }) => [...disk.rows.keys()].filter((key) => key.includes(".outbox."));

function fullDisk(_key, value) {
  if (value !== undefined) throw new Error("database or disk is full");
}

describe("a kill", () => {
  test("just after a photo arrived leaves no item that misses its file", async () => {
    const day = await promoterDay();
    await day.app.outbox.checkIn(day.stop, HERE);
    await day.app.outbox.addPhotos(day.stop, day.step("shelf"), day.app.snap(await jpeg()));
    const photo = day.app.items.find(({ kind }) => kind === "photo");
    day.beforeWrite = (key) => key.endsWith(`item.${photo.id}`) && day.app.kill();
    await day.app.setOnline(true);
    expect(day.app.isAlive()).toBe(false);

    day.beforeWrite = () => undefined;
    const app = await day.restart();
    await app.outbox.skip(app.stop(day.visits[0]), "Closing time");
    await app.setOnline(true);
    await app.outbox.forget([day.visits[0].id]);
    expect([app.items, app.disk.files.size]).toEqual([[], 0]);
  });

  test("loses no answer, and text that was still being typed counts at check-out", async () => {
    const day = await promoterDay();
    const { stop } = day;
    await day.app.outbox.checkIn(stop, HERE);
    await day.app.outbox.answer(stop, day.step("tidy"), true);
    await day.app.outbox.type(stop, day.step("price"), "1.299,00", "pt");

    const app = await day.restart();
    expect(app.outbox.typedIn(stop, day.step("price"))).toBe("1.299,00");
    await app.outbox.checkOut(stop);
    await app.setOnline(true);
    expect(day.held(stop.visit)).toMatchObject({
      status: "done",
      answers: [{ value: true }, { value: 1299 }],
    });
  });

  test.each([
    ["behind the camera", (key, value) => key.includes(".camera.") && !value.includes("[]"), true],
    ["once the file is kept", (key) => key.includes(".item."), false],
    ["before the answer is written", (_, value) => value?.includes('"answer"'), false],
    ["after the answer is written", (_, value) => value === undefined, false],
  ])("%s leaves exactly one photo on its step", async (_, isTheMoment, systemKeptIt) => {
    const day = await promoterDay();
    const picture = Buffer.from("shelf");
    await day.app.outbox.checkIn(day.stop, HERE);
    day.beforeWrite = (key, value) => isTheMoment(key, value) && day.app.kill();
    const adding = day.app.outbox.addPhotos(day.stop, day.step("shelf"), day.app.snap(picture));
    await expect(adding).rejects.toThrow();

    day.beforeWrite = () => undefined;
    const app = await day.restart();
    await app.outbox.recoverPhotos(systemKeptIt ? app.snap(picture) : app.snap());
    await app.setOnline(true);
    const ids = photoIdsOf(day.held(day.visits[0]), day.step("shelf"));
    expect(day.server.rows.media.where()).toMatchObject([{ id: String(ids), bytes: picture }]);
  });

  test("in its window alone, behind the camera, holds up no check-out", async () => {
    const day = await promoterDay();
    const { outbox } = day.app;
    await outbox.checkIn(day.stop, HERE);
    await new Promise((opened) =>
      outbox.addPhotos(day.stop, day.step("shelf"), () => new Promise(() => opened(true))),
    );
    await outbox.recoverPhotos(day.app.snap(Buffer.from("shelf")));
    await outbox.skip(day.stop, "Closing time");
    expect(day.app.stop(day.visits[0]).visit).toMatchObject({
      status: "skipped",
      answers: [{ value: [expect.any(String)] }],
    });
  });

  test("after a sync flips nothing back, although the cached plan is older", async () => {
    const day = await promoterDay();
    await day.workWhole(day.visits[0]);
    await day.app.setOnline(true);

    const app = await day.restart();
    expect(app.items).toEqual([]);
    expect(app.plan.routes[0].visits[0].status).toBe("pending");
    expect(app.stop(day.visits[0]).visit.status).toBe("done");
  });
});

describe("storage", () => {
  test("when it is full, saving fails visibly and nothing shows as saved", async () => {
    const day = await promoterDay();
    const { app, stop } = day;
    await app.outbox.checkIn(stop, HERE);
    day.beforeWrite = (key, value) => key.includes(".item.") && fullDisk(key, value);

    await expect(app.outbox.answer(stop, day.step("tidy"), true)).rejects.toThrow("Not saved");
    const photo = app.snap(Buffer.from("shelf"));
    await expect(app.outbox.addPhotos(stop, day.step("shelf"), photo)).rejects.toThrow("Not saved");
    expect(app.stop(stop.visit).visit.answers).toEqual([]);
    expect(app.disk.files.size).toBe(0);
  });

  test("when it is full, what was saved is still sent, and its photos make room", async () => {
    const day = await promoterDay();
    const { app } = day;
    await app.outbox.addPhotos(day.stop, day.step("shelf"), app.snap(Buffer.from("shelf")));
    await day.workWhole(day.visits[0]);
    day.beforeWrite = (key, value) => app.disk.files.size > 0 && fullDisk(key, value);
    await app.setOnline(true);

    expect(day.held(day.visits[0]).status).toBe("done");
    expect(app.items).toEqual([]);
  });

  test("an item that cannot be read is counted, kept, and blocks nothing", async () => {
    const day = await promoterDay();
    const strangers = ['{"format":1,"data":{"id', '{"format":2,"data":{}}'].map((text, i) => [
      `shelftrail.outbox.${day.user.id}.item.${i}`,
      text,
    ]);
    for (const [key, text] of strangers) day.app.disk.rows.set(key, text);
    await day.workWhole(day.visits[0]);

    const app = await day.restart();
    await app.setOnline(true);
    expect(day.held(day.visits[0]).status).toBe("done");
    expect(app.outbox.state().unsent.unreadable).toBe(2);
    await app.session.signOut();
    expect([...app.disk.rows]).toEqual(expect.arrayContaining(strangers));
  });

  test("two tabs on it lose nothing, and their work arrives in the order it was done", async () => {
    const day = await promoterDay();
    const [one, other] = [day.app, await day.launch()];
    await one.outbox.checkIn(day.stop, HERE);
    for (const [price, tab] of [other, one, other].entries()) {
      day.server.clock.advance(1000);
      await tab.outbox.answer(day.stop, day.step("price"), price);
    }
    await one.setOnline(true);
    await other.setOnline(true);

    expect(day.batchSizes()).toEqual([4]);
    expect(day.held(day.visits[0])).toMatchObject({
      status: "checked_in",
      answers: [{ value: 2 }],
    });
    expect(other.stop(day.visits[0]).visit.status).toBe("checked_in");
  });

  test("a correction stays last when the phone's clock is set back", async () => {
    const day = await promoterDay();
    await day.app.outbox.answer(day.stop, day.step("price"), 1);
    day.server.clock.advance(-3_600_000);
    await (await day.restart()).outbox.answer(day.stop, day.step("price"), 2);
    expect(valueOf((await day.restart()).stop(day.visits[0]).visit, day.step("price"))).toBe(2);
  });

  test("a day's records go once a later plan has come, unless some of it is unsent", async () => {
    const day = await promoterDay();
    const { app, visits } = day;
    await app.setOnline(true);
    await day.workWhole(visits[0]);
    await app.rest();
    await app.setOnline(false);
    await day.workWhole(visits[1]);

    day.server.clock.advance(DAY_MS);
    app.plan = await app.fetchPlan();
    await app.outbox.forget(app.agenda().spentIds);
    expect([...app.agenda().stops.keys()]).toEqual([visits[1].id]);
    expect(outboxKeys(app)).toHaveLength(5);
  });
});

describe("a visit under way", () => {
  test("keeps the template version that it started with", async () => {
    const day = await promoterDay();
    await day.app.outbox.checkIn(day.stop, HERE);
    const steps = [{ label: "Faces", type: "number", required: true }];
    day.server.rows.saveTemplate({ steps }, day.template);
    day.app.plan = await day.app.fetchPlan();

    const app = await day.restart();
    expect(day.visits.map((visit) => app.stop(visit).templates[0].version)).toEqual([1, 2]);
    await day.workWhole(day.visits[0]);
    await app.setOnline(true);
    expect(day.held(day.visits[0]).status).toBe("done");
  });

  test("stays on screen when the office removes its stop, and arrives as off plan", async () => {
    const day = await promoterDay();
    const { app, visits } = day;
    await app.outbox.checkIn(day.stop, HERE);
    day.server.rows.editVisit(visits[0].id, { cancelled: true });
    app.plan = await app.fetchPlan();

    expect(stopsOn("2026-03-11", app.plan, app.agenda())).toMatchObject({
      onRoute: [{ visit: { id: visits[1].id } }],
      offRoute: [{ visit: { status: "checked_in" } }],
    });
    await day.workWhole(visits[0]);
    await app.setOnline(true);
    expect(day.held(visits[0])).toMatchObject({ status: "done", flags: ["off_plan"] });
  });

  test("waits at check-out for a photo that is still being made smaller", async () => {
    const day = await promoterDay();
    const { app, stop } = day;
    const slowCamera = () => sleep(20).then(app.snap(Buffer.from("shelf")));
    await app.outbox.checkIn(stop, HERE);
    await Promise.all([
      app.outbox.addPhotos(stop, day.step("shelf"), slowCamera),
      day.workWhole(stop.visit),
    ]);
    expect(photoIdsOf(app.stop(stop.visit).visit, day.step("shelf"))).toHaveLength(1);
  });

  test("cannot be checked out over a number that is not one, but can be skipped with its answers", async () => {
    const day = await promoterDay();
    const { app, stop } = day;
    await app.outbox.checkIn(stop, HERE);
    await app.outbox.type(stop, day.step("price"), "1,2,3", "pt");
    await app.outbox.type(stop, day.step("notes"), "No price tag", "pt");
    await expect(app.outbox.checkOut(stop)).rejects.toMatchObject({
      details: { missing: expect.arrayContaining([day.step("price"), day.step("tidy")]) },
    });

    await expect(app.outbox.skip(stop, " ")).rejects.toThrow("Fill this in");
    await app.outbox.skip(stop, "Product delisted");
    expect(app.stop(stop.visit).visit).toMatchObject({
      status: "skipped",
      answers: [{ value: "No price tag" }],
    });
  });
});

test("with no signal since yesterday, today's route is there to work", async () => {
  const day = await promoterDay();
  const [tomorrow] = day.planRoute("2026-03-12");
  day.app.plan = await day.app.fetchPlan();
  await day.app.outbox.checkIn(day.stop, HERE);

  day.server.clock.advance(DAY_MS);
  await day.restart();
  await day.workWhole(tomorrow);
  await day.app.setOnline(true);
  expect([day.visits[0], tomorrow].map(day.held)).toMatchObject([
    { status: "checked_in", checkOutAt: null, flags: expect.arrayContaining(["left_open"]) },
    { status: "done" },
  ]);
});

test.each([
  ["late in the evening", "2026-03-11T13:00Z", "2026-03-12T02:59Z", "2026-03-11"],
  ["two days on", "2026-03-11T13:00Z", "2026-03-13T10:00Z", "2026-03-13"],
  ["fetched as midnight struck", "2026-03-12T03:02Z", "2026-03-12T11:00Z", "2026-03-12"],
  ["on a phone a year ahead, next day", "2027-03-11T13:00Z", "2027-03-12T13:00Z", "2026-03-12"],
  ["on a phone that was reset", "2026-03-11T13:00Z", "2020-01-01T00:00Z", "2026-03-11"],
])("the company's date, %s", (_, fetchedAt, now, date) => {
  const plan = { date: "2026-03-11", fetchedAt: Date.parse(fetchedAt) };
  const zone = "America/Sao_Paulo";
  expect(companyDay(zone, dayIn(zone, now), plan)).toBe(date);
});

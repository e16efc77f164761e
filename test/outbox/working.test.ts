import { randomUUID } from "node:crypto";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { DAY_MS, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { describe, expect, test } from "vitest";
import { stopsOn } from "../../services/outbox/agenda";
import { stateOf } from "../../services/outbox/format";
import {
  canUndoCheckIn,
  observedAt,
  receiptOf,
  tasksOf,
  unplannedStop,
} from "../../services/outbox/stop";
import { htmlReply } from "../support/nodePhone";
import { HERE, promoterDay } from "./promoterDay";

const NOTHING = { waiting: 0, flagged: 0, refused: 0, typed: 0, unreadable: 0, total: 0 };

describe("the count of unsent work", () => {
  test("includes typed text, until it is an answer or its visit is skipped", async () => {
    const { app, stop, step } = await promoterDay();
    await app.outbox.checkIn(stop, HERE);
    await app.outbox.type(stop, step("price"), "1,2,3", "pt");
    await app.setOnline(true);
    expect(app.outbox.state().unsent).toEqual({ ...NOTHING, typed: 1, total: 1 });
    expect(receiptOf(app.stop(stop.visit))).toBe("waiting");

    await app.outbox.skip(stop, "Closed");
    await app.rest();
    expect([app.outbox.state().unsent, receiptOf(app.stop(stop.visit))]).toEqual([
      NOTHING,
      "received",
    ]);
  });

  test("tells the next user that another account's work is still here", async () => {
    const { app, server, visits, workWhole } = await promoterDay();
    await workWhole(visits[0]);
    await app.session.signOut();
    const bia = server.rows.users.add({ name: "Bia", email: "bia@agency.test", role: "promoter" });
    await app.session.begin(server.sessionOf(bia));
    await app.rest();
    expect(app.outbox.state()).toMatchObject({ unsent: NOTHING, othersUnsent: 4 });
  });

  test("takes a visit that another phone ended as one refusal, until the office accepts it", async () => {
    const { app, server, visits, workWhole } = await promoterDay();
    await workWhole(visits[0]);
    server.rows.editVisit(visits[0].id, { status: "skipped" });
    await app.setOnline(true);
    expect(app.outbox.state().unsent).toEqual({ ...NOTHING, refused: 1, total: 1 });

    const clientIds = app.items.map(({ id }) => id);
    const decisions = [
      { kind: "accept_work", at: "2026-03-11T14:00:00.000Z", note: "", clientIds },
    ];
    server.rows.editVisit(visits[0].id, { status: "done", decisions });
    app.plan = await app.fetchPlan();
    await app.outbox.dismiss(...app.agenda().acceptedIds);
    expect(app.items).toEqual([]);
  });
});

test("what an outage flagged is sent within minutes, with nobody's help", async () => {
  const { app, server, stop } = await promoterDay();
  await app.outbox.checkIn(stop, HERE);
  server.switches.failWith = 503;
  await app.setOnline(true);
  await app.endRound();
  expect(app.items.map(stateOf)).toEqual(["flagged"]);
  expect([...app.timers].map(({ ms }) => ms <= 4 * MINUTE_MS)).toEqual([true]);

  server.switches.failWith = 0;
  await app.fireTimers();
  await app.rest();
  expect([app.items, app.timers.size]).toEqual([[], 0]);
});

test("while photos keep failing, a round spends one upload", async () => {
  const day = await promoterDay();
  const { app } = day;
  let [uploads, status] = [0, 507];
  day.network = (request, pass) =>
    request.url === "/media" && ++uploads && status ? htmlReply(status) : pass(request);
  await app.outbox.addPhotos(day.stop, day.step("shelf"), app.snap("a", "b", "c"));
  const round = () => app.fireTimers().then(app.rest).then(app.endRound);
  await app.setOnline(true);
  await app.endRound();
  uploads = 0;
  await round();
  expect([uploads, app.outbox.state().unsent.flagged]).toEqual([1, 3]);

  status = 0;
  await round();
  await expect.poll(() => app.items).toEqual([]);
});

test("a check-out that always fails can be given up, and what only waits cannot", async () => {
  const day = await promoterDay();
  const { app, visits } = day;
  await day.workWhole(visits[0]);
  day.network = (request, pass) =>
    request.data.includes(`"checkout","visitId":"${visits[0].id}`) ? htmlReply(500) : pass(request);
  await app.setOnline(true);
  await app.endRound();
  await app.setOnline(false);
  await day.workWhole(visits[1]);

  await app.outbox.dismiss(...app.items.map(({ id }) => id));
  expect(app.items).toHaveLength(4);
  await app.setOnline(true);
  expect(visits.map((visit) => day.held(visit).status)).toEqual(["checked_in", "done"]);
});

test("each photo goes with its own time and source, and stays on the phone for its day", async () => {
  const day = await promoterDay();
  const { app, server, stop, step } = day;
  await app.outbox.addPhotos(stop, step("shelf"), app.snap("first"));
  server.clock.advance(7 * MINUTE_MS);
  await app.outbox.addPhotos(stop, step("shelf"), app.snap("second"));
  const [picked] = await app.snap("third")();
  await app.outbox.addPhotos(stop, step("shelf"), async () => [
    { ...picked, takenAt: "0000:00:00", source: "gallery" },
  ]);
  await day.workWhole(stop.visit);
  await (await day.restart()).setOnline(true);

  expect(
    server.sentTo(uploadMedia).map(({ takenAt, source }) => [takenAt?.slice(11, 16), source]),
  ).toEqual([
    ["13:00", "camera"],
    ["13:07", "camera"],
    [undefined, "gallery"],
  ]);
  expect(app.disk.files.size).toBe(3);
  server.clock.advance(DAY_MS);
  day.app.plan = await day.app.fetchPlan();
  await day.app.outbox.forget(day.app.agenda().spentIds);
  expect(app.disk.files.size).toBe(0);
});

test("an undone check-in gives the stop back, with whatever tasks it has by then", async () => {
  const { app, server, stop, step } = await promoterDay();
  await app.outbox.checkIn(stop, HERE);
  expect(canUndoCheckIn(app.stop(stop.visit))).toBe(true);
  await app.outbox.undoCheckIn(stop);
  await app.setOnline(true);
  const added = server.rows.saveTemplate({ name: "Tasting", steps: [] });
  server.rows.editVisit(stop.visit.id, { templateIds: [...stop.visit.templateIds, added.id] });
  app.plan = await app.fetchPlan();
  expect(tasksOf(app.stop(stop.visit)).map(({ name }) => name)).toEqual(["Shelf audit", "Tasting"]);

  await app.outbox.checkIn(app.stop(stop.visit), HERE);
  await app.outbox.type(stop, step("notes"), "Half a thought", "en");
  await expect(app.outbox.undoCheckIn(stop)).rejects.toMatchObject({ code: "work_begun" });
});

test("a task that cannot be done takes a photo, and a stated time must lie within the visit", async () => {
  const { app, server, stop, step, template, held } = await promoterDay();
  await app.outbox.checkIn(stop, HERE);
  await app.outbox.type(stop, step("price"), "1,2,3", "pt");
  const [photo] = await app.snap("empty shelf")();
  await app.outbox.notDone(stop, template.id, { reason: "No stock", photo });
  server.clock.advance(600 * MINUTE_MS);
  await expect(
    app.outbox.checkOut(stop, { leftAt: "2026-03-11T12:00:00.000Z" }),
  ).rejects.toMatchObject({ code: "left_at_unfit" });
  await app.outbox.checkOut(stop, { leftAt: "2026-03-11T13:25:00.000Z" });
  await app.setOnline(true);

  const { minutesInStore, tasks } = held(stop.visit);
  expect([minutesInStore, tasks[0].outcome]).toEqual([25, "not_done"]);
  expect(String(server.rows.media.need(tasks[0].photoId).bytes)).toBe("empty shelf");
});

test("check-out takes back the answer of a step that is now hidden", async () => {
  const { app, stop, step } = await promoterDay({
    steps: [
      { id: "damaged", label: "Damaged?", type: "checkbox", required: false },
      {
        id: "units",
        label: "How many?",
        type: "number",
        required: true,
        showIf: { stepId: "damaged", when: "answered" },
      },
    ],
  });
  await app.outbox.checkIn(stop, HERE);
  await app.outbox.answer(stop, step("damaged"), true);
  await app.outbox.answer(stop, step("units"), 3);
  await app.outbox.type(stop, step("units"), "3x", "en");
  await app.outbox.answer(stop, step("damaged"), false);
  await app.outbox.checkOut(stop);
  expect(app.stop(stop.visit).visit.answers.map(({ value }) => value)).toEqual([false, null]);
});

test("an unplanned visit outlasts a kill offline, and arrives", async () => {
  const day = await promoterDay();
  const { store, templates, visit } = day.stop;
  const added = unplannedStop(store, templates, visit);
  await day.app.outbox.checkIn(added, HERE);
  const app = await day.restart();
  await day.workWhole(added.visit);
  expect(stopsOn(visit.date, app.plan, app.agenda()).offRoute).toMatchObject([
    { visit: { status: "done" } },
  ]);
  await app.setOnline(true);
  expect(day.held(added.visit)).toMatchObject({ status: "done", flags: ["unplanned"] });
});

test("observations stay on screen through a lost reply and a restart, and all are needed", async () => {
  const day = await promoterDay({
    steps: [{ id: "shelf", label: "Shelf", type: "products", required: true, fields: ["present"] }],
  });
  const { stop, server, template } = day;
  const shelf = day.step("shelf");
  const [missing, ...rest] = Array.from({ length: 500 }, () => ({
    productId: server.rows.products.add({ id: randomUUID() }).id,
    value: { present: true },
  }));
  const productCounts = { [template.id]: 500 };
  await day.app.outbox.checkIn(stop, HERE);
  await day.app.outbox.observe(stop, shelf, [missing, { ...missing, value: { present: false } }]);
  await expect(day.app.outbox.readyToCheckOut(stop, productCounts)).rejects.toMatchObject({
    details: { missing: [shelf] },
  });
  server.switches.loseReplies = true;
  await day.app.setOnline(true);
  server.switches.loseReplies = false;
  await day.app.outbox.observe(stop, shelf, rest);
  await day.app.endRound();

  const app = await day.restart();
  const shown = observedAt(app.stop(stop.visit).visit, shelf);
  expect([app.items, shown.size, shown.get(missing.productId)]).toEqual([
    [],
    500,
    { present: false },
  ]);

  // The plan tells of the check-out before its reply does, and has no observations for a finished visit.
  await app.outbox.observe(stop, shelf, [missing]);
  await app.outbox.checkOut(stop, { productCounts });
  server.switches.loseReplies = true;
  await app.setOnline(true);
  server.switches.loseReplies = false;
  app.plan = await app.fetchPlan();
  expect(observedAt(app.stop(stop.visit).visit, shelf).get(missing.productId)).toEqual(
    missing.value,
  );
});

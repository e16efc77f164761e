import { uploadMedia } from "@shelftrail/domain/api/media";
import { describe, expect, test } from "vitest";
import { stateOf } from "../../services/outbox/format";
import { photoIdsOf, receiptOf } from "../../services/outbox/stop";
import { htmlReply } from "../support/nodePhone";
import { HERE, promoterDay } from "./promoterDay";

const healthy = (request, pass) => pass(request);
const textSteps = (length) =>
  Array.from({ length }, (_, i) => ({ id: `s${i}`, label: "Note", type: "text", required: false }));

describe("replies", () => {
  test("work shows at once, waits while offline at no cost, and goes in one request", async () => {
    const day = await promoterDay();
    const { app, visits } = day;
    await day.workWhole(visits[1]);
    await day.workWhole(visits[0]);
    await app.fireTimers();

    expect(app.stop(visits[0]).visit.status).toBe("done");
    expect(receiptOf(app.stop(visits[0]))).toBe("waiting");
    expect(app.items.map(({ failures }) => failures)).toEqual(Array(8).fill(0));

    await app.setOnline(true);
    expect(day.batchSizes()).toEqual([8]);
    expect(visits.map(day.held)).toMatchObject([{ status: "done" }, { status: "done" }]);
    expect(receiptOf(app.stop(visits[0]))).toBe("received");
  });

  test.each([
    ["a Wi-Fi login page", "foreign_reply", () => htmlReply(200)],
    ["a proxy's 403", "foreign_reply", () => htmlReply(403)],
    ["a 502", "server_error", () => htmlReply(502)],
    [
      "a reply that names no change",
      "foreign_reply",
      () => ({ status: 200, headers: {}, data: { results: [], visits: [] } }),
    ],
    [
      "a lost reply",
      "no_reply",
      (sent, pass) => pass(sent).then(() => Promise.reject(new Error())),
    ],
  ])("%s refuses nothing and removes nothing", async (_, cause, network) => {
    const day = await promoterDay();
    await day.app.outbox.checkIn(day.stop, HERE);
    day.network = network;
    await day.app.setOnline(true);
    expect(day.app.items).toMatchObject([{ failures: 1, trouble: { cause } }]);

    day.network = healthy;
    await day.app.fireTimers();
    expect(day.app.items).toEqual([]);
    expect(day.held(day.visits[0])).toMatchObject({ status: "checked_in", revision: 2 });
  });

  test.each([401, 408, 429])("a %d counts as no failure, and is tried again", async (status) => {
    const day = await promoterDay();
    await day.app.outbox.checkIn(day.stop, HERE);
    day.server.switches.failWith = status;
    await day.app.setOnline(true);
    for (let i = 0; i < 6; i++) await day.app.fireTimers();
    expect(day.app.items).toMatchObject([{ failures: 0 }]);

    day.server.switches.failWith = 0;
    await day.app.fireTimers();
    expect(day.app.items).toEqual([]);
  });

  test("pauses grow, the fifth failure flags the item, and reconnecting starts a new round", async () => {
    const day = await promoterDay();
    const { app } = day;
    await app.outbox.checkIn(day.stop, HERE);
    day.server.switches.loseReplies = true;
    await app.setOnline(true);
    const pauses = await app.endRound();
    expect(day.batchSizes()).toEqual([1, 1, 1, 1, 1, 0]);
    expect(pauses).toEqual(pauses.toSorted((a, b) => a - b));
    expect(pauses.every(Number.isInteger)).toBe(false);
    expect(app.items.map(stateOf)).toEqual(["flagged"]);

    await app.setOnline(false);
    await app.setOnline(true);
    expect(app.items).toMatchObject([{ failures: 1 }]);
  });

  test("new work never overtakes a flagged change", async () => {
    const day = await promoterDay();
    const { app, stop } = day;
    await app.outbox.answer(stop, day.step("price"), 1);
    day.server.switches.failWith = 500;
    await app.setOnline(true);
    await app.endRound();

    day.server.switches.failWith = 0;
    await app.outbox.answer(stop, day.step("price"), 2);
    await app.rest();
    expect(app.items).toEqual([]);
    expect(day.held(stop.visit).answers).toMatchObject([{ value: 2 }]);
  });

  test("one change that a firewall always stops is set aside and kept, and the day goes on", async () => {
    const day = await promoterDay();
    const { app } = day;
    await app.outbox.checkIn(day.stop, HERE);
    await app.outbox.answer(day.stop, day.step("notes"), "<b>promo</b>");
    for (const visit of day.visits) await day.workWhole(visit);
    day.network = (request, pass) =>
      request.data.includes("<b>") ? htmlReply(403) : pass(request);
    await app.setOnline(true);
    await app.endRound();

    expect(day.visits.map(day.held)).toMatchObject([{ status: "done" }, { status: "done" }]);
    expect(app.items).toMatchObject([
      { trouble: { cause: "blocked" }, change: { stepId: "notes" } },
    ]);
  });

  test("a refused change keeps its reason, is not sent again unasked, and blocks nothing", async () => {
    const day = await promoterDay();
    const { app, visits } = day;
    await app.outbox.skip(day.stop, "Closed");
    await app.outbox.markRead(visits[0].id, "A document that is gone");
    await day.workWhole(visits[1]);
    day.server.rows.editVisit(visits[0].id, { status: "done" });
    await app.setOnline(true);
    await app.outbox.sendAll();

    const [skip, ...others] = app.items;
    expect(others).toEqual([]);
    expect(day.batchSizes()).toEqual([6]);
    expect(skip.trouble).toMatchObject({
      cause: "refused",
      message: "This visit is already finished.",
    });
    expect(receiptOf(app.stop(visits[0]))).toBe("attention");
    expect(day.held(visits[1]).status).toBe("done");

    day.server.rows.editVisit(visits[0].id, { status: "pending" });
    await app.outbox.retry([skip.id]);
    expect((await day.restart()).items).toEqual([]);
  });

  test("after a refused check-out the visit shows as left open, and later visits arrive", async () => {
    const day = await promoterDay();
    for (const visit of day.visits) await day.workWhole(visit);
    const extra = day.server.rows.saveTemplate({ name: "Extra", steps: day.template.steps });
    day.held(day.visits[0]).templateIds = [day.template.id, extra.id];
    await day.app.setOnline(true);

    expect(day.visits.map((visit) => day.app.stop(visit).visit)).toMatchObject([
      { status: "checked_in", flags: ["left_open"], checkOutAt: null },
      { status: "done" },
    ]);
  });
});

describe("batches", () => {
  async function dayOfAnswers(count, text) {
    const day = await promoterDay({ steps: textSteps(100), stops: 3 });
    for (let i = 0; i < count; i++) {
      const stop = day.app.stop(day.visits[Math.floor(i / 100)]);
      await day.app.outbox.answer(stop, day.step(`s${i % 100}`), text);
    }
    return day;
  }

  test("300 changes take two requests", async () => {
    const day = await dayOfAnswers(300, "ok");
    await day.app.setOnline(true);
    expect(day.batchSizes()).toEqual([200, 100]);
  });

  test("long texts are split by their bytes, before the server has to refuse them", async () => {
    const day = await dayOfAnswers(100, "✓".repeat(5000));
    const statuses = [];
    day.network = async (request, pass) => {
      const reply = await pass(request);
      statuses.push(reply.status);
      return reply;
    };
    await day.app.setOnline(true);
    expect(statuses).toEqual([200, 200]);
  });

  test("a batch too large for a proxy is halved until it passes", async () => {
    const day = await dayOfAnswers(20, "ok");
    day.network = (request, pass) => (request.data.length > 1500 ? htmlReply(413) : pass(request));
    await day.app.setOnline(true);
    expect(day.held(day.visits[0]).answers).toHaveLength(20);
  });
});

describe("photos", () => {
  async function dayWithPhotos(...names) {
    const day = await promoterDay();
    const { app, stop } = day;
    await app.outbox.checkIn(stop, HERE);
    const pictures = names.map((name) => Buffer.from(name));
    await app.outbox.addPhotos(stop, day.step("shelf"), app.snap(...pictures));
    return { day, app, ids: photoIdsOf(app.stop(stop.visit).visit, day.step("shelf")) };
  }

  test("bytes follow the small changes, and a file goes only once the server has it", async () => {
    const { day, app, ids } = await dayWithPhotos("one", "two");
    await day.workWhole(day.visits[0]);
    day.network = (request, pass) => (request.url === "/media" ? htmlReply(200) : pass(request));
    await app.setOnline(true);
    expect(day.held(day.visits[0]).status).toBe("done");
    await app.outbox.forget([day.visits[0].id]);
    expect([...app.disk.files.keys()]).toEqual(ids);

    day.network = healthy;
    await app.fireTimers();
    expect(ids.map((id) => String(day.server.rows.media.need(id).bytes))).toEqual(["one", "two"]);
    await app.outbox.forget([day.visits[0].id]);
    expect(app.disk.files.size).toBe(0);
  });

  test("a missing file and a refused one block no other", async () => {
    const { day, app, ids } = await dayWithPhotos("gone", "taken", "fine");
    app.disk.files.delete(ids[0]);
    day.server.rows.media.add({ id: ids[1], bytes: Buffer.from("other") });
    await app.setOnline(true);

    expect(app.items.map(({ trouble }) => trouble.cause)).toEqual(["file_gone", "refused"]);
    expect(app.disk.files.has(ids[1])).toBe(true);
    expect(day.server.rows.media.has(ids[2])).toBe(true);
  });

  test("a step takes five photos, and a removed one is never sent", async () => {
    const { day, app, ids } = await dayWithPhotos(..."123456");
    await app.outbox.removePhoto(day.stop, day.step("shelf"), ids[0]);
    await app.setOnline(true);
    expect(ids).toHaveLength(5);
    expect(day.server.sentTo(uploadMedia).map(({ id }) => id)).toEqual(ids.slice(1));
  });
});

describe("users", () => {
  test("unsent work outlasts sign-out, and is never shown to or sent as the next user", async () => {
    const day = await promoterDay();
    const { app, server } = day;
    await day.workWhole(day.visits[0]);
    await app.session.signOut();
    const next = server.rows.users.add({ name: "Bia", email: "bia@agency.test", role: "promoter" });
    await app.session.begin(server.sessionOf(next));
    await app.setOnline(true);
    expect([app.items, day.batchSizes()]).toEqual([[], []]);

    await app.session.begin(server.sessionOf(day.user));
    await app.rest();
    expect(day.held(day.visits[0]).status).toBe("done");
  });

  test("when the session expires, the outbox is intact after signing in again", async () => {
    const day = await promoterDay();
    await day.workWhole(day.visits[0]);
    day.server.rows.secrets.clear();
    await day.app.setOnline(true);
    expect(day.app.session.current()).toBeNull();

    await day.app.session.begin(day.server.sessionOf(day.user));
    await day.app.rest();
    expect(day.held(day.visits[0]).status).toBe("done");
  });
});

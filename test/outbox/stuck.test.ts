import { listExceptions } from "@shelftrail/domain/api/exceptions";
import { getVisit } from "@shelftrail/domain/api/history";
import { expect, onTestFinished, test } from "vitest";
import { stateOf } from "../../services/outbox/format";
import { PASSWORD } from "../support/agency";
import { htmlReply, launchApp } from "../support/nodePhone";
import { startTestServer } from "../support/testServer";
import { HERE, promoterDay } from "./promoterDay";

const healthy = (request, pass) => pass(request);
const serverError = () => htmlReply(500);
const changesIn = (request) => (request.url === "/sync" ? JSON.parse(request.data).changes : []);

/** A network on which every batch fails that holds such a change of this visit's. */
const failing =
  (visit, kind, reply = serverError) =>
  (request, pass) =>
    changesIn(request).some(({ type, visitId }) => type === kind && visitId === visit.id)
      ? reply()
      : pass(request);

async function sendUntilQuiet(app) {
  await app.setOnline(true);
  await app.endRound();
}

const DONE = { status: "done", flags: [] };

test.each([
  ["checkin", "a 500", serverError, { status: "pending", answers: [] }, 3],
  ["answer", "a 500", serverError, { flags: ["left_open"], answers: [] }, 2],
  ["checkout", "a 500", serverError, { flags: ["left_open"], checkOutAt: null }, 0],
  ["checkout", "no reply", () => Promise.reject(new Error()), { flags: ["left_open"] }, 0],
])("one %s that always gets %s holds up only its visit", async (kind, _, reply, held, behind) => {
  const day = await promoterDay({ stops: 3 });
  for (const visit of day.visits) await day.workWhole(visit);
  day.network = failing(day.visits[1], kind, reply);
  await sendUntilQuiet(day.app);

  expect(day.visits.map(day.held)).toMatchObject([DONE, held, DONE]);
  expect(day.app.stop(day.visits[1]).visit.status).toBe("done");
  await day.app.outbox.sendAll();
  expect(day.app.items.map(stateOf)).toEqual(["flagged", ...Array(behind).fill("waiting")]);

  day.network = healthy;
  await day.app.outbox.retry([day.app.items[0].id]);
  expect(day.app.items).toEqual([]);
  expect(day.visits.map(day.held)).toMatchObject([DONE, DONE, DONE]);
});

test("after a restart new work passes a stuck check-in, which then arrives during another visit", async () => {
  const day = await promoterDay();
  await day.workWhole(day.visits[0]);
  day.network = failing(day.visits[0], "checkin");
  await sendUntilQuiet(day.app);

  const app = await day.restart();
  await app.setOnline(true);
  await app.outbox.checkIn(app.stop(day.visits[1]), HERE);
  await app.rest();
  const here = { status: "checked_in", flags: [] };
  expect(day.visits.map(day.held)).toMatchObject([{ status: "pending" }, here]);

  day.network = healthy;
  await app.outbox.answer(app.stop(day.visits[1]), day.step("tidy"), true);
  await app.rest();
  expect(app.items).toEqual([]);
  expect(day.visits.map(day.held)).toMatchObject([DONE, here]);
});

test("a check-out that a firewall stops costs no later visit its check-in", async () => {
  const day = await promoterDay();
  for (const visit of day.visits) await day.workWhole(visit);
  day.network = failing(day.visits[0], "checkout", () => htmlReply(403));
  await sendUntilQuiet(day.app);
  expect(day.visits.map(day.held)).toMatchObject([{ flags: ["left_open"] }, DONE]);
});

test.each([
  ["is down", serverError, 0],
  ["cannot write", (sent, pass) => (changesIn(sent).length ? serverError() : pass(sent)), 3],
])("when a server that %s recovers, the day arrives in order", async (_, network, stuck) => {
  const day = await promoterDay({ stops: 3 });
  for (const visit of day.visits) await day.workWhole(visit);
  const order = day.app.items.map(({ id }) => id);
  day.network = network;
  await sendUntilQuiet(day.app);
  expect(day.app.items.filter((item) => item.stuck)).toHaveLength(stuck);

  day.network = healthy;
  await day.app.outbox.sendAll();
  expect(day.server.rows.ledger).toEqual(order);
  expect(day.visits.map(day.held)).toMatchObject([DONE, DONE, DONE]);
});

test("the real server shows the office a stuck check-out as left open, until it arrives", async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const agency = await server.agency();
  const promoter = await agency.user("promoter");
  const { visits } = await agency.route(promoter, { stores: 2 });
  let network = failing(visits[0], "checkout");
  const app = launchApp({ server, network: (request, pass) => network(request, pass) });
  await app.signIn(promoter, PASSWORD);
  app.plan = await app.fetchPlan();
  await app.setOnline(false);
  for (const visit of visits) {
    await app.outbox.checkIn(app.stop(visit), HERE);
    server.clock.advance(10 * 60_000);
    await app.outbox.checkOut(app.stop(visit));
  }
  await sendUntilQuiet(app);

  const held = () => Promise.all(visits.map((params) => agency.admin.call(getVisit, { params })));
  const exceptions = async () => (await agency.admin.call(listExceptions)).items;
  expect(await held()).toMatchObject([{ status: "checked_in" }, DONE]);
  expect(await exceptions()).toMatchObject([{ kind: "left_open" }]);

  network = healthy;
  await app.outbox.sendAll();
  expect(await held()).toMatchObject([DONE, DONE]);
  expect(await exceptions()).toEqual([]);
});

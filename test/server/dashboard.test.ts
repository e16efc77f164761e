import { getDashboard, getTrend } from "@shelftrail/domain/api/dashboard";
import { acceptSecondRecord } from "@shelftrail/domain/api/visitsReview";
import { instantIn } from "@shelftrail/domain/rules/dates";
import { afterAll, expect, test } from "vitest";
import { noticeLatePromoters } from "../../server/reports/lateNotices";
import { phoneOn } from "../support/changes";
import { mailsTo } from "../support/mail";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const phone = phoneOn(server.clock);
const itIs = (time) => server.clock.set(instantIn("America/Sao_Paulo", "2026-03-11", time));

async function expectedAt(agency, fields, ...arrivals) {
  const promoter = await agency.user("promoter", fields);
  const route = await agency.route(promoter, { stores: arrivals.length });
  await server.sql("update visits set planned_arrival = ($2::text[])[seq] where route_id = $1", [
    route.id,
    arrivals,
  ]);
  return { ...promoter, route, visits: route.visits };
}

test("a promoter is late 15 minutes after the first expected arrival, and then behind by the plan's times", async () => {
  const agency = await server.agency();
  const ana = await expectedAt(agency, { phone: "11 98888-0001" }, "08:20", "09:10", "10:00");
  async function at(time, query = {}) {
    itIs(time);
    return (await agency.admin.call(getDashboard, { query })).routes[0];
  }
  expect(await at("08:34")).toMatchObject({ late: false, overdueMin: 14 });
  expect(await at("08:35")).toMatchObject({
    late: true,
    dueAt: "08:20",
    dueStoreBranch: "Avenida Paulista, 1578",
    promoterPhone: "11 98888-0001",
  });

  // She begins with her last stop, which puts her one stop into the day.
  await phone.send(ana, phone.checkIn(ana.visits[2]));
  expect(await at("09:50")).toMatchObject({ late: false, dueAt: "09:10", overdueMin: 40 });

  await agency.route(ana, { date: "2026-03-12" });
  expect(await at("12:00", { date: "2026-03-12" })).toMatchObject({ late: false, dueAt: null });
});

test("work off the plan stands beside it, also when its whole route is gone", async () => {
  itIs("10:00");
  const { admin, ...agency } = await server.agency();
  const ana = await expectedAt(agency, { name: "Ana" }, "08:00", "09:00");
  const bia = await expectedAt(agency, { name: "Bia" }, "08:00");
  await admin.send("DELETE", `/visits/${ana.visits[0].id}`);
  await admin.send("DELETE", `/routes/${bia.route.id}`);
  await phone.send(ana, phone.checkIn(ana.visits[0]), phone.checkOut(ana.visits[0]));
  await phone.send(bia, phone.checkIn(bia.visits[0]));

  const board = await admin.call(getDashboard);
  expect(getDashboard.response.parse(board)).toEqual(board);
  expect(board).toMatchObject({
    routes: [{ promoterName: "Ana", done: 0, pending: 1, offPlanDone: 1, late: false }],
    withoutRoute: [
      { promoterName: "Bia", offPlanInProgress: 1, atStoreName: bia.route.stores[0].name },
    ],
  });
});

test("a skipped stop asks for attention until it is closed, and an absent promoter's stops wait", async () => {
  const { admin, ...agency } = await server.agency();
  const ana = await expectedAt(agency, {}, "08:00", "09:00", "10:00");
  await phone.send(ana, { ...phone.skip(ana.visits[0], "Entry refused"), note: "No badge" });
  const date = agency.today();
  await agency.insert("absences", { promoterId: ana.id, startsOn: date, endsOn: date });

  const board = await admin.call(getDashboard);
  expect(board).toMatchObject({
    skippedStops: [{ visitId: ana.visits[0].id, reason: "Entry refused", note: "No badge" }],
    exceptions: [{ evidence: { skipNote: "No badge" } }],
    waitingStops: 2,
    routes: [{ absent: true, late: false }],
  });
  await admin.send("POST", `/exceptions/${board.exceptions[0].id}/close`, {});
  expect((await admin.call(getDashboard)).skippedStops).toEqual([]);
});

test("a supervisor hears of their late promoters together and once, unless they turned it off", async () => {
  itIs("07:00");
  const agency = await server.agency();
  const [mailed, pushed, deaf] = await Promise.all(
    [true, true, false].map((lateNotices) => agency.user("supervisor", { lateNotices })),
  );
  await pushed.send("POST", "/devices", { token: "ExponentPushToken[boss]" });
  const hire = (name, { id }, time) => expectedAt(agency, { name, supervisorId: id }, time);
  const [ana, , punctual] = [
    await hire("Ana", mailed, "08:05"),
    await hire("Bia", mailed, "08:12"),
    await hire("Caio", mailed, "08:10"),
    await hire("Duda", mailed, "08:40"),
    await hire("Edu", pushed, "08:00"),
    await hire("Fê", deaf, "08:00"),
  ];
  async function mailsAt(time) {
    itIs(time);
    await server.runJob(noticeLatePromoters);
    return (await mailsTo(server, mailed)).map(({ text }) => text.match(/^- .*/gm));
  }
  itIs("08:15");
  await phone.send(punctual, phone.checkIn(punctual.visits[0]));
  await ana.send("GET", "/today");

  expect(await mailsAt("08:21")).toEqual([]);
  const first = [
    expect.stringMatching(/Ana: Expected at 08:05: Mercado \d+, Avenida Paulista.*in touch/),
    expect.stringMatching(/Bia: .*No signal/),
  ];
  expect(await mailsAt("08:27")).toEqual([first]);
  expect(await mailsAt("09:00")).toEqual([first]);
  expect(await mailsAt("09:30")).toEqual([first, [expect.stringContaining("Duda")]]);
  expect(await mailsAt("15:00")).toHaveLength(2);

  expect(server.receiver.pushes).toMatchObject([
    { title: "1 promoter has no check-in yet", body: "Edu" },
  ]);
  expect([...(await mailsTo(server, pushed)), ...(await mailsTo(server, deaf))]).toEqual([]);
});

test("the admins hear of a late promoter who has no supervisor", async () => {
  itIs("07:00");
  const agency = await server.agency();
  const unconfirmed = await agency.user("admin", { emailProven: false });
  const supervisor = await agency.user("supervisor", { lateNotices: false });
  await expectedAt(agency, { name: "Ana" }, "08:00");
  await expectedAt(agency, { name: "Bia", supervisorId: supervisor.id }, "08:00");
  itIs("08:20");
  await server.runJob(noticeLatePromoters);
  expect((await mailsTo(server, agency.admin)).map(({ text }) => text.match(/^- \w+/gm))).toEqual([
    ["- Ana"],
  ]);
  expect(await mailsTo(server, unconfirmed)).toEqual([]);
});

test("the last weeks count a second phone's work that is accepted days later", async () => {
  const { admin, ...agency } = await server.agency();
  const ana = await expectedAt(agency, {}, "08:00");
  const [visit] = ana.visits;
  await phone.send(ana, phone.skip(visit));
  await phone.send(ana, phone.checkIn(visit), phone.checkOut(visit));
  server.clock.set("2026-03-16T13:00:00Z");
  const tally = async () =>
    (await admin.call(getTrend)).days.find(({ date }) => date === visit.date);
  expect(await tally()).toMatchObject({ done: 0, skipped: 1 });
  await admin.call(acceptSecondRecord, { params: visit });
  expect(await tally()).toMatchObject({ done: 1, skipped: 0 });
});

import { randomUUID } from "node:crypto";
import { deleteAbsence, listAbsences } from "@shelftrail/domain/api/absences";
import { listVisitsToPlace, placeVisits } from "@shelftrail/domain/api/placements";
import { copyLastWeek } from "@shelftrail/domain/api/week";
import { afterAll, beforeEach, expect, test } from "vitest";
import { withdrawCopies } from "../../server/routes/withdrawCopies";
import { midnightSweep } from "../../server/visits/sweep";
import { phoneOn } from "../support/changes";
import { mailsTo } from "../support/mail";
import { idsOf, planningOffice, stopsAt, storeIdsOn } from "../support/planning";
import { startTestServer, TEST_NOW } from "../support/testServer";

const [TODAY, TOMORROW] = ["2026-03-11", "2026-03-12"];

const server = await startTestServer();
const phone = phoneOn(server.clock);
afterAll(server.stop);

let agency, supervisor, ana, bruno, stores, draft, published, reread, routesOf, refusal;
beforeEach(async () => {
  server.clock.set(TEST_NOW);
  ({ agency, supervisor, ana, bruno, stores, draft, published, reread, routesOf, refusal } =
    await planningOffice(server));
});

const place = (body) => supervisor.call(placeVisits, { body });
const giving = (visit, promoter, date = TODAY) => ({
  visitId: visit.id,
  promoterId: promoter.id,
  date,
});
const waiting = async (query = {}) => (await supervisor.call(listVisitsToPlace, { query })).items;
const work = (promoter, visit) => phone.send(promoter, phone.checkIn(visit), phone.checkOut(visit));
async function nextWeekOf(promoter) {
  await supervisor.call(copyLastWeek, { body: { from: "2026-03-16" } });
  return (await routesOf(promoter)).filter(({ date }) => date > "2026-03-15").map(storeIdsOn);
}

test("a no-show's stops are shared out, the rest waits, and the absence is on record", async () => {
  const carla = await agency.user("promoter");
  const route = await published(ana, stores.slice(0, 3));
  const own = await published(bruno, [stores[3]]);
  expect(idsOf(await waiting({ promoterId: ana.id, date: TODAY }))).toEqual(idsOf(route.visits));
  const body = {
    absent: { promoterId: ana.id, date: TODAY },
    visits: [
      { ...giving(route.visits[0], bruno), position: 1 },
      { ...giving(route.visits[2], carla), startTime: "10:00" },
    ],
  };
  expect(await place(body)).toMatchObject({
    moved: 2,
    unplaced: [{ storeId: stores[1].id }],
    drafts: [],
  });
  expect(await refusal("POST", "/placements", body)).toBe("409 stop_gone");

  expect(storeIdsOn(await reread(own))).toEqual([stores[3].id, stores[0].id]);
  expect(await routesOf(carla)).toMatchObject([
    { status: "published", startTime: "10:00", visits: [{ coversForName: "Ana" }] },
  ]);
  expect(idsOf(await waiting())).toEqual([route.visits[1].id]);
  expect(await nextWeekOf(ana)).toEqual([idsOf(stores.slice(0, 3))]);

  const { items } = await supervisor.call(listAbsences);
  expect(items).toMatchObject([{ promoterId: ana.id, from: TODAY, to: TODAY, coverId: null }]);
  await supervisor.call(deleteAbsence, { params: items[0] });
  expect(await reread(route)).toMatchObject({
    status: "published",
    visits: stopsAt(stores.slice(0, 3)),
  });
  expect(await routesOf(carla)).toEqual([]);
});

test("an urgent stop goes before the pending ones, once, and is not copied to next week", async () => {
  const route = await published(ana, stores.slice(0, 3));
  await work(ana, route.visits[0]);
  const urgent = (store) => ({
    id: randomUUID(),
    promoterId: ana.id,
    date: TODAY,
    storeId: store.id,
    doNext: true,
    note: "Empty shelf",
  });
  const stops = [
    urgent(stores[3]),
    { ...urgent(stores[2]), templateIds: [(await agency.template()).id] },
  ];
  expect([(await place({ stops })).moved, (await place({ stops })).moved]).toEqual([2, 0]);

  expect((await reread(route)).visits).toMatchObject([
    { status: "done" },
    { id: stops[0].id, templateIds: [] },
    { storeId: stores[1].id },
    { id: route.visits[2].id, plannedMin: 60 },
  ]);
  expect(await nextWeekOf(ana)).toEqual([idsOf(stores.slice(0, 3))]);
  expect((await routesOf(ana))[1].visits).toMatchObject(stopsAt(stores.slice(0, 3)));
});

test("a draft that takes published work is published only when asked", async () => {
  const { visits } = await published(ana);
  const unfinished = await draft(bruno, [stores[3]]);
  expect((await place({ visits: [giving(visits[0], bruno)] })).drafts).toMatchObject([
    { routeId: unfinished.id },
  ]);
  expect((await place({ visits: [giving(visits[1], bruno)], publishDrafts: true })).drafts).toEqual(
    [],
  );
  expect((await reread(unfinished)).status).toBe("published");
});

test("a skipped or missed visit stays on record, and is tried again once", async () => {
  const route = await published(ana, stores.slice(0, 2));
  await phone.send(ana, phone.skip(route.visits[0]));
  server.clock.set(`${TOMORROW}T11:00:00Z`);
  await server.runJob(midnightSweep);
  const body = { visits: route.visits.map((visit) => giving(visit, ana, TOMORROW)) };
  await place(body);
  expect(await refusal("POST", "/placements", body)).toBe("409 stop_gone");
  expect(await routesOf(ana)).toMatchObject([
    { visits: [{ status: "skipped" }, { status: "missed" }] },
    { status: "published", visits: [{ status: "pending" }, { status: "pending" }] },
  ]);
  expect(await nextWeekOf(ana)).toEqual([idsOf(stores.slice(0, 2))]);
});

test("a second try leaves out the task that was finished before the skip", async () => {
  const steps = [{ id: "tidy", label: "Tidy", type: "checkbox", required: true }];
  const [finished, left] = [
    await agency.template({ steps }),
    await agency.template({ name: "Prices" }),
  ];
  const stops = stopsAt([stores[0]], { templateIds: idsOf([finished, left]) });
  const [visit] = (await published(ana, [], { stops })).visits;
  await phone.send(
    ana,
    phone.checkIn(visit),
    phone.answer(visit, finished, finished.steps[0].id, true),
    phone.skip(visit),
  );
  await place({ visits: [giving(visit, bruno)] });
  expect(await routesOf(bruno)).toMatchObject([{ visits: [{ templateIds: [left.id] }] }]);
});

test("the rest of a leaver's started route waits instead of being missed, and their supervisor is told", async () => {
  const route = await published(ana, stores.slice(0, 3));
  await work(ana, route.visits[0]);
  await agency.admin.send("POST", `/users/${ana.id}/deactivate`, {});
  expect(await mailsTo(server, supervisor)).toMatchObject([
    { subject: "Ana's stores need another promoter", text: expect.stringContaining("placed: 2") },
  ]);
  server.clock.set(`${TOMORROW}T11:00:00Z`);
  await server.runJob(midnightSweep);
  expect(await waiting()).toMatchObject(
    route.visits.slice(1).map(({ id }) => ({ id, status: "pending" })),
  );

  await place({ visits: [giving(route.visits[1], bruno, TOMORROW)] });
  await supervisor.send("DELETE", `/visits/${route.visits[2].id}`);
  expect(await waiting()).toEqual([]);
  expect(await routesOf(bruno)).toMatchObject([
    { status: "published", visits: stopsAt([stores[1]]) },
  ]);
});

test("stops that a cover holds forget where a leaver's day started", async () => {
  await published(ana, stores, { date: TOMORROW, startLat: -23.123456, startLon: -46.654321 });
  await supervisor.send("POST", "/absences", {
    promoterId: ana.id,
    coverId: bruno.id,
    from: TOMORROW,
    to: TOMORROW,
  });
  const remembering = () => server.sql("select from visits where parts::text like '%23.123456%'");
  expect(await remembering()).toHaveLength(4);
  await agency.admin.send("POST", `/users/${ana.id}/deactivate`, {});
  expect(await remembering()).toEqual([]);
  expect((await routesOf(bruno))[0].visits).toMatchObject(Array(4).fill({ coversForName: "Ana" }));
});

test("deleting a cover leaves the stops that they held waiting", async () => {
  await published(ana, stores, { date: TOMORROW });
  await supervisor.send("POST", "/absences", {
    promoterId: ana.id,
    coverId: bruno.id,
    from: TOMORROW,
    to: TOMORROW,
  });
  expect((await agency.admin.send("DELETE", `/users/${bruno.id}`)).status).toBe(204);
  expect(await waiting()).toMatchObject(Array(4).fill({ promoterId: ana.id }));
});

test("work that turns out to be done already is taken from whoever has it now, and only that, however often it is asked", async () => {
  const [hers, his] = [
    await agency.template({ steps: [] }),
    await agency.template({ name: "Prices" }),
  ];
  const carla = await agency.user("promoter");
  const route = await published(ana, [], {
    stops: stopsAt(stores.slice(0, 2), { templateIds: [hers.id] }),
  });
  const own = stopsAt([stores[0]], { templateIds: [his.id] });
  await published(bruno, [], { stops: own });
  await supervisor.send("PATCH", `/routes/${route.id}`, { promoterId: carla.id, version: 2 });
  await place({ visits: (await routesOf(carla))[0].visits.map((visit) => giving(visit, bruno)) });
  await server.jobsDone();

  for (const visit of route.visits) await work(ana, visit);
  await server.jobsDone();
  await server.runJob(withdrawCopies, { companyId: agency.id, visitIds: idsOf(route.visits) });
  expect(await routesOf(bruno)).toMatchObject([{ visits: own }]);
  expect((await mailsTo(server, bruno)).at(-1).text).toContain("Ana has already been there");
  expect(JSON.stringify((await bruno.send("GET", "/today")).body)).toContain('"doneBy":"Ana"');
});

test("nothing is placed with someone absent, on a past day, or once it is worked", async () => {
  const { visits } = await published(ana);
  await work(ana, visits[0]);
  await agency.insert("absences", { promoterId: bruno.id, startsOn: TOMORROW, endsOn: TOMORROW });
  const refused = (...placement) =>
    refusal("POST", "/placements", { visits: [giving(...placement)] });
  expect(await refused(visits[1], bruno, TOMORROW)).toBe("409 promoter_absent");
  expect(await refused(visits[1], bruno, "2026-03-10")).toBe("409 past_day");
  expect(await refused(visits[0], bruno)).toBe("409 stop_gone");
});

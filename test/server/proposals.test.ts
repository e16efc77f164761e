import {
  acceptProposal,
  createProposal,
  discardProposal,
  getProposal,
  getProposalRequest,
  listProposals,
} from "@shelftrail/domain/api/proposals";
import { repeatRoutes } from "@shelftrail/domain/api/schedules";
import { addDays } from "@shelftrail/domain/rules/dates";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import migration from "../../server/db/migrations/021_contract_proposals";
import { workOutProposal } from "../../server/planning/proposals/job";
import { idsOf, planningOffice, stepsNorth, stopsAt, storeIdsOn } from "../support/planning";
import { startTestServer, TEST_NOW } from "../support/testServer";

const MONDAY = "2026-03-16";
const day = (offset) => addDays(MONDAY, offset);
const PATIENCE = { timeout: 60_000 };

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function teamOffice(storeCount = 4) {
  const office = await planningOffice(server, storeCount);
  const { supervisor, ana, stores } = office;
  const bodyOf = (fields = {}) => ({
    from: MONDAY,
    to: MONDAY,
    promoterIds: [ana.id],
    needs: stopsAt(stores, { times: 1 }),
    ...fields,
  });
  const start = (fields) => supervisor.call(createProposal, { body: bodyOf(fields) });
  const read = (params) => supervisor.call(getProposal, { params });
  async function finished(params) {
    await vi.waitUntil(async () => (await read(params)).status !== "running", PATIENCE);
    return read(params);
  }
  /** One that a process had begun so many times when it went away. */
  const interrupted = (attempts) =>
    office.agency.insert("proposals", {
      createdBy: supervisor.id,
      createdAt: server.clock.now(),
      startsOn: MONDAY,
      endsOn: MONDAY,
      promoterCount: 1,
      storeCount,
      request: JSON.stringify(bodyOf({ balance: true })),
      attempts,
    });
  return {
    ...office,
    bodyOf,
    start,
    read,
    finished,
    interrupted,
    propose: async (fields) => finished(await start(fields)),
    accept: (params, body) => supervisor.call(acceptProposal, { params, body }),
  };
}

test("a proposal becomes drafts once, as it was shown, and they can repeat", async () => {
  const { agency, supervisor, ana, bruno, stores, propose, read, accept, routesOf } =
    await teamOffice();
  const templateIds = [(await agency.template()).id];
  const needs = stopsAt(stores, { times: 1, plannedMin: 90, templateIds });
  const proposal = await propose({ promoterIds: [ana.id, bruno.id], needs });
  expect(proposal).toMatchObject({ status: "done", progress: 1, unplaced: [] });
  expect(proposal.routes[0]).toMatchObject({
    promoterId: ana.id,
    date: MONDAY,
    storeIds: idsOf(stores.slice(0, 2)),
  });
  expect(await routesOf(ana)).toEqual([]);

  const [first, second] = await Promise.all([accept(proposal), accept(proposal)]);
  expect(first).toMatchObject({ created: 2, leftOut: 0 });
  expect(second).toEqual(first);
  for (const { promoterId, date, storeIds, plannedKm, plannedMin } of proposal.routes) {
    const drafts = await routesOf({ id: promoterId });
    const visits = storeIds.map((storeId) => ({ storeId, templateIds, plannedMin: 90 }));
    expect(drafts).toMatchObject([{ date, plannedKm, plannedMin, status: "draft", visits }]);
  }
  expect((await supervisor.call(listProposals)).items).toMatchObject([
    { acceptedAt: expect.any(String) },
  ]);

  const [deleted] = await routesOf(bruno);
  await supervisor.send("DELETE", `/routes/${deleted.id}`);
  expect((await read(proposal)).acceptance.routeIds).toEqual(idsOf(await routesOf(ana)));
  await supervisor.call(repeatRoutes, { body: { routeIds: first.routeIds } });
  expect((await routesOf(ana)).map(({ date }) => date).sort()).toEqual([MONDAY, day(7)]);
});

test("a proposal says where a promoter waits for a store to open, and gives its address", async () => {
  const { agency, supervisor, propose } = await teamOffice(0);
  const address = "Rua Augusta, 900";
  const store = await agency.store({ ...stepsNorth(0), address, hours: "Mo-Su 13:00-22:00" });
  const proposal = await propose({ needs: stopsAt([store]) });
  expect(proposal.routes).toMatchObject([
    { plannedMin: 30, waits: [{ storeId: store.id, waitMin: 300, startsAt: "13:00" }] },
  ]);
  expect(await supervisor.call(getProposalRequest, { params: proposal })).toMatchObject({
    needs: [{ storeId: store.id, address }],
  });
});

test("a result that version 1.0 stored is migrated, and can be accepted", async () => {
  const { agency, stores, propose, read, accept } = await teamOffice();
  const closed = await agency.store({ hours: "Su 08:00-12:00" });
  const proposal = await propose({ needs: stopsAt([...stores, closed]) });
  const [{ promoterId, date, storeIds, plannedKm, plannedMin }] = proposal.routes;
  const result = {
    routes: [{ promoterId, date, storeIds, plannedKm, plannedMin }],
    unplaced: [{ storeId: closed.id, cause: "closed", visits: 1 }],
    alreadyPlanned: 0,
  };
  await server.sql("delete from proposals where id <> $1", [proposal.id]);
  await server.sql(
    "update proposals set result = $1, request = request - 'fill' - 'fromContracts'",
    [result],
  );
  await server.sql(migration.slice(migration.indexOf("update proposals")));
  expect(await read(proposal)).toEqual({
    ...proposal,
    routes: [{ ...proposal.routes[0], endsAt: null }],
  });
  expect(await accept(proposal)).toMatchObject({ created: 1, leftOut: 0 });
});

test("hours that have passed are not booked, when proposing or when accepting", async () => {
  onTestFinished(() => server.clock.set(TEST_NOW));
  server.clock.set("2026-03-11T16:29:00-03:00");
  const { agency, ana, bruno, stores, propose, accept, routesOf } = await teamOffice();
  const today = { from: agency.today(), to: agency.today() };
  const proposal = await propose(today);
  expect(proposal).toMatchObject({
    routes: [{ storeIds: idsOf(stores.slice(0, 2)), endsAt: "17:54" }],
  });
  await accept(proposal);
  expect(await routesOf(ana)).toMatchObject([{ startTime: "16:30" }]);

  const stale = await propose({ ...today, promoterIds: [bruno.id] });
  await server.sql("update companies set timezone = 'UTC' where id = $1", [agency.id]);
  expect(await accept(stale)).toMatchObject({ created: 0, leftOut: 2 });
  expect(await propose({ ...today, promoterIds: [bruno.id] })).toMatchObject({
    routes: [],
    unplaced: [{ cause: "nobody_free" }, { cause: "nobody_free" }],
  });
});

test("the break and the weekly limit hold, with the week's other routes counted", async () => {
  const { agency, ana, stores, draft, propose } = await teamOffice(9);
  const mealBreak = { minutes: 60, from: "11:30", to: "14:00" };
  await agency.admin.send("PATCH", "/company", { mealBreak });
  const needs = stopsAt(stores, { plannedMin: 110 });
  expect((await propose({ needs })).routes).toMatchObject([{ plannedMin: 458, endsAt: "16:38" }]);

  await agency.admin.send("PATCH", "/company", { weeklyLimitMin: 600 });
  await draft(ana, [], { date: day(5), stops: stopsAt([stores[0]], { plannedMin: 300 }) });
  const limited = await propose({ needs, to: day(1) });
  expect(limited.routes.flatMap(({ added }) => added)).toHaveLength(2);
  expect(limited.unplaced).toMatchObject(Array(7).fill({ cause: "weekly_limit" }));
});

describe("planning what the contracts lack", () => {
  async function contractOffice() {
    const office = await teamOffice(5);
    const { agency } = office;
    const [own, cola, soap] = await Promise.all(
      ["Own", "Cola", "Soap"].map((name) => agency.template({ name, brand: name })),
    );
    const contract = ({ id: templateId }, { id: storeId }, terms = {}) =>
      agency.insert("contracts", {
        templateId,
        storeId,
        times: 1,
        per: "week",
        plannedMin: 20,
        startsOn: MONDAY,
        ...terms,
      });
    const missing = (fields) =>
      office.propose({
        to: day(6),
        promoterIds: undefined,
        needs: [],
        fromContracts: true,
        fill: true,
        ...fields,
      });
    const ownStops = (...stores) => stopsAt(stores, { templateIds: [own.id] });
    return { ...office, own, cola, soap, contract, missing, ownStops };
  }

  test("a new brand joins the stops and routes that there are, as it was shown", async () => {
    const { ana, stores, own, cola, soap, contract, missing, ownStops, published, accept, reread } =
      await contractOffice();
    const route = await published(ana, [], { date: day(2), stops: ownStops(stores[2], stores[0]) });
    await Promise.all([
      contract(cola, stores[0]),
      contract(cola, stores[3]),
      contract(soap, stores[4]),
    ]);

    const proposal = await missing({ brand: "cola" });
    expect(proposal).toMatchObject({ promoterCount: 2, storeCount: 2, unplaced: [] });
    expect(proposal.routes).toMatchObject([
      {
        before: { km: route.plannedKm, endsAt: "09:16", published: true },
        plannedKm: 7.784,
        endsAt: expect.stringMatching(/^10:0/),
      },
    ]);
    expect(await reread(route)).toEqual(route);

    expect(await accept(proposal)).toMatchObject({
      created: 0,
      changed: 1,
      published: 1,
      routeIds: [route.id],
      leftOut: 0,
    });
    const filled = await reread(route);
    expect(filled).toMatchObject({
      status: "published",
      plannedKm: 7.784,
      plannedMin: proposal.routes[0].plannedMin,
    });
    expect(storeIdsOn(filled)).toEqual(proposal.routes[0].storeIds);
    expect(filled.visits.filter(({ storeId }) => storeId !== stores[3].id)).toMatchObject([
      { id: route.visits[0].id, plannedMin: 30 },
      { id: route.visits[1].id, plannedMin: 50, templateIds: [own.id, cola.id] },
    ]);
    expect(await missing({ brand: "Cola" })).toMatchObject({ routes: [], unplaced: [] });
  });

  test("a stop counts for a listed store only if it carries the tasks", async () => {
    const { ana, stores, cola, ownStops, draft, propose } = await contractOffice();
    await draft(ana, [], { date: MONDAY, stops: ownStops(stores[0]) });
    expect(
      await propose({ fill: true, needs: stopsAt([stores[0]], { templateIds: [cola.id] }) }),
    ).toMatchObject({
      alreadyPlanned: 0,
      routes: [{ added: [{ joins: true }] }],
    });
  });

  test("brands share stops, and each week gets its visits on the days that are set", async () => {
    const { ana, stores, cola, soap, contract, missing, accept, routesOf } = await contractOffice();
    await contract(cola, stores[0], { times: 3 });
    await contract(soap, stores[0], { weekdays: [3], plannedMin: 45 });
    await accept(await missing({ to: day(13), promoterIds: [ana.id] }));
    const visits = (await routesOf(ana)).flatMap((route) => route.visits);
    expect(visits.map(({ date }) => date < day(7))).toEqual([
      true,
      true,
      true,
      false,
      false,
      false,
    ]);
    expect(visits.filter(({ templateIds }) => templateIds.length === 2)).toMatchObject(
      [day(2), day(9)].map((date) => ({ date, plannedMin: 65 })),
    );
  });

  test("a day that was edited since is left as it is, and a rival proposal doubles nothing", async () => {
    const { supervisor, ana, stores, cola, contract, missing, ownStops, draft, accept } =
      await contractOffice();
    const monday = await draft(ana, [], { date: MONDAY, stops: ownStops(stores[0]) });
    await draft(ana, [], { date: day(1), stops: ownStops(stores[1]) });
    await Promise.all(stores.slice(0, 2).map((store) => contract(cola, store)));
    const [proposal, rival] = [await missing(), await missing()];
    await supervisor.send("POST", "/visits", { routeId: monday.id, storeId: stores[4].id });
    expect(await accept(proposal)).toMatchObject({ changed: 1, leftOut: 1 });
    expect(await accept(rival)).toMatchObject({ changed: 0, leftOut: 2 });
  });

  test("repeating days that have no drafts yet are joined, and what they will give is not missing", async () => {
    const { supervisor, ana, stores, own, cola, soap, contract, missing, ownStops } =
      await contractOffice();
    const repeating = (everyWeeks, startsOn, stops) =>
      supervisor.send("POST", "/schedules", {
        promoterId: ana.id,
        weekday: 1,
        everyWeeks,
        startsOn,
        stops,
      });
    await repeating(1, MONDAY, ownStops(stores[0]));
    await repeating(4, day(35), stopsAt([stores[0]], { templateIds: [soap.id] }));
    await Promise.all([
      contract(own, stores[0]),
      contract(cola, stores[0]),
      contract(soap, stores[0], { per: "month" }),
    ]);
    expect((await missing({ from: day(21), to: day(27) })).routes).toMatchObject([
      { date: day(21), added: [{ templateIds: [cola.id], joins: true }] },
    ]);
  });

  test("visits go into the repeating days at their line's rhythm, and only where those fall short", async () => {
    const {
      supervisor,
      ana,
      stores,
      own,
      cola,
      soap,
      contract,
      missing,
      ownStops,
      accept,
      routesOf,
    } = await contractOffice();
    const rhythm = { promoterId: ana.id, weekday: 1, everyWeeks: 1, startsOn: MONDAY };
    await supervisor.send("POST", "/schedules", {
      ...rhythm,
      stops: ownStops(stores[0], stores[1]),
    });
    const generate = (to) => supervisor.send("POST", "/schedules/generate", { from: MONDAY, to });
    await generate(day(13));
    await supervisor.send("DELETE", `/visits/${(await routesOf(ana))[0].visits[1].id}`);
    await contract(own, stores[1]);
    await contract(cola, stores[0]);
    await contract(soap, stores[0], { per: "fortnight" });

    expect(await accept(await missing({ to: day(13) }), { repeat: true })).toMatchObject({
      leftOut: 0,
      repeating: 2,
    });
    await generate(day(27));
    const tasks = (await routesOf(ana)).map(({ visits }) =>
      visits.map(({ templateIds }) => templateIds.length),
    );
    expect(tasks.slice(0, 2).sort()).toEqual([
      [2, 1],
      [3, 1],
    ]);
    expect(tasks.slice(2)).toEqual(tasks.slice(0, 2));
    expect(await missing({ to: day(27) })).toMatchObject({ routes: [], unplaced: [] });
  });
});

test("routes, absences, holidays and days off are left alone, and planned visits count", async () => {
  const { agency, supervisor, ana, stores, draft, propose } = await teamOffice(1);
  await draft(ana, stores, { date: MONDAY });
  await agency.insert("absences", { promoterId: ana.id, startsOn: day(1), endsOn: day(2) });
  await agency.admin.send("PATCH", "/company", { holidays: [day(3)] });
  const onSundays = await agency.store({ hours: "Su 08:00-12:00" });

  const proposal = await propose({
    to: day(6),
    needs: stopsAt([...stores, onSundays], { times: 4 }),
  });
  expect(proposal).toMatchObject({
    routes: [{ date: day(4) }, { date: day(5) }],
    alreadyPlanned: 1,
    unplaced: [
      { storeId: stores[0].id, visits: 1, cause: "too_few_days" },
      { storeId: onSundays.id, visits: 4, reason: expect.stringContaining("closed") },
    ],
  });
  await supervisor.call(discardProposal, { params: proposal });
  expect((await supervisor.call(listProposals)).items).toEqual([]);
});

test("accepting leaves out what has changed since, and overwrites nothing", async () => {
  const { agency, ana, bruno, stores, draft, propose, accept, routesOf } = await teamOffice(3);
  const everyDay = { to: day(2), needs: stopsAt(stores, { times: 3 }) };
  const carla = await agency.user("promoter");
  const [proposal, rival, orphan] = await Promise.all([
    propose(everyDay),
    propose({ to: day(4), promoterIds: [bruno.id] }),
    propose({ from: day(7), to: day(7), promoterIds: [carla.id] }),
  ]);
  const other = await agency.store(stepsNorth(9));
  await draft(ana, [other], { date: MONDAY });
  await draft(bruno, [stores[0]], { date: day(1) });
  await agency.admin.send("DELETE", `/stores/${stores[2].id}`);
  await agency.admin.send("DELETE", `/users/${carla.id}`);

  expect(await accept(proposal)).toMatchObject({ created: 2, leftOut: 6 });
  const days = (await routesOf(ana)).sort((a, b) => a.date.localeCompare(b.date));
  expect(days.map(storeIdsOn)).toEqual([[other.id], [stores[1].id], idsOf(stores.slice(0, 2))]);
  for (const stale of [rival, orphan])
    expect(await accept(stale)).toMatchObject({ created: 0, leftOut: 3 });
});

test("a running proposal shows progress, cannot be accepted, and ends when it is cancelled", async () => {
  const { supervisor, stores, start, read, refusal } = await teamOffice(29);
  const params = await start({ to: day(27), needs: stopsAt(stores, { times: 2, plannedMin: 5 }) });
  await vi.waitUntil(async () => (await read(params)).progress > 0, PATIENCE);
  expect(await read(params)).toMatchObject({ status: "running", routes: [] });
  expect(await refusal("POST", `/proposals/${params.id}/accept`)).toBe("409 proposal_not_ready");

  await supervisor.call(discardProposal, { params });
  await server.jobsDone();
  expect(await refusal("GET", `/proposals/${params.id}`)).toBe("404 not_found");
});

test("a proposal outlives its process, but not for ever", async () => {
  const { interrupted, finished } = await teamOffice();
  const [stopped, killed, doomed] = await Promise.all([0, 1, 3].map(interrupted));
  await workOutProposal.run(stopped, { ...server.services, signal: AbortSignal.abort() });
  await Promise.all([killed, doomed].map((proposal) => server.runJob(workOutProposal, proposal)));
  const ends = await Promise.all([stopped, killed, doomed].map(finished));
  expect(ends.map(({ status }) => status)).toEqual(["done", "done", "failed"]);
});

test("a request that cannot be planned is refused with the reason", async () => {
  const { agency, supervisor, stores, bodyOf, refusal, interrupted } = await teamOffice(1);
  const refused = (fields) => refusal("POST", "/proposals", bodyOf(fields));
  for (const fields of [
    { to: day(31) },
    { fromContracts: true },
    { to: day(-1) },
    { promoterIds: [] },
    { needs: [] },
    { needs: stopsAt([...stores, ...stores]) },
  ]) {
    expect(await refused(fields)).toBe("400 invalid_input");
  }
  expect(await refused({ from: day(-14), to: day(-8) })).toBe("422 range_is_over");
  expect(await refused({ promoterIds: [supervisor.id] })).toMatch("not_a_promoter");
  expect(await refused({ needs: stopsAt([await agency.store({ active: false })]) })).toMatch(
    "store_inactive",
  );
  await Promise.all(Array(10).fill(0).map(interrupted));
  expect(await refused()).toBe("429 too_many_proposals");
});

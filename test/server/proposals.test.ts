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
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { workOutProposal } from "../../server/planning/proposals/job";
import { idsOf, planningOffice, stepsNorth, stopsAt, storeIdsOn } from "../support/planning";
import { startTestServer } from "../support/testServer";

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
    accept: (params) => supervisor.call(acceptProposal, { params }),
  };
}

test("a proposal becomes drafts once, as it was shown, and they can repeat", async () => {
  const { agency, supervisor, ana, bruno, stores, propose, accept, routesOf } = await teamOffice();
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
  for (const { storeIds, waits, ...shown } of proposal.routes) {
    expect(waits).toEqual([]);
    const drafts = await routesOf({ id: shown.promoterId });
    const visits = storeIds.map((storeId) => ({ storeId, templateIds, plannedMin: 90 }));
    expect(drafts).toMatchObject([{ ...shown, status: "draft", visits }]);
  }
  expect((await supervisor.call(listProposals)).items).toMatchObject([
    { acceptedAt: expect.any(String) },
  ]);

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

test("a result that was stored without its waits still opens, and can be accepted", async () => {
  const { propose, read, accept } = await teamOffice();
  const proposal = await propose();
  await server.sql(
    "update proposals set result = result::jsonb #- '{routes,0,waits}' where id = $1",
    [proposal.id],
  );
  expect(await read(proposal)).toEqual(proposal);
  expect(await accept(proposal)).toMatchObject({ created: 1, leftOut: 0 });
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
  const { supervisor, stores, start, read, refusal } = await teamOffice(25);
  const params = await start({ to: day(27), needs: stopsAt(stores, { times: 20, plannedMin: 5 }) });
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
    { to: day(28) },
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

import { getDashboard } from "@shelftrail/domain/api/dashboard";
import { closeExceptions, listExceptions } from "@shelftrail/domain/api/exceptions";
import { afterAll, expect, test } from "vitest";
import { exceptionRows } from "../../server/reports/exceptionRows";
import { phoneOn } from "../support/changes";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const phone = phoneOn(server.clock);

test("a refused change of 1 MB never leaves the database", async () => {
  const agency = await server.agency();
  const promoter = await agency.user("promoter");
  const template = await agency.template();
  const [visit] = (await agency.route(promoter, { templates: [template] })).visits;
  await phone.send(promoter, phone.answer(visit, template, "notes", "ã".repeat(6000)));
  await phone.send(promoter, phone.answer(visit, template, "notes", "x".repeat(1_000_000)));
  await phone.send(promoter, phone.answer(visit, template, "no\0step", "Kept"));

  const rows = await agency.inCompany((tx) => exceptionRows(tx).execute());
  expect(JSON.stringify(rows).length).toBeLessThan(12_000);
  expect((await agency.admin.call(getDashboard)).exceptions).toMatchObject([
    { refused: { stepLabel: null, value: "Kept" } },
    { refused: { tooLarge: true, value: null } },
    { refused: { tooLarge: false, stepLabel: "Notes", value: "ã".repeat(6000) } },
  ]);
});

test("exceptions are filtered, and closed many at once, but for one that nobody has seen", async () => {
  const { admin, ...agency } = await server.agency();
  const [ana, bia] = [await agency.user("promoter"), await agency.user("promoter")];
  const today = await agency.route(ana, { stores: 3 });
  const [hers] = (await agency.route(bia)).visits;
  await phone.send(ana, phone.skip(today.visits[0]), phone.skip(today.visits[1]));
  await phone.send(bia, phone.checkIn(hers, { lat: -23.565 }));

  const list = (query = {}) => admin.call(listExceptions, { query });
  const totals = (...queries) =>
    Promise.all(queries.map(async (query) => (await list({ ...query, limit: 1 })).total));
  expect(
    await totals(
      {},
      { kind: "skipped" },
      { promoterId: bia.id },
      { storeId: today.stores[1].id },
      { to: "2026-03-10" },
      { from: "2026-03-11" },
    ),
  ).toEqual([3, 2, 1, 1, 0, 3]);

  const [newest] = (await list()).items;
  await phone.send(ana, phone.skip(today.visits[2]));
  const close = (exceptions) => admin.call(closeExceptions, { body: { exceptions, note: "Seen" } });
  expect(await close({ kind: "skipped", raisedUntil: newest.raisedAt })).toEqual({ closed: 2 });
  expect((await list()).items.map(({ visitId }) => visitId)).toEqual([today.visits[2].id, hers.id]);

  const { items: closed } = await list({ closed: true });
  expect(closed).toMatchObject(Array(2).fill({ note: "Seen", closedBy: admin.id }));
  expect(await close([newest.id, closed[0].id])).toEqual({ closed: 1 });
});

test("closing them all leaves open the work that waits to be accepted", async () => {
  const { admin, ...agency } = await server.agency();
  const ana = await agency.user("promoter");
  const [visit] = (await agency.route(ana)).visits;
  await phone.send(ana, phone.skip(visit));
  await phone.send(ana, phone.checkIn(visit), phone.checkOut(visit));
  const exceptions = { raisedUntil: server.clock.now().toISOString() };
  expect(await admin.call(closeExceptions, { body: { exceptions } })).toEqual({ closed: 1 });
  expect((await admin.call(listExceptions)).items).toMatchObject([{ secondRecord: true }]);
});

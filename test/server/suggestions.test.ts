import { placeVisits } from "@shelftrail/domain/api/placements";
import { suggestPlacements } from "@shelftrail/domain/api/suggestions";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { idsOf, planningOffice, stepsNorth, stopsAt, storeIdsOn } from "../support/planning";
import { startTestServer, TEST_NOW } from "../support/testServer";

// It is 10:00 on a Wednesday.
const TOMORROW = "2026-03-12";

let server;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(() => server.clock.set(TEST_NOW));
afterAll(() => server.stop());

/** Ana lives at the south end of a line of stores, and Carla at the north end. Bruno is away. */
async function office() {
  const made = await planningOffice(server, 9);
  const { lat: homeLat, lon: homeLon } = stepsNorth(10);
  return {
    ...made,
    carla: await made.agency.user("promoter", { name: "Carla", homeLat, homeLon }),
    at: (...steps) => steps.map((step) => made.stores[step - 1]),
    suggest: (body) => made.supervisor.call(suggestPlacements, { body }),
  };
}

test("each stop goes to who passes nearest, and placing them gives the days that were shown", async () => {
  const { supervisor, ana, bruno, carla, at, published, suggest, reread } = await office();
  const date = TOMORROW;
  const [south, north, away] = await Promise.all([
    published(ana, at(1, 3), { date }),
    published(carla, at(9, 8), { date }),
    published(bruno, at(2, 3, 7, 6), { date }),
  ]);
  const { placed, unplaced, days } = await suggest({ date, visitIds: idsOf(away.visits) });
  const [two, three, seven, six] = away.visits.map(({ id }) =>
    placed.find(({ visitId }) => visitId === id),
  );
  expect(unplaced).toEqual([]);
  expect(two).toMatchObject({
    promoterName: "Ana",
    position: 1,
    extraKm: 0,
    joins: false,
    startsAt: "08:39",
  });
  expect(two.others).toMatchObject([{ promoterId: carla.id, extraKm: 4.448 }]);
  expect(three).toMatchObject({ promoterId: ana.id, position: 2, joins: true });
  expect([seven, six]).toMatchObject(
    [2, 3].map((position) => ({ promoterId: carla.id, position, extraKm: 1.112, endsAt: "10:18" })),
  );
  expect(await reread(away)).toEqual(away);

  await supervisor.call(placeVisits, { body: { visits: placed } });
  for (const [route, steps] of [
    [south, [1, 2, 3]],
    [north, [9, 8, 7, 6]],
  ]) {
    const now = await reread(route);
    expect(storeIdsOn(now)).toEqual(idsOf(at(...steps)));
    expect(days.find(({ promoterId }) => promoterId === route.promoterId)).toMatchObject({
      before: { km: route.plannedKm },
      after: { km: now.plannedKm },
      warnings: [],
    });
  }
});

test("today counts from now and from where the promoter is", async () => {
  const { ana, carla, at, published, suggest } = await office();
  const route = await published(ana, at(1, 2, 6, 7));
  const checkIn = { clientId: randomUUID(), at: "2026-03-11T12:50:00Z", ...stepsNorth(6) };
  await ana.send("POST", `/visits/${route.visits[0].id}/skip`, {
    ...checkIn,
    clientId: randomUUID(),
    reason: "Closed",
  });
  await ana.send("POST", `/visits/${route.visits[1].id}/checkin`, checkIn);

  const urgent = (step, fields) => ({ id: randomUUID(), ...stopsAt(at(step), fields)[0] });
  expect((await suggest({ stops: [urgent(3)] })).placed).toMatchObject([
    { promoterId: ana.id, position: 2, startsAt: "10:24" },
  ]);
  expect((await suggest({ stops: [urgent(8, { doNext: true })] })).placed).toMatchObject([
    { position: 2 },
  ]);

  const stop = urgent(9);
  server.clock.set("2026-03-11T13:02:00Z");
  expect(
    (await suggest({ stops: [stop], chosen: [{ visitId: stop.id, promoterId: carla.id }] })).days,
  ).toMatchObject([{ before: null, startTime: "10:05", after: { endsAt: "10:39" } }]);
});

test("an urgent call allows for the way from a refused door, or from the first stop of a day with no home", async () => {
  const { ana, bruno, carla, at, published, suggest } = await office();
  const [anas, carlas] = await Promise.all(
    [ana, carla, bruno].map((who) => published(who, at(9, 8))),
  );
  const stop = { id: randomUUID(), ...stopsAt(at(1), { doNext: true })[0] };
  const startFor = async ({ id }) =>
    (await suggest({ stops: [stop], chosen: [{ visitId: stop.id, promoterId: id }] })).placed[0]
      .startsAt;
  const skip = (who, { visits }, step) =>
    who.send("POST", `/visits/${visits[0].id}/skip`, {
      clientId: randomUUID(),
      at: "2026-03-11T12:50:00Z",
      reason: "Entry refused",
      ...stepsNorth(step),
    });
  expect(await startFor(bruno)).toBe("10:22");

  await skip(carla, carlas, 0);
  expect(await startFor(carla)).toBe("10:25");
  await skip(ana, anas, 9);
  expect(await startFor(ana)).toBe("10:22");
});

test("nobody is suggested past their shift, weekly limit or absence, but a choice stands with a warning", async () => {
  const { agency, ana, bruno, carla, at, published, suggest, refusal } = await office();
  const date = TOMORROW;
  await published(ana, [], { date, stops: stopsAt(at(1), { plannedMin: 580 }) });
  const visitIds = idsOf((await published(bruno, at(2), { date })).visits);
  expect((await suggest({ visitIds })).placed).toMatchObject([
    { promoterId: carla.id, date, others: [] },
  ]);

  await agency.admin.send("PATCH", `/users/${carla.id}`, { weeklyLimitMin: 60 });
  await published(carla, at(9));
  expect((await suggest({ visitIds })).unplaced).toMatchObject([
    { visitId: visitIds[0], cause: "weekly_limit", reason: expect.stringContaining("Try") },
  ]);
  const choosing = ({ id }) => ({ visitIds, chosen: [{ visitId: visitIds[0], promoterId: id }] });
  expect((await suggest(choosing(carla))).days).toMatchObject([{ warnings: ["weekly_limit"] }]);
  expect((await suggest(choosing(ana))).days).toMatchObject([
    { warnings: ["past_shift"], after: { endsAt: "18:19" } },
  ]);

  await agency.insert("absences", { promoterId: carla.id, startsOn: date, endsOn: date });
  expect((await suggest({ visitIds })).unplaced).toMatchObject([{ cause: "nobody_free" }]);
  expect(await refusal("POST", "/placements/suggest", choosing(carla))).toBe("409 promoter_absent");
});

test("on another day a visit goes back to its own promoter, and one team can be asked alone", async () => {
  const { supervisor, ana, carla, at, published, suggest } = await office();
  const body = { date: TOMORROW, visitIds: idsOf((await published(carla, at(4))).visits) };
  expect((await suggest(body)).placed).toMatchObject([{ promoterId: carla.id }]);
  expect((await suggest({ ...body, supervisorId: supervisor.id })).placed).toMatchObject([
    { promoterId: ana.id, others: [] },
  ]);
});

test("in the evening nothing is placed, and a past day or an unknown visit is refused", async () => {
  server.clock.set("2026-03-11T22:30:00Z");
  const { bruno, at, published, suggest, refusal } = await office();
  const visitIds = idsOf((await published(bruno, at(1))).visits);
  expect(await suggest({ visitIds })).toMatchObject({
    placed: [],
    unplaced: [{ cause: "nobody_free" }],
  });
  expect(await refusal("POST", "/placements/suggest", { visitIds, date: "2026-03-10" })).toMatch(
    "past_day",
  );
  expect(await refusal("POST", "/placements/suggest", { visitIds: [randomUUID()] })).toBe(
    "404 not_found",
  );
});

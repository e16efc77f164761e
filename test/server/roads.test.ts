import { optimizeRoute } from "@shelftrail/domain/api/optimize";
import { acceptProposal, createProposal, getProposal } from "@shelftrail/domain/api/proposals";
import { getOwnStreets, getRoadLegs, getStreets } from "@shelftrail/domain/api/roads";
import { DEFAULT_SPEEDS } from "@shelftrail/domain/api/speeds";
import { suggestPlacements } from "@shelftrail/domain/api/suggestions";
import { getTraffic, getTrafficFit, updateTraffic } from "@shelftrail/domain/api/traffic";
import { metresBetween } from "@shelftrail/domain/rules/geo";
import { alongStreets } from "@shelftrail/domain/rules/legsDrawn";
import { dayPlanOf, scheduleDay } from "@shelftrail/domain/rules/schedule";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { loadDemoRoads, RIVER_LON } from "../../dev/server/demoRoads";
import { removeRegion } from "../../server/roads/storedRegions";
import { idsOf, planningOffice, stopsAt, storeIdsOn } from "../support/planning";
import { startTestServer } from "../support/testServer";

const TOMORROW = "2026-03-12";

let server;
beforeAll(async () => {
  server = await startTestServer();
  await loadDemoRoads(server.services.database);
});
afterAll(() => server.stop());

/** Steps of about 100 m east of the river, and north of a place far from its bridges. */
const byRiver = (east, north = 0) => ({
  lat: -23.588 + north / 1000,
  lon: RIVER_LON + east / 1000,
});

const homeAt = ({ lat, lon }) => ({ homeLat: lat, homeLon: lon });
const pointsOf = (route) => [
  { lat: route.startLat, lon: route.startLon },
  ...storeIdsOn(route).map((id) => route.stores.find((store) => store.id === id)),
];

/** Two stores on each bank, facing each other. */
async function riverOffice() {
  const office = await planningOffice(server, 0);
  const places = [byRiver(-2, -3), byRiver(2, -3), byRiver(2, 3), byRiver(-2, 3)];
  return {
    ...office,
    west: await office.agency.user("promoter", homeAt(byRiver(-9, -3))),
    stores: await Promise.all(places.map((place) => office.agency.store(place))),
  };
}

test("Optimize crosses the river once, and the app's live totals equal the route's", async () => {
  const { supervisor, west, stores, draft } = await riverOffice();
  const params = await draft(west, stores);
  const { route, before, after } = await supervisor.call(optimizeRoute, { params, body: {} });
  expect(pointsOf(route).map(({ lon }) => lon > RIVER_LON)).toEqual([
    false,
    false,
    false,
    true,
    true,
  ]);
  expect([before.km, after.km, route.distanceBasis]).toEqual([
    params.plannedKm,
    route.plannedKm,
    "roads",
  ]);

  const [, ...visited] = pointsOf(route);
  const { roads } = await supervisor.call(getRoadLegs, {
    body: { travelMode: "car", points: pointsOf(params) },
  });
  const stops = visited.map((store) => ({ ...store, plannedMin: 30 }));
  const live = scheduleDay({ ...dayPlanOf(route, stops, route.promoter, DEFAULT_SPEEDS), roads });
  expect(live).toMatchObject({ km: route.plannedKm, min: route.plannedMin });
});

test("a stop off the map is reached in a straight line, and its route says so", async () => {
  const { agency, west, stores, draft } = await riverOffice();
  const remote = await agency.store({ lat: -22.9, lon: -47.06 });
  const [near, both] = [
    await draft(west, [stores[0]]),
    await draft(west, [stores[0], remote], { date: TOMORROW }),
  ];
  expect(both.distanceBasis).toBe("mixed");
  expect(both.plannedKm - near.plannedKm).toBeCloseTo(metresBetween(stores[0], remote) / 1000, 3);
});

test("a visit goes to who is nearer by road, in suggestions and in proposals", async () => {
  const { agency, supervisor, west, stores, routesOf } = await riverOffice();
  const east = await agency.user("promoter", homeAt(byRiver(2, -3)));
  const [stop] = stopsAt([stores[0]]);
  const promoterIds = idsOf([east, west]);
  await server.sql(
    "update users set status = 'inactive' where company_id = $1 and role = 'promoter' and id <> all ($2)",
    [agency.id, promoterIds],
  );
  const { placed, distanceBasis } = await supervisor.call(suggestPlacements, {
    body: { date: TOMORROW, stops: [{ ...stop, id: randomUUID() }] },
  });
  expect([placed[0].promoterId, distanceBasis]).toEqual([west.id, "roads"]);

  const params = await supervisor.call(createProposal, {
    body: { from: TOMORROW, to: TOMORROW, needs: [stop] },
  });
  await server.jobsDone();
  expect(await supervisor.call(getProposal, { params })).toMatchObject({
    distanceBasis,
    routes: [{ promoterId: west.id, plannedKm: placed[0].extraKm }],
  });
  await supervisor.call(acceptProposal, { params });
  expect(await routesOf(west)).toMatchObject([{ plannedKm: placed[0].extraKm }]);
});

test("a promoter gets the streets of their published routes, which are as long as planned", async () => {
  const { supervisor, ana, west, stores, draft, publish } = await riverOffice();
  const route = await draft(west, stores);
  expect(await west.call(getOwnStreets)).toEqual({ lines: {} });
  await publish(route);
  const { lines } = await west.call(getOwnStreets);
  const days = [{ travelMode: "car", points: pointsOf(route) }];
  expect(await supervisor.call(getStreets, { body: { days } })).toEqual({ lines });
  expect(await ana.call(getOwnStreets)).toEqual({ lines: {} });

  const way = alongStreets(pointsOf(route), lines);
  const metres = way.slice(1).reduce((total, point, i) => total + metresBetween(way[i], point), 0);
  expect(metres / 1000 / route.plannedKm).toBeCloseTo(1, 0.5);
});

test("the traffic factor that fits the team's trips is offered, and times routes again from today on", async () => {
  const { agency, supervisor, west, stores, published, draft, reread } = await riverOffice();
  const { admin } = agency;
  expect(await admin.call(getTraffic)).toMatchObject({ car: 1.5, mapLoaded: true });
  const coming = await draft(west, stores, { date: TOMORROW });
  const worked = await published(
    west,
    Array.from({ length: 22 }, (_, i) => stores[i % 2 ? 0 : 3]),
  );
  const { roads } = await supervisor.call(getRoadLegs, {
    body: { travelMode: "car", points: [stores[3], stores[0]] },
  });
  expect((await admin.call(getTrafficFit)).modes).toEqual([]);

  let now = Date.parse("2026-03-11T04:00:00Z");
  const changes = worked.visits.flatMap(({ id: visitId }, i) => {
    const change = (type, seconds) => ({
      type,
      visitId,
      clientId: randomUUID(),
      at: new Date((now += seconds * 1000)).toISOString(),
    });
    const lunch = i === 10 ? 3600 : 0;
    return [change("checkin", 2 * roads.seconds[i % 2 ? 1 : 2] + lunch), change("checkout", 600)];
  });
  await west.send("POST", "/sync", { sentAt: server.clock.now(), changes });
  expect((await admin.call(getTrafficFit)).modes).toMatchObject([
    { travelMode: "car", legs: 21, factor: 3 },
  ]);

  await admin.call(updateTraffic, { body: { car: 3 } });
  await server.jobsDone();
  const retimed = await reread(coming);
  expect(retimed.plannedKm).toBe(coming.plannedKm);
  expect(Math.abs(retimed.plannedMin - 120 - 2 * (coming.plannedMin - 120))).toBeLessThanOrEqual(1);
  expect((await reread(worked)).plannedMin).toBe(worked.plannedMin);
});

test("removing the map and loading it again time the coming routes anew", async () => {
  const { west, stores, draft, reread } = await riverOffice();
  const route = await draft(west, [stores[1]], { date: TOMORROW });
  await removeRegion(server.services.database.addressPool, "demo");
  await server.jobsDone();
  expect(await reread(route)).toMatchObject({
    distanceBasis: "straight",
    plannedKm: metresBetween(byRiver(-9, -3), stores[1]) / 1000,
  });

  await loadDemoRoads(server.services.database);
  await server.jobsDone();
  expect(await reread(route)).toMatchObject({ distanceBasis: "roads", plannedKm: route.plannedKm });
});

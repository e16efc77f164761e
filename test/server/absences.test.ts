import {
  createAbsence,
  deleteAbsence,
  listAbsences,
  updateAbsence,
} from "@shelftrail/domain/api/absences";
import {
  createSchedule,
  deleteSchedule,
  generateDrafts,
  handOverSchedules,
  listSchedules,
} from "@shelftrail/domain/api/schedules";
import { copyLastWeek, getBoard, getWeekSummary, repeatWeek } from "@shelftrail/domain/api/week";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { phoneOn } from "../support/changes";
import { mailsTo } from "../support/mail";
import { idsOf, planningOffice, stopsAt, storeIdsOn } from "../support/planning";
import { startTestServer, TEST_NOW } from "../support/testServer";

const [MONDAY, TUESDAY, WEDNESDAY] = ["2026-03-16", "2026-03-17", "2026-03-18"];
const [NEXT_WEEK, WEEK_AFTER] = [{ from: MONDAY }, { from: "2026-03-23" }];
/** Beyond the reach of the recurring job. Its Mondays are the 4th, 11th, 18th and 25th. */
const MAY = { from: "2026-05-01", to: "2026-05-31" };

const server = await startTestServer();
const phone = phoneOn(server.clock);
afterAll(server.stop);

let agency, supervisor, ana, bruno, stores, draft, published, reread, routesOf, refusal;
beforeEach(async () => {
  server.clock.set(TEST_NOW);
  ({ agency, supervisor, ana, bruno, stores, draft, published, reread, routesOf, refusal } =
    await planningOffice(server));
});

const post = (endpoint, body) => supervisor.call(endpoint, { body });
const get = (endpoint, query = {}) => supervisor.call(endpoint, { query });
const daysOf = async (promoter) => (await routesOf(promoter)).map(({ date }) => date.slice(5));
/** Each day's stores, by their place in `stores`. */
const planOf = async (promoter) =>
  Object.fromEntries(
    (await routesOf(promoter)).map((route) => [
      route.date.slice(5),
      storeIdsOn(route)
        .map((id) => idsOf(stores).indexOf(id))
        .join(""),
    ]),
  );
const subjectsTo = async (promoter) =>
  (await mailsTo(server, promoter)).map(({ subject }) => subject.split(":")[0]);
const mondays = ({ id }, fields) =>
  post(createSchedule, {
    promoterId: id,
    weekday: 1,
    everyWeeks: 1,
    startsOn: MAY.from,
    ...fields,
  });
const away = (promoter, cover, days = { from: MONDAY, to: TUESDAY }) => ({
  promoterId: promoter.id,
  coverId: cover?.id,
  ...days,
});
const callOff = ({ id }) => supervisor.call(deleteAbsence, { params: { id } });

describe("recording an absence", () => {
  test("stops move or merge, and both are told once", async () => {
    for (const date of [MONDAY, TUESDAY, WEDNESDAY])
      await agency.route(ana, { date, stores: stores.slice(0, 2) });
    await agency.route(bruno, { date: MONDAY, stores: stores.slice(2) });
    expect(await post(createAbsence, away(ana, bruno))).toMatchObject({
      coverName: "Bruno",
      moved: 4,
      unplaced: [],
    });
    expect(await daysOf(ana)).toEqual(["03-18"]);
    expect((await routesOf(bruno)).map(storeIdsOn)).toEqual([
      idsOf(stores),
      idsOf(stores.slice(0, 2)),
    ]);
    for (const promoter of [ana, bruno]) expect(await mailsTo(server, promoter)).toHaveLength(1);
    expect((await get(getBoard, NEXT_WEEK)).items[0].absences).toMatchObject([
      { from: MONDAY, to: TUESDAY, coverName: "Bruno" },
    ]);
  });

  test("without a cover the routes wait as drafts, until one is named", async () => {
    const route = await published(ana, stores, { date: MONDAY });
    expect((await post(createAbsence, away(ana))).unplaced).toHaveLength(4);
    expect((await reread(route)).status).toBe("draft");
    expect((await post(createAbsence, away(ana, bruno))).moved).toBe(4);
    expect((await get(listAbsences)).items).toMatchObject([{ coverId: bruno.id }]);
  });

  test("days generated later follow the cover, and the cover's cover", async () => {
    const carla = await agency.user("promoter");
    await mondays(ana, { stops: stopsAt([stores[0]]) });
    await mondays(bruno, { stops: stopsAt([stores[1]]) });
    await post(createAbsence, away(ana, bruno, { from: "2026-05-04", to: "2026-05-11" }));
    await post(createAbsence, away(bruno, carla, { from: "2026-05-11", to: "2026-05-11" }));
    const calledOff = await post(
      createAbsence,
      away(ana, carla, { from: "2026-05-25", to: "2026-05-25" }),
    );
    await supervisor.call(deleteAbsence, { params: calledOff });
    await post(generateDrafts, MAY);

    const stopCounts = async (promoter) =>
      (await routesOf(promoter)).map(({ visits }) => visits.length);
    expect(await daysOf(ana)).toEqual(["05-18", "05-25"]);
    expect(await stopCounts(bruno)).toEqual([2, 1, 1]);
    expect(await stopCounts(carla)).toEqual([2]);
  });

  test("the cover keeps a repeating day that was not generated yet", async () => {
    await mondays(bruno, { stops: stopsAt([stores[0]]) });
    await draft(ana, [stores[1]], { date: "2026-05-04" });
    await post(createAbsence, away(ana, bruno, MAY));
    await post(generateDrafts, { ...MAY, to: "2026-05-04" });
    expect((await routesOf(bruno)).map(storeIdsOn)).toEqual([idsOf(stores.slice(0, 2))]);
  });

  test("copying last week follows the cover, however often it is asked", async () => {
    await agency.route(ana, { date: "2026-03-09", stores });
    await post(createAbsence, away(ana, bruno));
    expect(await post(copyLastWeek, NEXT_WEEK)).toEqual({ created: 1, skipped: 0 });
    expect(await post(copyLastWeek, NEXT_WEEK)).toEqual({ created: 0, skipped: 1 });
    expect((await routesOf(bruno)).map(storeIdsOn)).toEqual([idsOf(stores)]);
  });

  test("an impossible absence is refused", async () => {
    const refused = (...absence) => refusal("POST", "/absences", away(...absence));
    await post(createAbsence, away(bruno));
    expect(await refused(ana, bruno)).toBe("409 already_absent");
    expect(await refused(ana, ana)).toBe("422 covers_self");
    expect(await refused(ana, supervisor)).toBe("422 not_a_promoter");
    expect(await refused(ana, null, { from: TUESDAY, to: MONDAY })).toBe("422 ends_before_start");
    expect(await refused(ana, null, { from: "2026-03-01", to: "2026-03-02" })).toBe("409 past_day");
  });

  test("a cover's draft is not published, and the reply names it", async () => {
    await published(ana, [stores[0]], { date: MONDAY });
    const unfinished = await draft(bruno, [stores[1]], { date: MONDAY });
    expect((await post(createAbsence, away(ana, bruno))).drafts).toEqual([
      { routeId: unfinished.id, date: MONDAY, promoterName: "Bruno" },
    ]);
    expect(await reread(unfinished)).toMatchObject({ status: "draft", visits: [{}, {}] });
  });

  test("stops at one store are joined without losing minutes, and come apart again", async () => {
    const [shelf, prices] = [await agency.template(), await agency.template({ name: "Prices" })];
    const at = (store, { id }, plannedMin) => ({
      storeId: store.id,
      templateIds: [id],
      plannedMin,
    });
    const hers = [at(stores[1], prices, 45), at(stores[0], shelf, 180)];
    const his = [at(stores[0], shelf, 30), at(stores[1], shelf, 30)];
    await published(ana, [], { date: MONDAY, stops: hers, startTime: "07:00" });
    const { visits } = await published(bruno, [], { date: MONDAY, stops: his });

    const absence = await post(createAbsence, away(ana, bruno));
    expect((await routesOf(bruno))[0].visits).toMatchObject([
      { id: visits[0].id, plannedMin: 180, templateIds: [shelf.id], coversForName: "Ana" },
      { id: visits[1].id, plannedMin: 75, templateIds: [shelf.id, prices.id] },
    ]);
    await callOff(absence);
    expect(await routesOf(ana)).toMatchObject([
      { status: "published", startTime: "07:00", visits: hers },
    ]);
    expect(await routesOf(bruno)).toMatchObject([
      { visits: his.map((stop) => ({ ...stop, coversForName: null })) },
    ]);
  });
});

describe("changing an absence", () => {
  let absence;
  beforeEach(async () => {
    for (const date of [MONDAY, TUESDAY]) {
      await agency.route(ana, { date, stores: [stores[1], stores[0]] });
      await agency.route(bruno, { date, stores: stores.slice(2) });
    }
    absence = await post(createAbsence, away(ana, bruno));
    await server.jobsDone();
  });

  test.each([
    [
      "changing it",
      ({ id }) => supervisor.call(updateAbsence, { params: absence, body: { coverId: id } }),
    ],
    ["recording it again", (cover) => post(createAbsence, away(ana, cover))],
  ])("%s with another cover moves the stops on, and tells all three", async (_, change) => {
    const carla = await agency.user("promoter", { name: "Carla" });
    expect(await change(carla)).toMatchObject({ coverName: "Carla", moved: 4 });
    expect(await planOf(bruno)).toEqual({ "03-16": "23", "03-17": "23" });
    expect(await planOf(carla)).toEqual({ "03-16": "01", "03-17": "01" });
    expect((await subjectsTo(ana)).at(-1)).toBe("Carla covers your routes");
    expect((await subjectsTo(bruno)).at(-1)).toBe("You no longer cover for Ana");
    expect(await subjectsTo(carla)).toEqual(["You cover for Ana"]);
  });

  test("shortening it gives back the freed days", async () => {
    await supervisor.call(updateAbsence, { params: absence, body: { to: MONDAY, version: 1 } });
    expect(await planOf(ana)).toEqual({ "03-17": "10" });
    expect(await planOf(bruno)).toEqual({ "03-16": "0123", "03-17": "23" });
    expect(await refusal("DELETE", `/absences/${absence.id}?version=1`)).toBe(
      "409 changed_meanwhile",
    );
  });

  test("calling it off returns the pending stops, tells both, and keeps the days that have passed", async () => {
    server.clock.set(`${TUESDAY}T13:00:00Z`);
    const [covered] = (await routesOf(bruno))[1].visits;
    await phone.send(bruno, phone.checkIn(covered), phone.checkOut(covered));
    await callOff(absence);
    expect(await planOf(ana)).toEqual({ "03-17": "1" });
    expect(await planOf(bruno)).toEqual({ "03-16": "0123", "03-17": "023" });
    expect(await subjectsTo(ana)).toContain("Your absence is called off");
    expect(await subjectsTo(bruno)).toContain("You no longer cover for Ana");
    expect((await get(getBoard, NEXT_WEEK)).items[0].absences).toMatchObject([
      { from: MONDAY, to: MONDAY },
    ]);
  });

  test.each([
    ["copying", copyLastWeek, WEEK_AFTER],
    ["repeating", repeatWeek, NEXT_WEEK],
  ])("%s a covered week gives each their own stores", async (_, action, week) => {
    await post(action, week);
    expect(await planOf(ana)).toEqual({ "03-23": "10", "03-24": "10" });
    expect(await planOf(bruno)).toMatchObject({ "03-23": "23", "03-24": "23" });
  });
});

describe("cover and the usual plan", () => {
  test("copying into a week with cover gives the cover their own stores too", async () => {
    await agency.route(bruno, { date: "2026-03-09", stores: [stores[3]] });
    await draft(ana, [stores[0]], { date: MONDAY });
    await post(createAbsence, away(ana, bruno));
    await post(copyLastWeek, NEXT_WEEK);
    expect(await planOf(bruno)).toMatchObject({ "03-16": "30" });
  });

  test("a fortnightly day is neither copied nor repeated into its off week", async () => {
    await mondays(ana, { everyWeeks: 2, stops: stopsAt([stores[0]]) });
    await post(generateDrafts, { ...MAY, to: "2026-05-04" });
    await supervisor.send("POST", "/visits", {
      routeId: (await routesOf(ana))[0].id,
      storeId: stores[1].id,
    });
    for (const from of ["2026-05-11", "2026-05-18"]) await post(copyLastWeek, { from });
    await post(repeatWeek, { from: "2026-05-18" });
    await post(generateDrafts, { ...MAY, to: "2026-06-01" });
    expect(await planOf(ana)).toEqual({
      "05-04": "01",
      "05-11": "1",
      "05-18": "10",
      "05-25": "1",
      "06-01": "10",
    });
  });

  test("a day that holds only a fortnightly draft still gets last week's stores, once", async () => {
    await mondays(ana, { everyWeeks: 2, stops: stopsAt([stores[0]]) });
    await post(generateDrafts, MAY);
    await draft(ana, [stores[1]], { date: "2026-05-11" });
    for (const created of [1, 0])
      expect(await post(copyLastWeek, { from: "2026-05-18" })).toMatchObject({ created });
    expect(await planOf(ana)).toMatchObject({ "05-18": "10" });
  });

  test("stopping a repeating day finds its drafts with the cover", async () => {
    const params = await mondays(ana, { stops: stopsAt([stores[0]]), endsOn: "2026-05-04" });
    await mondays(bruno, { stops: stopsAt([stores[1]]), endsOn: "2026-05-04" });
    await post(generateDrafts, MAY);
    await post(createAbsence, away(ana, bruno, MAY));
    await supervisor.call(deleteSchedule, { params, query: { removeDrafts: true } });
    expect(await planOf(bruno)).toEqual({ "05-04": "1" });
    expect((await get(listSchedules)).items).toHaveLength(1);
  });
});

test("a leaver's repeating days are listed until they are handed over, with their waiting stops and no day twice", async () => {
  await mondays(ana, { startsOn: MONDAY, stops: stopsAt(stores.slice(0, 2)) });
  await post(generateDrafts, { from: MONDAY, to: "2026-03-25" });
  const handOver = { promoterId: ana.id, successorId: bruno.id };
  expect(await refusal("POST", handOverSchedules.path, handOver)).toBe("409 still_works_routes");
  const orphans = async () => (await get(listSchedules, { orphaned: true })).items;
  expect(await orphans()).toEqual([]);

  await agency.admin.send("POST", `/users/${ana.id}/deactivate`, {});
  expect(await orphans()).toMatchObject([{ promoterName: "Ana" }]);
  expect(await get(getWeekSummary, NEXT_WEEK)).toMatchObject({ drafts: 0, waiting: 4 });

  server.clock.set(`${TUESDAY}T13:00:00Z`);
  await draft(bruno, [stores[3]], { date: "2026-03-30" });
  for (const moved of [2, 0])
    expect(await post(handOverSchedules, handOver)).toMatchObject({ moved });
  expect(await planOf(bruno)).toEqual({
    "03-23": "01",
    "03-30": expect.stringMatching(/^(013|310)$/),
  });
  expect(await orphans()).toEqual([]);
});

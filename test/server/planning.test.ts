import { createAbsence } from "@shelftrail/domain/api/absences";
import { optimizeWeek } from "@shelftrail/domain/api/optimize";
import { deleteRoute, updateRoute } from "@shelftrail/domain/api/routes";
import {
  createSchedule,
  deleteSchedule,
  generateDrafts,
  listSchedules,
  repeatRoutes,
  updateSchedule,
} from "@shelftrail/domain/api/schedules";
import {
  copyLastWeek,
  getBoard,
  getWeekSummary,
  listUnvisitedStores,
  publishWeek,
  repeatWeek,
} from "@shelftrail/domain/api/week";
import { addDays } from "@shelftrail/domain/rules/dates";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { generateAhead } from "../../server/planning/generateAhead";
import { addToRepeatingDays } from "../../server/planning/scheduleWrites";
import { startPlanning } from "../../server/routes/held";
import { createRoutes } from "../../server/routes/save";
import { takeOffRepeating, takeTasksOff } from "../../server/routes/takeOff";
import { mailsTo } from "../support/mail";
import { idsOf, planningOffice, stepsNorth, stopsAt, storeIdsOn } from "../support/planning";
import { startTestServer, TEST_NOW } from "../support/testServer";

const [MONDAY, TUESDAY, WEDNESDAY] = ["2026-03-16", "2026-03-17", "2026-03-18"];
const NEXT_WEEK = { from: MONDAY };
/** Beyond the reach of the recurring job. Its Mondays are the 4th, 11th, 18th and 25th. */
const MAY = { from: "2026-05-01", to: "2026-05-31" };

const server = await startTestServer();
afterAll(server.stop);

let agency,
  supervisor,
  ana,
  bruno,
  stores,
  draft,
  published,
  reread,
  routesOf,
  refusal,
  deletedTemplate;
beforeEach(async () => {
  server.clock.set(TEST_NOW);
  ({
    agency,
    supervisor,
    ana,
    bruno,
    stores,
    draft,
    published,
    reread,
    routesOf,
    refusal,
    deletedTemplate,
  } = await planningOffice(server));
});

const post = (endpoint, body) => supervisor.call(endpoint, { body });
const get = (endpoint, query = {}) => supervisor.call(endpoint, { query });
const daysOf = async (promoter) => (await routesOf(promoter)).map(({ date }) => date.slice(5));
const setHolidays = (...holidays) => agency.admin.send("PATCH", "/company", { holidays });
const whilePlanning = (work) =>
  agency.inCompany(async (tx) => work(await startPlanning(tx, agency.today())));
const mondays = (promoter, fields = {}) =>
  post(createSchedule, {
    promoterId: promoter.id,
    weekday: 1,
    everyWeeks: 1,
    startsOn: MAY.from,
    stops: stopsAt(stores),
    ...fields,
  });

describe("the week board", () => {
  test("it shows promoters by days, overloaded days and stores that nobody visits", async () => {
    await draft(ana, [], { date: MONDAY, stops: stopsAt(stores.slice(0, 2), { plannedMin: 400 }) });
    await published(bruno, [stores[2]], { date: TUESDAY });
    await agency.user("promoter", { status: "inactive" });

    const first = await get(getBoard, { ...NEXT_WEEK, limit: 1 });
    const second = await get(getBoard, { ...NEXT_WEEK, cursor: first.nextCursor });
    expect([...first.items, ...second.items]).toMatchObject([
      { name: "Ana", days: [{ date: MONDAY, stops: 2, plannedKm: 2.224, pastShiftStops: 1 }] },
      { name: "Bruno", days: [{ date: TUESDAY, stops: 1, status: "published" }] },
    ]);
    expect(await get(getWeekSummary, NEXT_WEEK)).toMatchObject({
      routes: 2,
      drafts: 1,
      overloaded: 1,
      unvisitedStores: 1,
    });
    expect(idsOf((await get(listUnvisitedStores, NEXT_WEEK)).items)).toEqual([stores[3].id]);
    expect(idsOf((await get(getBoard, { ...NEXT_WEEK, q: "BRÚ" })).items)).toEqual([bruno.id]);
    const mine = { ...NEXT_WEEK, supervisorId: supervisor.id };
    expect(idsOf((await get(getBoard, mine)).items)).toEqual([ana.id]);
    expect((await get(getWeekSummary, mine)).routes).toBe(1);
  });

  test("stores that nobody visits page by name, without the inactive ones", async () => {
    const named = (name, fields = {}) => agency.store({ name, ...fields });
    const [zona, agua, beco] = await Promise.all(
      ["Zona", "Água", "Beco"].map((name) => named(name)),
    );
    await named("Cais", { active: false });
    await draft(ana, stores, { date: MONDAY });
    await agency.route(bruno, { stores: [await named("Doca", { active: false })], date: MONDAY });

    const first = await get(listUnvisitedStores, { ...NEXT_WEEK, limit: 2 });
    const rest = await get(listUnvisitedStores, { ...NEXT_WEEK, cursor: first.nextCursor });
    expect([first, rest].map(({ items }) => idsOf(items))).toEqual([[agua.id, beco.id], [zona.id]]);
    expect((await get(getWeekSummary, NEXT_WEEK)).unvisitedStores).toBe(3);
  });

  test("copying last week leaves out holidays, planned days, and retired stores and templates", async () => {
    const retired = {
      stores: [stores[0], await agency.store({ active: false })],
      templates: [await deletedTemplate()],
    };
    for (const date of ["2026-03-09", "2026-03-10", "2026-03-11"])
      await agency.route(ana, { date, ...retired });
    await agency.route(await agency.user("promoter", { status: "inactive" }));
    await setHolidays(TUESDAY);
    const own = await draft(ana, stores, { date: WEDNESDAY });

    expect(await post(copyLastWeek, NEXT_WEEK)).toEqual({ created: 1, skipped: 3 });
    expect((await post(copyLastWeek, NEXT_WEEK)).created).toBe(0);
    expect((await routesOf(ana)).slice(3)).toMatchObject([
      { date: MONDAY, status: "draft", visits: [{ storeId: stores[0].id, templateIds: [] }] },
      { id: own.id, version: 1 },
    ]);
  });

  test("optimizing all reorders only drafts, and keeps the hours", async () => {
    const early = await agency.store({ lat: stores[3].lat, hours: "Mo-Su 08:00-09:00" });
    const scattered = await draft(ana, stores.toReversed(), { date: MONDAY });
    const closing = await draft(ana, [...stores, early], { date: TUESDAY });
    const sent = await published(ana, stores.toReversed(), { date: WEDNESDAY });

    const result = await post(optimizeWeek, NEXT_WEEK);
    const after = await Promise.all([scattered, closing, sent].map(reread));
    expect(result).toMatchObject({ routes: 2, reordered: 2, approximate: false });
    expect(result.after.km).toBeCloseTo(after[0].plannedKm + after[1].plannedKm);
    expect(after).toMatchObject([
      { plannedKm: 4.448 },
      { closedStops: 0 },
      { version: sent.version },
    ]);
  });

  test("optimizing all counts the waiting, and makes no day end later", async () => {
    const afternoons = await agency.store({ ...stepsNorth(0), hours: "Mo-Su 13:00-22:00" });
    await draft(ana, [stores[0], afternoons], { date: MONDAY });
    await draft(ana, stores.toReversed(), { date: TUESDAY });

    expect(await post(optimizeWeek, NEXT_WEEK)).toMatchObject({
      reordered: 1,
      before: { waitMin: 261 },
      after: { waitMin: 261 },
      endLater: [],
    });
  });

  test("publishing all tells each promoter once, and names what it refused", async () => {
    const guessed = await agency.store({ pinConfirmed: false });
    for (const date of [MONDAY, TUESDAY, WEDNESDAY]) await draft(ana, [guessed], { date });
    await draft(bruno, [], { date: MONDAY });
    await draft(bruno, stores, { date: TUESDAY });
    await agency.insert("absences", { promoterId: bruno.id, startsOn: TUESDAY, endsOn: TUESDAY });
    await draft(bruno, stores, { date: "2026-03-20" });
    await setHolidays("2026-03-20");

    expect(await post(publishWeek, NEXT_WEEK)).toMatchObject({
      published: 3,
      promoters: 1,
      pinsToConfirm: 1,
      refused: [
        { message: expect.stringMatching(/one stop/) },
        { message: "Bruno is absent on that day." },
        { message: expect.stringMatching(/holiday/) },
      ],
    });
    expect(await mailsTo(server, ana)).toHaveLength(1);
    expect(await mailsTo(server, bruno)).toEqual([]);
  });

  test("a week that has changed since it was shown is not published or repeated", async () => {
    const route = await draft(ana, stores, { date: MONDAY });
    const seen = async () => ({
      ...NEXT_WEEK,
      version: (await get(getWeekSummary, NEXT_WEEK)).version,
    });
    const stale = await seen();
    await supervisor.call(updateRoute, { params: route, body: { version: 1, startTime: "09:00" } });
    for (const action of ["publish", "repeat"])
      expect(await refusal("POST", `/week/${action}`, stale)).toBe("409 week_changed");
    expect((await post(publishWeek, await seen())).published).toBe(1);
  });
});

describe("a team too large for one turn", () => {
  /** By id, each with one stop of their own on every day from Monday. */
  let team;
  beforeEach(async () => {
    team = [];
    for (let i = 0; i < 25; i++)
      team.push({ ...(await agency.user("promoter")), store: await agency.store() });
    team.sort((a, b) => (a.id < b.id ? -1 : 1));
    const drafts = team.flatMap(({ id, store }) =>
      Array.from({ length: 7 }, (_, day) => ({
        promoterId: id,
        date: addDays(MONDAY, day),
        stops: stopsAt([store]),
      })),
    );
    await whilePlanning((planning) => createRoutes(planning, drafts));
  });

  test("another change gets in between the turns", async () => {
    const waiting = () =>
      server.sql(
        "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'",
      );
    let repeating, seen;
    await whilePlanning(async () => {
      repeating = post(repeatWeek, NEXT_WEEK);
      await expect.poll(waiting, { timeout: 20_000 }).toHaveLength(1);
      seen = whilePlanning(({ tx }) => tx.db.selectFrom("schedules").select("id").execute());
      await expect.poll(waiting, { timeout: 20_000 }).toHaveLength(2);
    });
    expect((await seen).length / 7).toBeOneOf([20, 21, 22]);
    expect(await repeating).toEqual({ schedules: 25 * 7, created: 25 * 3 });
  });

  test.each([
    ["repeating", repeatWeek, NEXT_WEEK],
    ["copying", copyLastWeek, { from: "2026-03-23" }],
  ])(
    "%s gives a cover their own stop as well as the absent promoter's",
    async (_, action, week) => {
      const [absent, cover] = [team[0], team.at(-1)];
      const day = { from: "2026-03-23", to: "2026-03-23" };
      await post(createAbsence, { promoterId: absent.id, coverId: cover.id, ...day });
      await post(action, week);
      const covered = (await routesOf(cover)).find(({ date }) => date === day.from);
      expect(storeIdsOn(covered)).toEqual([cover.store.id, absent.store.id]);
    },
  );

  test("publishing adds up its turns, and tells each promoter once", async () => {
    expect(await post(publishWeek, NEXT_WEEK)).toMatchObject({ published: 175, promoters: 25 });
    for (const promoter of team) expect(await mailsTo(server, promoter)).toHaveLength(1);
  });
});

test("a refusal late in a large change undoes all of it", async () => {
  const days = Array.from({ length: 350 }, (_, i) => addDays(MONDAY, i === 150 ? 0 : i));
  const create = (dates) =>
    whilePlanning((planning) => {
      const drafts = dates.map((date) => ({
        promoterId: ana.id,
        date,
        stops: stopsAt([stores[0]]),
      }));
      return createRoutes(planning, drafts);
    });
  const stored = () => server.sql("select from visits where promoter_id = $1", [ana.id]);
  await expect(create(days)).rejects.toMatchObject({ code: "day_taken" });
  expect(await stored()).toHaveLength(0);
  await create([...new Set(days)]);
  expect(await stored()).toHaveLength(349);
});

describe("repeating days", () => {
  test.each([
    [{ everyWeeks: 1 }, ["05-04", "05-11", "05-18", "05-25"]],
    [{ everyWeeks: 2 }, ["05-04", "05-18"]],
    [{ everyWeeks: 4, startsOn: "2026-04-13" }, ["05-11"]],
    [{ endsOn: "2026-05-11" }, ["05-04", "05-11"]],
  ])("%o falls on %j", async (rhythm, days) => {
    await mondays(ana, rhythm);
    expect(await post(generateDrafts, MAY)).toEqual({ created: days.length });
    expect(await daysOf(ana)).toEqual(days);
  });

  test("drafts appear two weeks ahead by themselves, and follow the holidays", async () => {
    await mondays(ana, { startsOn: "2026-01-01" });
    await Promise.all([server.runJob(generateAhead), server.runJob(generateAhead)]);
    expect(await daysOf(ana)).toEqual(["03-16", "03-23"]);
    await setHolidays("2026-03-23");
    server.clock.set("2026-03-16T13:00:00Z");
    await server.runJob(generateAhead);
    await server.jobsDone();
    expect(await daysOf(ana)).toEqual(["03-16", "03-30"]);
    await setHolidays();
    await server.jobsDone();
    expect(await daysOf(ana)).toEqual(["03-16", "03-23", "03-30"]);
  });

  test("generating at once makes no doubles, and a deleted draft stays deleted", async () => {
    await mondays(ana);
    const runs = await Promise.all([1, 2, 3].map(() => post(generateDrafts, MAY)));
    expect(runs.map(({ created }) => created).sort()).toEqual([0, 0, 4]);
    await supervisor.call(deleteRoute, { params: (await routesOf(ana))[0] });
    expect(await post(generateDrafts, MAY)).toEqual({ created: 0 });
  });

  test("holidays, planned days, and inactive stores and promoters are left out", async () => {
    await Promise.all([mondays(ana), mondays(bruno), setHolidays("2026-05-11", "2026-05-18")]);
    await server.sql("update users set status = 'inactive' where id = $1", [bruno.id]);
    await supervisor.send("PATCH", `/stores/${stores[0].id}`, { active: false });
    await supervisor.send("DELETE", `/stores/${stores[1].id}`);
    await draft(ana, [stores[3]], { date: "2026-05-25" });
    expect(await post(generateDrafts, MAY)).toEqual({ created: 1 });
    expect((await routesOf(ana)).map(storeIdsOn)).toEqual([idsOf(stores.slice(2)), [stores[3].id]]);
  });

  test("two that fall on one date share its route", async () => {
    await mondays(ana, { everyWeeks: 4, stops: stopsAt([stores[1]]) });
    await mondays(ana, { stops: stopsAt([stores[0]]) });
    await post(generateDrafts, MAY);
    expect((await routesOf(ana)).map(({ visits }) => visits.length)).toEqual([2, 1, 1, 1]);
  });

  test("those that would pass 30 stops on one date are refused, however they come together", async () => {
    const stops = stopsAt(Array(16).fill(stores[0]));
    await mondays(ana, { stops, everyWeeks: 2, startsOn: "2026-05-04" });
    const params = await mondays(ana, { stops, everyWeeks: 2, startsOn: "2026-05-11" });
    await mondays(ana, { stops: stops.slice(2) });
    await mondays(bruno);
    const full = "repeating_day_full";
    await expect(mondays(ana, { everyWeeks: 4, startsOn: "2027-01-04" })).rejects.toThrow(full);
    await expect(
      supervisor.call(updateSchedule, { params, body: { everyWeeks: 1 } }),
    ).rejects.toThrow(full);
    const { body } = await agency.admin.send("POST", `/users/${bruno.id}/deactivate`, {
      successorId: ana.id,
    });
    expect(body.code).toBe(full);
  });

  test("a change or a stop reaches only the drafts that nobody has touched", async () => {
    const params = await mondays(ana);
    await post(generateDrafts, MAY);
    await supervisor.call(updateRoute, {
      params: (await routesOf(ana))[1],
      body: { version: 1, startTime: "09:00" },
    });
    await supervisor.call(updateSchedule, { params, body: { everyWeeks: 2 } });
    expect(await daysOf(ana)).toEqual(["05-04", "05-11", "05-18"]);
    await supervisor.call(deleteSchedule, { params, query: { removeDrafts: true } });
    expect(await daysOf(ana)).toEqual(["05-11"]);
  });

  test("a route becomes a repeating day in one call, replacing the one before", async () => {
    const route = await draft(ana, stores, { startTime: "07:30" });
    expect(await post(repeatRoutes, { routeIds: [route.id] })).toEqual({
      schedules: 1,
      created: 2,
    });
    await supervisor.call(updateRoute, {
      params: route,
      body: { version: 1, stops: stopsAt([stores[2]]) },
    });
    await post(repeatWeek, { from: "2026-03-09" });

    expect((await get(listSchedules)).items).toMatchObject([
      { promoterName: "Ana", weekday: 3, everyWeeks: 1, stops: [{ storeName: stores[2].name }] },
    ]);
    expect(await routesOf(ana)).toMatchObject(
      Array(3).fill({ startTime: "07:30", visits: [{ storeId: stores[2].id }] }),
    );
  });

  test("repeating a week again replaces only the days that changed", async () => {
    const changed = await draft(ana, stores, { date: MONDAY });
    await draft(ana, stores, { date: TUESDAY });
    expect(await post(repeatWeek, NEXT_WEEK)).toEqual({ schedules: 2, created: 2 });
    const [, , , tuesdayAfter] = await routesOf(ana);
    const body = { version: 1, stops: stopsAt(stores.toReversed()) };
    await supervisor.call(updateRoute, { params: changed, body });

    expect(await post(repeatWeek, NEXT_WEEK)).toEqual({ schedules: 2, created: 1 });
    const [, , monday, tuesday] = await routesOf(ana);
    expect(storeIdsOn(monday)).toEqual(idsOf(stores.toReversed()));
    expect(tuesday).toEqual(tuesdayAfter);
    await post(repeatWeek, { ...NEXT_WEEK, everyWeeks: 2 });
    expect(await daysOf(ana)).toEqual(["03-16", "03-17"]);
  });

  test("repeating an edited day keeps the end, leaves moved drafts moved, and can still be stopped", async () => {
    const { id } = await mondays(ana, { endsOn: "2026-05-25" });
    await post(generateDrafts, MAY);
    const [, model, moved] = await routesOf(ana);
    await supervisor.call(updateRoute, { params: moved, body: { version: 1, date: "2026-05-19" } });
    await supervisor.call(updateRoute, {
      params: model,
      body: { version: 1, stops: stopsAt([stores[0]]) },
    });
    await post(repeatRoutes, { routeIds: [model.id] });
    await post(generateDrafts, MAY);

    expect((await get(listSchedules)).items).toMatchObject([
      { id, endsOn: "2026-05-25", stops: [{}] },
    ]);
    expect((await routesOf(ana)).map(({ date, visits }) => [date.slice(8), visits.length])).toEqual(
      [
        ["04", 4],
        ["11", 1],
        ["19", 4],
        ["25", 1],
      ],
    );
    await supervisor.call(deleteSchedule, { params: { id }, query: { removeDrafts: true } });
    expect(await daysOf(ana)).toEqual(["05-11", "05-19"]);
  });

  test("one that changes hands takes its drafts along, also into days that are planned", async () => {
    const params = await mondays(ana, { stops: stopsAt([stores[0]]), endsOn: "2026-05-11" });
    await post(generateDrafts, MAY);
    await draft(bruno, [stores[1]], { date: "2026-05-04" });
    await supervisor.call(updateSchedule, { params, body: { promoterId: bruno.id } });
    expect(await daysOf(ana)).toEqual([]);
    expect((await routesOf(bruno)).map(storeIdsOn)).toEqual([
      idsOf(stores.slice(0, 2)),
      [stores[0].id],
    ]);
  });

  test("added stops join a repeating day of their rhythm, and share its stop at a store", async () => {
    const [own, added] = [await agency.template(), await agency.template({ name: "Prices" })];
    await mondays(ana, { stops: stopsAt([stores[0], stores[2]], { templateIds: [own.id] }) });
    await post(generateDrafts, MAY);
    const [joining, between] = stopsAt(stores, { templateIds: [added.id], plannedMin: 20 });
    const from = { promoterId: ana.id, date: "2026-05-04" };
    await whilePlanning((planning) =>
      addToRepeatingDays(planning, [
        { ...from, everyWeeks: 2, stop: joining },
        { ...from, everyWeeks: 1, stop: between },
      ]),
    );
    const minutes = async () =>
      (await routesOf(ana))
        .slice(0, 2)
        .map(({ visits }) => visits.map(({ plannedMin }) => plannedMin));
    expect(await minutes()).toEqual([
      [50, 20, 30],
      [30, 20, 30],
    ]);

    const task = { templateId: added.id, minutes: 20 };
    const visits = (await routesOf(ana)).flatMap((route) => route.visits);
    const { items } = await get(listSchedules);
    await whilePlanning(async (planning) => {
      await takeTasksOff(
        planning,
        visits.map(({ id }) => ({ ...task, visitId: id })),
      );
      await takeOffRepeating(
        planning,
        items.flatMap(({ id, stops }) =>
          stops.map(({ storeId }) => ({ ...task, scheduleId: id, storeId })),
        ),
      );
    });
    expect(await minutes()).toEqual([
      [30, 30],
      [30, 30],
    ]);
    expect((await get(listSchedules)).items).toMatchObject([{ everyWeeks: 1, stops: [{}, {}] }]);
  });

  test("routes of two weeks repeat every two weeks", async () => {
    const routes = [await draft(ana), await draft(ana, [stores[0]], { date: WEDNESDAY })];
    await post(repeatRoutes, { routeIds: idsOf(routes) });
    const first = await get(listSchedules, { limit: 1 });
    const second = await get(listSchedules, { cursor: first.nextCursor });
    expect([...first.items, ...second.items]).toMatchObject(Array(2).fill({ everyWeeks: 2 }));
    expect((await routesOf(ana)).map(({ visits }) => visits.length)).toEqual([4, 1, 4]);
  });

  test("they pass to a deactivated promoter's successor", async () => {
    await mondays(ana);
    await agency.admin.send("POST", `/users/${ana.id}/deactivate`, { successorId: bruno.id });
    await post(generateDrafts, MAY);
    expect(await daysOf(bruno)).toHaveLength(4);
  });

  test("backward and endless ranges are refused", async () => {
    const { id } = await mondays(ana);
    expect(await refusal("PATCH", `/schedules/${id}`, { endsOn: MONDAY })).toBe(
      "422 ends_before_start",
    );
    expect(await refusal("PATCH", `/schedules/${id}`, { everyWeeks: 3 })).toBe("400 invalid_input");
    expect(await refusal("POST", "/schedules/generate", { ...MAY, to: "2126-01-01" })).toBe(
      "422 range_too_long",
    );
  });
});

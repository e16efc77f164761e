import { DEFAULT_SPEEDS } from "@shelftrail/domain/api/speeds";
import { joinedWork } from "@shelftrail/domain/rules/routePlan";
import { scheduleDay } from "@shelftrail/domain/rules/schedule";
import { sumOf } from "@shelftrail/domain/rules/sum";
import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import {
  aMealBreak,
  aPlace,
  aSpeedTable,
  ONE_WAY_ROADS,
  someRoads,
  someWindows,
} from "../../../test/support/solverInputs";
import { planTeam } from "./planTeam";
import { planThoroughly, runSearch } from "./thorough";

const upTo = (count) => [...Array(count).keys()];
const everyDay = (windows) => Array(7).fill(windows);
const HOME = { lat: 0, lon: 0 };

/** `routes` holds the stops that some of the `workDays` have. */
const promoter = ({ home = HOME, workDays = [0], routes = {}, ...fields } = {}) => ({
  travel: { speeds: DEFAULT_SPEEDS.car },
  shiftEndMin: 1080,
  days: workDays.map((day) => ({
    day,
    week: Math.floor(day / 7),
    start: home,
    startMin: 480,
    stops: routes[day] ?? [],
    worked: 0,
  })),
  minutesLeft: Array(4).fill(Infinity),
  busy: { min: 0, shiftMin: 0 },
  ...fields,
});
const storesOf = (count, fields = {}) =>
  upTo(count).map((i) => ({
    lat: (i % 4) / 200,
    lon: Math.floor(i / 4) / 200,
    week: everyDay(null),
    usual: [],
    ...fields,
  }));
const stop = (store, plannedMin = 30) => ({ store, plannedMin, templateIds: ["own"] });
const need = (store, { line = "new", ...fields } = {}) => ({
  ...stop(store),
  templateIds: [line],
  line,
  times: 1,
  days: upTo(28),
  servedOn: [],
  ...fields,
});
const needsAt = (stores, fields) => stores.map((_, store) => need(store, fields));
const plan = (promoters, stores, needs = needsAt(stores), balance = true) =>
  planTeam({ days: 28, promoters, stores, needs, balance }, 2000);

const visitsOf = ({ routes }, index) =>
  routes.flatMap((route) => route.added.flatMap((work) => (work.need === index ? route : [])));
const stopsByPromoter = ({ routes }, count) =>
  upTo(count).map((index) =>
    sumOf(routes, (route) => (route.promoter === index ? route.added.length : 0)),
  );

/** A route's day before and after, by the schedule rule. */
function timed({ promoters, stores, needs }, { promoter: index, day, added }) {
  const person = promoters[index];
  const { start, startMin, stops: own } = person.days.find((terms) => terms.day === day);
  const stops = own.map((kept, at) => ({ ...kept, rank: at + 0.5 }));
  for (const { need: which, after } of added) {
    const host = stops.find(({ store }) => store === needs[which].store);
    if (host) Object.assign(host, joinedWork(host, needs[which]));
    else stops.push({ ...needs[which], rank: after });
  }
  return [own, stops.sort((a, b) => a.rank - b.rank)].map((order) =>
    scheduleDay({
      ...person,
      ...person.travel,
      start: start ?? HOME,
      startsAtFirstStop: !start,
      startMin,
      stops: order.map(({ store, plannedMin }) => ({
        ...stores[store],
        plannedMin,
        windows: stores[store].week[day % 7],
      })),
    }),
  );
}

const STORES = 6;
const aStop = fc
  .tuple(fc.nat(STORES - 1), fc.integer({ min: 1, max: 200 }))
  .map((terms) => stop(...terms));
const aRoute = fc.uniqueArray(aStop, { selector: ({ store }) => store, maxLength: 3 });
const aPromoter = fc
  .record({
    home: fc.option(aPlace),
    shiftEndMin: fc.constantFrom(750, 1080),
    mealBreak: aMealBreak,
    travel: fc.record({ speeds: aSpeedTable, roads: someRoads }),
    workDays: fc.subarray([0, 1, 2, 8]),
    routes: fc.record({ 0: aRoute, 2: aRoute }),
    minutesLeft: fc.constantFrom([Infinity, Infinity], [300, 100], [-5, 600]),
  })
  .map(promoter);
const aStore = fc
  .tuple(aPlace, fc.array(someWindows, { minLength: 7, maxLength: 7 }), fc.subarray([-1, 0]))
  .map(([place, week, usual]) => ({ ...place, week, usual }));
const aNeed = fc
  .tuple(
    aStop,
    fc.record({
      line: fc.constantFrom("a", "b", "c"),
      times: fc.integer({ min: 1, max: 3 }),
      days: fc.constantFrom(upTo(9), [0, 2], [1]),
      servedOn: fc.subarray([-2, 1, 3], { maxLength: 2 }),
    }),
  )
  .map(([{ store, plannedMin }, terms]) => need(store, { plannedMin, ...terms }));
const aTask = fc.record({
  days: fc.constant(9),
  promoters: fc.array(aPromoter, { minLength: 1, maxLength: 4 }),
  stores: fc.array(aStore, { minLength: STORES, maxLength: STORES }),
  needs: fc.uniqueArray(aNeed, { selector: ({ store, line }) => store + line }),
  balance: fc.boolean(),
});

function expectSound(task, result) {
  const minutesLeft = task.promoters.map((person) => [...person.minutesLeft]);
  for (const route of result.routes) {
    const [before, after] = timed(task, route);
    expect(after.pastShiftStops).toBe(0);
    expect(after.closedStops).toBeLessThanOrEqual(before.closedStops);
    const left = (minutesLeft[route.promoter][Math.floor(route.day / 7)] -= after.min - before.min);
    expect(left).toBeGreaterThanOrEqual(0);
  }
  task.needs.forEach(({ times, days, servedOn }, index) => {
    const used = visitsOf(result, index).map(({ day }) => day);
    const listed = result.unplaced.find((lack) => lack.need === index)?.visits ?? 0;
    expect(used.length + listed).toBe(times);
    expect(
      [...new Set(used)].filter((day) => days.includes(day) && !servedOn.includes(day)),
    ).toEqual(used);
  });
}

test("every visit is placed within hours, shift, break and weekly limit, or is listed", () => {
  fc.assert(
    fc.property(aTask, (task) => expectSound(task, planTeam(task, 100))),
    { numRuns: 120 },
  );
});

test("a single visit is listed only if the schedule rule finds it no place", () => {
  fc.assert(
    fc.property(aTask, aNeed, (some, wanted) => {
      const task = { ...some, needs: [{ ...wanted, times: 1, servedOn: [] }] };
      const fits = task.promoters.some(({ days, minutesLeft }, index) =>
        days.some(({ day, week, stops }) =>
          upTo(stops.length + 1).some((after) => {
            const [was, now] = timed(task, { promoter: index, day, added: [{ need: 0, after }] });
            const broken = sumOf([was, now], (times) => times.closedStops + times.pastShiftStops);
            return (
              wanted.days.includes(day) &&
              !broken &&
              Math.max(0, now.min - was.min) <= minutesLeft[week]
            );
          }),
        ),
      );
      if (fits) expect(planTeam(task, 0).unplaced).toEqual([]);
    }),
    { numRuns: 120 },
  );
});

test.each([
  ["in regions", 24, 420],
  ["by rival searches", 3, 30],
])(
  "a team that is planned %s gets a sound plan, whichever search ends first",
  async (_, size, storeCount) => {
    const some = (arbitrary, numRuns) => fc.sample(arbitrary, { numRuns, seed: size });
    const stores = some(aPlace, storeCount).flatMap((place) => storesOf(1, place));
    const task = {
      days: 4,
      promoters: some(aPlace, size).map((home, i) =>
        promoter({ home, workDays: upTo(4), routes: { 1: [stop(i)] }, minutesLeft: [1500] }),
      ),
      stores,
      needs: ["a", "b"].flatMap((line) => needsAt(stores, { line, times: 3, plannedMin: 12 })),
      balance: true,
    };
    const inOrder = async (searches) => searches.map((search) => runSearch(search));
    const backwards = vi.fn(async (searches) =>
      structuredClone(searches)
        .reverse()
        .map((search) => runSearch(search))
        .reverse(),
    );
    const result = await planThoroughly(task, inOrder, { steps: 400 });
    expectSound(task, result);
    expect(await planThoroughly(task, backwards, { steps: 400 })).toEqual(result);
    expect(backwards.mock.lastCall[0][0].layout.plans).toHaveLength(Math.min(size, 12));
  },
);

test("a region whose promoters live far from the stores gets its share of the work", async () => {
  const stores = upTo(420).flatMap((i) => storesOf(1, { lat: (i % 20) / 400, lon: i / 8000 }));
  const promoters = upTo(24).map((i) =>
    promoter({ home: { lat: i / 500, lon: i % 2 ? 0.02 : 0.3 }, workDays: upTo(6) }),
  );
  const needs = needsAt(stores, { times: 3, plannedMin: 30 });
  const result = await planThoroughly(
    { days: 6, promoters, stores, needs, balance: true },
    async (searches) => searches.map((search) => runSearch(search)),
    { steps: 8000 },
  );
  expect(Math.min(...stopsByPromoter(result, 24))).toBeGreaterThan(45);
});

test("workloads are even unless only distance is to count, and the plan is the same every time", () => {
  const team = [
    promoter(),
    promoter({ home: { lat: -0.04, lon: 0 } }),
    promoter({ home: { lat: 0, lon: -0.04 } }),
  ];
  const stores = storesOf(12);
  expect(stopsByPromoter(plan(team, stores), 3)).toEqual([4, 4, 4]);
  expect(stopsByPromoter(plan(team, stores, needsAt(stores), false), 3)).toEqual([12, 0, 0]);
  expect(plan(team, stores)).toEqual(plan(team, stores));
});

test("a week's days are about even, but the morning before an afternoon store is filled", () => {
  const worker = promoter({ workDays: upTo(3) });
  const stopsByDay = (stores) =>
    plan([worker], stores, needsAt(stores, { plannedMin: 60 }))
      .routes.map(({ added }) => added.length)
      .sort();
  expect(stopsByDay(storesOf(9))).toEqual([3, 3, 3]);
  const week = Array(7).fill([[13 * 60, 18 * 60]]);
  expect(stopsByDay([...storesOf(9), ...storesOf(1, { week })])).toEqual([2, 2, 6]);
});

test("a short shift gets less, and so does someone who has routes already", () => {
  const stores = storesOf(9);
  const shares = (...team) =>
    stopsByPromoter(plan(team, stores, needsAt(stores, { plannedMin: 60 })), 2);
  expect(shares(promoter(), promoter({ shiftEndMin: 780 }))).toEqual([6, 3]);
  expect(
    shares(promoter({ workDays: [0, 1] }), promoter({ busy: { min: 310, shiftMin: 600 } })),
  ).toEqual([7, 2]);
});

test.each([
  [2, 5, 2],
  [3, 6, 2],
  [4, 28, 4],
])(
  "%i visits in %i days lie at least %i days apart and stay with one promoter",
  (times, days, apart) => {
    const worker = promoter({ workDays: upTo(days).filter((day) => day % 7 < 6) });
    const result = plan([worker, worker], storesOf(6), needsAt(storesOf(6), { times }));
    for (const visits of upTo(6).map((index) => visitsOf(result, index))) {
      expect(visits.map((visit) => visit.promoter)).toEqual(Array(times).fill(visits[0].promoter));
      expect(
        Math.min(...visits.slice(1).map(({ day }, i) => day - visits[i].day)),
      ).toBeGreaterThanOrEqual(apart);
    }
    expect(stopsByPromoter(result, 2)).toEqual([3 * times, 3 * times]);
  },
);

test("a store's next visit goes to whoever visits it already, well after", () => {
  const team = [
    promoter({ workDays: upTo(5) }),
    promoter({ home: { lat: 0.1, lon: 0 }, workDays: [1, 4] }),
  ];
  const { routes } = plan(team, storesOf(1, { usual: [1] }), [need(0, { servedOn: [0] })]);
  expect(routes).toMatchObject([{ promoter: 1, day: 4 }]);
});

test("when time is short, every store gets a visit before any gets a second", () => {
  const stores = storesOf(4);
  const result = plan(
    [promoter({ workDays: [0, 3] })],
    stores,
    needsAt(stores, { times: 2, plannedMin: 280 }),
  );
  expect(result.unplaced).toEqual(
    upTo(4).map((index) => ({ need: index, visits: 1, cause: "shifts_full" })),
  );
});

test("a route has at most 30 stops", () => {
  const stores = storesOf(32);
  expect(
    stopsByPromoter(plan([promoter()], stores, needsAt(stores, { plannedMin: 1 })), 1),
  ).toEqual([30]);
});

const orderOf = ({ routes }) => routes[0].added.map((work) => work.need);

test("a store that opens late comes last, although it is the nearest", () => {
  const stores = storesOf(4).with(0, storesOf(1, { week: everyDay([[660, 1080]]) })[0]);
  expect(orderOf(plan([promoter()], stores, needsAt(stores, { plannedMin: 60 }))).at(-1)).toBe(0);
});

test("a day runs with the one-way streets", () => {
  const driver = promoter({
    home: null,
    travel: { speeds: DEFAULT_SPEEDS.car, roads: ONE_WAY_ROADS },
  });
  const northwards = upTo(4).flatMap((step) => storesOf(1, { lat: step / 100 }));
  expect(orderOf(plan([driver], northwards))).toEqual([3, 2, 1, 0]);
});

describe("days that have work", () => {
  const week = upTo(6);
  const fill = (team, ...needs) => plan(team, storesOf(16), needs, false);

  test("three visits for one brand and one for another make three stops", () => {
    const { routes } = fill(
      [promoter({ workDays: week })],
      need(5, { line: "a", times: 3 }),
      need(5, { line: "b" }),
    );
    expect(routes.map(({ added }) => added.length).sort()).toEqual([1, 1, 2]);
  });

  test("work that is too long for any one stop is shared out", () => {
    const half = promoter({ routes: { 0: [stop(1, 300)] } });
    const brands = ["a", "b"].map((line) => need(5, { line, plannedMin: 200 }));
    expect(stopsByPromoter(fill([half, half], ...brands), 2)).toEqual([1, 1]);
  });

  test("a visit joins a stop, or else is inserted, or else takes a free day", () => {
    const where = (joinable, passing) =>
      fill(
        [
          promoter({
            workDays: week,
            routes: { 2: [stop(0), stop(2, passing)], 4: [stop(1, joinable)] },
          }),
        ],
        need(1),
      ).routes;
    expect(where(30, 30)).toMatchObject([{ day: 4 }]);
    expect(where(580, 30)).toMatchObject([{ day: 2, added: [{ after: 1 }] }]);
    expect([2, 4]).not.toContain(where(580, 550)[0].day);
  });

  test("an urgent visit comes first", () => {
    const team = [promoter({ routes: { 0: [stop(1), stop(2)] } })];
    expect(fill(team, need(3)).routes).toMatchObject([{ added: [{ after: 2 }] }]);
    expect(fill(team, need(3, { first: true }), need(0)).routes[0].added[0]).toEqual({
      need: 0,
      after: 0,
    });
  });
});

test.each([
  ["closed", {}, { week: everyDay([]) }],
  ["visit_too_long", {}, { week: everyDay([[480, 500]]) }],
  ["out_of_reach", {}, { lat: 9 }],
  ["out_of_reach", {}, { week: everyDay([[1200, 1320]]) }],
  ["too_few_days", {}, { times: 2 }],
  ["nobody_free", { workDays: [] }, {}],
  ["shifts_full", { routes: { 0: [stop(1, 590)] } }, {}],
  ["not_next", { routes: { 0: [stop(1, 300)] } }, { first: true, week: everyDay([[780, 1080]]) }],
  ["weekly_limit", { minutesLeft: [29] }, {}],
])("what does not fit is listed as %s", (cause, person, { times = 1, first, ...store }) => {
  expect(
    plan([promoter(person)], storesOf(2, store), [need(0, { times, first })]).unplaced,
  ).toEqual([{ need: 0, visits: 1, cause }]);
});

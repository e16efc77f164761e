import { DEFAULT_SPEEDS } from "@shelftrail/domain/api/speeds";
import { scheduleDay } from "@shelftrail/domain/rules/schedule";
import fc from "fast-check";
import { expect, test } from "vitest";
import { aPlace, aSpeedTable, someWindows } from "../../../test/support/solverInputs";
import { planTeam } from "./planTeam";

const upTo = (count) => [...Array(count).keys()];
const everyDay = (windows) => Array(7).fill(windows);

const promoter = (fields = {}) => ({
  home: { lat: 0, lon: 0 },
  startMin: 480,
  shiftEndMin: 1080,
  speeds: DEFAULT_SPEEDS.car,
  freeDays: [0],
  busy: { days: 0, min: 0 },
  ...fields,
});
const storesOf = (count, fields = {}) =>
  upTo(count).map((i) => ({
    lat: (i % 4) / 200,
    lon: Math.floor(i / 4) / 200,
    plannedMin: 30,
    times: 1,
    week: everyDay(null),
    planned: [],
    ...fields,
  }));
const plan = (promoters, stores, balance = true) =>
  planTeam({ days: 28, promoters, stores, balance });
const visitsTo = ({ routes }, store) => routes.filter(({ stores }) => stores.includes(store));
const stopsByPromoter = ({ routes }, count) =>
  upTo(count).map(
    (index) => routes.flatMap((route) => (route.promoter === index ? route.stores : [])).length,
  );

test("every visit is placed within hours, shift and free days, or is listed", () => {
  const aPromoter = fc
    .record({
      home: fc.option(aPlace),
      shiftEndMin: fc.constantFrom(600, 1080),
      speeds: aSpeedTable,
      freeDays: fc.subarray([0, 1, 2, 8]),
    })
    .map(promoter);
  const aNeed = fc.record({
    plannedMin: fc.integer({ min: 1, max: 200 }),
    times: fc.integer({ min: 1, max: 4 }),
    week: fc.array(someWindows, { minLength: 7, maxLength: 7 }),
    planned: fc.array(fc.record({ day: fc.nat(3), promoter: fc.constantFrom(-1, 0) }), {
      maxLength: 2,
    }),
  });
  const aStore = fc.tuple(aPlace, aNeed).map(([place, need]) => ({ ...place, ...need }));
  fc.assert(
    fc.property(
      fc.array(aPromoter, { minLength: 1, maxLength: 3 }),
      fc.array(aStore),
      fc.boolean(),
      (promoters, stores, balance) => {
        const result = plan(promoters, stores, balance);
        for (const { promoter: index, day, stores: order } of result.routes) {
          const person = promoters[index];
          const stops = order.map((i) => ({ ...stores[i], windows: stores[i].week[day % 7] }));
          expect(person.freeDays).toContain(day);
          expect(scheduleDay({ ...person, start: person.home ?? stops[0], stops })).toMatchObject({
            closedStops: 0,
            pastShiftStops: 0,
          });
        }
        stores.forEach(({ times, planned }, index) => {
          const days = visitsTo(result, index).map(({ day }) => day);
          const listed = result.unplaced.find(({ store }) => store === index)?.visits ?? 0;
          expect(days.length + listed).toBe(Math.max(0, times - planned.length));
          expect(
            [...new Set(days)].filter((day) => !planned.some((visit) => visit.day === day)),
          ).toEqual(days);
        });
      },
    ),
    { numRuns: 60 },
  );
});

test("workloads are even unless only distance is to count, and the plan is the same every time", () => {
  const team = [
    promoter(),
    promoter({ home: { lat: -0.04, lon: 0 } }),
    promoter({ home: { lat: 0, lon: -0.04 } }),
  ];
  expect(stopsByPromoter(plan(team, storesOf(12)), 3)).toEqual([4, 4, 4]);
  expect(stopsByPromoter(plan(team, storesOf(12), false), 3)).toEqual([12, 0, 0]);
  expect(plan(team, storesOf(12))).toEqual(plan(team, storesOf(12)));
});

test("a short shift gets less, and so does someone who has routes already", () => {
  const stores = storesOf(9, { plannedMin: 60 });
  expect(stopsByPromoter(plan([promoter(), promoter({ shiftEndMin: 780 })], stores), 2)).toEqual([
    6, 3,
  ]);
  const busy = promoter({ busy: { days: 1, min: 310 } });
  expect(stopsByPromoter(plan([promoter({ freeDays: [0, 1] }), busy], stores), 2)).toEqual([7, 2]);
});

test.each([
  [2, 5, 2],
  [3, 6, 2],
  [4, 28, 4],
])(
  "%i visits in %i days lie at least %i days apart and stay with one promoter",
  (times, days, apart) => {
    const worker = promoter({ freeDays: upTo(days).filter((day) => day % 7 < 6) });
    const result = plan([worker, worker], storesOf(6, { times }));
    for (const visits of upTo(6).map((store) => visitsTo(result, store))) {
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
    promoter({ freeDays: upTo(5) }),
    promoter({ home: { lat: 0.1, lon: 0 }, freeDays: [1, 4] }),
  ];
  const { routes } = plan(team, storesOf(1, { times: 2, planned: [{ day: 0, promoter: 1 }] }));
  expect(routes).toMatchObject([{ promoter: 1, day: 4 }]);
});

test("when time is short, every store gets a visit before any gets a second", () => {
  const result = plan([promoter({ freeDays: [0, 3] })], storesOf(4, { times: 2, plannedMin: 280 }));
  expect(result.unplaced).toEqual(
    upTo(4).map((store) => ({ store, visits: 1, cause: "shifts_full" })),
  );
});

test("a route has at most 30 stops", () => {
  expect(stopsByPromoter(plan([promoter()], storesOf(32, { plannedMin: 1 })), 1)).toEqual([30]);
});

test.each([
  ["closed", {}, { week: everyDay([]) }],
  ["visit_too_long", {}, { week: everyDay([[480, 500]]) }],
  ["out_of_reach", {}, { lat: 9 }],
  ["out_of_reach", {}, { week: everyDay([[1200, 1320]]) }],
  ["too_few_days", {}, { times: 2 }],
  ["nobody_free", { freeDays: [] }, {}],
])("what does not fit is listed as %s", (cause, person, store) => {
  expect(plan([promoter(person)], storesOf(1, store)).unplaced).toEqual([
    { store: 0, visits: 1, cause },
  ]);
});

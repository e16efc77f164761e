import { DEFAULT_SPEEDS } from "@shelftrail/domain/api/speeds";
import { betterDayFirst, scheduleDay } from "@shelftrail/domain/rules/schedule";
import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import {
  aMealBreak,
  aPlace,
  someRoads,
  aSpeedTable,
  someWindows,
} from "../../test/support/solverInputs";
import { dayOptimizer } from "./dayOptimizer";
import { optimizeDay, optimizeDays } from "./optimize";
import { nearestFirst, orderDay } from "./orderDay";

const tools = { planner: dayOptimizer, log: { warn: ({ err }) => expect.unreachable(err.stack) } };

const aStop = fc
  .tuple(aPlace, fc.integer({ min: 1, max: 90 }), someWindows)
  .map(([place, plannedMin, windows]) => ({ ...place, plannedMin, windows }));
const aDay = (minLength, maxLength) =>
  fc.record({
    start: aPlace,
    startMin: fc.constantFrom(420, 480, 700),
    shiftEndMin: fc.constant(3000),
    speeds: aSpeedTable,
    roads: someRoads,
    mealBreak: aMealBreak,
    startsAtFirstStop: fc.boolean(),
    stops: fc.array(aStop, { minLength, maxLength, size: "max" }),
  });

const ordersOf = (items) =>
  items.length === 0
    ? [[]]
    : items.flatMap((item, i) => ordersOf(items.toSpliced(i, 1)).map((rest) => [item, ...rest]));

function badness(day, order) {
  const { closedStops, cost } = scheduleDay({ ...day, stops: order.map((i) => day.stops[i]) });
  return closedStops * 1e9 + cost;
}

const north = (steps, windows = null) => ({ lat: steps / 100, lon: 0, plannedMin: 30, windows });
const dayOf = (...stops) => ({
  start: north(0),
  startMin: 480,
  shiftEndMin: 1080,
  speeds: DEFAULT_SPEEDS.car,
  stops,
});

describe("the day solver", () => {
  test.each([
    [0, 6, 100],
    [7, 7, 4],
    [8, 8, 1],
  ])("equals brute force for %i to %i stops", (least, most, numRuns) => {
    fc.assert(
      fc.property(aDay(least, most), (day) => {
        const best = Math.min(
          ...ordersOf([...day.stops.keys()]).map((order) => badness(day, order)),
        );
        expect(badness(day, orderDay(day))).toBe(best);
      }),
      { numRuns },
    );
  });

  test("gives a permutation, the same every time, and no worse than nearest neighbour", () => {
    fc.assert(
      fc.property(aDay(9, 30), (day) => {
        const order = orderDay(day);
        expect(order.toSorted((a, b) => a - b)).toEqual([...day.stops.keys()]);
        expect(orderDay(day)).toEqual(order);
        expect(badness(day, order)).toBeLessThanOrEqual(badness(day, nearestFirst(day)));
      }),
      { numRuns: 10 },
    );
  });

  test("above 12 stops improves on nearest neighbour, and says approximate", () => {
    // Nearest neighbour goes north first, and has to come all the way back.
    const line = (length) =>
      dayOf(...Array.from({ length: length - 1 }, (_, i) => north(i + 1)), north(-1.5));
    expect(optimizeDay(tools, line(12)).approximate).toBe(false);
    expect(optimizeDay(tools, line(30))).toMatchObject({
      order: [29, ...Array(29).keys()],
      approximate: true,
    });
  });

  test.each([0, 1, 2, 12, 30])("leaves %i stops in one place as they are", (length) => {
    const { order, after } = optimizeDay(tools, dayOf(...Array(length).fill(north(0))));
    expect([order, after.km]).toEqual([[...Array(length).keys()], 0]);
  });

  test("a day that starts at its first stop may start at any", () => {
    const day = { ...dayOf(north(0), north(-4), north(9), north(1)), startsAtFirstStop: true };
    expect(optimizeDay(tools, day).after.km).toBeCloseTo(13 * 1.112, 2);
  });
});

describe("optimizing", () => {
  const farOneClosesEarly = dayOf(north(1), north(3, [[480, 530]]), north(2));

  const harms = (before, after) =>
    ["metres", "endMin", "closedStops"].filter((figure) => after[figure] > before[figure]);

  test("never makes a day longer, later or poorer in open stores unasked, and offers only better", () => {
    fc.assert(
      fc.property(aDay(0, 16), (day) => {
        const { before, after, alternative } = optimizeDay(tools, day);
        expect(harms(before, after)).toEqual([]);
        if (!alternative) return;
        expect(betterDayFirst(alternative, after)).toBeLessThan(0);
        expect(harms(before, alternative)).not.toEqual([]);
      }),
      { numRuns: 40 },
    );
  });

  test("applies the best of the orders that do no harm", () => {
    fc.assert(
      fc.property(aDay(3, 6), (shuffled) => {
        const day = { ...shuffled, stops: nearestFirst(shuffled).map((i) => shuffled.stops[i]) };
        const { before, after } = optimizeDay(tools, day);
        const [best] = ordersOf(day.stops)
          .map((stops) => scheduleDay({ ...day, stops }))
          .filter((other) => harms(before, other).length === 0)
          .sort(betterDayFirst);
        expect(betterDayFirst(after, best)).toBe(0);
      }),
    );
  });

  test("does not start with the nearest store when that opens at 13:00", async () => {
    const anHour = (...place) => ({ ...north(...place), plannedMin: 60 });
    const [late, ...others] = [anHour(1, [[780, 1080]]), ...[2, 3, 4, 5].map((n) => anHour(n))];
    expect(optimizeDay(tools, dayOf(...others, late)).after.endsAt).toBe("14:00");
    expect(optimizeDay(tools, dayOf(late, ...others))).toMatchObject({
      after: { endsAt: "18:18" },
      alternative: { endsAt: "14:00", extraKm: 4.448 },
    });
    expect(await optimizeDays(tools, [dayOf(late, ...others)])).toMatchObject([
      { after: { endsAt: "14:00" } },
    ]);
  });

  test("takes a long, quick way round where that ends the day much sooner", () => {
    const day = dayOf(north(1, [[540, 1080]]), north(13));
    expect(optimizeDay(tools, day)).toMatchObject({
      after: { endsAt: "10:32" },
      alternative: { endsAt: "10:07", waitMin: 0 },
    });
  });

  test("sends nobody around to kill time", () => {
    fc.assert(
      fc.property(aDay(3, 5), (some) => {
        const day = { ...some, mealBreak: null };
        const { after } = optimizeDay(tools, day, true);
        const shorter = ordersOf(day.stops)
          .map((stops) => scheduleDay({ ...day, stops }))
          .filter(
            (other) => other.closedStops <= after.closedStops && other.endMin <= after.endMin,
          );
        // Inside one minute a day may still end sooner, which is worth up to three minutes' way.
        const slowest = Math.min(...day.speeds.map(({ kmh }) => kmh));
        expect(after.km - Math.min(...shorter.map(({ km }) => km))).toBeLessThan(slowest / 20);
      }),
      { numRuns: 60 },
    );
  });

  test("keeps the hours where that is no longer than the present order", () => {
    const day = dayOf(north(3), north(1), north(2, [[480, 530]]), north(4));
    expect(optimizeDay(tools, day)).toMatchObject({
      order: [2, 1, 0, 3],
      after: { closedStops: 0 },
      alternative: null,
    });
  });

  test("else applies the shortest order, marks what is closed and offers the other", () => {
    const { order, after, alternative } = optimizeDay(tools, farOneClosesEarly);
    expect(order).toEqual([0, 2, 1]);
    expect(after.stops.map(({ closed }) => closed)).toEqual([null, null, "too_late"]);
    expect(alternative).toMatchObject({ km: 5.56, extraKm: 2.224, closedStops: 0 });
  });

  test("keeps the hours when asked, and for many routes at once", async () => {
    const kept = { order: [1, 2, 0], after: { km: 5.56, closedStops: 0 }, alternative: null };
    expect(optimizeDay(tools, farOneClosesEarly, true)).toMatchObject(kept);
    expect(await optimizeDays(tools, [farOneClosesEarly, dayOf()])).toMatchObject([
      kept,
      { order: [] },
    ]);
  });

  test("many routes at once end later only if a store is then open", async () => {
    const shorterButLater = dayOf(north(3), north(1.5, [[490, 1080]]));
    const onlyInOvertime = dayOf(north(1, [[1020, 1320]]), north(2, [[1030, 1062]]));
    expect(optimizeDay(tools, shorterButLater).alternative).toMatchObject({ extraKm: -1.668 });
    expect(await optimizeDays(tools, [shorterButLater, onlyInOvertime])).toMatchObject([
      { order: [0, 1] },
      { order: [1, 0], after: { closedStops: 0, pastShiftStops: 1 } },
    ]);
  });

  test.each([
    ["throws", () => JSON.parse("")],
    ["loses a stop", () => [0, 0, 1]],
  ])(
    "takes nearest neighbour, or the present order if shorter, when the solver %s",
    async (_, orderStops) => {
      const broken = {
        planner: { orderStops, orderMany: async (days) => days.map(orderStops) },
        log: { warn: vi.fn() },
      };
      const days = [dayOf(north(3), north(1), north(2)), dayOf(north(-1.5), north(1), north(3))];
      const expected = [
        { order: [1, 2, 0], approximate: true },
        { order: [0, 1, 2], approximate: true },
      ];
      expect(days.map((day) => optimizeDay(broken, day))).toMatchObject(expected);
      expect(await optimizeDays(broken, days)).toMatchObject(expected);
      expect(broken.log.warn).toHaveBeenCalledTimes(3);
    },
  );
});

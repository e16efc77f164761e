import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { DEFAULT_SPEEDS } from "../api/speeds";
import { minutesOf } from "./hours";
import { NO_ROAD, travelSeconds } from "./legs";
import { bestPosition, dayPlanOf, scheduleDay } from "./schedule";

const WEDNESDAY = { date: "2026-03-11", startLat: 0, startLon: 0, startTime: "08:00" };
const DRIVER = { travelMode: "car", shiftStart: "08:00", shiftEnd: "18:00" };

/** A step north is 11.12 km, which takes 27 minutes by car. */
const stop = (steps, plannedMin, hours = null) => ({ lat: steps / 10, lon: 0, plannedMin, hours });
const schedule = (stops, route = {}, promoter = {}) =>
  scheduleDay(
    dayPlanOf({ ...WEDNESDAY, ...route }, stops, { ...DRIVER, ...promoter }, DEFAULT_SPEEDS),
  );

test("planned minutes are travel and visits, and the day ends at its last stop", () => {
  expect(schedule([stop(1, 30, "We 09:00-12:00"), stop(2, 45)])).toMatchObject({
    stops: [
      {
        km: 11.12,
        travelMin: 27,
        arrivesAt: "08:27",
        waitMin: 33,
        startsAt: "09:00",
        leavesAt: "09:30",
      },
      { arrivesAt: "09:57", waitMin: 0, closed: null, pastShift: false },
    ],
    km: 22.24,
    travelMin: 53,
    min: 53 + 75,
    waitMin: 33,
    endsAt: "10:42",
  });
  expect(schedule([])).toMatchObject({ km: 0, min: 0, endsAt: "08:00" });
});

test.each([
  ["We 08:00-09:00,14:00-18:00", "08:00", null],
  ["We 08:00-08:59,14:00-18:00", "14:00", null],
  ["We 06:00-08:30", "08:00", "too_late"],
  ["We 09:00-09:30", "08:00", "visit_too_long"],
  ["Mo 08:00-18:00", "08:00", "all_day"],
])("an hour's visit must fit inside one window of %s", (hours, startsAt, closed) => {
  expect(schedule([stop(0, 60, hours)]).stops).toMatchObject([{ startsAt, closed }]);
});

test("a stop that ends after the shift is marked, also on a night shift", () => {
  const marks = (...day) =>
    schedule([stop(0, 600), stop(0, 1)], ...day).stops.map(({ pastShift }) => pastShift);
  expect(marks()).toEqual([false, true]);
  expect(marks({ startTime: "20:00" }, { shiftStart: "20:00", shiftEnd: "06:00" })).toEqual([
    false,
    true,
  ]);
});

test("a leg goes at its band's speed", () => {
  const minutes = (km) => travelSeconds(km * 1000, DEFAULT_SPEEDS.car) / 60;
  expect([1, 2, 3, 10, 100].map(minutes)).toEqual([4, 8, 8, 24, 120]);
});

test("a longer leg never takes less time", () => {
  const kmh = fc.integer({ min: 1, max: 200 });
  fc.assert(
    fc.property(fc.tuple(kmh, kmh, kmh), fc.nat(20_000), fc.nat(5000), (speeds, metres, more) => {
      const bands = [2, 15, null].map((upToKm, band) => ({ upToKm, kmh: speeds[band] }));
      expect(travelSeconds(metres + more, bands)).toBeGreaterThanOrEqual(
        travelSeconds(metres, bands),
      );
    }),
  );
});

test("road legs have a direction, and one that the table lacks is a straight line", () => {
  const [home, near, far] = [0, 1, 2].map((steps) => stop(steps, 30));
  const roads = {
    points: [home, near, far],
    metres: [0, 15_000, NO_ROAD, 19_000, 0, NO_ROAD, NO_ROAD, NO_ROAD, NO_ROAD],
    seconds: [0, 600, 0, 900, 0, 0, 0, 0, 0],
  };
  const along = (...stops) =>
    scheduleDay({ ...dayPlanOf(WEDNESDAY, stops, DRIVER, DEFAULT_SPEEDS), roads });
  expect(along(near, home)).toMatchObject({ km: 34, travelMin: 25, basis: "roads" });
  expect(along(near, far)).toMatchObject({ km: 26.12, travelMin: 37, basis: "mixed" });
  expect(along(stop(-1, 30))).toMatchObject({ km: 11.12, basis: "straight" });
});

test("one more stop goes where it is open and nobody waits", () => {
  const day = dayPlanOf(WEDNESDAY, [stop(1, 240), stop(2, 60)], DRIVER, DEFAULT_SPEEDS);
  const onTheWay = (windows) => ({ ...stop(0.9, 30), windows });
  expect(bestPosition(day, onTheWay(null))).toBe(0);
  expect(bestPosition(day, onTheWay([[750, 1080]]))).toBe(1);
  expect(bestPosition(day, onTheWay(null), 2)).toBe(2);
});

describe("a meal break", () => {
  const LUNCH = { minutes: 60, from: "11:30", to: "14:00" };
  const withBreak = (stops, route = {}, promoter = {}, meal = LUNCH) =>
    scheduleDay(
      dayPlanOf(
        { ...WEDNESDAY, ...route },
        stops,
        { ...DRIVER, ...promoter },
        DEFAULT_SPEEDS,
        meal,
      ),
    );
  const breaksOf = ({ stops }) => stops.flatMap(({ mealBreak }) => mealBreak ?? []);
  const hoursOfWork = (count) => Array(count).fill(stop(0, 60));

  test("is taken between stops, moves the end, and is neither work nor waiting", () => {
    const day = withBreak(hoursOfWork(7));
    expect(day).toMatchObject({ min: 420, waitMin: 0, endsAt: "16:00" });
    expect(day.stops[4]).toMatchObject({
      mealBreak: { startsAt: "12:00", endsAt: "13:00", during: false },
      arrivesAt: "13:00",
    });
  });

  test("goes into a wait that holds it", () => {
    const day = withBreak([...hoursOfWork(4), stop(0, 30), stop(0, 60, "We 14:00-18:00")]);
    expect(day).toMatchObject({ waitMin: 30, endsAt: "15:00" });
    expect(day.stops[5].mealBreak).toMatchObject({ startsAt: "12:30" });
  });

  test("stops a visit that lasts all day", () => {
    expect(withBreak([stop(0, 480)])).toMatchObject({
      stops: [{ startsAt: "08:00", mealBreak: { startsAt: "11:30", during: true } }],
      waitMin: 0,
      endsAt: "17:00",
    });
  });

  test("is left out of a morning's work and of an afternoon's", () => {
    expect(breaksOf(withBreak(hoursOfWork(5)))).toEqual([]);
    expect(breaksOf(withBreak(hoursOfWork(5), { startTime: "12:30" }))).toEqual([]);
  });

  test("falls after midnight on a night shift", () => {
    const night = [{ startTime: "22:00" }, { shiftStart: "22:00", shiftEnd: "06:00" }];
    const day = withBreak(hoursOfWork(7), ...night, { minutes: 30, from: "02:00", to: "03:00" });
    expect(breaksOf(day)).toMatchObject([{ startsAt: "02:00" }]);
  });

  test("lies inside its window, once, on every day that runs past it", () => {
    const aStop = fc
      .tuple(
        fc.nat(3),
        fc.integer({ min: 1, max: 300 }),
        fc.constantFrom(null, "08:00-12:00,14:00-18:00", "13:00-20:00", "off"),
      )
      .map((terms) => stop(...terms));
    fc.assert(
      fc.property(fc.array(aStop, { maxLength: 6 }), (stops) => {
        const day = withBreak(stops);
        const breaks = breaksOf(day);
        if (day.endMin > minutesOf("13:00")) expect(breaks).toHaveLength(1);
        for (const { startsAt, endsAt } of breaks)
          expect([startsAt >= LUNCH.from, endsAt <= LUNCH.to]).toEqual([true, true]);
        const accountedFor = 480 + day.min + day.waitMin + 60 * breaks.length;
        expect(Math.abs(day.endMin - accountedFor)).toBeLessThanOrEqual(1);
      }),
    );
  });
});

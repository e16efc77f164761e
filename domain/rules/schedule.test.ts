import fc from "fast-check";
import { expect, test } from "vitest";
import { DEFAULT_SPEEDS } from "../api/speeds";
import { dayPlanOf, scheduleDay, travelSeconds } from "./schedule";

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

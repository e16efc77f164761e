import { expect, test } from "vitest";
import { concernOf, expectedMinute, isOutOfTouch } from "./attention";

const today = { date: "2026-03-11", timezone: "America/Sao_Paulo", now: "2026-03-11T18:00Z" };
const dayWith = (fields) => ({
  ...{ done: 0, inProgress: 0, skipped: 0, missed: 0, pending: 0 },
  ...{ offPlanDone: 0, offPlanInProgress: 0, lastContactAt: today.now, overdueMin: null },
  ...fields,
});

test.each([
  ["heard from within the hour", "2026-03-11", "pending", "2026-03-11T17:30Z", false],
  ["silent since the morning", "2026-03-11", "pending", "2026-03-11T12:00Z", true],
  ["silent in a store off the plan", "2026-03-11", "offPlanInProgress", "2026-03-11T12:00Z", true],
  ["silent after finishing", "2026-03-11", "done", "2026-03-11T12:00Z", false],
  ["silent since a day with missed stops", "2026-03-09", "missed", "2026-03-10T02:00Z", true],
  ["heard from after that day, so did not go", "2026-03-09", "missed", "2026-03-10T12:00Z", false],
  ["never heard from", "2026-03-11", "pending", null, true],
  ["not due until tomorrow", "2026-03-12", "pending", null, false],
])("a phone %s", (_, date, stop, lastContactAt, expected) => {
  expect(isOutOfTouch(dayWith({ [stop]: 1, lastContactAt }), { ...today, date })).toBe(expected);
});

test.each([
  [{ pending: 2, late: true, lastContactAt: null }, "late"],
  [{ pending: 2, overdueMin: -60, lastContactAt: null }, null],
  [{ done: 1, pending: 2, overdueMin: 29 }, null],
  [{ done: 1, pending: 2, overdueMin: 30 }, "behind"],
  [{ done: 1, pending: 2, overdueMin: 200, lastContactAt: "2026-03-11T12:00Z" }, "silent"],
])("a day of %o needs its supervisor as %s", (fields, concern) => {
  expect(concernOf(dayWith(fields), today)).toBe(concern);
});

test.each([
  ["on arrival", "08:20", null, "08:00", 8 * 60 + 20],
  ["when the store opens", "08:20", "Mo-Fr 13:00-18:00", "08:00", 13 * 60],
  [
    "after a lunch that the visit would run into",
    "11:50",
    "We 08:00-12:00,14:00-18:00",
    "08:00",
    14 * 60,
  ],
  ["after midnight on a night shift", "00:30", null, "22:00", 24 * 60 + 30],
])("a check-in is expected %s", (_, plannedArrival, hours, startTime, minute) => {
  const stop = { plannedArrival, hours, plannedMin: 30 };
  expect(expectedMinute(stop, { date: today.date, startTime })).toBe(minute);
});

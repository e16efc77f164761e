import { expect, test } from "vitest";
import { isOutOfTouch, percentDone } from "./completion";

test("completion reaches 100 only when nothing is left", () => {
  expect([0, 667, 999, 1000].map((done) => percentDone({ done, planned: 1000 }))).toEqual([
    0, 67, 99, 100,
  ]);
  expect(percentDone({ done: 0, planned: 0 })).toBe(0);
});

test.each([
  ["heard from within the hour", "2026-03-11", "in_progress", "2026-03-11T17:30Z", false],
  ["silent since the morning", "2026-03-11", "in_progress", "2026-03-11T12:00Z", true],
  ["silent after finishing", "2026-03-11", "done", "2026-03-11T12:00Z", false],
  ["silent since a day with missed stops", "2026-03-09", "published", "2026-03-10T02:00Z", true],
  [
    "heard from after that day, so did not go",
    "2026-03-09",
    "published",
    "2026-03-10T12:00Z",
    false,
  ],
  ["never heard from", "2026-03-11", "published", null, true],
  ["not due until tomorrow", "2026-03-12", "published", null, false],
])("a phone %s", (_, date, status, lastContactAt, expected) => {
  const setting = { date, timezone: "America/Sao_Paulo", now: "2026-03-11T18:00Z" };
  expect(isOutOfTouch({ status, lastContactAt }, setting)).toBe(expected);
});

import { assert, constantFrom, integer, option, property, record } from "fast-check";
import { expect, test } from "vitest";
import { surplusRepeats } from "./contractSurplus";
import { addDays, daysOf } from "./dates";
import { dueBy, periodOn, periodsTouching } from "./periods";

const line = (per, startsOn, endsOn = null) => ({
  times: 2,
  per,
  startsOn,
  endsOn,
  weekdays: null,
});

test.each([
  [line("week", "2027-03-22"), "2027-03-30", ["2027-03-29", "2027-04-04", 2]],
  [line("week", "2027-03-23"), "2027-03-28", ["2027-03-22", "2027-03-28", 0]],
  [line("fortnight", "2027-03-24"), "2027-04-04", ["2027-03-22", "2027-04-04", 0]],
  [line("fortnight", "2027-03-24"), "2027-04-05", ["2027-04-05", "2027-04-18", 2]],
  [line("month", "2028-01-31"), "2028-02-10", ["2028-02-01", "2028-02-29", 2]],
  [line("month", "2027-01-01", "2027-12-30"), "2027-12-01", ["2027-12-01", "2027-12-31", 0]],
])("the period of %j on %s", (rhythm, day, expected) => {
  const { from, to, due } = periodOn(rhythm, day);
  expect([from, to, due]).toEqual(expected);
});

test("a line's periods cover each of its days once", () => {
  const days = integer({ min: 0, max: 200 });
  const per = constantFrom("week", "fortnight", "month");
  assert(
    property(record({ per, start: days, length: option(days) }), ({ per, start, length }) => {
      const startsOn = addDays("2027-01-01", start);
      const rhythm = line(per, startsOn, length === null ? null : addDays(startsOn, length));
      const covered = periodsTouching(rhythm, { from: "2026-12-01", to: "2028-03-01" }).flatMap(
        (period) => daysOf(period.covered.from, period.covered.to),
      );
      expect(covered).toEqual(daysOf(startsOn, rhythm.endsOn ?? covered.at(-1)));
    }),
  );
});

test("monthly visits of many stores are spread over the weeks", () => {
  const month = periodOn({ ...line("month", "2027-02-01"), times: 1 }, "2027-02-01");
  const dueOfHundred = (day) =>
    Array.from({ length: 100 }, (_, turn) => dueBy(month, day, turn / 100)).filter(Boolean).length;
  expect(["07", "14", "21", "28"].map((day) => dueOfHundred(`2027-02-${day}`))).toEqual([
    25, 50, 75, 100,
  ]);
});

test("repeating days keep what a later line needs, and never fall below the contract", () => {
  const stops = [1, 3, 5].map((weekday) => ({ weekday, everyWeeks: 1 }));
  const spare = (...lines) => surplusRepeats(lines, stops, "2027-02-01").map((s) => s.weekday);
  const ended = line("week", "2027-01-04", "2027-01-31");
  expect(spare(ended)).toEqual([5, 3, 1]);
  expect(spare(ended, line("week", "2027-03-01"))).toEqual([5]);
  expect(spare(line("month", "2027-01-01"))).toEqual([5, 3]);
  expect(spare({ ...line("week", "2027-01-04"), weekdays: [3, 5] })).toEqual([1]);
});

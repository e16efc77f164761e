import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, daysOf, weekdayOf } from "./dates";
import { nextDates, everCoincide, occurrences } from "./repeating";

const YEAR = { from: "2026-01-01", to: "2026-12-31" };
const aDay = fc.nat(120).map((count) => addDays(YEAR.from, count));
const aRhythm = fc.record({
  weekday: fc.constantFrom(1, 7),
  everyWeeks: fc.constantFrom(1, 2, 4),
  startsOn: aDay,
  endsOn: fc.option(aDay, { freq: 2 }),
});

const counted = ({ weekday, everyWeeks, startsOn, endsOn }) =>
  daysOf(startsOn, endsOn ?? YEAR.to)
    .filter((day) => weekdayOf(day) === weekday)
    .filter((_, index) => index % everyWeeks === 0);

test("a repeating day falls where counting through the calendar says", () => {
  fc.assert(
    fc.property(aRhythm, aDay, (rhythm, from) => {
      expect(occurrences(rhythm, { ...YEAR, from })).toEqual(
        counted(rhythm).filter((day) => day >= from),
      );
    }),
  );
});

test("two coincide exactly when they share a date", () => {
  fc.assert(
    fc.property(aRhythm, aRhythm, (a, b) => {
      const days = counted(b);
      expect(everCoincide(a, b)).toBe(counted(a).some((day) => days.includes(day)));
    }),
  );
});

test("the next dates pass over holidays, and stop at the end", () => {
  const mondays = {
    weekday: 1,
    everyWeeks: 1,
    startsOn: "2026-05-01",
    endsOn: "2026-05-18",
  } as const;
  expect(nextDates(mondays, "2026-05-01", ["2026-05-04"], 3)).toEqual(["2026-05-11", "2026-05-18"]);
});

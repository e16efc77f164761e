import fc from "fast-check";
import { expect, test } from "vitest";
import { formatHours, formatWindow, parseHours, usedForPlanning, windowsOn } from "./hours";

test.each([
  [
    "Mo-Fr 08:00-12:00,14:00-18:00; Sa 08:00-13:00",
    "Mo-Fr 08:00-12:00,14:00-18:00; Sa 08:00-13:00",
  ],
  [" mo - fr 8:00 – 12:00 , 14:00-18:00 ; ", "Mo-Fr 08:00-12:00,14:00-18:00"],
  ["24/7", "24/7"],
  ["Mo-Su 00:00-00:00", "24/7"],
  ["24/7; Su off", "Mo-Sa 00:00-24:00"],
  ["07:00-22:00", "Mo-Su 07:00-22:00"],
  ["Mo,We,Fr 09:00-17:00", "Mo,We,Fr 09:00-17:00"],
  ["Sa-Tu 09:00-17:00", "Mo-Tu,Sa-Su 09:00-17:00"],
  ["Mo-Sa 08:00-20:00; We 08:00-12:00", "Mo-Tu,Th-Sa 08:00-20:00; We 08:00-12:00"],
  ["Mo-Tu 08:00-12:00, Tu 14:00-16:00", "Mo 08:00-12:00; Tu 08:00-12:00,14:00-16:00"],
  ["Mo 12:00-18:00,08:00-12:00", "Mo 08:00-18:00"],
  ["Fr 18:00-26:00", "Fr 18:00-02:00"],
  ["Mo-Su 07:00-22:00; Su,PH closed", "Mo-Sa 07:00-22:00"],
  ["off", "Mo-Su off"],
])("%j is the grid of %j", (text, tidy) => {
  expect(formatHours(parseHours(text))).toBe(tidy);
});

test.each([
  "Seg a sex, 8h às 18h",
  "Mo-Fr",
  "Mo 08:60-12:00",
  "Mo 25:00-26:00",
  "Mo 08:00-12:00; Dec 25 off",
  "PH off",
  ";",
])("%j is not used for planning, so its store counts as always open", (text) => {
  expect(usedForPlanning(text)).toBe(false);
  expect(windowsOn(text, 1)).toBeNull();
});

test("no hours means always open, and a missing weekday is closed", () => {
  for (const hours of [null, " ", "24/7"]) {
    expect([usedForPlanning(hours), windowsOn(hours, 7)]).toEqual([true, null]);
  }
  expect(windowsOn("Mo-Sa 08:00-20:00", 7)).toEqual([]);
});

test("a window past midnight belongs to both days", () => {
  const on = (weekday) => windowsOn("Su 18:00-02:00; Mo 08:00-12:00", weekday).map(formatWindow);
  expect(on(7)).toEqual(["18:00-02:00"]);
  expect(on(1)).toEqual(["00:00-02:00", "08:00-12:00"]);
});

test("any grid keeps its open minutes through its text", () => {
  const window = fc
    .tuple(fc.nat(1439), fc.integer({ min: 1, max: 1440 }))
    .map(([open, length]) => [open, open + length]);
  const grid = fc.array(fc.array(window, { maxLength: 3 }), { minLength: 7, maxLength: 7 });
  const openAt = (week, minute) =>
    week.map((day) => day.some(([open, close]) => open <= minute && minute < close));
  fc.assert(
    fc.property(grid, fc.nat(2879), (week, minute) => {
      expect(openAt(parseHours(formatHours(week)), minute)).toEqual(openAt(week, minute));
    }),
  );
});

test("any text gives no grid, or one whose windows are in order and can be written", () => {
  const word = fc.constantFrom(
    "Mo",
    "Sa-Tu",
    "PH",
    "off",
    "24/7",
    "08:00-12:00",
    "22:00-6:00",
    "9:00-40:00",
    " ",
    ",",
    ";",
    "-",
  );
  const text = fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: word, maxLength: 6 }));
  fc.assert(
    fc.property(text, (hours) => {
      const times = (windowsOn(hours, 1) ?? []).flat();
      expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
      const week = parseHours(hours);
      expect(week && parseHours(formatHours(week))).toEqual(week);
    }),
    { numRuns: 3000 },
  );
});

import { expect, test } from "vitest";
import { readWeekdays } from "./weekdays";

test.each([
  ["SEG/QUA/SEX", [1, 3, 5]],
  ["LU-MI-VI", [1, 3, 5]],
  ["L, X y V", [1, 3, 5]],
  ["M/W/F", [1, 3, 5]],
  ["2ª, 4ª e 6ª feira", [1, 3, 5]],
  ["Terça-feira", [2]],
  ["Tues. & Thurs.", [2, 4]],
  ["de segunda à quarta, sáb", [1, 2, 3, 6]],
  ["Fri to Mon", [1, 5, 6, 7]],
  ["L-S", [1, 2, 3, 4, 5, 6]],
  ["dias úteis", [1, 2, 3, 4, 5]],
])("%s", (text, days) => {
  expect([readWeekdays(text, "and"), readWeekdays(text, "through")]).toEqual([days, days]);
});

test("a dash between two days is read as the caller says", () => {
  expect(readWeekdays("MA-VI", "and")).toEqual([2, 5]);
  expect(readWeekdays("MA-VI", "through")).toEqual([2, 3, 4, 5]);
});

test.each(["2", "S", "M", "X", "QU", "SE", "L M V", "seg/feriado", "seg a", "segnda", ""])(
  "%j names no day for certain",
  (text) => expect(readWeekdays(text, "and")).toBeUndefined(),
);

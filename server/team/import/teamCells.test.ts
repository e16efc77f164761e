import { workFields } from "@shelftrail/domain/api/users";
import fc from "fast-check";
import { expect, test } from "vitest";
import { TIME_OF_DAY, WORK_DAYS } from "./teamCells";

test("times are read as people write them", () => {
  const written = ["8:30", "08:30:00", "8h30", "8h", "5:30 PM", "12 am", "25:00", "13 pm", "0.35"];
  expect(written.map(TIME_OF_DAY.parse)).toEqual([
    "08:30",
    "08:30",
    "08:30",
    "08:00",
    "17:30",
    "00:00",
    undefined,
    undefined,
    undefined,
  ]);
});

test.each([
  ["Mon-Fri", [1, 2, 3, 4, 5]],
  ["Segunda-feira a Sábado", [1, 2, 3, 4, 5, 6]],
  ["seg, qua e sex.", [1, 3, 5]],
  ["vie a lun", [1, 5, 6, 7]],
  ["2-6", undefined],
  ["se", undefined],
])("work days: %s", (text, days) => expect(WORK_DAYS.parse(text)).toEqual(days));

test("what is read from any text is valid for the API", () => {
  const junk = fc.string({
    unit: fc.constantFrom(..."0125:h -,", "am", "pm", "seg", "sun", " a "),
    maxLength: 6,
  });
  fc.assert(
    fc.property(junk, (text) => {
      const read = { shiftStart: TIME_OF_DAY.parse(text), workDays: WORK_DAYS.parse(text) };
      expect(workFields.partial().parse(read)).toEqual(read);
    }),
    { numRuns: 500 },
  );
});

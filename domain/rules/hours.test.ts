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
  ["Seg a Sex 08:00-18:00", "Mo-Fr 08:00-18:00"],
  ["08:00 às 22:00", "Mo-Su 08:00-22:00"],
  ["seg a sáb 7h às 21h30, dom 8h às 13h", "Mo-Sa 07:00-21:30; Su 08:00-13:00"],
  ["Aberto 24 horas", "24/7"],
  ["2ª a 6ª das 8 às 12 e das 14 às 18hs", "Mo-Fr 08:00-12:00,14:00-18:00"],
  [
    "De segunda-feira à sábado: 7h - 22h | Domingos e feriados: 7h - 14h",
    "Mo-Sa 07:00-22:00; Su 07:00-14:00",
  ],
  ["8h às 22h, domingo fechado", "Mo-Sa 08:00-22:00"],
  ["Todos os dias, das 6h até a meia-noite", "Mo-Su 06:00-24:00"],
  ["8h às 18h (seg a sex) / 8h ao meio-dia (sáb)", "Mo-Fr 08:00-18:00; Sa 08:00-12:00"],
  ["sex e sáb 18h às 2h", "Fr-Sa 18:00-02:00"],
  ["seg-sex 8-12; seg-sex 14-18", "Mo-Fr 08:00-12:00,14:00-18:00"],
  ["Lunes a viernes de 9 a 14 y de 17 a 20.30 hs.", "Mo-Fr 09:00-14:00,17:00-20:30"],
  ["L-S 9:00-21:30; D cerrado", "Mo-Sa 09:00-21:30"],
  ["lun. a dom. 8:00 a. m. a 9:00 p. m.", "Mo-Su 08:00-21:00"],
  ["Mon-Fri 9am-5:30pm", "Mo-Fr 09:00-17:30"],
  ["Weekdays 9-5pm, Sat 1-6 PM, closed Sunday", "Mo-Fr 09:00-17:00; Sa 13:00-18:00"],
  ["7 AM to 12 AM daily", "Mo-Su 07:00-24:00"],
])("%j is the grid of %j", (text, tidy) => {
  expect(formatHours(parseHours(text))).toBe(tidy);
});

test.each([
  "Seg a sex, horário comercial",
  "8h às 18h exceto domingo",
  "Mon-Fri 9-5",
  "até 22h",
  "8h às 25h",
  "domingo fechado",
  "seg a sex 8h às 18h, sáb",
  "feriados 8h às 12h",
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

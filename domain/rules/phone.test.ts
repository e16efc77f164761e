import { expect, test } from "vitest";
import { isPhone, phoneKey } from "./phone";

test.each([
  ["11987654321", ["(11) 98765-4321", "011 98765 4321", "+55 11 98765-4321", "5511987654321"]],
  ["55987654321", ["(55) 98765-4321", "+55 55 98765-4321"]],
  ["912345678", ["912 345 678", "+351 912 345 678", "00351912345678", "(+351) 912345678"]],
  ["7700900123", ["07700 900123", "+44 (0)7700 900123"]],
  ["2125550123", ["212.555.0123", "+1 (212) 555-0123"]],
])("%s is one number however it is written", (key, spellings) => {
  for (const written of spellings)
    expect([isPhone(written), phoneKey(written)]).toEqual([true, key]);
});

test.each(["", "98765", "00000000000", "11 98765-4321 ramal 2", "5.51199E+12", "1".repeat(16)])(
  "%j is no phone number",
  (written) => expect(isPhone(written)).toBe(false),
);

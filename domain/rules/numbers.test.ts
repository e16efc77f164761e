import { assert, constantFrom, integer, property, string } from "fast-check";
import { expect, test } from "vitest";
import { LANGUAGES, LOCALE_TAGS } from "../language";
import { parseTypedNumber, typedNumber } from "./numbers";

const anyLanguage = constantFrom(...LANGUAGES);

test.each([
  ["pt", "12,90", 12.9],
  ["pt", "12.90", 12.9],
  ["pt", "1.299,00", 1299],
  ["pt", "1.299", 1299],
  ["pt", " ,5 ", 0.5],
  ["pt", "12,", 12],
  ["pt", "0", 0],
  ["en", "1,299.50", 1299.5],
  ["en", "1,299", 1299],
  ["en", "12,90", 12.9],
])("in %s, %j is %d", (language, text, value) => {
  expect(parseTypedNumber(text, language)).toBe(value);
});

test.each([
  ["pt", "1,2,3"],
  ["pt", "1,299"],
  ["pt", "0.299"],
  ["pt", "12.34.56"],
  ["en", "1.299"],
  ["en", "12,34.5"],
  ["en", ""],
  ["en", "."],
  ["en", "-1"],
  ["en", "1e3"],
  ["en", "0x10"],
  ["en", "1 2"],
  ["en", "9".repeat(400)],
])("in %s, %j is not a number", (language, text) => {
  expect(parseTypedNumber(text, language)).toBeNull();
});

test("a number reads back, as a field shows it and as the reader's locale writes it", () => {
  assert(
    property(integer({ min: 0, max: 9_999_900 }), anyLanguage, (cents, language) => {
      const value = cents / 100;
      expect(parseTypedNumber(typedNumber(value, language), language)).toBe(value);
      expect(parseTypedNumber(value.toLocaleString(LOCALE_TAGS[language]), language)).toBe(value);
    }),
  );
});

test("any text is refused, or gives a number made of exactly its digits", () => {
  const keys = string({ unit: constantFrom(..."00112359.,., -e٣"), maxLength: 9 });
  const digits = (text) => text.replace(/\D/g, "").replace(/^0+|0+$/g, "");
  assert(
    property(keys, anyLanguage, (text, language) => {
      const value = parseTypedNumber(text, language);
      return value === null || (value >= 0 && digits(value.toFixed(2)) === digits(text));
    }),
    { numRuns: 5000 },
  );
});

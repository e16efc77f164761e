import { randomUUID } from "node:crypto";
import { assert, integer, property } from "fast-check";
import { expect, test } from "vitest";
import { checkAnswer, missingSteps, readTyped } from "./steps";

const step = (type) => ({ id: "s", label: "Step", type, required: true, options: ["Full", "Low"] });
const photos = (count) => Array.from({ length: count }, () => randomUUID());

test.each([
  ["number", -1, "number_refused"],
  ["number", 99_999.01, "number_refused"],
  ["number", 1.234, "number_refused"],
  ["number", "12", "number_refused"],
  ["checkbox", "yes", "answer_wrong_kind"],
  ["text", 5, "answer_wrong_kind"],
  ["text", "x".repeat(5001), "text_too_long"],
  ["choice", "Empty", "unknown_option"],
  ["photo", [], "photo_count_refused"],
  ["photo", photos(6), "photo_count_refused"],
  ["photo", ["shelf.jpg"], "answer_wrong_kind"],
])("a %s step refuses a value that does not fit (%#)", (type, value, code) => {
  expect(() => checkAnswer(step(type), value)).toThrow(expect.objectContaining({ code }));
});

test("every amount in whole cents from 0 to 99,999 is accepted", () => {
  assert(
    property(integer({ min: 0, max: 9_999_900 }), (cents) => {
      expect(checkAnswer(step("number"), cents / 100)).toBe(cents / 100);
    }),
  );
});

test.each([
  ["number", 0, false],
  ["number", null, true],
  ["checkbox", true, false],
  ["checkbox", false, true],
  ["text", "ok", false],
  ["text", " \n", true],
  ["photo", photos(1), false],
])("a required %s answered %j: missing is %s", (type, value, isMissing) => {
  const ref = { templateId: "t", stepId: "s" };
  expect(missingSteps([{ id: "t", version: 1, steps: [step(type)] }], [{ ...ref, value }])).toEqual(
    isMissing ? [ref] : [],
  );
});

test("a typed 0 is an answer, a blank is none, and anything else must be a number in range", () => {
  expect(readTyped(step("number"), "0", "pt")).toBe(0);
  expect(readTyped(step("number"), "  ", "pt")).toBeNull();
  expect(readTyped(step("text"), " 1,2,3 ", "pt")).toBe("1,2,3");
  expect(() => readTyped(step("number"), "1,2,3", "pt")).toThrow("Enter a number");
  expect(() => readTyped(step("number"), "100.000", "pt")).toThrow("Enter a number");
});

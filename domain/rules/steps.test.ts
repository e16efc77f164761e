import { randomUUID } from "node:crypto";
import { assert, integer, property } from "fast-check";
import { expect, test } from "vitest";
import { checkAnswer, missingSteps, photosOf, readTyped } from "./steps";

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
  ["choices", ["Full", "Empty"], "unknown_option"],
  ["date", "2027-02-31", "date_refused"],
  ["signature", "M1 1L2 2<script>", "answer_wrong_kind"],
  ["products", true, "answer_wrong_kind"],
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

test("a number keeps to its bounds, and chosen options to the step's order", () => {
  const bounded = { ...step("number"), min: 1, max: 50 };
  expect(() => checkAnswer(bounded, 499)).toThrow("from 1 to 50");
  expect(() => checkAnswer(bounded, 0.99)).toThrow("from 1 to 50");
  expect(checkAnswer(bounded, 50)).toBe(50);
  expect(checkAnswer(step("choices"), ["Low", "Full", "Low"])).toEqual(["Full", "Low"]);
  expect(photosOf({ type: "choices", value: ["Low"] })).toEqual([]);
});

test.each([
  [{}, ["stock"]],
  [{ stock: "Full" }, []],
  [{ stock: "Low" }, ["count"]],
  [{ stock: "Low", count: 0 }, ["why"]],
  [{ stock: "Low", count: 3 }, []],
  [{ stock: "Full", count: 0 }, []],
])("with answers %j only the steps that are shown are required", (given, missing) => {
  const steps = [
    { ...step("choice"), id: "stock" },
    {
      ...step("number"),
      id: "count",
      showIf: { stepId: "stock", when: "anyOf", options: ["Low"] },
    },
    { ...step("text"), id: "why", showIf: { stepId: "count", when: "below", value: 3 } },
  ];
  const answers = Object.entries(given).map(([stepId, value]) => ({
    templateId: "t",
    stepId,
    value,
  }));
  expect(missingSteps([{ id: "t", version: 1, steps }], answers).map((ref) => ref.stepId)).toEqual(
    missing,
  );
});

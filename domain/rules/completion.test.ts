import { expect, test } from "vitest";
import { percentDone } from "./completion";

test("completion reaches 100 only when nothing is left", () => {
  expect([0, 667, 999, 1000].map((done) => percentDone({ done, planned: 1000 }))).toEqual([
    0, 67, 99, 100,
  ]);
  expect(percentDone({ done: 0, planned: 0 })).toBe(0);
});

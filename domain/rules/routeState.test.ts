import { expect, test } from "vitest";
import { publishedStatusOf, shownStatusOf } from "./routeState";

const NINE = "2026-03-11T09:00:00.000Z";
const visit = (status) => ({
  status,
  checkInAt: ["checked_in", "done"].includes(status) ? NINE : null,
});

test.each([
  [[], "published"],
  [["pending", "skipped"], "published"],
  [["pending", "checked_in"], "in_progress"],
  [["done", "missed"], "in_progress"],
  [["done", "skipped"], "done"],
])("a route with visits %j is %s", (statuses, status) => {
  expect(publishedStatusOf(statuses.map(visit))).toBe(status);
});

test("only an unfinished published route of a past day has ended", () => {
  const shown = (status, date) => shownStatusOf({ status, date }, "2026-03-11");
  expect(shown("in_progress", "2026-03-10")).toBe("ended");
  expect(shown("in_progress", "2026-03-11")).toBe("in_progress");
  expect(shown("done", "2026-03-10")).toBe("done");
  expect(shown("draft", "2026-03-10")).toBe("draft");
});

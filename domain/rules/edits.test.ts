import fc from "fast-check";
import { expect, test } from "vitest";
import { editsBetween, mergeEdits } from "./edits";

const RULES = { sets: ["days"], together: [["lat", "lon"]] };
const few = fc.integer({ min: 0, max: 2 });
const record = fc.record({
  name: few,
  lat: few,
  lon: few,
  days: fc.uniqueArray(fc.integer({ min: 0, max: 4 })),
});

test("of two people's edits, each is kept or is named as a clash", () => {
  fc.assert(
    fc.property(record, record, record, (seen, theirs, mine) => {
      const { edits, clashes } = mergeEdits(seen, theirs, editsBetween(seen, mine, RULES), RULES);
      const saved = { ...theirs, ...edits };
      for (const [name, read] of [
        ["name", (each) => each.name],
        ["lat", (each) => `${each.lat} ${each.lon}`],
      ]) {
        const clash = new Set([seen, theirs, mine].map(read)).size === 3;
        const mineHolds = !clash && read(mine) !== read(seen);
        expect(clashes.some((each) => each.name === name)).toBe(clash);
        expect(read(saved)).toBe(read(mineHolds ? mine : theirs));
      }
      for (const day of [0, 1, 2, 3, 4]) {
        const [before, a, b] = [seen, theirs, mine].map(({ days }) => days.includes(day));
        expect(saved.days.includes(day)).toBe(before ? a && b : a || b);
      }
    }),
  );
});

test("one's own change, whose reply was lost, is no clash and is not sent again", () => {
  fc.assert(
    fc.property(record, record, (seen, mine) => {
      const merged = mergeEdits(seen, mine, editsBetween(seen, mine, RULES), RULES);
      expect(merged).toEqual({ edits: {}, clashes: [] });
    }),
  );
});

import { expect, test } from "vitest";
import { aYearAfter, doorLink, expiresSoon, readDoorLink } from "./badge";

test("a badge from a leap day ends with the next February", () => {
  expect(aYearAfter("2028-02-29")).toBe("2029-02-28");
});

test.each([
  ["valid", "2026-03-10", false],
  ["valid", "2026-03-11", true],
  ["valid", "2026-04-10", true],
  ["valid", "2026-04-11", false],
  ["revoked", "2026-03-20", false],
] as const)(
  "on 11 March, a %s badge that ends on %s expires soon: %s",
  (status, validUntil, soon) => {
    expect(expiresSoon("2026-03-11", { status, validUntil })).toBe(soon);
  },
);

test("only a door link is read as a badge", () => {
  const badge = { id: "K7M3XA9C", token: "2027-03-11.a_b-C" };
  expect(readDoorLink(doorLink("https://trade.example:8443", badge))).toEqual(badge);
  for (const other of ["K7M3XA9C", "https://trade.example/door/K7M3XA9C", "WIFI:S:loja;;"])
    expect(readDoorLink(other)).toBeNull();
});

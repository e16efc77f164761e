import fc from "fast-check";
import { expect, test } from "vitest";
import { formatPoint, parseCoordinate, parsePoint } from "./coordinates";

test.each([
  ["-23.5614", "lat", -23.5614],
  [" −23,5614 ", "lat", -23.5614],
  ["23.5° S", "lat", -23.5],
  ["(23.5)", "lat", -23.5],
  ["２３,５-", "lat", -23.5],
  [`34°59'15"S`, "lat", -34.9875],
  [`58º 7’30,0''O`, "lon", -58.125],
  ["W 46 30", "lon", -46.5],
  ["-4.66559E+01", "lon", -46.6559],
  ["-0°30'", "lat", -0.5],
])("%s is read", (text, axis, degrees) => {
  expect(parseCoordinate(text, axis)).toBeCloseTo(degrees, 9);
});

test.each([
  "",
  "S",
  "91",
  "-23.561.414",
  "-2.976.258.068,00",
  "23.5 W",
  "-23.5 N",
  "23°61'",
  "1,2,3",
])("%j is no latitude", (text) => expect(parseCoordinate(text, "lat")).toBeNull());

test.each([
  "-23.5, -46.25",
  "(-23.5,-46.25)",
  "-23,5 -46,25",
  "-23,5,-46,25",
  "-23,5; -46,25",
  `23°30'00.0"S 46°15'00.0"W`,
  "46.25° W, 23.5° S",
  "https://maps.example/place/@-23.1,-46.1,17z/data=!3d-23.5!4d-46.25",
  "geo:-23.5,-46.25",
])("%s is a pasted point", (text) => expect(parsePoint(text)).toEqual({ lat: -23.5, lon: -46.25 }));

test.each(["11 148", "Rua 7, 12", "-23.5", "95.1, 10.2"])("%s is not a point", (text) =>
  expect(parsePoint(text)).toBeNull(),
);

const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((n) => n / 1e6);

test("every spelling of a position reads back", () => {
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      expect(parsePoint(formatPoint({ lat, lon }))).toEqual({ lat, lon });
      expect(parseCoordinate(String(lon).replace(".", ","), "lon")).toBe(lon);
      const seconds = Math.round(Math.abs(lat) * 3600);
      const written = `${Math.floor(seconds / 3600)}°${Math.floor(seconds / 60) % 60}'${seconds % 60}"${lat < 0 ? "S" : "N"}`;
      expect(parseCoordinate(written, "lat")).toBeCloseTo(lat, 3);
    }),
    { examples: [[0, -46]] },
  );
});

test("any text gives nothing or a position on Earth", () => {
  const junk = fc.string({
    unit: fc.constantFrom(..."0123456789.,-+ °'\"NSEWOe;@="),
    maxLength: 24,
  });
  fc.assert(
    fc.property(junk, (text) => {
      expect(Math.abs(parseCoordinate(text, "lat") ?? 0)).toBeLessThanOrEqual(90);
      expect(Math.abs(parsePoint(text)?.lon ?? 0)).toBeLessThanOrEqual(180);
    }),
    { numRuns: 2000 },
  );
});

import type { Point } from "./geo";

export type Axis = "lat" | "lon";

const LIMIT = { lat: 90, lon: 180 };

/** East is also L (leste), and west O (oeste). */
const HEMISPHERES: Record<Axis, Record<string, number>> = {
  lat: { N: 1, S: -1 },
  lon: { E: 1, L: 1, W: -1, O: -1 },
};

const PLAIN = /^-?\d+\.\d+$/;
const ACCOUNTANTS_MINUS = /^\(([\d.,]+)\)$|^([\d.,]+)-$/;
const PART = String.raw`(\d+(?:[.,]\d+)?)`;
const DECIMAL = /^(\d+(?:[.,]\d*)?|[.,]\d+)(E[-+]?\d+)? ?°?$/;
const SEXAGESIMAL = new RegExp(`^(\\d+)(?: ?[°:] ?| )${PART}(?:(?: ?[':] ?| )${PART} ?"?| ?')?$`);

const withPlainMarks = (text: string) =>
  text
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–—]/g, "-")
    .normalize("NFKC")
    .replace(/\s+/g, " ")
    .trim()
    .toUpperCase();

const toNumber = (digits = "0") => Number(digits.replace(",", "."));

function readDegrees(text: string): number | null {
  const decimal = DECIMAL.exec(text);
  if (decimal) return toNumber(decimal[1] + (decimal[2] ?? ""));
  const parts = SEXAGESIMAL.exec(text);
  if (!parts) return null;
  const [degrees, minutes, seconds] = [parts[1], parts[2], parts[3]].map((part) => toNumber(part));
  // Rounding in other programs yields 60 seconds.
  return minutes < 60 && seconds <= 60 ? degrees + minutes / 60 + seconds / 3600 : null;
}

/** Reads `-23.56`, `-23,56`, `23.56 S` or `23°33'41"S`. Null for anything else, or out of range. */
export function parseCoordinate(text: string, axis: Axis): number | null {
  // An address file holds millions, all of them plain.
  if (PLAIN.test(text)) return Math.abs(Number(text)) <= LIMIT[axis] ? Number(text) + 0 : null;
  const parts = /^([A-Z]?) ?([-+]?) ?(.*?) ?([A-Z]?)$/.exec(
    withPlainMarks(text).replace(ACCOUNTANTS_MINUS, "-$1$2"),
  );
  if (!parts) return null;
  const [, before, sign, body, after] = parts;
  const hemisphere = before + after;
  const side = hemisphere ? HEMISPHERES[axis][hemisphere] : sign === "-" ? -1 : 1;
  const degrees = readDegrees(body);
  const contradicts = sign !== "" && (sign === "-") !== side < 0;
  if (!side || contradicts || degrees === null || degrees > LIMIT[axis]) return null;
  return degrees === 0 ? 0 : side * degrees;
}

function pointOf(latText: string, lonText: string): Point | null {
  const lat = parseCoordinate(latText, "lat");
  const lon = parseCoordinate(lonText, "lon");
  return lat === null || lon === null ? null : { lat, lon };
}

const PIN_IN_LINK = /!3D(-?[\d.]+)!4D(-?[\d.]+)/;
const CENTRE_IN_LINK = /(?:[@=]|^GEO:)(-?\d+\.\d+)(?:,|%2C)[ +]?(-?\d+\.\d+)/;
const LONGEST_PAIR = 100;

/** Whole numbers are house numbers and street names, as in "11 148". */
const isPrecise = (text: string) => /\d[.,]\d|°/.test(text);

/** Reads a pasted pair, latitude first unless its letters say otherwise, or a map's link. */
export function parsePoint(pasted: string): Point | null {
  const text = withPlainMarks(pasted);
  const link = PIN_IN_LINK.exec(text) ?? CENTRE_IN_LINK.exec(text);
  if (link) return pointOf(link[1], link[2]);
  if (text.length > LONGEST_PAIR) return null;

  const pair = text.replace(/^[([] ?| ?[)\]]$/g, "");
  const readings = [...pair.matchAll(/ ?[,;/] ?| /g)].flatMap(({ 0: gap, index }) => {
    const first = pair.slice(0, index);
    const second = pair.slice(index + gap.length);
    if (!isPrecise(first) || !isPrecise(second)) return [];
    return (/[NS]/.test(second) ? pointOf(second, first) : pointOf(first, second)) ?? [];
  });
  return readings.length === 1 ? readings[0] : null;
}

export const formatPoint = ({ lat, lon }: Point) =>
  [lat, lon].map((degrees) => degrees.toFixed(6).replace(/0{1,5}$/, "")).join(", ");

import type { Point } from "@shelftrail/domain/rules/geo";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { sumOf } from "@shelftrail/domain/rules/sum";
import type { Place } from "../place";
import { isTelling, toWord, wordsOfName } from "../words/normalise";
import {
  cellTerm,
  LONGEST_INDEXED_PREFIX,
  prefixTerm,
  surroundingsTerm,
  wholeNameTerm,
} from "../words/terms";
import type { AddressPoint } from "./addressPoint";
import { distinctSpots, doorsOf, splitIntoStretches, type Door } from "./stretches";

export interface NewPlace extends Place {
  wordCount: number;
  /** The keys of its name's words. */
  keys: string[];
  terms: string[];
  doors: Door[];
}

/** The point nearest the middle, which unlike the middle itself lies on a curved street. */
function middleOf(points: readonly AddressPoint[]): Point {
  const mean = (axis: keyof Point) => sumOf(points, (point) => point[axis]) / points.length;
  const middle = { lat: mean("lat"), lon: mean("lon") };
  const offset = (point: Point) => (point.lat - middle.lat) ** 2 + (point.lon - middle.lon) ** 2;
  const { lat, lon } = points.reduce((best, point) =>
    offset(point) < offset(best) ? point : best,
  );
  return { lat, lon };
}

/** The values that the points give for one part, commonest first. */
const valuesOf = (
  points: readonly AddressPoint[],
  part: "street" | "district" | "city" | "region" | "postcode",
) =>
  [...groupBy(points, (point) => point[part])]
    .filter(([value]) => value !== "")
    .sort(([, a], [, b]) => b.length - a.length);

function toPlace(points: readonly AddressPoint[], shop: string): NewPlace {
  const [street, city, region] = (["street", "city", "region"] as const).map(
    (part) => valuesOf(points, part)[0]?.[0] ?? "",
  );
  const districts = valuesOf(points, "district").map(([name, own]) => ({ name, ...middleOf(own) }));
  const postcodes = valuesOf(points, "postcode").flatMap(([code]) => wordsOfName(code));
  const doors = doorsOf(points);

  const words = wordsOfName(shop || street);
  const telling = words.filter(isTelling);
  const keys = words.map((word) => word.key);
  const terms = new Set(keys).add(wholeNameTerm(words)).add(cellTerm(points[0]));
  // "Pan-Americana" and "Bela Vista" are also typed as one word.
  if (telling.length === 2) terms.add(toWord(telling[0].text + telling[1].text).key);
  for (const { sound } of words) {
    for (let length = 1; length <= LONGEST_INDEXED_PREFIX; length++)
      terms.add(prefixTerm(sound.slice(0, length)));
  }
  const areas = [shop && street, city, region, ...districts.map((each) => each.name)];
  for (const area of [...areas.map(wordsOfName), postcodes]) {
    for (const { key } of area) terms.add(surroundingsTerm(key));
  }

  const { lat, lon } = middleOf(points);
  return {
    lat,
    lon,
    shop,
    street,
    city,
    region,
    districts,
    postcodes: postcodes.map((word) => word.key).join(" "),
    points: points.length,
    firstNumber: doors[0]?.number ?? null,
    wordCount: telling.length,
    keys,
    terms: [...terms],
    doors,
  };
}

/** The stretches and shops among points that share a street's name. */
export function placesOf(points: readonly AddressPoint[]): NewPlace[] {
  const stretches = splitIntoStretches(points.filter((point) => point.street));
  const shops = groupBy(
    points.filter((point) => point.shop),
    (point) => point.shop,
  );
  return [
    ...stretches.map((stretch) => toPlace(stretch, "")),
    ...[...shops.values()].flatMap(distinctSpots).map((point) => toPlace([point], point.shop)),
  ];
}

import { metresBetween, type Point } from "@shelftrail/domain/rules/geo";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { statement } from "../../db/transaction";
import { mapGently } from "../../jobs/batches";
import type { ReadRow } from "../read/parseSheet";
import type { Place } from "../read/placeColumns";
import { inLanguage, quote, type Note } from "../read/sheetRow";
import type { ImportContext } from "./importer";

const KM = {
  /** From its centre, this reaches the outskirts of the largest cities. */
  town: 60,
  region: 300,
  /** From São Paulo, this reaches all of Brazil. */
  country: 3500,
};

const SWAPPED = {
  en: "Latitude and longitude seem to be swapped.",
  pt: "A latitude e a longitude parecem trocadas.",
};
const WRONG_SIGN = {
  en: "A minus sign seems to be missing or extra.",
  pt: "Parece faltar ou sobrar um sinal de menos.",
};
const NO_CAUSE = { en: "Check them.", pt: "Confira-as." };
const OTHER_STORES = { en: "your other stores", pt: "das suas outras lojas" };
const ANY_TOWN = { en: "any town", pt: "de qualquer cidade" };

/** Where a point would be without each of the usual slips. */
const slipsOf = ({ lat, lon }: Point) =>
  [
    { lat: lon, lon: lat, cause: SWAPPED },
    { lat: -lat, lon: -lon, cause: WRONG_SIGN },
    { lat: -lat, lon, cause: WRONG_SIGN },
    { lat, lon: -lon, cause: WRONG_SIGN },
  ].filter((slip) => Math.abs(slip.lat) <= 90);

const farFrom = (what: typeof ANY_TOWN, cause = NO_CAUSE): Note => ({
  kind: "far_away",
  en: `These coordinates lie far from ${what.en}. ${cause.en}`,
  pt: `Estas coordenadas ficam longe ${what.pt}. ${cause.pt}`,
});

const kmTo = (others: readonly Point[], point: Point) =>
  others.reduce((least, other) => Math.min(least, metresBetween(other, point) / 1000), Infinity);

const degreeKey = ({ lat, lon }: Point) => `${Math.round(lat)} ${Math.round(lon)}`;

const storeClusters = statement<Point>(`
  select avg(lat) as lat, avg(lon) as lon from stores where pin_confirmed
  group by round(lat), round(lon) order by count(*) desc limit 300`);

function doubtAmong(others: readonly Point[], point: Point): Note | undefined {
  const km = kmTo(others, point);
  if (km < KM.region || km === Infinity) return undefined;
  const reach = km > KM.country ? KM.country : KM.town;
  const slip = slipsOf(point).find((mended) => kmTo(others, mended) < reach);
  return slip || km > KM.country ? farFrom(OTHER_STORES, slip?.cause) : undefined;
}

function isAround(degrees: ReadonlySet<string>, { lat, lon }: Point) {
  const steps = [0, -1, 1];
  return steps.some((y) =>
    steps.some((x) => degrees.has(degreeKey({ lat: lat + y, lon: lon + x }))),
  );
}

type Placed = ReadRow<Place & { point: Point }>;

/**
 * Judges each row's coordinates by its own town, or else by the company's other stores. Returns the
 * rows in doubt, each with the note that says why.
 */
export async function doubtfulPoints(
  rows: readonly ReadRow<Place>[],
  { services: { planner }, transact, language }: ImportContext,
) {
  const placed = rows.filter((row): row is Placed => row.point !== undefined);
  const doubts = new Map<number, ReturnType<typeof inLanguage>>();
  const [inTheirTown, unjudged]: Placed[][] = [[], []];

  for (const [town, theirs] of groupBy(placed, ({ town }) => town)) {
    const towns = town ? await planner.townsIn(town) : [];
    const named = towns.filter(({ certain }) => certain);
    await mapGently(theirs, (row) => {
      // The end of an address may be a district and a state that bear the names of towns.
      const isSure = row.townIsSure && named.length > 0;
      const isNear = (point: Point) => kmTo(isSure ? named : towns, point) < KM.town;
      if (isNear(row.point)) return inTheirTown.push(row);
      const slip = slipsOf(row.point).find(isNear);
      if (!slip && !isSure) return unjudged.push(row);
      const note = farFrom({ en: quote(town), pt: `de ${quote(town)}` }, slip?.cause);
      return doubts.set(row.row, inLanguage(note, language));
    });
  }
  if (unjudged.length === 0) return doubts;

  const inhabited = new Set((await planner.inhabitedDegrees()).map(degreeKey));
  const isAtSea = (point: Point) =>
    !isAround(inhabited, point) && inhabited.has(degreeKey({ lat: point.lon, lon: point.lat }));
  const crowdsOf = (some: Placed[]) =>
    [...groupBy(some, ({ point }) => degreeKey(point)).values()].sort(
      (a, b) => b.length - a.length,
    );
  const others = [
    ...(await transact((tx) => tx.run(storeClusters))),
    ...crowdsOf(inTheirTown)
      .slice(0, 300)
      .map(([{ point }]) => point),
  ];
  // A company's first sheet is judged by where most of its own rows are.
  const [most = [], next = []] = crowdsOf(unjudged.filter(({ point }) => !isAtSea(point)));
  if (others.length === 0 && most.length > Math.max(1, next.length)) others.push(most[0].point);

  const familiar = new Set(others.map(degreeKey));
  await mapGently(unjudged, ({ row, point }) => {
    if (isAround(familiar, point)) return;
    const note = doubtAmong(others, point) ?? (isAtSea(point) && farFrom(ANY_TOWN, SWAPPED));
    if (note) doubts.set(row, inLanguage(note, language));
  });
  return doubts;
}

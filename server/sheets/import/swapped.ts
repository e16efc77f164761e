import { metresBetween, type Point } from "@shelftrail/domain/rules/geo";
import { cityOfZone } from "../../addresses/whereabouts";
import type { ReadRow } from "../read/parseSheet";
import type { ImportContext } from "./importer";

/** From São Paulo, that reaches all of Brazil. */
const COUNTRY_RANGE_M = 3_500_000;
const CLEARLY_NEARER_M = 1_000_000;

const SEEM_SWAPPED = {
  en: "Latitude and longitude seem to be swapped: as written, this place is far from your time zone. Swap them in the sheet, or set the pin in the app.",
  pt: "A latitude e a longitude parecem trocadas: como estão, o local fica longe do seu fuso horário. Troque-as na planilha ou ajuste o pino no aplicativo.",
};

function seemsSwapped(point: Point, home: Point) {
  if (Math.abs(point.lon) > 90) return false;
  const ifSwapped = metresBetween(home, { lat: point.lon, lon: point.lat });
  return ifSwapped < COUNTRY_RANGE_M && metresBetween(home, point) - ifSwapped > CLEARLY_NEARER_M;
}

/** Finds, and notes on, the rows that lie where the company works only with their coordinates swapped. */
export async function noteSwapped<Row extends ReadRow<{ point?: Point }>>(
  rows: readonly Row[],
  { services, actor, language }: ImportContext,
): Promise<Row[]> {
  if (!rows.some(({ point }) => point)) return [];
  const [home] = await cityOfZone(services.planner, actor.timezone);
  const swapped = home ? rows.filter(({ point }) => point && seemsSwapped(point, home)) : [];
  for (const row of swapped) row.notes.push(SEEM_SWAPPED[language]);
  return swapped;
}

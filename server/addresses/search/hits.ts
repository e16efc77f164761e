import type { AddressHit } from "@shelftrail/domain/api/geocode";
import { metresBetween } from "@shelftrail/domain/rules/geo";
import type pg from "pg";
import { MILLIONTHS } from "../place";
import { isTelling, keyOf, wordsOfName } from "../words/normalise";
import { locateNumbers, UNKNOWN_NUMBER_COST, type Spot } from "./doors";
import type { Match } from "./matches";
import { isAmong } from "./nameFit";
import type { TownMention } from "./towns";

export interface RankedHit extends AddressHit {
  cost: number;
  /** Hits of one name that lie close together are one place, known from several sources. */
  name: string;
  match?: Match;
}

const MOST_HITS = 8;
const MOST_LOCATED = 16;
const COST = {
  otherDistrict: 0.1,
  // Giving up on the street and taking the town, and each word of a long address given up with it.
  townInstead: 1.6,
  wordGivenUp: 0.15,
  // Margins over another hit.
  closeRival: 0.1,
  outOfTheRunning: 1.5,
};
const SAME_PLACE_M = 150;

const joined = (parts: readonly (string | undefined)[]) => parts.filter(Boolean).join(", ");

/** How many typed words each of the place's districts has. */
const districtVotes = ({ place, reading, named }: Match) =>
  place.districts.map(
    ({ name }) =>
      [...reading.name, ...reading.rest].filter(
        (word) => isTelling(word) && !named.includes(word) && isAmong(word, wordsOfName(name)),
      ).length,
  );

/** Where a place is when no door says so: a shop's own spot, or a street's middle. */
function spotWithoutDoor(match: Match): Spot {
  const { place, reading } = match;
  const numberIsOff = reading.house && Number(reading.house.key) !== place.firstNumber;
  const cost = numberIsOff ? UNKNOWN_NUMBER_COST : 0;
  if (place.shop) return { lat: place.lat, lon: place.lon, district: 0, precision: "exact", cost };
  const votes = districtVotes(match);
  const named = votes.indexOf(Math.max(1, ...votes));
  const { lat, lon } = place.districts[named] ?? place;
  const distances = place.districts.map((district) => metresBetween(district, { lat, lon }));
  return {
    lat,
    lon,
    district: distances.indexOf(Math.min(...distances)),
    precision: "street",
    cost,
  };
}

function labelOf({ place, reading: { house, name } }: Match, spot: Spot): string {
  const number = place.shop
    ? place.firstNumber?.toString()
    : house?.text.replace(/^0+/, "").toUpperCase();
  const numberLeads = number && house && house.at < name[0].at;
  const address = numberLeads ? `${number} ${place.street}` : joined([place.street, number]);
  return joined([
    place.shop,
    place.street && address,
    place.districts[spot.district]?.name,
    place.city,
    place.region,
  ]);
}

/** Finds the house number on the best matches. */
export async function placeHits(pool: pg.Pool, matches: readonly Match[]): Promise<RankedHit[]> {
  const best = matches.toSorted((a, b) => a.cost - b.cost).slice(0, MOST_LOCATED);
  const numbered = best.filter(({ place, reading }) => reading.house && !place.shop);
  const located = await locateNumbers(
    pool,
    numbered.map(({ place, reading }) => ({ place, number: Number(reading.house?.key) })),
  );
  return best.flatMap((match) => {
    const spots = located[numbered.indexOf(match)];
    const votes = districtVotes(match);
    return (spots?.length ? spots : [spotWithoutDoor(match)]).map((spot) => ({
      label: labelOf(match, spot),
      lat: spot.lat,
      lon: spot.lon,
      precision: spot.precision,
      doubtful: match.townInDoubt || match.namesUnknownPlace || match.isLoose,
      cost:
        match.cost +
        spot.cost +
        (votes[spot.district] < Math.max(...votes) ? COST.otherDistrict : 0),
      name: keyOf(wordsOfName(match.place.shop || match.place.street)),
      match,
    }));
  });
}

/** A full address that matches only a town keeps its typed text. */
export const townHits = (mentions: readonly TownMention[], typed: string): RankedHit[] =>
  mentions.map(({ town, name, alone, cost }) => ({
    label: alone ? joined([town.name, town.regionCode || town.region, town.country]) : typed,
    lat: town.lat,
    lon: town.lon,
    precision: "town",
    cost: cost + (alone ? 0 : COST.townInstead + COST.wordGivenUp * Math.max(0, name[0].at - 4)),
    name: town.name,
  }));

const rounded = (degrees: number) => Math.round(degrees * MILLIONTHS) / MILLIONTHS;

/** The best hits in order, each place once. */
export function shortlist(hits: readonly RankedHit[]): AddressHit[] {
  const ranked = hits.toSorted((a, b) => a.cost - b.cost);
  const isClose = (a: RankedHit, b: RankedHit) => metresBetween(a, b) < SAME_PLACE_M;
  const repeats = (hit: RankedHit, earlier: RankedHit) =>
    (hit.name === earlier.name && isClose(hit, earlier)) ||
    (hit.label === earlier.label && hit.precision !== "exact");
  const hasRival = (hit: RankedHit) =>
    ranked.some((other) => other.cost < hit.cost + COST.closeRival && !isClose(hit, other));

  const kept: RankedHit[] = [];
  for (const hit of ranked) {
    if (kept.length === MOST_HITS || hit.cost > ranked[0].cost + COST.outOfTheRunning) break;
    if (!kept.some((earlier) => repeats(hit, earlier))) kept.push(hit);
  }
  return kept.map((hit) => ({
    label: hit.label,
    lat: rounded(hit.lat),
    lon: rounded(hit.lon),
    precision: hit.precision,
    ...((hit.doubtful || hasRival(hit)) && { doubtful: true }),
  }));
}

import type { AddressHit } from "@shelftrail/domain/api/geocode";
import type { Point } from "@shelftrail/domain/rules/geo";
import type pg from "pg";
import { correctTypos, findCandidates, type Candidate } from "./candidates";
import { placeHits, shortlist, townHits, type RankedHit } from "./hits";
import { matchPlace, type Search } from "./matches";
import { readingsOf, readQuery } from "./query";
import { findTowns } from "./towns";

const TOWNS_IN_FOCUS = 3;

/** A hit that costs less than a typo, or than a word left out, cannot be beaten by trying those. */
const BEATS_A_TYPO = 0.42;
const BEATS_A_WORD_LEFT_OUT = 1;

/** Tries the exact words, then corrected ones, then fewer or shortened ones, and stops as soon as a place fits. */
export async function searchIndex(
  pool: pg.Pool,
  text: string,
  near: readonly Point[],
): Promise<AddressHit[]> {
  const words = readQuery(text);
  if (words.length === 0) return [];
  const readings = readingsOf(words);
  const search: Search = {
    words,
    readings,
    near,
    towns: await findTowns(pool, words, near, { loosely: false }),
  };
  const focus = [
    ...search.towns
      .filter(({ alone }) => !alone)
      .slice(0, TOWNS_IN_FOCUS)
      .map(({ town }) => town),
    ...near,
  ];

  const candidates = new Map<string, Candidate>();
  const rank = () =>
    placeHits(
      pool,
      [...candidates.values()].flatMap((place) => matchPlace(search, place) ?? []),
    );
  let hits: RankedHit[] = [];
  async function widen(options: { loosely: boolean }) {
    const found = await findCandidates(pool, readings, focus, options);
    for (const place of found) candidates.set(`${place.sourceId} ${place.id}`, place);
    if (found.length > 0) hits = await rank();
  }
  // Words after the address, such as "loja 2", cost every place the same.
  const matchesBelow = (limit: number) =>
    hits.flatMap(({ cost, match }) => (match && cost - match.notesCost < limit ? match : []));

  await widen({ loosely: false });
  if (matchesBelow(BEATS_A_TYPO).length === 0 && (await correctTypos(pool, readings)))
    await widen({ loosely: false });
  if (matchesBelow(BEATS_A_WORD_LEFT_OUT).every((match) => match.isLoose))
    await widen({ loosely: true });

  const isTownSure = search.towns.some(({ alone, qualifiers }) => alone || qualifiers.length > 0);
  if (!isTownSure && matchesBelow(BEATS_A_WORD_LEFT_OUT).every((match) => match.townInDoubt)) {
    const alike = await findTowns(pool, words, near, { loosely: true });
    search.towns = [...search.towns, ...alike];
    if (alike.some(({ qualifiers }) => qualifiers.length > 0)) hits = await rank();
  }
  return shortlist([...hits, ...townHits(search.towns, text.trim())]);
}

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

/** Tries the exact words, then corrected ones, then fewer, and stops as soon as a place fits. */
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
    towns: await findTowns(pool, words, near, { typos: false }),
  };
  const focus = [
    ...search.towns
      .filter(({ alone }) => !alone)
      .slice(0, TOWNS_IN_FOCUS)
      .map(({ town }) => town),
    ...near,
  ];

  const candidates = new Map<string, Candidate>();
  let hits: RankedHit[] = [];
  async function widen(options: { leaveOut: boolean }) {
    const found = await findCandidates(pool, readings, focus, options);
    if (found.length === 0) return;
    for (const place of found) candidates.set(`${place.sourceId} ${place.id}`, place);
    hits = await placeHits(
      pool,
      [...candidates.values()].flatMap((place) => matchPlace(search, place) ?? []),
    );
  }
  // Words after the address, such as "loja 2", cost every place the same.
  const nothingBelow = (limit: number) =>
    !hits.some(({ cost, match }) => cost - (match?.restCost ?? 0) < limit);

  await widen({ leaveOut: false });
  if (nothingBelow(BEATS_A_TYPO) && (await correctTypos(pool, readings)))
    await widen({ leaveOut: false });
  if (nothingBelow(BEATS_A_WORD_LEFT_OUT)) await widen({ leaveOut: true });

  const towns =
    search.towns.length === 0 && nothingBelow(BEATS_A_TYPO)
      ? await findTowns(pool, words, near, { typos: true })
      : search.towns;
  return shortlist([...hits, ...townHits(towns, text)]);
}

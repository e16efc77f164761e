import type { Point } from "@shelftrail/domain/rules/geo";
import type pg from "pg";
import { statement } from "../../db/transaction";
import type { Place } from "../place";
import { isTelling, toWord } from "../words/normalise";
import {
  cellTerm,
  coreOf,
  LONGEST_INDEXED_PREFIX,
  prefixTerm,
  quoted,
  surroundingsTerm,
  wholeNameTerm,
} from "../words/terms";
import { oneTypoAway } from "../words/typos";
import { ask } from "./ask";
import { completionsOf, mayBeShortened, type QueryWord, type Reading } from "./query";

export interface Candidate extends Place {
  sourceId: number;
  id: number;
}

// The limits bound the work for a word that thousands of names hold. The order is a rough one:
// it only has to bring the right place among those that are then ranked word by word.
// Words and map cells are separate conditions, so that the index can skip through a whole city's cell.
const findPlaces = statement<Candidate>(`
  with found as (
    (select * from address_places where terms @@ $1::tsquery and terms @@ $3::tsquery limit 300)
    union all (select * from address_places where terms @@ $2::tsquery and terms @@ $3 and not terms @@ $1)
    union all (select * from address_places where terms @@ $1 and not terms @@ $3 limit 200)
    union all (select * from address_places where terms @@ $2 and not terms @@ $3 and not terms @@ $1 limit 200)
    limit 600)
  select source_id as "sourceId", id, lat, lon, points, first_number as "firstNumber",
    shop, street, city, region, districts, postcodes
  from found
  order by word_count - (length(terms) - length(ts_delete(terms, $4::text[]))) - ln(points) / 8
    - (($5::int between first_number and last_number) is true)::int
    + coalesce(ln(1 + 3 * (abs(lat - $6) + abs(lon - $7))), 0) * (case when terms @@ $3 then 0.2 else 1 end)
  limit 40`);

const knownWords = statement<{ key: string }>(
  "select key from address_words where key = any(string_to_array($1, ' '))",
);

const NOTHING = quoted("=");
const anyOf = (queries: readonly string[]) =>
  queries.length > 0 ? `(${[...new Set(queries)].join("|")})` : NOTHING;
const allOf = (queries: readonly string[]) => `(${queries.join("&")})`;

function inName(word: QueryWord): string[] {
  const whole = [word.key, ...word.corrections].map(quoted);
  if (!word.beginning) return whole;
  if (word.beginning.length <= LONGEST_INDEXED_PREFIX)
    return [...whole, quoted(prefixTerm(word.beginning))];
  return [...whole, `${quoted(word.beginning)}:*`, ...completionsOf(word).map(quoted)];
}

const inSurroundings = (word: QueryWord) => quoted(surroundingsTerm(word.key));

/** Places that have all the words, and at least one of them in their name. */
function withWords(words: readonly QueryWord[]): string {
  if (words[0].kind === "postcode") return inSurroundings(words[0]);
  const named = anyOf(words.slice(0, 2).flatMap(inName));
  if (words.length === 1) return named;
  return allOf([named, ...words.map((word) => anyOf([...inName(word), inSurroundings(word)]))]);
}

/** Initials, street types and titles are often wrong or missing, so they count only in ranking. */
function neededWords({ name }: Reading): readonly QueryWord[] {
  const core = coreOf(name);
  const spelledOut = core.filter(
    (word) => word.text.length > 1 || word.kind === "number" || word.beginning,
  );
  return spelledOut.length > 0 ? spelledOut : core;
}

/** The needed words but for any one, and their first few: what follows may be a note or a town. */
function withFewerWords(reading: Reading): string[] {
  const words = neededWords(reading);
  if (words.length < 2) return [];
  const titles = reading.name.filter((word) => word.kind === "title");
  const lessOne = words
    .map((_, i) => [...words.toSpliced(i, 1), ...(words.length > 2 ? [] : titles)])
    .filter((left) => left.length > 1);
  const typeAfterName = reading.name.find((word) => word.kind === "type" && word.at > words[0].at);
  const leading = words.filter((word, i) =>
    typeAfterName ? word.at < typeAfterName.at : i < Math.min(2, words.length - 1),
  );
  return [...lessOne, leading].map(withWords);
}

const withShortenedWords = (reading: Reading) =>
  withWords(
    neededWords(reading).map((word) =>
      mayBeShortened(word) ? { ...word, beginning: word.key } : word,
    ),
  );

const REACH_DEGREES = 0.4;

const cellsAround = ({ lat, lon }: Point) =>
  [-REACH_DEGREES, REACH_DEGREES].flatMap((north) =>
    [-REACH_DEGREES, REACH_DEGREES].map((east) => cellTerm({ lat: lat + north, lon: lon + east })),
  );

/** Places that may be meant, those around `focus` first. */
export function findCandidates(
  pool: pg.Pool,
  readings: readonly Reading[],
  focus: readonly Point[],
  { loosely }: { loosely: boolean },
): Promise<Candidate[]> {
  const queries = readings.flatMap((reading) =>
    loosely
      ? [...withFewerWords(reading), withShortenedWords(reading)]
      : withWords(neededWords(reading)),
  );
  if (queries.length === 0) return Promise.resolve([]);
  const worded = anyOf(queries);
  const whole = anyOf(loosely ? [] : readings.map(({ name }) => quoted(wholeNameTerm(name))));
  const nearby = anyOf(focus.flatMap(cellsAround).map(quoted));
  const hoped = readings.flatMap(({ name, rest }) => [
    ...name.flatMap((word) => (word.kind === "link" ? [] : [word.key, ...word.corrections])),
    ...[...name.slice(2), ...rest].filter(isTelling).map((word) => surroundingsTerm(word.key)),
  ]);
  return ask(pool, findPlaces, [
    whole,
    worded,
    nearby,
    hoped,
    readings.find((reading) => reading.house)?.house?.key,
    focus[0]?.lat,
    focus[0]?.lon,
  ]);
}

const MOST_CORRECTED_WORDS = 6;

/** Fills in the words' `corrections`, and tells whether there are any. */
export async function correctTypos(pool: pg.Pool, readings: readonly Reading[]): Promise<boolean> {
  const guesses = [...new Set(readings.flatMap((reading) => reading.name))]
    .filter((word) => word.kind === "name" && /^[a-z]{3,20}$/.test(word.text))
    .slice(0, MOST_CORRECTED_WORDS)
    .map((word) => ({
      word,
      keys: new Set(
        [...new Set([word.text, word.key])].flatMap(oneTypoAway).map((text) => toWord(text).key),
      ),
    }));
  if (guesses.length === 0) return false;
  const known = await ask(pool, knownWords, [guesses.flatMap(({ keys }) => [...keys]).join(" ")]);
  for (const { word, keys } of guesses) {
    word.corrections = known
      .map(({ key }) => key)
      .filter((key) => keys.has(key) && key !== word.key);
  }
  return guesses.some(({ word }) => word.corrections.length > 0);
}

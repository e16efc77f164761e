import type { Point } from "@shelftrail/domain/rules/geo";
import type pg from "pg";
import { statement } from "../../db/transaction";
import { townKey, type Town } from "../towns/townTable";
import { NOTE_WORDS } from "../words/dictionary";
import { isTelling, keyOf, wordsOfName } from "../words/normalise";
import { oneTypoAway } from "../words/typos";
import { ask } from "./ask";
import { distanceCost, HOME_RANGE_KM, kmFrom } from "./distance";
import { isAmong } from "./nameFit";
import type { QueryWord } from "./query";

/** A town that the query names. */
export interface TownMention {
  town: Town;
  /** The words of its name. */
  name: QueryWord[];
  /** The words after them that give its region or country. */
  qualifiers: QueryWord[];
  /** Nothing else was typed. */
  alone: boolean;
  namesakes: number;
  cost: number;
}

type TownRow = Town & { key: string };

const COLUMNS = `key, name, county, region, region_code as "regionCode", country, lat, lon, prominence`;

const townsNamed = statement<TownRow>(
  `select ${COLUMNS} from address_towns where key = any(string_to_array($1, ','))`,
);

const townsBeginning = statement<TownRow>(`
  select ${COLUMNS}
  from (select * from address_towns where key > $1 and key < $1 || chr(1114111) order by key limit 1000) begun
  order by coalesce(ln(1 + abs(lat - $2) + abs(lon - $3)), 0) - 2 * prominence limit 8`);

const LONGEST_NAME = 6;
const SHORTEST_POSTCODE = 4;
const SHORTEST_BEGINNING = 3;
const COST = { unfinished: 0.3, typo: 0.4, unqualified: 0.3, wordAfter: 0.3, obscure: 0.25 };

const COUNTRY_NAMES = ["en", "pt", "es"].map(
  (language) => new Intl.DisplayNames(language, { type: "region" }),
);
const countryNames = new Map<string, string[]>([
  ["US", ["US", "USA", "EUA", "United States", "Estados Unidos"]],
]);

function namesOfCountry(code: string): string[] {
  const names = countryNames.get(code) ?? [
    code,
    ...COUNTRY_NAMES.map((each) => each.of(code) ?? ""),
  ];
  countryNames.set(code, names);
  return names;
}

const isNumeric = ({ kind }: QueryWord) => kind === "number" || kind === "postcode";

const isNoteOrNumber = (word: QueryWord) => isNumeric(word) || NOTE_WORDS.has(word.text);

/** The runs of words that could be a town's name: not those that go on from "Rua" or "Doutor". */
function spansOf(words: readonly QueryWord[]): QueryWord[][] {
  return words.flatMap((first, start) => {
    const previous = words[start - 1];
    const endsEnglishName = start > 2 && previous.kind !== "link";
    if (previous?.part === first.part && !isTelling(previous) && !endsEnglishName) return [];
    const run = words.slice(start, start + LONGEST_NAME).filter((word) => word.part === first.part);
    return run
      .map((_, i) => run.slice(0, i + 1))
      .filter((span) => !span.every(isNoteOrNumber) && span[span.length - 1].kind !== "link");
  });
}

/** The words that spell out one of the names, the last of them perhaps unfinished. */
const wordsNaming = (names: readonly string[], words: readonly QueryWord[]) =>
  names.flatMap((name) => {
    const own = wordsOfName(name);
    const isBegun = (word: QueryWord) => word.beginning && word.text.length >= SHORTEST_BEGINNING;
    const typed = words.filter((word) =>
      isBegun(word) ? isAmong(word, own) : own.some(({ key }) => key === word.key),
    );
    const isWhole = own.every(
      ({ key, kind }) => kind === "link" || typed.some((word) => word.key === key),
    );
    return isWhole || (typed.some(isBegun) && isAmong(typed[0], own.slice(0, 1))) ? typed : [];
  });

function mention(
  town: Town,
  name: QueryWord[],
  words: readonly QueryWord[],
  near: readonly Point[],
) {
  const [{ at: start, part }] = name;
  const after = words.slice(start + name.length);
  const inRegion = wordsNaming([town.regionCode, town.region], after);
  const qualifiers = [
    ...inRegion,
    ...wordsNaming([town.county, ...namesOfCountry(town.country)], after),
  ];
  const unexplained = after.filter((word) => !qualifiers.includes(word));
  const strays = unexplained.filter(
    (word) => !isNumeric(word) || word.text.length < SHORTEST_POSTCODE,
  );
  const alone = start === 0 && unexplained.every((word) => word.kind === "postcode");

  const previous = words[start - 1];
  const standsApart =
    !previous || previous.part !== part || isNumeric(previous) || previous.kind === "type";
  const isLikely = inRegion.length > 0 || kmFrom(near, town) < HOME_RANGE_KM;
  // In "Augusta 100" and "Rua José Bonifácio" the words are a street's.
  if (strays.some((word) => word.part === part) || (!standsApart && !isLikely)) return null;
  if (start === 0 && !alone && qualifiers.length === 0 && unexplained.some(isNumeric)) return null;

  // "PA" is a state, and not the village in Burkina Faso.
  if (!alone && name.length === 1 && name[0].text.length < SHORTEST_BEGINNING) return null;

  const cost =
    strays.length * COST.wordAfter +
    (alone || inRegion.length > 0 ? 0 : COST.unqualified) +
    (1 - town.prominence) * COST.obscure +
    distanceCost(near, town) * (inRegion.length > 0 ? 0.05 : 0.3);
  return { town, name, qualifiers, alone, cost };
}

interface Span {
  name: QueryWord[];
  key: string;
}

function plainGuesses(spans: readonly Span[], words: readonly QueryWord[]) {
  const { beginning } = words[words.length - 1];
  const begun = beginning ? `${keyOf(words.slice(0, -1))} ${beginning}`.trim() : "";
  const whole = spans.filter(
    ({ name }) =>
      name.length === words.length && name[0].kind !== "type" && begun.length >= SHORTEST_BEGINNING,
  );
  return {
    spellings: spans.map(({ name, key }) => ({ name, keys: [key] })),
    beginnings: whole.map(({ name }) => ({ name, key: begun })),
  };
}

/** Only for a name that stands between commas: "Curitba", or "Itapecuru" for Itapecuru Mirim. */
function looseGuesses(spans: readonly Span[], words: readonly QueryWord[]) {
  const apart = spans
    .filter(({ name }) => words.every((word) => word.part !== name[0].part || name.includes(word)))
    .filter(({ name, key }) => name[0].kind !== "type" && /^[a-z ]{5,30}$/.test(key))
    .slice(-2);
  return {
    spellings: apart.map(({ name, key }) => ({ name, keys: oneTypoAway(key) })),
    beginnings: apart.map(({ name, key }) => ({ name, key: `${key} ` })),
  };
}

/** The towns that a query names, the likeliest first. `loosely` finds instead those with a typo or a longer name. */
export async function findTowns(
  pool: pg.Pool,
  words: readonly QueryWord[],
  near: readonly Point[],
  { loosely }: { loosely: boolean },
): Promise<TownMention[]> {
  if (words.length === 0) return [];
  const spans = spansOf(words).map((name) => ({ name, key: townKey(name) }));
  const { spellings, beginnings } = (loosely ? looseGuesses : plainGuesses)(spans, words);
  if (spellings.length === 0) return [];
  const [named, ...begun] = await Promise.all([
    ask(pool, townsNamed, [spellings.flatMap(({ keys }) => keys).join()]),
    ...beginnings.map(({ key }) => ask(pool, townsBeginning, [key, near[0]?.lat, near[0]?.lon])),
  ]);

  return [
    ...spellings.map(({ name, keys }) => ({
      name,
      extra: loosely ? COST.typo : 0,
      towns: named.filter(({ key }) => keys.includes(key)),
    })),
    ...beginnings.map(({ name }, i) => ({ name, extra: COST.unfinished, towns: begun[i] })),
  ]
    .flatMap(({ name, extra, towns }) =>
      towns.flatMap((town) => {
        const found = mention(town, name, words, near);
        return found ? { ...found, cost: found.cost + extra, namesakes: towns.length } : [];
      }),
    )
    .sort((a, b) => a.cost - b.cost);
}

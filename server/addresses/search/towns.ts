import type { Point } from "@shelftrail/domain/rules/geo";
import type pg from "pg";
import { statement } from "../../db/transaction";
import { townKey, type Town } from "../towns/townTable";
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
const SHORTEST_BEGINNING = 3;
const COST = { unfinished: 0.3, typo: 0.4, unqualified: 0.3, wordAfter: 0.35, obscure: 0.25 };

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

/** The runs of words that could be a town's name: not those that go on from "Rua" or "Doutor". */
function spansOf(words: readonly QueryWord[]): QueryWord[][] {
  return words.flatMap((first, start) => {
    const previous = words[start - 1];
    const endsEnglishName = start > 2 && previous.kind !== "link";
    if (previous?.part === first.part && !isTelling(previous) && !endsEnglishName) return [];
    const run = words.slice(start, start + LONGEST_NAME).filter((word) => word.part === first.part);
    return run
      .map((_, i) => run.slice(0, i + 1))
      .filter((span) => !span.every(isNumeric) && span[span.length - 1].kind !== "link");
  });
}

/** The words that spell out one of the names, the last of them perhaps unfinished. */
const wordsNaming = (names: readonly string[], words: readonly QueryWord[]) =>
  names.flatMap((name) => {
    const own = wordsOfName(name);
    const typed = words.filter((word) => isAmong(word, own));
    const isWhole = typed.length >= own.filter((word) => word.kind !== "link").length;
    return isWhole ||
      typed.some(
        (word) =>
          word.beginning &&
          word.text.length > 2 &&
          own.length > typed.length &&
          isAmong(typed[0], own.slice(0, 1)),
      )
      ? typed
      : [];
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
  const strays = unexplained.filter((word) => !isNumeric(word));
  const alone = start === 0 && unexplained.every((word) => word.kind === "postcode");

  const previous = words[start - 1];
  const standsApart =
    !previous || previous.part !== part || isNumeric(previous) || previous.kind === "type";
  const isLikely = inRegion.length > 0 || kmFrom(near, town) < HOME_RANGE_KM;
  // In "Augusta 100" and "Rua José Bonifácio" the words are a street's.
  if (strays.some((word) => word.part === part) || (!standsApart && !isLikely)) return null;
  if (start === 0 && !alone && qualifiers.length === 0 && unexplained.some(isNumeric)) return null;

  const cost =
    strays.length * COST.wordAfter +
    (alone || inRegion.length > 0 ? 0 : COST.unqualified) +
    (1 - town.prominence) * COST.obscure +
    distanceCost(near, town) * (inRegion.length > 0 ? 0.05 : 0.3);
  return { town, name, qualifiers, alone, cost };
}

/** The towns that a query names, the likeliest first. With `typos`, those one letter away instead. */
export async function findTowns(
  pool: pg.Pool,
  words: readonly QueryWord[],
  near: readonly Point[],
  { typos }: { typos: boolean },
): Promise<TownMention[]> {
  const spans = spansOf(words).map((name) => ({ name, key: townKey(name) }));
  const fillsPart = ({ name }: (typeof spans)[number]) =>
    words.every((word) => word.part !== name[0].part || name.includes(word));
  const guesses = typos
    ? spans
        .filter(
          (span) =>
            fillsPart(span) && span.name[0].kind !== "type" && /^[a-z ]{5,30}$/.test(span.key),
        )
        .slice(-2)
        .map(({ name, key }) => ({ name, keys: oneTypoAway(key), extra: COST.typo }))
    : spans.map(({ name, key }) => ({ name, keys: [key], extra: 0 }));
  if (guesses.length === 0) return [];

  const beginning =
    !typos && spans.some(({ name }) => name.length === words.length) && words.at(-1)?.beginning;
  const begun = beginning ? `${keyOf(words.slice(0, -1))} ${beginning}`.trim() : "";
  const [named, unfinished] = await Promise.all([
    ask(pool, townsNamed, [guesses.flatMap(({ keys }) => keys).join()]),
    begun.length >= SHORTEST_BEGINNING
      ? ask(pool, townsBeginning, [begun, near[0]?.lat, near[0]?.lon])
      : [],
  ]);

  return [
    ...guesses.map((guess) => ({
      ...guess,
      towns: named.filter(({ key }) => guess.keys.includes(key)),
    })),
    { name: [...words], extra: COST.unfinished, towns: unfinished },
  ]
    .flatMap(({ name, extra, towns }) =>
      towns.flatMap((town) => {
        const found = mention(town, name, words, near);
        return found ? { ...found, cost: found.cost + extra, namesakes: towns.length } : [];
      }),
    )
    .sort((a, b) => a.cost - b.cost);
}

import { DICTIONARY } from "../words/dictionary";
import { wordsOf, type Word } from "../words/normalise";

export interface QueryWord extends Word {
  /** Its place in the query. */
  at: number;
  /** Which of the query's comma-separated parts it is in. */
  part: number;
  /** For the last word, which may be unfinished: how the words that it could become begin. */
  beginning?: string;
  /** The keys of indexed words that it may be a typo of. */
  corrections: string[];
}

/** One way to understand a query. In "rua 25 de março 100" either number might be the house's. */
export interface Reading {
  name: QueryWord[];
  house?: QueryWord;
  rest: QueryWord[];
}

const MOST_WORDS = 30;
const MOST_NAME_WORDS = 12;
const MOST_HOUSE_NUMBERS = 3;

const NUMBER_SIGN =
  /(?<!\p{L})(?:n ?\.? ?[º°]|n[or]|n[uú]m(?:ero)?|nro|(?<=\p{L}{4},? )n)[.: ]*(?=\d+(?![\dsnrt]))|#/giu;
const NO_NUMBER = /(?<!\p{L})(?:s ?\/ ?n[º°o]?|sn|s[ei][mn] n[uú]mero)(?!\p{L})/giu;
const PART_BREAK = /[,;|/\n]|\s[-–—]|[-–—]\s/;

export function readQuery(text: string): QueryWord[] {
  const words: QueryWord[] = text
    .replace(NO_NUMBER, ",")
    .replace(NUMBER_SIGN, " ")
    .replace(/\bcep\b:?(?= ?\d)/gi, ",")
    .split(PART_BREAK)
    .flatMap((each, part) => wordsOf(each).map((word) => ({ ...word, part })))
    .slice(0, MOST_WORDS)
    .map((word, at) => ({ ...word, at, corrections: [] }));
  const last = words.at(-1);
  // In "Belém, PA" the state is whole.
  const isStateCode = last?.text.length === 2 && last.part > (words.at(-2)?.part ?? Infinity);
  if (last && /\p{L}$/u.test(text) && last.text[0] > "9" && !isStateCode)
    last.beginning = last.sound;
  return words;
}

/** The keys of abbreviated words that an unfinished one may become: "aveni" is indexed as "av". */
export const completionsOf = ({ text }: QueryWord) => [
  ...new Set(
    [...DICTIONARY].flatMap(([spelling, { key }]) => (spelling.startsWith(text) ? key : [])),
  ),
];

/** People cut long names short, as in "Mass Ave". */
export const mayBeShortened = ({ kind, text, key }: Word) =>
  kind === "name" && text.length > 3 && key.length > 2;

/** The name that goes with a house number: before it, as in Brazil, or after it, as in the USA. */
function namesBeside(house: QueryWord, words: readonly QueryWord[]): QueryWord[][] {
  const previous = words[house.at - 1];
  const next = words[house.at + 1];
  const before = words.filter(({ at, part }) => part === previous?.part && at < house.at);
  const after = words.filter(({ at, part }) => part === next?.part && at > house.at);
  const leads = !previous || (previous.part !== house.part && after.some(isStreetType));
  const isNameItself = before.length === 1 && isStreetType(previous);
  return [isNameItself ? [] : before, leads ? after : []];
}

const isStreetType = (word: Word) => word.kind === "type";

export function readingsOf(words: readonly QueryWord[]): Reading[] {
  const numbers = words.filter((word) => word.kind === "number").slice(0, MOST_HOUSE_NUMBERS);
  const postcode = words.find((word) => word.kind === "postcode");
  // The street may come second, after the name of a mall.
  const streetParts = new Set([words[0]?.part, words.find(isStreetType)?.part]);

  const readings: Omit<Reading, "rest">[] = [
    ...numbers.flatMap((house) => namesBeside(house, words).map((name) => ({ name, house }))),
    ...[...streetParts].map((part) => ({ name: words.filter((word) => word.part === part) })),
  ].map((reading) => ({
    ...reading,
    name: reading.name.filter((word) => word.kind !== "postcode").slice(0, MOST_NAME_WORDS),
  }));
  if (postcode) readings.push({ name: [postcode], house: numbers[0] });

  return readings
    .filter(({ name }) => name.length > 0)
    .map(({ name, house }) => ({
      name,
      house,
      rest: words.filter((word) => word !== house && !name.includes(word)),
    }));
}

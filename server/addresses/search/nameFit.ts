import { sumOf } from "@shelftrail/domain/rules/sum";
import type { Place } from "../place";
import type { WordKind } from "../words/dictionary";
import { isTelling, wordsOfName, type Word } from "../words/normalise";
import { coreOf } from "../words/terms";
import { mayBeShortened, type QueryWord, type Reading } from "./query";

// Ranking adds up costs, and the cheapest place wins. A cost of 1 is one telling word that was
// typed as part of the name and that the place does not have.

const WEIGHT: Record<WordKind, number> = {
  name: 1,
  number: 1,
  postcode: 1,
  title: 0.4,
  type: 0.2,
  link: 0.04,
};

const COST = {
  otherSpelling: 0.02,
  unfinished: 0.08,
  typo: 0.3,
  shortened: 0.33,
  initial: 0.25,
  outOfOrder: 0.15,
  postcodeAlone: 0.3,
  longestLead: 0.9,
  loose: 0.44,
  // Shares of a word's weight.
  notTyped: 0.45,
  notTypedYet: 0.15,
  surroundingsInName: 0.3,
  strayBefore: 0.4,
  strayAfter: 0.15,
};

export interface NameFit {
  /** For the name alone. */
  nameCost: number;
  /** For the words before the name, and after it, that the place does not account for. */
  leadCost: number;
  notesCost: number;
  /** It may well be another street that is meant. */
  isLoose: boolean;
  /** The words that the place's name accounts for. */
  named: QueryWord[];
  /** The words that nothing about the place accounts for. */
  strays: QueryWord[];
}

function wordCost(typed: QueryWord, word: Word): number {
  if (typed.key === word.key)
    return typed.text !== word.text && isTelling(word) ? COST.otherSpelling : 0;
  if (typed.beginning && word.sound.startsWith(typed.beginning)) return COST.unfinished;
  if (typed.corrections.includes(word.key))
    return COST.typo + (word.kind === "number" ? COST.otherSpelling : 0);
  if (mayBeShortened(typed) && word.key.startsWith(typed.key)) return COST.shortened;
  const [short, long] = typed.text.length < word.text.length ? [typed, word] : [word, typed];
  const abbreviates = short.text.length === 1 && short.kind !== "number" && long.kind !== "link";
  return abbreviates &&
    long.kind !== "type" &&
    short.kind !== "type" &&
    long.text.startsWith(short.text)
    ? COST.initial
    : Infinity;
}

interface Pair {
  typed: QueryWord;
  index: number;
  cost: number;
}

/** Pairs typed words with the name's, the surest pairs first. */
function pairUp(typedWords: readonly QueryWord[], words: readonly Word[]): Pair[] {
  const possible: Pair[][] = [];
  typedWords.forEach((typed, i) => {
    words.forEach((word, index) => {
      const cost = wordCost(typed, word);
      if (cost < Infinity) possible.push([{ typed, index, cost }]);
      // One word typed as two, or two as one.
      const joined = { typed, index, cost: COST.otherSpelling };
      if (isJoined(typed, word, words[index + 1]))
        possible.push([joined, { ...joined, index: index + 1 }]);
      if (isJoined(word, typed, typedWords[i + 1]))
        possible.push([joined, { ...joined, typed: typedWords[i + 1] }]);
    });
  });
  const pairs: Pair[] = [];
  const isFree = ({ typed, index }: Pair) =>
    !pairs.some((pair) => pair.typed === typed || pair.index === index);
  for (const together of possible.sort(([a], [b]) => a.cost - b.cost)) {
    if (together.every(isFree)) pairs.push(...together);
  }
  return pairs.sort((a, b) => a.typed.at - b.typed.at);
}

const isJoined = (whole: Word, first: Word, second: Word | undefined) =>
  whole.text.length === first.text.length + (second?.text.length ?? NaN) &&
  whole.text === first.text + second?.text;

export const isAmong = (typed: QueryWord, words: readonly Word[]) =>
  words.some(
    (word) => typed.key === word.key || (typed.beginning && word.text.startsWith(typed.text)),
  );

/**
 * How well a reading fits a place, or null if it is not that place. `townWords` are the words that
 * name a town which the place lies in.
 */
export function fitName(
  reading: Reading,
  place: Place,
  townWords: readonly QueryWord[],
): NameFit | null {
  const words = wordsOfName(place.shop || place.street);
  const shopStreet = place.shop ? wordsOfName(place.street) : [];
  const areas = [place.city, place.region, ...place.districts.map(({ name }) => name)];
  const isAround = (typed: QueryWord) =>
    townWords.includes(typed) ||
    isAmong(typed, shopStreet) ||
    areas.some((area) => isAmong(typed, wordsOfName(area))) ||
    (typed.text.length > 2 && ` ${place.postcodes} `.includes(` ${typed.key} `));

  const [first] = reading.name;
  const restStrays = reading.rest.filter((typed) => !isAround(typed));
  const leadWeight = sumOf(restStrays, ({ kind, at }) => (at < first.at ? WEIGHT[kind] : 0));
  const around = {
    leadCost: Math.min(COST.longestLead, leadWeight * COST.strayBefore),
    notesCost: (sumOf(restStrays, ({ kind }) => WEIGHT[kind]) - leadWeight) * COST.strayAfter,
  };
  if (first.kind === "postcode") {
    if (place.shop || !isAround(first)) return null;
    // A small town has one postcode for all its streets, so another street's name speaks against this one.
    const otherName = restStrays.filter(
      (typed) => typed.part === 0 && typed.kind === "name" && !isAmong(typed, words),
    );
    return {
      nameCost: COST.postcodeAlone + otherName.length / 2,
      ...around,
      isLoose: otherName.length > 0,
      named: [first],
      strays: restStrays,
    };
  }

  const pairs = pairUp(reading.name, words);
  const core = coreOf(words);
  const sure = pairs.filter(
    ({ index, cost }) => core.includes(words[index]) && cost !== COST.initial,
  );
  const isBegun = pairs.some(({ typed }) => typed.beginning) && !reading.name.some(isTelling);
  if (sure.length === 0 && !isBegun) return null;

  const named = pairs.map((pair) => pair.typed);
  const last = pairs[pairs.length - 1];
  const unpaired = reading.name.filter((typed) => !named.includes(typed));
  // A district or town follows the name. One that seems to come within it is another street's word.
  const strays = unpaired.filter(
    (typed) => !(isAround(typed) && (place.shop || typed.at > last.typed.at)),
  );
  // "Street" ends a name, so what follows it is a note such as "suite 4".
  const end =
    pairs.find(({ typed, index }) => index > 0 && typed.kind === "type" && typed !== first)?.typed
      .at ?? Infinity;
  const isNote = (typed: QueryWord) => typed.at > end && isTelling(typed);
  const titles = pairs.filter(({ typed }) => typed.kind === "title" && typed.text.length > 2);
  if (
    strays.filter((typed) => isTelling(typed) && !isNote(typed)).length * 2 >
    sure.length + titles.length / 2
  )
    return null;

  const lastIndex = Math.max(...pairs.map((pair) => pair.index));
  const nameCost =
    sumOf(
      pairs,
      ({ cost, index }, i) => cost + (index < pairs[i - 1]?.index ? COST.outOfOrder : 0),
    ) +
    sumOf(unpaired, (typed) => {
      if (strays.includes(typed)) return WEIGHT[typed.kind] * (isNote(typed) ? COST.strayAfter : 1);
      return isAmong(typed, shopStreet)
        ? 0
        : (WEIGHT[typed.kind] * COST.surroundingsInName) / unpaired.length;
    }) +
    sumOf(words, ({ kind }, index) => {
      if (pairs.some((pair) => pair.index === index)) return 0;
      return (
        WEIGHT[kind] *
        (last.typed.beginning && index > lastIndex ? COST.notTypedYet : COST.notTyped)
      );
    });
  const isLoose = nameCost > COST.loose || sure.every(({ cost }) => cost >= COST.typo);
  return { nameCost, ...around, isLoose, named, strays: [...strays, ...restStrays] };
}

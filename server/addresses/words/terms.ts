import type { Point } from "@shelftrail/domain/rules/geo";
import { isTelling, type Word } from "./normalise";

// A place is found by its terms. A word of its name is a term as it is; the other kinds are marked.

/** Longer beginnings are rare enough to be looked up as a range of words. */
export const LONGEST_INDEXED_PREFIX = 3;

export const prefixTerm = (beginning: string) => `^${beginning}`;

/** A word of its district, town, region or postcode, or of a shop's street. */
export const surroundingsTerm = (key: string) => `@${key}`;

/** The words that a name is known by: the telling ones, or all of one such as "R Street". */
export function coreOf<W extends Word>(words: readonly W[]): readonly W[] {
  const telling = words.filter(isTelling);
  return telling.length > 0 ? telling : words;
}

/** The whole name, so that "Rua José" is not lost among the thousands that hold "José". */
export const wholeNameTerm = (words: readonly Word[]) =>
  `=${coreOf(words)
    .map((word) => word.key)
    .join("_")}`;

/** Its square of the map, one degree wide. */
export const cellTerm = ({ lat, lon }: Point) => `#${Math.floor(lat)}_${Math.floor(lon)}`;

/** Terms hold only letters, digits and the marks above, so quoting them needs no escapes. */
export const quoted = (term: string) => `'${term}'`;

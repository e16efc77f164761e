import { plainText } from "../../addresses/words/normalise";

/** `close` is a slip apart, and `related` holds the other. `unknown` when either is blank. */
export type Likeness = "same" | "close" | "related" | "different" | "unknown";

/** A name without case, accents, punctuation or the leading zeros of its numbers. */
export const nameKey = (name: string) =>
  plainText(name)
    .match(/\p{L}+|[1-9]\d*|0(?!\d)/gu)
    ?.join(" ") ?? name;

/** Whether one missing, extra, wrong or swapped letter turns one text into the other. */
export function isOneSlipFrom(a: string, b: string) {
  let start = 0;
  while (start < a.length && a[start] === b[start]) start += 1;
  const [x, y] = [a.slice(start), b.slice(start)];
  const swapped = `${x[1]}${x[0]}${x.slice(2)}`;
  return (
    a !== b && (x.slice(1) === y.slice(1) || [x.slice(1), swapped].includes(y) || x === y.slice(1))
  );
}

const SHORTEST_WORD_WITH_A_TYPO = 5;

/** Compares two keys. Numbers and short words tell branches apart, so they are never typos. */
export function compareNames(a: string, b: string): Likeness {
  if (!a || !b) return "unknown";
  if (a === b) return "same";
  const [ours, theirs] = [a.split(" "), b.split(" ")];
  const onlyOurs = ours.filter((word) => !theirs.includes(word));
  const onlyTheirs = theirs.filter((word) => !ours.includes(word));
  const odd = [...onlyOurs, ...onlyTheirs];
  if (odd.some((word) => /\d/.test(word))) return "different";
  if (isOneSlipFrom(a, b) && odd.some(({ length }) => length >= SHORTEST_WORD_WITH_A_TYPO))
    return "close";
  return onlyOurs.length === 0 || onlyTheirs.length === 0 ? "related" : "different";
}

/** Lists items under any number of keys each. */
export class KeyIndex<Item> {
  private readonly lists = new Map<string, Item[]>();

  add(item: Item, keys: readonly string[]) {
    for (const key of new Set(keys)) {
      if (!this.lists.get(key)?.push(item)) this.lists.set(key, [item]);
    }
  }

  get(key: string): Item[] {
    return this.lists.get(key) ?? [];
  }
}

const MOST_SUGGESTIONS = 3;
/** A word that more names than this share suggests none of them. */
const TELLING_WORD = 50;

const piecesOf = (name: string) =>
  nameKey(name)
    .split(" ")
    .flatMap((word) => (/^\D{4}/.test(word) ? [word, `${word.slice(0, 4)}…`] : word));

/** Gives a function that finds the items whose names are most like a text. */
export function suggester<Item>(items: readonly Item[], nameOf: (item: Item) => string) {
  let index: KeyIndex<Item> | undefined;
  return (text: string): Item[] => {
    if (!index) {
      index = new KeyIndex();
      for (const item of items) index.add(item, piecesOf(nameOf(item)));
    }
    const scores = new Map<Item, number>();
    for (const piece of piecesOf(text)) {
      const sharing = index.get(piece);
      if (sharing.length > TELLING_WORD) continue;
      for (const item of sharing) scores.set(item, (scores.get(item) ?? 0) + 1 / sharing.length);
    }
    const best = Math.max(...scores.values());
    return [...scores]
      .filter(([, score]) => score > best / 2)
      .sort(([, a], [, b]) => b - a)
      .slice(0, MOST_SUGGESTIONS)
      .map(([item]) => item);
  };
}

import { DICTIONARY, type WordKind } from "./dictionary";

export interface Word {
  /** As written, without accents or case. */
  text: string;
  /** What all its spellings have in common. */
  key: string;
  /** Its text by `soundOf`, which an unfinished word is held against. */
  sound: string;
  kind: WordKind;
}

const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
};

/** Lower case, with no accents or apostrophes. */
export const plainText = (text: string) =>
  text
    .replace(/['’´`]/g, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter]);

const SAME_SOUND: Record<string, string> = { y: "i", z: "s", w: "v", th: "t", ph: "f" };

/** Evens out what people spell by ear: Braz and Brás, Mattos and Matos. */
const soundOf = (text: string) =>
  text.replace(/[yzw]|[tp]h/g, (letters) => SAME_SOUND[letters]).replace(/(\D)\1+/g, "$1");

export function toWord(text: string): Word {
  const sound = text[0] > "9" ? soundOf(text) : text;
  const known = DICTIONARY.get(text);
  if (known) return { text, sound, key: known.key, kind: known.kind };
  if (text[0] > "9") return { text, sound, key: text.length > 2 ? sound : text, kind: "name" };
  if (/^\d{7,8}$/.test(text)) return { text, sound, key: text, kind: "postcode" };
  const [, digits, ordinal] = /^(\d{1,6})(?:(st|nd|rd|th|o)|[a-z])?$/.exec(text) ?? [];
  if (!digits) return { text, sound, key: text, kind: "name" };
  return { text, sound, key: String(Number(digits)), kind: ordinal ? "name" : "number" };
}

const isSpelled = (word: Word | undefined, value: RegExp) =>
  word !== undefined && word.text[0] > "9" && value.test(word.key);

/** "vinte e cinco" and "twenty fifth" are 25. */
function joinSpelledNumbers(words: Word[]): Word[] {
  for (let i = 0; i < words.length - 1; i++) {
    if (!isSpelled(words[i], /^[2-9]0$/)) continue;
    const last = /^[ey]$/.test(words[i + 1].text) ? i + 2 : i + 1;
    if (!isSpelled(words[last], /^[1-9]$/)) continue;
    const key = words[i].key[0] + words[last].key;
    words.splice(i, last - i + 1, { ...toWord(words[i].text + words[last].text), key });
  }
  return words;
}

const TOKEN = /\d+(?:(?:st|nd|rd|th|[a-z])(?![\p{L}\d]))?|\p{L}{1,40}/gu;

/** The one normaliser: names are indexed, and queries read, by it. */
export function wordsOf(text: string): Word[] {
  const tokens = plainText(text)
    .replace(/\b(\d{1,2})\.(\d{3})\b/g, "$1$2")
    .replace(/\b(\d{4,5})-(\d{3})\b/g, "$1$2")
    .replace(/\b(north|south) (west|east)\b/g, "$1$2")
    .replace(/\b([ns])\.([we])\b/g, "$1$2")
    .replace(/(?<=[a-z]{3})(strasse\b|str(?=[. ,]))/g, " $1")
    .match(TOKEN);
  return joinSpelledNumbers(tokens?.map(toWord) ?? []);
}

/** Whether a word tells one street from another, as "Paulista" does and "Avenida" does not. */
export const isTelling = ({ kind }: Word) =>
  kind === "name" || kind === "number" || kind === "postcode";

/** What all spellings of a whole name have in common. */
export const keyOf = (words: readonly Word[]) =>
  words
    .filter((word) => word.kind !== "link")
    .map((word) => word.key)
    .join(" ");

const REMEMBERED_NAMES = 20_000;
const remembered = new Map<string, Word[]>();

/** `wordsOf` for the index's own names, which come up again and again. */
export function wordsOfName(name: string): readonly Word[] {
  let words = remembered.get(name);
  if (!words) {
    if (remembered.size >= REMEMBERED_NAMES) remembered.clear();
    // A copy, or the name would keep alive the whole chunk of the file that it was cut from.
    const copy = Buffer.from(name).toString();
    remembered.set(copy, (words = wordsOf(copy)));
  }
  return words;
}

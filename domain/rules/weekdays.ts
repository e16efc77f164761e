import { folded } from "./folded";

// Weekdays as people write them in Portuguese, Spanish and English. 1 is Monday.

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const NAMES = [
  "mondays segundas lunes 2a",
  "tuesdays tercas martes 3a",
  "wednesdays weds quartas miercoles 4a",
  "thursdays quintas jueves 5a",
  "fridays sextas viernes 6a",
  "saturdays sabados",
  "sundays domingos",
];

/** Spanish and English initials that can mean only one day. */
const INITIALS = new Map(Object.entries({ l: 1, w: 3, j: 4, v: 5, f: 5, d: 7 }));

const PHRASES: [RegExp, string][] = [
  [/[\u2010-\u2015−~]/g, "-"],
  [/\b([2-6]) ?[ªº°] ?(f\b)?/g, "$1a "],
  [/ ?-? ?feiras?\b/g, ""],
  [/\b(tod[oa]s? (l?os )?dias?|diariamente|diari[oa]|daily|every ?day)\b/g, "mon to sun"],
  [/\b(dias? (uteis|util|de semana|habiles)|(dias )?laborables|weekdays)\b/g, "mon to fri"],
  [/\b(fi(m|ns?|nal|nais|nes) de semana|weekends?)\b/g, "sat to sun"],
  // Initials that their neighbours make plain.
  [/\bm ?(-|to) ?f\b/g, "mon to fri"],
  [/\bl ?(-|a\b) ?s\b/g, "mon to sat"],
  [/\bm(?=[-,/ ]+w\b)/g, "mon"],
  [/\bm(?=[-,/ ]+x\b)/g, "tue"],
  [/\b(l|tue)([-,/ ]+)x\b/g, "$1$2wed"],
  [/\bx(?=[-,/ ]+[jv]\b)/g, "wed"],
  [/\b([jv][-,/ ]+)s\b/g, "$1sat"],
];

export const UNTIL = "a|ao|al|as|ate|hasta|to|till|until|through|thru";

/** Lower case with no accents, and with phrases such as "weekdays" spelled out as days. */
export const withPlainDays = (text: string) =>
  PHRASES.reduce((plain, [phrase, days]) => plain.replace(phrase, days), folded(text));

/** The day that one word of `withPlainDays` names. Bare numbers name none: a Brazilian's 2 is Monday. */
export function weekdayNamed(word: string): number | undefined {
  if (word.length < 2) return INITIALS.get(word);
  const days = WEEKDAYS.filter((day) => ` ${NAMES[day - 1]}`.includes(` ${word}`));
  return days.length === 1 ? days[0] : undefined;
}

export const weekdaysThrough = (first: number, last: number) =>
  Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => ((first + step - 1) % 7) + 1);

/**
 * The days of a text such as "SEG/QUA/SEX" or "lunes a viernes", in order. A dash between just two
 * days may mean either, so the caller says which.
 */
export function readWeekdays(text: string, dash: "and" | "through"): number[] | undefined {
  const parts = withPlainDays(text.slice(0, 200))
    .replace(/\./g, " ")
    .replace(/^(de|from) /, "")
    .replace(new RegExp(` +(${UNTIL}) +`, "g"), ">")
    .replace(/ *- */g, "-")
    .split(/\b(?:e|y|and)\b|[ ,;/|+&_]/)
    .filter(Boolean);
  const days = new Set<number>();
  for (const part of parts) {
    const words = part.split(/[->]/);
    const named = words.flatMap((word) => weekdayNamed(word) ?? []);
    if (named.length < words.length || (part.includes(">") && named.length !== 2)) return undefined;
    const isRange = named.length === 2 && (dash === "through" || part.includes(">"));
    for (const day of isRange ? weekdaysThrough(named[0], named[1]) : named) days.add(day);
  }
  return days.size > 0 ? [...days].sort() : undefined;
}

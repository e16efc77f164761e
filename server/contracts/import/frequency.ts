import type { Per } from "@shelftrail/domain/api/contracts";
import { folded } from "@shelftrail/domain/rules/folded";

const PERIODS: [Per, RegExp][] = [
  [
    "fortnight",
    /\b(quin[zc]ena(l|is|les|lmente)?|fortnight(ly)?|bi-?weekly|(2|two|duas|dos|other) (weeks?|semanas)|1[45] (dias|days))\b/,
  ],
  [
    "month",
    /\b(mes|mensu?a(l|is|les|lmente)|month(ly)?|(4|four|quatro|cuatro) (weeks|semanas)|(28|30) (dias|days))\b/,
  ],
  ["week", /\b(sem|semana(l|is|les|lmente)?|wk|week(ly)?|1 (weeks?|semana)|7 (dias|days))\b/],
];

const COUNTS = [
  "once uma una one",
  "twice duas dos two",
  "tres three",
  "quatro cuatro four",
  "cinco five",
  "seis six",
];
const FILLER =
  /\b(x|vez(es)?|veces|times?|visitas?|visits?|por|per|an?|ao|al|na|no|la|every|toda|cada|p)\b|[/×]|\.(?!\d)/g;

/** Reads "2x por semana", "quinzenal" or "twice a month". A bare count has no period. */
export function readFrequency(text: string): { times: number; per?: Per } | undefined {
  const plain = folded(text.slice(0, 60)).replace(/(\d)x/, "$1 x ");
  const [per, words = ""] = PERIODS.find(([, pattern]) => pattern.test(plain)) ?? [];
  const count = plain.replace(words, "").replace(FILLER, " ").trim();
  if (!count) return per && { times: 1, per };
  const times =
    Number(/^(\d\d?)(?:[.,]00?)?$/.exec(count)?.[1]) ||
    COUNTS.findIndex((names) => names.split(" ").includes(count)) + 1;
  return times ? { times, per } : undefined;
}

import type { Language, Translated } from "../language";

const ENTRY_REFUSED: Translated = { en: "Entry refused", pt: "Entrada negada" };

const USUAL_REASONS: Translated[] = [
  { en: "Store closed", pt: "Loja fechada" },
  ENTRY_REFUSED,
  { en: "Out of stock", pt: "Sem estoque" },
  { en: "Out of time", pt: "Faltou tempo" },
];

/** What a promoter picks from when work cannot be done: the company's list, or else the usual one. */
export const reasonsToOffer = (own: readonly string[], language: Language) =>
  own.length > 0 ? own : USUAL_REASONS.map((reason) => reason[language]);

/** Whether a reason says that a promoter was turned away: in the company's words, or the usual. */
export const meansRefusedEntry = (reason: string, own: string | null) =>
  reason === own || Object.values(ENTRY_REFUSED).includes(reason);

/** In every language. These and the company's own are the only reasons that a client is shown. */
export const LISTED_REASONS = USUAL_REASONS.flatMap((reason) => Object.values(reason));

/** A usual reason in the reader's language, whichever it was picked in. */
export const reasonIn = (language: Language, picked: string) =>
  USUAL_REASONS.find((usual) => Object.values(usual).includes(picked))?.[language] ?? picked;

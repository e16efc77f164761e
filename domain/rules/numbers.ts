import type { Language, Translated } from "../language";

const DECIMAL_MARK: Translated = { en: ".", pt: "," };

/** Either mark before one or two digits: a phone's keypad often has only one of them. */
const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;

/** Thousands set apart the reader's way, so `1.299` is 1299 in Portuguese and an error in English. */
const GROUPED: Translated<RegExp> = {
  en: /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  pt: /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
};

/** A number with up to 2 decimals, as a person types it. Null when the text is not one. */
export function parseTypedNumber(text: string, language: Language): number | null {
  const typed = text.trim();
  const [, whole = "", decimals = ""] = PLAIN.exec(typed) ?? GROUPED[language].exec(typed) ?? [];
  const value = Number(`${whole.replace(/\D/g, "")}.${decimals}`);
  return Number.isFinite(value) ? value : null;
}

/** A number as it stands in a field, which `parseTypedNumber` reads back. */
export const typedNumber = (value: number, language: Language) =>
  (Number.isInteger(value) ? String(value) : value.toFixed(2)).replace(".", DECIMAL_MARK[language]);

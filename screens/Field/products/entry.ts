import { day } from "@shelftrail/domain/api/fields";
import type { LastSeen, ObservedValue } from "@shelftrail/domain/api/observations";
import type { Step } from "@shelftrail/domain/api/steps";
import type { Language } from "@shelftrail/domain/language";
import type { Money } from "@shelftrail/domain/rules/money";
import { z } from "zod";

// What is typed about one product, all on a keypad of digits.

const KEYS = {
  price: "priceCents",
  expiry: "expiresOn",
  facings: "facings",
  stock: "stock",
} as const;
const detail = z.enum(["price", "expiry", "facings", "stock"]);
export type Detail = z.infer<typeof detail>;

export const entry = z.object({
  productId: z.string(),
  texts: z.partialRecord(detail, z.string()),
});
export type Entry = z.infer<typeof entry>;

interface Notation {
  money: Money;
  language: Language;
}

const PRICE_DIGITS = 7;
const COUNT_DIGITS = 5;

/** What a step asks beyond whether a product is there. */
export const detailsOf = ({ fields }: Step) =>
  detail.options.filter((each) => fields?.includes(each));

export const hasDetails = (value: ObservedValue | undefined) =>
  detail.options.some((each) => (value?.[KEYS[each]] ?? null) !== null);

const digitsIn = (text: string) => text.replace(/\D/g, "");

/** A field's text after a keystroke: 499 becomes 4.99, and 310327 becomes 31/03/27. */
export function masked(which: Detail, typed: string, { money }: Notation) {
  if (which === "expiry") {
    const digits = digitsIn(typed.replace(/\b(\d)(?=\D)/g, "0$1"));
    return [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4, 8)].filter(Boolean).join("/");
  }
  if (which !== "price") return digitsIn(typed).slice(0, COUNT_DIGITS);
  const amount = Number(digitsIn(typed).replace(/^0+/, "").slice(0, PRICE_DIGITS));
  return amount ? money.amount(amount * money.centsPerDigit) : "";
}

const inReadersOrder = ([first, second]: string[], language: Language) =>
  language === "en" ? [first, second] : [second, first];

/** Null when there is no such date. */
function readDay(text: string, language: Language) {
  const [, first, second, year] = /^(\d\d)\/(\d\d)\/(?:20)?(\d\d)$/.exec(text) ?? [];
  return (
    day.safeParse([`20${year}`, ...inReadersOrder([first, second], language)].join("-")).data ??
    null
  );
}

function writeDay(value: string, language: Language) {
  const [year, ...monthAndDay] = value.split("-");
  return [...inReadersOrder(monthAndDay, language), year.slice(2)].join("/");
}

export function textsOf(value: ObservedValue | undefined, { money, language }: Notation) {
  const { priceCents, expiresOn, facings, stock } = value ?? {};
  return {
    price: priceCents ? money.amount(priceCents) : "",
    expiry: expiresOn ? writeDay(expiresOn, language) : "",
    facings: String(facings ?? ""),
    stock: String(stock ?? ""),
  };
}

/** The details of a product that is on the shelf. An expiry that is no date is left out. */
export function readTexts(
  { price, expiry, facings, stock }: Entry["texts"],
  { money, language }: Notation,
): ObservedValue {
  return {
    priceCents: price ? Number(digitsIn(price)) * money.centsPerDigit : null,
    expiresOn: expiry ? readDay(expiry, language) : null,
    facings: facings ? Number(facings) : null,
    stock: stock ? Number(stock) : null,
  };
}

/** The last values that a tap may confirm: those that are asked for, and no date that has passed. */
export function offerOf(last: LastSeen | undefined, details: Detail[], today: string) {
  if (!last) return undefined;
  const seen = last.value.present === false ? {} : last.value;
  const known: ObservedValue = {
    ...seen,
    priceCents: last.lastPriceCents,
    expiresOn: (seen.expiresOn ?? "") >= today ? seen.expiresOn : null,
  };
  const offer: ObservedValue = Object.fromEntries(
    details
      .map((each) => [KEYS[each], known[KEYS[each]] ?? null])
      .filter(([, had]) => had !== null),
  );
  return hasDetails(offer) ? offer : undefined;
}

import { LOCALE_TAGS, type Language } from "../language";

// An amount is whole hundredths in every currency, so that changing the currency rescales nothing.

function createMoney(currency: string, language: Language) {
  const locale = LOCALE_TAGS[language];
  const usual = new Intl.NumberFormat(locale, { style: "currency", currency }).resolvedOptions();
  const hasCents = usual.maximumFractionDigits !== 0;
  const digits = { minimumFractionDigits: hasCents ? 2 : 0, maximumFractionDigits: 2 };
  const signed = new Intl.NumberFormat(locale, { style: "currency", currency, ...digits });
  const plain = new Intl.NumberFormat(locale, digits);
  return {
    /** How many cents the last typed digit is worth: 499 is 4.99 reais, or 499 Chilean pesos. */
    centsPerDigit: hasCents ? 1 : 100,
    /** R$ 4,99 */
    format: (cents: number) => signed.format(cents / 100),
    /** 4,99 */
    amount: (cents: number) => plain.format(cents / 100),
  };
}
export type Money = ReturnType<typeof createMoney>;

const made = new Map<string, Money>();

export function moneyIn(currency: string, language: Language): Money {
  const money = made.get(currency + language) ?? createMoney(currency, language);
  made.set(currency + language, money);
  return money;
}

import type { Billing, Effort, Rates } from "@shelftrail/domain/api/statements";
import { hasAmount } from "@shelftrail/domain/rules/billing";
import { moneyIn } from "@shelftrail/domain/rules/money";
import {
  BASIS_NAMES,
  BILLING_LEGEND,
  ENTRY_NAMES,
  ratesInWords,
} from "@shelftrail/domain/rules/statementWords";
import { useFormat, useLanguage, useSession } from "../../hooks";

/** A statement's figures in words, in the currency of its month. */
export function useFigures(state: { currency: string } | undefined) {
  const language = useLanguage();
  const format = useFormat();
  const { company } = useSession();
  const money = moneyIn((state ?? company).currency, language).format;
  return {
    kinds: ENTRY_NAMES[language],
    bases: BASIS_NAMES[language],
    legend: BILLING_LEGEND[language],
    money,
    count: (value: number) => format.number(value),
    km: (value: number) => `${format.number(value)} km`,
    month: (month: string) => format.day(`${month}-01`, "month"),
    billed: (billing: Billing) => (hasAmount(billing) ? money(billing.amountCents) : undefined),
    earned: ({ amountCents }: Effort) => (amountCents === null ? undefined : money(amountCents)),
    rates: (rates: Rates) => ratesInWords(rates, language, money),
    /** For an adjustment. Nothing for zero. */
    signed: (value: number | null, say: (size: number) => string) =>
      value ? `${value < 0 ? "−" : "+"}${say(Math.abs(value))}` : undefined,
  };
}

export const listed = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(" · ");

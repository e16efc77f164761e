import type { Contract, ContractTerms } from "@shelftrail/domain/api/contracts";
import { useFormat, useTexts } from "../../hooks";
import { useMoney } from "../../hooks/useMoney";

/** Puts the terms of a contract line into words. */
export function useLineWords() {
  const t = useTexts("brands");
  const format = useFormat();
  const money = useMoney();
  const dated = (day: string) => format.day(day, "dated");
  return {
    place: ({ storeCode, chain, storeAddress }: Contract) =>
      [storeCode, chain, storeAddress].filter(Boolean).join(" · "),
    rhythm: ({ times, per }: ContractTerms) => t(`terms.rhythm.${per}`, { count: times }),
    weekdays: ({ weekdays }: ContractTerms) =>
      weekdays?.map((weekday) => format.weekday(weekday, "short")).join(", "),
    price: ({ priceCents }: ContractTerms) =>
      typeof priceCents === "number" ? money.format(priceCents) : undefined,
    dated,
    dates: ({ startsOn, endsOn }: ContractTerms) =>
      endsOn ? `${dated(startsOn)} – ${dated(endsOn)}` : t("terms.from", { day: dated(startsOn) }),
  };
}

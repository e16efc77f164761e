import type { ObservedValue } from "@shelftrail/domain/api/observations";
import { useMemo } from "react";
import { useFormat, useLanguage, useTexts } from "../../../hooks";
import { useMoney } from "../../../hooks/useMoney";

const NO_BREAK = "\u00a0";

/** How this user types and reads what is seen of a product. */
export function useNotation() {
  const t = useTexts("field");
  const format = useFormat();
  const language = useLanguage();
  const money = useMoney();

  return useMemo(() => {
    const spell = ({ priceCents, expiresOn, facings, stock }: ObservedValue) =>
      [
        typeof priceCents === "number" && money.format(priceCents),
        expiresOn && t("products.expires", { day: format.day(expiresOn, "dated") }),
        typeof facings === "number" && t("products.facingsCount", { count: facings }),
        typeof stock === "number" && t("products.stockCount", { count: stock }),
      ]
        .flatMap((part) => (part ? part.replaceAll(" ", NO_BREAK) : []))
        .join(" · ");
    return { money, language, spell };
  }, [t, format, language, money]);
}

import type { Effort } from "@shelftrail/domain/api/statements";
import { useFormat, useTexts } from "../../hooks";
import { listed, useFigures } from "./useFigures";

export function useEffortWords(state: { currency: string } | undefined) {
  const t = useTexts("statements");
  const format = useFormat();
  const { km, money, signed } = useFigures(state);
  const visits = (count: number) => t("common:visits", { count });
  const voided = (count: number) => t("voidedCount", { count });
  // A month that holds only adjustments can be below zero.
  const duration = (minutes: number) =>
    (minutes < 0 ? "−" : "") + format.duration(Math.abs(minutes));

  return {
    duration,
    work: (effort: Effort) =>
      listed(visits(effort.visitsDone), duration(effort.minutesInStore), km(effort.km)),
    caveats: ({ visitsVoided, unknownTimes }: Effort) =>
      listed(
        visitsVoided > 0 && voided(visitsVoided),
        unknownTimes > 0 && t("untimed", { count: unknownTimes }),
      ),
    change: (effort: Effort) =>
      listed(
        signed(effort.visitsDone, visits),
        signed(effort.visitsVoided, voided),
        signed(effort.minutesInStore, duration),
        signed(effort.km, km),
        signed(effort.amountCents, money),
      ) || t("sameTotals"),
  };
}

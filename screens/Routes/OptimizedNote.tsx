import type { ResponseOf } from "@shelftrail/domain/api/endpoint";
import type { optimizeRoute, OrderedDay } from "@shelftrail/domain/api/optimize";
import type { PropsWithChildren } from "react";
import { Note } from "../../components";
import { useFormat, useTexts } from "../../hooks";
import BeforeAfter from "./BeforeAfter";

type Optimized = ResponseOf<typeof optimizeRoute>;

interface Props extends PropsWithChildren {
  result: Optimized;
  onKeepHours(): void;
}

function outcomeOf(before: OrderedDay, after: OrderedDay) {
  const opensMore = after.closedStops < before.closedStops;
  if (after.km < before.km) return "shorter";
  if (after.km > before.km) return opensMore ? "longer" : "longerSooner";
  if (opensMore) return "opensMore";
  return after.waitMin < before.waitMin ? "waitsLess" : "same";
}

function offerOf(applied: OrderedDay, other: OrderedDay) {
  const longer = other.km > applied.km;
  if (other.closedStops === applied.closedStops) return longer ? "sooner" : "shorterButLater";
  if (other.closedStops === 0) return longer ? "allOpen" : "allOpenButLater";
  return longer ? "moreOpen" : "moreOpenButLater";
}

/** The gain, then children that say what still does not fit, then the order that would mend it. */
export default function OptimizedNote({ result, onKeepHours, children }: Props) {
  const t = useTexts("proposals");
  const format = useFormat();
  const { before, after, alternative } = result;
  const distance = (km: number) => ({ distance: format.metres(Math.abs(km) * 1000) });
  const gain = before.km - after.km;
  const gainAsShown = (Math.round(before.km * 10) - Math.round(after.km * 10)) / 10;

  return (
    <>
      <Note
        tone="success"
        title={t(
          `optimized.${outcomeOf(before, after)}`,
          distance(Math.abs(gain) < 1 ? gain : gainAsShown),
        )}
      >
        <BeforeAfter {...result} />
      </Note>
      {children}
      {alternative && (
        <Note
          icon="store-clock-outline"
          message={t(`optimized.offer.${offerOf(after, alternative)}`, {
            ...distance(alternative.extraKm),
            time: alternative.endsAt,
          })}
          action={{ label: t("optimized.keepHours"), onPress: onKeepHours }}
        />
      )}
    </>
  );
}

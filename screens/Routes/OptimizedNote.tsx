import type { PropsWithChildren } from "react";
import { Note } from "../../components";
import { useFormat, useTexts } from "../../hooks";
import BeforeAfter from "./BeforeAfter";
import type { Optimized } from "./usePlanActions";

interface Props extends PropsWithChildren {
  result: Optimized;
  onKeepHours(): void;
}

/** The gain, then children that say what still does not fit, then the order that would mend it. */
export default function OptimizedNote({ result, onKeepHours, children }: Props) {
  const t = useTexts("routes");
  const format = useFormat();
  const { before, after, alternative } = result;
  const distance = (km: number) => ({ distance: format.metres(Math.abs(km) * 1000) });
  const gain = before.km - after.km;
  const gainAsShown = (Math.round(before.km * 10) - Math.round(after.km * 10)) / 10;
  const outcome = gain > 0 ? "shorter" : gain < 0 ? "longer" : "same";

  return (
    <>
      <Note
        tone="success"
        title={t(`optimized.${outcome}`, distance(Math.abs(gain) < 1 ? gain : gainAsShown))}
      >
        <BeforeAfter {...result} />
      </Note>
      {children}
      {alternative && (
        <Note
          icon="store-clock-outline"
          message={t(
            alternative.closedStops === 0 ? "optimized.offer" : "optimized.partOffer",
            distance(alternative.extraKm),
          )}
          action={{ label: t("optimized.keepHours"), onPress: onKeepHours }}
        />
      )}
    </>
  );
}

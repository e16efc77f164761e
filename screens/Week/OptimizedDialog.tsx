import type { ResponseOf } from "@shelftrail/domain/api/endpoint";
import type { optimizeWeek } from "@shelftrail/domain/api/optimize";
import { ResultDialog } from "../../components";
import { useFormat, useTexts } from "../../hooks";
import BeforeAfter from "../Routes/BeforeAfter";
import BasisNote from "../Traffic/BasisNote";
import DayLinks from "./DayLinks";

interface Props {
  result: ResponseOf<typeof optimizeWeek>;
  onClose(): void;
}

export default function OptimizedDialog({ result, onClose }: Props) {
  const t = useTexts("week");
  const format = useFormat();
  const { routes, reordered, endLater } = result;
  const days = [...endLater]
    .sort((a, b) => b.laterMin - a.laterMin)
    .map(({ endsAt: time, laterMin, pastShift, ...day }) => ({
      ...day,
      message: t(pastShift ? "optimize.pastShift" : "optimize.later", {
        time,
        delay: format.duration(laterMin),
      }),
    }));

  return (
    <ResultDialog
      title={t("optimize.done", { count: routes })}
      message={
        reordered > 0 ? t("optimize.reordered", { count: reordered }) : t("optimize.unchanged")
      }
      onClose={onClose}
    >
      {reordered > 0 && <BeforeAfter {...result} />}
      {reordered > 0 && <BasisNote basis={result.distanceBasis} />}
      <DayLinks
        title={t("optimize.endLater", { count: days.length })}
        days={days}
        onLeave={onClose}
      />
    </ResultDialog>
  );
}

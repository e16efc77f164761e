import { isWorked } from "@shelftrail/domain/rules/routePlan";
import type { StopTimes } from "@shelftrail/domain/rules/schedule";
import { Note } from "../../components";
import { useTexts } from "../../hooks";
import type { DayView } from "./useDayView";

/** Says which stops do not fit the day, and why. */
export default function FitNote({ view: { schedule, promoter, stops } }: { view: DayView }) {
  const t = useTexts("routes");
  if (!schedule) return null;

  const those = (test: (times: StopTimes) => unknown) => {
    const numbers = schedule.stops.flatMap((times, index) =>
      test(times) && !isWorked(stops[index]) ? index + 1 : [],
    );
    return { count: numbers.length, numbers: numbers.join(", ") };
  };
  const closed = those((times) => times.closed);
  const late = those((times) => times.pastShift);
  const reasons = [
    closed.count > 0 && t("fit.closed", closed),
    late.count > 0 && t("fit.pastShift", { ...late, time: promoter.shiftEnd }),
  ].filter(Boolean);
  return (
    reasons.length > 0 && <Note tone="warning" title={t("fit.title")} message={reasons.join(" ")} />
  );
}

import { isWorked } from "@shelftrail/domain/rules/routePlan";
import type { StopTimes } from "@shelftrail/domain/rules/schedule";
import { Note } from "../../components";
import { useFormat, useTexts } from "../../hooks";
import { listInWords } from "./storeNames";
import type { DayView } from "./useDayView";

export const LONG_WAIT_MIN = 30;

/** Says which stops do not fit the day and why, or else that much of it goes on waiting. */
export default function FitNote({ view: { schedule, promoter, stops } }: { view: DayView }) {
  const t = useTexts("routes");
  const format = useFormat();
  if (!schedule) return null;

  const those = (test: (times: StopTimes) => unknown) => {
    const numbers = schedule.stops.flatMap((times, index) =>
      test(times) && !isWorked(stops[index]) ? index + 1 : [],
    );
    return { count: numbers.length, numbers: listInWords(numbers) };
  };
  const closed = those((times) => times.closed);
  const late = those((times) => times.pastShift);
  const reasons = [
    closed.count > 0 && t("fit.closed", closed),
    late.count > 0 && t("fit.pastShift", { ...late, time: promoter.shiftEnd }),
  ].filter(Boolean);
  if (reasons.length > 0)
    return <Note tone="warning" title={t("fit.title")} message={reasons.join(" ")} />;

  const { waitMin, endsAt: time } = schedule;
  if (waitMin < LONG_WAIT_MIN || stops.some(isWorked)) return null;
  const message = t("fit.waits", { wait: format.duration(waitMin), time });
  return <Note tone="waiting" icon="timer-sand" message={message} />;
}

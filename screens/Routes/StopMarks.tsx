import { weekdayOf } from "@shelftrail/domain/rules/dates";
import { formatWindow, windowsOn } from "@shelftrail/domain/rules/hours";
import type { StopTimes } from "@shelftrail/domain/rules/schedule";
import { AppText, Pill, Row, VisitPill } from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { timesOf } from "../../utils/visitTimes";
import type { ViewedStop } from "./useDayView";

export interface StopMarksProps {
  stop: ViewedStop;
  times?: StopTimes;
  date: string;
}

export function WaitPill({ waitMin, startsAt: time }: Pick<StopTimes, "waitMin" | "startsAt">) {
  const t = useTexts("routes");
  const wait = useFormat().duration(waitMin);
  return <Pill soft tone="waiting" icon="timer-sand" label={t("stops.waits", { wait, time })} />;
}

/** What happened at a stop, or else what is expected to get in its way. */
function Outlook({ stop: { store, visit, doNext }, times, date }: StopMarksProps) {
  const t = useTexts("routes");
  const format = useFormat();
  if (visit && visit.status !== "pending") {
    return (
      <Row wrap>
        <VisitPill status={visit.status} />
        <AppText variant="caption" bold>
          {timesOf(visit, format)}
        </AppText>
      </Row>
    );
  }

  const hours = windowsOn(store.hours ?? null, weekdayOf(date))
    ?.map(formatWindow)
    .join(", ");
  return (
    <Row wrap gap={spacing.xs}>
      {doNext && <Pill tone="warning" icon="flash" label={t("remarks.doNext")} />}
      {times?.mealBreak && (
        <Pill
          soft
          icon="silverware-fork-knife"
          label={t(times.mealBreak.during ? "stops.breakDuring" : "stops.breakBefore", {
            from: times.mealBreak.startsAt,
            to: times.mealBreak.endsAt,
          })}
        />
      )}
      {times?.closed && (
        <Pill
          soft
          tone="error"
          icon="store-off-outline"
          label={t(`closed.${times.closed}`, { hours })}
        />
      )}
      {times && times.waitMin > 0 && <WaitPill {...times} />}
      {times?.pastShift && (
        <Pill soft tone="warning" icon="clock-alert-outline" label={t("stops.pastShift")} />
      )}
      {!store.pinConfirmed && (
        <Pill
          soft
          icon="map-marker-question-outline"
          label={t("common:exceptionKind.pin_unconfirmed")}
        />
      )}
    </Row>
  );
}

export default function StopMarks(props: StopMarksProps) {
  const t = useTexts("routes");
  const { note, visit } = props.stop;
  return (
    <>
      {visit?.coversForName ? (
        <AppText variant="caption" bold tone="info">
          {t("stops.coversFor", { name: visit.coversForName })}
        </AppText>
      ) : null}
      {note ? <AppText variant="caption" numberOfLines={3}>{`“${note}”`}</AppText> : null}
      <Outlook {...props} />
    </>
  );
}

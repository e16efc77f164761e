import type { Visit } from "@shelftrail/domain/api/visits";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { recordedMinutes } from "@shelftrail/domain/rules/visitTime";
import { Column, Row, StatTile } from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { useMinutesWords } from "./useMinutesWords";

const NOTHING = "–";
const WORTH_TELLING_MS = 5 * MINUTE_MS;

export default function VisitFacts({ visit }: { visit: Visit }) {
  const t = useTexts("reports");
  const format = useFormat();
  const { checkInDistM: distance, checkInAccuracyM: accuracy, plannedArrival, skippedAt } = visit;
  const minutes = useMinutesWords()(visit);
  const recorded = recordedMinutes(visit);
  const isUnknown = minutes !== null && visit.minutesInStore === null;
  const aboutMinutes = [
    isUnknown && minutes,
    isUnknown && t("minutes.inNoTotal"),
    visit.leftAt && t("minutes.leftAt", { time: format.time(visit.leftAt) }),
    visit.correctedMin !== null &&
      recorded !== null &&
      t("minutes.byPhone", { time: format.duration(recorded) }),
    visit.routeId && t("visit.planned", { value: format.duration(visit.plannedMin) }),
  ];

  const receipt = (at: string) =>
    format.dayOf(at) === visit.date
      ? t("visit.receivedAt", { time: format.time(at) })
      : t("visit.received", { when: format.dateTime(at) });

  /** The phone's time, with its day and the time of receipt where those differ. */
  function moment(at: string | null, receivedAt: string | null, planned?: string | null) {
    const late =
      at && receivedAt && Math.abs(Date.parse(receivedAt) - Date.parse(at)) > WORTH_TELLING_MS;
    const hints = [
      at && format.dayOf(at) !== visit.date && format.day(format.dayOf(at), "dated"),
      planned && t("visit.planned", { value: planned }),
      late && receipt(receivedAt),
    ];
    return { value: at ? format.time(at) : NOTHING, hint: hints.filter(Boolean).join("\n") };
  }

  return (
    <Column gap={spacing.sm}>
      <Row>
        <StatTile
          compact
          label={t("visit.checkIn")}
          {...moment(visit.checkInAt, visit.checkInReceivedAt, plannedArrival)}
        />
        <StatTile
          compact
          label={t(skippedAt ? "visit.skippedAt" : "visit.checkOut")}
          {...moment(skippedAt ?? visit.checkOutAt, visit.endReceivedAt)}
        />
      </Row>
      <Row>
        <StatTile
          compact
          label={t("visit.inStore")}
          value={isUnknown ? "?" : (minutes ?? NOTHING)}
          hint={aboutMinutes.filter(Boolean).join("\n")}
        />
        <StatTile
          compact
          label={t("visit.distance")}
          value={distance === null ? NOTHING : format.metres(distance)}
          tone={visit.outsideRadius ? "warning" : undefined}
          hint={
            accuracy === null ? undefined : t("visit.accuracy", { value: format.metres(accuracy) })
          }
        />
      </Row>
    </Column>
  );
}

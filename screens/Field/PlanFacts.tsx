import { weekdayOf } from "@shelftrail/domain/rules/dates";
import { formatWindow, parseHours } from "@shelftrail/domain/rules/hours";
import { useFormat, useTexts } from "../../hooks";
import type { Stop } from "../../services/outbox/stop";
import Fact from "./Fact";

/** What a promoter wants to know on the way to a stop. */
export default function PlanFacts({ stop: { visit, store } }: { stop: Stop }) {
  const t = useTexts("field");
  const format = useFormat();
  const windows = parseHours(store.hours)?.[weekdayOf(visit.date) - 1];
  const hours = windows?.map(formatWindow).join(", ").replaceAll("-", "–");
  return (
    <>
      <Fact
        icon="clock-outline"
        parts={[
          visit.plannedArrival && t("expected", { time: visit.plannedArrival }),
          format.duration(visit.plannedMin),
        ]}
      />
      {hours === "" ? (
        <Fact icon="door-closed" tone="warning" parts={[t("visit.closed")]} />
      ) : (
        <Fact icon="door-open" parts={[hours ? t("visit.hours", { hours }) : store.hours]} />
      )}
      <Fact
        icon="map-marker-question-outline"
        tone="waiting"
        parts={[!store.pinConfirmed && t("visit.pinUnconfirmed")]}
      />
    </>
  );
}

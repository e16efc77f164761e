import { isFinished, minutesInStore } from "@shelftrail/domain/rules/routeState";
import { isOpen } from "@shelftrail/domain/rules/visitWork";
import { useFormat, useMinutesSince, useTexts, useToday } from "../../../hooks";
import type { Stop } from "../../../services/outbox/stop";
import Fact, { ReceiptFact } from "../Fact";
import { useWhen } from "../useWhen";

/** What has happened at a stop, and whether the office knows. */
export default function WorkFacts({ stop }: { stop: Stop }) {
  const t = useTexts("field");
  const format = useFormat();
  const when = useWhen(isFinished(stop.visit) ? stop.visit.date : undefined);
  const { checkInAt, checkInDistM, checkInAccuracyM, checkOutAt, skippedAt, skipReason } =
    stop.visit;
  const minutes = minutesInStore(stop.visit);
  const isHere = stop.visit.date === useToday() && isOpen(stop.visit);
  const soFar = useMinutesSince(isHere ? checkInAt : null);
  const inStore = (spent: number) => t("visit.inStore", { time: format.duration(spent) });
  const place =
    checkInDistM === null
      ? t("visit.noPosition")
      : t("visit.distance", { distance: format.metres(checkInDistM) });

  return (
    <>
      <Fact
        icon="login"
        parts={[
          checkInAt && t("visit.checkedIn", { when: when(checkInAt) }),
          soFar > 0 && inStore(soFar),
        ]}
      />
      <Fact
        icon="map-marker-outline"
        tone={stop.visit.flags.includes("outside_radius") ? "warning" : undefined}
        parts={[
          checkInAt && place,
          checkInAccuracyM !== null && `± ${format.metres(checkInAccuracyM)}`,
        ]}
      />
      <Fact
        icon="logout"
        parts={[
          checkOutAt && t("visit.checkedOut", { when: when(checkOutAt) }),
          minutes !== null && inStore(minutes),
        ]}
      />
      <Fact
        icon="debug-step-over"
        parts={[skippedAt && t("visit.skipped", { when: when(skippedAt) }), skipReason]}
      />
      <ReceiptFact stop={stop} />
    </>
  );
}

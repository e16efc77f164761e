import { minutesInStore } from "@shelftrail/domain/rules/routeState";
import { useFormat, useTexts } from "../../../hooks";
import type { Stop } from "../../../services/outbox/stop";
import Fact, { ReceiptFact } from "../Fact";
import { useWhen } from "../useWhen";

/** What has happened at a stop, and whether the office knows. */
export default function WorkFacts({ stop }: { stop: Stop }) {
  const t = useTexts("field");
  const format = useFormat();
  const when = useWhen();
  const { checkInAt, checkInDistM, checkInAccuracyM, checkOutAt, skippedAt, skipReason } =
    stop.visit;
  const minutes = minutesInStore(stop.visit);
  const place =
    checkInDistM === null
      ? t("visit.noPosition")
      : t("visit.distance", { distance: format.metres(checkInDistM) });

  return (
    <>
      <Fact icon="login" parts={[checkInAt && t("visit.checkedIn", { when: when(checkInAt) })]} />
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
          minutes !== null && t("visit.inStore", { time: format.duration(minutes) }),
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

import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { isFinished } from "@shelftrail/domain/rules/routeState";
import { asksWhenLeft } from "@shelftrail/domain/rules/visitTime";
import { isOpen } from "@shelftrail/domain/rules/visitWork";
import { useFormat, useMinutesSince, useTexts } from "../../../hooks";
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
  const { leftAt, minutesInStore: minutes } = stop.visit;
  const soFar = useMinutesSince(isOpen(stop.visit) ? checkInAt : null);
  const isHere =
    soFar > 0 && !asksWhenLeft(stop.visit, Date.parse(checkInAt ?? "") + soFar * MINUTE_MS);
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
          isHere && inStore(soFar),
        ]}
      />
      <Fact
        icon="map-marker-outline"
        tone={stop.visit.flags.includes("outside_radius") ? "warning" : undefined}
        parts={[
          checkInAt && place,
          checkInAccuracyM !== null && `±\u00a0${format.metres(checkInAccuracyM)}`,
        ]}
      />
      <Fact
        icon="logout"
        parts={[
          leftAt
            ? t("visit.left", { when: when(leftAt) })
            : checkOutAt && t("visit.checkedOut", { when: when(checkOutAt) }),
          minutes === null ? checkOutAt && t("history.timeUnknown") : inStore(minutes),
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

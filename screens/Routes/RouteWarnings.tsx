import type { Route } from "@shelftrail/domain/api/routes";
import { Pill, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts, useToday } from "../../hooks";

type Day = Pick<Route, "date" | "status" | "closedStops" | "pastShiftStops">;

/** What does not fit a day, for as long as something can still be done about it. */
export function warningsOf({ date, status, closedStops, pastShiftStops }: Day, today: string) {
  const open = date >= today && status !== "done";
  return { overloaded: open && pastShiftStops > 0, closed: open ? closedStops : 0 };
}

export default function RouteWarnings({ route }: { route: Day }) {
  const t = useTexts("routes");
  const { overloaded, closed } = warningsOf(route, useToday());
  if (!overloaded && closed === 0) return null;
  return (
    <Row wrap gap={spacing.xs}>
      {overloaded && (
        <Pill soft tone="warning" icon="clock-alert-outline" label={t("stops.pastShift")} />
      )}
      {closed > 0 && (
        <Pill
          soft
          tone="error"
          icon="store-off-outline"
          label={t("closedStores", { count: closed })}
        />
      )}
    </Row>
  );
}

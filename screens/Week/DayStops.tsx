import type { RouteDetail } from "@shelftrail/domain/api/routes";
import { AppText, Column, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { formOf } from "../Routes/planForm";
import StopMarks from "../Routes/StopMarks";
import StoreWords from "../Routes/StoreWords";
import { useDayView } from "../Routes/useDayView";

export default function DayStops({ route }: { route: RouteDetail }) {
  const { stops, schedule } = useDayView(formOf(route), route);
  return (
    <Column gap={spacing.sm}>
      {stops.map((stop, index) => (
        <Row key={stop.key} top>
          <AppText variant="small" bold tone="info">
            {stop.visit?.plannedArrival}
          </AppText>
          <StoreWords {...stop.store}>
            <StopMarks stop={stop} times={schedule?.stops[index]} date={route.date} />
          </StoreWords>
        </Row>
      ))}
    </Column>
  );
}

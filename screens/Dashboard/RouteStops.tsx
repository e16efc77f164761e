import { useNavigation } from "@react-navigation/native";
import type { PromoterDay } from "@shelftrail/domain/api/dashboard";
import { listVisits } from "@shelftrail/domain/api/history";
import { isOutOfTouch } from "@shelftrail/domain/rules/attention";
import { StyleSheet } from "react-native";
import {
  Button,
  Column,
  ListGroup,
  ListRow,
  Note,
  Pill,
  QueryView,
  Row,
  SkeletonBlock,
  VisitPill,
} from "../../components";
import { colors, spacing } from "../../constants/theme";
import { useApiQuery, useFormat, useTexts } from "../../hooks";
import { timesOf } from "../../utils/visitTimes";
import { KEPT_CURRENT } from "./refresh";
import { CallButton, CoverButton, type Watching } from "./Remedies";

export interface WatchedDay extends Watching {
  day: PromoterDay;
}

export default function RouteStops(watched: WatchedDay) {
  const { day, moment } = watched;
  const { routeId, promoterId } = day;
  const t = useTexts("reports");
  const format = useFormat();
  const navigation = useNavigation();
  const query = useApiQuery(
    listVisits,
    { query: { promoterId, from: moment.date, to: moment.date } },
    KEPT_CURRENT,
  );

  return (
    <Column gap={spacing.sm} style={styles.well}>
      {isOutOfTouch(day, moment) && (
        <Note tone="waiting" icon="cloud-off-outline" message={t("promoters.silentHint")} />
      )}
      <QueryView query={query} skeleton={<SkeletonBlock height={112} />}>
        {({ items }) => (
          <ListGroup>
            {items.map((visit) => (
              <ListRow
                key={visit.id}
                title={visit.storeName}
                subtitle={visit.storeAddress}
                detail={
                  timesOf(visit, format) ??
                  (visit.plannedArrival && t("visit.planned", { value: visit.plannedArrival }))
                }
                trailing={<VisitPill status={visit.status} />}
                onPress={() => navigation.navigate("VisitDetailScreen", { visitId: visit.id })}
              >
                {!visit.onPlan && <Pill soft tone="waiting" label={t("count.off_plan")} />}
              </ListRow>
            ))}
          </ListGroup>
        )}
      </QueryView>
      <Row wrap>
        <CallButton day={day} />
        <CoverButton {...watched} />
        {routeId && (
          <Button
            variant="text"
            compact
            icon="map-marker-path"
            label={t("promoters.openRoute")}
            onPress={() => navigation.navigate("RoutePlannerScreen", { routeId })}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  well: { backgroundColor: colors.screen, padding: spacing.sm },
});

import { useNavigation } from "@react-navigation/native";
import type { RouteProgress } from "@shelftrail/domain/api/dashboard";
import { listVisits } from "@shelftrail/domain/api/history";
import { StyleSheet } from "react-native";
import {
  Button,
  Column,
  ListGroup,
  ListRow,
  Note,
  QueryView,
  SkeletonBlock,
  VisitPill,
} from "../../components";
import { colors, spacing } from "../../constants/theme";
import { useApiQuery, useFormat, useTexts } from "../../hooks";
import { timesOf } from "../../utils/visitTimes";
import { KEPT_CURRENT } from "./refresh";

export interface RouteDay {
  route: RouteProgress;
  date: string;
  silent: boolean;
}

export default function RouteStops({ route: { routeId, promoterId }, date, silent }: RouteDay) {
  const t = useTexts("reports");
  const format = useFormat();
  const navigation = useNavigation();
  const query = useApiQuery(
    listVisits,
    { query: { promoterId, from: date, to: date } },
    KEPT_CURRENT,
  );

  return (
    <Column gap={spacing.xs} style={styles.well}>
      {silent && (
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
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
      <Button
        variant="text"
        compact
        icon="map-marker-path"
        label={t("promoters.openRoute")}
        onPress={() => navigation.navigate("RoutePlannerScreen", { routeId })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  well: { backgroundColor: colors.screen, padding: spacing.sm, paddingBottom: spacing.xs },
});

import { useNavigation } from "@react-navigation/native";
import { DASHBOARD_LIMITS, type Dashboard } from "@shelftrail/domain/api/dashboard";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { AppText, IconDisc, ListRow, Pill } from "../../components";
import { TrailMap } from "../../components/map";
import { useTexts } from "../../hooks";
import { storeLabel } from "../Reports/storeLabel";
import Panel from "./Panel";

export default function MapPanel({ checkIns }: Pick<Dashboard, "checkIns">) {
  const t = useTexts("reports");
  const navigation = useNavigation();
  const points = useMemo(
    () =>
      checkIns.map(({ visitId, lat, lon, outsideRadius, storeName, storeBranch }) => ({
        id: visitId,
        lat,
        lon,
        outside: outsideRadius,
        // A long label loses its middle, so it ends with the street and not the town.
        label: storeLabel(storeName, storeBranch && storeBranch.split(",")[0]),
      })),
    [checkIns],
  );
  const outside = points.filter((point) => point.outside).length;
  const remark =
    points.length === DASHBOARD_LIMITS.checkIns ? (
      <AppText variant="caption" muted>
        {t("day.mapLatest", { count: points.length })}
      </AppText>
    ) : (
      outside > 0 && <Pill soft tone="warning" label={t("day.outside", { count: outside })} />
    );

  return (
    <Panel title={t("day.map")} trailing={remark}>
      {points.length === 0 ? (
        <ListRow
          leading={<IconDisc name="map-marker-outline" />}
          title={t("day.noCheckIns")}
          detail={t("day.mapEmpty")}
        />
      ) : (
        <TrailMap
          label={t("day.mapLabel")}
          checkIns={points}
          onPress={(visitId) => navigation.navigate("VisitDetailScreen", { visitId })}
          style={styles.map}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ map: { borderRadius: 0, borderWidth: 0, height: 250 } });

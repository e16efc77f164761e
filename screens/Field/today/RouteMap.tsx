import { useNavigation } from "@react-navigation/native";
import type { Route } from "@shelftrail/domain/api/routes";
import { TrailMap } from "../../../components/map";
import { sharedStyles } from "../../../constants/styles";
import { useIsWide, useTexts } from "../../../hooks";
import { useOwnStreets } from "../../../hooks/useRoads";
import type { Stop } from "../../../services/outbox/stop";

interface Props {
  route: Pick<Route, "id" | "startLat" | "startLon">;
  stops: Stop[];
}

export default function RouteMap({ route, stops }: Props) {
  const t = useTexts("field");
  const navigation = useNavigation();
  return (
    <TrailMap
      label={t("today.map")}
      style={sharedStyles.fill}
      fills={useIsWide()}
      fitKey={stops.map(({ store }) => store.id).join()}
      streets={useOwnStreets()}
      start={{ lat: route.startLat, lon: route.startLon }}
      stops={stops.map(({ visit: { id, status }, store: { lat, lon, name } }, index) => ({
        id,
        lat,
        lon,
        status,
        label: name,
        number: index + 1,
      }))}
      onPress={(visitId) => navigation.navigate("VisitScreen", { visitId })}
    />
  );
}

import { pointOf } from "@shelftrail/domain/rules/routePlan";
import { useMemo } from "react";
import { routeColor, TrailMap } from "../../components/map";
import { sharedStyles } from "../../constants/styles";
import { useIsWide, useTexts } from "../../hooks";
import { useStreets } from "../../hooks/useRoads";
import type { MapStop } from "../../types/map";
import type { StoresById, TeamView, Workload } from "./types";

/** The whole team has a colour for each promoter, and one promoter has a colour for each day. */
function drawingOf(workloads: Workload[], stores: StoresById, colorByDay: boolean) {
  const routes = workloads.flatMap(({ id, homeLat, homeLon, travelMode, color, routes: days }) =>
    days.map(({ date, storeIds }, day) => {
      const visited = storeIds.flatMap((storeId) => stores.get(storeId) ?? []);
      const points = [pointOf(homeLat, homeLon) ?? [], visited].flat();
      return {
        id: `${id} ${date}`,
        color: colorByDay ? routeColor(day) : color,
        travelMode,
        points,
        visited,
      };
    }),
  );
  // A store is marked once, as the stop of its first visit.
  const stops = new Map<string, MapStop>();
  for (const { id, color, visited } of routes) {
    for (const [index, { storeId, lat, lon, name }] of visited.entries()) {
      if (stops.has(storeId)) continue;
      stops.set(storeId, { id: `${id} ${index}`, lat, lon, number: index + 1, label: name, color });
    }
  }
  const homes = workloads.flatMap(({ id, name, color, homeLat, homeLon, routes: days }) => {
    const home = pointOf(homeLat, homeLon);
    return home && days.length > 0 && !colorByDay ? { ...home, id, color, label: name } : [];
  });
  // Where days share a way, the first lies on top, in the colour of its stops.
  return { routes: routes.reverse(), stops: [...stops.values()], homes };
}

export default function ProposalMap({
  workloads,
  chosen,
  stores,
  onChoose,
  onRoads,
}: TeamView & { onRoads: boolean }) {
  const t = useTexts("proposals");
  const drawing = useMemo(
    () => drawingOf(chosen ? [chosen] : workloads, stores, Boolean(chosen)),
    [workloads, chosen, stores],
  );
  const streets = useStreets(onRoads ? drawing.routes : []);
  return (
    <TrailMap
      {...drawing}
      streets={streets}
      label={t("result.map")}
      style={sharedStyles.fill}
      fills={useIsWide()}
      start={pointOf(chosen?.homeLat, chosen?.homeLon)}
      fitKey={drawing.routes.map(({ id }) => id).join()}
      onPress={(stopId) => onChoose(workloads.find(({ id }) => stopId.startsWith(id))?.id)}
    />
  );
}

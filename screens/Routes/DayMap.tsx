import { Column } from "../../components";
import { TrailMap } from "../../components/map";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useIsWide, useTexts, useTextScale } from "../../hooks";
import { useStreets } from "../../hooks/useRoads";
import BasisNote from "../Traffic/BasisNote";
import DayTotals from "./DayTotals";
import { stopColor } from "./stopColor";
import type { DayView } from "./useDayView";

interface Props {
  view: DayView;
  onPress(stopKey: string): void;
}

/** On a phone: room for the map, and for the text above it at whatever size the user reads. */
export const useDayMapHeight = () => 200 + 95 * useTextScale() ** 1.5;

/** The day's totals over its map. */
export default function DayMap({ view: { promoter, stops, start, schedule }, onPress }: Props) {
  const t = useTexts("routes");
  const wide = useIsWide();
  const streets = useStreets(
    schedule && schedule.basis !== "straight"
      ? [{ travelMode: promoter.travelMode, points: [start, ...stops.map(({ store }) => store)] }]
      : [],
  );
  return (
    <Column fill gap={spacing.sm}>
      {schedule && (
        <>
          <DayTotals {...schedule} />
          <BasisNote basis={schedule.basis} travelMode={promoter.travelMode} />
        </>
      )}
      <TrailMap
        label={t("map")}
        style={sharedStyles.fill}
        fills={wide}
        start={start}
        streets={streets}
        stops={stops.map((stop, index) => ({
          id: stop.key,
          lat: stop.store.lat,
          lon: stop.store.lon,
          number: index + 1,
          label: stop.store.name,
          color: stopColor(stop, schedule?.stops[index]),
        }))}
        fitKey={[stops.length, start?.lat, start?.lon].join()}
        onPress={onPress}
      />
    </Column>
  );
}

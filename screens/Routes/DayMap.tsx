import { Column } from "../../components";
import { TrailMap } from "../../components/map";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useIsWide, useTexts } from "../../hooks";
import DayTotals from "./DayTotals";
import { stopColor } from "./stopColor";
import type { DayView } from "./useDayView";

interface Props {
  view: DayView;
  onPress(stopKey: string): void;
}

/** The day's totals over its map. */
export default function DayMap({ view: { stops, start, schedule }, onPress }: Props) {
  const t = useTexts("routes");
  const wide = useIsWide();
  return (
    <Column fill gap={spacing.sm}>
      {schedule && <DayTotals {...schedule} />}
      <TrailMap
        label={t("map")}
        style={sharedStyles.fill}
        fills={wide}
        start={start}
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

import type { Point } from "@shelftrail/domain/rules/geo";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { mapColors } from "../../constants/mapTheme";
import { sharedStyles } from "../../constants/styles";
import { radii, spacing } from "../../constants/theme";
import { useIsOnline, useServices } from "../../hooks/useServices";
import { useTexts } from "../../hooks/useTexts";
import type { MapArea, MapContent } from "../../types/map";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";
import { isSameView, visibleArea, zoomed } from "./camera";
import { MapButtons, ScaleBar, StreetsCredit } from "./MapControls";
import Plot from "./Plot";
import { sceneOf } from "./scene";
import Tiles from "./Tiles";
import { useCamera } from "./useCamera";

const AT_REST_MS = 250;

interface Props extends MapContent {
  /** What the map shows, for a screen reader. */
  label: string;
  /** Said in its middle while there is nothing to show. */
  emptyMessage?: string;
  /** It is in no scrolling page, so the wheel and one finger move it. */
  fills?: boolean;
  /** The view fits the content anew when this changes; by default, when the content's extent does. */
  fitKey?: string;
  /** A stop, store or check-in was tapped. */
  onPress?(id: string): void;
  /** Lets the pin be dragged, or put down with a tap. */
  onPinMove?(point: Point): void;
  onAreaChange?(area: MapArea): void;
  /** Give it a height, or `flex: 1`. */
  style?: StyleProp<ViewStyle>;
}

/** The app's one map. The plot shows at once, and gives way to Mapbox if and when its tiles load. */
export default function TrailMap(props: Props) {
  const { stops, start, homes, routes, streets, pin, checkIns, stores, selectedIds } = props;
  const { fills, onPress, onPinMove } = props;
  const t = useTexts("stores");
  const { mapboxToken } = useServices();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const scene = useMemo(
    () => sceneOf({ stops, start, homes, routes, streets, pin, checkIns, stores, selectedIds }),
    [stops, start, homes, routes, streets, pin, checkIns, stores, selectedIds],
  );
  const { camera, isEmpty, move, showAll, stayForPin } = useCamera(scene, size, props.fitKey);

  const token = useIsOnline() && !isEmpty && size.width > 0 ? mapboxToken : undefined;
  const [tiled, setTiled] = useState(false);
  if (tiled && !token) setTiled(false);

  const reportArea = useEffectEvent((area: MapArea) => props.onAreaChange?.(area));
  useEffect(() => {
    if (size.width === 0) return;
    const timer = setTimeout(() => reportArea(visibleArea(camera, size)), AT_REST_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen measures nothing, and should come back as it was.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  function dropPin({ lat, lon }: Point) {
    const point = { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
    stayForPin(point);
    onPinMove?.(point);
  }

  const drawing = {
    scene,
    camera,
    fills,
    onPress,
    onPinMove: isEmpty ? undefined : onPinMove && dropPin,
  };
  return (
    <View
      role="group"
      aria-label={props.label}
      style={[sharedStyles.card, styles.frame, props.style ?? styles.usual]}
    >
      <View testID="map" onLayout={measure} style={[sharedStyles.fill, sharedStyles.centred]}>
        {token ? (
          <Tiles
            {...drawing}
            token={token}
            onReady={() => setTiled(true)}
            onSettle={(settled) => tiled && !isSameView(camera, settled) && move(() => settled)}
          />
        ) : null}
        {!tiled && size.width > 0 && <Plot {...drawing} size={size} onCamera={move} />}
        {isEmpty ? (
          <View style={[sharedStyles.row, styles.empty]}>
            <Icon name="map-marker-outline" tone="neutral" />
            <AppText variant="small" muted style={sharedStyles.shrink}>
              {props.emptyMessage ?? t("map.empty")}
            </AppText>
          </View>
        ) : (
          size.width > 0 && (
            <>
              <ScaleBar camera={camera} raised={tiled} />
              {scene.lines.some(({ onStreets }) => onStreets) && <StreetsCredit raised={tiled} />}
              <MapButtons
                actions={[
                  {
                    icon: "plus",
                    label: t("common:media.zoomIn"),
                    onPress: () => move((now) => zoomed(now, 1)),
                  },
                  {
                    icon: "minus",
                    label: t("common:media.zoomOut"),
                    onPress: () => move((now) => zoomed(now, -1)),
                  },
                  { icon: "fit-to-screen-outline", label: t("map.fit"), onPress: showAll },
                ]}
              />
            </>
          )
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: mapColors.ground, minHeight: 150, overflow: "hidden" },
  usual: { height: 260 },
  empty: {
    backgroundColor: mapColors.label,
    borderRadius: radii.card,
    margin: spacing.lg,
    padding: spacing.sm,
  },
});

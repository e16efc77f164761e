import {
  Camera,
  CircleLayer,
  FillLayer,
  LineLayer,
  MapView,
  MarkerView,
  PointAnnotation,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  SymbolLayer,
} from "@rnmapbox/maps";
import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { mapColors, mapSizes } from "../../constants/mapTheme";
import { colors, fontSizes } from "../../constants/theme";
import { fromPosition, MAPBOX_STYLE, sourcesOf, toPosition } from "./geoJson";
import { PinMark, StartMark, StopMark } from "./Marks";
import type { TilesProps } from "./scene";

let authorising: Promise<void> | undefined;

/** Android crashes if a map is made before the token is set. Turning telemetry off makes one that is never freed. */
function useAuthorised(token: string) {
  const [authorised, setAuthorised] = useState(false);
  useEffect(() => {
    authorising ??= setAccessToken(token).then(() => setTelemetryEnabled(false));
    authorising.then(
      () => setAuthorised(true),
      () => (authorising = undefined),
    );
  }, [token]);
  return authorised;
}

/** Mapbox on a phone. Its loading errors also come from maps that load, so only success is reported. */
export default function Tiles(props: TilesProps) {
  const { token, scene, camera, fills, onReady, onSettle, onPress, onPinMove } = props;
  const sources = useMemo(() => sourcesOf(scene), [scene]);
  const { lat, lon, zoom } = camera;
  const view = useMemo(
    () => ({ centerCoordinate: toPosition({ lat, lon }), zoomLevel: zoom }),
    [lat, lon, zoom],
  );
  if (!useAuthorised(token)) return null;

  return (
    <MapView
      testID="map-tiles"
      style={StyleSheet.absoluteFill}
      styleURL={MAPBOX_STYLE}
      projection="mercator"
      surfaceView={false}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={Boolean(fills)}
      requestDisallowInterceptTouchEvent={fills}
      gestureSettings={{ pinchPanEnabled: true }}
      onDidFinishLoadingMap={onReady}
      onMapIdle={({ properties }) =>
        onSettle({ ...fromPosition(properties.center), zoom: properties.zoom })
      }
      onPress={({ geometry }) => onPinMove?.(fromPosition(geometry.coordinates))}
    >
      <Camera defaultSettings={view} {...view} animationDuration={0} />
      <ShapeSource id="ring" shape={sources.ring}>
        <FillLayer
          id="ring"
          style={{ fillColor: mapColors.radius, fillOutlineColor: colors.action }}
        />
      </ShapeSource>
      <ShapeSource id="lines" shape={sources.lines}>
        <LineLayer
          id="lines"
          style={{ lineColor: ["get", "color"], lineWidth: mapSizes.line, lineJoin: "round" }}
        />
      </ShapeSource>
      <ShapeSource
        id="dots"
        shape={sources.dots}
        onPress={onPress && (({ features }) => onPress(features[0].properties?.id))}
      >
        <CircleLayer
          id="dots"
          style={{
            circleColor: ["get", "color"],
            circleRadius: ["get", "radius"],
            circleStrokeColor: mapColors.halo,
            circleStrokeWidth: mapSizes.halo,
          }}
        />
        <SymbolLayer
          id="names"
          style={{
            textField: ["get", "label"],
            textSize: fontSizes.caption,
            textVariableAnchor: ["left", "right", "top", "bottom"],
            textRadialOffset: ["get", "labelOffset"],
            textColor: colors.heading,
            textHaloColor: mapColors.halo,
            textHaloWidth: mapSizes.halo,
          }}
        />
      </ShapeSource>
      {scene.start && (
        <MarkerView coordinate={toPosition(scene.start)} allowOverlap pointerEvents="none">
          <StartMark />
        </MarkerView>
      )}
      {scene.markers.map((marker) => (
        <MarkerView key={marker.id} coordinate={toPosition(marker)} allowOverlap>
          <View onTouchEnd={() => onPress?.(marker.id)}>
            <StopMark {...marker} />
          </View>
        </MarkerView>
      ))}
      {scene.pin && (
        <PointAnnotation
          id="pin"
          coordinate={toPosition(scene.pin)}
          anchor={{ x: 0.5, y: 1 }}
          draggable={Boolean(onPinMove)}
          onDragEnd={({ geometry }) => onPinMove?.(fromPosition(geometry.coordinates))}
        >
          <View collapsable={false}>
            <PinMark />
          </View>
        </PointAnnotation>
      )}
    </MapView>
  );
}

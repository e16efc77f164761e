import { StyleSheet, View } from "react-native";
import { mapColors, mapSizes } from "../../constants/mapTheme";
import { colors, radii } from "../../constants/theme";
import AppText from "../basics/AppText";
import { TouchArea } from "../gestures";
import { panned, projection, zoomed, type Camera, type Pixel, type Size } from "./camera";
import { LABEL, layOut, placeAt } from "./layout";
import { StartMark, StopMark } from "./Marks";
import PlotPin from "./PlotPin";
import PlotShapes from "./PlotShapes";
import type { DrawingProps } from "./scene";
import { useWheelZoom } from "./useWheelZoom";

interface Props extends DrawingProps {
  size: Size;
  onCamera(change: (camera: Camera) => Camera): void;
}

const centredOn = ({ x, y }: Pixel) => [
  styles.placed,
  { left: x - mapSizes.marker / 2, top: y - mapSizes.marker / 2 },
];

/** The map without tiles: everything to scale, on a plain grid. */
export default function Plot({ scene, camera, size, fills, onCamera, onPress, onPinMove }: Props) {
  const layout = layOut(scene, camera, size);
  const dropPin =
    onPinMove && ((pixel: Pixel) => onPinMove(projection(camera, size).toPoint(pixel)));
  const zoom = (levels: number, { x, y }: Pixel) =>
    onCamera((now) => zoomed(now, levels, { x: x - size.width / 2, y: y - size.height / 2 }));
  const wheelTarget = useWheelZoom(fills, zoom);

  function tap(pixel: Pixel) {
    const id = onPress && placeAt(layout, pixel);
    if (id) onPress(id);
    else dropPin?.(pixel);
  }

  return (
    <View
      ref={wheelTarget}
      testID="map-plot"
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.ground]}
    >
      <TouchArea
        testID="plot"
        letsScroll={!fills}
        onDrag={(by) => onCamera((now) => panned(now, by))}
        onPinch={(factor, focus) => zoom(Math.log2(factor), focus)}
        onTap={tap}
        style={[
          StyleSheet.absoluteFill,
          styles.surface,
          (onPress ?? onPinMove) && styles.pressable,
        ]}
      >
        <PlotShapes layout={layout} camera={camera} size={size} />
        {layout.labels.map(({ text, box }, index) => (
          <View key={index} style={[styles.placed, box]}>
            <AppText
              variant="caption"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {text}
            </AppText>
          </View>
        ))}
        {layout.start && (
          <View style={centredOn(layout.start)}>
            <StartMark />
          </View>
        )}
        {layout.markers.map((marker) => (
          <View key={marker.id} style={centredOn(marker)}>
            <StopMark {...marker} />
          </View>
        ))}
      </TouchArea>
      {layout.pin && <PlotPin {...layout.pin} onDrop={dropPin} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: mapColors.ground },
  surface: { pointerEvents: "box-only" },
  pressable: { cursor: "pointer" },
  placed: { position: "absolute" },
  label: {
    backgroundColor: mapColors.label,
    borderRadius: radii.control,
    color: colors.heading,
    lineHeight: LABEL.height,
    maxWidth: "100%",
    paddingHorizontal: LABEL.padding,
  },
});

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { sizes } from "../../constants/theme";
import type { Pixel } from "./camera";
import { PinMark } from "./Marks";

const STILL = { x: 0, y: 0 };

export default function PlotPin({ x, y, onDrop }: Pixel & { onDrop?(pixel: Pixel): void }) {
  const [dragged, setDragged] = useState(STILL);
  const place = { left: x + dragged.x - sizes.control / 2, top: y + dragged.y - sizes.control };
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onChange((event) => setDragged({ x: event.translationX, y: event.translationY }))
    .onEnd((event) => onDrop?.({ x: x + event.translationX, y: y + event.translationY }))
    .onFinalize(() => setDragged(STILL));

  return (
    <GestureDetector gesture={drag}>
      <View
        testID="map-pin"
        collapsable={false}
        style={[styles.pin, !onDrop && styles.fixed, place]}
      >
        <PinMark />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: "center",
    cursor: "pointer",
    height: sizes.control,
    justifyContent: "flex-end",
    position: "absolute",
    width: sizes.control,
  },
  fixed: { pointerEvents: "none" },
});

import { useState } from "react";
import { StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import { TouchArea } from "../gestures";
import type { Pixel } from "./camera";
import { PinMark } from "./Marks";

const STILL = { x: 0, y: 0 };

export default function PlotPin({ x, y, onDrop }: Pixel & { onDrop?(pixel: Pixel): void }) {
  const [dragged, setDragged] = useState(STILL);
  const place = { left: x + dragged.x - sizes.control / 2, top: y + dragged.y - sizes.control };

  function drop(moved: Pixel | null) {
    if (moved) onDrop?.({ x: x + moved.x, y: y + moved.y });
    setDragged(STILL);
  }

  return (
    <TouchArea
      testID="map-pin"
      onDrag={(by) => setDragged((now) => ({ x: now.x + by.x, y: now.y + by.y }))}
      onDrop={drop}
      style={[styles.pin, !onDrop && styles.fixed, place]}
    >
      <PinMark />
    </TouchArea>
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

import { useImperativeHandle, useRef, useState, type PropsWithChildren, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { TouchArea } from "../gestures";
import type { Spot } from "../gestures/types";

const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;
const SWIPE_PX = 60;

export interface Zoom {
  by(factor: number): void;
}

interface Props extends PropsWithChildren {
  ref: Ref<Zoom>;
  /** A sideways drag while it is not zoomed: 1 for the next, -1 for the previous. */
  onSwipe?(direction: number): void;
}

const between = (least: number, most: number, value: number) =>
  Math.max(least, Math.min(most, value));

/** Pinch or double-tap to zoom, and drag to look around. */
export default function Zoomable({ ref, onSwipe, children }: Props) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [{ scale, x, y }, setView] = useState({ scale: 1, x: 0, y: 0 });
  const pinched = useRef(false);

  const move = (factor: number, by: Spot = { x: 0, y: 0 }) =>
    setView((view) => {
      const next = between(1, MOST_ZOOM, view.scale * factor);
      const inFrame = (side: number, offset: number) =>
        between((side * (1 - next)) / 2, (side * (next - 1)) / 2, offset);
      return { scale: next, x: inFrame(width, view.x + by.x), y: inFrame(height, view.y + by.y) };
    });
  useImperativeHandle(ref, () => ({ by: move }));

  function pinch(factor: number) {
    pinched.current = true;
    move(factor);
  }

  function drop(moved: Spot | null) {
    if (moved && scale === 1 && !pinched.current && Math.abs(moved.x) > SWIPE_PX)
      onSwipe?.(-Math.sign(moved.x));
  }

  return (
    <TouchArea
      style={styles.window}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onDown={() => (pinched.current = false)}
      onDrag={(by) => move(1, by)}
      onDrop={drop}
      onPinch={pinch}
      taps={2}
      onTap={() => move(scale > 1 ? 0 : TAP_ZOOM)}
    >
      <View
        style={[styles.content, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}
      >
        {children}
      </View>
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: "hidden" },
  content: { flex: 1, pointerEvents: "none" },
});

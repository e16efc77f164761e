import { useState, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

export const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;
const SWIPE_PX = 60;

interface Props extends PropsWithChildren {
  zoom: SharedValue<number>;
  /** A sideways drag while it is not zoomed: 1 for the next, -1 for the previous. */
  onSwipe(direction: number): void;
}

/** Pinch or double-tap to zoom, and drag to look around. */
export default function Zoomable({ zoom, onSwipe, children }: Props) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function within(offset: number, side: number) {
    "worklet";
    const slack = (side * (zoom.get() - 1)) / 2;
    return Math.max(-slack, Math.min(slack, offset));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    zoom.set(Math.max(1, Math.min(MOST_ZOOM, zoom.get() * scaleChange))),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(() => zoom.set(withTiming(zoom.get() > 1 ? 1 : TAP_ZOOM)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      x.set(within(x.get() + changeX, width));
      y.set(within(y.get() + changeY, height));
    })
    .onEnd(({ translationX }) => {
      if (zoom.get() === 1 && Math.abs(translationX) > SWIPE_PX) onSwipe(-Math.sign(translationX));
    });

  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: within(x.get(), width) },
      { translateY: within(y.get(), height) },
      { scale: zoom.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        collapsable={false}
        style={styles.window}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Animated.View style={[styles.content, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: "hidden" },
  content: { flex: 1, pointerEvents: "none" },
});

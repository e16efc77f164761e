import { sumOf } from "@shelftrail/domain/rules/sum";
import { Platform } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import type { Pixel } from "./camera";

const SLOP_PX = 10;

interface Options {
  fills?: boolean;
  onPan(by: Pixel): void;
  onZoom(levels: number, focus: Pixel): void;
  onTap(pixel: Pixel): void;
}

const middleOf = (fingers: Pixel[]) => ({
  x: sumOf(fingers, ({ x }) => x) / fingers.length,
  y: sumOf(fingers, ({ y }) => y) / fingers.length,
});

/** Drag, pinch and tap. Pixels count from the plot's corner. */
export function usePlotGesture({ fills, onPan, onZoom, onTap }: Options) {
  const pan = Gesture.Pan()
    .withTestId("map-pan")
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) => onPan({ x, y }));
  // A finger that starts up or down scrolls the page. In a browser, `touchAction` sees to that.
  if (!fills && Platform.OS !== "web")
    pan.activeOffsetX([-SLOP_PX, SLOP_PX]).failOffsetY([-SLOP_PX, SLOP_PX]);

  // In a browser the pinch's own focal point counts from the window's corner. Its touches do not.
  const fingersAt = useSharedValue<Pixel | null>(null);
  const pinch = Gesture.Pinch()
    .withTestId("map-pinch")
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      onZoom(Math.log2(scaleChange), fingersAt.get() ?? { x, y }),
    );
  if (Platform.OS === "web")
    pinch.onTouchesMove(({ allTouches }) => fingersAt.set(middleOf(allTouches)));

  const tap = Gesture.Tap().runOnJS(true).maxDistance(SLOP_PX).onStart(onTap);
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

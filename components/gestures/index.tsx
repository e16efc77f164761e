import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { SLOP_PX, type TouchAreaProps } from "./types";

/** Goes around the app, and fills the window. */
export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";

/** A view that can be dragged, pinched and tapped. */
export function TouchArea(props: TouchAreaProps) {
  const { letsScroll, onDown, onDrag, onDrop, onPinch, onTap, taps = 1, ...view } = props;
  const pan = Gesture.Pan()
    .withTestId(`${view.testID}-pan`)
    .runOnJS(true)
    .averageTouches(true)
    .onBegin((at) => onDown?.(at))
    .onChange((at) => onDrag?.({ x: at.changeX, y: at.changeY }, at))
    .onEnd(({ translationX: x, translationY: y }, ended) => onDrop?.(ended ? { x, y } : null));
  if (letsScroll) pan.activeOffsetX([-SLOP_PX, SLOP_PX]).failOffsetY([-SLOP_PX, SLOP_PX]);
  if (!onTap) pan.minDistance(0);

  const pinch = Gesture.Pinch()
    .withTestId(`${view.testID}-pinch`)
    .runOnJS(true)
    .enabled(Boolean(onPinch))
    .onChange(({ scaleChange, focalX: x, focalY: y }) => onPinch?.(scaleChange, { x, y }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(Boolean(onTap))
    .numberOfTaps(taps)
    .maxDistance(SLOP_PX * taps)
    .onStart((at) => onTap?.(at));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}

import { useEffect, useState } from "react";
import { Animated, type ViewProps } from "react-native";

/** Unseen at first, and then fading in and out. */
export default function SkeletonPulse({
  delayMs,
  style,
  ...view
}: ViewProps & { delayMs: number }) {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const fadeTo = (toValue: number, duration = 500) =>
      Animated.timing(opacity, {
        toValue,
        duration,
        useNativeDriver: true,
        // Lists wait for interactions to end before they draw more rows.
        isInteraction: false,
      });
    const pulse = Animated.sequence([
      fadeTo(1, 100),
      Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]), { resetBeforeIteration: false }),
    ]);
    const timer = setTimeout(() => pulse.start(), delayMs);
    return () => {
      clearTimeout(timer);
      pulse.stop();
    };
  }, [opacity, delayMs]);

  return <Animated.View style={[style, { opacity }]} {...view} />;
}

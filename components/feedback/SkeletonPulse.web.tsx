import { useEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/** The browser runs this animation itself. React Native's would draw the view anew for each frame. */
export default function SkeletonPulse({
  delayMs,
  style,
  ...view
}: ViewProps & { delayMs: number }) {
  const element = useRef<View & HTMLElement>(null);
  useEffect(() => {
    const pulse = element.current?.animate(
      { opacity: [1, 0.55, 1] },
      { delay: delayMs, duration: 1000, iterations: Infinity },
    );
    return () => pulse?.cancel();
  }, [delayMs]);
  return <View ref={element} style={[style, { opacity: 0 }]} {...view} />;
}

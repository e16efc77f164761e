import { LinearGradient } from "expo-linear-gradient";
import { useEffect, useState, type PropsWithChildren } from "react";
import { Animated, Platform, StyleSheet, View, type DimensionValue } from "react-native";
import { colors, radii, spacing, tones } from "../../constants/theme";
import { useTexts } from "../../hooks";
import Card from "../layout/Card";

const DELAY_MS = 300;
const SHADES = [colors.faintLine, tones.neutral.tint] as const;
const TITLE_WIDTHS = ["55%", "40%", "62%", "48%", "58%"] as const;

export function SkeletonBlock({
  height = 14,
  width = "100%",
}: {
  height?: number;
  width?: DimensionValue;
}) {
  return (
    <LinearGradient
      colors={SHADES}
      start={[0, 0]}
      end={[1, 0]}
      style={[styles.block, { height, width }]}
    />
  );
}

/** Pulsing blocks, by default shaped like cards. An answer that comes quickly shows none. */
export default function Skeleton({ children }: PropsWithChildren) {
  const t = useTexts("common");
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const fadeTo = (toValue: number, duration = 500) =>
      Animated.timing(opacity, {
        toValue,
        duration,
        useNativeDriver: Platform.OS !== "web",
        // Lists wait for interactions to end before they draw more rows.
        isInteraction: false,
      });
    const pulse = Animated.sequence([
      fadeTo(1, 100),
      Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]), { resetBeforeIteration: false }),
    ]);
    const timer = setTimeout(() => pulse.start(), DELAY_MS);
    return () => {
      clearTimeout(timer);
      pulse.stop();
    };
  }, [opacity]);

  return (
    <View role="progressbar" aria-busy aria-label={t("loading")} style={styles.frame}>
      <Animated.View style={[styles.blocks, { opacity }]}>
        {children ??
          TITLE_WIDTHS.map((width) => (
            <Card key={width} gap={spacing.sm} style={styles.card}>
              <SkeletonBlock height={16} width={width} />
              <SkeletonBlock width="85%" />
            </Card>
          ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, overflow: "hidden" },
  blocks: { gap: spacing.sm },
  block: { borderRadius: radii.control },
  card: { borderColor: colors.faintLine },
});

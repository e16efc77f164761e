import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { colors, radii, spacing, tones } from "../../constants/theme";
import { useTexts } from "../../hooks";
import Card from "../layout/Card";
import SkeletonPulse from "./SkeletonPulse";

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
  return (
    <View role="progressbar" aria-busy aria-label={t("loading")} style={styles.frame}>
      <SkeletonPulse delayMs={DELAY_MS} style={styles.blocks}>
        {children ??
          TITLE_WIDTHS.map((width) => (
            <Card key={width} gap={spacing.sm} style={styles.card}>
              <SkeletonBlock height={16} width={width} />
              <SkeletonBlock width="85%" />
            </Card>
          ))}
      </SkeletonPulse>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, overflow: "hidden" },
  blocks: { gap: spacing.sm },
  block: { borderRadius: radii.control },
  card: { borderColor: colors.faintLine },
});

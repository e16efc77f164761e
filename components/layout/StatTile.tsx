import { StyleSheet } from "react-native";
import type { Tone } from "../../constants/theme";
import { useTextScale } from "../../hooks";
import AppText from "../basics/AppText";
import Card from "./Card";

interface Props {
  label: string;
  value: string | number;
  hint?: string;
  tone?: Tone;
  /** A smaller figure, so that three tiles fit across a phone. */
  compact?: boolean;
  onPress?(): unknown;
}

/** Put several in a `<Row wrap>`: they share its width. */
export default function StatTile({ label, value, hint, tone, compact, onPress }: Props) {
  const width = (compact ? 84 : 130) * useTextScale();
  return (
    <Card
      onPress={onPress}
      gap={0}
      style={[styles.tile, { width }]}
      contentStyle={compact ? styles.compact : styles.roomy}
    >
      <AppText variant={compact ? "heading" : "count"} tone={tone}>
        {value}
      </AppText>
      <AppText variant={compact ? "caption" : "small"} muted={!hint}>
        {label}
      </AppText>
      {hint ? (
        <AppText variant="caption" muted>
          {hint}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: "stretch", flexGrow: 1 },
  roomy: { paddingVertical: 12 },
  compact: { paddingHorizontal: 10, paddingVertical: 8 },
});

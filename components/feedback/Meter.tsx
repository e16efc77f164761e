import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, spacing, tones, type Tone } from "../../constants/theme";
import AppText from "../basics/AppText";
import { Column, Row } from "../layout/Flow";

interface Props {
  /** What is measured. It is written above the bar, with the percentage, unless the bar is `thin`. */
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
  /** Further stretches after the first, such as skipped and missed after done. */
  more?: { value: number; tone: Tone }[];
  thin?: boolean;
}

const percentOf = (fraction: number) => Math.min(100, Math.max(0, fraction * 100 || 0));

export default function Meter({ label, value, tone = "info", more = [], thin }: Props) {
  const percent = Math.round(percentOf(value));
  return (
    <Column gap={spacing.xs}>
      {!thin && (
        <Row>
          <AppText variant="small" style={sharedStyles.fill}>
            {label}
          </AppText>
          <AppText variant="small" bold>
            {percent}%
          </AppText>
        </Row>
      )}
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, thin && styles.thin]}
      >
        {[{ value, tone }, ...more].map((part, index) => (
          <View
            key={index}
            style={{ backgroundColor: tones[part.tone].fill, width: `${percentOf(part.value)}%` }}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.faintLine,
    borderRadius: radii.round,
    flexDirection: "row",
    height: 14,
    overflow: "hidden",
  },
  thin: { height: 8 },
});

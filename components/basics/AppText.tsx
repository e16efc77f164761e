import { PixelRatio, StyleSheet, Text, type TextProps } from "react-native";
import { colors, fontSizes, mostTextScale, tones, type Tone } from "../../constants/theme";

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  muted?: boolean;
  bold?: boolean;
  centred?: boolean;
  /** White, for a solid fill. */
  onFill?: boolean;
}

const MOST_SCALE: Partial<Record<string, number>> = mostTextScale;

export default function AppText({
  variant = "body",
  tone,
  muted,
  bold,
  centred,
  onFill,
  numberOfLines: lines,
  style,
  ...text
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MOST_SCALE[variant]}
      // Large text needs more lines to say as much.
      numberOfLines={lines && lines > 1 ? Math.round(lines * PixelRatio.getFontScale()) : lines}
      {...text}
      style={[
        variants[variant],
        muted && styles.muted,
        onFill && styles.onFill,
        tone && { color: tones[tone].ink },
        bold && styles.bold,
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({
  caption: { color: colors.text, fontSize: fontSizes.caption, lineHeight: 16 },
  small: { color: colors.text, fontSize: fontSizes.small, lineHeight: 20 },
  body: { color: colors.text, fontSize: fontSizes.body, lineHeight: 22 },
  title: { color: colors.heading, fontSize: fontSizes.body, fontWeight: "600", lineHeight: 22 },
  heading: {
    color: colors.heading,
    fontSize: fontSizes.heading,
    fontWeight: "600",
    lineHeight: 26,
  },
  count: { color: colors.heading, fontSize: fontSizes.count, fontWeight: "600", lineHeight: 36 },
});

const styles = StyleSheet.create({
  muted: { color: colors.muted },
  onFill: { color: colors.onFill },
  bold: { fontWeight: "600" },
  centred: { textAlign: "center" },
});

import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Button as PaperButton } from "react-native-paper";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, sizes, spacing, tones, type Tone } from "../../constants/theme";
import type { Action } from "../../types/ui";
import AppText from "./AppText";
import Icon from "./Icon";
import Spinner from "./Spinner";

interface Props extends Action {
  variant?: "filled" | "outlined" | "text";
  tone?: Tone;
  /** Smaller words and padding, at the same height. */
  compact?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  spokenLabel?: string;
  /** Give a `width` and no `flexBasis`, which Paper would take for a height on iOS. */
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  icon,
  busy,
  disabled,
  danger,
  variant = "filled",
  tone = danger ? "error" : "info",
  compact,
  spokenLabel,
  style,
}: Props) {
  const { fill, ink } = tones[tone];
  const color = variant === "filled" ? colors.onFill : ink;
  const backgroundColor = { filled: fill, outlined: colors.card, text: "transparent" }[variant];
  // Paper cuts its own label off at one line. Ours must wrap, so it is drawn along with the icon.
  const content = () => (
    <View style={[styles.words, compact && styles.compactWords]}>
      {busy ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={compact ? "small" : "body"}
        bold
        centred
        style={[sharedStyles.shrink, { color }]}
      >
        {label}
      </AppText>
    </View>
  );
  return (
    <PaperButton
      compact
      mode={variant === "filled" ? "contained" : variant}
      icon={content}
      textColor={color}
      rippleColor={variant === "filled" ? colors.pressedFill : undefined}
      accessibilityLabel={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled, style]}
      contentStyle={[
        styles.content,
        (compact || variant === "text") && styles.compact,
        variant === "outlined" && [styles.outlined, { borderColor: fill }],
      ]}
      labelStyle={styles.unused}
    >
      {null}
    </PaperButton>
  );
}

/** What Paper puts before a compact button's icon. */
const ICON_MARGIN = 8;

const styles = StyleSheet.create({
  button: {
    borderWidth: 0,
    borderRadius: radii.control,
    justifyContent: "center",
    maxWidth: "100%",
  },
  content: {
    alignItems: "stretch",
    flexDirection: "column",
    minHeight: sizes.control,
    paddingLeft: spacing.lg - ICON_MARGIN,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  compact: { paddingLeft: 12 - ICON_MARGIN, paddingRight: 12 },
  // Inside what is pressed, so that every kind of button is equally tall.
  outlined: { borderRadius: radii.control, borderWidth: 1 },
  words: { alignItems: "center", flexDirection: "row", gap: 8, justifyContent: "center" },
  compactWords: { gap: 6 },
  unused: { display: "none" },
  disabled: { opacity: 0.45 },
});

import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, spacing, tones, type Tone } from "../../constants/theme";
import type { Action } from "../../types/ui";
import AppText from "./AppText";
import Icon from "./Icon";
import Spinner from "./Spinner";
import Touchable from "./Touchable";

interface Props extends Action {
  variant?: "filled" | "outlined" | "text";
  tone?: Tone;
  /** Smaller words and padding, at the same height. */
  compact?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  spokenLabel?: string;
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
  const { fill, ink, tint } = tones[tone];
  const filled = variant === "filled";
  const color = filled ? colors.onFill : ink;
  return (
    <Touchable
      label={spokenLabel}
      onPress={busy ? undefined : onPress}
      disabled={disabled}
      aria-busy={busy}
      hoverColor={filled ? ink : tint}
      style={[
        styles.button,
        (compact || variant === "text") && styles.compact,
        filled && { backgroundColor: fill },
        variant === "outlined" && [styles.outlined, { borderColor: fill }],
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={compact ? "small" : "body"}
        bold
        centred
        style={[sharedStyles.shrink, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.control,
    flexDirection: "row",
    gap: 8,
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  compact: { gap: 6, paddingHorizontal: 12 },
  outlined: { backgroundColor: colors.card, borderWidth: 1 },
  disabled: { opacity: 0.45 },
});

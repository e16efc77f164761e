import { StyleSheet } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, sizes, tones, type Tone } from "../../constants/theme";
import type { Action, IconName } from "../../types/ui";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import Spinner from "./Spinner";
import Touchable from "./Touchable";

interface Props extends Action {
  icon: IconName;
  tone?: Tone;
  /** White, for a dark ground. */
  onFill?: boolean;
  count?: number;
}

export default function IconButton({
  icon,
  label,
  onPress,
  busy,
  disabled,
  danger,
  tone,
  onFill,
  count = 0,
}: Props) {
  return (
    <Touchable
      label={label}
      onPress={busy ? undefined : onPress}
      disabled={disabled}
      aria-busy={busy}
      hoverColor={onFill ? colors.text : tones.neutral.tint}
      style={[sharedStyles.centred, styles.button, disabled && styles.disabled]}
    >
      {busy ? (
        <Spinner />
      ) : (
        <Icon
          name={icon}
          tone={danger ? "error" : tone}
          color={onFill ? colors.onFill : undefined}
        />
      )}
      <CountBadge count={count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.round, width: sizes.control },
  disabled: { opacity: 0.35 },
});

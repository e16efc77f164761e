import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, sizes, tones, type Tone } from "../../constants/theme";
import type { Action, IconName } from "../../types/ui";
import AppText from "./AppText";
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
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <AppText variant="caption" bold centred onFill allowFontScaling={false}>
            {count > 99 ? "99+" : count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.round, width: sizes.control },
  disabled: { opacity: 0.35 },
  count: {
    backgroundColor: colors.warning,
    borderRadius: radii.round,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    position: "absolute",
    right: 0,
    top: 3,
  },
});

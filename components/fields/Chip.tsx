import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, tones } from "../../constants/theme";
import type { Action } from "../../types/ui";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";
import Touchable from "../basics/Touchable";

interface Props extends Pick<Action, "label" | "icon" | "onPress" | "disabled"> {
  /** Makes it a checkbox. Without it the chip is a plain button. */
  selected?: boolean;
}

export default function Chip({ label, icon, onPress, disabled, selected }: Props) {
  const shownIcon = icon ?? (selected ? "check" : undefined);
  return (
    <Touchable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[sharedStyles.centred, styles.chip, selected && styles.selected]}>
        {shownIcon && <Icon name={shownIcon} size={16} tone={selected ? "info" : "neutral"} />}
        <AppText variant="small" tone={selected ? "info" : undefined} style={sharedStyles.shrink}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: "100%", paddingVertical: 4 },
  chip: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: radii.card,
    borderWidth: 1,
    flexDirection: "row",
    gap: 4,
    minHeight: 40,
    minWidth: 48,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  selected: { backgroundColor: tones.info.tint, borderColor: colors.action },
  disabled: { opacity: 0.45 },
});

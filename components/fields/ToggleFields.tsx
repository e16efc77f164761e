import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, radii } from "../../constants/theme";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";
import Touchable from "../basics/Touchable";
import { Column } from "../layout/Flow";
import { bindable, type FieldState } from "./Bound";
import FieldFrame, { type FieldLook } from "./FieldFrame";

interface Props extends FieldLook, FieldState<boolean> {
  role: "checkbox" | "radio" | "switch";
  mark: ReactNode;
}

/** The whole row is the control, so that its words can be tapped too. */
export function ToggleRow({ role, mark, value, onChange, hint, ...look }: Props) {
  const hintId = useId();
  return (
    <FieldFrame {...look} hideLabel>
      <Touchable
        role={role}
        label={look.label}
        accessibilityHint={hint}
        aria-describedby={hint && !look.hideLabel ? hintId : undefined}
        aria-checked={Boolean(value)}
        disabled={look.disabled}
        onPress={() => onChange(!value)}
        style={[
          styles.row,
          role === "switch" && styles.reversed,
          look.hideLabel && sharedStyles.centred,
          look.disabled && styles.disabled,
        ]}
      >
        {mark}
        {!look.hideLabel && (
          <Column fill gap={0}>
            <AppText>{look.label}</AppText>
            {hint ? (
              <AppText id={hintId} variant="small" muted>
                {hint}
              </AppText>
            ) : null}
          </Column>
        )}
      </Touchable>
    </FieldFrame>
  );
}

export const CheckboxField = bindable<boolean, FieldLook>((props) => (
  <ToggleRow
    {...props}
    role="checkbox"
    mark={
      <Icon
        name={props.value ? "checkbox-marked" : "checkbox-blank-outline"}
        size={26}
        tone={props.error ? "error" : props.value ? "info" : "neutral"}
      />
    }
  />
));

export const SwitchField = bindable<boolean, FieldLook>((props) => (
  <ToggleRow
    {...props}
    role="switch"
    mark={
      <View style={[styles.track, props.value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    }
  />
));

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: 12, minWidth: 48, paddingVertical: 6 },
  reversed: { flexDirection: "row-reverse" },
  disabled: { opacity: 0.45 },
  track: { backgroundColor: colors.outline, borderRadius: radii.round, padding: 3, width: 48 },
  on: { alignItems: "flex-end", backgroundColor: colors.action },
  thumb: { backgroundColor: colors.card, borderRadius: radii.round, height: 22, width: 22 },
});

import type { FieldValues } from "react-hook-form";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, spacing } from "../../constants/theme";
import { useHasLargeText } from "../../hooks";
import type { Option } from "../../types/ui";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";
import Touchable from "../basics/Touchable";
import Bound, { type Binding } from "./Bound";
import FieldFrame, { type FieldLook } from "./FieldFrame";
import { ToggleRow } from "./ToggleFields";

interface Look<Value> extends FieldLook {
  options: readonly Option<Value>[];
}

interface SegmentProps {
  role: "radio" | "checkbox";
  option: Option<unknown>;
  chosen: boolean;
  disabled?: boolean;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

function Segment({ option, chosen, style, ...control }: SegmentProps) {
  return (
    <Touchable
      {...control}
      aria-checked={chosen}
      hoverColor={chosen ? undefined : colors.hover}
      style={[
        sharedStyles.centred,
        styles.segment,
        style,
        chosen && styles.chosen,
        control.disabled && styles.disabled,
      ]}
    >
      {option.icon && (
        <Icon name={option.icon} size={18} color={chosen ? colors.onFill : colors.muted} />
      )}
      <AppText variant="small" bold centred onFill={chosen} style={sharedStyles.shrink}>
        {option.label}
      </AppText>
    </Touchable>
  );
}

/** One of two to four short options, side by side. With large text they come apart, and wrap. */
export function SegmentedField<const Value, Form extends FieldValues, Sent>(
  props: Look<Value> & Binding<Value, Form, Sent>,
) {
  const { options, label, disabled } = props;
  const wraps = useHasLargeText();
  return (
    <Bound<Value, Form, Sent> binding={props}>
      {({ value, onChange, error }) => (
        <FieldFrame {...props} error={error}>
          <View role="radiogroup" aria-label={label} style={wraps ? styles.chips : styles.segments}>
            {options.map((option, index) => (
              <Segment
                key={option.label}
                role="radio"
                option={option}
                chosen={option.value === value}
                disabled={disabled}
                onPress={() => onChange(option.value)}
                style={
                  wraps
                    ? [styles.apart, styles.grows]
                    : [
                        styles.joined,
                        index === 0 && styles.first,
                        index === options.length - 1 && styles.last,
                      ]
                }
              />
            ))}
          </View>
        </FieldFrame>
      )}
    </Bound>
  );
}

/** One of several options, each on its own line. */
export function RadioField<const Value, Form extends FieldValues, Sent>(
  props: Look<Value> & Binding<Value, Form, Sent>,
) {
  return (
    <Bound<Value, Form, Sent> binding={props}>
      {({ value, onChange, error }) => (
        <FieldFrame {...props} error={error}>
          <View role="radiogroup" aria-label={props.label}>
            {props.options.map((option, index) => {
              const chosen = option.value === value;
              return (
                <ToggleRow
                  key={index}
                  role="radio"
                  label={option.label}
                  hint={option.hint}
                  disabled={props.disabled}
                  value={chosen}
                  onChange={() => onChange(option.value)}
                  mark={
                    <Icon
                      name={chosen ? "radiobox-marked" : "radiobox-blank"}
                      size={26}
                      tone={chosen ? "info" : "neutral"}
                    />
                  }
                />
              );
            })}
          </View>
        </FieldFrame>
      )}
    </Bound>
  );
}

/** Any number of some short options, such as weekdays. Choosing one moves no other. */
export function ChipsField<const Value, Form extends FieldValues, Sent>(
  props: Look<Value> & Binding<Value[], Form, Sent>,
) {
  return (
    <Bound<Value[], Form, Sent> binding={props}>
      {({ value, onChange, error }) => (
        <FieldFrame {...props} error={error}>
          <View role="group" aria-label={props.label} style={styles.chips}>
            {props.options.map((option, index) => {
              const others = (value ?? []).filter((each) => each !== option.value);
              const selected = value?.includes(option.value) ?? false;
              return (
                <Segment
                  key={index}
                  role="checkbox"
                  option={option}
                  chosen={selected}
                  disabled={props.disabled}
                  onPress={() => onChange(selected ? others : [...others, option.value])}
                  style={styles.apart}
                />
              );
            })}
          </View>
        </FieldFrame>
      )}
    </Bound>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: "row" },
  segment: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: 1,
    flexDirection: "row",
    gap: 6,
    paddingVertical: 2,
  },
  joined: { borderLeftWidth: 0, flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
  apart: {
    borderRadius: radii.control,
    maxWidth: "100%",
    minWidth: 52,
    paddingHorizontal: spacing.sm,
  },
  grows: { flexGrow: 1 },
  first: {
    borderBottomLeftRadius: radii.control,
    borderLeftWidth: 1,
    borderTopLeftRadius: radii.control,
  },
  last: { borderBottomRightRadius: radii.control, borderTopRightRadius: radii.control },
  chosen: { backgroundColor: colors.action, borderColor: colors.action },
  disabled: { opacity: 0.45 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});

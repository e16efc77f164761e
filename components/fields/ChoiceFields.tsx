import type { FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, radii } from "../../constants/theme";
import type { Option } from "../../types/ui";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";
import Touchable from "../basics/Touchable";
import Bound, { type Binding } from "./Bound";
import Chip from "./Chip";
import FieldFrame, { type FieldLook } from "./FieldFrame";
import { ToggleRow } from "./ToggleFields";

interface Look<Value> extends FieldLook {
  options: readonly Option<Value>[];
}

/** One of two to four short options, side by side. */
export function SegmentedField<const Value, Form extends FieldValues, Sent>(
  props: Look<Value> & Binding<Value, Form, Sent>,
) {
  const { options, label, disabled } = props;
  return (
    <Bound<Value, Form, Sent> binding={props}>
      {({ value, onChange, error }) => (
        <FieldFrame {...props} error={error}>
          <View
            role="radiogroup"
            aria-label={label}
            style={[styles.segments, disabled && styles.disabled]}
          >
            {options.map((option, index) => {
              const chosen = option.value === value;
              return (
                <Touchable
                  key={option.label}
                  role="radio"
                  aria-checked={chosen}
                  disabled={disabled}
                  onPress={() => onChange(option.value)}
                  hoverColor={chosen ? undefined : colors.hover}
                  style={[
                    sharedStyles.centred,
                    styles.segment,
                    index === 0 && styles.first,
                    index === options.length - 1 && styles.last,
                    chosen && styles.chosen,
                  ]}
                >
                  {option.icon && (
                    <Icon
                      name={option.icon}
                      size={18}
                      color={chosen ? colors.onFill : colors.muted}
                    />
                  )}
                  <AppText variant="small" bold centred onFill={chosen} style={sharedStyles.shrink}>
                    {option.label}
                  </AppText>
                </Touchable>
              );
            })}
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

/** Any number of the options. */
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
                <Chip
                  key={index}
                  label={option.label}
                  icon={option.icon}
                  disabled={props.disabled}
                  selected={selected}
                  onPress={() => onChange(selected ? others : [...others, option.value])}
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
    borderLeftWidth: 0,
    borderWidth: 1,
    flexDirection: "row",
    flexGrow: 1,
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 12,
  },
  first: {
    borderBottomLeftRadius: radii.control,
    borderLeftWidth: 1,
    borderTopLeftRadius: radii.control,
  },
  last: { borderBottomRightRadius: radii.control, borderTopRightRadius: radii.control },
  chosen: { backgroundColor: colors.action, borderColor: colors.action },
  disabled: { opacity: 0.45 },
  chips: { columnGap: 8, flexDirection: "row", flexWrap: "wrap" },
});

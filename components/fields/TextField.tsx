import { useLayoutEffect, useState, type ReactNode, type RefObject } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, sizes } from "../../constants/theme";
import type { IconName } from "../../types/ui";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";
import { bindable, type FieldState } from "./Bound";
import FieldFrame, { boxStyleOf, type FieldLook } from "./FieldFrame";

export interface TextLook
  extends
    FieldLook,
    Omit<TextInputProps, "style" | "value" | "onChange" | "onChangeText" | "onBlur"> {
  icon?: IconName;
  /** Such as "km". */
  unit?: string;
  /** An `IconButton` at the end of the box. */
  trailing?: ReactNode;
  inputRef?: RefObject<TextInput | null>;
}

export function TextBox(props: TextLook & FieldState<string>) {
  const { label, hideLabel, optional, hint, error, disabled, style, ...rest } = props;
  const { value, onChange, onFocus, onBlur, attach, inputRef, icon, unit, trailing, ...input } =
    rest;
  const [focused, setFocused] = useState(false);
  // Through a dialog's portal the new value comes one drawing late. Meanwhile a phone would put the
  // old text back, and lose the cursor's place.
  const [justTyped, setJustTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useLayoutEffect(() => setJustTyped(undefined), [justTyped]);

  return (
    <FieldFrame {...{ label, hideLabel, optional, hint, error, style }}>
      <View
        style={[
          boxStyleOf(props),
          styles.box,
          Boolean(trailing) && styles.flush,
          focused && [styles.focused, !error && styles.active],
        ]}
      >
        {icon && <Icon name={icon} size={20} tone="neutral" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          readOnly={disabled}
          {...input}
          ref={(node) => {
            attach?.(node);
            if (inputRef) inputRef.current = node;
          }}
          value={justTyped ?? value ?? ""}
          onChangeText={(text) => {
            setJustTyped(text);
            onChange(text);
          }}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[sharedStyles.inputText, styles.input, input.multiline && styles.lines]}
        />
        {unit ? (
          <AppText variant="small" muted>
            {unit}
          </AppText>
        ) : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
}

export default bindable<string, TextLook>(TextBox);

const styles = StyleSheet.create({
  box: { alignItems: "center", flexDirection: "row", gap: 8 },
  flush: { paddingRight: 0 },
  focused: { outlineStyle: "solid", outlineWidth: 1 },
  active: { borderColor: colors.action, outlineColor: colors.action },
  // The margins let a full-height input overlap the box's border.
  input: {
    flex: 1,
    marginVertical: -1,
    minHeight: sizes.control,
    minWidth: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    padding: 0,
  },
  trailing: { marginVertical: -1 },
  lines: { minHeight: 2 * sizes.control, paddingVertical: 12, textAlignVertical: "top" },
});

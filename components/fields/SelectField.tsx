import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { Platform, StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, sizes } from "../../constants/theme";
import { useTexts } from "../../hooks";
import type { Option } from "../../types/ui";
import Icon from "../basics/Icon";
import { Dialog } from "../overlays/Dialog";
import Bound, { type Binding, type FieldState } from "./Bound";
import FieldFrame, { boxStyleOf, type FieldLook } from "./FieldFrame";
import PickerField from "./PickerField";

const inBrowser = Platform.OS === "web";
const BROWSER_LOOK: object = {
  appearance: "none",
  fontFamily: "System",
  paddingLeft: 12,
  paddingRight: 36,
  textOverflow: "ellipsis",
};

interface Look<Value> extends FieldLook {
  options: readonly Option<Value>[];
  /** Shown while the value is none of the options. */
  placeholder?: string;
}

function Select<Value>({
  options,
  placeholder,
  value,
  onChange,
  ...look
}: Look<Value> & FieldState<Value>) {
  const t = useTexts("common");
  const [open, setOpen] = useState(false);
  const index = options.findIndex((option) => (option.value ?? null) === (value ?? null));

  const picker = (
    <Picker
      accessibilityLabel={look.label}
      prompt={look.label}
      enabled={!look.disabled}
      selectedValue={String(index)}
      onValueChange={(chosen) => Number(chosen) >= 0 && onChange(options[Number(chosen)].value)}
      itemStyle={sharedStyles.inputText}
      style={[
        sharedStyles.inputText,
        styles.picker,
        options[index]?.value === undefined && styles.unset,
        inBrowser && BROWSER_LOOK,
      ]}
    >
      {index < 0 && <Picker.Item value="-1" label={placeholder ?? t("choose")} />}
      {options.map(({ label }, place) => (
        <Picker.Item key={place} value={String(place)} label={label} />
      ))}
    </Picker>
  );

  // The iOS picker is a tall wheel, so it opens on demand.
  if (Platform.OS === "ios") {
    const close = () => setOpen(false);
    return (
      <PickerField
        {...look}
        text={options[index]?.label}
        placeholder={placeholder}
        onPress={() => setOpen(true)}
      >
        <Dialog
          visible={open}
          title={look.label}
          onClose={close}
          action={{ label: t("done"), onPress: close }}
          secondAction={false}
        >
          {picker}
        </Dialog>
      </PickerField>
    );
  }
  return (
    <FieldFrame {...look}>
      <View style={[boxStyleOf(look), styles.box]}>
        {picker}
        {inBrowser && (
          <View style={styles.arrow}>
            <Icon name="chevron-down" size={20} tone="neutral" />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

export default function SelectField<const Value, Form extends FieldValues, Sent>(
  props: Look<Value> & Binding<Value, Form, Sent>,
) {
  return (
    <Bound<Value, Form, Sent> binding={props}>
      {(field) => <Select<Value> {...props} {...field} />}
    </Bound>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center", paddingHorizontal: 0 },
  arrow: { pointerEvents: "none", position: "absolute", right: 12 },
  picker: {
    backgroundColor: "transparent",
    borderWidth: 0,
    marginVertical: -1,
    minHeight: sizes.control,
  },
  unset: { color: colors.muted },
});

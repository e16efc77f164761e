import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { useTexts } from "../../hooks";
import type { IconName } from "../../types/ui";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";
import IconButton from "../basics/IconButton";
import Touchable from "../basics/Touchable";
import FieldFrame, { boxStyleOf, type FieldLook } from "./FieldFrame";

interface Props extends FieldLook, PropsWithChildren {
  text?: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
  onClear?(): void;
}

/** Looks like a field, and opens a dialog in which its value is chosen. */
export default function PickerField({
  text,
  placeholder,
  icon = "chevron-down",
  onPress,
  onClear,
  children,
  ...look
}: Props) {
  const t = useTexts("common");
  const shown = text || (placeholder ?? t("choose"));
  const clearable = onClear && Boolean(text) && !look.disabled;
  return (
    <FieldFrame {...look}>
      <View style={[boxStyleOf(look), styles.box]}>
        <View style={styles.controls}>
          <Touchable
            label={`${look.label}: ${shown}`}
            disabled={look.disabled}
            onPress={onPress}
            style={[sharedStyles.row, styles.value, clearable && styles.flush]}
          >
            <AppText muted={!text} numberOfLines={1} style={sharedStyles.fill}>
              {shown}
            </AppText>
            {!clearable && <Icon name={icon} size={20} tone="neutral" />}
          </Touchable>
          {clearable && (
            <IconButton
              icon="close"
              tone="neutral"
              label={t("clearField", { label: look.label })}
              onPress={onClear}
            />
          )}
        </View>
      </View>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0 },
  controls: { flexDirection: "row", marginVertical: -1 },
  value: { flex: 1, gap: 4, paddingHorizontal: 12 },
  flush: { paddingRight: 0 },
});

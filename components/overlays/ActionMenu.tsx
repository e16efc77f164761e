import { useCallback, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Menu } from "react-native-paper";
import { sharedStyles } from "../../constants/styles";
import { colors, shadows, sizes, spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import type { Action, Actions, IconName } from "../../types/ui";
import { offered } from "../../utils/actions";
import Icon from "../basics/Icon";
import IconButton from "../basics/IconButton";
import Layer from "./Layer";
import { useIsInFront } from "./Overlay";

interface Props {
  label: string;
  actions: Actions | undefined;
  icon?: IconName;
  busy?: boolean;
}

/** Paper moves the focus whenever an animation ends, wherever it has gone meanwhile. */
const AT_ONCE = { animation: { scale: 0 } };

/** Paper lays a menu over its anchor, so that is only the button's top edge. */
const EDGE = <View style={{ height: 1 }} />;

function OpenMenu({ label, entries, close }: { label: string; entries: Action[]; close(): void }) {
  const t = useTexts("common");
  const { width, height } = useWindowDimensions();
  // Paper also dismisses when the window changes, as a phone's browser does on losing its keyboard.
  const closeOnPress = useCallback((press?: unknown) => press && close(), [close]);
  if (!useIsInFront()) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Menu
        key={`${width} ${height}`}
        visible
        anchor={EDGE}
        mode="flat"
        theme={AT_ONCE}
        // The app is drawn edge to edge, so the anchor's place already counts the status bar.
        statusBarHeight={0}
        overlayAccessibilityLabel={t("close")}
        onDismiss={closeOnPress}
        style={[styles.clearOfButton, { maxWidth: width - 2 * spacing.sm }]}
        contentStyle={[sharedStyles.card, styles.menu]}
      >
        <Layer role="menu" label={label} onClose={close}>
          {entries.map(({ label: title, icon, danger, ...action }) => (
            <Menu.Item
              key={title}
              title={title}
              leadingIcon={
                icon && (() => <Icon name={icon} size={20} tone={danger ? "error" : "neutral"} />)
              }
              disabled={action.disabled || action.busy}
              style={[styles.entry, styles.anyWidth]}
              containerStyle={sharedStyles.centred}
              contentStyle={[styles.title, styles.anyWidth]}
              titleStyle={danger && styles.danger}
              onPress={() => {
                close();
                action.onPress();
              }}
            />
          ))}
        </Layer>
      </Menu>
    </View>
  );
}

export default function ActionMenu({ label, actions, icon = "dots-vertical", busy }: Props) {
  const [open, setOpen] = useState(false);
  const close = useCallback(() => setOpen(false), []);
  const entries = offered(actions);
  if (entries.length === 0) return null;
  // Paper's menu is mounted only while open, since a closed one takes the focus to its anchor.
  return (
    <View>
      <IconButton label={label} icon={icon} busy={busy} onPress={() => setOpen(true)} />
      {open && <OpenMenu {...{ label, entries, close }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  clearOfButton: { paddingBottom: 1, paddingTop: sizes.control },
  menu: { boxShadow: shadows.floating, minWidth: 240, paddingVertical: spacing.xs },
  entry: { outlineOffset: -2, paddingHorizontal: spacing.md },
  // Paper cuts a title off at one line, so the menu is as wide as its longest.
  anyWidth: { maxWidth: "100%" },
  title: { flexGrow: 1, flexShrink: 1 },
  danger: { color: colors.error },
});

import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from "react-native";
import { Menu } from "react-native-paper";
import { sharedStyles } from "../../constants/styles";
import { colors, shadows, sizes, spacing } from "../../constants/theme";
import type { Actions, IconName } from "../../types/ui";
import { offered } from "../../utils/actions";
import Icon from "../basics/Icon";
import IconButton from "../basics/IconButton";
import Overlay from "./Overlay";

interface Props {
  label: string;
  actions: Actions | undefined;
  icon?: IconName;
  busy?: boolean;
}

export default function ActionMenu({ label, actions, icon = "dots-vertical", busy }: Props) {
  const window = useWindowDimensions();
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const [at, setAt] = useState<LayoutRectangle>();
  const [width, setWidth] = useState(0);
  const entries = offered(actions);
  if (entries.length === 0) return null;

  function show() {
    setAt(undefined);
    setWidth(0);
    anchor.current?.measure((_x, _y, across, height, x, y) =>
      setAt({ x, y, width: across, height }),
    );
    setOpen(true);
  }

  const tall = entries.length * sizes.control + 2 * (spacing.xs + sharedStyles.card.borderWidth);
  const lowest = window.height - tall - 2 * spacing.lg;
  const place = at &&
    width > 0 && {
      left: Math.max(spacing.sm, at.x + at.width - width),
      maxWidth: window.width - 2 * spacing.sm,
      top: Math.max(spacing.sm, at.y + at.height > lowest ? at.y - tall : at.y + at.height),
    };

  return (
    <View ref={anchor} collapsable={false}>
      <IconButton label={label} icon={icon} busy={busy} onPress={show} />
      {open && (
        <Overlay label={label} onClose={() => setOpen(false)}>
          <View
            role="menu"
            style={[sharedStyles.card, styles.menu, place || styles.unplaced]}
            onLayout={({ nativeEvent }) => width || setWidth(nativeEvent.layout.width)}
          >
            {entries.map(({ label: title, icon: mark, danger, ...action }) => (
              <Menu.Item
                key={title}
                title={title}
                leadingIcon={
                  mark && (() => <Icon name={mark} size={20} tone={danger ? "error" : "neutral"} />)
                }
                disabled={action.disabled || action.busy}
                style={[styles.entry, styles.anyWidth]}
                containerStyle={sharedStyles.centred}
                contentStyle={[styles.title, styles.anyWidth]}
                titleStyle={danger && styles.danger}
                onPress={() => {
                  setOpen(false);
                  action.onPress();
                }}
              />
            ))}
          </View>
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    boxShadow: shadows.floating,
    paddingVertical: spacing.xs,
    position: "absolute",
    minWidth: 240,
  },
  unplaced: { opacity: 0 },
  entry: { outlineOffset: -2, paddingHorizontal: spacing.md },
  // Paper cuts a title off at one line, so the menu is as wide as its longest.
  anyWidth: { maxWidth: "100%" },
  title: { flexGrow: 1, flexShrink: 1 },
  danger: { color: colors.error },
});

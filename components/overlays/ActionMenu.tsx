import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, shadows, sizes, spacing } from "../../constants/theme";
import type { Actions, IconName } from "../../types/ui";
import { offered } from "../../utils/actions";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";
import IconButton from "../basics/IconButton";
import Touchable from "../basics/Touchable";
import Overlay from "./Overlay";

const WIDTH = 260;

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
  const entries = offered(actions);
  if (entries.length === 0) return null;

  function show() {
    setAt(undefined);
    anchor.current?.measure((_x, _y, width, height, x, y) => setAt({ x, y, width, height }));
    setOpen(true);
  }

  const tall = entries.length * sizes.control + 2 * (spacing.xs + sharedStyles.card.borderWidth);
  const lowest = window.height - tall - 2 * spacing.lg;
  const place = at && {
    left: Math.max(spacing.sm, at.x + at.width - WIDTH),
    top: Math.max(spacing.sm, at.y + at.height > lowest ? at.y - tall : at.y + at.height),
  };

  return (
    <View ref={anchor} collapsable={false}>
      <IconButton label={label} icon={icon} busy={busy} onPress={show} />
      {open && (
        <Overlay label={label} onClose={() => setOpen(false)}>
          <View role="menu" style={[sharedStyles.card, styles.menu, place ?? styles.unplaced]}>
            {entries.map((action) => (
              <Touchable
                key={action.label}
                role="menuitem"
                disabled={action.disabled || action.busy}
                hoverColor={colors.hover}
                style={[sharedStyles.row, styles.entry, action.disabled && styles.disabled]}
                onPress={() => {
                  setOpen(false);
                  action.onPress();
                }}
              >
                {action.icon && (
                  <Icon name={action.icon} size={20} tone={action.danger ? "error" : "neutral"} />
                )}
                <AppText
                  variant="small"
                  tone={action.danger ? "error" : undefined}
                  style={sharedStyles.fill}
                >
                  {action.label}
                </AppText>
              </Touchable>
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
    width: WIDTH,
  },
  unplaced: { opacity: 0 },
  entry: { outlineOffset: -2, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.45 },
});

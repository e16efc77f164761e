import { StyleSheet, type StyleProp, type TextStyle } from "react-native";
import { Badge } from "react-native-paper";
import { colors, fontSizes } from "../../constants/theme";

const SIZE = 18;

/** A number on the corner of its parent. Nothing for zero. */
export default function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<TextStyle>;
}) {
  if (count === 0) return null;
  return (
    <Badge aria-hidden allowFontScaling={false} size={SIZE} style={[styles.badge, style]}>
      {count > 99 ? "99+" : count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: {
    backgroundColor: colors.warning,
    color: colors.onFill,
    fontSize: fontSizes.caption,
    fontWeight: "600",
    lineHeight: SIZE,
    position: "absolute",
    right: 1,
    top: 2,
  },
});

import { StyleSheet, View, type ViewProps } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that is left. */
  fill?: boolean;
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Between wrapped lines, where that differs from `gap`. */
  lineGap?: number;
  /** Pushes its children apart. */
  spread?: boolean;
  top?: boolean;
}

export function Row({
  gap = spacing.sm,
  lineGap = gap,
  fill,
  wrap,
  spread,
  top,
  style,
  ...view
}: RowProps) {
  return (
    <View
      {...view}
      style={[
        sharedStyles.row,
        { columnGap: gap, rowGap: lineGap },
        fill && sharedStyles.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        style,
      ]}
    />
  );
}

export function Column({ gap = spacing.md, fill, style, ...view }: Props) {
  return <View {...view} style={[{ gap }, fill && sharedStyles.fill, style]} />;
}

const styles = StyleSheet.create({
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  top: { alignItems: "flex-start" },
});

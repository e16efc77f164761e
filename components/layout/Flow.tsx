import { StyleSheet, View, type ViewProps } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useTextScale } from "../../hooks";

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

/** The words of a `<Row wrap>`. What would leave them under `least` px of plain text goes below. */
export function Words({ least = 120, gap = 2, style, ...view }: Props & { least?: number }) {
  const flexBasis = least * useTextScale();
  return <View {...view} style={[styles.words, { flexBasis, gap }, style]} />;
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1 },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  top: { alignItems: "flex-start" },
});

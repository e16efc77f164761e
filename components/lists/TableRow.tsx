import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, sizes, spacing, tones } from "../../constants/theme";
import { useTextScale } from "../../hooks";
import AppText from "../basics/AppText";
import Touchable from "../basics/Touchable";

export interface TableColumn<Item> {
  title: string;
  /** Text is styled for you, and the first column's is bold. */
  render(item: Item): ReactNode;
  /** Its share of the room that fixed columns leave. By default 1. */
  flex?: number;
  width?: number;
  /** Aligned to the right, for numbers. */
  end?: boolean;
  /** It holds buttons, so it lies outside the row's own. Put it last and give it a `width`. */
  controls?: boolean;
}

const cellStyle = ({ flex = 1, width, end }: TableColumn<never>, textScale: number) => [
  width ? { width: width * textScale } : { flex },
  end && styles.end,
];

function Cells<Item>({
  columns,
  draw,
  onPress,
}: {
  columns: TableColumn<Item>[];
  draw(column: TableColumn<Item>): ReactNode;
  onPress?(): void;
}) {
  const textScale = useTextScale();
  const cells = (controls: boolean) =>
    columns.map(
      (column, index) =>
        Boolean(column.controls) === controls && (
          <View key={index} style={[cellStyle(column, textScale), controls && styles.controls]}>
            {draw(column)}
          </View>
        ),
    );
  return (
    <>
      {onPress ? (
        <Touchable onPress={onPress} hoverColor={colors.hover} style={styles.cells}>
          {cells(false)}
        </Touchable>
      ) : (
        <View style={styles.cells}>{cells(false)}</View>
      )}
      {cells(true)}
    </>
  );
}

export function TableHead<Item>({ columns }: { columns: TableColumn<Item>[] }) {
  return (
    <View style={[sharedStyles.card, styles.head]}>
      <Cells
        columns={columns}
        draw={({ title }) => (
          <AppText variant="caption" bold muted numberOfLines={2}>
            {title}
          </AppText>
        )}
      />
    </View>
  );
}

interface RowProps<Item> {
  columns: TableColumn<Item>[];
  item: Item;
  last: boolean;
  onPress?(item: Item): void;
}

export default function TableRow<Item>({ columns, item, last, onPress }: RowProps<Item>) {
  function draw(column: TableColumn<Item>) {
    const content = column.render(item);
    if (typeof content !== "string" && typeof content !== "number") return content;
    return (
      <AppText variant="small" bold={column === columns[0]} numberOfLines={2}>
        {content}
      </AppText>
    );
  }
  return (
    <View style={[styles.row, last && styles.last]}>
      <Cells columns={columns} draw={draw} onPress={onPress && (() => onPress(item))} />
    </View>
  );
}

/** A short table inside a scrolling page. A long one is a `DataList`. */
export function Table<Item>({
  columns,
  items,
  onPressItem,
}: {
  columns: TableColumn<Item>[];
  items: readonly Item[];
  onPressItem?(item: Item): void;
}) {
  return (
    <View>
      <TableHead columns={columns} />
      {items.map((item, index) => (
        <TableRow
          key={index}
          columns={columns}
          item={item}
          last={index === items.length - 1}
          onPress={onPressItem}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    backgroundColor: tones.neutral.tint,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    flexDirection: "row",
    minHeight: 40,
  },
  row: {
    backgroundColor: colors.card,
    borderBottomColor: colors.faintLine,
    borderColor: colors.line,
    borderTopWidth: 0,
    borderWidth: 1,
    flexDirection: "row",
    minHeight: sizes.bar,
    overflow: "hidden",
  },
  last: {
    borderBottomColor: colors.line,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  cells: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: spacing.md,
    outlineOffset: -2,
    paddingHorizontal: spacing.md,
    paddingVertical: 8,
  },
  controls: { justifyContent: "center", marginRight: spacing.xs },
  end: { alignItems: "flex-end" },
});

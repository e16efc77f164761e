import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useHasLargeText, useIsWide } from "../../hooks";
import EmptyState, { NoMatches, type EmptyStateProps } from "../feedback/EmptyState";
import { Awaited, StaleNote, type QueryState } from "../feedback/QueryView";
import { SCROLL_HABITS } from "../frame/ScrollArea";
import { usePullToRefresh } from "../frame/usePullToRefresh";
import { Column } from "../layout/Flow";
import TableRow, { TableHead, type TableColumn } from "./TableRow";

export interface DataListProps<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  /** One item on a phone, and at a desk too when there are no `columns`. */
  renderCard(item: Item, index: number): ReactElement;
  columns?: TableColumn<Item>[];
  /** A press on a table row. A card has its own `onPress`. */
  onPressItem?(item: Item): void;
  /** Where the items come from, for the loading and failed states and pull to refresh. */
  query?: QueryState<unknown>;
  empty?: EmptyStateProps;
  /** A search or filter is on, so an empty list means "Nothing found". */
  filtered?: boolean;
  /** Stay above the list, unless large text would leave it no room. */
  controls?: ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh?(): unknown;
  onEndReached?(): void;
}

/** A virtualised list: cards on a phone, a table at a desk. Its `Screen` has `scroll={false}`. */
export default function DataList<Item>(props: DataListProps<Item>) {
  const { items, keyOf, renderCard, onPressItem, query, empty, filtered, header, footer } = props;
  const columns = useIsWide() && items.length > 0 ? props.columns : undefined;
  const pinned = !useHasLargeText();

  function placeholder() {
    if (query && query.data === undefined) return <Awaited query={query} />;
    return filtered ? <NoMatches /> : empty && <EmptyState {...empty} />;
  }

  return (
    <>
      {pinned && props.controls}
      <FlatList
        {...SCROLL_HABITS}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) =>
          columns ? (
            <TableRow
              columns={columns}
              item={item}
              last={index === items.length - 1}
              onPress={onPressItem}
            />
          ) : (
            <View style={index > 0 && styles.nextCard}>{renderCard(item, index)}</View>
          )
        }
        ListHeaderComponent={
          <Column>
            {!pinned && props.controls}
            {header}
            {query && <StaleNote query={query} />}
            {columns ? <TableHead columns={columns} /> : <View />}
          </Column>
        }
        stickyHeaderIndices={columns && pinned && !header ? [0] : undefined}
        ListEmptyComponent={placeholder()}
        ListFooterComponent={footer ? <Column style={styles.footer}>{footer}</Column> : null}
        refreshControl={usePullToRefresh(props.onRefresh ?? query?.refetch)}
        onEndReached={props.onEndReached}
        initialNumToRender={14}
        windowSize={7}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The scroll bar lies in the screen's margin, clear of the cards.
  list: { flex: 1, marginHorizontal: -spacing.sm, outlineOffset: -2 },
  content: { flexGrow: 1, paddingBottom: spacing.lg, paddingHorizontal: spacing.sm },
  nextCard: { paddingTop: spacing.sm },
  footer: { paddingTop: spacing.md },
});

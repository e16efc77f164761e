import type { LastSeen, ObservedValue } from "@shelftrail/domain/api/observations";
import type { ListedProduct } from "@shelftrail/domain/api/products";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { createContext, memo, use, useMemo, type ComponentProps } from "react";
import { FlatList, StyleSheet } from "react-native";
import { AppText, EmptyState, NoMatches } from "../../../components";
import { SCROLL_HABITS } from "../../../components/frame/ScrollArea";
import { sharedStyles } from "../../../constants/styles";
import { spacing, tones } from "../../../constants/theme";
import { useTexts } from "../../../hooks";
import ProductRow, { type Audit } from "./ProductRow";

/** A category's name, or a product. */
type Line = string | ListedProduct;

const keyOf = (line: Line) => (typeof line === "string" ? line : line.id);

/** What has been seen, by product id. It goes past the list, which a tap then need not draw again. */
export const ObservedContext = createContext<ReadonlyMap<string, ObservedValue>>(new Map());

const ObservedRow = (props: Omit<ComponentProps<typeof ProductRow>, "value">) => (
  <ProductRow {...props} value={use(ObservedContext).get(props.product.id)} />
);

interface Props {
  products: readonly ListedProduct[];
  lastSeen: ReadonlyMap<string, LastSeen> | undefined;
  audit: Audit;
  searched: boolean;
}

/** Products under their categories. Only those near the screen are drawn. */
function ProductList({ products, lastSeen, audit, searched }: Props) {
  const t = useTexts("field");
  const lines = useMemo(() => {
    if (products.every(({ category }) => !category)) return products;
    const groups = groupBy(products, ({ category }) => category || t("products.noCategory"));
    return [...groups].flatMap(([category, group]): Line[] => [category, ...group]);
  }, [products, t]);

  return (
    <FlatList<Line>
      {...SCROLL_HABITS}
      data={lines}
      keyExtractor={keyOf}
      renderItem={({ item }) =>
        typeof item === "string" ? (
          <AppText variant="caption" bold role="heading" aria-level={2} style={styles.category}>
            {item}
          </AppText>
        ) : (
          <ObservedRow product={item} last={lastSeen?.get(item.id)} audit={audit} />
        )
      }
      ListEmptyComponent={
        searched ? (
          <NoMatches />
        ) : (
          <EmptyState icon="check-all" tone="success" title={t("products.noneLeft")} />
        )
      }
      initialNumToRender={10}
      windowSize={3}
      style={[sharedStyles.card, styles.list]}
      contentContainerStyle={styles.content}
    />
  );
}

export default memo(ProductList);

const styles = StyleSheet.create({
  list: { flex: 1, marginBottom: spacing.sm, marginHorizontal: -spacing.sm, outlineOffset: -2 },
  content: { flexGrow: 1 },
  category: {
    backgroundColor: tones.neutral.tint,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
});

import type { ListedProduct } from "@shelftrail/domain/api/products";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { useMemo, type ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { AppText } from "../../../components";
import { SCROLL_HABITS } from "../../../components/frame/ScrollArea";
import { sharedStyles } from "../../../constants/styles";
import { spacing, tones } from "../../../constants/theme";
import { useTexts } from "../../../hooks";

/** A category's name, or a product. */
type Line = string | ListedProduct;

const keyOf = (line: Line) => (typeof line === "string" ? line : line.id);

interface Props {
  products: readonly ListedProduct[];
  renderProduct(product: ListedProduct): ReactElement;
  empty: ReactElement;
}

/** Products under their categories. Only those near the screen are drawn. */
export default function ProductList({ products, renderProduct, empty }: Props) {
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
          renderProduct(item)
        )
      }
      ListEmptyComponent={empty}
      initialNumToRender={10}
      windowSize={5}
      style={[sharedStyles.card, styles.list]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginBottom: spacing.sm, marginHorizontal: -spacing.sm, outlineOffset: -2 },
  content: { flexGrow: 1 },
  category: {
    backgroundColor: tones.neutral.tint,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
});

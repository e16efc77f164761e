import { getPriceSpreads, type PriceSpread } from "@shelftrail/domain/api/findings";
import { listProducts } from "@shelftrail/domain/api/products";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Column, QueryView, Row, SectionTitle } from "../../components";
import { colors, radii, spacing, tones } from "../../constants/theme";
import { useApiQuery, useTexts } from "../../hooks";
import { useMoney } from "../../hooks/useMoney";
import TwoLines from "../Reports/TwoLines";
import ProductPicker from "./ProductPicker";
import type { Focus } from "./useFindingFilter";

const DOT = 14;

/** A line from the lowest price to the highest, with a dot at the median. */
function Spread({ spread, placeOf }: { spread: PriceSpread; placeOf(cents: number): number }) {
  const t = useTexts("brands");
  const money = useMoney();
  const { productName, competitor, stores: count, lowestCents, medianCents, highestCents } = spread;
  const backgroundColor = tones[competitor ? "waiting" : "info"].fill;
  const about = [competitor && t("products.competitor"), t("common:stores", { count })];
  return (
    <Row wrap gap={spacing.lg} lineGap={2}>
      <View style={styles.name}>
        <TwoLines first={productName} second={about.filter(Boolean).join(" · ")} />
      </View>
      <Row gap={spacing.md} style={styles.plot}>
        <View style={styles.scale}>
          <View
            style={[
              styles.range,
              {
                backgroundColor,
                left: `${placeOf(lowestCents)}%`,
                right: `${100 - placeOf(highestCents)}%`,
              },
            ]}
          />
          <View style={[styles.dot, { backgroundColor, left: `${placeOf(medianCents)}%` }]} />
        </View>
        <View style={styles.figures}>
          <TwoLines
            bold
            first={money.format(medianCents)}
            second={`${money.amount(lowestCents)} – ${money.amount(highestCents)}`}
          />
        </View>
      </Row>
    </Row>
  );
}

function Spreads({ filter, productId }: Pick<Focus, "filter"> & { productId: string }) {
  const t = useTexts("brands");
  const query = useApiQuery(getPriceSpreads, { query: { ...filter, productId } });
  return (
    <QueryView query={query}>
      {({ items, chains }) => {
        if (items.length === 0) return <AppText>{t("findings.noPrices")}</AppText>;
        const lowest = Math.min(...items.map((item) => item.lowestCents));
        const span = Math.max(...items.map((item) => item.highestCents)) - lowest;
        const placeOf = (cents: number) => (span ? (100 * (cents - lowest)) / span : 50);
        const byChain = [...groupBy(chains, ({ chain }) => chain ?? t("noChain"))];
        const overall = byChain.length > 1 ? [[t("findings.allChains"), items] as const] : [];
        return [...overall, ...byChain].map(([title, spreads]) => (
          <Column key={title} gap={spacing.sm} style={styles.group}>
            <AppText variant="small" bold role="heading" aria-level={3}>
              {title}
            </AppText>
            {spreads.map((spread) => (
              <Spread key={spread.productId} spread={spread} placeOf={placeOf} />
            ))}
          </Column>
        ));
      }}
    </QueryView>
  );
}

export default function PriceChart({ filter, productId, onProduct }: Focus) {
  const t = useTexts("brands");
  const listed = useApiQuery(listProducts, { query: { brand: filter.brand } }).data?.items;
  const shown = productId ?? (listed?.find(({ competitor }) => !competitor) ?? listed?.[0])?.id;
  if (!shown) return null;
  return (
    <Card>
      <SectionTitle title={t("findings.prices")} hint={t("findings.pricesHint")} />
      <ProductPicker brand={filter.brand} value={shown} onChange={onProduct} />
      <Spreads filter={filter} productId={shown} />
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { borderColor: colors.faintLine, borderTopWidth: 1, paddingTop: spacing.sm },
  name: { flexBasis: 240, flexGrow: 1, flexShrink: 1 },
  plot: { flexBasis: 260, flexGrow: 4 },
  scale: {
    backgroundColor: colors.faintLine,
    flex: 1,
    height: 2,
    justifyContent: "center",
    marginHorizontal: DOT / 2,
  },
  range: { borderRadius: radii.round, height: 6, position: "absolute" },
  dot: {
    borderColor: colors.card,
    borderRadius: radii.round,
    borderWidth: 2,
    height: DOT + 4,
    marginLeft: -(DOT + 4) / 2,
    position: "absolute",
    width: DOT + 4,
  },
  figures: { width: 116 },
});

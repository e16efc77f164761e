import { findingKind } from "@shelftrail/domain/api/findings";
import { StyleSheet } from "react-native";
import { Column, Row, Screen, ScrollArea, SegmentedField, SelectField } from "../../components";
import ChainSelect from "../../components/ChainSelect";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { useBrands } from "../../hooks/useBrands";
import type { ScreenProps } from "../../types/navigation";
import PeriodFilter from "../Reports/PeriodFilter";
import { useFoldedFilters } from "../Reports/useFoldedFilters";
import FindingList from "./FindingList";
import PriceChart from "./PriceChart";
import ProductFilter from "./ProductFilter";
import ShelfChart from "./ShelfChart";
import { useFindingFilter, type Focus } from "./useFindingFilter";

const VIEWS = [...findingKind.options, "charts"] as const;

export default function FindingsScreen({ navigation, route }: ScreenProps<"FindingsScreen">) {
  const t = useTexts("brands");
  const params = route.params ?? {};
  const view = VIEWS.find((name) => name === params.view) ?? "out_of_stock";
  const focus: Focus = {
    ...useFindingFilter(params),
    onProduct: (productId) => navigation.setParams({ productId }),
  };
  const { filter } = focus;
  const named = useBrands().data?.map(({ name }) => name) ?? [];
  const brands = [...new Set([undefined, ...named, filter.brand])];
  const { showAll, unfoldButton } = useFoldedFilters();

  const filters = (
    <Column gap={spacing.sm}>
      <PeriodFilter from={filter.from} to={filter.to} onChange={navigation.setParams} />
      <Row wrap>
        {brands.length > 1 && (
          <SelectField
            hideLabel
            label={t("brand")}
            options={brands.map((value) => ({ value, label: value ?? t("findings.allBrands") }))}
            value={filter.brand}
            onChange={(brand) => navigation.setParams({ brand, productId: undefined })}
            style={styles.field}
          />
        )}
        {unfoldButton}
        {(showAll || filter.chain) && (
          <ChainSelect
            value={filter.chain}
            onChange={(chain) => navigation.setParams({ chain })}
            style={styles.field}
          />
        )}
        {view !== "charts" && (showAll || focus.productId) && (
          <ProductFilter {...focus} kind={view} />
        )}
      </Row>
    </Column>
  );

  return (
    <Screen title={t("common:sections.findings")} scroll={false}>
      <SegmentedField
        hideLabel
        label={t("show")}
        options={VIEWS.map((value) => ({ value, label: t(`findings.view.${value}`) }))}
        value={view}
        onChange={(chosen) => navigation.setParams({ view: chosen, productId: undefined })}
        style={styles.views}
      />
      {view === "charts" ? (
        <ScrollArea contentContainerStyle={styles.charts}>
          {filters}
          <ShelfChart filter={filter} />
          <PriceChart {...focus} />
        </ScrollArea>
      ) : (
        <FindingList filter={filter} productId={focus.productId} kind={view} header={filters} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { maxWidth: 560 },
  field: { flexBasis: 175, flexGrow: 1, maxWidth: 400 },
  charts: { gap: spacing.md, paddingBottom: spacing.lg },
});

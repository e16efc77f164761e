import { visitStatus } from "@shelftrail/domain/api/visits";
import { StyleSheet } from "react-native";
import { Button, Column, Row, SelectField } from "../../components";
import ChainSelect from "../../components/ChainSelect";
import { spacing } from "../../constants/theme";
import { useIsWide, useTexts } from "../../hooks";
import { useBrands } from "../../hooks/useBrands";
import type { VisitFilterParams } from "../../types/navigation/reports";
import PeriodFilter from "./PeriodFilter";
import PromoterFilter from "./PromoterFilter";
import StoreFilter from "./StoreFilter";
import { useFoldedFilters } from "./useFoldedFilters";
import type { Filtering } from "./useVisitFilter";

interface Props extends Filtering {
  onChange(change: VisitFilterParams): void;
}

const CLEARED: VisitFilterParams = {
  brand: undefined,
  chain: undefined,
  storeId: undefined,
  promoterId: undefined,
  status: undefined,
};

/** On a phone, those that are not in use are folded away, but for the period and the brand. */
export default function FilterBar({ filter, narrowedBy, onChange }: Props) {
  const t = useTexts("reports");
  const wide = useIsWide();
  const { showAll, unfoldButton } = useFoldedFilters();
  const named = useBrands().data?.map(({ name }) => name) ?? [];
  const brands = new Set([undefined, ...named, filter.brand]);
  const clear = narrowedBy > 0 && (
    <Button
      compact
      variant="text"
      icon="filter-variant-remove"
      label={t("filter.clear")}
      onPress={() => onChange(CLEARED)}
    />
  );

  return (
    <Column gap={spacing.sm}>
      <Row top>
        <Column fill gap={spacing.sm}>
          <PeriodFilter from={filter.from} to={filter.to} onChange={onChange} />
        </Column>
        {wide && clear}
      </Row>
      <Row wrap>
        {brands.size > 1 && (
          <SelectField
            hideLabel
            label={t("filter.brand")}
            options={[...brands].map((value) => ({ value, label: value ?? t("filter.allBrands") }))}
            value={filter.brand}
            onChange={(brand) => onChange({ brand })}
            style={styles.field}
          />
        )}
        {unfoldButton}
        {(showAll || filter.chain) && (
          <ChainSelect
            value={filter.chain}
            onChange={(chain) => onChange({ chain })}
            style={styles.field}
          />
        )}
        {(showAll || filter.storeId) && (
          <StoreFilter
            value={filter.storeId}
            onChange={(storeId) => onChange({ storeId })}
            style={styles.field}
          />
        )}
        {(showAll || filter.promoterId) && (
          <PromoterFilter
            value={filter.promoterId}
            onChange={(promoterId) => onChange({ promoterId })}
            style={[styles.field, styles.longer]}
          />
        )}
        {(showAll || filter.status) && (
          <SelectField
            hideLabel
            label={t("filter.status")}
            options={[undefined, ...visitStatus.options].map((value) => ({
              value,
              label: t(value ? `common:visitStatus.${value}` : "filter.allStatuses"),
            }))}
            value={filter.status}
            onChange={(status) => onChange({ status })}
            style={[styles.field, styles.longer]}
          />
        )}
      </Row>
      {!wide && narrowedBy > 1 && clear}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flexBasis: 175, flexGrow: 1 },
  longer: { flexBasis: 210 },
});

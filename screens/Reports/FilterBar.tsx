import { listBrands } from "@shelftrail/domain/api/history";
import { visitStatus } from "@shelftrail/domain/api/visits";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Column, Row, SelectField } from "../../components";
import ChainSelect from "../../components/ChainSelect";
import PromoterField from "../../components/people/PromoterField";
import { spacing } from "../../constants/theme";
import { useApiQuery, useIsWide, useTexts } from "../../hooks";
import type { VisitFilterParams } from "../../types/navigation/reports";
import PeriodFilter from "./PeriodFilter";
import StoreFilter from "./StoreFilter";
import type { Filtering } from "./useVisitFilter";

interface Props extends Filtering {
  onChange(change: VisitFilterParams): void;
}

/** On a phone, all but the period and the brand are folded away until one of them is used. */
export default function FilterBar({ filter, narrowedBy, onChange }: Props) {
  const t = useTexts("reports");
  const wide = useIsWide();
  const [unfolded, setUnfolded] = useState(false);
  const brands = new Set([undefined, ...(useApiQuery(listBrands).data?.items ?? []), filter.brand]);
  const showAll = wide || unfolded || narrowedBy > (filter.brand ? 1 : 0);

  return (
    <Column gap={spacing.sm}>
      <PeriodFilter from={filter.from} to={filter.to} onChange={onChange} />
      <Row wrap>
        <SelectField
          hideLabel
          label={t("filter.brand")}
          options={[...brands].map((value) => ({ value, label: value ?? t("filter.allBrands") }))}
          value={filter.brand}
          onChange={(brand) => onChange({ brand })}
          style={styles.field}
        />
        {showAll ? (
          <>
            <ChainSelect
              value={filter.chain}
              onChange={(chain) => onChange({ chain })}
              style={styles.field}
            />
            <StoreFilter
              value={filter.storeId}
              onChange={(storeId) => onChange({ storeId })}
              style={styles.field}
            />
            <PromoterField
              hideLabel
              withInactive
              label={t("filter.promoter")}
              placeholder={t("filter.allPromoters")}
              value={filter.promoterId}
              onChange={(promoterId) => onChange({ promoterId })}
              onClear={() => onChange({ promoterId: undefined })}
              style={[styles.field, styles.longer]}
            />
            <SelectField
              hideLabel
              label={t("filter.status")}
              options={[undefined, ...visitStatus.options].map((value) => ({
                value,
                label: t(value ? `common:visitStatus.${value}` : "filter.allStatuses"),
              }))}
              value={filter.status}
              onChange={(status) => onChange({ status })}
              style={styles.field}
            />
          </>
        ) : (
          <Button
            compact
            variant="outlined"
            icon="filter-variant"
            label={t("filter.more")}
            onPress={() => setUnfolded(true)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flexBasis: 175, flexGrow: 1 },
  longer: { flexBasis: 215 },
});

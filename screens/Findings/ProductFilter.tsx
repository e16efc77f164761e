import { countFindings, type FindingKind } from "@shelftrail/domain/api/findings";
import { StyleSheet } from "react-native";
import { SelectField } from "../../components";
import { useApiQuery, useTexts } from "../../hooks";
import type { Focus } from "./useFindingFilter";

/** The products that have findings of a kind, those in most stores first. */
export default function ProductFilter({
  filter,
  productId,
  onProduct,
  kind,
}: Focus & { kind: FindingKind }) {
  const t = useTexts("brands");
  const { data } = useApiQuery(countFindings, { query: filter });
  const products = data?.items.filter((item) => item.kind === kind) ?? [];
  if (products.length === 0 && !productId) return null;
  return (
    <SelectField
      hideLabel
      label={t("findings.product")}
      options={[
        { value: undefined, label: t("findings.allProducts", { count: products.length }) },
        ...products.map(({ productId: value, productName, stores: count }) => ({
          value,
          label: `${productName} · ${t("common:stores", { count })}`,
        })),
      ]}
      value={productId}
      onChange={onProduct}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { flexBasis: 280, flexGrow: 2 },
});

import PromoterField from "../../components/people/PromoterField";
import { useTexts } from "../../hooks";
import type { FilterProps } from "./StoreFilter";

export default function PromoterFilter(props: FilterProps) {
  const t = useTexts("reports");
  return (
    <PromoterField
      {...props}
      hideLabel
      withInactive
      label={t("filter.promoter")}
      placeholder={t("filter.allPromoters")}
      onClear={() => props.onChange(undefined)}
    />
  );
}

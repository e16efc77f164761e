import { getProduct, listProducts } from "@shelftrail/domain/api/products";
import { useState } from "react";
import { Dialog, ListRow, PagedList, PickerField, SearchBox } from "../../components";
import { useApiQuery, usePagedQuery, useTexts } from "../../hooks";

interface Props {
  brand?: string;
  value: string;
  onChange(productId: string): void;
}

export default function ProductPicker({ brand, value, onChange }: Props) {
  const t = useTexts("brands");
  const [open, setOpen] = useState(false);
  const [q, setQ] = useState("");
  const chosen = useApiQuery(getProduct, { params: { id: value } }).data;
  const found = usePagedQuery(listProducts, { query: { brand, q } }, { enabled: open });
  return (
    <PickerField
      hideLabel
      label={t("findings.product")}
      text={chosen?.name}
      onPress={() => setOpen(true)}
    >
      <Dialog tall visible={open} title={t("findings.product")} onClose={() => setOpen(false)}>
        <SearchBox label={t("products.search")} value={q} onChange={setQ} />
        <PagedList
          filtered
          query={found}
          keyOf={({ id }) => id}
          renderCard={(product) => (
            <ListRow
              title={product.name}
              subtitle={product.competitor ? t("products.competitor") : product.brand}
              onPress={() => {
                setOpen(false);
                onChange(product.id);
              }}
            />
          )}
        />
      </Dialog>
    </PickerField>
  );
}

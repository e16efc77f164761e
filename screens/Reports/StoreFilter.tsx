import { listStores } from "@shelftrail/domain/api/stores";
import { useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Dialog, ListRow, PagedList, PickerField, SearchBox } from "../../components";
import { usePagedQuery, useTexts } from "../../hooks";
import { useStore } from "../../hooks/useStores";

interface Props {
  value: string | undefined;
  onChange(storeId: string | undefined): void;
  style: StyleProp<ViewStyle>;
}

export default function StoreFilter({ value, onChange, style }: Props) {
  const t = useTexts("reports");
  const [open, setOpen] = useState(false);
  const [q, setQ] = useState("");
  const chosen = useStore(value);
  const query = usePagedQuery(listStores, { query: { q: q || undefined } }, { enabled: open });

  function pick(storeId: string) {
    setOpen(false);
    onChange(storeId);
  }

  return (
    <PickerField
      hideLabel
      label={t("filter.store")}
      placeholder={t("filter.allStores")}
      text={value && (chosen.data?.name ?? "…")}
      onPress={() => setOpen(true)}
      onClear={() => onChange(undefined)}
      style={style}
    >
      <Dialog tall visible={open} title={t("filter.store")} onClose={() => setOpen(false)}>
        <SearchBox autoFocus label={t("common:search")} value={q} onChange={setQ} />
        <PagedList
          query={query}
          keyOf={({ id }) => id}
          filtered
          renderCard={({ id, name, address }) => (
            <ListRow
              icon="storefront-outline"
              title={name}
              detail={address}
              onPress={() => pick(id)}
            />
          )}
        />
      </Dialog>
    </PickerField>
  );
}

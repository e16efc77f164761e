import { listStores } from "@shelftrail/domain/api/stores";
import { useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Dialog, ListRow, PagedList, PickerField, SearchBox } from "../../components";
import { useIsWide, usePagedQuery, useTexts } from "../../hooks";
import { useStore } from "../../hooks/useStores";

function StoreDialog({ onPick, onClose }: { onPick(storeId: string): void; onClose(): void }) {
  const t = useTexts("reports");
  const [q, setQ] = useState("");
  const query = usePagedQuery(listStores, { query: { q: q || undefined } });
  return (
    <Dialog tall title={t("filter.store")} onClose={onClose}>
      <SearchBox autoFocus={useIsWide()} label={t("common:search")} value={q} onChange={setQ} />
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        filtered
        renderCard={({ id, name, address }) => (
          <ListRow title={name} detail={address} onPress={() => onPick(id)} />
        )}
      />
    </Dialog>
  );
}

export interface FilterProps {
  value: string | undefined;
  onChange(id: string | undefined): void;
  style: StyleProp<ViewStyle>;
}

export default function StoreFilter({ value, onChange, style }: FilterProps) {
  const t = useTexts("reports");
  const [open, setOpen] = useState(false);
  const chosen = useStore(value);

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
      {open && <StoreDialog onPick={pick} onClose={() => setOpen(false)} />}
    </PickerField>
  );
}

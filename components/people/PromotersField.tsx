import { listUsers } from "@shelftrail/domain/api/users";
import { useState } from "react";
import { useTexts, useWholeList } from "../../hooks";
import { useMember } from "../../hooks/useTeam";
import Button from "../basics/Button";
import { bindable, type FieldState } from "../fields/Bound";
import Chip from "../fields/Chip";
import type { FieldLook } from "../fields/FieldFrame";
import PickerField from "../fields/PickerField";
import { CheckboxField } from "../fields/ToggleFields";
import { Row } from "../layout/Flow";
import DataList from "../lists/DataList";
import { Dialog } from "../overlays/Dialog";
import PromoterSearch, { usePromoterSearch } from "./PromoterSearch";

interface DialogProps {
  title: string;
  ids: string[];
  onChange(ids: string[]): void;
  onClose(): void;
}

function PromotersDialog({ title, ids, onChange, onClose }: DialogProps) {
  const t = useTexts("team");
  const search = usePromoterSearch();
  const query = useWholeList(listUsers, { query: search.query });
  const [onlyChosen, setOnlyChosen] = useState(false);
  const chosen = new Set(ids);
  const shown = (query.data ?? []).filter(({ id }) => !onlyChosen || chosen.has(id));
  const unchosen = shown.map(({ id }) => id).filter((id) => !chosen.has(id));
  const everyone =
    unchosen.length > 0 || ids.length === 0
      ? { label: t("picker.selectAll"), onPress: () => onChange([...ids, ...unchosen]) }
      : { label: t("picker.selectNone"), onPress: () => onChange([]) };

  return (
    <Dialog
      tall
      title={title}
      onClose={onClose}
      action={{ label: t("common:done"), onPress: onClose }}
      secondAction={false}
    >
      <PromoterSearch {...search} />
      <Row spread wrap lineGap={0}>
        <Chip
          label={t("picker.chosen", { total: ids.length })}
          selected={onlyChosen}
          onPress={() => setOnlyChosen(!onlyChosen)}
        />
        <Button
          {...everyone}
          variant="text"
          compact
          disabled={!query.data || query.isPlaceholderData}
        />
      </Row>
      <DataList
        query={query}
        items={shown}
        keyOf={({ id }) => id}
        filtered={search.filtered || onlyChosen}
        empty={{
          icon: "account-group-outline",
          title: t("picker.empty"),
          message: t("picker.emptyHint"),
        }}
        renderCard={({ id, name, email, phone }) => (
          <CheckboxField
            label={name}
            hint={email || (phone ?? "")}
            value={chosen.has(id)}
            onChange={(on) => onChange(on ? [...ids, id] : ids.filter((other) => other !== id))}
          />
        )}
      />
    </Dialog>
  );
}

type Look = FieldLook & { placeholder?: string };

function PromotersBox({ value, onChange, ...look }: Look & FieldState<string[]>) {
  const t = useTexts("team");
  const [open, setOpen] = useState(false);
  const ids = value ?? [];
  const only = useMember(ids.length === 1 ? ids[0] : undefined);
  const text = only.data?.name ?? t("picker.promoters", { count: ids.length });
  return (
    <PickerField {...look} text={ids.length > 0 ? text : null} onPress={() => setOpen(true)}>
      {open && (
        <PromotersDialog
          title={look.label}
          ids={ids}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </PickerField>
  );
}

/** Chooses the ids of any number of promoters. */
export default bindable<string[], Look>(PromotersBox);

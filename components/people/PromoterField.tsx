import { getUser, listUsers, type Member } from "@shelftrail/domain/api/users";
import { useState } from "react";
import { usePagedQuery, useServices, useTexts } from "../../hooks";
import { useMember } from "../../hooks/useTeam";
import { queryKeyOf } from "../../services/queryService";
import { UserPill } from "../basics/Pill";
import { bindable, type FieldState } from "../fields/Bound";
import type { FieldLook } from "../fields/FieldFrame";
import PickerField from "../fields/PickerField";
import ListRow from "../layout/ListRow";
import PagedList from "../lists/PagedList";
import Avatar from "../media/Avatar";
import { Dialog } from "../overlays/Dialog";
import PromoterSearch, { usePromoterSearch } from "./PromoterSearch";

interface Choices {
  /** Someone who cannot be chosen. */
  exceptId?: string;
  /** Offers deactivated people too, as a filter of history needs. */
  withInactive?: boolean;
}

interface DialogProps extends Choices {
  title: string;
  onPick(promoter: Member): void;
  onClose(): void;
}

function PromoterDialog({ title, onPick, onClose, exceptId, withInactive }: DialogProps) {
  const t = useTexts("team");
  const search = usePromoterSearch(withInactive);
  const query = usePagedQuery(listUsers, { query: search.query });
  return (
    <Dialog tall title={title} onClose={onClose}>
      <PromoterSearch {...search} />
      <PagedList
        query={{ ...query, items: query.items.filter(({ id }) => id !== exceptId) }}
        keyOf={({ id }) => id}
        filtered={search.filtered}
        empty={{
          icon: "account-group-outline",
          title: t("picker.empty"),
          message: t("picker.emptyHint"),
        }}
        renderCard={(promoter) => (
          <ListRow
            title={promoter.name}
            detail={promoter.email || promoter.phone}
            leading={<Avatar name={promoter.name} url={promoter.photoUrl} />}
            trailing={promoter.status !== "active" && <UserPill status={promoter.status} />}
            onPress={() => onPick(promoter)}
          />
        )}
      />
    </Dialog>
  );
}

interface Look extends FieldLook, Choices {
  placeholder?: string;
  /** Offers a button that empties the field. */
  onClear?(): void;
  /** A record that names its promoter, so that their name shows without a connection. */
  known?: { promoterId: string; promoterName: string };
}

function PromoterBox({
  value,
  onChange,
  exceptId,
  withInactive,
  known,
  ...look
}: Look & FieldState<string>) {
  const { queries } = useServices();
  const [open, setOpen] = useState(false);
  const name =
    useMember(value).data?.name ?? (known && known.promoterId === value ? known.promoterName : "…");

  function pick(promoter: Member) {
    queries.client.setQueryData(queryKeyOf(getUser, { params: { id: promoter.id } }), promoter);
    setOpen(false);
    onChange(promoter.id);
  }

  return (
    <PickerField {...look} text={value && name} onPress={() => setOpen(true)}>
      {open && (
        <PromoterDialog
          title={look.label}
          exceptId={exceptId}
          withInactive={withInactive}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </PickerField>
  );
}

/** Chooses one promoter's id. */
export default bindable<string, Look>(PromoterBox);

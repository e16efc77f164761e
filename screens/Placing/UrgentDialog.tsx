import { DEFAULT_VISIT_MIN } from "@shelftrail/domain/api/routes";
import { listStores, type Store } from "@shelftrail/domain/api/stores";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { v4 as uuid } from "uuid";
import {
  Button,
  ContextCard,
  DateField,
  Dialog,
  ListRow,
  PagedList,
  SearchBox,
} from "../../components";
import { useApiForm, usePagedQuery, useTexts, useToday } from "../../hooks";
import { useTemplates } from "../../hooks/useTemplates";
import { RemarkFields, TaskFields, taskFields } from "../Routes/TaskFields";
import ChangedDays from "./ChangedDays";
import TakerField from "./TakerField";
import { useAcceptance } from "./useAcceptance";
import { usePlacing } from "./usePlacing";

interface VisitProps {
  store: Store;
  templateIds: string[];
  onClose(): void;
}

function UrgentVisit({ store, templateIds, onClose }: VisitProps) {
  const t = useTexts("routes");
  const today = useToday();
  const [id] = useState(() => uuid());
  const { control, submit, setValue, formState } = useApiForm(taskFields, {
    defaultValues: { templateIds, plannedMin: DEFAULT_VISIT_MIN, note: "", doNext: true },
    guard: false,
    onSubmit: (values): void =>
      acceptance.accept({
        stops: placing.placements.map((place) => ({ ...place, ...values, id, storeId: store.id })),
      }),
  });
  // The note has no bearing on who goes, so typing it asks for no new suggestion.
  const work = taskFields.omit({ note: true }).safeParse(useWatch({ control })).data;
  const placing = usePlacing(
    { stops: work && [{ doNext: false, ...work, id, storeId: store.id }] },
    today,
  );
  const acceptance = useAcceptance(placing, true, onClose);
  if (acceptance.aftermath) return acceptance.aftermath;

  return (
    <Dialog
      title={t("urgent.action")}
      onClose={onClose}
      edited={formState.isDirty || placing.edited || acceptance.failure !== undefined}
      failure={acceptance.failure}
      action={{
        label: t("urgent.send"),
        busy: acceptance.busy,
        disabled: work !== undefined && placing.placements.length === 0,
        onPress: submit,
      }}
    >
      <ContextCard title={store.name} detail={store.address} />
      <TakerField placing={placing} visitId={id} store={store.name} />
      {placing.outcomeOf(id).cause === "not_next" && (
        <Button
          variant="outlined"
          label={t("urgent.later")}
          onPress={() => setValue("doNext", false)}
        />
      )}
      <TaskFields control={control} />
      <RemarkFields control={control} />
      <DateField
        label={t("place.day")}
        min={today}
        value={placing.date}
        onChange={placing.setDate}
      />
      <ChangedDays placing={placing} />
      {acceptance.draftsField}
    </Dialog>
  );
}

/** Asks for the store, then sends someone there. */
export default function UrgentDialog({ onClose }: { onClose(): void }) {
  const t = useTexts("routes");
  const [q, setQ] = useState<string>();
  const [store, setStore] = useState<Store>();
  const stores = usePagedQuery(listStores, { query: { q } }, { enabled: !store });
  const templates = useTemplates().data;
  if (store) {
    const templateIds = templates?.length === 1 ? [templates[0].id] : [];
    return <UrgentVisit store={store} templateIds={templateIds} onClose={onClose} />;
  }

  return (
    <Dialog tall title={t("urgent.action")} onClose={onClose}>
      <SearchBox autoFocus label={t("urgent.search")} value={q} onChange={setQ} />
      <PagedList
        query={stores}
        keyOf={({ id }) => id}
        filtered={Boolean(q)}
        empty={{
          icon: "storefront-outline",
          title: t("urgent.noStores"),
          message: t("urgent.noStoresHint"),
        }}
        renderCard={(found) => (
          <ListRow
            title={found.name}
            subtitle={[found.code, found.address].filter(Boolean).join(" · ")}
            onPress={() => setStore(found)}
          />
        )}
      />
    </Dialog>
  );
}

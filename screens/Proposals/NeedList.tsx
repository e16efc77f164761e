import { PROPOSAL_LIMITS } from "@shelftrail/domain/api/proposals";
import type { StorePoint } from "@shelftrail/domain/api/stores";
import { folded } from "@shelftrail/domain/rules/folded";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { useState, type ReactNode } from "react";
import {
  AppText,
  Button,
  Card,
  DataList,
  Row,
  SearchBox,
  SectionTitle,
  type Action,
} from "../../components";
import type { QueryState } from "../../components/feedback/QueryView";
import StorePicker from "../../components/StorePicker";
import { useFormat, useTexts } from "../../hooks";
import { useTemplates } from "../../hooks/useTemplates";
import StoreWords from "../Routes/StoreWords";
import { needAt } from "./needAt";
import NeedDialog from "./NeedDialog";
import type { NamedNeed } from "./types";

const SEARCH_FROM = 10;

interface Props {
  needs: NamedNeed[];
  /** Of stores that are on their way. */
  query?: QueryState<unknown>;
  onChange(needs: NamedNeed[]): void;
  /** Turns `picking` on, which opens the store picker. */
  add: Action;
  picking: boolean;
  onPicked(): void;
  header: ReactNode;
  footer: ReactNode;
}

/** The stores to plan for, each with its number of visits, their length and their tasks. */
export default function NeedList({
  needs,
  query,
  onChange,
  add,
  picking,
  onPicked,
  header,
  footer,
}: Props) {
  const t = useTexts("proposals");
  const format = useFormat();
  const templates = useTemplates().data ?? [];
  const [editing, setEditing] = useState<NamedNeed[]>([]);
  const [search, setSearch] = useState("");
  const shown = search
    ? needs.filter(({ name, address }) => folded(`${name} ${address}`).includes(folded(search)))
    : needs;

  const tasksOf = ({ templateIds }: NamedNeed) =>
    templates.flatMap(({ id, name }) => (templateIds.includes(id) ? name : [])).join(", ") ||
    t("needs.noTasks");

  function addStores(stores: StorePoint[]) {
    const added = stores.map((store) => needAt(store, needs.at(0)));
    onChange([...added, ...needs]);
    setSearch("");
    setEditing(added);
  }

  function replaceEdited(replacement: (need: NamedNeed) => NamedNeed[]) {
    const edited = new Set(editing);
    onChange(needs.flatMap((need) => (edited.has(need) ? replacement(need) : need)));
    setEditing([]);
  }

  const summary = [
    t("common:stores", { count: needs.length }),
    t("common:visits", { count: sumOf(needs, ({ times }) => times) }),
  ].join(" · ");

  return (
    <>
      <DataList
        items={shown}
        query={query}
        keyOf={({ storeId }) => storeId}
        filtered={needs.length > 0}
        empty={{
          icon: "store-marker-outline",
          title: t("needs.empty"),
          message: t("needs.emptyHint"),
          action: add,
        }}
        header={
          <>
            {header}
            <SectionTitle title={t("needs.title")} hint={needs.length > 0 ? summary : undefined} />
            {needs.length > 0 && (
              <>
                <Row wrap spread>
                  <Button {...add} variant="outlined" compact />
                  {shown.length > 1 && (
                    <Button
                      label={t("needs.changeAll", { count: shown.length })}
                      onPress={() => setEditing(shown)}
                      variant="text"
                      compact
                    />
                  )}
                </Row>
                {(needs.length >= SEARCH_FROM || search !== "") && (
                  <SearchBox label={t("needs.search")} value={search} onChange={setSearch} />
                )}
              </>
            )}
          </>
        }
        footer={footer}
        onPressItem={(need) => setEditing([need])}
        columns={[
          { title: t("needs.store"), flex: 3, render: (need) => <StoreWords {...need} /> },
          { title: t("needs.visits"), width: 56, render: ({ times }) => `${times}×` },
          {
            title: t("needs.length"),
            width: 84,
            render: (need) => format.duration(need.plannedMin),
          },
          { title: t("needs.tasks"), flex: 2, render: tasksOf },
        ]}
        renderCard={(need) => (
          <Card gap={2} onPress={() => setEditing([need])}>
            <StoreWords {...need} />
            <AppText variant="small">
              {[
                t("common:visits", { count: need.times }),
                format.duration(need.plannedMin),
                tasksOf(need),
              ].join(" · ")}
            </AppText>
          </Card>
        )}
      />
      <StorePicker
        visible={picking}
        onClose={onPicked}
        onPick={addStores}
        takenIds={needs.map(({ storeId }) => storeId)}
        most={PROPOSAL_LIMITS.stores - needs.length}
      />
      {editing.length > 0 && (
        <NeedDialog
          needs={editing}
          onSave={(terms) => replaceEdited((need) => [{ ...need, ...terms }])}
          onRemove={() => replaceEdited(() => [])}
          onClose={() => setEditing([])}
        />
      )}
    </>
  );
}

import { OWN_STORE_DAYS, type OwnStores } from "@shelftrail/domain/api/today";
import { folded } from "@shelftrail/domain/rules/folded";
import { barsCheckIn } from "@shelftrail/domain/rules/visitWork";
import { useState } from "react";
import { DataList, ListGroup, ListRow, Note, Screen, SearchBox } from "../../components";
import { useSession, useTexts } from "../../hooks";
import { useAgenda } from "../../hooks/useAgenda";
import { stopsOn } from "../../services/outbox/agenda";
import type { ScreenProps } from "../../types/navigation";
import AddVisitDialog from "./AddVisitDialog";
import { hasWords } from "./hasWords";
import { isToDo } from "./today/order";
import { useOwnStores } from "./useOwnStores";

type OwnStore = OwnStores["stores"][number];

/** A visit that the office did not plan, at a store that the promoter knows. */
export default function AddVisitScreen({ navigation }: ScreenProps<"AddVisitScreen">) {
  const t = useTexts("field");
  const allowed = useSession().company.unplannedVisits;
  const { plan, agenda, today } = useAgenda();
  const query = useOwnStores({ fresh: true });
  const [search, setSearch] = useState("");
  const [chosen, setChosen] = useState<OwnStore>();

  const stores = ((allowed && query.data?.stores) || []).filter(({ name, chain, address, code }) =>
    hasWords(folded([name, chain, address, code].join(" ")), search),
  );
  const toDo = stopsOn(today, plan, agenda).onRoute.filter(isToDo);
  const open = [...agenda.stops.values()].find(({ visit }) =>
    barsCheckIn(visit, { date: today }, today),
  );
  const show = (visitId: string) => navigation.replace("VisitScreen", { visitId });

  function renderStore(store: OwnStore) {
    const planned = toDo.find((stop) => stop.store.id === store.id);
    const choose = open ? undefined : () => setChosen(store);
    return (
      <ListGroup>
        <ListRow
          title={store.name}
          subtitle={store.address}
          detail={planned && t("add.onRoute")}
          onPress={planned ? () => show(planned.visit.id) : choose}
        />
      </ListGroup>
    );
  }

  return (
    <Screen narrow scroll={false} title={t("add.action")} subtitle={t("add.subtitle")}>
      <SearchBox label={t("add.search")} value={search} onChange={setSearch} />
      <DataList
        query={allowed ? query : undefined}
        items={stores}
        keyOf={({ id }) => id}
        renderCard={renderStore}
        filtered={search !== ""}
        header={
          open &&
          !chosen && (
            <Note
              tone="warning"
              message={t("visit.anotherOpen", { store: open.store.name })}
              action={{ label: t("visit.goToOpen"), onPress: () => show(open.visit.id) }}
            />
          )
        }
        empty={{
          icon: "store-outline",
          title: t("add.none"),
          message: allowed ? t("add.noneHint", { count: OWN_STORE_DAYS }) : t("add.off"),
        }}
      />
      {chosen && query.data && (
        <AddVisitDialog
          store={chosen}
          templates={query.data.templates.filter(({ id }) => chosen.templateIds.includes(id))}
          today={today}
          onCheckedIn={show}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Screen>
  );
}

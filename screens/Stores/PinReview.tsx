import {
  dismissPinSuggestion,
  updateStore,
  type PinSuggestion,
  type StoreRecord,
} from "@shelftrail/domain/api/stores";
import { metresBetween, type Point } from "@shelftrail/domain/rules/geo";
import { useState } from "react";
import {
  Button,
  Card,
  ContextCard,
  ListGroup,
  ListRow,
  Note,
  Screen,
  SplitView,
} from "../../components";
import AddressSearch from "../../components/AddressSearch";
import CoordinatesField from "../../components/CoordinatesField";
import { TrailMap } from "../../components/map";
import { sharedStyles } from "../../constants/styles";
import { useApiMutation, useAskToDiscard, useFormat, useLeaveGuard, useTexts } from "../../hooks";
import { referenceOf } from "./StoreList";

interface Props {
  store: StoreRecord;
  suggestion?: PinSuggestion;
  next: StoreRecord[];
  left: number;
  onShow(store: StoreRecord): void;
  onSettled(): void;
}

/** One store of the queue. Its pin starts at the suggested spot, if there is one. */
export default function PinReview({ store, suggestion, next, left, onShow, onSettled }: Props) {
  const t = useTexts("stores");
  const format = useFormat();
  const [moved, setMoved] = useState<Point & { fromAddress?: boolean }>();
  const [searched, setSearched] = useState("");
  const confirm = useApiMutation(updateStore, { onSuccess: onSettled });
  const dismiss = useApiMutation(dismissPinSuggestion, { onSuccess: onSettled });
  const params = { id: store.id };
  const { version } = store;
  const pinSource = moved?.fromAddress ? "address" : "given";
  const { lat, lon } = moved ?? suggestion?.spot ?? store;
  const askToDiscard = useAskToDiscard();
  const turnTo = async (other: StoreRecord) => (!moved || (await askToDiscard())) && onShow(other);
  useLeaveGuard(moved !== undefined);

  const lead = (
    <ContextCard
      title={store.name}
      detail={store.address}
      note={referenceOf(store)}
      trailing={
        next.length > 0 && (
          <Button compact variant="text" label={t("pins.later")} onPress={() => turnTo(next[0])} />
        )
      }
    />
  );
  const map = (
    <TrailMap
      label={t("place.map")}
      pin={{ lat, lon, radiusM: store.radiusM }}
      onPinMove={setMoved}
      stores={suggestion && [{ ...store, name: t("pins.presentPin"), pinConfirmed: false }]}
      checkIns={suggestion?.checkIns.map((point, index) => ({ ...point, id: String(index) }))}
      style={sharedStyles.fill}
    />
  );

  return (
    <Screen
      scroll={false}
      title={t("pins.title")}
      subtitle={t("pins.left", { count: left })}
      mainAction={{
        label: t(suggestion ? "pins.accept" : "pins.confirm"),
        icon: "map-marker-check-outline",
        busy: confirm.isPending,
        onPress: () =>
          confirm.mutate({ params, body: { lat, lon, pinConfirmed: true, pinSource, version } }),
      }}
    >
      <SplitView lead={lead} aside={map}>
        {suggestion ? (
          <Note
            icon="map-marker-multiple-outline"
            title={t("pins.agreed", {
              count: suggestion.checkIns.length,
              distance: format.metres(metresBetween(store, suggestion.spot)),
            })}
            message={t("pins.madeBy", { count: suggestion.promoters })}
            action={{
              label: t("pins.dismiss"),
              busy: dismiss.isPending,
              onPress: () => dismiss.mutate({ params, query: { version } }),
            }}
          />
        ) : (
          <Note
            tone="waiting"
            icon="map-marker-question-outline"
            message={t(`pins.why.${store.pinSource}`)}
          />
        )}
        <Card>
          <AddressSearch
            label={t("pins.findDoor")}
            text={searched}
            onText={setSearched}
            onPick={setMoved}
          />
          <CoordinatesField value={{ lat, lon }} onChange={setMoved} hint={t("place.dragHint")} />
        </Card>
        {next.length > 0 && (
          <ListGroup title={t("pins.next")}>
            {next.map((other) => (
              <ListRow
                key={other.id}
                title={other.name}
                detail={other.address}
                onPress={() => turnTo(other)}
              />
            ))}
          </ListGroup>
        )}
      </SplitView>
    </Screen>
  );
}

import type { Store } from "@shelftrail/domain/api/stores";
import { Awaited, EmptyState, Screen } from "../../components";
import { useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import PinReview from "./PinReview";
import { usePinQueue } from "./usePinQueue";

export default function PinReviewScreen({ navigation, route }: ScreenProps<"PinReviewScreen">) {
  const t = useTexts("stores");
  const { awaited, store, settle, ...queue } = usePinQueue(route.params?.storeId);
  const show = (next?: Store) => navigation.setParams({ storeId: next?.id });

  if (store && !awaited) {
    const moveOn = () => {
      settle(store.id);
      show(queue.next.at(0));
    };
    return <PinReview key={store.id} store={store} {...queue} onShow={show} onSettled={moveOn} />;
  }
  return (
    <Screen title={t("pins.title")}>
      {awaited ? (
        <Awaited query={awaited} />
      ) : (
        <EmptyState
          icon="map-marker-check-outline"
          tone="success"
          title={t("pins.doneTitle")}
          message={t("pins.doneMessage")}
          action={{ label: t("common:done"), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

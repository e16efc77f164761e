import { deleteStore, updateStore, type StoreRecord } from "@shelftrail/domain/api/stores";
import { useRef, useState } from "react";
import { View, type ScrollView } from "react-native";
import { Awaited, Column, Note, Row, Screen } from "../../components";
import { spacing } from "../../constants/theme";
import { useApiMutation, useConfirm, useIsWide, useTexts } from "../../hooks";
import { useStore } from "../../hooks/useStores";
import type { ScreenProps } from "../../types/navigation";
import RecentVisits from "../Reports/RecentVisits";
import DetailsCard from "./DetailsCard";
import DoorCard from "./DoorCard";
import HoursCard from "./HoursCard";
import LocationCard from "./LocationCard";
import { useStoreForm } from "./useStoreForm";

function StoreEditor({ store, onDone }: { store?: StoreRecord; onDone(): void }) {
  const t = useTexts("stores");
  const wide = useIsWide();
  const confirm = useConfirm();
  const page = useRef<ScrollView>(null);
  const [locationTop, setLocationTop] = useState(0);
  const update = useApiMutation(updateStore, { success: t("editor.saved") });
  const remove = useApiMutation(deleteStore, { success: t("editor.deleted") });
  const { control, ...form } = useStoreForm(store, onDone);

  async function askToDelete({ id, name, version }: StoreRecord) {
    const title = t("editor.deleteTitle", { name });
    if (
      !(await confirm({
        title,
        message: t("editor.deleteMessage"),
        confirmLabel: t("common:delete"),
        danger: true,
      }))
    )
      return;
    const leave = () => {
      form.allowLeaving();
      onDone();
    };
    remove.mutate({ params: { id }, query: { version } }, { onSuccess: leave });
  }

  const history = store && <RecentVisits storeId={store.id} />;
  return (
    <Screen
      title={store?.name ?? t("editor.newTitle")}
      scrollRef={page}
      failure={form.failure}
      mainAction={{ label: t("common:save"), onPress: form.submit, busy: form.saving }}
      menu={
        store?.active
          ? [
              {
                label: t("editor.delete"),
                icon: "trash-can-outline",
                danger: true,
                onPress: () => askToDelete(store),
              },
            ]
          : []
      }
    >
      {store?.active === false && (
        <Note
          icon="archive-outline"
          message={t("editor.inactive")}
          action={{
            label: t("editor.reactivate"),
            busy: update.isPending && !form.saving,
            onPress: () =>
              update.mutate({
                params: { id: store.id },
                body: { active: true, version: store.version },
              }),
          }}
        />
      )}
      <Row top gap={spacing.md}>
        <Column fill>
          <DetailsCard control={control} onSubmit={form.submit} />
          {!wide && (
            <View onLayout={({ nativeEvent }) => setLocationTop(nativeEvent.layout.y)}>
              <LocationCard
                control={control}
                saved={store}
                onSearch={() => page.current?.scrollTo({ y: locationTop })}
                onSubmit={form.submit}
              />
            </View>
          )}
          <HoursCard control={control} />
          <DoorCard control={control} onSubmit={form.submit} />
          {!wide && history}
        </Column>
        {wide && (
          <Column fill>
            <LocationCard control={control} saved={store} onSubmit={form.submit} />
            {history}
          </Column>
        )}
      </Row>
    </Screen>
  );
}

export default function StoreEditorScreen({ navigation, route }: ScreenProps<"StoreEditorScreen">) {
  const t = useTexts("stores");
  const id = route.params?.storeId;
  const query = useStore(id);
  // A form keeps the values that it starts with, so it waits for a copy that is being refreshed.
  const current = query.data && (query.isFetchedAfterMount || !query.isFetching);
  if (!id || current) return <StoreEditor key={id} store={query.data} onDone={navigation.goBack} />;
  return (
    <Screen title={t("store")}>
      <Awaited query={query} />
    </Screen>
  );
}

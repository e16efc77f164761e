import { exportStores } from "@shelftrail/domain/api/imports";
import { countStores, listPinSuggestions, listStores } from "@shelftrail/domain/api/stores";
import { StyleSheet, View } from "react-native";
import {
  Awaited,
  Column,
  EmptyState,
  IconButton,
  Note,
  Row,
  Screen,
  SearchBox,
  type Action,
} from "../../components";
import ChainSelect from "../../components/ChainSelect";
import { TrailMap } from "../../components/map";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import {
  useApiQuery,
  useDownload,
  useIsWide,
  usePagedQuery,
  useTexts,
  useWholeList,
} from "../../hooks";
import { useStorePoints } from "../../hooks/useStores";
import type { ScreenProps } from "../../types/navigation";
import StoreList from "./StoreList";
import { pinsLeft } from "./usePinQueue";

export default function StoresScreen({ navigation, route }: ScreenProps<"StoresScreen">) {
  const t = useTexts("stores");
  const wide = useIsWide();
  const { download } = useDownload();
  const { q, chain, status, view } = route.params ?? {};
  const filter = { q, chain, active: status !== "inactive" };
  const list = usePagedQuery(listStores, { query: filter });
  const points = useStorePoints(filter);
  const counts = useApiQuery(countStores).data;
  const pins = pinsLeft(counts, useWholeList(listPinSuggestions).data);
  const total = points.query.data?.total;
  const onMap = !wide && view === "map";

  const title = t("common:sections.stores");
  const open = (storeId?: string) =>
    navigation.navigate("StoreEditorScreen", storeId ? { storeId } : undefined);
  const add: Action = { label: t("add"), icon: "plus", onPress: () => open() };
  const importSheet: Action = {
    label: t("import"),
    icon: "table-arrow-up",
    onPress: () => navigation.navigate("SheetImportScreen", { kind: "stores" }),
  };
  const switchStatus: Action = {
    label: t(filter.active ? "showInactive" : "showActive"),
    onPress: () => navigation.setParams({ status: filter.active ? "inactive" : undefined }),
  };

  if (counts && counts.active + counts.inactive === 0 && list.items.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="storefront-outline"
          title={t("empty.title")}
          message={t("empty.message")}
          action={{ ...add, label: t("empty.action") }}
          secondAction={importSheet}
        />
      </Screen>
    );
  }

  if (
    !filter.active &&
    counts?.inactive === 0 &&
    (list.isPlaceholderData || list.items.length === 0)
  ) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="archive-outline"
          tone="neutral"
          title={t("noneInactive.title")}
          message={t("noneInactive.message")}
          action={switchStatus}
        />
      </Screen>
    );
  }

  function whyNoPins() {
    if (points.query.data) return "common:list.noMatches";
    return points.query.isFetching ? "common:loading" : "common:failure.loadTitle";
  }

  const chains = (
    <ChainSelect
      value={chain}
      onChange={(chosen) => navigation.setParams({ chain: chosen })}
      style={wide && styles.chain}
    />
  );
  const notice = filter.active ? (
    pins > 0 && (
      <Note
        tone="waiting"
        icon="map-marker-question-outline"
        title={t("pinsToConfirm", { count: pins })}
        action={{ label: t("review"), onPress: () => navigation.navigate("PinReviewScreen") }}
      />
    )
  ) : (
    <Note icon="archive-outline" message={t("inactiveShown")} action={switchStatus} />
  );

  return (
    <Screen
      scroll={false}
      title={title}
      subtitle={total ? t("common:stores", { count: total }) : " "}
      mainAction={add}
      actions={[wide && importSheet]}
      menu={[
        !wide && importSheet,
        {
          label: t("exportXlsx"),
          icon: "file-excel-outline",
          onPress: () => download(exportStores.xlsx),
        },
        {
          label: t("exportCsv"),
          icon: "file-delimited-outline",
          onPress: () => download(exportStores.csv),
        },
        { ...switchStatus, icon: "archive-outline" },
      ]}
    >
      <View style={[styles.panes, wide && styles.sideBySide]}>
        <Column fill={!onMap} gap={spacing.sm}>
          <Row>
            <SearchBox
              label={t("search")}
              placeholder={wide ? t("searchHint") : t("search")}
              value={q}
              onChange={(text) => navigation.setParams({ q: text || undefined })}
              style={sharedStyles.fill}
            />
            {wide ? (
              chains
            ) : (
              <IconButton
                tone="info"
                icon={onMap ? "format-list-bulleted" : "map-outline"}
                label={t(onMap ? "showList" : "showMap")}
                onPress={() => navigation.setParams({ view: onMap ? undefined : "map" })}
              />
            )}
          </Row>
          {onMap && chains}
          {(wide || (onMap && !filter.active)) && notice}
          {!onMap && (
            <StoreList
              query={list}
              onOpen={open}
              header={
                !wide && (
                  <Column gap={spacing.sm}>
                    {chains}
                    {notice}
                  </Column>
                )
              }
            />
          )}
        </Column>
        {onMap && !points.query.data && <Awaited query={points.query} />}
        {(wide || (onMap && points.query.data)) && (
          <TrailMap
            {...points.map}
            fills
            label={t("mapOfStores")}
            emptyMessage={t(whyNoPins())}
            onPress={open}
            style={styles.map}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: spacing.sm },
  sideBySide: { flexDirection: "row", gap: spacing.lg },
  chain: { width: 180 },
  map: { flex: 1, marginBottom: spacing.md },
});

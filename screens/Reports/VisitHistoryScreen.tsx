import { listVisits, type ListedVisit } from "@shelftrail/domain/api/history";
import { useState } from "react";
import { PagedList, Screen } from "../../components";
import { usePagedQuery, useServices, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import ExportDialog from "./ExportDialog";
import FilterBar from "./FilterBar";
import HistoryTotals from "./HistoryTotals";
import { useExport } from "./useExport";
import { useVisitFilter } from "./useVisitFilter";
import { useVisitColumns, VisitCard } from "./visitRows";

export default function VisitHistoryScreen({
  navigation,
  route,
}: ScreenProps<"VisitHistoryScreen">) {
  const t = useTexts("reports");
  const { queries } = useServices();
  const { filter, narrowedBy } = useVisitFilter(route.params);
  const query = usePagedQuery(listVisits, { query: filter });
  const ofBrand = filter.brand !== undefined;
  const columns = useVisitColumns(ofBrand);
  const { start, busy } = useExport(filter);
  const [choosing, setChoosing] = useState(false);
  const open = ({ id }: ListedVisit) => navigation.navigate("VisitDetailScreen", { visitId: id });

  return (
    <Screen
      title={t("common:sections.visits")}
      scroll={false}
      mainAction={
        query.items.length > 0 && {
          label: t("export.title"),
          icon: "download",
          busy,
          onPress: () => setChoosing(true),
        }
      }
      menu={[
        {
          label: t("history.asPhotos"),
          icon: "image-multiple-outline",
          onPress: () => navigation.navigate("PhotoGalleryScreen", { ...route.params }),
        },
        {
          label: t("summary.title"),
          icon: "chart-bar",
          onPress: () => navigation.navigate("AnswerSummaryScreen", { ...route.params }),
        },
      ]}
    >
      <PagedList
        query={query}
        onRefresh={() => queries.invalidate([listVisits.path])}
        keyOf={({ id }) => id}
        header={
          <>
            <FilterBar filter={filter} narrowedBy={narrowedBy} onChange={navigation.setParams} />
            <HistoryTotals filter={filter} />
          </>
        }
        filtered={narrowedBy > 0}
        empty={{
          icon: "history",
          title: t("history.emptyTitle"),
          message: t("history.emptyMessage"),
          action: {
            label: t("start.plan.action"),
            onPress: () => navigation.navigate("RoutePlannerScreen"),
          },
        }}
        columns={columns}
        onPressItem={open}
        renderCard={(visit) => (
          <VisitCard visit={visit} ofBrand={ofBrand} onPress={() => open(visit)} />
        )}
      />
      {choosing && (
        <ExportDialog filter={filter} onPick={start} onClose={() => setChoosing(false)} />
      )}
    </Screen>
  );
}

import { getAnswerSummary } from "@shelftrail/domain/api/summaries";
import { DataList, Screen } from "../../components";
import { useApiQuery, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import FilterBar from "./FilterBar";
import SummaryCard from "./SummaryCard";
import { useVisitFilter } from "./useVisitFilter";

export default function AnswerSummaryScreen({
  navigation,
  route,
}: ScreenProps<"AnswerSummaryScreen">) {
  const t = useTexts("reports");
  const { filter, narrowedBy } = useVisitFilter(route.params);
  const query = useApiQuery(getAnswerSummary, { query: filter });

  return (
    <Screen title={t("summary.title")} subtitle={t("summary.subtitle")} scroll={false}>
      <DataList
        query={query}
        items={query.data?.items ?? []}
        keyOf={({ templateId, brand }) => templateId + brand}
        header={
          <FilterBar filter={filter} narrowedBy={narrowedBy} onChange={navigation.setParams} />
        }
        filtered={narrowedBy > 0}
        empty={{
          icon: "chart-bar",
          title: t("summary.emptyTitle"),
          message: t("summary.emptyMessage"),
          action: {
            label: t("common:sections.templates"),
            onPress: () => navigation.navigate("TemplatesScreen"),
          },
        }}
        renderCard={(template) => <SummaryCard {...template} />}
      />
    </Screen>
  );
}

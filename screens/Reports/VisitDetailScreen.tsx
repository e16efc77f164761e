import { getVisit, type VisitDetail } from "@shelftrail/domain/api/history";
import { useMemo } from "react";
import { Awaited, ContextCard, Note, Screen, SplitView, VisitPill } from "../../components";
import { StaleNote } from "../../components/feedback/QueryView";
import { TrailMap } from "../../components/map";
import { sharedStyles } from "../../constants/styles";
import { useApiQuery, useFormat, useIsWide, useTexts, useToday } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import TemplateAnswers from "./TemplateAnswers";
import VisitExceptions from "./VisitExceptions";
import VisitFacts from "./VisitFacts";

const positionOf = ({ checkInLat: lat, checkInLon: lon }: VisitDetail) =>
  lat === null || lon === null ? undefined : { lat, lon };

function VisitMap({ visit }: { visit: VisitDetail }) {
  const t = useTexts("reports");
  const label = t("visit.checkIn");
  const checkIns = useMemo(() => {
    const position = positionOf(visit);
    return position && [{ ...position, id: visit.id, outside: visit.outsideRadius, label }];
  }, [visit, label]);
  return (
    <TrailMap
      label={t("visit.mapLabel")}
      pin={visit.store}
      checkIns={checkIns}
      fills={useIsWide()}
      style={sharedStyles.fill}
    />
  );
}

export default function VisitDetailScreen({ navigation, route }: ScreenProps<"VisitDetailScreen">) {
  const t = useTexts("reports");
  const format = useFormat();
  const thisYear = useToday().slice(0, 4);
  const query = useApiQuery(
    getVisit,
    { params: { id: route.params.visitId } },
    { refetchInterval: 15_000, staleTime: 0 },
  );
  const visit = query.data;
  if (!visit) {
    return (
      <Screen title={t("visit.title")}>
        <Awaited query={query} />
      </Screen>
    );
  }

  const { store, storeId, promoterId, date } = visit;
  const day = format.day(date, date.startsWith(thisYear) ? "medium" : "dated");
  return (
    <Screen
      title={t("visit.title")}
      badge={<VisitPill status={visit.status} />}
      subtitle={[visit.promoterName, day, t("visit.stop", { number: visit.seq })].join(" · ")}
      scroll={false}
      menu={[
        {
          label: t("visit.storeHistory"),
          icon: "history",
          onPress: () => navigation.navigate("VisitHistoryScreen", { storeId }),
        },
        {
          label: t("visit.promoterHistory"),
          icon: "account-clock-outline",
          onPress: () => navigation.navigate("VisitHistoryScreen", { promoterId }),
        },
        {
          label: t("visit.editStore"),
          icon: "storefront-outline",
          onPress: () => navigation.navigate("StoreEditorScreen", { storeId }),
        },
      ]}
    >
      <SplitView
        onRefresh={query.refetch}
        aside={<VisitMap visit={visit} />}
        lead={
          <>
            <StaleNote query={query} />
            <ContextCard
              icon="storefront-outline"
              title={store.name}
              detail={store.address}
              note={[store.chain, store.code].filter(Boolean).join(" · ")}
            />
            {visit.cancelled && <Note tone="neutral" message={t("visit.cancelled")} />}
            <VisitFacts visit={visit} />
          </>
        }
      >
        <VisitExceptions visit={visit} checkIn={positionOf(visit)} />
        {visit.templates.map((template) => (
          <TemplateAnswers key={template.id} template={template} visit={visit} />
        ))}
        {visit.templates.length === 0 && <Note tone="neutral" message={t("visit.noTasks")} />}
      </SplitView>
    </Screen>
  );
}

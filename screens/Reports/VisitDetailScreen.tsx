import { getVisit, type VisitDetail } from "@shelftrail/domain/api/history";
import { useMemo, useState } from "react";
import {
  Awaited,
  ContextCard,
  Note,
  PhotoViewer,
  Screen,
  SplitView,
  VisitPill,
} from "../../components";
import { StaleNote, type QueryState } from "../../components/feedback/QueryView";
import { TrailMap } from "../../components/map";
import { sharedStyles } from "../../constants/styles";
import { useApiQuery, useFormat, useIsWide, useTexts, useToday } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import DecisionDialog, { type Deciding } from "./DecisionDialog";
import MinutesDialog from "./MinutesDialog";
import ReasonNote from "./ReasonNote";
import TemplateAnswers from "./TemplateAnswers";
import { usePlaceDialog } from "./usePlaceDialog";
import { useViewedPhotos } from "./useViewedPhotos";
import VisitDecisions from "./VisitDecisions";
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

type Props = ScreenProps<"VisitDetailScreen">;

function LoadedVisit({
  visit,
  query,
  navigation,
  route,
}: Props & { visit: VisitDetail; query: QueryState<unknown> }) {
  const t = useTexts("reports");
  const format = useFormat();
  const thisYear = useToday().slice(0, 4);
  const placing = usePlaceDialog();
  const [deciding, setDeciding] = useState<Deciding>();
  const [correcting, setCorrecting] = useState(false);
  const photos = useViewedPhotos(visit, setDeciding);
  const linkedPhoto = photos.findIndex(({ id }) => id === route.params.photo);

  const { store, storeId, promoterId, date, status } = visit;
  const day = format.day(date, date.startsWith(thisYear) ? "medium" : "dated");
  const hasStay =
    visit.checkInAt !== null && (status !== "checked_in" || visit.flags.includes("left_open"));
  return (
    <Screen
      title={t("visit.title")}
      badge={<VisitPill status={status} />}
      subtitle={[visit.promoterName, day, visit.routeId && t("visit.stop", { number: visit.seq })]
        .filter(Boolean)
        .join(" · ")}
      actions={[
        (status === "skipped" || status === "missed") &&
          !visit.replacedBy && {
            label: t("visit.reschedule"),
            icon: "calendar-refresh-outline",
            onPress: () => placing.ask({ kind: "visits", visitIds: [visit.id] }),
          },
      ]}
      scroll={false}
      menu={[
        hasStay && {
          label: t("decide.minutes"),
          icon: "clock-edit-outline",
          onPress: () => setCorrecting(true),
        },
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
            {(visit.cancelled || visit.replacedBy) && (
              <Note
                tone="neutral"
                message={t(visit.replacedBy ? "visit.replaced" : "visit.cancelled")}
              />
            )}
            {visit.note && <Note tone="info" title={t("visit.officeNote")} message={visit.note} />}
            <VisitFacts visit={visit} />
          </>
        }
      >
        <VisitExceptions visit={visit} checkIn={positionOf(visit)} />
        {(visit.skipNote || visit.skipPhotoId) && (
          <ReasonNote reason={visit.skipReason} note={visit.skipNote} photoId={visit.skipPhotoId} />
        )}
        {visit.templates.map((template) => (
          <TemplateAnswers
            key={template.id}
            template={template}
            visit={visit}
            onDecide={setDeciding}
          />
        ))}
        {visit.templates.length === 0 && <Note tone="neutral" message={t("visit.noTasks")} />}
        <VisitDecisions visit={visit} />
      </SplitView>
      {placing.dialog}
      {deciding && (
        <DecisionDialog {...deciding} visit={visit} onClose={() => setDeciding(undefined)} />
      )}
      {correcting && <MinutesDialog visit={visit} onClose={() => setCorrecting(false)} />}
      {linkedPhoto >= 0 && (
        <PhotoViewer
          photos={photos}
          startAt={linkedPhoto}
          onClose={() => navigation.setParams({ photo: undefined })}
        />
      )}
    </Screen>
  );
}

export default function VisitDetailScreen(props: Props) {
  const t = useTexts("reports");
  const query = useApiQuery(
    getVisit,
    { params: { id: props.route.params.visitId } },
    { refetchInterval: 15_000, staleTime: 0 },
  );
  if (query.data) return <LoadedVisit {...props} visit={query.data} query={query} />;
  return (
    <Screen title={t("visit.title")}>
      <Awaited query={query} />
    </Screen>
  );
}

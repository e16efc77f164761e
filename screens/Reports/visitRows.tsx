import type { ListedVisit } from "@shelftrail/domain/api/history";
import {
  AppText,
  ExceptionPill,
  Icon,
  Pill,
  Row,
  TwoColumnCard,
  VisitPill,
  type TableColumn,
} from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { timesOf } from "../../utils/visitTimes";
import OutcomePill from "./OutcomePill";
import TwoLines from "./TwoLines";
import { useMinutesWords } from "./useMinutesWords";

interface Listed {
  visit: ListedVisit;
  /** The list is one brand's, so a stop that has ended shows how that brand's work did. */
  ofBrand: boolean;
}

function Status({ visit: { shownStatus }, ofBrand }: Listed) {
  if (ofBrand && shownStatus === "skipped") return <OutcomePill outcome="not_done" />;
  return <VisitPill status={shownStatus} />;
}

/** What the status does not say already. */
function Remarks({ flags, tasks, shownStatus }: ListedVisit) {
  const t = useTexts("reports");
  const done = tasks.filter(({ outcome }) => outcome === "done").length;
  const differs =
    shownStatus === "done" ? done < tasks.length : shownStatus === "skipped" && done > 0;
  return (
    <>
      {differs && <Pill soft label={t("history.tasksDone", { done, count: tasks.length })} />}
      {tasks.some(({ outcome }) => outcome === "voided") && (
        <Pill soft tone="error" label={t("photo.voided")} />
      )}
      {flags.map((flag) => flag !== "skipped" && <ExceptionPill key={flag} kind={flag} />)}
    </>
  );
}

function PhotoCount({ photosTaken: count, photosReceived: received }: ListedVisit) {
  const t = useTexts("reports");
  if (count === 0) return null;
  const tone = received < count ? "waiting" : "neutral";
  return (
    <Row accessible role="img" aria-label={t("visit.photosReceived", { received, count })} gap={4}>
      <Icon name="camera-outline" size={16} tone={tone} />
      <AppText variant="small" tone={tone}>
        {received < count ? t("history.someOf", { received, count }) : count}
      </AppText>
    </Row>
  );
}

export function VisitCard({ visit, ofBrand, onPress }: Listed & { onPress(): void }) {
  const format = useFormat();
  const times = [timesOf(visit, format), useMinutesWords()(visit)].filter(Boolean).join(" · ");
  return (
    <TwoColumnCard
      onPress={onPress}
      left={
        <>
          <AppText variant="title">{format.day(visit.date, "short")}</AppText>
          <Status visit={visit} ofBrand={ofBrand} />
        </>
      }
    >
      <TwoLines bold first={visit.storeName} second={visit.storeBranch} />
      <AppText variant="small" numberOfLines={1}>
        {visit.promoterName}
      </AppText>
      <Row wrap lineGap={spacing.xs}>
        {times !== "" && <AppText variant="small">{times}</AppText>}
        <PhotoCount {...visit} />
        <Remarks {...visit} />
      </Row>
    </TwoColumnCard>
  );
}

export function useVisitColumns(ofBrand: boolean): TableColumn<ListedVisit>[] {
  const minutesOf = useMinutesWords();
  const t = useTexts("reports");
  const format = useFormat();
  return [
    {
      title: t("history.date"),
      width: 100,
      render: ({ date }) => <TwoLines first={format.day(date)} />,
    },
    {
      title: t("filter.store"),
      flex: 2.2,
      render: (visit) => <TwoLines bold first={visit.storeName} second={visit.storeBranch} />,
    },
    { title: t("filter.promoter"), flex: 1.3, render: (visit) => visit.promoterName },
    {
      title: t("history.time"),
      width: 120,
      render: (visit) => (
        <TwoLines first={timesOf(visit, format) ?? "–"} second={minutesOf(visit)} />
      ),
    },
    { title: t("common:sections.photos"), width: 70, render: (visit) => <PhotoCount {...visit} /> },
    {
      title: t("filter.status"),
      flex: 1.7,
      render: (visit) => (
        <Row wrap gap={spacing.xs}>
          <Status visit={visit} ofBrand={ofBrand} />
          <Remarks {...visit} />
        </Row>
      ),
    },
  ];
}

import type { ListedVisit } from "@shelftrail/domain/api/history";
import { minutesInStore } from "@shelftrail/domain/rules/routeState";
import {
  AppText,
  ExceptionPill,
  Icon,
  Row,
  TwoColumnCard,
  VisitPill,
  type TableColumn,
} from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { timesOf } from "../../utils/visitTimes";
import TwoLines from "./TwoLines";

/** The status says "skipped" already. */
const flagPills = ({ flags }: ListedVisit) =>
  flags
    .filter((flag) => flag !== "skipped")
    .map((flag) => <ExceptionPill key={flag} kind={flag} />);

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

export function VisitCard({ visit, onPress }: { visit: ListedVisit; onPress(): void }) {
  const format = useFormat();
  const times = timesOf(visit, format);
  return (
    <TwoColumnCard
      onPress={onPress}
      left={
        <>
          <AppText variant="title">{format.day(visit.date, "short")}</AppText>
          <VisitPill status={visit.status} />
        </>
      }
    >
      <TwoLines bold first={visit.storeName} second={visit.storeAddress} />
      <AppText variant="small" numberOfLines={1}>
        {visit.promoterName}
      </AppText>
      <Row wrap lineGap={spacing.xs}>
        {times && <AppText variant="small">{times}</AppText>}
        <PhotoCount {...visit} />
        {flagPills(visit)}
      </Row>
    </TwoColumnCard>
  );
}

export function useVisitColumns(): TableColumn<ListedVisit>[] {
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
      render: (visit) => <TwoLines bold first={visit.storeName} second={visit.storeAddress} />,
    },
    { title: t("filter.promoter"), flex: 1.3, render: (visit) => visit.promoterName },
    {
      title: t("history.time"),
      width: 105,
      render(visit) {
        const minutes = minutesInStore(visit);
        return (
          <TwoLines
            first={timesOf(visit, format) ?? "–"}
            second={minutes !== null && format.duration(minutes)}
          />
        );
      },
    },
    { title: t("common:sections.photos"), width: 70, render: (visit) => <PhotoCount {...visit} /> },
    {
      title: t("filter.status"),
      flex: 1.7,
      render: (visit) => (
        <Row wrap gap={spacing.xs}>
          <VisitPill status={visit.status} />
          {flagPills(visit)}
        </Row>
      ),
    },
  ];
}

import { useNavigation } from "@react-navigation/native";
import type { Dashboard } from "@shelftrail/domain/api/dashboard";
import { Card, Column, EmptyState, Note, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { useIsWide, useSession, useTexts, useToday } from "../../hooks";
import DaySummary from "./DaySummary";
import ExceptionPanel from "./ExceptionPanel";
import MapPanel from "./MapPanel";
import { needsOf } from "./needs";
import NeedsPanel from "./NeedsPanel";
import PromoterPanel from "./PromoterPanel";
import type { Watching } from "./Remedies";
import TrendPanel from "./TrendPanel";

interface Props extends Pick<Watching, "onPlace"> {
  day: Dashboard;
  team: string | undefined;
  supervisorId: string | undefined;
}

export default function DayBoard({ day, team, supervisorId, onPlace }: Props) {
  const t = useTexts("reports");
  const navigation = useNavigation();
  const wide = useIsWide();
  const { date, now, checkIns, draftRoutes, waitingStops } = day;
  const { timezone, refusedEntryReason } = useSession().company;
  const moment = { date, now, timezone };
  const days = [...day.withoutRoute, ...day.routes];
  const needs = needsOf(days, day.skippedStops, moment, refusedEntryReason);
  const canPlan = date >= useToday();
  const plan = {
    label: t("start.plan.action"),
    onPress: () => navigation.navigate("RoutePlannerScreen", { date }),
  };
  const review = {
    label: t("day.review"),
    onPress: () => navigation.navigate("RoutesScreen", { date }),
  };
  const place = {
    label: t("attention.place"),
    onPress: () => onPlace({ kind: "waiting", supervisorId }),
  };
  const seeExceptions = () => navigation.navigate("ExceptionsScreen", team ? { team } : undefined);

  const promoters =
    days.length > 0 ? (
      <PromoterPanel days={days} moment={moment} onPlace={onPlace} />
    ) : (
      <Card>
        <EmptyState
          icon="map-marker-path"
          title={t("day.emptyTitle")}
          message={t("day.emptyMessage")}
          action={canPlan && plan}
        />
      </Card>
    );
  const map = days.length + checkIns.length > 0 && <MapPanel checkIns={checkIns} />;
  const exceptions = <ExceptionPanel {...day} onSeeAll={seeExceptions} />;
  const trend = <TrendPanel date={date} supervisorId={supervisorId} />;

  return (
    <>
      {waitingStops > 0 && canPlan && (
        <Note
          tone="warning"
          message={t("attention.waiting", { count: waitingStops })}
          action={place}
        />
      )}
      {needs.length > 0 && <NeedsPanel needs={needs} moment={moment} onPlace={onPlace} />}
      {draftRoutes > 0 && canPlan && (
        <Note tone="waiting" message={t("day.drafts", { count: draftRoutes })} action={review} />
      )}
      {days.length > 0 && <DaySummary days={days} />}
      {wide ? (
        <Row top gap={spacing.md}>
          <Column fill>
            {promoters}
            {trend}
          </Column>
          <Column fill>
            {map}
            {exceptions}
          </Column>
        </Row>
      ) : (
        <>
          {promoters}
          {exceptions}
          {map}
          {trend}
        </>
      )}
    </>
  );
}

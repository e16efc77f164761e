import { useNavigation } from "@react-navigation/native";
import type { Dashboard } from "@shelftrail/domain/api/dashboard";
import { Card, Column, EmptyState, Note, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { useIsWide, useTexts, useToday } from "../../hooks";
import DaySummary from "./DaySummary";
import ExceptionPanel from "./ExceptionPanel";
import MapPanel from "./MapPanel";
import PromoterPanel from "./PromoterPanel";
import TrendPanel from "./TrendPanel";

interface Props {
  day: Dashboard;
  team: string | undefined;
  supervisorId: string | undefined;
}

export default function DayBoard({ day, team, supervisorId }: Props) {
  const t = useTexts("reports");
  const navigation = useNavigation();
  const wide = useIsWide();
  const { date, routes, checkIns, draftRoutes } = day;
  const canPlan = date >= useToday();
  const plan = {
    label: t("start.routes.action"),
    onPress: () => navigation.navigate("RoutePlannerScreen", { date }),
  };
  const review = {
    label: t("day.review"),
    onPress: () => navigation.navigate("RoutesScreen", { date }),
  };
  const seeExceptions = () => navigation.navigate("ExceptionsScreen", team ? { team } : undefined);

  const promoters =
    routes.length > 0 ? (
      <PromoterPanel {...day} />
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
  const map = routes.length + checkIns.length > 0 && <MapPanel checkIns={checkIns} />;
  const exceptions = <ExceptionPanel {...day} onSeeAll={seeExceptions} />;
  const trend = <TrendPanel date={date} supervisorId={supervisorId} />;

  return (
    <>
      {draftRoutes > 0 && canPlan && (
        <Note tone="waiting" message={t("day.drafts", { count: draftRoutes })} action={review} />
      )}
      {routes.length > 0 && <DaySummary {...day} onSeeExceptions={seeExceptions} />}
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

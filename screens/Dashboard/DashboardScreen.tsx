import { getDashboard, type Dashboard } from "@shelftrail/domain/api/dashboard";
import { day } from "@shelftrail/domain/api/fields";
import {
  Card,
  Column,
  DateStepper,
  EmptyState,
  Note,
  Pill,
  QueryView,
  Row,
  Screen,
  SkeletonBlock,
} from "../../components";
import TeamScopeSwitch from "../../components/TeamScopeSwitch";
import { spacing } from "../../constants/theme";
import { useApiQuery, useFormat, useIsWide, useServices, useTexts, useToday } from "../../hooks";
import { useTeamScope } from "../../hooks/useTeamScope";
import type { ScreenProps } from "../../types/navigation";
import DaySummary from "./DaySummary";
import ExceptionPanel from "./ExceptionPanel";
import GettingStarted from "./GettingStarted";
import MapPanel from "./MapPanel";
import PromoterPanel from "./PromoterPanel";
import { KEPT_CURRENT } from "./refresh";
import TrendPanel from "./TrendPanel";

const SKELETON = [120, 78, 78, 78].map((height, index) => (
  <SkeletonBlock key={index} height={height} />
));

export default function DashboardScreen({ navigation, route }: ScreenProps<"DashboardScreen">) {
  const t = useTexts("reports");
  const format = useFormat();
  const wide = useIsWide();
  const today = useToday();
  const { queries } = useServices();
  const team = route.params?.team;
  const date = day.safeParse(route.params?.date).data ?? today;
  const scope = useTeamScope(team);
  const { supervisorId } = scope;
  const query = useApiQuery(
    getDashboard,
    { query: { date, supervisorId } },
    { ...KEPT_CURRENT, enabled: scope.ready },
  );
  const isNew = query.data?.setup.routes === false && query.data.openExceptions === 0;

  function board({ routes, checkIns, draftRoutes, ...shown }: Dashboard) {
    const plan = {
      label: t("start.routes.action"),
      onPress: () => navigation.navigate("RoutePlannerScreen", { date }),
    };
    const review = { label: t("day.review"), onPress: () => navigation.navigate("RoutesScreen") };
    const promoters =
      routes.length > 0 ? (
        <PromoterPanel routes={routes} date={shown.date} now={query.dataUpdatedAt} />
      ) : (
        <Card>
          <EmptyState
            icon="map-marker-path"
            title={t("day.emptyTitle")}
            message={t("day.emptyMessage")}
            action={date >= today && plan}
          />
        </Card>
      );
    const map = routes.length + checkIns.length > 0 && <MapPanel checkIns={checkIns} />;
    const exceptions = <ExceptionPanel {...shown} team={team} />;
    const trend = <TrendPanel date={date} supervisorId={supervisorId} />;

    return (
      <>
        {draftRoutes > 0 && date >= today && (
          <Note tone="waiting" message={t("day.drafts", { count: draftRoutes })} action={review} />
        )}
        {routes.length > 0 && <DaySummary routes={routes} />}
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

  return (
    <Screen
      title={t("common:sections.dashboard")}
      badge={
        !isNew &&
        query.dataUpdatedAt > 0 && (
          <Pill
            soft
            icon="autorenew"
            label={t("day.updated", { time: format.time(query.dataUpdatedAt) })}
          />
        )
      }
      onRefresh={() => queries.invalidate()}
    >
      {!isNew && (
        <Row wrap>
          <DateStepper
            value={date}
            onChange={(chosen) =>
              navigation.setParams({ date: chosen === today ? undefined : chosen })
            }
          />
          <TeamScopeSwitch
            scope={scope}
            onChange={(chosen) => navigation.setParams({ team: chosen })}
          />
        </Row>
      )}
      <QueryView query={query} skeleton={SKELETON}>
        {(data) => (isNew ? <GettingStarted setup={data.setup} /> : board(data))}
      </QueryView>
    </Screen>
  );
}

import { day } from "@shelftrail/domain/api/fields";
import { listRoutes, type Route } from "@shelftrail/domain/api/routes";
import { mondayOf } from "@shelftrail/domain/rules/dates";
import { basisOf } from "@shelftrail/domain/rules/routePlan";
import { isFinished, shownStatusOf } from "@shelftrail/domain/rules/routeState";
import { useState } from "react";
import {
  AppText,
  Avatar,
  Column,
  DateStepper,
  PagedList,
  RoutePill,
  Row,
  Screen,
  TwoColumnCard,
  type Action,
  type TableColumn,
} from "../../components";
import TeamScopeSwitch from "../../components/TeamScopeSwitch";
import { sharedStyles } from "../../constants/styles";
import { useApiQuery, useFormat, useIsWide, usePagedQuery, useTexts, useToday } from "../../hooks";
import { useTeamScope } from "../../hooks/useTeamScope";
import type { ScreenProps } from "../../types/navigation";
import PlaceDialog from "../Placing/PlaceDialog";
import BasisNote from "../Traffic/BasisNote";
import RouteWarnings from "./RouteWarnings";
import { storeTally } from "./storeNames";

const PAGE_SIZE = 40;

export default function RoutesScreen({
  navigation,
  route: { params },
}: ScreenProps<"RoutesScreen">) {
  const t = useTexts("routes");
  const format = useFormat();
  const today = useToday();
  const wide = useIsWide();
  const [placing, setPlacing] = useState(false);
  const date = day.safeParse(params?.date).data ?? today;
  const scope = useTeamScope(params?.team);
  const query = usePagedQuery(
    listRoutes,
    { query: { date, supervisorId: scope.supervisorId, limit: PAGE_SIZE } },
    { enabled: scope.ready },
  );
  const dayIsEmpty = query.data !== undefined && query.items.length === 0;
  const anyRoute = useApiQuery(listRoutes, { query: { limit: 1 } }, { enabled: dayIsEmpty }).data;
  const emptiness = anyRoute?.items.length === 0 ? "first" : "noneToday";

  const plan: Action = {
    label: t("plan"),
    icon: "plus",
    onPress: () => navigation.navigate("RoutePlannerScreen", { date: date < today ? today : date }),
  };
  const board: Action = {
    label: t("common:sections.week"),
    icon: "calendar-week",
    onPress: () =>
      navigation.navigate("WeekBoardScreen", { from: mondayOf(date), team: params?.team }),
  };
  const urgent: Action = {
    label: t("urgent.action"),
    icon: "flash-outline",
    onPress: () => setPlacing(true),
  };
  const open = ({ id }: Route) => navigation.navigate("RoutePlannerScreen", { routeId: id });
  const pill = (route: Route) => <RoutePill status={shownStatusOf(route, today)} />;

  function progressOf({ visits }: Route) {
    const finished = visits.filter(isFinished).length;
    const count = visits.length;
    return finished > 0 ? t("progress", { finished, count }) : t("common:stops", { count });
  }

  const columns: TableColumn<Route>[] = [
    {
      title: t("promoter"),
      flex: 2,
      render: ({ promoterName }) => (
        <Row>
          <Avatar name={promoterName} size={32} />
          <AppText variant="small" bold numberOfLines={2} style={sharedStyles.fill}>
            {promoterName}
          </AppText>
        </Row>
      ),
    },
    {
      title: t("columns.stops"),
      flex: 3,
      render: (route) => (
        <Column gap={2}>
          <AppText variant="small">{progressOf(route)}</AppText>
          <AppText variant="caption" muted numberOfLines={1}>
            {storeTally(route.visits)}
          </AppText>
          <RouteWarnings route={route} />
        </Column>
      ),
    },
    { title: t("columns.start"), width: 44, end: true, render: ({ startTime }) => startTime },
    {
      title: t("columns.distance"),
      width: 70,
      end: true,
      render: (route) => format.km(route.plannedKm),
    },
    {
      title: t("columns.time"),
      width: 90,
      end: true,
      render: (route) => format.duration(route.plannedMin),
    },
    { title: t("columns.status"), width: 120, end: true, render: pill },
  ];

  return (
    <Screen
      scroll={false}
      title={t("common:sections.routes")}
      mainAction={!dayIsEmpty && plan}
      actions={wide ? [urgent, board] : []}
      menu={wide ? [] : [urgent, board]}
    >
      <PagedList
        controls={
          <Row wrap>
            <DateStepper value={date} onChange={(next) => navigation.setParams({ date: next })} />
            <TeamScopeSwitch scope={scope} onChange={(team) => navigation.setParams({ team })} />
            {query.items.length > 0 && <BasisNote basis={basisOf(query.items)} />}
          </Row>
        }
        query={query}
        keyOf={({ id }) => id}
        columns={columns}
        onPressItem={open}
        empty={{
          icon: "map-marker-path",
          title: t(`${emptiness}.title`),
          message: t(`${emptiness}.message`),
          action: { ...plan, label: t(emptiness === "first" ? "planFirst" : "plan") },
        }}
        renderCard={(route) => (
          <TwoColumnCard
            onPress={() => open(route)}
            left={
              <>
                <AppText variant="title">{format.km(route.plannedKm)}</AppText>
                <AppText variant="caption" muted>
                  {format.duration(route.plannedMin)}
                </AppText>
                {pill(route)}
              </>
            }
          >
            <AppText variant="title">{route.promoterName}</AppText>
            <AppText variant="small">{`${route.startTime} · ${progressOf(route)}`}</AppText>
            <AppText variant="caption" muted numberOfLines={2}>
              {storeTally(route.visits)}
            </AppText>
            <RouteWarnings route={route} />
          </TwoColumnCard>
        )}
      />
      {placing && <PlaceDialog what={{ kind: "urgent" }} onClose={() => setPlacing(false)} />}
    </Screen>
  );
}

import { day } from "@shelftrail/domain/api/fields";
import { isFinished } from "@shelftrail/domain/rules/routeState";
import {
  AppText,
  Awaited,
  Column,
  Note,
  Screen,
  SectionTitle,
  SkeletonBlock,
  SplitView,
} from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { useAgenda } from "../../hooks/useAgenda";
import { useOutbox } from "../../hooks/useOutbox";
import { stopsOn } from "../../services/outbox/agenda";
import { stateOf } from "../../services/outbox/format";
import type { ScreenProps } from "../../types/navigation";
import ComingDays from "./today/ComingDays";
import DayProgress from "./today/DayProgress";
import NextStopCard from "./today/NextStopCard";
import NoRoute from "./today/NoRoute";
import OpenVisitCard from "./today/OpenVisitCard";
import RouteMap from "./today/RouteMap";
import StopCard from "./today/StopCard";
import { useWhen } from "./useWhen";

const SKELETON = [34, 210, 200, 100].map((height) => (
  <SkeletonBlock key={height} height={height} />
));

export default function TodayScreen({ navigation, route: { params } }: ScreenProps<"TodayScreen">) {
  const t = useTexts("field");
  const format = useFormat();
  const when = useWhen();
  const outbox = useOutbox();
  const { query, plan, fetchedAt, agenda, today, work } = useAgenda({ watch: true });

  const asked = day.safeParse(params?.date).data ?? today;
  const date = asked > today ? asked : today;
  const isToday = date === today;
  const showDay = (next?: string) => navigation.setParams({ date: next });
  const refresh = () => Promise.all([outbox.sendAll(), query.refetch()]);

  const { route, onRoute, offRoute } = stopsOn(date, plan, agenda);
  const open = [...agenda.stops.values()].filter(
    ({ visit }) => isToday && visit.status === "checked_in",
  );
  const next = isToday && open.length === 0 && onRoute.find(({ visit }) => !isFinished(visit));
  const troubled = work.items.filter((item) => stateOf(item) !== "waiting").length;
  const notSynced =
    plan && plan.date < today
      ? t("today.notSynced", { when: format.dateTime(fetchedAt) })
      : undefined;

  const urgent = (
    <>
      {troubled > 0 && (
        <Note
          tone="error"
          message={t("unsent.attention", { count: troubled })}
          action={{
            label: t("unsent.review"),
            onPress: () => navigation.navigate("UnsentWorkScreen"),
          }}
        />
      )}
      {open.map((stop) => (
        <OpenVisitCard key={stop.visit.id} stop={stop} today={today} />
      ))}
    </>
  );
  const rest = plan && (
    <>
      {offRoute.length > 0 && (
        <Column gap={spacing.sm}>
          <SectionTitle title={t("today.offRoute")} hint={t("today.offRouteHint")} />
          {offRoute.map((stop) => (
            <StopCard key={stop.visit.id} stop={stop} />
          ))}
        </Column>
      )}
      <ComingDays routes={plan.routes.filter((each) => each.date > date)} onPick={showDay} />
      <AppText variant="caption" muted centred>
        {t("today.synced", { when: when(fetchedAt) })}
      </AppText>
    </>
  );

  return (
    <Screen
      // Another day starts at the top, and so does the way to the next stop.
      key={`${date} ${onRoute.filter(({ visit }) => isFinished(visit)).length}`}
      title={format.nearDay(date, "long")}
      subtitle={format.nearDay(date) === format.day(date) ? undefined : format.day(date, "long")}
      mainAction={
        !isToday && {
          label: t("today.backToToday"),
          icon: "calendar-today",
          onPress: () => showDay(),
        }
      }
      scroll={!route}
      onRefresh={refresh}
    >
      {route ? (
        <SplitView
          onRefresh={refresh}
          asideHeight={200}
          aside={<RouteMap route={route} stops={onRoute} />}
          lead={
            <>
              <DayProgress route={route} stops={onRoute} isToday={isToday} />
              {urgent}
              {next && (
                <NextStopCard
                  key={next.visit.id}
                  stop={next}
                  number={onRoute.indexOf(next) + 1}
                  today={today}
                />
              )}
              {notSynced && (
                <Note tone="waiting" title={notSynced} message={t("today.notSyncedRouteHint")} />
              )}
            </>
          }
        >
          <Column gap={spacing.sm}>
            <SectionTitle title={t("today.stops")} />
            {onRoute.map((stop, index) => (
              <StopCard key={stop.visit.id} stop={stop} number={index + 1} />
            ))}
          </Column>
          {rest}
        </SplitView>
      ) : (
        <>
          {urgent}
          {plan ? (
            <NoRoute date={date} today={today} notSynced={notSynced} query={query} />
          ) : (
            <Awaited query={query} skeleton={SKELETON} />
          )}
          {rest}
        </>
      )}
    </Screen>
  );
}

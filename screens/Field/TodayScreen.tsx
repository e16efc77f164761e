import { day } from "@shelftrail/domain/api/fields";
import { isFinished } from "@shelftrail/domain/rules/routeState";
import { WORKABLE_UNTIL } from "@shelftrail/domain/rules/visitTime";
import { AppText, Awaited, Button, Note, Screen, SkeletonBlock, SplitView } from "../../components";
import { useFormat, useSession, useTexts } from "../../hooks";
import { useAgenda } from "../../hooks/useAgenda";
import { useOutbox } from "../../hooks/useOutbox";
import { stopInTheWay, stopsOn } from "../../services/outbox/agenda";
import type { ScreenProps } from "../../types/navigation";
import ComingDays from "./today/ComingDays";
import DayProgress from "./today/DayProgress";
import JustEnded from "./today/JustEnded";
import NextStopCard from "./today/NextStopCard";
import NoRoute from "./today/NoRoute";
import Notices from "./today/Notices";
import OpenVisitCard from "./today/OpenVisitCard";
import { isToDo, lastEndedOf, nextStopOf } from "./today/order";
import RouteMap from "./today/RouteMap";
import StopList from "./today/StopList";
import { useWhen } from "./useWhen";
import { useWorkableFrom } from "./useWorkableFrom";

const SKELETON = [34, 210, 200, 100].map((height) => (
  <SkeletonBlock key={height} height={height} />
));

export default function TodayScreen({ navigation, route: { params } }: ScreenProps<"TodayScreen">) {
  const t = useTexts("field");
  const format = useFormat();
  const when = useWhen();
  const outbox = useOutbox();
  const { company } = useSession();
  const { query, plan, fetchedAt, agenda, today } = useAgenda({ watch: true });
  const workableFrom = useWorkableFrom(today);

  const asked = day.safeParse(params?.date).data ?? today;
  const date = asked > today ? asked : today;
  const isToday = date === today;
  const showDay = (next?: string) => navigation.setParams({ date: next });
  const refresh = () => Promise.all([outbox.sendAll(), query.refetch()]);

  const { route, onRoute, offRoute } = stopsOn(date, plan, agenda);
  const atHand = isToday ? [...agenda.stops.values()] : [];
  const lastNight =
    isToday && workableFrom < today ? stopsOn(workableFrom, plan, agenda).onRoute : [];
  const next = isToday && nextStopOf(onRoute, lastNight);
  const ended = lastEndedOf(atHand);
  const notSynced =
    plan && plan.date < today
      ? t("today.notSynced", { when: format.dateTime(fetchedAt) })
      : undefined;

  const now = (
    <>
      {ended && <JustEnded stop={ended} />}
      <Notices plan={plan} date={date} />
      {atHand
        .filter(({ visit }) => visit.status === "checked_in")
        .map((stop) => (
          <OpenVisitCard key={stop.visit.id} stop={stop} workableFrom={workableFrom} />
        ))}
      {next && !stopInTheWay(next.stop, agenda, today) && (
        <NextStopCard key={next.stop.visit.id} {...next} today={today} />
      )}
      <StopList
        title={t("today.lastNight")}
        hint={t("today.lastNightHint", { time: WORKABLE_UNTIL })}
        stops={lastNight.filter(isToDo)}
        route={lastNight}
      />
    </>
  );
  const rest = plan && (
    <>
      <StopList
        title={t("today.offRoute")}
        hint={t("today.offRouteHint")}
        stops={offRoute.filter(({ visit }) => visit.routeId !== null)}
      />
      <StopList
        title={t("add.added")}
        stops={offRoute.filter((stop) => stop.visit.routeId === null && !isToDo(stop))}
      />
      {isToday && company.unplannedVisits && (
        <Button
          variant="outlined"
          icon="plus"
          label={t("add.action")}
          onPress={() => navigation.navigate("AddVisitScreen")}
        />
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
      key={`${date} ${atHand.filter(({ visit }) => isFinished(visit)).length}`}
      narrow={!route}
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
              {now}
              {notSynced && (
                <Note tone="waiting" title={notSynced} message={t("today.notSyncedRouteHint")} />
              )}
            </>
          }
        >
          <StopList title={t("today.stops")} stops={onRoute} route={onRoute} plan={plan} />
          {rest}
        </SplitView>
      ) : (
        <>
          {now}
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

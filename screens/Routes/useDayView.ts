import { timeOfDay } from "@shelftrail/domain/api/fields";
import type { RouteDetail } from "@shelftrail/domain/api/routes";
import { workingTimeOf } from "@shelftrail/domain/api/workingTime";
import { startOf } from "@shelftrail/domain/rules/routePlan";
import { dayPlanOf, scheduleDay } from "@shelftrail/domain/rules/schedule";
import { useSession } from "../../hooks";
import { useRoadTable } from "../../hooks/useRoads";
import { useStoresByIds } from "../../hooks/useStores";
import { useMember } from "../../hooks/useTeam";
import type { PlanForm } from "./planForm";

/** The form with its promoter and stores in full, and the times that follow from them. */
export function useDayView(form: PlanForm, route: RouteDetail | undefined) {
  const { company } = useSession();
  const own = route && route.promoter.id === form.promoterId ? route.promoter : undefined;
  const chosen = useMember(own ? null : form.promoterId).data;
  const promoter = own ?? chosen;
  const unsaved = form.stops.filter(({ id }) => !id).map(({ store }) => store.id);
  const details = useStoresByIds(unsaved).data;

  const stops = form.stops.map((stop) => ({
    ...stop,
    store: details?.find(({ id }) => id === stop.store.id) ?? stop.store,
    visit: route?.visits.find(({ id }) => id === stop.id),
  }));
  const places = stops.map(({ store, plannedMin }) => ({ hours: null, ...store, plannedMin }));
  const start = startOf(form.start, promoter ?? null, places);
  const roads = useRoadTable(promoter?.travelMode, start ? [start, ...places] : []);
  if (!promoter || !start || stops.length === 0) return { promoter, stops, start };

  const startTime = timeOfDay.safeParse(form.startTime).data ?? promoter.shiftStart;
  const head = { date: form.date, startLat: start.lat, startLon: start.lon, startTime };
  const { mealBreak } = workingTimeOf(company, promoter);
  const schedule = scheduleDay({
    ...dayPlanOf(head, places, promoter, company.speeds, mealBreak),
    roads,
  });
  return { promoter, stops, start, schedule };
}

export type DayView = ReturnType<typeof useDayView>;
export type ViewedStop = DayView["stops"][number];

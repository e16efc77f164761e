import type { RouteDetail, StopRemarks } from "@shelftrail/domain/api/routes";
import type { Store, StorePoint } from "@shelftrail/domain/api/stores";
import type { VisitStatus } from "@shelftrail/domain/api/visits";
import { editsBetween } from "@shelftrail/domain/rules/edits";
import type { Point } from "@shelftrail/domain/rules/geo";
import { pointOf, type Work } from "@shelftrail/domain/rules/routePlan";
import type { shownStatusOf } from "@shelftrail/domain/rules/routeState";

export type ShownStatus = ReturnType<typeof shownStatusOf>;

export interface FormStop extends Work, StopRemarks {
  /** The same in every version of a route, also when its visit was made anew. */
  key: string;
  /** Of its visit, once it is saved. */
  id?: string;
  status?: VisitStatus;
  store: StorePoint & Partial<Store>;
}

/** A route as the planner edits it. A null start or start time follows the promoter. */
export interface PlanForm {
  promoterId: string;
  date: string;
  start: Point | null;
  startTime: string | null;
  stops: FormStop[];
}

/** Appends stops, each keyed by its store and by which of that store's visits it is. */
export function withStops(stops: readonly FormStop[], added: readonly Omit<FormStop, "key">[]) {
  const all = [...stops];
  for (const stop of added) {
    let key = stop.store.id;
    while (all.some((other) => other.key === key)) key += "+";
    all.push({ ...stop, key });
  }
  return all;
}

const fieldsOf = ({ templateIds, plannedMin, note, doNext = false }: Work & StopRemarks) => ({
  templateIds,
  plannedMin,
  note: note || null,
  doNext,
});

export const formOf = (route: RouteDetail): PlanForm => ({
  promoterId: route.promoterId,
  date: route.date,
  start: route.customStart ? pointOf(route.startLat, route.startLon) : null,
  startTime: route.startTime,
  stops: withStops(
    [],
    route.visits.flatMap((visit) =>
      route.stores
        .filter(({ id }) => id === visit.storeId)
        .map((store) => ({ id: visit.id, status: visit.status, store, ...fieldsOf(visit) })),
    ),
  ),
});

export const bodyOf = ({ promoterId, date, start, startTime, stops }: PlanForm) => ({
  promoterId,
  date,
  startLat: start?.lat ?? null,
  startLon: start?.lon ?? null,
  startTime: startTime || null,
  stops: stops.map((stop) => ({ id: stop.id, storeId: stop.store.id, ...fieldsOf(stop) })),
});

export const samePlan = (a: PlanForm, b: PlanForm) =>
  JSON.stringify(bodyOf(a)) === JSON.stringify(bodyOf(b));

/** Whether a route is what saving this form would make it. */
export function isStoredAs(form: PlanForm, route: RouteDetail) {
  const bare = ({ stops, startTime, ...day }: PlanForm) => ({
    ...day,
    startTime: startTime || route.promoter.shiftStart,
    stops: stops.map((stop) => ({ ...stop, id: undefined })),
  });
  return samePlan(bare(form), bare(formOf(route)));
}

export const stopIn = (form: PlanForm, { key }: FormStop) =>
  form.stops.find((stop) => stop.key === key);

export const stopEdits = (was: FormStop, now: FormStop) =>
  editsBetween(fieldsOf(was), fieldsOf(now));

const dayOf = ({ promoterId, date, start, startTime }: PlanForm) => ({
  promoterId,
  date,
  start,
  startTime,
});

export const dayEdits = (was: PlanForm, now: PlanForm) => editsBetween(dayOf(was), dayOf(now));

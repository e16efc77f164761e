import type { RouteDetail, StopPlan } from "@shelftrail/domain/api/routes";
import type { Store, StorePoint } from "@shelftrail/domain/api/stores";
import type { VisitStatus } from "@shelftrail/domain/api/visits";
import type { Point } from "@shelftrail/domain/rules/geo";
import { isWorked, pointOf, sameIds } from "@shelftrail/domain/rules/routePlan";
import type { shownStatusOf } from "@shelftrail/domain/rules/routeState";

export type ShownStatus = ReturnType<typeof shownStatusOf>;

export type Tasks = Pick<StopPlan, "templateIds" | "plannedMin">;

export interface FormStop extends Tasks {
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

export const formOf = (route: RouteDetail): PlanForm => ({
  promoterId: route.promoterId,
  date: route.date,
  start: route.customStart ? pointOf(route.startLat, route.startLon) : null,
  startTime: route.startTime,
  stops: withStops(
    [],
    route.visits.flatMap(({ id, status, storeId, templateIds, plannedMin }) =>
      route.stores
        .filter((store) => store.id === storeId)
        .map((store) => ({ id, status, store, templateIds, plannedMin })),
    ),
  ),
});

export const bodyOf = ({ promoterId, date, start, startTime, stops }: PlanForm) => ({
  promoterId,
  date,
  startLat: start?.lat ?? null,
  startLon: start?.lon ?? null,
  startTime: startTime || null,
  stops: stops.map(({ id, store, templateIds, plannedMin }) => ({
    id,
    storeId: store.id,
    templateIds,
    plannedMin,
  })),
});

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

export const samePlan = (a: PlanForm, b: PlanForm) => same(bodyOf(a), bodyOf(b));

const stopIn = (form: PlanForm, { key }: FormStop) => form.stops.find((stop) => stop.key === key);

/** The stops of one form that another lacks. */
export const stopsNotIn = (form: PlanForm, other: PlanForm) =>
  form.stops.filter((stop) => !stopIn(other, stop));

const sharedKeys = (form: PlanForm, other: PlanForm) =>
  form.stops.filter((stop) => stopIn(other, stop)).map(({ key }) => key);

/** Their record, with each of these fields that I changed. */
function overlay<Item>(base: Item, mine: Item, theirs: Item, fields: (keyof Item)[]) {
  const merged = { ...theirs };
  for (const field of fields) if (!same(mine[field], base[field])) merged[field] = mine[field];
  return merged;
}

/** Lays my changes since `base` over the route as it now stands. Worked stops stay as they are. */
export function mergePlans(
  base: PlanForm,
  mine: PlanForm,
  theirs: PlanForm,
  { mayReorder }: { mayReorder: boolean },
): PlanForm {
  const stops = theirs.stops.flatMap((stop) => {
    const [was, own] = [stopIn(base, stop), stopIn(mine, stop)];
    if (isWorked(stop)) return stop;
    if (!own) return was ? [] : stop;
    return overlay(was ?? stop, own, stop, ["templateIds", "plannedMin"]);
  });

  mine.stops.forEach((own, index) => {
    if (stopIn(theirs, own)) return;
    const was = stopIn(base, own);
    if (was?.plannedMin === own.plannedMin && sameIds(was.templateIds, own.templateIds)) return;
    stops.splice(index, 0, { ...own, id: undefined, status: undefined });
  });

  if (mayReorder && !sameIds(sharedKeys(mine, base), sharedKeys(base, mine))) {
    const order = [...mine.stops, ...stops].map(({ key }) => key);
    stops.sort((a, b) => order.indexOf(a.key) - order.indexOf(b.key));
  }
  return { ...overlay(base, mine, theirs, ["promoterId", "date", "start", "startTime"]), stops };
}

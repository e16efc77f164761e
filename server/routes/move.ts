import type { MovedStops, StopPlan } from "@shelftrail/domain/api/routes";
import { LIMITS } from "@shelftrail/domain/limits";
import { metresBetween } from "@shelftrail/domain/rules/geo";
import { isWorked } from "@shelftrail/domain/rules/routePlan";
import { lockRoutes, routeIdsIn, type Planning } from "./held";
import {
  asNewStop,
  newPlan,
  slotKey,
  type Edit,
  type HeldRoute,
  type HeldStop,
  type PlannedStop,
  type RoutePlan,
  type Slot,
} from "./plan";
import { saveRoutes } from "./save";
import { loadSetting, type Setting } from "./setting";

interface Move {
  routeId: string;
  /** Null when nobody takes the stops. */
  to: Slot | null;
}

interface Outcome extends MovedStops {
  /** The routes whose every stop the taker already had. */
  needless: string[];
}

const asMoved = (stop: StopPlan): PlannedStop => ({ ...asNewStop(stop), moved: true });

/** Whether a stop still to come makes another needless. */
const doesAllOf = (own: PlannedStop & Partial<HeldStop>, other: StopPlan) =>
  own.storeId === other.storeId &&
  !isWorked(own) &&
  other.templateIds.every((id) => own.templateIds.includes(id));

/** A start point and time belong to one promoter's day. Another starts from their own home and shift. */
export const startFor = (route: RoutePlan, { promoterId }: Slot) =>
  promoterId === route.promoterId
    ? { start: route.start, startTime: route.startTime }
    : { start: null, startTime: null };

/** The edits that give a route another promoter or day. Its worked stops stay behind. */
export function relocation(
  before: HeldRoute,
  after: RoutePlan,
): [Edit & { after: RoutePlan }, ...Edit[]] {
  const worked = before.stops.filter(isWorked);
  const leaving = after.stops.filter((stop) => !worked.some(({ id }) => id === stop.id));
  if (slotKey(before) === slotKey(after) || worked.length === 0 || leaving.length === 0)
    return [{ before, after }];
  const stops = leaving.map((stop) => (stop.id ? asMoved(stop) : stop));
  return [{ after: { ...newPlan(after), stops } }, { before, after: { ...before, stops: worked } }];
}

/** Puts each stop where it adds the least distance, from `firstFree` on, keeping the order of the rest. */
function withStops(plan: RoutePlan, added: StopPlan[], firstFree: number, setting: Setting) {
  if (plan.stops.length === 0) return added.map(asMoved);
  const { start } = setting.dayOf(plan);
  const stops = [...plan.stops];
  for (const stop of added) {
    const here = setting.store(stop.storeId);
    const path = [start, ...stops.map(({ storeId }) => setting.store(storeId))];
    const detours = path.map((from, index) => {
      if (index < firstFree) return Infinity;
      const next = path.at(index + 1);
      const onward = next ? metresBetween(here, next) - metresBetween(from, next) : 0;
      return metresBetween(from, here) + onward;
    });
    stops.splice(detours.lastIndexOf(Math.min(...detours)), 0, asMoved(stop));
  }
  return stops;
}

/**
 * Moves the pending stops of routes to other promoters or days: for reassigning, deactivation and
 * absences alike. They join a route that is already there as far as it has room, without
 * doubling a stop that it has, and those that were published stay published.
 * With `withdrawRest`, what is left behind goes back to draft.
 * No route may both give and take in one call.
 */
export async function moveStops(
  planning: Planning,
  moves: readonly Move[],
  { withdrawRest = false } = {},
): Promise<Outcome> {
  const result: Outcome = { moved: 0, unplaced: [], needless: [] };
  if (moves.length === 0 && !planning.absence) return result;
  const slots = moves.flatMap(({ to }) => to ?? []);
  const takerIds = await routeIdsIn(planning.tx, slots);
  const routes = await lockRoutes(planning, [...moves.map((m) => m.routeId), ...takerIds.values()]);
  const setting = await loadSetting(planning.tx, [...routes, ...slots]);
  const held = new Map(routes.map((route) => [route.id, route]));

  const givers: Edit[] = [];
  const takers = new Map<string, Edit & { after: RoutePlan }>();

  /** Returns the stops that stay on the route, or null when the route as a whole has moved. */
  function hand(route: HeldRoute, to: Slot) {
    const pending = route.stops.filter((stop) => !isWorked(stop));
    if (pending.length === 0) return route.stops;
    const there = held.get(takerIds.get(slotKey(to)) ?? "");
    const taker = takers.get(slotKey(to)) ?? (there && { before: there, after: there });
    if (!taker) {
      const { promoterId, date } = to;
      const moved = { ...route, ...startFor(route, to), promoterId, date };
      const [arriving, ...staying] = relocation(route, moved);
      takers.set(slotKey(to), arriving);
      givers.push(...staying);
      result.moved += pending.length;
      return null;
    }

    const wanted = pending.filter((stop) => !taker.after.stops.some((own) => doesAllOf(own, stop)));
    if (wanted.length === 0) result.needless.push(route.id);
    const fitting = wanted.slice(0, LIMITS.stopsPerRoute - taker.after.stops.length);
    const left = wanted.slice(fitting.length);
    if (left.length === pending.length) return route.stops;
    const firstFree = (there?.stops.findLastIndex(isWorked) ?? -1) + 1;
    const stops = withStops(taker.after, fitting, firstFree, setting);
    const published = taker.after.published || route.published;
    takers.set(slotKey(to), { ...taker, after: { ...taker.after, stops, published } });
    result.moved += pending.length - left.length;
    return route.stops.filter((stop) => isWorked(stop) || left.includes(stop));
  }

  for (const { routeId, to } of moves) {
    const before = held.get(routeId);
    if (!before) continue;
    if (to) setting.checkAssignable(to.promoterId);
    const stops = to ? hand(before, to) : before.stops;
    if (!stops) continue;

    const started = stops.some(isWorked);
    const published = before.published && (started || !withdrawRest);
    if (stops.length === 0) givers.push({ before });
    else if (stops !== before.stops || published !== before.published)
      givers.push({ before, after: { ...before, stops, published } });

    for (const { storeId } of stops.filter((stop) => !isWorked(stop))) {
      const storeName = setting.store(storeId).name;
      result.unplaced.push({ routeId, date: before.date, storeId, storeName });
    }
  }

  await saveRoutes(planning, [...givers, ...takers.values()], setting);
  return result;
}

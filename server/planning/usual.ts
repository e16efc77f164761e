import type { StopPlan } from "@shelftrail/domain/api/routes";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { holdersOf, readRoutes, routeIdsIn, type Planning } from "../routes/held";
import { partsOf, usualSlot, withParts } from "../routes/parts";
import {
  asNewStop,
  everyStop,
  slotKey,
  type StoredRoute,
  type RoutePlan,
  type Slot,
} from "../routes/plan";

/** A promoter's day with cover undone, and without urgent calls and second tries. */
export interface UsualDay extends Slot, Pick<RoutePlan, "start" | "startTime"> {
  stops: StopPlan[];
  /** The days on which its stops now are. */
  holders: Slot[];
  /** It is just what its repeating days gave. */
  untouched: boolean;
}

/** Each stop of a route, taken apart by the days that its work is usually on. */
const piecesOf = (route: StoredRoute) =>
  everyStop(route).flatMap((stop) => {
    const usual = partsOf(stop).filter(({ once }) => !once);
    return [...groupBy(usual, (part) => slotKey(usualSlot(part, route)))].map(([key, parts]) => ({
      key,
      route,
      stop: withParts(stop, parts),
      left: parts[0].trail.at(0),
    }));
  });

/** The usual plan of those of these days that have one, by `slotKey`. An empty draft counts as one. */
export async function usualDays(planning: Planning, slots: readonly Slot[]) {
  const days = new Map<string, UsualDay>();
  if (slots.length === 0) return days;
  const dates = slots.map(({ date }) => date).sort();
  const promoterIds = [...new Set(slots.map(({ promoterId }) => promoterId))];
  const [ownIds, holders] = await Promise.all([
    routeIdsIn(planning.tx, slots),
    holdersOf(planning, promoterIds, { from: dates[0], to: dates[dates.length - 1] }),
  ]);
  const routes = await readRoutes(planning.tx, [
    ...ownIds.values(),
    ...holders.map(({ routeId }) => routeId),
  ]);
  const routeOn = new Map(routes.map((route) => [slotKey(route), route]));
  const piecesOn = groupBy(routes.flatMap(piecesOf), ({ key }) => key);

  for (const { promoterId, date } of slots) {
    const key = slotKey({ promoterId, date });
    const [route, pieces = []] = [routeOn.get(key), piecesOn.get(key)];
    if (pieces.length === 0 && route?.stops.length !== 0) continue;
    const stops = pieces.flatMap(({ stop, left }) => (left ? [] : stop));
    const away = pieces
      .flatMap(({ stop, left }) => (left ? { ...left, stop } : []))
      .sort((a, b) => a.position - b.position);
    const head = (stops.length === 0 && away.at(0)) || route;
    for (const { position, stop } of away) stops.splice(position, 0, stop);
    days.set(key, {
      promoterId,
      date,
      start: head?.start ?? null,
      startTime: head?.startTime ?? null,
      stops: stops.map(asNewStop),
      holders: [...new Set(pieces.map((piece) => piece.route))],
      untouched: stops.length > 0 && stops.every(({ generated }) => generated),
    });
  }
  return days;
}

import { isWorked } from "@shelftrail/domain/rules/routePlan";
import { leavingVisit } from "./parts";
import {
  newPlan,
  sameSlot,
  type Edit,
  type StoredRoute,
  type PlannedStop,
  type RoutePlan,
  type Slot,
} from "./plan";

/** A start point and time belong to one promoter's day. Another starts from their own home and shift. */
export const startFor = (route: RoutePlan, { promoterId }: Slot) =>
  promoterId === route.promoterId
    ? { start: route.start, startTime: route.startTime }
    : { start: null, startTime: null };

/** A stop as another route takes it over. */
export const asCopy = (stop: PlannedStop): PlannedStop =>
  stop.id ? { ...leavingVisit(stop), id: undefined, moved: true } : stop;

/** The edits that give a route another promoter or day. Its worked stops stay behind. */
export function relocation(
  before: StoredRoute,
  after: RoutePlan,
): [Edit & { after: RoutePlan }, ...Edit[]] {
  const worked = before.stops.filter(isWorked);
  const leaving = after.stops.filter((stop) => !worked.some(({ id }) => id === stop.id));
  if (sameSlot(before, after) || worked.length === 0 || leaving.length === 0)
    return [{ before, after }];
  return [
    { after: { ...newPlan(after), stops: leaving.map(asCopy) } },
    { before, after: { ...before, stops: worked } },
  ];
}

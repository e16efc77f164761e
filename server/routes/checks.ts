import {
  emptyRoute,
  notADraft,
  pastDay,
  routeEnded,
  routeStarted,
  stopWorked,
  tooManyStops,
  unknownStop,
} from "@shelftrail/domain/api/routeProblems";
import { LIMITS } from "@shelftrail/domain/limits";
import { isWorked, sameIds } from "@shelftrail/domain/rules/routePlan";
import { everyStop, sameSlot, sameStop, type Edit, type StoredRoute, type RoutePlan } from "./plan";
import type { PlanFacts } from "./planFacts";

export function whyNotPublishable(plan: RoutePlan, facts: PlanFacts, today: string) {
  if (plan.stops.length === 0) return emptyRoute();
  return plan.date < today ? pastDay() : facts.whyNotAssignable(plan.promoterId);
}

/** Throws the `Problem` that refuses an edit. */
export function checkEdit({ before, after }: Edit, facts: PlanFacts, today: string) {
  const inPlace = before && after && sameSlot(before, after);
  if (before) checkRecordStands(before, inPlace ? after : undefined, facts, today);
  if (!after) return;

  if (after.promoterId !== before?.promoterId) facts.checkAssignable(after.promoterId);
  checkStops(before, after, facts);
  if (after.published && !(before?.published && inPlace)) {
    const problem = whyNotPublishable(after, facts, today);
    if (problem) throw problem;
  }
}

/** The plan never rewrites what happened. `staying` is what remains on that promoter's day. */
function checkRecordStands(
  before: StoredRoute,
  staying: RoutePlan | undefined,
  facts: PlanFacts,
  today: string,
) {
  if (before.published && before.date < today) throw routeEnded();
  for (const worked of before.stops.filter(isWorked)) {
    if (!staying?.stops.some((stop) => stop.id === worked.id && sameStop(stop, worked)))
      throw stopWorked({ name: facts.store(worked.storeId).name });
    if (worked.checkInAt && before.published && !staying.published) throw routeStarted();
  }
}

function checkStops(before: StoredRoute | undefined, after: RoutePlan, facts: PlanFacts) {
  if (after.stops.length > LIMITS.stopsPerRoute) throw tooManyStops();
  const held = before ? everyStop(before) : [];
  const keptIds = after.stops.flatMap(({ id }) => id ?? []);
  if (held.filter(({ id }) => keptIds.includes(id)).length !== keptIds.length) throw unknownStop();
  if (before?.published) {
    const inFormerOrder = before.stops.map(({ id }) => id).filter((id) => keptIds.includes(id));
    if (
      !sameIds(
        keptIds.filter((id) => inFormerOrder.includes(id)),
        inFormerOrder,
      )
    )
      throw notADraft();
  }

  for (const stop of after.stops) {
    facts.checkStop(stop, stop.moved ? stop : held.find(({ id }) => id === stop.id));
  }
}

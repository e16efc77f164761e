import type { RouteChange, StopNews } from "../notices/routeWords";
import { coveredPromoter } from "./parts";
import {
  sameRemarks,
  sameSlot,
  sameStop,
  type Edit,
  type PlannedStop,
  type RoutePlan,
} from "./plan";
import type { PlanFacts } from "./planFacts";

const about = (kind: StopNews["kind"], stop: PlannedStop, facts: PlanFacts): StopNews => ({
  kind,
  store: facts.store(stop.storeId).name,
  ...(kind !== "removed" && { note: stop.note || undefined, doNext: stop.doNext || undefined }),
});

const told = (kind: RouteChange["kind"], route: RoutePlan, news?: StopNews[]): RouteChange => ({
  kind,
  routeId: route.id,
  promoterId: route.promoterId,
  date: route.date,
  stops: route.stops.length,
  news,
});

function changeOf(before: RoutePlan, after: RoutePlan, facts: PlanFacts): RouteChange[] {
  const gone = new Set(before.stops);
  const news = after.stops.flatMap((stop) => {
    const atThatStore = [...gone].filter(({ storeId }) => storeId === stop.storeId);
    const unclaimed = ({ id }: PlannedStop) => !after.stops.some((other) => other.id === id);
    const was = atThatStore.find(({ id }) => id === stop.id) ?? atThatStore.find(unclaimed);
    if (!was) return about("added", stop, facts);
    gone.delete(was);
    if (!sameStop(was, stop)) return about("changed", stop, facts);
    return sameRemarks(was, stop) ? [] : about("noted", stop, facts);
  });
  for (const stop of gone) news.push(about("removed", stop, facts));

  const startTime = facts.startTimeOf(after);
  const newTime = startTime === facts.startTimeOf(before) ? undefined : startTime;
  const newStart = before.start?.lat !== after.start?.lat || before.start?.lon !== after.start?.lon;
  if (news.length === 0 && !newTime && !newStart) return [];
  return [{ ...told("changed", after, news), newTime, newStart }];
}

/** What an edit means to the promoters whose phones show it. */
export function newsOf({ before, after }: Edit, facts: PlanFacts): RouteChange[] {
  if (before?.published && after?.published && sameSlot(before, after))
    return changeOf(before, after, facts);
  const lost = before?.published ? [told("withdrawn", before)] : [];
  if (!after?.published) return lost;

  const anothers =
    (before?.published && before.promoterId !== after.promoterId) ||
    after.stops.every(({ parts }) => coveredPromoter(parts, after.promoterId));
  const remarks = after.stops.flatMap((stop) =>
    stop.note || stop.doNext ? about("noted", stop, facts) : [],
  );
  return [...lost, told(anothers ? "taken_over" : "published", after, remarks)];
}

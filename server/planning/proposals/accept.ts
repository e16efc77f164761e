import type { Acceptance } from "@shelftrail/domain/api/proposals";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { sameIds } from "@shelftrail/domain/rules/routePlan";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { LIMITS } from "@shelftrail/domain/limits";
import type { ProposalResult, StoredRequest } from "../../db/tables/proposals";
import { inBatches, mapGently } from "../../jobs/batches";
import { withRoads } from "../../roads/tables";
import { idsOf, routeIdsIn, type Planning } from "../../routes/held";
import { applyPlacements } from "../../routes/place";
import { asNewStop, type RoutePlan } from "../../routes/plan";
import { loadCalendar, weekKey, type Calendar } from "../placing/calendar";
import { measure, pendingOf, positionOf, warningsOf, withWork } from "../placing/dayChange";
import type { Present } from "../placing/present";
import type { Wanted } from "../placing/task";
import { loadPromoters } from "./records";
import { repeatContracted } from "./repeating";
import { loadWanted } from "./wanted";

/** Few enough that other requests are answered in between. */
const PROMOTERS_A_BATCH = 20;

type Proposed = ProposalResult["routes"][number];

interface Change {
  before: RoutePlan;
  after: RoutePlan;
  added: Proposed["added"];
}

/** Finds what is left to do of a proposed day. Its own stops may have been worked since, but not changed. */
function stillWanted(calendar: Calendar, wanted: Wanted[]) {
  const byLine = groupBy(wanted, ({ line }) => line);

  function take(work: Proposed["added"][number], date: string) {
    const need = byLine.get(work.line)?.find(({ dates }) => dates.includes(date));
    const [usable] = calendar.facts.stillUsable([work]);
    if (!need || !usable || need.times === 0 || need.servedOn.includes(date)) return [];
    need.times--;
    return { ...work, ...usable };
  }

  return (route: Proposed): Change[] => {
    if (!calendar.takesWork(route)) return [];
    const before = calendar.planOn(route);
    const pendingIds = pendingOf(before).map(({ id }) => id);
    const left = (ids: string[]) => ids.filter((id) => pendingIds.includes(id));
    if (!sameIds(left(route.pendingIds), pendingIds)) return [];
    const added = route.added
      .flatMap((work) => take(work, route.date))
      .map((work) => ({ ...work, after: left(route.pendingIds.slice(0, work.after)).length }));
    return added.length > 0 ? [{ before, after: withWork(before, added), added }] : [];
  };
}

/** Time has passed, and shifts, hours and limits may have changed. */
async function stillFitting({ tx }: Planning, calendar: Calendar, changes: Change[]) {
  const days = await withRoads(
    tx,
    await mapGently(changes, ({ after }) => calendar.facts.dayOf(after)),
  );
  const minutesLeft = new Map<string, number>();
  const fits = await mapGently([...changes.entries()], ([index, { before, after }]) => {
    const [was, now] = [before, after].map((plan) => measure(calendar, plan, days[index]));
    const left = minutesLeft.get(weekKey(after)) ?? calendar.minutesLeft(after);
    if (warningsOf(was, now, left).length > 0 || after.stops.length > LIMITS.stopsPerRoute)
      return false;
    minutesLeft.set(weekKey(after), left - (now.whole.min - was.whole.min));
    return true;
  });
  return changes.filter((_, index) => fits[index]);
}

/**
 * Puts a proposal's work on the plan. What has happened since comes first: work is left out if its
 * day has changed or no longer has room, or if its store no longer needs it.
 */
export async function acceptRoutes(
  planning: Planning,
  present: Present,
  { request, routes, repeat }: { request: StoredRequest; routes: Proposed[]; repeat: boolean },
): Promise<Acceptance> {
  const { tx, today } = planning;
  const promoterIds = new Set(idsOf(await loadPromoters(tx, request.promoterIds)));
  const slots = routes.filter(({ promoterId }) => promoterIds.has(promoterId));
  const { wanted } = await loadWanted(tx, request, today);
  const calendar = await loadCalendar(tx, present, { slots, work: wanted, fill: request.fill });
  const possible = (await mapGently(slots, stillWanted(calendar, wanted))).flat();
  const changes = await stillFitting(planning, calendar, possible);

  const placements = changes.flatMap(({ after, added }) =>
    added.map((work) => ({
      promoterId: after.promoterId,
      date: after.date,
      startTime: after.startTime,
      position: positionOf(after, work),
      stop: asNewStop(work),
      line: work.line,
    })),
  );
  const byPromoter = [...groupBy(placements, ({ promoterId }) => promoterId).values()];
  for (const batch of inBatches(byPromoter, PROMOTERS_A_BATCH))
    await applyPlacements(planning, batch.flat());

  const days = changes.map(({ after }) => after);
  const changed = days.flatMap((day) => calendar.routeOn(day) ?? []);
  return {
    created: days.length - changed.length,
    changed: changed.length,
    published: changed.filter(({ published }) => published).length,
    routeIds: [...(await routeIdsIn(tx, days)).values()],
    leftOut: sumOf(routes, ({ added }) => added.length) - placements.length,
    repeating: repeat && request.fromContracts ? await repeatContracted(planning, placements) : 0,
  };
}

import { pastDay, stopGone, tooManyStops } from "@shelftrail/domain/api/routeProblems";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { isWorked } from "@shelftrail/domain/rules/routePlan";
import { statement } from "../db/transaction";
import { loadCover } from "./cover";
import type { Planning } from "./held";
import { mapParts } from "./parts";
import {
  asNewStop,
  everyStop,
  slotKey,
  type StoredRoute,
  type StoredStop,
  type PlannedStop,
  type Slot,
} from "./plan";
import { rearrange, stepFrom } from "./rearrange";

/** A visit that there is, or a new stop, and the day that it goes to. */
export type Placement = Slot & {
  /** Its index in that day once all are in. By default where it costs least. */
  position?: number;
  /** When the day starts, if it has no route yet and cannot start with the shift. */
  startTime?: string | null;
} & (
    | {
        visitId: string;
        /** Tasks that a skipped visit did finish, which its second try leaves out. */ finished?: string[];
      }
    | { stop: PlannedStop }
  );

/** Over `visits`. A second try that was taken off the plan again leaves its visit free for another. */
export const PLACEABLE = `visits.route_id is not null and (not visits.cancelled or visits.waiting) and not exists (
  select from visits copy where copy.id = visits.replaced_by
    and (not copy.cancelled or copy.waiting))`;

const selectPlaceable = statement<Slot & { id: string }>(
  `select id, promoter_id as "promoterId", date from visits where id = any ($1::uuid[]) and ${PLACEABLE}`,
);

/** The record stays as it is, so a visit that failed, or whose day is over, is placed as a copy. */
function secondTry(stop: StoredStop, route: StoredRoute, finished: string[] = []): PlannedStop {
  const templateIds = stop.templateIds.filter((id) => !finished.includes(id));
  const onRecord = route.stops.includes(stop);
  const step = stepFrom(route, everyStop(route).indexOf(stop), false);
  return mapParts(
    { ...asNewStop(stop), templateIds, note: stop.note, parts: stop.parts, moved: true },
    (part) => ({
      ...part,
      trail: [...part.trail, step],
      once: part.once || onRecord,
      sent: true,
      copyOf: [stop.id],
    }),
  );
}

interface Extras {
  /** A day that has just become an absence. What is not placed from it waits. */
  vacated?: Slot;
  publishDrafts?: boolean;
}

/**
 * Puts visits into days. Each joins a pending stop at its store, or else is inserted, or else starts
 * a route, which is published if all of its work was. No other stop changes its place in the order.
 */
export async function applyPlacements(
  planning: Planning,
  placements: readonly Placement[],
  { vacated, publishDrafts }: Extras = {},
) {
  const visitIds = placements.flatMap((placement) =>
    "visitId" in placement ? placement.visitId : [],
  );
  const [cover, sources] = await Promise.all([
    loadCover(planning),
    planning.tx.run(selectPlaceable, [visitIds]),
  ]);
  const targets = [...groupBy(placements, slotKey).values()].map((onOneDay) => ({
    ...onOneDay[0],
    stops: onOneDay.flatMap((placement) => ("stop" in placement ? placement.stop : [])),
  }));
  const plans = await rearrange(planning, cover, [
    ...sources,
    ...targets,
    ...(vacated ? [vacated] : []),
  ]);
  for (const target of targets) {
    if (target.date < planning.today) throw pastDay();
    plans.checkWorks(target);
  }

  function whereIn(placement: Placement) {
    const { position, startTime } = placement;
    const opens = startTime && !plans.dayOn(placement).before;
    return { position, starting: opens ? { start: null, startTime } : undefined };
  }

  let added = 0;
  function add(placement: Placement, stop: PlannedStop) {
    const arrival = { ...whereIn(placement), stop, merges: true };
    if (!plans.dayOn(placement).hasRoomFor(arrival)) throw tooManyStops();
    plans.add([placement], arrival);
    added++;
  }

  const routeOf = new Map(sources.map((source) => [source.id, plans.dayOn(source).before]));
  for (const placement of placements) {
    if ("stop" in placement) {
      add(placement, placement.stop);
      continue;
    }
    const { visitId } = placement;
    const route = routeOf.get(visitId);
    const stop = route && everyStop(route).find(({ id }) => id === visitId);
    if (!route || !stop || (isWorked(stop) && stop.status !== "skipped")) throw stopGone();
    routeOf.delete(visitId);
    if (stop.status !== "pending" || route.date < planning.today)
      add(placement, secondTry(stop, route, placement.finished));
    else
      plans.move(route, [placement], {
        ...whereIn(placement),
        only: (_, { id }) => id === visitId,
      });
  }
  if (vacated) plans.review(vacated);
  const outcome = await plans.save({ publishDrafts });
  return { ...outcome, moved: outcome.moved + added };
}

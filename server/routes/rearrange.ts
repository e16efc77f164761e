import { randomUUID } from "node:crypto";
import { promoterAbsent } from "@shelftrail/domain/api/absences";
import type { MovedStops } from "@shelftrail/domain/api/routes";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { isWorked } from "@shelftrail/domain/rules/routePlan";
import type { Cover } from "./cover";
import { Day, type Arrival } from "./day";
import { lockRoutes, routeIdsIn, type Planning } from "./held";
import { arrivedOn, leavingVisit, mapParts, partsOf, withParts } from "./parts";
import {
  everyStop,
  sameSlot,
  slotKey,
  type Draft,
  type CausedEdit,
  type Part,
  type PlannedStop,
  type RoutePlan,
  type Slot,
  type Step,
} from "./plan";
import { saveRoutes } from "./save";
import { loadPlanFacts } from "./planFacts";

type PartFilter = (part: Part, stop: PlannedStop) => boolean;

interface Move extends Pick<Arrival, "position" | "starting"> {
  /** By default all pending work moves. */
  only?: PartFilter;
  /** The giver's own work becomes the taker's, rather than cover. */
  forGood?: boolean;
}

export const stepFrom = (
  day: Slot & Partial<RoutePlan>,
  position: number,
  absent: boolean,
): Step => ({
  promoterId: day.promoterId,
  date: day.date,
  start: day.start ?? null,
  startTime: day.startTime ?? null,
  position,
  absent,
});

/** Adds each absent day on `way` to the trail, reusing the step of a day that is on it already. */
const passedAlong = (stop: PlannedStop, way: readonly Slot[], position: number) =>
  mapParts(stop, (part) =>
    way.slice(0, -1).reduce<Part>((passing, day) => {
      const step =
        passing.trail.find((left) => sameSlot(left, day)) ?? stepFrom(day, position, true);
      return { ...passing, trail: [...arrivedOn(passing, day).trail, { ...step, absent: true }] };
    }, part),
  );

/**
 * Moves pending work between days, for reassigning, cover, leavers and placing alike. Name every
 * day that may give or take, with the stops that will be new on it. Nothing is written until `save`.
 */
export async function rearrange(
  planning: Planning,
  cover: Cover,
  slots: readonly (Slot & Partial<Pick<Draft, "stops">>)[],
  leaverId?: string,
) {
  const routeIds = await routeIdsIn(planning.tx, slots);
  const routes = await lockRoutes(planning, [...routeIds.values()]);
  const facts = await loadPlanFacts(planning.tx, [...routes, ...slots]);
  const held = new Map(routes.map((route) => [slotKey(route), route]));
  const days = new Map<string, Day>();
  const moves: { from: Day; to: Day }[] = [];
  const unmoved = new Set<string | undefined>();

  function dayOn({ promoterId, date }: Slot) {
    const key = slotKey({ promoterId, date });
    const day = days.get(key) ?? new Day({ promoterId, date }, held.get(key));
    days.set(key, day);
    return day;
  }

  const hasLeft = ({ promoterId }: Slot) =>
    promoterId === leaverId || facts.whyNotAssignable(promoterId) !== undefined;
  const isUnworked = (slot: Slot) => hasLeft(slot) || cover.isAbsent(slot);

  function checkWorks(slot: Slot) {
    facts.checkAssignable(slot.promoterId);
    if (cover.isAbsent(slot)) throw promoterAbsent({ name: facts.promoter(slot.promoterId).name });
  }

  /** Offers the matching work of each pending stop to `taken`, and takes it off the day if that agrees. */
  function take(from: Slot, only: PartFilter, taken = (_piece: PlannedStop) => true) {
    const day = dayOn(from);
    for (const stop of day.stops.filter((own) => !isWorked(own))) {
      const sides = groupBy(partsOf(stop), (part) => only(part, stop));
      const [leaving, staying] = [sides.get(true), sides.get(false)];
      if (!leaving) continue;
      const piece = staying ? withParts(stop, leaving) : leavingVisit(stop);
      if (taken(piece)) day.replace(stop, staying && withParts(stop, staying));
    }
  }

  /** Sends work to the last day of `way`. What finds no room there stays. */
  function move(
    from: Slot,
    way: readonly Slot[],
    { only = () => true, forGood, ...how }: Move = {},
  ) {
    const [giver, taker] = [from, way[way.length - 1]].map(dayOn);
    const { before } = giver;
    if (!before || giver === taker) return;
    const arrived = new Set<string>();
    take(from, only, (piece) => {
      const position = everyStop(before).findIndex(({ id }) => id === piece.id);
      const left =
        forGood || hasLeft(from) ? [] : [stepFrom(before, position, cover.isAbsent(from))];
      const leaving = mapParts({ ...piece, moved: true }, (part) => ({
        ...part,
        trail: [...part.trail, ...left],
        sent: part.sent || before.published,
      }));
      // Two visits to one store on the giver's day stay two.
      const merges = left.length === 0 && !arrived.has(piece.storeId);
      const arrival = { ...how, stop: passedAlong(leaving, way, position), merges };
      if (!taker.hasRoomFor(arrival)) {
        unmoved.add(piece.id);
        return false;
      }
      taker.receive(arrival);
      arrived.add(piece.storeId);
      moves.push({ from: giver, to: taker });
      return true;
    });
  }

  /** Puts new work on the last day of `way`. */
  function add(way: readonly Slot[], { stop, position, ...how }: Arrival) {
    const passed = { stop: passedAlong(stop, way, position ?? 0) };
    dayOn(way[way.length - 1]).receive(way.length > 1 ? passed : { ...how, stop, position });
  }

  function editsOf(plans: Map<Day, RoutePlan>) {
    const [given, taken] = [groupBy(moves, ({ from }) => from), groupBy(moves, ({ to }) => to)];
    const edits = new Map<Day, CausedEdit>();
    for (const [day, after] of plans)
      edits.set(day, {
        before: day.before,
        after: everyStop(after).length > 0 ? after : undefined,
      });

    for (const [day, edit] of edits) {
      const taker = given.get(day)?.at(0)?.to;
      const taking = taker && edits.get(taker);
      if (edit.after || !taker || !taking?.after) continue;
      // A route that moves whole to a free day goes on being that route.
      const whole = [...(given.get(day) ?? []), ...(taken.get(taker) ?? [])].every(
        ({ from, to }) => from === day && to === taker,
      );
      if (whole && edit.before && !taking.before) {
        edits.set(taker, { before: edit.before, after: { ...taking.after, id: edit.before.id } });
        edits.delete(day);
      } else edit.mergedInto = taking.after.id;
    }
    return [...edits.values()].filter(({ before, after }) => before ?? after).map(withOwnIds);
  }

  async function save({ automatic = false, publishDrafts = false } = {}): Promise<MovedStops> {
    const changed = [...days.values()].filter((day) => day.changed);
    const plans = changed.map(
      (day) => [day, day.plan(facts, { unworked: isUnworked(day.slot), publishDrafts })] as const,
    );
    const edits = editsOf(new Map(plans)).map((edit) => ({ ...edit, automatic }));
    await saveRoutes(planning, edits, facts);

    const saved = edits.flatMap(({ after }) => after ?? []);
    const untouched = [...days.values()].flatMap((day) => (day.changed ? [] : (day.before ?? [])));
    return {
      moved: moves.length,
      unplaced: [...saved, ...untouched].flatMap(unplacedOn).sort(byDate),
      drafts: saved
        .filter((plan) => !isUnworked(plan) && hidesSentWork(plan))
        .map(({ id, date, promoterId }) => ({
          routeId: id,
          date,
          promoterName: facts.promoter(promoterId).name,
        }))
        .sort(byDate),
    };
  }

  const unplacedOn = (plan: RoutePlan) =>
    everyStop(plan)
      .filter((stop) => !isWorked(stop))
      .filter((stop) => isUnworked(plan) || unmoved.has(stop.id) || plan.waiting.includes(stop))
      .map(({ id, newId = "", storeId }) => ({
        visitId: id ?? newId,
        routeId: plan.id,
        date: plan.date,
        storeId,
        storeName: facts.store(storeId).name,
      }));

  /** Has a day's stops wait, or come back, now that its promoter has stopped or started working it. */
  function review(slot: Slot) {
    const day = dayOn(slot);
    if (!day.before) return;
    const { published, stops } = day.plan(facts, { unworked: isUnworked(slot) });
    day.changed ||= published !== day.before.published || stops.length !== day.before.stops.length;
  }

  return { facts, dayOn, hasLeft, checkWorks, take, move, add, review, save };
}

const byDate = (a: { date: string }, b: { date: string }) => a.date.localeCompare(b.date);

const hidesSentWork = ({ published, stops }: RoutePlan) =>
  !published && stops.some(({ parts }) => parts?.some(({ sent }) => sent));

/** A stop that came from another route is a new visit on this one. */
function withOwnIds(edit: CausedEdit): CausedEdit {
  const { before, after } = edit;
  if (!after) return edit;
  const stays = before && (!before.published || slotKey(before) === slotKey(after));
  const own = new Set(stays ? everyStop(before).map(({ id }) => id) : []);
  const renewed = (stop: PlannedStop) =>
    stop.id && own.delete(stop.id)
      ? stop
      : { ...stop, id: undefined, newId: stop.newId ?? randomUUID() };
  return {
    ...edit,
    after: { ...after, stops: after.stops.map(renewed), waiting: after.waiting.map(renewed) },
  };
}

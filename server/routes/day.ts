import { LIMITS } from "@shelftrail/domain/limits";
import { isWorked } from "@shelftrail/domain/rules/routePlan";
import { bestPosition } from "@shelftrail/domain/rules/schedule";
import { arrivedOn, joinStops, mapParts, partsOf, usualSlot } from "./parts";
import {
  everyStop,
  newPlan,
  sameSlot,
  type StoredRoute,
  type Part,
  type PlannedStop,
  type RoutePlan,
  type Slot,
} from "./plan";
import type { PlanFacts } from "./planFacts";

export interface Arrival {
  stop: PlannedStop;
  /** Its index in the day. By default the place that it once had there, or else the cheapest. */
  position?: number;
  /** How the day starts, if this is the first of its promoter's own work on it. */
  starting?: Pick<RoutePlan, "start" | "startTime">;
  /** It may join work of the same usual day, which cover keeps apart as the two visits that they were. */
  merges?: boolean;
}

const isSent = ({ sent }: Part) => sent === true;

/** One promoter's day while work comes and goes. `plan` puts it in order at the end. */
export class Day {
  changed = false;
  /** With those that were waiting. */
  stops: PlannedStop[];
  private head: RoutePlan;
  private arrivals: Arrival[] = [];

  constructor(
    readonly slot: Slot,
    readonly before?: StoredRoute,
  ) {
    this.head = before ?? newPlan({ ...slot, stops: [] });
    this.stops = [...everyStop(this.head)];
  }

  /** Without `rest`, takes the stop away. */
  replace(stop: PlannedStop, rest?: PlannedStop) {
    this.stops = this.stops.flatMap((own) => (own === stop ? (rest ?? []) : own));
    this.changed = true;
  }

  hasRoomFor(arrival: Arrival) {
    return this.all().length < LIMITS.stopsPerRoute || this.hostOf(arrival) !== undefined;
  }

  receive(arrival: Arrival) {
    const stop = mapParts(arrival.stop, (part) => arrivedOn(part, this.slot));
    const steps = partsOf(arrival.stop).flatMap(({ trail }) => trail);
    const formerly = steps.find((step) => sameSlot(step, this.slot));
    const starting = arrival.starting ?? formerly;
    if (starting && !this.all().some((own) => isWorked(own) || this.holdsWorkOf(own, this.slot)))
      this.head = { ...this.head, start: starting.start, startTime: starting.startTime };

    const host = this.hostOf(arrival);
    const earlier = this.arrivals.find((other) => other.stop === host);
    if (earlier) earlier.stop = joinStops(earlier.stop, stop);
    else if (host) this.replace(host, joinStops(host, stop));
    else this.arrivals.push({ stop, position: arrival.position ?? formerly?.position });
    this.changed = true;
  }

  /** On a day that nobody works, the pending stops wait: as a draft, or beside a route that has started. */
  plan(facts: PlanFacts, { unworked = false, publishDrafts = false }): RoutePlan {
    const ordered = this.inOrder(facts);
    const wasPublished = this.head.published;
    if (unworked && ordered.some(isWorked)) {
      const waiting = ordered.filter((stop) => !isWorked(stop));
      return { ...this.head, stops: ordered.filter(isWorked), waiting };
    }
    const withdrawn = (stop: PlannedStop) => mapParts(stop, (part) => ({ ...part, sent: true }));
    const stops = unworked && wasPublished ? ordered.map(withdrawn) : ordered;
    const parts = stops.flatMap(partsOf);
    return {
      ...this.head,
      published:
        !unworked &&
        (wasPublished || (parts.some(isSent) && (publishDrafts || parts.every(isSent)))),
      stops: stops.slice(0, LIMITS.stopsPerRoute),
      waiting: stops.slice(LIMITS.stopsPerRoute),
    };
  }

  private all() {
    return [...this.stops, ...this.arrivals.map(({ stop }) => stop)];
  }

  private holdsWorkOf(stop: PlannedStop, usual: Slot) {
    return partsOf(stop).some((part) => !part.once && sameSlot(usualSlot(part, this.slot), usual));
  }

  private hostOf({ stop, merges }: Arrival) {
    const usualDays = partsOf(stop).flatMap((part) =>
      part.once ? [] : usualSlot(part, this.slot),
    );
    return this.all().find(
      (own) =>
        own.storeId === stop.storeId &&
        !isWorked(own) &&
        (merges || !usualDays.some((usual) => this.holdsWorkOf(own, usual))),
    );
  }

  private inOrder(facts: PlanFacts) {
    let stops = this.stops;
    const firstFree = stops.findLastIndex(isWorked) + 1;
    const placed = this.arrivals.flatMap(({ stop, position = stop.doNext ? 0 : undefined }) =>
      position === undefined ? [] : { stop, position },
    );
    let index = firstFree - 1;
    for (const { stop, position } of placed.sort((a, b) => a.position - b.position)) {
      index = Math.max(position, index + 1);
      stops = stops.toSpliced(index, 0, stop);
    }

    const rest = this.arrivals.map(({ stop }) => stop).filter((stop) => !stops.includes(stop));
    if (stops.length === 0) return rest;
    for (const stop of rest) {
      const day = facts.dayOf({ ...this.head, stops });
      const [added] = facts.dayOf({ ...this.head, stops: [stop] }).stops;
      stops = stops.toSpliced(bestPosition(day, added, firstFree), 0, stop);
    }
    return stops;
  }
}

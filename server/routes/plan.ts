import { randomUUID } from "node:crypto";
import type { StopPlan, StopRemarks } from "@shelftrail/domain/api/routes";
import type { Visit } from "@shelftrail/domain/api/visits";
import type { Point } from "@shelftrail/domain/rules/geo";
import { sameIds, type Work } from "@shelftrail/domain/rules/routePlan";

/** One promoter's day. */
export interface Slot {
  promoterId: string;
  date: string;
}

/** A day that some work has left, and what it takes to put it back there. */
export interface Step extends Slot, Pick<RoutePlan, "start" | "startTime"> {
  position: number;
  /** It left because that day's promoter was absent. */
  absent: boolean;
}

/** One promoter's share of a stop. A stop has several once cover has joined it. */
export interface Part extends Work {
  /** The days that it has left, from the one that it is usually on. Empty while it is still there. */
  trail: Step[];
  /** It is not in the usual plan: an urgent call, or a second try. */
  once?: boolean;
  /** It was published, and only lies in a draft because of where it was moved or left. */
  sent?: boolean;
  /** The visits on phones whose work this is. */
  copyOf?: string[];
  /** The id that its caller gave it, by which a repeat of the call is known. */
  placedAs?: string;
}

export interface PlannedStop extends StopPlan, StopRemarks {
  /** Of a visit that its route already has. */
  id?: string;
  /** For a new visit, when its caller has chosen one. */
  newId?: string;
  status?: Visit["status"];
  published?: boolean;
  /** Read it with `partsOf`. */
  parts?: Part[] | null;
  /** Its repeating day made it, and nobody has touched its route since. */
  generated?: boolean;
  /** It comes from another route, with whatever store and templates it had there. */
  moved?: boolean;
}

/** What the office decides about a route. Its times, length and status follow from this. */
export interface RoutePlan extends Slot {
  id: string;
  /** Null starts at home, or else at the first stop. */
  start: Point | null;
  /** Null starts with the shift. */
  startTime: string | null;
  published: boolean;
  stops: readonly PlannedStop[];
  /** Stops that are off the route, and that it keeps until someone is given them. */
  waiting: readonly PlannedStop[];
}

export type StoredStop = PlannedStop &
  Pick<Visit, "id" | "seq" | "plannedArrival" | "status" | "checkInAt"> & {
    published: boolean;
    /** When it was skipped, if the phone was at the store then. */
    skippedThereAt?: string | null;
  };

/** A route as it is stored. It is also a plan: the one that changes nothing. */
export interface StoredRoute extends RoutePlan {
  version: number;
  stops: readonly StoredStop[];
  waiting: readonly StoredStop[];
}

/** No `before` creates a route, and no `after` deletes one. */
export interface Edit {
  before?: StoredRoute;
  after?: RoutePlan;
}

/** An edit, with how it came about. */
export interface CausedEdit extends Edit {
  /** The route that took a deleted one's stops. */
  mergedInto?: string;
  /** It follows from something else, so a generated draft goes on counting as untouched. */
  automatic?: boolean;
}

export type Draft = Slot & Pick<RoutePlan, "stops"> & Partial<Omit<RoutePlan, "id" | "waiting">>;

export const slotKey = ({ promoterId, date }: Slot) => promoterId + date;

export const sameSlot = (a: Slot, b: Slot) => a.promoterId === b.promoterId && a.date === b.date;

export const everyStop = <Stop>(route: { stops: readonly Stop[]; waiting?: readonly Stop[] }) =>
  route.waiting?.length ? [...route.stops, ...route.waiting] : route.stops;

/** The same stop, as a visit that does not exist yet. */
export const asNewStop = ({ storeId, templateIds, plannedMin }: StopPlan): StopPlan => ({
  storeId,
  templateIds,
  plannedMin,
});

export const newPlan = (draft: Draft): RoutePlan => ({
  id: randomUUID(),
  promoterId: draft.promoterId,
  date: draft.date,
  start: draft.start ?? null,
  startTime: draft.startTime ?? null,
  published: draft.published ?? false,
  stops: draft.stops.map((stop) => ({ ...asNewStop(stop), note: stop.note, doNext: stop.doNext })),
  waiting: [],
});

export const sameStop = (a: StopPlan, b: StopPlan) =>
  a.storeId === b.storeId && a.plannedMin === b.plannedMin && sameIds(a.templateIds, b.templateIds);

export const sameRemarks = (a: StopRemarks, b: StopRemarks) =>
  (a.note || null) === (b.note || null) && !a.doNext === !b.doNext;

export const sameStops = (a: readonly StopPlan[], b: readonly StopPlan[]) =>
  a.length === b.length && a.every((stop, index) => sameStop(stop, b[index]));

import { randomUUID } from "node:crypto";
import type { StopPlan } from "@shelftrail/domain/api/routes";
import type { Visit } from "@shelftrail/domain/api/visits";
import type { Point } from "@shelftrail/domain/rules/geo";
import { sameIds } from "@shelftrail/domain/rules/routePlan";

/** One promoter's day. */
export interface Slot {
  promoterId: string;
  date: string;
}

export interface PlannedStop extends StopPlan {
  /** Of a visit that its route already has. */
  id?: string;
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
}

export type HeldStop = StopPlan &
  Pick<Visit, "id" | "seq" | "plannedArrival" | "status" | "checkInAt"> & { published: boolean };

/** A route as it is stored. It is also a plan: the one that changes nothing. */
export interface HeldRoute extends RoutePlan {
  version: number;
  stops: readonly HeldStop[];
}

/** No `before` creates a route, and no `after` deletes one. */
export interface Edit {
  before?: HeldRoute;
  after?: RoutePlan;
}

export type Draft = Slot & Pick<RoutePlan, "stops"> & Partial<Omit<RoutePlan, "id">>;

export const slotKey = ({ promoterId, date }: Slot) => promoterId + date;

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
  stops: draft.stops.map(asNewStop),
});

export const sameStop = (a: StopPlan, b: StopPlan) =>
  a.storeId === b.storeId && a.plannedMin === b.plannedMin && sameIds(a.templateIds, b.templateIds);

export const sameStops = (a: readonly StopPlan[], b: readonly StopPlan[]) =>
  a.length === b.length && a.every((stop, index) => sameStop(stop, b[index]));

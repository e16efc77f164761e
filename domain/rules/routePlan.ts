import { LONGEST_VISIT_MIN, type Route, type RoutePromoter, type StopPlan } from "../api/routes";
import type { VisitStatus } from "../api/visits";
import type { Point } from "./geo";
import { commonBasis } from "./legs";

/** A stop that the promoter has begun or ended. The plan can no longer change it. */
export const isWorked = ({ status }: { status?: VisitStatus }) =>
  status === "checked_in" || status === "done" || status === "skipped";

export const pointOf = (lat?: number | null, lon?: number | null): Point | null =>
  typeof lat === "number" && typeof lon === "number" ? { lat, lon } : null;

/** Where a day starts: at the chosen point, or else at home, or else at its first stop. */
export const startOf = (
  chosen: Point | null,
  promoter: Pick<RoutePromoter, "homeLat" | "homeLon"> | null,
  stops: readonly Point[],
): Point | null => chosen ?? pointOf(promoter?.homeLat, promoter?.homeLon) ?? stops.at(0) ?? null;

export const sameIds = (a: readonly (string | undefined)[], b: readonly (string | undefined)[]) =>
  a.length === b.length && a.every((id, index) => id === b[index]);

export type Work = Pick<StopPlan, "templateIds" | "plannedMin">;

/** One stop that does both. Work that adds no task takes the longer of the two times, not their sum. */
export function joinedWork(own: Work, added: Work): Work {
  const more = added.templateIds.filter((id) => !own.templateIds.includes(id));
  const plannedMin =
    more.length === 0
      ? Math.max(own.plannedMin, added.plannedMin)
      : Math.min(own.plannedMin + added.plannedMin, LONGEST_VISIT_MIN);
  return { templateIds: [...own.templateIds, ...more], plannedMin };
}

export const basisOf = (routes: readonly Pick<Route, "distanceBasis" | "plannedKm">[]) =>
  commonBasis(
    routes.map((route) => ({ basis: route.distanceBasis, metres: route.plannedKm * 1000 })),
  );

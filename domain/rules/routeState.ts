import type { RouteStatus } from "../api/routes";
import type { Visit } from "../api/visits";

export const isFinished = ({ status }: Pick<Visit, "status">) =>
  status === "done" || status === "skipped";

/** The status of a route that is not a draft, from the visits that are still on it. */
export function publishedStatusOf(
  visits: readonly Pick<Visit, "status" | "checkInAt">[],
): RouteStatus {
  if (visits.length > 0 && visits.every(isFinished)) return "done";
  return visits.some((visit) => visit.checkInAt !== null) ? "in_progress" : "published";
}

/** What screens call a route: one whose day passed before it was done has "ended". */
export function shownStatusOf(route: { status: RouteStatus; date: string }, today: string) {
  const unfinished = route.status === "published" || route.status === "in_progress";
  return unfinished && route.date < today ? "ended" : route.status;
}

import type { Today } from "@shelftrail/domain/api/today";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { isFinished } from "@shelftrail/domain/rules/routeState";
import type { Stop } from "../../../services/outbox/stop";

/** A longer pause after midnight means that the promoter has gone home. */
const SAME_SHIFT_MS = 120 * MINUTE_MS;

export const isToDo = ({ visit }: Stop) => !isFinished(visit) && visit.status !== "checked_in";

/** The name of the colleague whose stop it usually is. */
export const coveredAt = ({ visit }: Stop, plan?: Pick<Today, "colleagues">) =>
  plan?.colleagues.find(({ id }) => id === visit.coversFor)?.name;

export const endOf = ({ visit }: Stop) => visit.checkOutAt ?? visit.skippedAt ?? "";

export const lastEndedOf = (stops: readonly Stop[]): Stop | undefined =>
  stops.filter(endOf).sort((a, b) => endOf(b).localeCompare(endOf(a)))[0];

/** The stop to go to, and its number. `lastNight` is yesterday's route, while it can still be worked. */
export function nextStopOf(todays: Stop[], lastNight: Stop[]) {
  const worksOn = lastNight.some(
    (stop) => Date.now() - Date.parse(stop.visit.leftAt ?? endOf(stop)) < SAME_SHIFT_MS,
  );
  const route = worksOn && lastNight.some(isToDo) ? lastNight : todays;
  const left = route.filter(isToDo);
  const stop = left.find(({ visit }) => visit.doNext) ?? left.at(0);
  return stop && { stop, number: route.indexOf(stop) + 1 };
}

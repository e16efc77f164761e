import type { StopPlan } from "@shelftrail/domain/api/routes";
import type { DayOutline, DayWarning } from "@shelftrail/domain/api/suggestions";
import type { Travel } from "@shelftrail/domain/rules/legs";
import { isWorked, joinedWork } from "@shelftrail/domain/rules/routePlan";
import { scheduleDay, type DayPlan } from "@shelftrail/domain/rules/schedule";
import type { StoredStop, PlannedStop, RoutePlan } from "../../routes/plan";
import type { Calendar } from "./calendar";

/** Work for a day. It joins the pending stop at its store, or else follows `after` of the pending stops. */
export interface AddedWork extends StopPlan {
  after: number;
  doNext?: boolean;
}

export const pendingOf = ({ stops }: RoutePlan) => stops.filter((stop) => !isWorked(stop));

/** Where work for this store is in a day that has it. */
export const positionOf = ({ stops }: Pick<RoutePlan, "stops">, { storeId }: StopPlan) =>
  stops.findIndex((stop) => stop.storeId === storeId && !isWorked(stop));

export function withWork(plan: RoutePlan, added: readonly AddedWork[]): RoutePlan {
  const pending = pendingOf(plan);
  const stops = [...plan.stops];
  for (const { after, storeId, templateIds, plannedMin, doNext } of added) {
    const work = { storeId, templateIds, plannedMin, doNext };
    const at = positionOf({ stops }, work);
    if (at < 0) {
      stops.splice(after < pending.length ? stops.indexOf(pending[after]) : stops.length, 0, work);
      continue;
    }
    const [host, own] = [stops[at], pending.indexOf(stops[at])];
    stops[at] = { ...host, ...joinedWork(host, work) };
    if (own >= 0) pending[own] = stops[at];
  }
  return { ...plan, stops };
}

type Stop = PlannedStop & Partial<StoredStop>;

/** The part of a day that lies ahead. Today that is from now, and from the store where the promoter last was. */
export function aheadOf({ facts, present }: Calendar, plan: RoutePlan): DayPlan {
  const day = facts.dayOf({ ...plan, stops: pendingOf(plan) });
  if (plan.date !== present.today) return day;
  const from = ({ storeId }: Stop, startMin: number) => {
    const { lat, lon } = facts.store(storeId);
    return { ...day, start: { lat, lon }, startsAtFirstStop: false, startMin };
  };
  const [last] = plan.stops
    .flatMap((stop: Stop) => {
      const thereAt = stop.checkInAt ?? stop.skippedThereAt;
      return thereAt ? { ...stop, thereAt } : [];
    })
    .sort((a, b) => b.thereAt.localeCompare(a.thereAt));
  if (last) {
    const busyUntil =
      last.status === "checked_in" ? present.minuteOf(last.thereAt) + last.plannedMin : 0;
    return from(last, Math.max(busyUntil, present.minute));
  }
  if (present.minute <= day.startMin) return day;
  // With no home, they have gone to the first stop that their phone shows.
  const first = day.startsAtFirstStop && plan.stops.find(({ published }) => published);
  return first ? from(first, present.minute) : { ...day, startMin: present.minute };
}

export type Measured = ReturnType<typeof measure>;

/** A day's length as its route will show it, and the times of what lies ahead. */
export function measure(calendar: Calendar, plan: RoutePlan, { roads }: Pick<Travel, "roads">) {
  const whole = scheduleDay({ ...calendar.facts.dayOf(plan), roads });
  const asPlanned = plan.date !== calendar.present.today && !plan.stops.some(isWorked);
  return { whole, ahead: asPlanned ? whole : scheduleDay({ ...aheadOf(calendar, plan), roads }) };
}

export const outlineOf = ({ whole, ahead }: Measured): DayOutline => ({
  km: whole.km,
  endsAt: ahead.endsAt,
});

/** What a day breaks by gaining work, when its week allows `minutesLeft` more. */
export function warningsOf(before: Measured, after: Measured, minutesLeft: number): DayWarning[] {
  const broken: [DayWarning, boolean][] = [
    ["past_shift", after.ahead.pastShiftStops > 0],
    ["closed", after.ahead.closedStops > before.ahead.closedStops],
    ["weekly_limit", after.whole.min - before.whole.min > minutesLeft],
  ];
  return broken.flatMap(([warning, holds]) => (holds ? warning : []));
}

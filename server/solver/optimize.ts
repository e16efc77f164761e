import {
  kmOf,
  scheduleDay,
  type DayPlan,
  type DaySchedule,
} from "@shelftrail/domain/rules/schedule";
import type { Logger } from "pino";
import { mapGently } from "../jobs/batches";
import type { DayOptimizer, Order } from "./dayOptimizer";
import { EXACT_UP_TO } from "./day/solveDay";
import { nearestFirst } from "./orderDay";

interface Tools {
  planner: DayOptimizer;
  log: Pick<Logger, "warn">;
}

interface OptimizedDay {
  /** The order to apply. */
  order: Order;
  before: DaySchedule;
  after: DaySchedule;
  approximate: boolean;
  /** A longer order that meets fewer closed stores, which `keepHours` would apply. */
  alternative:
    (Pick<DaySchedule, "km" | "min" | "waitMin" | "closedStops"> & { extraKm: number }) | null;
}

interface Candidate {
  order: Order;
  schedule: DaySchedule;
}

/**
 * Applies the shortest order that keeps the opening hours. Where that is longer than the present
 * order and `keepHours` does not allow it, applies the shortest of all and offers the other.
 */
export function optimizeDay(
  { planner, log }: Tools,
  day: DayPlan,
  keepHours = false,
): OptimizedDay {
  try {
    const inHours = keepingHours(day, planner.orderStops(day));
    if (keepHours || inHours.after.metres <= inHours.before.metres) return inHours;

    const alwaysOpen = { ...day, stops: day.stops.map((stop) => ({ ...stop, windows: null })) };
    const { order, schedule } = noLonger(day, planner.orderStops(alwaysOpen));
    const { km, min, waitMin, metres, closedStops } = inHours.after;
    const extraKm = kmOf(metres - schedule.metres);
    const alternative =
      closedStops < schedule.closedStops ? { km, min, waitMin, extraKm, closedStops } : null;
    return { ...inHours, order, after: schedule, alternative };
  } catch (err) {
    log.warn({ err }, "The day solver failed");
    return withoutSolver(day);
  }
}

/** Optimizes many days off the event loop, keeping the opening hours and then the shift. */
export async function optimizeDays(
  { planner, log }: Tools,
  days: readonly DayPlan[],
): Promise<OptimizedDay[]> {
  if (days.length === 0) return [];
  try {
    const orders = await planner.orderMany(days);
    return await mapGently([...days.keys()], (index) =>
      keepingShift(keepingHours(days[index], orders[index])),
    );
  } catch (err) {
    log.warn({ err }, "The day solver failed");
    return mapGently(days, (day) => keepingShift(withoutSolver(day)));
  }
}

/** The solver's order, unless the present one is as good. */
function keepingHours(day: DayPlan, solved: Order): OptimizedDay {
  const [now, found] = [present(day), judged(day, solved)];
  const gain =
    now.schedule.closedStops - found.schedule.closedStops ||
    now.schedule.metres - found.schedule.metres;
  return applying(gain > 0 ? found : now, now, day.stops.length > EXACT_UP_TO);
}

/** A shorter order can wait longer for stores to open. Distance alone is not worth overtime. */
function keepingShift(solved: OptimizedDay): OptimizedDay {
  const { order, before, after } = solved;
  const addsOvertime =
    after.pastShiftStops > 0 && (before.pastShiftStops === 0 || after.endMin > before.endMin);
  return addsOvertime && after.closedStops >= before.closedStops
    ? { ...solved, order: [...order.keys()], after: before }
    : solved;
}

const withoutSolver = (day: DayPlan) =>
  applying(noLonger(day, nearestFirst(day)), present(day), true);

function noLonger(day: DayPlan, order: Order): Candidate {
  const [now, found] = [present(day), judged(day, order)];
  return found.schedule.metres < now.schedule.metres ? found : now;
}

const applying = (chosen: Candidate, now: Candidate, approximate: boolean): OptimizedDay => ({
  order: chosen.order,
  before: now.schedule,
  after: chosen.schedule,
  approximate,
  alternative: null,
});

const present = (day: DayPlan) => judged(day, [...day.stops.keys()]);

/** No order is taken on trust: the schedule rule measures it. */
function judged(day: DayPlan, order: Order): Candidate {
  const complete =
    order.length === day.stops.length && day.stops.every((_, i) => order.includes(i));
  if (!complete) throw new Error("The order does not hold each stop once");
  const stops = order.map((index) => day.stops[index]);
  const start = (day.startsAtFirstStop && stops.at(0)) || day.start;
  return { order, schedule: scheduleDay({ ...day, start, stops }) };
}

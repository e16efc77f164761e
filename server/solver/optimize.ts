import {
  betterDayFirst,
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
  /** A better order that is longer or ends later than the present one, which `keepHours` would apply. */
  alternative: (DaySchedule & { extraKm: number }) | null;
}

interface Candidate {
  order: Order;
  schedule: DaySchedule;
}

/**
 * Applies the best order. Where that is longer or ends later than the present one, and `keepHours`
 * does not allow it, applies the best that is neither and offers the other.
 */
export function optimizeDay(
  { planner, log }: Tools,
  day: DayPlan,
  keepHours = false,
): OptimizedDay {
  try {
    const best = applying(day, planner.orderStops(day));
    if (keepHours || harmless(best)) return best;

    const safe = ifHarmless(applying(day, planner.orderStops(limited(day, best))));
    const extraKm = kmOf(best.after.metres - safe.after.metres);
    const worthOffering =
      betterDayFirst(best.after, safe.after) < 0 && !noWorse(safe.after, best.after);
    return { ...safe, alternative: worthOffering ? { ...best.after, extraKm } : null };
  } catch (err) {
    log.warn({ err }, "The day solver failed");
    return withoutSolver(day);
  }
}

/**
 * Optimizes many days off the event loop. A day ends later only to find more stores open, and gets
 * longer only for that or to wait less.
 */
export async function optimizeDays(
  { planner, log }: Tools,
  days: readonly DayPlan[],
): Promise<OptimizedDay[]> {
  async function solve(some: readonly DayPlan[]) {
    const orders = some.length > 0 ? await planner.orderMany(some) : [];
    return mapGently([...some.keys()], (index) => applying(some[index], orders[index]));
  }
  try {
    const results = await solve(days);
    const harmed = [...days.keys()].filter((index) => harmsNeedlessly(results[index]));
    const safe = await solve(harmed.map((index) => limited(days[index], results[index])));
    harmed.forEach((index, turn) => (results[index] = ifHarmless(safe[turn])));
    return results;
  } catch (err) {
    log.warn({ err }, "The day solver failed");
    return mapGently(days, withoutSolver);
  }
}

const noWorse = (a: DaySchedule, b: DaySchedule) =>
  a.metres <= b.metres && a.endMin <= b.endMin && a.closedStops <= b.closedStops;

const harmless = ({ before, after }: OptimizedDay) => noWorse(after, before);

const harmsNeedlessly = ({ before, after }: OptimizedDay) =>
  after.closedStops === before.closedStops &&
  (after.endMin > before.endMin ||
    (after.metres > before.metres && after.waitMin >= before.waitMin));

const ifHarmless = (result: OptimizedDay): OptimizedDay =>
  harmless(result) ? result : { ...result, order: [...result.order.keys()], after: result.before };

const limited = (day: DayPlan, { before: { metres, endMin } }: OptimizedDay) => ({
  ...day,
  within: { metres, endMin },
});

const withoutSolver = (day: DayPlan) => ({
  ...ifHarmless(applying(day, nearestFirst(day))),
  approximate: true,
});

/** This order, unless the present one is as good. */
function applying(day: DayPlan, solved: Order): OptimizedDay {
  const [now, found] = [judged(day, [...day.stops.keys()]), judged(day, solved)];
  const { order, schedule } = betterDayFirst(found.schedule, now.schedule) < 0 ? found : now;
  const approximate = day.stops.length > EXACT_UP_TO;
  return { order, before: now.schedule, after: schedule, approximate, alternative: null };
}

/** No order is taken on trust: the schedule rule measures it. */
function judged(day: DayPlan, order: Order): Candidate {
  const complete =
    order.length === day.stops.length && day.stops.every((_, i) => order.includes(i));
  if (!complete) throw new Error("The order does not hold each stop once");
  return { order, schedule: scheduleDay({ ...day, stops: order.map((i) => day.stops[i]) }) };
}

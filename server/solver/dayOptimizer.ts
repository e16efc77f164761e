import type { DayPlan } from "@shelftrail/domain/rules/schedule";
import { runThread } from "../jobs/thread";
import { orderDay } from "./orderDay";

/** Positions in a day's `stops`, in visiting order. */
export type Order = number[];

export interface DayOptimizer {
  /** The order that meets the fewest closed stores, and the shortest of those. */
  orderStops(day: DayPlan): Order;
  /** The same for many days, without holding up other requests. */
  orderMany(days: readonly DayPlan[]): Promise<Order[]>;
}

export const dayOptimizer: DayOptimizer = {
  orderStops: orderDay,
  orderMany: (days) => runThread("solver/orderDays", days),
};

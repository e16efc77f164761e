import { runThread } from "../jobs/thread";
import type { DayToOrder } from "./day/dayMatrix";
import { orderDay } from "./orderDay";

/** Positions in a day's `stops`, in visiting order. */
export type Order = number[];

export interface DayOptimizer {
  /** The order that meets the fewest closed stores, and the cheapest of those. */
  orderStops(day: DayToOrder): Order;
  /** The same for many days, without holding up other requests. */
  orderMany(days: readonly DayToOrder[]): Promise<Order[]>;
}

export const dayOptimizer: DayOptimizer = {
  orderStops: orderDay,
  orderMany: (days) => runThread("solver/orderDays", days),
};

import { metresBetween, type Point } from "@shelftrail/domain/rules/geo";

export interface DayOptimizer {
  orderStops(start: Point, stops: readonly Point[]): number[];
}

export const dayOptimizer: DayOptimizer = {
  orderStops(start, stops) {
    const left = stops.map((_, index) => index);
    const order: number[] = [];
    for (let at = start; left.length > 0; at = stops[order[order.length - 1]]) {
      left.sort((a, b) => metresBetween(at, stops[a]) - metresBetween(at, stops[b]));
      order.push(...left.splice(0, 1));
    }
    return order;
  },
};

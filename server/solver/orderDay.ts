import { metresBetween } from "@shelftrail/domain/rules/geo";
import type { DayPlan } from "@shelftrail/domain/rules/schedule";

export const EXACT_UP_TO = 12;

export function nearestFirst({ start, stops }: DayPlan): number[] {
  const left = stops.map((_, index) => index);
  const order: number[] = [];
  for (let at = start; left.length > 0; at = stops[order[order.length - 1]]) {
    left.sort((a, b) => metresBetween(at, stops[a]) - metresBetween(at, stops[b]));
    order.push(...left.splice(0, 1));
  }
  return order;
}

export const orderDay = nearestFirst;

import type { DayStop } from "@shelftrail/domain/rules/schedule";

// The solvers count in whole seconds from midnight.

export const END_OF_TIME = 1e9;
export const TOO_LATE = -1;

/** When a visit may begin: the first and the last second in each window that holds all of it. */
export type Openings = readonly number[];

export const ANY_TIME: Openings = [0, END_OF_TIME];

export function openingsOf({
  windows,
  plannedMin,
}: Pick<DayStop, "windows" | "plannedMin">): Openings {
  if (!windows) return ANY_TIME;
  const openings: number[] = [];
  for (const [open, close] of windows) {
    if (close - open >= plannedMin) openings.push(open * 60, (close - plannedMin) * 60);
  }
  return openings;
}

/** When the visit of someone who arrives then begins, or `TOO_LATE`. */
export function earliestStart(openings: Openings, arrival: number): number {
  for (let i = 0; i < openings.length; i += 2) {
    if (arrival <= openings[i + 1]) return Math.max(arrival, openings[i]);
  }
  return TOO_LATE;
}

/** The last arrival that lets the visit begin by `deadline`, or `TOO_LATE`. */
export function latestArrival(openings: Openings, deadline: number): number {
  for (let i = openings.length - 2; i >= 0; i -= 2) {
    if (openings[i] <= deadline) return Math.min(deadline, openings[i + 1]);
  }
  return TOO_LATE;
}

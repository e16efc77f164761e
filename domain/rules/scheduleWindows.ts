import type { MealBreak } from "../api/workingTime";
import { minutesOf, type TimeWindow } from "./hours";

// When visits and breaks may begin, for the schedule rule and the solvers alike.
// Times are whole seconds from midnight.

export const END_OF_TIME = 1e9;
export const TOO_LATE = -1;
const DAY_MIN = 1440;

/** When a visit may begin: the first and the last second in each window that holds all of it. */
export type Openings = readonly number[];

export const ANY_TIME: Openings = [0, END_OF_TIME];

export function openingsOf(windows: readonly TimeWindow[] | null, visitMin: number): Openings {
  if (!windows) return ANY_TIME;
  const openings: number[] = [];
  for (const [open, close] of windows) {
    if (close - open >= visitMin) openings.push(open * 60, (close - visitMin) * 60);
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

/** A store that is closed however soon it is reached is visited on arrival, like one that is always open. */
export const unlessOver = (openings: Openings, departure: number) =>
  earliestStart(openings, departure) === TOO_LATE ? ANY_TIME : openings;

/** A day's break: its length, and the first and the last second at which it may begin. */
export interface Meal {
  seconds: number;
  first: number;
  last: number;
}

/** There is none for a day that starts too late to need it, or whose shift ends before it. */
export function mealOf(day: {
  startMin: number;
  shiftEndMin: number;
  mealBreak?: MealBreak | null;
}): Meal | null {
  if (!day.mealBreak) return null;
  const { minutes, from, to } = day.mealBreak;
  for (const midnight of [0, DAY_MIN]) {
    const [first, last] = [midnight + minutesOf(from), midnight + minutesOf(to) - minutes];
    if (day.startMin < first + minutes && day.startMin <= last && first < day.shiftEndMin)
      return { seconds: minutes * 60, first: first * 60, last: last * 60 };
  }
  return null;
}

/** A visit that is longer than the break's whole window, and would run through it, stops for it. */
export function pausesFor(meal: Meal, openings: Openings, arrival: number, visit: number) {
  if (visit <= meal.last + meal.seconds - meal.first) return false;
  const opens = earliestStart(openings, arrival);
  const start = Math.max(opens, arrival);
  if (start >= meal.first || start + visit <= meal.last) return false;
  return (
    opens === TOO_LATE || earliestStart(openings, start + meal.seconds) === start + meal.seconds
  );
}

/** The arrival that a stop's times count from, when the break is taken on the way to it or in it. */
export function arrivalAfter(meal: Meal, openings: Openings, arrival: number, visit: number) {
  return pausesFor(meal, openings, arrival, visit)
    ? Math.max(arrival, earliestStart(openings, arrival)) + meal.seconds
    : Math.max(arrival, meal.first) + meal.seconds;
}

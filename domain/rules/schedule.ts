import type { SpeedTable } from "../api/speeds";
import type { User } from "../api/users";
import type { MealBreak } from "../api/workingTime";
import { weekdayOf } from "./dates";
import { legPricing, waitPriceOf } from "./dayCost";
import type { Point } from "./geo";
import { clockTime, minutesOf, windowBetween, windowsOn, type TimeWindow } from "./hours";
import { basisOf, legsAmong, type DistanceBasis, type Travel } from "./legs";
import {
  arrivalAfter,
  earliestStart,
  mealOf,
  openingsOf,
  pausesFor,
  TOO_LATE,
  type Meal,
  type Openings,
} from "./scheduleWindows";
import { sumOf } from "./sum";

export interface DayStop extends Point {
  plannedMin: number;
  /** That weekday's opening hours, in order. Null is always open. */
  windows: readonly TimeWindow[] | null;
}

/** One promoter's day, with its stops in visiting order. Times are minutes from midnight. */
export interface DayPlan extends Travel {
  start: Point;
  /** The day starts at whichever stop comes first, rather than at `start`. */
  startsAtFirstStop?: boolean;
  startMin: number;
  shiftEndMin: number;
  mealBreak?: MealBreak | null;
  stops: readonly DayStop[];
}

/** Why a visit fits no window: none that day, each shorter than the visit, or none left. */
type ClosedReason = "all_day" | "visit_too_long" | "too_late";

/** Times of day are `HH:MM`. */
export interface StopTimes {
  /** The leg that leads here. */
  km: number;
  travelMin: number;
  arrivesAt: string;
  /** For the store to open. */
  waitMin: number;
  startsAt: string;
  leavesAt: string;
  /** The day's break, if it is taken before this visit or `during` it. */
  mealBreak: { startsAt: string; endsAt: string; during: boolean } | null;
  closed: ClosedReason | null;
  pastShift: boolean;
}

export interface DaySchedule {
  stops: StopTimes[];
  metres: number;
  /** A route's `plannedKm`. */
  km: number;
  basis: DistanceBasis;
  /** A route's `plannedMin`: travel and visits, without waits or the break. */
  min: number;
  travelMin: number;
  /** For stores to open, and for the break's window. */
  waitMin: number;
  /** What planning keeps low: the legs and the waiting, at their prices. */
  cost: number;
  endsAt: string;
  /** The same in minutes from midnight, which go on counting overnight. */
  endMin: number;
  closedStops: number;
  pastShiftStops: number;
}

/** A day from the records that describe it. A shift that ends no later than it starts runs overnight. */
export function dayPlanOf(
  route: { date: string; startLat: number; startLon: number; startTime: string },
  stops: readonly (Point & { plannedMin: number; hours: string | null })[],
  promoter: Pick<User, "travelMode" | "shiftStart" | "shiftEnd">,
  speeds: SpeedTable,
  mealBreak: MealBreak | null = null,
): DayPlan {
  const weekday = weekdayOf(route.date);
  return {
    start: { lat: route.startLat, lon: route.startLon },
    startMin: minutesOf(route.startTime),
    shiftEndMin: windowBetween(promoter.shiftStart, promoter.shiftEnd)[1],
    mealBreak,
    travelMode: promoter.travelMode,
    speeds: speeds[promoter.travelMode],
    stops: stops.map(({ lat, lon, plannedMin, hours }) => ({
      lat,
      lon,
      plannedMin,
      windows: windowsOn(hours, weekday),
    })),
  };
}

export const kmOf = (metres: number) => metres / 1000;
const wholeMinutes = (seconds: number) => Math.round(seconds / 60);
const clockOf = (seconds: number) => clockTime(seconds / 60);

/** A stop in seconds. */
interface Step {
  travel: number;
  visit: number;
  openings: Openings;
}

/** The day's seconds, with a break at one of its steps or with none. */
function timeSteps(day: DayPlan, steps: Step[], taken?: { meal: Meal; at: number }) {
  let now = day.startMin * 60;
  const times = steps.map(({ travel, visit, openings }, index) => {
    const [setsOut, arrival] = [now, now + travel];
    const meal = taken?.at === index ? taken.meal : null;
    const ready = meal ? arrivalAfter(meal, openings, arrival, visit) : arrival;
    const opens = earliestStart(openings, ready);
    const start = Math.max(opens, ready);
    now = start + visit;
    return { setsOut, arrival, meal, ready, start, leaves: now, closed: opens === TOO_LATE };
  });
  return {
    times,
    closed: times.filter(({ closed }) => closed).length,
    overtime: Number(now > day.shiftEndMin * 60),
    wait: sumOf(times, ({ arrival, start }) => start - arrival) - (taken?.meal.seconds ?? 0),
    end: now,
  };
}

type Timing = ReturnType<typeof timeSteps>;

const betterFirst = (a: Timing, b: Timing) =>
  a.closed - b.closed || a.overtime - b.overtime || a.wait - b.wait || a.end - b.end;

/** The break goes where it costs least. A day that is over before it must begin can do without. */
function bestTiming(day: DayPlan, steps: Step[]): Timing {
  const plain = timeSteps(day, steps);
  const meal = mealOf(day);
  if (!meal) return plain;
  const ways = plain.times.flatMap(({ setsOut, leaves }, at) => {
    if (setsOut > meal.last || leaves <= meal.first) return [];
    const timing = timeSteps(day, steps, { meal, at });
    return { ...timing, delay: timing.times[at].leaves - leaves };
  });
  if (plain.end <= meal.last) ways.push({ ...plain, delay: 0 });
  return ways.sort((a, b) => betterFirst(a, b) || a.delay - b.delay)[0];
}

/** A stop's times as a promoter lives them. Whoever takes a break is expected only after it. */
function shownTimes({ arrival, meal, ready, start }: Timing["times"][number], step: Step) {
  const during = meal !== null && pausesFor(meal, step.openings, arrival, step.visit);
  const [arrives, starts] = meal && during ? [arrival, start - meal.seconds] : [ready, start];
  const breakFrom = (begins: number, { seconds }: Meal) => ({
    startsAt: clockOf(begins),
    endsAt: clockOf(begins + seconds),
    during,
  });
  return {
    arrivesAt: clockOf(arrives),
    waitMin: wholeMinutes(starts) - wholeMinutes(arrives),
    startsAt: clockOf(starts),
    mealBreak:
      meal && breakFrom(during ? meal.first : Math.min(ready - meal.seconds, meal.last), meal),
  };
}

/**
 * When each stop is reached. A visit waits for the first window that holds all of it; one that
 * fits none is marked closed and made on arrival. The day ends at its last stop.
 */
export function scheduleDay(day: DayPlan): DaySchedule {
  const origin = (day.startsAtFirstStop && day.stops.at(0)) || day.start;
  const legBetween = legsAmong(day, [origin, ...day.stops]);
  const legs = day.stops.map((_, index) => legBetween(index, index + 1));
  const steps = day.stops.map(({ windows, plannedMin }, index) => ({
    travel: legs[index].seconds,
    visit: plannedMin * 60,
    openings: openingsOf(windows, plannedMin),
  }));
  const { times, closed, wait, end } = bestTiming(day, steps);

  const stops = times.map((time, index): StopTimes => ({
    km: kmOf(legs[index].metres),
    travelMin: wholeMinutes(legs[index].seconds),
    ...shownTimes(time, steps[index]),
    leavesAt: clockOf(time.leaves),
    closed: time.closed ? closedReason(day.stops[index], steps[index]) : null,
    pastShift: time.leaves > day.shiftEndMin * 60,
  }));
  const metres = sumOf(legs, (leg) => leg.metres);
  const hours = steps.map(({ openings }) => openings);
  return {
    stops,
    metres,
    km: kmOf(metres),
    basis: basisOf(legs),
    min: wholeMinutes(sumOf(steps, ({ travel, visit }) => travel + visit)),
    travelMin: wholeMinutes(sumOf(steps, ({ travel }) => travel)),
    waitMin: wholeMinutes(wait),
    cost: sumOf(legs, legPricing(day, hours)) + waitPriceOf(day) * wait,
    endsAt: clockOf(end),
    endMin: wholeMinutes(end),
    closedStops: closed,
    pastShiftStops: stops.filter((stop) => stop.pastShift).length,
  };
}

function closedReason({ windows }: DayStop, { openings }: Step): ClosedReason {
  if (windows?.length === 0) return "all_day";
  return openings.length > 0 ? "too_late" : "visit_too_long";
}

/** Sorts the better of two days first: the one with fewer closed stores, and then the cheaper. */
export const betterDayFirst = (a: DaySchedule, b: DaySchedule) =>
  a.closedStops - b.closedStops || a.cost - b.cost;

/** The position, from `first` on, at which one more stop harms a day least. */
export function bestPosition(day: DayPlan, stop: DayStop, first = 0): number {
  const tried = [];
  for (let position = day.stops.length; position >= first; position--) {
    const stops = [...day.stops.slice(0, position), stop, ...day.stops.slice(position)];
    tried.push({ position, schedule: scheduleDay({ ...day, stops }) });
  }
  return tried.sort((a, b) => betterDayFirst(a.schedule, b.schedule))[0].position;
}

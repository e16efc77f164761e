import type { SpeedBand, SpeedTable } from "../api/speeds";
import type { User } from "../api/users";
import { weekdayOf } from "./dates";
import { metresBetween, type Point } from "./geo";
import { clockTime, minutesOf, windowBetween, windowsOn, type TimeWindow } from "./hours";

export interface DayStop extends Point {
  plannedMin: number;
  /** That weekday's opening hours, in order. Null is always open. */
  windows: readonly TimeWindow[] | null;
}

/** One promoter's day, with its stops in visiting order. Times are minutes from midnight. */
export interface DayPlan {
  start: Point;
  /** `start` is only the first stop's place, so another order starts elsewhere. */
  startsAtFirstStop?: boolean;
  startMin: number;
  shiftEndMin: number;
  speeds: readonly SpeedBand[];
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
  closed: ClosedReason | null;
  pastShift: boolean;
}

export interface DaySchedule {
  stops: StopTimes[];
  metres: number;
  /** A route's `plannedKm`. */
  km: number;
  /** A route's `plannedMin`: travel and visits, without waits. */
  min: number;
  travelMin: number;
  waitMin: number;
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
): DayPlan {
  const weekday = weekdayOf(route.date);
  return {
    start: { lat: route.startLat, lon: route.startLon },
    startMin: minutesOf(route.startTime),
    shiftEndMin: windowBetween(promoter.shiftStart, promoter.shiftEnd)[1],
    speeds: speeds[promoter.travelMode],
    stops: stops.map(({ lat, lon, plannedMin, hours }) => ({
      lat,
      lon,
      plannedMin,
      windows: windowsOn(hours, weekday),
    })),
  };
}

/**
 * A leg goes at the speed of the band that its length falls in, but never takes less time than
 * a shorter leg in a slower band would.
 */
export function travelSeconds(metres: number, speeds: readonly SpeedBand[]): number {
  let seconds = 0;
  for (let band = 0; band < speeds.length; band++) {
    const upTo = (speeds[band].upToKm ?? Infinity) * 1000;
    seconds = Math.max(seconds, (Math.min(metres, upTo) * 3.6) / speeds[band].kmh);
    if (metres <= upTo) break;
  }
  return Math.round(seconds);
}

export const kmOf = (metres: number) => metres / 1000;
const wholeMinutes = (seconds: number) => Math.round(seconds / 60);

/**
 * When each stop is reached. A visit waits for the first window that holds all of it; one that
 * fits none is marked closed and made on arrival. The day ends at its last stop.
 */
export function scheduleDay(day: DayPlan): DaySchedule {
  const total = { metres: 0, travel: 0, wait: 0, visits: 0 };
  let now = day.startMin * 60;

  const stops = day.stops.map((stop, index): StopTimes => {
    const metres = metresBetween(index === 0 ? day.start : day.stops[index - 1], stop);
    const travel = travelSeconds(metres, day.speeds);
    const visit = stop.plannedMin * 60;
    const arrival = now + travel;
    const startIn = ([open]: TimeWindow) => Math.max(arrival, open * 60);
    const fitting = stop.windows?.find((window) => startIn(window) + visit <= window[1] * 60);
    const start = fitting ? startIn(fitting) : arrival;
    now = start + visit;
    total.metres += metres;
    total.travel += travel;
    total.wait += start - arrival;
    total.visits += visit;
    return {
      km: kmOf(metres),
      travelMin: wholeMinutes(travel),
      arrivesAt: clockTime(arrival / 60),
      waitMin: wholeMinutes(start) - wholeMinutes(arrival),
      startsAt: clockTime(start / 60),
      leavesAt: clockTime(now / 60),
      closed: stop.windows && !fitting ? closedReason(stop.windows, stop.plannedMin) : null,
      pastShift: now > day.shiftEndMin * 60,
    };
  });

  return {
    stops,
    metres: total.metres,
    km: kmOf(total.metres),
    min: wholeMinutes(total.travel + total.visits),
    travelMin: wholeMinutes(total.travel),
    waitMin: wholeMinutes(total.wait),
    endsAt: clockTime(now / 60),
    endMin: wholeMinutes(now),
    closedStops: stops.filter((stop) => stop.closed).length,
    pastShiftStops: stops.filter((stop) => stop.pastShift).length,
  };
}

function closedReason(windows: readonly TimeWindow[], plannedMin: number): ClosedReason {
  if (windows.length === 0) return "all_day";
  return windows.some(([open, close]) => close - open >= plannedMin)
    ? "too_late"
    : "visit_too_long";
}

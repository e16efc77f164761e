import type { Leg, Travel } from "./legs";
import type { Openings } from "./scheduleWindows";

// A day's cost is in metres.

const WAIT_SHARE_OF_TRAVEL = 3 / 4;
/** Costs in such fractions add up exactly, in whatever order. */
const FRACTIONS = 64;

/**
 * The metres that a second of waiting is worth. It goes by the slowest speed, so that no detour is
 * cheaper than the wait that it would fill.
 */
export function waitPriceOf({ speeds }: Travel): number {
  const metresASecond = Math.min(...speeds.map(({ kmh }) => kmh)) / 3.6;
  return Math.round(WAIT_SHARE_OF_TRAVEL * metresASecond * FRACTIONS) / FRACTIONS;
}

/**
 * A leg costs its metres. Where a store could keep someone waiting, its time is priced as waiting
 * is, and its length makes up the rest: a long, quick leg is then no worse than the wait that it saves.
 */
export function legPricing(day: Travel & { startMin: number }, stops: readonly Openings[]) {
  const mayWait = stops.some((hours) => hours[hours.length - 2] > day.startMin * 60);
  const price = waitPriceOf(day);
  return ({ metres, seconds }: Leg) =>
    mayWait ? (1 - WAIT_SHARE_OF_TRAVEL) * metres + price * seconds : metres;
}

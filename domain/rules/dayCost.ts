import type { Travel } from "./legs";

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

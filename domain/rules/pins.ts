import { metresBetween, type Point } from "./geo";

export const CHECK_INS_TO_AGREE = 3;
/** About the size of a large store with its car park. */
export const SAME_SPOT_M = 100;

const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

/** The spot outside a store's radius on which most check-ins agree, if enough of them do. */
export function agreedSpot<CheckIn extends Point>(
  store: Point & { radiusM: number },
  checkIns: readonly CheckIn[],
): { spot: Point; checkIns: CheckIn[] } | null {
  const outside = checkIns.filter((checkIn) => metresBetween(store, checkIn) > store.radiusM);
  const agreeing = outside
    .map((centre) => outside.filter((other) => metresBetween(centre, other) <= SAME_SPOT_M))
    .reduce((largest, group) => (group.length > largest.length ? group : largest), []);
  if (agreeing.length < CHECK_INS_TO_AGREE) return null;
  const middle = (axis: keyof Point) => Number(mean(agreeing.map((each) => each[axis])).toFixed(6));
  return { spot: { lat: middle("lat"), lon: middle("lon") }, checkIns: agreeing };
}

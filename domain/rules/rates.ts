import type { OwnRates, Rates } from "../api/statements";

export const sameRates = (one: Rates, other: Rates) =>
  one.visitCents === other.visitCents && one.kmCents === other.kmCents;

export const paysAnything = ({ visitCents, kmCents }: Rates) =>
  visitCents !== null || kmCents !== null;

/**
 * The day from which rates hold unless the admin names one, so that no past day is priced anew.
 * Only where no rate has ever applied do they hold from the start. `usual` are the company's.
 */
export function newRatesStart(next: Rates, present: OwnRates, usual: OwnRates, today: string) {
  if (sameRates(next, present)) return present.startsOn;
  const everSet = [present, ...present.earlier, usual, ...usual.earlier].some(paysAnything);
  if (!everSet) return null;
  return present.startsOn !== null && present.startsOn > today ? present.startsOn : today;
}

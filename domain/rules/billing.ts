import type { AdjustedBilling, Billing } from "../api/statements";

/** False where nothing billed has a price, so that an amount of zero would say more than is known. */
export const hasAmount = ({ billed, unpriced, amountCents }: Billing) =>
  billed !== unpriced || amountCents !== 0;

/** Of the month's own days. Late work takes back a closed month's missed tasks, which must not hide these. */
export const ownMissed = ({ missed, adjustments }: AdjustedBilling) =>
  missed - (adjustments?.missed ?? 0);

import type { Billing } from "../api/statements";

/** False where nothing billed has a price, so that an amount of zero would say more than is known. */
export const hasAmount = ({ billed, unpriced, amountCents }: Billing) =>
  billed !== unpriced || amountCents !== 0;

import type { Product } from "../api/products";
import { chainKey } from "./storeKeys";

const PRICE_JUMP_PERCENT = 30;

/** Those of a brand's products that a store of this chain stocks. */
export function productsFor<Listed extends Pick<Product, "chains">>(
  products: readonly Listed[],
  chain: string | null,
) {
  const key = chainKey(chain);
  const named = [...new Set(products.flatMap(({ chains }) => chains))];
  const spellings = new Set(named.filter((name) => chainKey(name) === key));
  return products.filter(({ chains }) => !chains.length || chains.some((c) => spellings.has(c)));
}

export const isPriceJump = (lastCents: number, cents: number) =>
  Math.abs(cents - lastCents) * 100 > lastCents * PRICE_JUMP_PERCENT;

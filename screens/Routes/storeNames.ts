// A chain's stores may all have the same name.

export interface NamedStore {
  name: string;
  address?: string;
}

/** Stores inside a sentence. */
export const storesInWords = (stores: readonly NamedStore[]) =>
  stores.map(({ name, address }) => (address ? `${name} (${address})` : name)).join(", ");

/** A day in one line: "Mercado Sol ×3, Drogaria Vita". */
export function storeTally(stops: readonly { storeName: string }[]) {
  const counts = new Map<string, number>();
  for (const { storeName } of stops) counts.set(storeName, (counts.get(storeName) ?? 0) + 1);
  return [...counts].map(([name, count]) => (count > 1 ? `${name} ×${count}` : name)).join(", ");
}

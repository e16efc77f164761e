import { i18n } from "../../locales";

// A chain's stores may all have the same name.

export interface NamedStore {
  name: string;
  address?: string;
}

/** "1, 4 and 6". Hermes has no `Intl.ListFormat`. */
export const listInWords = (items: readonly (string | number)[]) =>
  items.length > 1
    ? i18n.t("routes:and", { others: items.slice(0, -1).join(", "), last: items.at(-1) })
    : items.join();

/** Stores inside a sentence. */
export const storesInWords = (stores: readonly NamedStore[]) =>
  listInWords(stores.map(({ name, address }) => (address ? `${name} (${address})` : name)));

/** A day in one line: "Mercado Sol ×3, Drogaria Vita". */
export function storeTally(stops: readonly { storeName: string }[]) {
  const counts = new Map<string, number>();
  for (const { storeName } of stops) counts.set(storeName, (counts.get(storeName) ?? 0) + 1);
  return [...counts].map(([name, count]) => (count > 1 ? `${name} ×${count}` : name)).join(", ");
}

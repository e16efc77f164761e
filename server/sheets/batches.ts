import { setImmediate as letOthersRun } from "node:timers/promises";

const ROWS_A_BATCH = 500;

export const inBatches = <Item>(items: readonly Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / ROWS_A_BATCH) }, (_, i) =>
    items.slice(i * ROWS_A_BATCH, (i + 1) * ROWS_A_BATCH),
  );

/** `map` for tens of thousands of rows: other requests are served between its batches. */
export async function mapGently<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Result,
) {
  const results: Result[] = [];
  for (const batch of inBatches(items)) {
    results.push(...batch.map((item) => work(item)));
    await letOthersRun();
  }
  return results;
}

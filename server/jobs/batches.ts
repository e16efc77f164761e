import { setImmediate as letOthersRun } from "node:timers/promises";

const ROWS_A_BATCH = 500;

export const inBatches = <Item>(items: readonly Item[], size = ROWS_A_BATCH): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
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

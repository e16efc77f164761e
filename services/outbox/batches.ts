import { LIMITS, MEGABYTE } from "@shelftrail/domain/limits";
import type { ChangeItem } from "./format";

const ENVELOPE_BYTES = 100;
const MOST_BYTES = LIMITS.jsonMb * MEGABYTE - ENVELOPE_BYTES;

/** By failures so far. A weak signal may carry a small request where a large one times out. */
const BATCH_SIZES = [LIMITS.changesPerSync, LIMITS.changesPerSync, 40, 8];

/** The oldest changes that fit in one request, and always at least one. */
export function nextBatch(waiting: readonly ChangeItem[]): ChangeItem[] {
  const encoder = new TextEncoder();
  const batch = [];
  let bytes = 0;
  for (const item of waiting.slice(0, BATCH_SIZES[waiting[0].failures] ?? 1)) {
    bytes += encoder.encode(`${JSON.stringify(item.change)},`).length;
    if (bytes > MOST_BYTES && batch.length > 0) break;
    batch.push(item);
  }
  return batch;
}

import { LIMITS, MEGABYTE } from "@shelftrail/domain/limits";
import { visitIdOf, type ChangeItem } from "./format";

const ENVELOPE_BYTES = 100;
const MOST_BYTES = LIMITS.jsonMb * MEGABYTE - ENVELOPE_BYTES;

/** By failures so far. A weak signal may carry a small request where a large one times out. */
const BATCH_SIZES = [LIMITS.changesPerSync, LIMITS.changesPerSync, 40, 8];

/** Order matters only within a visit. The reading of a document stands by itself. */
const laneOf = (item: ChangeItem) => visitIdOf(item) ?? item.id;

/** The changes that need not wait for any of `stuck`. */
export function clearOf(stuck: readonly ChangeItem[], changes: readonly ChangeItem[]) {
  const lanes = new Set(stuck.map(laneOf));
  return changes.filter((item) => !lanes.has(laneOf(item)));
}

/** The oldest changes that fit in one request, and always at least one. A stuck one goes alone. */
export function nextBatch(waiting: readonly ChangeItem[]): ChangeItem[] {
  if (waiting[0].stuck) return [waiting[0]];
  const encoder = new TextEncoder();
  const batch = [];
  let bytes = 0;
  for (const item of waiting.slice(0, BATCH_SIZES[waiting[0].failures] ?? 1)) {
    bytes += encoder.encode(`${JSON.stringify(item.change)},`).length;
    if (item.stuck || (bytes > MOST_BYTES && batch.length > 0)) break;
    batch.push(item);
  }
  return batch;
}

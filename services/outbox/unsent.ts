import { visitFinished } from "@shelftrail/domain/rules/visitWork";
import { stateOf, visitIdOf, type OutboxItem } from "./format";

/** All that the office does not have. Every sentence about it rests on this count. */
export interface Unsent {
  /** It will be sent without anybody's help. */
  waiting: number;
  /** It keeps failing, and is tried again every few minutes. */
  flagged: number;
  /** It will not be sent unless the user acts. */
  refused: number;
  /** Fields whose text is not an answer yet. */
  typed: number;
  /** Items that this version of the app cannot read. They are kept. */
  unreadable: number;
  total: number;
}

/** Another phone had ended its visit. The office has it all the same, and can accept it. */
export const isSecondRecord = ({ trouble }: OutboxItem) => trouble?.code === visitFinished.code;

/** A visit's second record counts once, however many changes it has. */
export function countUnsent(
  items: readonly OutboxItem[],
  drafts: readonly unknown[] = [],
  unreadable = 0,
): Unsent {
  const secondRecords = new Set(items.filter(isSecondRecord).map(visitIdOf)).size;
  const counts = {
    waiting: 0,
    flagged: 0,
    refused: secondRecords,
    typed: drafts.length,
    unreadable,
  };
  for (const item of items) if (!isSecondRecord(item)) counts[stateOf(item)] += 1;
  return { ...counts, total: Object.values(counts).reduce((sum, count) => sum + count) };
}

/** What is merely waiting for its turn, or for a signal, cannot be thrown away. */
export const canGiveUp = (item: OutboxItem) =>
  stateOf(item) !== "waiting" || (item.kind === "change" && item.stuck === true);

import { statement, type Tx } from "../db/transaction";

const insertReads = statement(`
  insert into document_reads (document_id, user_id, read_at)
  select id, $1, least(at, $4) from unnest($2::uuid[], $3::timestamptz[]) as read (id, at)
  on conflict do nothing`);

/** The first read time stands, and none lies after its receipt. */
export const recordReads = (
  tx: Tx,
  userId: string,
  reads: readonly { documentId: string; at: string }[],
  now: Date,
) =>
  tx.run(insertReads, [
    userId,
    reads.map((read) => read.documentId),
    reads.map((read) => read.at),
    now,
  ]);

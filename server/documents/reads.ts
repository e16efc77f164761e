import { statement, type Tx } from "../db/transaction";

// The lock makes a read and the file's replacement take turns.
const insertReads = statement(`
  insert into document_reads (document_id, user_id, read_at)
  select d.id, $1, least(read.at, $5)
  from unnest($2::uuid[], $3::timestamptz[], $4::text[]) as read (id, at, file_url)
    join documents d on d.id = read.id
  where (audience = 'all' or $1 = any (promoter_ids))
    and coalesce(read.file_url = d.file_url, read.at >= file_replaced_at, true)
  order by read.at
  for share of d
  on conflict do nothing`);

/**
 * A read counts only for the file that was read: the one that it names, or else the one that the
 * document had at its time. Any other is dropped, as is a read of a document that is gone or not
 * this promoter's. The first read time stands, and none lies after its receipt.
 */
export const recordReads = (
  tx: Tx,
  userId: string,
  reads: readonly { documentId: string; at: string; fileUrl?: string }[],
  now: Date,
) =>
  tx.run(insertReads, [
    userId,
    reads.map((read) => read.documentId),
    reads.map((read) => read.at),
    reads.map((read) => read.fileUrl),
    now,
  ]);

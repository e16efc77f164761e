import { randomUUID } from "node:crypto";
import { changedMeanwhile } from "@shelftrail/domain/api/writes";
import { statement, type Tx } from "../db/transaction";

const lockId = statement("select pg_advisory_xact_lock(hashtextextended($1, 0))");

/** For `defineCreate`: the record that already has the caller's id, or else a new one. */
export async function createOnce<Made>(
  tx: Tx,
  id: string | undefined,
  steps: { find(id: string): Promise<Made | undefined>; create(id: string): Promise<Made> },
): Promise<Made> {
  if (!id) return steps.create(randomUUID());
  // The second of a double click waits here for the first to commit.
  await tx.run(lockId, [tx.companyId + id]);
  return (await steps.find(id)) ?? steps.create(id);
}

/** For `defineChange` and `defineDelete`, once the record's row is locked. */
export function checkVersion(
  seen: number | undefined,
  held: { version: number },
  refusal: () => Error = changedMeanwhile,
) {
  if (seen !== undefined && seen !== held.version) throw refusal();
}

import { isDeepStrictEqual } from "node:util";
import type { FieldChanges, LoggedAction } from "@shelftrail/domain/api/audit";
import { statement, type Tx } from "../db/transaction";

export interface Change {
  action: LoggedAction;
  /** People are named by id alone, since the log outlasts an erased account. */
  userId?: string;
  visitId?: string;
  changes?: FieldChanges;
  note?: string;
}

const addEntries = statement(`
  insert into audit_log (actor_id, action, user_id, visit_id, changes, note)
  select $1, action, "userId", "visitId", coalesce(changes, '{}'), note
  from json_to_recordset($2) as (action text, "userId" uuid, "visitId" uuid, changes json, note text)`);

/** Adds to the admins' log, in the transaction that makes the change. */
export async function logChange(tx: Tx, actorId: string, change: Change | readonly Change[]) {
  await tx.run(addEntries, [actorId, JSON.stringify([change].flat())]);
}

/** A save that changed nothing leaves no entry. */
export async function logEdit(tx: Tx, actorId: string, edit: Change & { changes: FieldChanges }) {
  if (Object.keys(edit.changes).length > 0) await logChange(tx, actorId, edit);
}

/** Those of `fields` in which two states of a record differ. */
export function differences<Row>(
  before: Row,
  after: Row,
  fields: readonly (keyof Row & string)[],
): FieldChanges {
  return Object.fromEntries(
    fields
      .filter((field) => !isDeepStrictEqual(before[field], after[field]))
      .map((field) => [field, { from: before[field], to: after[field] }]),
  );
}

import type { Visit, VisitFlag } from "@shelftrail/domain/api/visits";
import { statement, type Tx } from "../db/transaction";
import { lockVisit } from "./locks";

const raise = statement(`
  insert into exceptions (visit_id, promoter_id, date, kind, raised_at)
  select *, $2 from json_to_recordset($1) as raised (id uuid, "promoterId" uuid, date date, kind text)
  on conflict (visit_id, kind) where change_key is null
    do update set closed_at = null where exceptions.closed_by is null`);

const settle = statement(
  "update exceptions set closed_at = $3 where visit_id = $1 and kind = $2 and change_key is null and closed_by is null",
);

const dropAll = statement("delete from exceptions where visit_id = $1 and change_key is null");

interface Flagging {
  before: Pick<Visit, "flags" | "checkInAt">;
  after: Pick<Visit, "id" | "promoterId" | "date" | "flags" | "checkInAt">;
}

/** Its check-in was taken back, and the exceptions that told of it have no evidence left. */
const beganAnew = ({ before, after }: Flagging) =>
  before.checkInAt !== null && before.checkInAt !== after.checkInAt;

/** Raises an exception for each flag that a visit gained, and closes that of each flag it lost. */
export function followFlags(tx: Tx, changed: readonly Flagging[], now: Date) {
  const writes: Promise<unknown>[] = [];
  const raised = changed.flatMap((change) => {
    const { id, promoterId, date, flags } = change.after;
    const had = beganAnew(change) ? [] : change.before.flags;
    if (beganAnew(change)) writes.push(tx.run(dropAll, [id]));
    for (const kind of had) if (!flags.includes(kind)) writes.push(tx.run(settle, [id, kind, now]));
    return flags
      .filter((flag) => !had.includes(flag))
      .map((kind) => ({ id, promoterId, date, kind }));
  });
  if (raised.length > 0) writes.push(tx.run(raise, [JSON.stringify(raised), now]));
  return Promise.all(writes);
}

async function reflag(
  tx: Tx,
  visitId: string,
  now: Date,
  edit: (flags: VisitFlag[]) => VisitFlag[],
) {
  const before = await lockVisit(tx, visitId);
  const flags = [...new Set(edit(before.flags))];
  if (flags.length === before.flags.length) return;
  await tx.db.updateTable("visits").set({ flags }).where("id", "=", visitId).execute();
  await followFlags(tx, [{ before, after: { ...before, flags } }], now);
}

/** For what is found outside a sync, such as a photo that was used before. One visit a transaction. */
export const raiseFlag = (tx: Tx, visitId: string, flag: VisitFlag, now: Date) =>
  reflag(tx, visitId, now, (flags) => [...flags, flag]);

/** For when its evidence is gone, such as a photo that the promoter removed. */
export const lowerFlag = (tx: Tx, visitId: string, flag: VisitFlag, now: Date) =>
  reflag(tx, visitId, now, (flags) => flags.filter((each) => each !== flag));

import { notFound } from "@shelftrail/domain/api/problems";
import type { AnsweredVisit } from "@shelftrail/domain/api/visits";
import { statement, type Tx } from "../db/transaction";
import { ANSWERED_VISIT } from "./visitJson";

/** Of the advisory lock that whoever changes a promoter's record takes, before the routes' rows. */
export const promoterKey = (promoter: string) => `hashtextextended(${promoter}::text, 0)`;

const lockPromoter = statement(
  `select pg_advisory_xact_lock(${promoterKey("promoter_id")}) from visits where id = $1`,
);
const lockRoute = statement(
  "select from routes where id = (select route_id from visits where id = $1) for no key update",
);
const selectVisit = statement<{ visit: AnsweredVisit }>(
  `select ${ANSWERED_VISIT} as visit from visits v where id = $1`,
);

export async function readVisit(tx: Tx, id: string) {
  const row = (await tx.run(selectVisit, [id])).at(0);
  if (!row) throw notFound();
  return row.visit;
}

/** Waits for its promoter's batches only. */
export async function holdVisit(tx: Tx, id: string) {
  const [, visit] = await Promise.all([tx.run(lockPromoter, [id]), readVisit(tx, id)]);
  return visit;
}

/** Waits for its promoter's batches and for edits of its route. A second call in one transaction could deadlock. */
export async function lockVisit(tx: Tx, id: string) {
  const [, , visit] = await Promise.all([
    tx.run(lockPromoter, [id]),
    tx.run(lockRoute, [id]),
    readVisit(tx, id),
  ]);
  return visit;
}

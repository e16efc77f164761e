import { notFound } from "@shelftrail/domain/api/problems";
import {
  acceptSecondRecord,
  getSecondRecord,
  nothingToAccept,
} from "@shelftrail/domain/api/visitsReview";
import { readChange } from "@shelftrail/domain/rules/syncBatch";
import { secondRecordOf, skipOf } from "@shelftrail/domain/rules/visitSecondRecord";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { loadHeld } from "./batchLoad";
import { storeBatch } from "./batchStore";
import { recordDecision } from "./decisions";
import { holdVisit } from "./locks";
import { SECOND_RECORD } from "./refusals";

async function loadSecondRecord(tx: Tx, visitId: string, timezone: string) {
  const first = await holdVisit(tx, visitId);
  const { promoterId } = first;
  const { deactivatedAt } = await tx.db
    .selectFrom("users")
    .select("deactivatedAt")
    .where("id", "=", promoterId)
    .executeTakeFirstOrThrow();
  const rows = await tx.db
    .selectFrom("keptChanges")
    .selectAll()
    .where("visitId", "=", visitId)
    .orderBy("turn")
    .execute();
  if (rows.length === 0) throw notFound();

  const accepted = new Set(first.decisions.flatMap(({ clientIds = [] }) => clientIds));
  const waiting = rows.filter(({ clientId }) => !accepted.has(clientId));
  const kept = waiting.map(({ body, sentAt, receivedAt }) => ({
    sent: readChange(JSON.parse(body)),
    receipt: {
      now: new Date(receivedAt),
      sentAt,
      timezone,
      deactivatedAt: deactivatedAt && deactivatedAt <= receivedAt ? deactivatedAt : null,
    },
  }));
  const batch = kept.map(({ sent }) => sent);
  const held = await loadHeld(tx, { promoterId }, [...batch, skipOf(first)]);
  const clientIds = waiting.map(({ clientId }) => clientId);
  return { first, held, batch, clientIds, ...secondRecordOf(first, kept, held) };
}

const show = handle(getSecondRecord, ({ tx, actor, params }) =>
  loadSecondRecord(tx, params.id, actor.timezone),
);

const accept = handle(acceptSecondRecord, async (call) => {
  const { tx, actor, params, body, now } = call;
  const record = await loadSecondRecord(tx, params.id, actor.timezone);
  const { first, visit, clientIds } = record;
  if (clientIds.length === 0) return first;
  if (!record.acceptable) throw nothingToAccept();

  const verdicts = record.batch
    .filter((_, i) => !record.held.ledger.includes(clientIds[i]))
    .map((sent) => ({ sent, outcome: "applied" as const }));
  const visits = new Map([[visit.id, visit]]);
  storeBatch(tx, visit.promoterId, record.held, { verdicts, visits, reads: [] }, now);
  await tx.db
    .updateTable("exceptions")
    .set({ closedAt: now, closedBy: actor.id, note: body.note || null })
    .where("visitId", "=", visit.id)
    .where("changeKey", "=", SECOND_RECORD + visit.id)
    .execute();
  const { skipReason } = first;
  return recordDecision(call, visit, {
    kind: "accept_work",
    note: body.note,
    clientIds,
    skipReason,
  });
});

export const secondRecordHandlers = [show, accept];

import type { ResponseOf } from "@shelftrail/domain/api/endpoint";
import { notFound } from "@shelftrail/domain/api/problems";
import { checkIn, checkOut, saveAnswer, skipVisit, sync } from "@shelftrail/domain/api/sync";
import { Problem } from "@shelftrail/domain/problem";
import { judgeBatch, readBatch, resultOf } from "@shelftrail/domain/rules/syncBatch";
import type { Tx } from "../db/transaction";
import type { Actor } from "../http/actor";
import { handle, ReadyJson } from "../http/handler";
import { loadHeld } from "./batchLoad";
import { storeBatch } from "./batchStore";
import { noteContact } from "./contact";
import { followRefusals } from "./exceptions";

async function takeBatch(
  { tx, actor, now }: { tx: Tx; actor: Actor; now: Date },
  changes: unknown[],
  sentAt?: string,
) {
  const batch = readBatch(changes);
  const held = await loadHeld(tx, actor.id, batch);
  const { timezone, deactivatedAt } = actor;
  const judged = judgeBatch(batch, { ...held, now, sentAt, timezone, deactivatedAt });
  const standing = storeBatch(tx, actor.id, held, judged, now);
  if (sentAt) tx.commitWith(followRefusals(tx, actor, judged, held.refusedBefore, now));
  tx.commitWith(noteContact(tx, actor, now));
  const named = new Set(batch.map((sent) => sent.visitId ?? ""));
  return { verdicts: judged.verdicts, visits: [...named].flatMap((id) => standing.get(id) ?? []) };
}

const wholeBatch = handle(sync, async (call) => {
  const { verdicts, visits } = await takeBatch(call, call.body.changes, call.body.sentAt);
  const results = verdicts.map((verdict) => resultOf(verdict, call.language));
  return new ReadyJson(JSON.stringify({ results, visits } satisfies ResponseOf<typeof sync>));
});

const SINGLE_CALLS = { checkin: checkIn, answer: saveAnswer, checkout: checkOut, skip: skipVisit };

const batchesOfOne = Object.entries(SINGLE_CALLS).map(([type, endpoint]) =>
  handle(endpoint, async (call) => {
    const { verdicts, visits } = await takeBatch(call, [
      { ...call.body, type, visitId: call.params.id },
    ]);
    const [{ outcome }] = verdicts;
    if (outcome instanceof Problem) throw outcome;
    if (visits.length === 0) throw notFound();
    return visits[0];
  }),
);

export const syncHandlers = [wholeBatch, ...batchesOfOne];

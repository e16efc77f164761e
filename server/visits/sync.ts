import type { ResponseOf } from "@shelftrail/domain/api/endpoint";
import { notFound } from "@shelftrail/domain/api/problems";
import { checkIn, checkOut, saveAnswer, skipVisit, sync } from "@shelftrail/domain/api/sync";
import { Problem } from "@shelftrail/domain/problem";
import { judgeBatch, readBatch, resultOf } from "@shelftrail/domain/rules/syncBatch";
import type { Tx } from "../db/transaction";
import type { Actor } from "../http/actor";
import { handleLoaded, ReadyJson } from "../http/handler";
import type { Claims } from "../http/tokens";
import { loadHeld } from "./batchLoad";
import { storeBatch } from "./batchStore";
import { noteContact } from "./contact";
import { followRefusals } from "./exceptions";

async function loadBatch(tx: Tx, { sessionId }: Claims, changes: unknown[]) {
  const batch = readBatch(changes);
  return { batch, held: await loadHeld(tx, sessionId, batch) };
}

function takeBatch(
  { tx, actor, now }: { tx: Tx; actor: Actor; now: Date },
  { batch, held }: Awaited<ReturnType<typeof loadBatch>>,
  sentAt?: string,
) {
  const { timezone, deactivatedAt } = actor;
  const judged = judgeBatch(batch, { now, sentAt, timezone, deactivatedAt, ...held });
  const standing = storeBatch(tx, actor.id, held, judged, now);
  if (sentAt) tx.commitWith(followRefusals(tx, actor, judged, held.refusedBefore, now));
  tx.commitWith(noteContact(tx, actor, now));
  const named = new Set(batch.map((sent) => sent.visitId ?? ""));
  return { verdicts: judged.verdicts, visits: [...named].flatMap((id) => standing.get(id) ?? []) };
}

const wholeBatch = handleLoaded(
  sync,
  ({ body }, tx, claims) => loadBatch(tx, claims, body.changes),
  async (call, loaded) => {
    const { verdicts, visits } = takeBatch(call, loaded, call.body.sentAt);
    const results = verdicts.map((verdict) => resultOf(verdict, call.language));
    return new ReadyJson(JSON.stringify({ results, visits } satisfies ResponseOf<typeof sync>));
  },
);

const SINGLE_CALLS = { checkin: checkIn, answer: saveAnswer, checkout: checkOut, skip: skipVisit };

const batchesOfOne = Object.entries(SINGLE_CALLS).map(([type, endpoint]) =>
  handleLoaded(
    endpoint,
    ({ body, params }, tx, claims) =>
      loadBatch(tx, claims, [{ ...body, type, visitId: params.id }]),
    async (call, loaded) => {
      const { verdicts, visits } = takeBatch(call, loaded);
      const [{ outcome }] = verdicts;
      if (outcome instanceof Problem) throw outcome;
      if (visits.length === 0) throw notFound();
      return visits[0];
    },
  ),
);

export const syncHandlers = [wholeBatch, ...batchesOfOne];

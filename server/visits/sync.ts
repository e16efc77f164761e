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
import { noteContact, updateRequest } from "./contact";
import { followRefusals } from "./refusals";

async function loadBatch(tx: Tx, { sessionId }: Claims, changes: unknown[]) {
  const batch = readBatch(changes);
  return { batch, held: await loadHeld(tx, { sessionId }, batch) };
}

function takeBatch(
  call: { tx: Tx; actor: Actor; now: Date },
  { batch, held }: Awaited<ReturnType<typeof loadBatch>>,
  sentAt?: string,
) {
  const { tx, actor, now } = call;
  const { timezone, deactivatedAt } = actor;
  const judged = judgeBatch(batch, held, { now, sentAt, timezone, deactivatedAt });
  const standing = storeBatch(tx, actor.id, held, judged, now);
  if (sentAt)
    tx.commitWith(followRefusals(call, judged, { refusedBefore: held.refusedBefore, sentAt }));
  tx.commitWith(noteContact(tx, actor, now));
  const named = new Set(batch.map((sent) => sent.visitId ?? ""));
  const visits = [...named]
    .flatMap((id) => standing.get(id) ?? [])
    .map((visit) => (visit.observations ? { ...visit, observations: undefined } : visit));
  return { verdicts: judged.verdicts, visits };
}

const wholeBatch = handleLoaded(
  sync,
  ({ body }, tx, claims) => loadBatch(tx, claims, body.changes),
  async (call, loaded) => {
    const { verdicts, visits } = takeBatch(call, loaded, call.body.sentAt);
    const results = verdicts.map((verdict) => resultOf(verdict, call.language));
    const reply: ResponseOf<typeof sync> = { results, visits, minAppVersion: updateRequest(call) };
    return new ReadyJson(JSON.stringify(reply));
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

import { createHash } from "node:crypto";
import { id, storableText } from "@shelftrail/domain/api/fields";
import { Problem } from "@shelftrail/domain/problem";
import type { JudgedBatch } from "@shelftrail/domain/rules/syncBatch";
import { visitFinished } from "@shelftrail/domain/rules/visitWork";
import { statement, type Tx } from "../db/transaction";
import type { Actor } from "../http/actor";

/** Followed by a visit's id, the `change_key` of the one exception for its second record. */
export const SECOND_RECORD = "visit:";

const keepRefused = statement(`
  insert into exceptions (kind, promoter_id, raised_at, visit_id, date, change_key, change_body, refusal)
  select 'refused_change', $1, $2, * from json_to_recordset($3)
    as refused ("visitId" uuid, date date, key text, body text, refusal jsonb)
  on conflict do nothing`);

const settleRefused = statement(`
  update exceptions set closed_at = coalesce(closed_at, $2) where promoter_id = $1 and change_key = any ($3)`);

function bodyOf(change: unknown): string {
  try {
    return JSON.stringify(change);
  } catch {
    // JSON can be read to a depth at which it can no longer be written.
    return "null";
  }
}

// A change that is new opens the exception again. A retry does not.
const keepSecondRecord = statement(`
  with late as (
    select * from rows from (json_to_recordset($3) as ("visitId" uuid, date date, key uuid, body text, refusal jsonb))
    with ordinality
  ), kept as (
    insert into kept_changes (visit_id, client_id, body, sent_at, received_at)
    select "visitId", key, body, $4, $2 from late order by ordinality on conflict do nothing returning client_id)
  insert into exceptions (kind, promoter_id, raised_at, visit_id, date, change_key, change_body, refusal)
  select distinct on ("visitId") 'refused_change', $1::uuid, $2::timestamptz, "visitId", date,
    '${SECOND_RECORD}' || "visitId", body, refusal
  from late where key in (select client_id from kept) order by "visitId", ordinality
  on conflict (promoter_id, change_key) where change_key is not null
    do update set closed_at = null, closed_by = null, note = null`);

/**
 * Keeps the whole body of each refused change, and closes an earlier refusal whose retry went through.
 * All that comes for a visit after it has ended makes one exception.
 */
export function followRefusals(
  { tx, actor, now }: { tx: Tx; actor: Actor; now: Date },
  { verdicts, visits }: JudgedBatch,
  { refusedBefore, sentAt }: { refusedBefore: boolean; sentAt: string },
) {
  const applied = verdicts.flatMap(({ sent, outcome }) =>
    outcome === "applied" ? sent.clientId?.toLowerCase() : [],
  );
  const refused = verdicts.flatMap(({ sent, outcome }) => {
    if (!(outcome instanceof Problem)) return [];
    const visit = visits.get(sent.visitId ?? "");
    const body = bodyOf(sent.raw);
    const key = id.safeParse(sent.clientId).data ?? createHash("sha256").update(body).digest("hex");
    return {
      visitId: visit?.id,
      date: visit?.date ?? actor.today,
      key,
      body,
      // The reason may quote a key of the body.
      refusal: { en: storableText(outcome.text.en), pt: storableText(outcome.text.pt) },
      isLate: outcome.code === visitFinished.code,
    };
  });
  const late = refused.filter(({ isLate }) => isLate);
  const others = refused.filter(({ isLate }) => !isLate);
  return Promise.all([
    late.length && tx.run(keepSecondRecord, [actor.id, now, JSON.stringify(late), sentAt]),
    others.length && tx.run(keepRefused, [actor.id, now, JSON.stringify(others)]),
    refusedBefore && tx.run(settleRefused, [actor.id, now, applied]),
  ]);
}

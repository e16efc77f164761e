import { createHash } from "node:crypto";
import { id } from "@shelftrail/domain/api/fields";
import type { Visit } from "@shelftrail/domain/api/visits";
import { Problem } from "@shelftrail/domain/problem";
import type { JudgedBatch } from "@shelftrail/domain/rules/syncBatch";
import { statement, type Tx } from "../db/transaction";
import type { Actor } from "../http/actor";

const raise = statement(`
  insert into exceptions (visit_id, promoter_id, date, kind, raised_at)
  select *, $2 from json_to_recordset($1) as raised (id uuid, "promoterId" uuid, date date, kind text)
  on conflict do nothing`);

const settle = statement(
  "update exceptions set closed_at = $3 where visit_id = $1 and kind = $2 and change_key is null and closed_by is null",
);

type Flagged = Pick<Visit, "id" | "promoterId" | "date" | "flags">;

/** Raises an exception for each flag that a visit gained, and closes that of each flag it lost. */
export function followFlags(
  tx: Tx,
  changed: readonly { before: Pick<Visit, "flags">; after: Flagged }[],
  now: Date,
) {
  const raised = changed.flatMap(({ before, after: { id, promoterId, date, flags } }) =>
    flags
      .filter((flag) => !before.flags.includes(flag))
      .map((kind) => ({ id, promoterId, date, kind })),
  );
  const settling = changed.flatMap(({ before, after }) =>
    before.flags
      .filter((flag) => !after.flags.includes(flag))
      .map((kind) => tx.run(settle, [after.id, kind, now])),
  );
  return Promise.all([raised.length && tx.run(raise, [JSON.stringify(raised), now]), ...settling]);
}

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

/** Keeps the whole body of each refused change, and closes an earlier refusal whose retry went through. */
export function followRefusals(
  tx: Tx,
  actor: Actor,
  { verdicts, visits }: JudgedBatch,
  refusedBefore: boolean,
  now: Date,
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
      refusal: outcome.text,
    };
  });
  return Promise.all([
    refused.length && tx.run(keepRefused, [actor.id, now, JSON.stringify(refused)]),
    refusedBefore && tx.run(settleRefused, [actor.id, now, applied]),
  ]);
}

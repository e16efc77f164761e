import type { AnsweredVisit } from "@shelftrail/domain/api/visits";
import { publishedStatusOf } from "@shelftrail/domain/rules/routeState";
import type { JudgedBatch } from "@shelftrail/domain/rules/syncBatch";
import { idList, statement, type Tx } from "../db/transaction";
import { recordReads } from "../documents/reads";
import type { Held } from "./batchLoad";
import { followFlags } from "./exceptions";

const INSERT_LEDGER = `insert into ledger (user_id, client_id) select $1, unnest(${idList("$2")})`;

const UPDATE_VISITS = `
  update visits v set (status, flags, check_in_at, check_in_lat, check_in_lon, check_in_accuracy_m,
    check_in_dist_m, outside_radius, check_out_at, skipped_at, skip_reason, check_in_received_at, end_received_at
  ) = (
    select * from jsonb_to_record($4::jsonb -> v.id::text) as worked (status text, flags text[],
      "checkInAt" timestamptz, "checkInLat" float8, "checkInLon" float8, "checkInAccuracyM" float8,
      "checkInDistM" int, "outsideRadius" boolean, "checkOutAt" timestamptz, "skippedAt" timestamptz,
      "skipReason" text, "checkInReceivedAt" timestamptz, "endReceivedAt" timestamptz)
  ) where v.id = any (${idList("$3")})`;

const UPSERT_ANSWERS = `
  insert into answers (id, visit_id, template_id, template_version, step_id, label, type, position, value,
    answered_at, client_id)
  select * from json_to_recordset($5) as given (id uuid, "visitId" uuid, "templateId" uuid, "templateVersion" int,
    "stepId" text, label text, type text, position int, value jsonb, "answeredAt" timestamptz, "clientId" uuid)
  on conflict (visit_id, template_id, step_id) do update set template_version = excluded.template_version,
    label = excluded.label, type = excluded.type, position = excluded.position, value = excluded.value,
    answered_at = excluded.answered_at, client_id = excluded.client_id`;

const writeWork = statement(
  `with applied as (${INSERT_LEDGER}), worked as (${UPDATE_VISITS}) ${UPSERT_ANSWERS}`,
);

const updateRouteStatus = statement("update routes set status = $2 where id = $1");

const workOf = (visit: AnsweredVisit) => ({
  status: visit.status,
  flags: visit.flags,
  checkInAt: visit.checkInAt,
  checkInLat: visit.checkInLat,
  checkInLon: visit.checkInLon,
  checkInAccuracyM: visit.checkInAccuracyM,
  checkInDistM: visit.checkInDistM,
  outsideRadius: visit.outsideRadius,
  checkOutAt: visit.checkOutAt,
  skippedAt: visit.skippedAt,
  skipReason: visit.skipReason,
  checkInReceivedAt: visit.checkInReceivedAt,
  endReceivedAt: visit.endReceivedAt,
});

/** Writes what a batch changed, in the commit's round trip. Returns the held visits as they now stand. */
export function storeBatch(tx: Tx, promoterId: string, held: Held, judged: JudgedBatch, now: Date) {
  const standing = new Map<string, AnsweredVisit>(judged.visits);
  const changed = held.visits.flatMap(({ visit: before }) => {
    const after = standing.get(before.id) ?? before;
    return after === before ? [] : { before, after };
  });
  const applied = judged.verdicts
    .filter(({ outcome }) => outcome === "applied")
    .map(({ sent }) => sent.clientId);
  const answers = changed.flatMap(({ before, after }) =>
    after.answers.filter((given, i) => given !== before.answers[i]),
  );
  const worked = Object.fromEntries(changed.map(({ after }) => [after.id, workOf(after)]));
  const routes = held.routes.flatMap((route) => {
    const status = publishedStatusOf(route.visits.map((visit) => standing.get(visit.id) ?? visit));
    return status === route.status ? [] : { id: route.id, status };
  });

  tx.commitWith(
    Promise.all([
      applied.length &&
        tx.run(writeWork, [
          promoterId,
          applied,
          Object.keys(worked),
          JSON.stringify(worked),
          JSON.stringify(answers),
        ]),
      judged.reads.length && recordReads(tx, promoterId, judged.reads, now),
      ...routes.map(({ id, status }) => tx.run(updateRouteStatus, [id, status])),
      followFlags(tx, changed, now),
    ]),
  );

  for (const { after } of changed)
    standing.set(after.id, { ...after, revision: after.revision + 1 });
  return standing;
}

import { visitWork, type AnsweredVisit } from "@shelftrail/domain/api/visits";
import { Problem } from "@shelftrail/domain/problem";
import { publishedStatusOf } from "@shelftrail/domain/rules/routeState";
import type { JudgedBatch } from "@shelftrail/domain/rules/syncBatch";
import { hasWork } from "@shelftrail/domain/rules/tasks";
import { NOT_BEGUN } from "@shelftrail/domain/rules/visitBlanks";
import { idList, statement, type Tx } from "../db/transaction";
import { recordReads } from "../documents/reads";
import { enqueue } from "../jobs/job";
import { withdrawCopies } from "../routes/withdrawCopies";
import type { Held } from "./batchLoad";
import { followFlags } from "./exceptions";
import { storeObservations } from "./observations";
import { recheckPhotoAge } from "./photoAge";
import { columnOf } from "./visitJson";

const WRITTEN = [...visitWork.keyof().options, "cancelled" as const].map(
  (field) => [field, columnOf(field)] as const,
);
const COLUMNS = [...WRITTEN.map(([, column]) => column), "worked_tasks"].join(", ");

const INSERT_LEDGER = `insert into ledger (user_id, client_id) select $1, unnest(${idList("$2")})`;

const UPDATE_VISITS = `
  update visits v set (${COLUMNS}) = (
    select ${COLUMNS} from jsonb_populate_record(null::visits, $4::jsonb -> v.id::text))
  where v.id = any (${idList("$3")})`;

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

// At revision 0, since its work is written next.
const addUnplanned = statement(`
  insert into visits (id, promoter_id, date, store_id, seq, planned_min, template_ids, published, revision)
  select *, true, 0 from json_to_recordset($1) as added (id uuid, "promoterId" uuid, date date,
    "storeId" uuid, seq int, "plannedMin" int, "templateIds" uuid[])`);

/** Until a visit is begun the office can give it other tasks, so none are written down. */
function workedTasksOf(visit: AnsweredVisit) {
  const unvisited = visit.status === "pending" || visit.status === "missed";
  return unvisited && !hasWork(visit) ? null : visit.tasks;
}

function rowOf(visit: AnsweredVisit) {
  const row: Record<string, unknown> = { worked_tasks: workedTasksOf(visit) };
  for (const [field, column] of WRITTEN) if (visit[field] !== null) row[column] = visit[field];
  return row;
}

type Before = Pick<AnsweredVisit, "answers" | "checkInAt">;

/** The rule judges a photo's age as it is cited. These are the cases that it cannot see. */
function needsPhotoAge(before: Before, visit: AnsweredVisit) {
  const earlier = before.answers.filter(({ type }) => type === "photo");
  if (before.checkInAt !== visit.checkInAt && earlier.length > 0) return true;
  return visit.flags.includes("photo_old") && visit.answers !== before.answers;
}

function queueFollowUps(tx: Tx, before: Before, visit: AnsweredVisit) {
  const { companyId } = tx;
  const worked = visit.status === "done" || visit.tasks.some(({ outcome }) => outcome === "done");
  const handedOn = worked && visit.replacedBy !== null;
  return Promise.all([
    handedOn && enqueue(tx, withdrawCopies, [{ companyId, visitIds: [visit.id] }]),
    needsPhotoAge(before, visit) &&
      enqueue(tx, recheckPhotoAge, [{ companyId, visitId: visit.id }]),
  ]);
}

const NO_WORK = { ...NOT_BEGUN, answers: [] };

/** Writes what a batch changed, in the commit's round trip. Returns the visits as they now stand. */
export function storeBatch(tx: Tx, promoterId: string, held: Held, judged: JudgedBatch, now: Date) {
  const standing = new Map(judged.visits);
  const changed = [...standing.values()].flatMap((after) => {
    const before = held.visits.find(({ visit }) => visit.id === after.id)?.visit ?? NO_WORK;
    return after === before ? [] : { before, after };
  });
  const added = changed.filter(({ before }) => before === NO_WORK).map(({ after }) => after);
  const applied = judged.verdicts.flatMap(({ sent: { change }, outcome }) =>
    outcome !== "applied" || change instanceof Problem ? [] : change,
  );
  const answers = changed.flatMap(({ before, after }) =>
    after.answers.filter((given, i) => given !== before.answers[i]),
  );
  const worked = Object.fromEntries(changed.map(({ after }) => [after.id, rowOf(after)]));
  const routes = held.routes.flatMap((route) => {
    const status = publishedStatusOf(route.visits.map((visit) => standing.get(visit.id) ?? visit));
    return status === route.status ? [] : { id: route.id, status };
  });

  tx.commitWith(
    Promise.all([
      added.length && tx.run(addUnplanned, [JSON.stringify(added)]),
      applied.length &&
        tx.run(writeWork, [
          promoterId,
          applied.map(({ clientId }) => clientId),
          Object.keys(worked),
          JSON.stringify(worked),
          JSON.stringify(answers),
        ]),
      storeObservations(tx, [...standing.values()], applied),
      judged.reads.length && recordReads(tx, promoterId, judged.reads, now),
      ...routes.map(({ id, status }) => tx.run(updateRouteStatus, [id, status])),
      followFlags(tx, changed, now),
      ...changed.map(({ before, after }) => queueFollowUps(tx, before, after)),
    ]),
  );

  for (const { after } of changed)
    standing.set(after.id, { ...after, revision: after.revision + 1 });
  return standing;
}

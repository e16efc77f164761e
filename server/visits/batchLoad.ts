import { id } from "@shelftrail/domain/api/fields";
import type { RouteStatus } from "@shelftrail/domain/api/routes";
import type { Visit } from "@shelftrail/domain/api/visits";
import { Problem } from "@shelftrail/domain/problem";
import type { BatchSetting, SentChange } from "@shelftrail/domain/rules/syncBatch";
import { idList, statement, type Tx } from "../db/transaction";
import { ANSWERED_VISIT } from "./visitJson";

interface HeldRoute {
  id: string;
  status: RouteStatus;
  visits: Pick<Visit, "id" | "status" | "checkInAt">[];
}

export type Held = Pick<
  BatchSetting,
  "ledger" | "visits" | "templates" | "documentIds" | "mediaIds"
> & {
  /** The routes, other than drafts, whose status follows those visits. */
  routes: HeldRoute[];
  /** Whether the batch retries a change that was refused. */
  refusedBefore: boolean;
};

/** The user of session $1. */
const PROMOTER = "(select user_id from sessions where id = $1)";

/** Of that promoter: the visits named in $2, and those that are checked in. */
const VISITS_CONCERNED = `
  select * from (select * from visits where id = any (${idList("$2")}) offset 0) named
  where promoter_id = ${PROMOTER} and published and status <> 'checked_in'
  union all
  select * from visits where promoter_id = ${PROMOTER} and status = 'checked_in'`;

const lockPromoter = statement(
  `select from pg_advisory_xact_lock(hashtextextended(${PROMOTER}::text, 0))`,
);

const lockRoutes = statement(`
  select from routes where id = any (array(select route_id from (${VISITS_CONCERNED}) v))
  order by id for no key update`);

const selectHeld = statement<Omit<Held, "documentIds" | "mediaIds">>(`
  with concerned as (${VISITS_CONCERNED}),
  their_routes as (select id, status from routes where id = any (array(select route_id from concerned)))
  select
    to_json(array(select client_id from ledger where user_id = ${PROMOTER} and client_id = any (${idList("$3")}))) as ledger,
    exists (select from exceptions where promoter_id = ${PROMOTER}
      and change_key = any ((select $3::uuid[]::text[])::text[])) as "refusedBefore",
    to_json(array(
      select json_build_object(
        'visit', ${ANSWERED_VISIT},
        'store', (select json_build_object('lat', lat, 'lon', lon, 'radiusM', radius_m, 'pinConfirmed', pin_confirmed)
          from stores where id = v.store_id),
        'onPlan', not v.cancelled and (select status <> 'draft' from their_routes where id = v.route_id),
        'editedTemplateIds', v.edited_template_ids)
      from concerned v)) as visits,
    to_json(array(
      select json_build_object('id', tv.template_id, 'version', tv.version, 'steps', tv.steps)
      from template_versions tv
      where tv.template_id = any (array(select unnest(template_ids || edited_template_ids) from concerned))
        and (tv.version = any ($4::int[])
          or tv.version = (select version from templates where id = tv.template_id)
          or tv.version = any (array(
            select template_version from answers where visit_id = any (array(select id from concerned)))))
    )) as templates,
    to_json(array(
      select json_build_object('id', r.id, 'status', r.status, 'visits', array(
        select json_build_object('id', id, 'status', status, 'checkInAt', check_in_at)
        from visits where route_id = r.id and not cancelled))
      from their_routes r where r.status <> 'draft')) as routes`);

const selectCited = statement<Pick<Held, "documentIds" | "mediaIds">>(`
  select array(select id from documents where id = any ($2)) as "documentIds",
    array(select id from media where id = any ($3) and uploader_id = ${PROMOTER}) as "mediaIds"`);

const idsAmong = (values: (string | null)[]) =>
  [...new Set(values)].filter((value) => id.safeParse(value).success);

/** Waits for this promoter's other batches and for edits of their routes, then reads what the batch needs. */
export async function loadHeld(
  tx: Tx,
  sessionId: string,
  batch: readonly SentChange[],
): Promise<Held> {
  const changes = batch.flatMap(({ change }) => (change instanceof Problem ? [] : change));
  const visitIds = idsAmong(batch.map((sent) => sent.visitId));
  const versions = new Set<number>();
  const documentIds: string[] = [];
  let mediaIds: string[] = [];
  for (const change of changes) {
    if (change.type === "read") documentIds.push(change.documentId);
    if (change.type === "checkout")
      Object.values(change.templateVersions ?? {}).forEach((cited) => versions.add(cited));
    if (change.type !== "answer") continue;
    versions.add(change.templateVersion);
    if (Array.isArray(change.value)) mediaIds = mediaIds.concat(change.value);
  }

  const clientIds = changes.map((change) => change.clientId);
  const citesAny = documentIds.length + mediaIds.length > 0;
  const [, , [held], [cited]] = await Promise.all([
    tx.run(lockPromoter, [sessionId]),
    tx.run(lockRoutes, [sessionId, visitIds]),
    tx.run(selectHeld, [sessionId, visitIds, clientIds, [...versions]]),
    citesAny
      ? tx.run(selectCited, [sessionId, documentIds, idsAmong(mediaIds)])
      : [{ documentIds, mediaIds }],
  ]);
  return Object.assign(held, cited);
}

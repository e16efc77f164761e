import { id } from "@shelftrail/domain/api/fields";
import type { RouteStatus } from "@shelftrail/domain/api/routes";
import type { Change } from "@shelftrail/domain/api/sync";
import type { Visit } from "@shelftrail/domain/api/visits";
import { Problem } from "@shelftrail/domain/problem";
import type { HeldRecords, SentChange, UnplannedFacts } from "@shelftrail/domain/rules/syncBatch";
import { idList, statement, type Tx } from "../db/transaction";
import { TEMPLATE_JSON } from "../templates/records";
import { promoterKey } from "./locks";
import { productsCited, withAudits } from "./observations";
import { ANSWERED_VISIT } from "./visitJson";

/** A route, other than a draft, with what its status follows from. */
interface RouteStanding {
  id: string;
  status: RouteStatus;
  visits: Pick<Visit, "id" | "status" | "checkInAt">[];
}

export interface Held extends HeldRecords {
  routes: RouteStanding[];
  /** Whether the batch retries a change that was refused. */
  refusedBefore: boolean;
}

const PIN = "'lat', lat, 'lon', lon, 'radiusM', radius_m, 'pinConfirmed', pin_confirmed";

/** `promoter` is the SQL that finds the promoter's id from $1. */
function statementsFor(promoter: string) {
  // Of that promoter: the visits named in $2, and those that are checked in.
  const concerned = `
    select * from (select * from visits where id = any (${idList("$2")}) offset 0) named
    where promoter_id = ${promoter} and published and status <> 'checked_in'
    union all
    select * from visits where promoter_id = ${promoter} and status = 'checked_in'`;

  return {
    lockPromoter: statement(`select from pg_advisory_xact_lock(${promoterKey(promoter)})`),

    lockRoutes: statement(`
      select from routes where id = any (array(select route_id from (${concerned}) v))
      order by id for no key update`),

    held: statement<Held>(`
      with concerned as (${concerned})
      select
        to_json(array(
          select client_id from ledger where user_id = ${promoter} and client_id = any (${idList("$3")}))) as ledger,
        exists (select from exceptions where promoter_id = ${promoter}
          and change_key = any ((select $3::uuid[]::text[])::text[])) as "refusedBefore",
        to_json(array(
          select json_build_object(
            'visit', ${ANSWERED_VISIT},
            'store', (
              select json_build_object(${PIN}, 'formerPins', array(
                select pin from unnest(former_pins) pin where (pin ->> 'until')::timestamptz > v.published_at))
              from stores where id = v.store_id),
            'editedTemplateIds', v.edited_template_ids)
          from concerned v)) as visits,
        to_json(array(
          select ${TEMPLATE_JSON} from template_versions tv
          where tv.template_id = any (
              array(select unnest(template_ids || edited_template_ids) from concerned) || ${idList("$5")})
            and (tv.version = any ($4::int[])
              or tv.version = (select version from templates where id = tv.template_id)
              or tv.version = any (array(
                select template_version from answers where visit_id = any (array(select id from concerned))
                union all select (unnest(worked_tasks))."templateVersion" from concerned)))
        )) as templates,
        to_json(array(
          select json_build_object('id', r.id, 'status', r.status, 'visits', array(
            select json_build_object('id', id, 'status', status, 'checkInAt', check_in_at)
            from visits where route_id = r.id and not cancelled))
          from (select id, status from routes where id = any (array(select route_id from concerned)) offset 0) r
          where r.status <> 'draft')) as routes`),

    photos: statement<{ id: string; takenAt: string | null }>(`
      select id, taken_at as "takenAt" from media where id = any (${idList("$2")}) and uploader_id = ${promoter}`),

    unplanned: statement<UnplannedFacts>(`
      select ${promoter} as "promoterId",
        (select extract(epoch from now() - unplanned_off_at) * 1000 from companies) as "forbiddenForMs",
        array(select id from visits where id = any (${idList("$2")})) as "takenIds",
        to_json(array(
          select json_build_object('id', id, ${PIN}, 'lastOnRoute', last.date)
          from stores s, lateral (
            select date from visits
            where store_id = s.id and promoter_id = ${promoter} and published and route_id is not null
            order by date desc limit 1) last
          where s.id = any (${idList("$3")}))) as stores`),
  };
}

const BY_SESSION = statementsFor("(select user_id from sessions where id = $1)");
const BY_PROMOTER = statementsFor("$1::uuid");

const idsAmong = (values: (string | null)[]) =>
  [...new Set(values)].filter((value) => id.safeParse(value).success);

function versionsCitedBy(change: Change) {
  if ("templateVersions" in change) return Object.values(change.templateVersions ?? {});
  return "templateVersion" in change ? (change.templateVersion ?? []) : [];
}

/** Waits for this promoter's other batches and for edits of their routes, then reads what the batch needs. */
export async function loadHeld(
  tx: Tx,
  whose: { sessionId: string } | { promoterId: string },
  batch: readonly SentChange[],
): Promise<Held> {
  const [sql, key] =
    "sessionId" in whose ? [BY_SESSION, whose.sessionId] : [BY_PROMOTER, whose.promoterId];
  const changes = batch.flatMap(({ change }) => (change instanceof Problem ? [] : change));
  const visitIds = idsAmong(batch.map((sent) => sent.visitId));
  const clientIds = changes.map((change) => change.clientId);
  const versions = [...new Set(changes.flatMap(versionsCitedBy))];
  const adding = changes.flatMap((change) =>
    change.type === "checkin" && change.storeId ? change : [],
  );
  const templateIds = adding.flatMap((change) => change.templateIds ?? []);
  const storeIds = adding.map((change) => change.storeId);
  const photoIds = idsAmong(
    changes.flatMap((change) =>
      change.type === "answer" && Array.isArray(change.value) ? change.value : [],
    ),
  );

  const [, , [held], photos, [unplanned], products] = await Promise.all([
    tx.run(sql.lockPromoter, [key]),
    tx.run(sql.lockRoutes, [key, visitIds]),
    tx.run(sql.held, [key, visitIds, clientIds, versions, templateIds]),
    photoIds.length > 0 ? tx.run(sql.photos, [key, photoIds]) : [],
    adding.length > 0 ? tx.run(sql.unplanned, [key, visitIds, storeIds]) : [],
    productsCited(tx, changes),
  ]);
  return withAudits(tx, Object.assign(held, { photos, unplanned, products }), changes);
}

import { DAYS_CACHED_AHEAD, getToday } from "@shelftrail/domain/api/today";
import { statement } from "../db/transaction";
import { handle, ReadyJson } from "../http/handler";
import { noteContact } from "./contact";
import { ANSWERED_VISIT } from "./visitJson";

const selectToday = statement<{ json: string }>(`
  with planned as (
    select * from routes
    where promoter_id = $1 and date between $2::date and $2::date + ${DAYS_CACHED_AHEAD}
      and status <> 'draft' and not deleted
  ), held as (
    select * from (
      select v.*, not cancelled and route_id in (select id from planned) as on_plan from visits v
      where promoter_id = $1 and date between $2::date and $2::date + ${DAYS_CACHED_AHEAD} and published
    ) ahead where on_plan or status <> 'pending'
    union all
    select v.*, false from visits v where promoter_id = $1 and status = 'checked_in' and date < $2::date
  ), versions as (
    select tv.version = t.version as current, json_build_object('id', t.id, 'companyId', t.company_id,
      'name', t.name, 'brand', t.brand, 'version', tv.version, 'steps', tv.steps) as template
    from templates t join template_versions tv on tv.template_id = t.id
    where t.id = any (array(select distinct unnest(template_ids) from held))
      and (tv.version = t.version or (t.id, tv.version) in (
        select template_id, template_version from answers
        where visit_id = any (array(select id from held where status not in ('done', 'skipped')))))
  )
  select to_json(reply)::text as json from (select $2::date as date,
    (select coalesce(json_agg(route), '[]') from (
      select r.id, r.company_id as "companyId", r.promoter_id as "promoterId", r.date, r.status,
        r.start_lat as "startLat", r.start_lon as "startLon", r.start_time as "startTime",
        r.planned_km as "plannedKm", r.planned_min as "plannedMin", r.version,
        array(select ${ANSWERED_VISIT} from held v where v.route_id = r.id and on_plan order by seq) as visits
      from planned r order by r.date) route) as routes,
    to_json(array(select ${ANSWERED_VISIT} from held v where not on_plan order by date, seq)) as "otherVisits",
    (select coalesce(json_agg(store), '[]') from (
      select id, company_id as "companyId", code, name, chain, address, lat, lon, pin_confirmed as "pinConfirmed",
        radius_m as "radiusM", hours, active
      from stores where id = any (array(select store_id from held))) store) as stores,
    (select coalesce(json_agg(template), '[]') from versions where current) as templates,
    (select coalesce(json_agg(template), '[]') from versions where not current) as "earlierTemplates") reply`);

export const today = handle(getToday, async ({ tx, actor, now }) => {
  const [[{ json }]] = await Promise.all([
    tx.run(selectToday, [actor.id, actor.today]),
    noteContact(tx, actor, now),
  ]);
  return new ReadyJson(json);
});

import { routeHead } from "@shelftrail/domain/api/routes";
import { store } from "@shelftrail/domain/api/stores";
import {
  DAYS_CACHED_AHEAD,
  getOwnStores,
  getToday,
  OWN_STORE_DAYS,
} from "@shelftrail/domain/api/today";
import { workableFrom } from "@shelftrail/domain/rules/visitTime";
import { statement } from "../db/transaction";
import { handle, ReadyJson } from "../http/handler";
import { TEMPLATE_JSON } from "../templates/records";
import { noteContact, updateRequest } from "./contact";
import { lastVisitsFor } from "./lastVisits";
import { TASK_ROWS } from "./taskRows";
import { fieldsOf, observedVisit } from "./visitJson";

// Every list here has an order, so that an unchanged reply has the same bytes and the same ETag.

// $2 is the company's date, and $3 the first day that can still be worked.
const CACHED = `promoter_id = $1 and date between $3::date and $2::date + ${DAYS_CACHED_AHEAD}`;

/** Of the template versions in `versions`. Products are never deleted, and each edit raises a version. */
const PRODUCT_LISTS = `to_json(array(
  select json_build_object('brandId', listed.brand_id, 'stamp', (
    select md5(concat_ws(' ', count(*), sum(version), max(listed_at))) from (
      select version, listed_at from products where brand_id = listed.brand_id
      union all
      select version, listed_at from products where brand_id is null and listed.brand_id is null) p))
  from (select distinct brand_id from versions where steps @> '[{"type": "products"}]') listed
  order by brand_id))`;

const selectToday = statement<{ json: string }>(`
  with ahead as (select * from visits where ${CACHED} and published),
  held as (
    select * from ahead where on_plan or status in ('checked_in', 'done', 'skipped')
    union all
    select * from visits where promoter_id = $1 and status = 'checked_in' and date < $3::date
  ), shown as materialized (
    select id, date, seq, check_in_at, case when on_plan and date >= $3::date then route_id end as route_id,
      ${observedVisit("v.status = 'checked_in'")} as visit
    from held v
  ), cited as (
    select task.template_id, task.version from held v, lateral ${TASK_ROWS} task
    union
    select template_id, template_version from answers
    where visit_id = any (array(select id from held where status not in ('done', 'skipped')))
  ), versions as (
    select tv.version = t.version as current, ${TEMPLATE_JSON} as template, tv.brand_id, tv.steps
    from templates t join template_versions tv on tv.template_id = t.id
    where t.id = any (array(select template_id from cited))
      and (tv.version = t.version or (t.id, tv.version) in (select * from cited))
    order by t.id, tv.version
  )
  select to_json(reply)::text as json from (select $2::date as date,
    (select coalesce(json_agg(route), '[]') from (
      select ${fieldsOf(routeHead, "r")},
        array(select visit from shown where route_id = r.id order by seq) as visits
      from routes r where ${CACHED} and status <> 'draft' and not deleted order by r.date) route) as routes,
    to_json(array(
      select visit from shown where route_id is null order by date, check_in_at, id)) as "otherVisits",
    (select coalesce(json_agg(store), '[]') from (
      select ${fieldsOf(store, "s")} from stores s
      where id = any (array(select store_id from held)) order by id) store) as stores,
    (select coalesce(json_agg(template), '[]') from versions where current) as templates,
    (select coalesce(json_agg(template), '[]') from versions where not current) as "earlierTemplates",
    ${PRODUCT_LISTS} as "productLists",
    ${lastVisitsFor("ahead")} as "lastVisits",
    to_json(array(
      select json_build_object('visitId', v.id, 'date', date,
        'storeName', (select name from stores where id = store_id),
        'doneBy', (select name from users where id = withdrawn_for))
      from ahead v where withdrawn_for is not null and cancelled and status = 'pending'
      order by date, id)) as withdrawn,
    to_json(array(
      select json_build_object('id', id, 'name', name) from users
      where id = any (array(select covers_for from held)) order by id)) as colleagues,
    $4::text as "minAppVersion") reply`);

export const today = handle(getToday, async (call) => {
  const { tx, actor, now } = call;
  const from = workableFrom(actor.timezone, now);
  const [[{ json }]] = await Promise.all([
    tx.run(selectToday, [actor.id, actor.today, from, updateRequest(call)]),
    noteContact(tx, actor, now),
  ]);
  return new ReadyJson(json);
});

const selectOwnStores = statement<{ json: string }>(`
  with own as (
    select distinct store_id, t.id as template_id, t.version
    from (
      select store_id, unnest(template_ids || null::uuid) as template_id from visits
      where promoter_id = $1 and date between $2::date - ${OWN_STORE_DAYS} and $2::date + ${DAYS_CACHED_AHEAD}
        and published and route_id is not null and (select unplanned_visits from companies)) had
    left join templates t on t.id = had.template_id and not t.deleted
  ), versions as (
    select * from template_versions where (template_id, version) in (select template_id, version from own)
  )
  select to_json(reply)::text as json from (select
    (select coalesce(json_agg(store), '[]') from (
      select ${fieldsOf(store, "s")}, "templateIds"
      from (
        select store_id, array_remove(array_agg(template_id order by template_id), null) as "templateIds"
        from own group by store_id) tasks,
      lateral (select * from stores where id = store_id limit 1) s
      where s.active order by s.sort_name, s.id) store) as stores,
    to_json(array(select ${TEMPLATE_JSON} from versions tv order by name, template_id)) as templates,
    ${PRODUCT_LISTS} as "productLists") reply`);

export const ownStores = handle(getOwnStores, async ({ tx, actor }) => {
  const [{ json }] = await tx.run(selectOwnStores, [actor.id, actor.today]);
  return new ReadyJson(json);
});

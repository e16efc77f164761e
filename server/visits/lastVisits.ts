import { LAST_VISIT_PHOTOS, type LastVisit } from "@shelftrail/domain/api/today";
import { workableFrom } from "@shelftrail/domain/rules/visitTime";
import { statement, type Tx } from "../db/transaction";
import type { Actor } from "../http/actor";
import { PHOTO_URLS } from "./visitJson";

/**
 * `Today.lastVisits` for the visits in `stops`, on day $2. Of a colleague's visit it gives no more
 * than the day and the photos of the tasks that this promoter is about to do.
 */
export const lastVisitsFor = (stops: string) => `(
  select coalesce(json_agg(json_build_object('storeId', stop.store_id, 'date', v.date, 'photoIds', array(
    select photo.id
    from (select * from answers where visit_id = v.id offset 0) a,
      lateral (select right(unnest(${PHOTO_URLS}), 36)::uuid as id) photo
    where stop.soon <> '{}' and a.type = 'photo' and a.template_id = any (stop.soon)
      and photo.id <> all (v.hidden_photo_ids)
    order by a.answered_at desc, photo.id limit ${LAST_VISIT_PHOTOS})) order by stop.store_id), '[]')
  from (
    select store_id, array_agg(template_id) filter (where date <= $2::date + 1) as soon
    from ${stops} left join unnest(template_ids) template_id on true where on_plan group by store_id) stop,
  lateral (
    select id, date, promoter_id, hidden_photo_ids from visits
    where store_id = stop.store_id and date < $2::date and status = 'done'
    order by date desc, check_in_at desc limit 1) v)`;

const selectLastVisits = statement<{ lastVisits: LastVisit[] }>(`
  with soon as (select * from visits where promoter_id = $1 and date between $3::date and $2::date + 1)
  select ${lastVisitsFor("soon")} as "lastVisits"`);

export async function isLastVisitPhoto(tx: Tx, actor: Actor, mediaId: string, now: Date) {
  const from = workableFrom(actor.timezone, now);
  const [{ lastVisits }] = await tx.run(selectLastVisits, [actor.id, actor.today, from]);
  return lastVisits.some(({ photoIds }) => photoIds.includes(mediaId));
}

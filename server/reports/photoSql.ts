import type { PhotoMatch, StepPhoto } from "@shelftrail/domain/api/history";
import { sql } from "kysely";
import { asList } from "../db/json";
import { PHOTO_URLS } from "../visits/visitJson";
import { BRANCH } from "./fragments";
import { answerShown, type Selection } from "./matching";

export type ReceivedPhoto = Pick<StepPhoto, "id" | "url" | "takenAt" | "source" | "hidden"> & {
  sha256: string;
  mime: string;
};

/** The photos of answer `a` of visit `v` that have arrived. */
export const photosOfAnswer = ({ forClient }: Selection) => sql<ReceivedPhoto>`
  select m.id, url, place, iso(m.taken_at) as "takenAt", m.source, m.sha256, m.mime,
    m.id = any (v.hidden_photo_ids) as hidden
  from (
    select url, place, right(url, 36)::uuid as id
    from unnest(${sql.raw(PHOTO_URLS)}) with ordinality received (url, place) offset 0) cited,
    lateral (select * from media where id = cited.id limit 1) m
  ${forClient ? sql`where m.id <> all (v.hidden_photo_ids)` : sql``}`;

/** Those of all its answers, in the order of its steps, as one list. */
export const photosOfVisit = (selection: Selection) =>
  asList(sql<ReceivedPhoto & StepPhoto & { brand: string | null }>`
    select photo.*, a.template_id as "templateId", a.step_id as "stepId", a.label,
      (select (select name from brands where id = brand_id) from template_versions
        where template_id = a.template_id and version = a.template_version) as brand
    from (select * from answers where visit_id = v.id and type = 'photo' offset 0) a,
      lateral (${photosOfAnswer(selection)}) photo
    where ${answerShown(selection)}
    order by array_position(v.template_ids, a.template_id), a.template_id, a.position, photo.place`);

/** The photos of visit `v` that were used before. */
export const MATCHES = asList(sql<PhotoMatch>`
  select media_id as "photoId", to_json(original) as original
  from (select * from photo_matches where visit_id = v.id offset 0) matched, lateral (
    select '/media/' || m.id as url, iso(m.taken_at) as "takenAt", m.source, first.id as "visitId", first.date,
      iso(first.check_in_at) as "checkInAt", s.name as "storeName", ${BRANCH} as "storeBranch",
      (select name from users where id = first.promoter_id) as "promoterName"
    from (select * from visits where id = original_visit_id limit 1) first,
      (select * from media where id = original_media_id limit 1) m,
      lateral (select * from stores where id = first.store_id limit 1) s) original`);

/** How many photos the answers of visit `v` cite, and how many of those have arrived. */
export function photoCounts(selection: Selection) {
  const withheld = selection.forClient
    ? sql`(select count(*) from unnest(v.hidden_photo_ids) id where a.value ? id::text)::int`
    : sql`0`;
  return sql<{ photosTaken: number; photosReceived: number }>`(
    select coalesce(sum(jsonb_array_length(a.value) - ${withheld}), 0) as photos_taken,
      coalesce(sum(greatest(0, cardinality(${sql.raw(PHOTO_URLS)}) - ${withheld})), 0) as photos_received
    from answers a where a.visit_id = v.id and a.type = 'photo' and jsonb_typeof(a.value) = 'array'
      and ${answerShown(selection)})`;
}

import { answer, visit } from "@shelftrail/domain/api/visits";
import type { z } from "zod";
import { OBSERVATIONS } from "./observations";
import { TASKS_JSON } from "./taskRows";

// SQL that builds API records, so that a hot path needs one query. `v` is a row of visits.

/**
 * The photos of answer `a` whose bytes have arrived from the visit's own promoter. The cast stands
 * outside the comparison, where under row security it would keep the index from being used.
 */
export const PHOTO_URLS = `case when a.type = 'photo' and jsonb_typeof(a.value) = 'array' then array(
    select '/media/' || cited from unnest(array(select jsonb_array_elements_text(a.value))::uuid[]) cited
    where (select m.uploader_id from media m where m.id = cited) = v.promoter_id
  ) else '{}' end`;

export const columnOf = (field: string) =>
  field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/** A select list of a record's fields, from the row's columns of the same names. */
export const fieldsOf = ({ shape }: z.ZodObject, row: string) =>
  Object.keys(shape)
    .map((field) => {
      const column = `${row}.${columnOf(field)}`;
      return `${field.endsWith("At") ? `iso(${column})` : column} as "${field}"`;
    })
    .join(", ");

const ANSWERS = `(
  select coalesce(json_agg(answer), '[]') from (
    select ${fieldsOf(answer.omit({ photoUrls: true }), "a")}, ${PHOTO_URLS} as "photoUrls"
    from answers a where a.visit_id = v.id
    order by array_position(v.template_ids, a.template_id), a.template_id, a.position
  ) answer)`;

const ANSWERED_FIELDS = `${fieldsOf(visit, "v")}, ${TASKS_JSON} as tasks, ${ANSWERS} as answers`;

/** An `AnsweredVisit`, without its observations. */
export const ANSWERED_VISIT = `(select to_json(visit) from (select ${ANSWERED_FIELDS}) visit)`;

/** The same with them, or with none where `wanted` is false. */
export const observedVisit = (wanted = "true") => `(
  select to_json(visit) from (
    select ${ANSWERED_FIELDS}, case when ${wanted} then ${OBSERVATIONS} else '[]' end as observations) visit)`;

/** Drafts are no history, and a visit that is off the plan is history once it was worked. */
export const IN_HISTORY = `(v.on_plan or v.published and (
  v.status in ('checked_in', 'done', 'skipped') or exists (select from answers where visit_id = v.id offset 0)))`;

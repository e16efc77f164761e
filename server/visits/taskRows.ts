// The tasks of visit `v`, to be joined laterally.

/**
 * A row for each task, in order, read from the visit's own row. `version` is null where no
 * phone has said which it showed.
 */
export const TASK_ROWS = `(
  select coalesce(planned_id, (worked)."templateId") as template_id, (worked)."templateVersion" as version,
    coalesce(nullif((worked).outcome, 'pending'),
      case v.status when 'checked_in' then 'pending' when 'skipped' then 'not_done' else v.status end) as outcome,
    case when planned_id is null then (worked).reason else v.skip_reason end as reason,
    (worked).note, (worked)."photoId" as photo_id
  from (
    select unnest(case when v.worked_tasks is null then v.template_ids end) as planned_id,
      unnest(v.worked_tasks) as worked) listed)`;

const END_OF_DAY = "(v.date + 1)::timestamp at time zone (select timezone from companies)";

/** The same with `name`, `brand_id` and `brand`. Without a version, that in force at the visit counts. */
export const NAMED_TASKS = `(
  select task.template_id, shown.version, shown.name, shown.brand_id,
    (select name from brands where id = shown.brand_id) as brand,
    task.outcome, task.reason, task.note, task.photo_id, array_position(v.template_ids, task.template_id) as place
  from ${TASK_ROWS} task, lateral (
    select tv.version, tv.name, tv.brand_id from template_versions tv
    where tv.template_id = task.template_id and case when task.version is null
      then tv.since < coalesce(v.check_in_at, ${END_OF_DAY}) or tv.version = 1 else tv.version = task.version end
    order by tv.version desc limit 1) shown)`;

/** `Visit.tasks`. */
export const TASKS_JSON = `(
  select coalesce(json_agg(task), '[]') from (
    select template_id as "templateId", version as "templateVersion", name, brand, outcome, reason, note,
      photo_id as "photoId"
    from ${NAMED_TASKS} named) task)`;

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

const ANY_VERSION = 2 ** 31 - 1;
const END_OF_DAY = "(v.date + 1)::timestamp at time zone (select timezone from companies)";

/**
 * The same with `name`, `brand_id` and `brand`. Without a version, that in force at the visit counts.
 * The fence makes plain columns of a task's fields. Without it, row security keeps them from the
 * index, and each task reads every version of every template.
 */
export const NAMED_TASKS = `(
  select task.template_id, shown.version, shown.name, shown.brand_id,
    (select name from brands where id = shown.brand_id) as brand,
    task.outcome, task.reason, task.note, task.photo_id, array_position(v.template_ids, task.template_id) as place
  from (select *, coalesce(version, ${ANY_VERSION}) as newest from ${TASK_ROWS} task offset 0) task, lateral (
    select tv.version, tv.name, tv.brand_id from template_versions tv
    where tv.template_id = task.template_id and tv.version <= task.newest and case when task.version is null
      then tv.since < coalesce(v.check_in_at, ${END_OF_DAY}) or tv.version = 1 else tv.version = task.version end
    order by tv.version desc limit 1) shown)`;

/** `Visit.tasks`. */
export const TASKS_JSON = `(
  select coalesce(json_agg(task), '[]') from (
    select template_id as "templateId", version as "templateVersion", name, brand, outcome, reason, note,
      photo_id as "photoId"
    from ${NAMED_TASKS} named) task)`;

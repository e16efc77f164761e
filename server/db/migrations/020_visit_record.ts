import { companyRowsOnly } from "../rowSecurity";

export default `
-- Named as in the API, so that it is filled straight from a task's JSON.
create type worked_task as (
  "templateId" uuid, "templateVersion" int, outcome text, reason text, note text, "photoId" uuid);

alter table visits
  alter route_id drop not null,
  add published_at timestamptz not null default now(),
  -- Its route has gone back to draft.
  add in_draft boolean not null default false,
  add on_plan boolean not null
    generated always as (published and not cancelled and not in_draft and route_id is not null) stored,
  -- The promoter whose work, arriving late, made this copy of their stop needless.
  add withdrawn_for uuid,
  add left_at timestamptz,
  add skip_note text,
  add skip_photo_id uuid,
  add end_lat float8,
  add end_lon float8,
  add end_accuracy_m float8,
  add end_dist_m int,
  add corrected_min int,
  add minutes_in_store int generated always as (coalesce(corrected_min, case
    when coalesce(left_at, check_out_at) between check_in_at and check_out_at
      and (left_at is not null or check_out_at - check_in_at <= (planned_min + 240) * interval '1 minute')
    then round(extract(epoch from coalesce(left_at, check_out_at) - check_in_at) / 60)::int end)) stored,
  -- Null until work begins: the tasks then follow template_ids and the status.
  add worked_tasks worked_task[],
  add hidden_photo_ids uuid[] not null default '{}',
  add decisions jsonb not null default '[]';

create function follow_draft() returns trigger language plpgsql as $$
begin
  update visits set in_draft = (new.status = 'draft')
  where company_id = new.company_id and route_id = new.id and published and in_draft <> (new.status = 'draft');
  return null;
end $$;
create trigger follow_draft after update of status on routes
  for each row when ((old.status = 'draft') <> (new.status = 'draft')) execute function follow_draft();

update visits v set in_draft = true from routes r
where (r.company_id, r.id) = (v.company_id, v.route_id) and r.status = 'draft' and v.published;

create function note_publication() returns trigger language plpgsql as $$
begin
  new.published_at := now();
  return new;
end $$;
create trigger note_publication before update of published on visits
  for each row when (new.published and not old.published) execute function note_publication();

-- The newest five, each with the time until which it stood.
alter table stores add former_pins jsonb[] not null default '{}';
create function keep_former_pin() returns trigger language plpgsql as $$
begin
  new.former_pins := jsonb_build_object('lat', old.lat, 'lon', old.lon, 'radiusM', old.radius_m, 'until', now())
    || old.former_pins[:4];
  return new;
end $$;
create trigger keep_former_pin before update of lat, lon, radius_m on stores for each row
  when ((old.lat, old.lon, old.radius_m) <> (new.lat, new.lon, new.radius_m)) execute function keep_former_pin();

-- A task that the office added or removed later, and that has no answer, may never have been on the phone.
update visits v set worked_tasks = array(
  select row(task.id, given.version,
    case when v.status = 'done' or complete then 'done' else 'not_done' end,
    case when not complete then v.skip_reason end, null, null)::worked_task
  from (select distinct unnest(v.template_ids || v.edited_template_ids) as id) task,
    lateral (
      select max(template_version) as version, array_agg(step_id) filter (
        where value not in ('null', 'false', '[]') and value #>> '{}' ~ '[^[:space:]]') as step_ids
      from answers where visit_id = v.id and template_id = task.id) given,
    lateral (
      select given.step_ids is not null and not exists (
        select from template_versions tv, jsonb_array_elements(tv.steps) step
        where (tv.company_id, tv.template_id, tv.version) = (v.company_id, task.id, given.version)
          and step -> 'required' = 'true' and step ->> 'id' <> all (given.step_ids)) as complete) judged
  where given.version is not null or task.id <> all (v.edited_template_ids)
  order by array_position(v.template_ids, task.id))
where status in ('done', 'skipped')
  and (edited_template_ids <> '{}' or exists (select from answers where visit_id = v.id));

-- Other visits go with their routes. A key to the company would lock its row for every stop that is planned.
create function clear_unplanned() returns trigger language plpgsql as $$
begin
  delete from visits where company_id = old.company_id and promoter_id = old.id and route_id is null;
  return old;
end $$;
create trigger clear_unplanned before delete on users for each row execute function clear_unplanned();

alter table companies add unplanned_off_at timestamptz;
create function note_unplanned_off() returns trigger language plpgsql as $$
begin
  new.unplanned_off_at := case when not new.unplanned_visits then now() end;
  return new;
end $$;
create trigger note_unplanned_off before update of unplanned_visits on companies for each row
  when (old.unplanned_visits <> new.unplanned_visits) execute function note_unplanned_off();

create trigger note_decided after update of decisions on visits
  for each row when (old.decisions <> new.decisions) execute function note_changed_day();

-- In place of the foreign key, which looked the visit up again for every answer.
alter table answers drop constraint answers_company_id_visit_id_fkey;
create function clear_answers() returns trigger language plpgsql as $$
begin
  delete from answers where visit_id = old.id and company_id = old.company_id;
  return null;
end $$;
create trigger clear_answers after delete on visits
  for each row when (old.published) execute function clear_answers();

alter table exceptions drop constraint exceptions_kind_check;

-- Changes that arrived after another phone had ended their visit.
create table kept_changes (
  company_id uuid not null default current_company(),
  visit_id uuid not null,
  client_id uuid not null,
  turn bigint generated always as identity,
  body text not null,
  sent_at timestamptz not null,
  received_at timestamptz not null,
  primary key (company_id, visit_id, client_id),
  foreign key (company_id, visit_id) references visits on delete cascade
);
${companyRowsOnly("kept_changes")}

-- A photo can be an hour older than its check-in only if it was that old on arriving, by any clock.
create function queue_photo_age() returns trigger language plpgsql as $$
begin
  perform enqueue_job('check_photo_age', json_build_object('companyId', new.company_id, 'mediaId', new.id),
    null, null, null, null);
  return null;
end $$;
create trigger check_age after insert on media for each row
  when (new.taken_at not between new.created_at - interval '55 minutes' and new.created_at + interval '5 minutes')
  execute function queue_photo_age();
`;

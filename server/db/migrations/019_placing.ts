import { versionedBy } from "../versions";

export default `
alter table visits
  add column note text,
  add column do_next boolean not null default false,
  -- Whose work the stop holds and where that usually is. Null while it is all its promoter's own.
  add column parts jsonb,
  -- The first other promoter in its parts.
  add column covers_for uuid,
  -- Its repeating day made it, and nobody has touched its route since.
  add column generated boolean not null default false,
  -- Cancelled from a route that had started, and still to be given to someone.
  add column waiting boolean not null default false,
  -- The visit that took over its work, which may be gone since.
  add column replaced_by uuid;
create index visits_with_parts on visits (company_id, date) where parts is not null;
create index visits_waiting on visits (company_id, date) where waiting;

update visits v set generated = true from routes r
where (r.company_id, r.id) = (v.company_id, v.route_id) and r.version = 1 and r.status = 'draft'
  and (r.company_id, r.id) in (select company_id, route_id from generated_days);
alter table generated_days drop column route_id;

alter table routes
  add column distance_basis text not null default 'straight',
  -- On a deleted route: the one that took its stops.
  add column merged_into uuid;

create or replace function queue_retiming(scope jsonb) returns void language sql as $$
  select enqueue_job('retime_routes', scope::json, null, null, null, null, 'upkeep ' || (scope ->> 'companyId'))
$$;

create function follow_holidays() returns trigger language plpgsql as $$
begin
  perform enqueue_job('follow_holidays', json_build_object('companyId', new.id), null, null, null, null,
    'upkeep ' || new.id);
  return null;
end $$;
create trigger follow_holidays after update of holidays on companies for each row
  when (old.holidays <> new.holidays) execute function follow_holidays();

${versionedBy("schedules", ["promoter_id", "weekday", "every_weeks", "starts_on", "ends_on", "start_lat", "start_lon", "start_time", "stops"])}
${versionedBy("absences", ["starts_on", "ends_on", "cover_id"])}
`;

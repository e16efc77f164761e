import { companyRowsOnly } from "../rowSecurity";

export default `
create table routes (
  company_id uuid not null default current_company() references companies on delete cascade,
  id uuid not null default gen_random_uuid(),
  promoter_id uuid not null,
  date date not null,
  status text not null default 'draft' check (status in ('draft', 'published', 'in_progress', 'done')),
  start_lat float8 not null,
  start_lon float8 not null,
  -- False while the start follows the promoter's home, or else the first stop.
  custom_start boolean not null default true,
  start_time text not null default '08:00',
  -- False while the start time follows the promoter's shift.
  custom_time boolean not null default true,
  planned_km float8 not null default 0,
  planned_min int not null default 0,
  closed_stops int not null default 0,
  past_shift_stops int not null default 0,
  version int not null default 1,
  -- A deleted route stays, with every visit cancelled, if a phone may still hold work for it.
  deleted boolean not null default false,
  primary key (company_id, id),
  foreign key (company_id, promoter_id) references users
);
create unique index routes_one_a_day on routes (company_id, promoter_id, date) where not deleted;
create index routes_by_date on routes (company_id, date);
${companyRowsOnly("routes")}

-- Whatever changes a fact that planned times rest on, the routes that use it are timed again.
create function queue_retiming(scope jsonb) returns void language sql as $$
  select enqueue_job('retime_routes', scope::json, null, null, null, null)
$$;

create function retime_for_stores() returns trigger language plpgsql as $$
begin
  perform queue_retiming(jsonb_build_object('companyId', company_id, 'storeIds', array_agg(id)))
  from (
    select company_id, id, lat, lon, hours from stores_now
    except select company_id, id, lat, lon, hours from stores_before
  ) changed group by company_id;
  return null;
end $$;
create trigger retime_routes after update on stores
  referencing old table as stores_before new table as stores_now
  for each statement execute function retime_for_stores();

create function retime_for_promoter() returns trigger language plpgsql as $$
begin
  perform queue_retiming(jsonb_build_object('companyId', new.company_id, 'promoterId', new.id));
  return null;
end $$;
create trigger retime_routes after update of home_lat, home_lon, travel_mode, shift_start, shift_end on users
  for each row when ((old.home_lat, old.home_lon, old.travel_mode, old.shift_start, old.shift_end)
    is distinct from (new.home_lat, new.home_lon, new.travel_mode, new.shift_start, new.shift_end))
  execute function retime_for_promoter();

create function retime_for_company() returns trigger language plpgsql as $$
begin
  perform queue_retiming(jsonb_build_object('companyId', new.id));
  return null;
end $$;
create trigger retime_routes after update of speeds on companies for each row
  when (old.speeds <> new.speeds) execute function retime_for_company();
`;

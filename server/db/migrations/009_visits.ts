import { companyRowsOnly } from "../rowSecurity";

export default `
create table visits (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  route_id uuid not null,
  promoter_id uuid not null,
  date date not null,
  store_id uuid not null,
  seq int not null,
  planned_min int not null,
  planned_arrival text,
  template_ids uuid[] not null default '{}',
  edited_template_ids uuid[] not null default '{}',
  status text not null default 'pending'
    check (status in ('pending', 'checked_in', 'done', 'skipped', 'missed')),
  -- True from its first publication on, also when the route goes back to draft.
  published boolean not null default false,
  cancelled boolean not null default false,
  flags text[] not null default '{}',
  check_in_at timestamptz,
  check_in_lat float8,
  check_in_lon float8,
  check_in_accuracy_m float8,
  check_in_dist_m int,
  outside_radius boolean not null default false,
  check_out_at timestamptz,
  skipped_at timestamptz,
  skip_reason text,
  check_in_received_at timestamptz,
  end_received_at timestamptz,
  revision int not null default 1,
  primary key (company_id, id),
  foreign key (company_id, route_id) references routes on delete cascade,
  foreign key (company_id, promoter_id) references users deferrable,
  foreign key (company_id, store_id) references stores deferrable,
  -- Deferrable, so that one statement can reorder stops, or close a visit and open the next.
  constraint visits_order exclude (route_id with =, seq with =) where (not cancelled) deferrable,
  constraint visits_one_open exclude (promoter_id with =)
    where (status = 'checked_in' and not 'left_open' = any (flags)) deferrable
);
create index visits_of_route on visits (company_id, route_id);
create index visits_by_date on visits (company_id, date);
create index visits_of_promoter on visits (company_id, promoter_id, date);
create index visits_of_store on visits (company_id, store_id, date);
create index visits_checked_in on visits (company_id, promoter_id) where status = 'checked_in';
create index visits_off_pin on visits (company_id, date) where flags && '{outside_radius,pin_unconfirmed}';
create index visits_to_sweep on visits (company_id, date) where status = 'pending' and published and not cancelled;
${companyRowsOnly("visits")}

create function track_visit_change() returns trigger language plpgsql as $$
begin
  new.revision := old.revision + 1;
  if old.published and new.template_ids <> old.template_ids then
    new.edited_template_ids := array(
      select unnest(old.edited_template_ids)
      union select id from unnest(old.template_ids || new.template_ids) id
        where not (id = any (old.template_ids) and id = any (new.template_ids)));
  end if;
  return new;
end $$;
create trigger track_change before update on visits for each row execute function track_visit_change();

create table answers (
  company_id uuid not null default current_company(),
  visit_id uuid not null,
  template_id uuid not null,
  id uuid not null,
  client_id uuid not null,
  answered_at timestamptz not null,
  template_version int not null,
  position int not null,
  step_id text collate "C" not null,
  label text not null,
  type text not null,
  value jsonb,
  primary key (visit_id, template_id, step_id),
  foreign key (company_id, visit_id) references visits on delete cascade
);
${companyRowsOnly("answers")}

-- The client id of every change that was applied.
create table ledger (
  company_id uuid not null default current_company(),
  user_id uuid not null,
  client_id uuid not null,
  primary key (user_id, client_id)
);
${companyRowsOnly("ledger")}

-- In place of a foreign key, which would look the caller up again for every change.
create function clear_ledger() returns trigger language plpgsql as $$
begin
  delete from ledger where user_id = old.id;
  return null;
end $$;
create trigger clear_ledger after delete on users for each row execute function clear_ledger();

create table exceptions (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  kind text not null check (kind in ('outside_radius', 'pin_unconfirmed', 'skipped', 'no_position',
    'mock_location', 'clock_wrong', 'synced_late', 'off_plan', 'left_open', 'after_deactivation', 'refused_change')),
  promoter_id uuid not null,
  -- Null when a refused change names no visit of this promoter's.
  visit_id uuid,
  date date not null,
  raised_at timestamptz not null,
  -- Of a refused change: its client id (or else a digest of it), its whole body, and the reason by language.
  change_key text,
  change_body text,
  refusal jsonb,
  closed_at timestamptz,
  -- Null on a closed exception means that later work from the phone settled it.
  closed_by uuid,
  note text,
  primary key (company_id, id),
  foreign key (company_id, promoter_id) references users on delete cascade,
  foreign key (company_id, closed_by) references users deferrable,
  foreign key (company_id, visit_id) references visits on delete cascade
);
create unique index exceptions_once on exceptions (visit_id, kind) where change_key is null;
create unique index exceptions_once_a_change on exceptions (promoter_id, change_key) where change_key is not null;
create index exceptions_of_visit on exceptions (company_id, visit_id);
create index exceptions_open on exceptions (company_id, raised_at, id) where closed_at is null;
${companyRowsOnly("exceptions")}
`;

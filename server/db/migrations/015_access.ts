import { versionedBy } from "../versions";

export default String.raw`
alter table companies
  add currency text not null default 'USD',
  -- Empty for the usual reasons, in each reader's language.
  add not_done_reasons text[] not null default '{}',
  add meal_break jsonb,
  add weekly_limit_min int,
  add unplanned_visits boolean not null default true,
  -- The operator's allowances. Null for no limit.
  add media_allowance_mb int,
  add daily_invitations int;
update companies set currency = 'BRL'
  where id in (select company_id from users where role = 'admin' and language = 'pt');

create function phone_key(phone text) returns text language sql immutable parallel safe
  return regexp_replace(
    ltrim(regexp_replace(phone, '[^0-9]', '', 'g'), '0'),
    case when phone ~ '^\(?(\+|00)|[1-9]([^0-9]*[0-9]){11}'
      then '^([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|(2[1-689]|3[578]|42|5[09]|6[7-9]|8[035789]|9[679])[0-9])0*'
      else '^' end,
    '');

alter table users
  add phone text,
  add phone_key text generated always as (phone_key(phone)) stored,
  add meal_break jsonb,
  add weekly_limit_min int,
  add late_notices boolean not null default true,
  add erased_at timestamptz;
update users set erased_at = coalesce(deactivated_at, now()) where email = '';
create unique index users_phone on users (phone_key, company_id) where phone_key is not null;

create trigger retime_for_break after update of meal_break on users for each row
  when (old.meal_break is distinct from new.meal_break) execute function retime_for_promoter();
create trigger retime_for_break after update of meal_break on companies for each row
  when (old.meal_break is distinct from new.meal_break) execute function retime_for_company();

alter table documents add file_replaced_at timestamptz;

${versionedBy("companies", [
  "name",
  "timezone",
  "speeds",
  "holidays",
  "currency",
  "not_done_reasons",
  "meal_break",
  "weekly_limit_min",
  "unplanned_visits",
])}
${versionedBy("users", [
  "name",
  "email",
  "phone",
  "role",
  "status",
  "supervisor_id",
  "home_lat",
  "home_lon",
  "travel_mode",
  "shift_start",
  "shift_end",
  "work_days",
  "meal_break",
  "weekly_limit_min",
])}
${versionedBy("documents", [
  "title",
  "file_url",
  "audience",
  "promoter_ids",
  "expires_at",
  "needed_at_door",
])}

-- No foreign keys to people or visits: an entry outlives what it tells of.
create table audit_log (
  company_id uuid not null default current_company() references companies on delete cascade,
  id bigint generated always as identity,
  at timestamptz not null default now(),
  action text not null,
  actor_id uuid not null,
  user_id uuid,
  visit_id uuid,
  changes json not null default '{}',
  note text,
  primary key (company_id, id)
);
alter table audit_log enable row level security;
-- With no policy for updates or deletes, no request can rewrite it.
create policy own_company on audit_log for select using (company_id = (select current_company()));
create policy append on audit_log for insert with check (company_id = (select current_company()));
`;

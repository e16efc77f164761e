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
  add daily_invitations int,
  add invitations_day date,
  add invitations_that_day int not null default 0;
update companies set currency = 'BRL'
  where id in (select company_id from users where role = 'admin' and language = 'pt');

-- Founders take turns until they commit, so only one of them finds the server empty.
create function claim_first_company() returns boolean
language sql security definer set search_path = public, pg_temp as $$
  select pg_advisory_xact_lock(hashtext('first company'));
  select not exists (select from companies);
$$;

alter table sessions
  -- From then on it can only hand in finished work.
  add ended_at timestamptz,
  -- The digests of the tokens that were replaced in the last minutes, with their times.
  add retired_tokens jsonb not null default '[]';
update sessions s set ended_at = u.deactivated_at
  from users u where (u.company_id, u.id) = (s.company_id, s.user_id) and u.status = 'inactive';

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

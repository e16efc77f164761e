import { companyRowsOnly } from "../rowSecurity";

export default String.raw`
-- Lower-case words without accents or punctuation, the same under every database locale.
create function plain_words(written text) returns text language sql immutable parallel safe
  return btrim(regexp_replace(
    regexp_replace(
      lower(normalize(written, nfkd) collate "und-x-icu") collate "C", '[\u0300-\u036f''\u2019]', '', 'g'),
    '[\u0001-/:-@[-\u0060{-\u00bf\u2000-\u206f]+', ' ', 'g'));

create table companies (
  id uuid primary key default current_company(),
  name text not null,
  timezone text not null,
  -- Only the travel modes whose speeds differ from the defaults.
  speeds jsonb not null default '{}',
  holidays date[] not null default '{}',
  invitations_sent int not null default 0,
  created_at timestamptz not null default now()
);
${companyRowsOnly("companies", "id")}

create table users (
  company_id uuid not null default current_company() references companies on delete cascade,
  id uuid not null default gen_random_uuid(),
  name text not null,
  name_key text collate "C" not null generated always as (left(plain_words(name), 200)) stored,
  email text not null,
  -- False only for the founder of a workspace, until they spend a link that was mailed to them.
  email_proven boolean not null default true,
  role text not null check (role in ('admin', 'supervisor', 'promoter')),
  status text not null check (status in ('pending', 'active', 'inactive')),
  photo_url text,
  pending_photo_url text,
  supervisor_id uuid,
  language text not null default 'en' check (language in ('en', 'pt')),
  home_lat float8,
  home_lon float8,
  travel_mode text not null default 'car' check (travel_mode in ('car', 'motorcycle', 'transit', 'walk')),
  shift_start text not null default '08:00',
  shift_end text not null default '18:00',
  work_days int[] not null default '{1,2,3,4,5,6}',
  last_contact_at timestamptz,
  deactivated_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, supervisor_id) references users
);
create unique index users_email on users (email, company_id) where email <> '';
create unique index users_one_unproven on users (email) where not email_proven and status = 'active';
create index users_by_name on users (company_id, name_key, id);
create index users_of_supervisor on users (company_id, supervisor_id);
${companyRowsOnly("users")}

create table passwords (
  company_id uuid not null default current_company(),
  user_id uuid not null,
  hash text not null,
  primary key (company_id, user_id),
  foreign key (company_id, user_id) references users on delete cascade
);
${companyRowsOnly("passwords")}

create table sessions (
  company_id uuid not null default current_company(),
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null,
  token_hash text,
  previous_token_hash text,
  opened_by_link_at timestamptz,
  last_used_at timestamptz not null default now(),
  foreign key (company_id, user_id) references users on delete cascade
);
create index sessions_of_user on sessions (company_id, user_id);
${companyRowsOnly("sessions")}

create table devices (
  company_id uuid not null default current_company(),
  token text not null,
  user_id uuid not null,
  session_id uuid not null references sessions on delete cascade,
  primary key (token, company_id)
);
create index devices_of_user on devices (company_id, user_id);
create index devices_of_session on devices (session_id);
${companyRowsOnly("devices")}

create table links (
  company_id uuid not null default current_company(),
  code_hash text primary key,
  purpose text not null check (purpose in ('magic', 'invite', 'confirm')),
  user_id uuid not null,
  -- The link is void once its user has another address.
  sent_to text not null,
  expires_at timestamptz not null,
  foreign key (company_id, user_id) references users on delete cascade
);
create index links_of_user on links (company_id, user_id);
${companyRowsOnly("links")}

-- Rate limits count what happens before any company is known.
create table attempts (
  key text primary key,
  expiries timestamptz[] not null
);
`;

import { companyRowsOnly } from "../rowSecurity";

export default `
create table companies (
  id uuid primary key default current_company(),
  name text not null,
  timezone text not null,
  -- Only the travel modes whose speeds differ from the defaults.
  speeds jsonb not null default '{}',
  holidays date[] not null default '{}',
  created_at timestamptz not null default now()
);
${companyRowsOnly("companies", "id")}

create table users (
  company_id uuid not null default current_company() references companies on delete cascade,
  id uuid not null default gen_random_uuid(),
  name text not null,
  email text not null,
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
create index users_by_name on users (company_id, name, id);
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
  last_used_at timestamptz not null default now(),
  foreign key (company_id, user_id) references users on delete cascade
);
create index sessions_of_user on sessions (company_id, user_id);
${companyRowsOnly("sessions")}
`;

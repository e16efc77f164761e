import { companyRowsOnly } from "../rowSecurity";

export default `
create table schedules (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  promoter_id uuid not null,
  weekday int not null check (weekday between 1 and 7),
  every_weeks int not null check (every_weeks in (1, 2, 4)),
  starts_on date not null,
  ends_on date constraint schedules_end check (ends_on >= starts_on),
  start_lat float8,
  start_lon float8,
  start_time text,
  stops jsonb not null,
  -- The company's date when the recurring job last looked at it.
  generated_on date not null default '-infinity',
  primary key (company_id, id),
  foreign key (company_id, promoter_id) references users on delete cascade
);
create index schedules_of_promoter on schedules (company_id, promoter_id);
create index schedules_due on schedules (company_id, generated_on);
${companyRowsOnly("schedules")}

-- The days that were generated once and never are again, whatever became of their routes.
create table generated_days (
  company_id uuid not null default current_company(),
  schedule_id uuid not null,
  date date not null,
  -- Null if the day had a route already.
  route_id uuid,
  primary key (company_id, schedule_id, date),
  foreign key (company_id, schedule_id) references schedules on delete cascade
);
create index generated_days_by_date on generated_days (company_id, date);
${companyRowsOnly("generated_days")}

create table absences (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  promoter_id uuid not null,
  starts_on date not null,
  ends_on date not null,
  cover_id uuid,
  primary key (company_id, id),
  foreign key (company_id) references companies on delete cascade,
  foreign key (company_id, promoter_id) references users on delete cascade,
  foreign key (company_id, cover_id) references users deferrable
);
create index absences_of_promoter on absences (company_id, promoter_id, ends_on);
create index absences_by_end on absences (company_id, ends_on);
${companyRowsOnly("absences")}
`;

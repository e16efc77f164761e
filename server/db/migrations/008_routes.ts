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
  start_time text not null default '08:00',
  planned_km float8 not null default 0,
  planned_min int not null default 0,
  version int not null default 1,
  -- A deleted route stays, with every visit cancelled, if a phone may still hold work for it.
  deleted boolean not null default false,
  primary key (company_id, id),
  foreign key (company_id, promoter_id) references users
);
create unique index routes_one_a_day on routes (company_id, promoter_id, date) where not deleted;
create index routes_by_date on routes (company_id, date);
${companyRowsOnly("routes")}
`;

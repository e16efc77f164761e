import { companyRowsOnly } from "../rowSecurity";

export default `
create table proposals (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  created_by uuid not null,
  created_at timestamptz not null,
  starts_on date not null,
  ends_on date not null,
  promoter_count int not null,
  store_count int not null,
  request jsonb not null,
  status text not null default 'running' check (status in ('running', 'done', 'failed')),
  progress float8 not null default 0,
  -- The runs that began and were not ended by an orderly stop.
  attempts int not null default 0,
  result jsonb,
  accepted_at timestamptz,
  acceptance jsonb,
  primary key (company_id, id),
  foreign key (company_id, created_by) references users on delete cascade
);
create index proposals_of_user on proposals (company_id, created_by, created_at);
${companyRowsOnly("proposals")}
`;

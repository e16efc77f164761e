import { companyRowsOnly } from "../rowSecurity";

export default `
create table imports (
  company_id uuid not null default current_company() references companies on delete cascade,
  id uuid not null default gen_random_uuid(),
  kind text not null check (kind in ('stores', 'team')),
  progress float8 not null default 0,
  touched_at timestamptz not null,
  report json not null,
  primary key (company_id, id)
);
${companyRowsOnly("imports")}

-- The rows of a long import, until its job has run.
create table import_batches (
  company_id uuid not null default current_company(),
  import_id uuid not null,
  seq int not null,
  rows text not null,
  primary key (company_id, import_id, seq),
  foreign key (company_id, import_id) references imports on delete cascade
);
${companyRowsOnly("import_batches")}

-- The coordinates that a sheet last gave a store. That sheet still finds the store once its pin has moved.
create table sheet_positions (
  company_id uuid not null default current_company(),
  store_id uuid not null,
  lat float8 not null,
  lon float8 not null,
  primary key (company_id, store_id),
  foreign key (company_id, store_id) references stores on delete cascade
);
${companyRowsOnly("sheet_positions")}
`;

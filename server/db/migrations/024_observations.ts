import { companyRowsOnly } from "../rowSecurity";

export default `
create table observations (
  company_id uuid not null default current_company(),
  visit_id uuid not null,
  template_id uuid not null,
  -- No foreign key: a product's row is never deleted.
  product_id uuid not null,
  store_id uuid not null,
  client_id uuid not null,
  answered_at timestamptz not null,
  date date not null,
  template_version int not null,
  price_cents int,
  expires_on date,
  facings int,
  stock int,
  -- Null where the step did not ask.
  present boolean,
  step_id text collate "C" not null,
  primary key (visit_id, template_id, step_id, product_id),
  foreign key (company_id, visit_id) references visits on delete cascade
);
create index observations_of_shelf on observations (company_id, store_id, product_id, date);
${companyRowsOnly("observations")}
`;

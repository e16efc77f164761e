import { companyRowsOnly } from "../rowSecurity";

export default `
create table templates (
  company_id uuid not null default current_company() references companies on delete cascade,
  id uuid not null default gen_random_uuid(),
  name text not null,
  brand text,
  version int not null default 1,
  -- A deleted template stays, for the answers that were given or are still on a phone.
  deleted boolean not null default false,
  primary key (company_id, id)
);
${companyRowsOnly("templates")}

create table template_versions (
  company_id uuid not null default current_company(),
  template_id uuid not null,
  version int not null,
  steps jsonb not null,
  -- Set when the template passes to another brand: work on this version stays with the one before.
  former_brand text,
  former_until date,
  primary key (company_id, template_id, version),
  foreign key (company_id, template_id) references templates on delete cascade
);
${companyRowsOnly("template_versions")}
`;

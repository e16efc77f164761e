import { companyRowsOnly } from "../rowSecurity";

export default `
create table stores (
  company_id uuid not null default current_company() references companies on delete cascade,
  id uuid not null default gen_random_uuid(),
  code text,
  name text not null,
  chain text,
  address text not null,
  lat float8 not null,
  lon float8 not null,
  pin_confirmed boolean not null default true,
  radius_m int not null default 150,
  hours text,
  active boolean not null default true,
  primary key (company_id, id)
);
create unique index stores_code on stores (company_id, lower(code));
${companyRowsOnly("stores")}
`;

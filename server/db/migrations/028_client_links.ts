import { companyRowsOnly } from "../rowSecurity";

export default `
create table client_links (
  company_id uuid not null default current_company(),
  id uuid not null,
  brand_id uuid not null,
  -- The token is the server's signature of this, so the database alone does not give it away.
  seed text not null,
  token_hash text not null unique,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, brand_id) references brands on delete cascade
);
${companyRowsOnly("client_links")}
`;

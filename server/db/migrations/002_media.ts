import { companyRowsOnly } from "../rowSecurity";

export default `
create table media (
  company_id uuid not null default current_company() references companies on delete cascade,
  id uuid not null,
  -- No foreign key: a document's file outlives the supervisor who uploaded it.
  uploader_id uuid not null,
  mime text not null,
  bytes int not null,
  sha256 text not null,
  created_at timestamptz not null default now(),
  primary key (company_id, id)
);
${companyRowsOnly("media")}
`;

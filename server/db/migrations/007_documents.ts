import { companyRowsOnly } from "../rowSecurity";

export default `
create table documents (
  company_id uuid not null default current_company() references companies on delete cascade,
  id uuid not null default gen_random_uuid(),
  title text not null,
  file_url text not null,
  mime text not null,
  audience text not null check (audience in ('all', 'selected')),
  promoter_ids uuid[] not null default '{}',
  expires_at date,
  created_by uuid not null,
  primary key (company_id, id)
);
${companyRowsOnly("documents")}

create table document_reads (
  company_id uuid not null default current_company(),
  document_id uuid not null,
  user_id uuid not null,
  read_at timestamptz not null,
  primary key (company_id, document_id, user_id),
  foreign key (company_id, document_id) references documents on delete cascade,
  foreign key (company_id, user_id) references users on delete cascade
);
${companyRowsOnly("document_reads")}
`;

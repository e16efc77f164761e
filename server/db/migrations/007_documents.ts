import { companyRowsOnly } from "../rowSecurity";

export default `
create table documents (
  company_id uuid not null default current_company() references companies on delete cascade,
  id uuid not null default gen_random_uuid(),
  title text not null,
  file_url text not null,
  mime text not null,
  bytes int not null default 0,
  audience text not null check (audience in ('all', 'selected')),
  promoter_ids uuid[] not null default '{}',
  expires_at date,
  needed_at_door boolean not null default false,
  created_by uuid not null,
  created_at timestamptz(3) not null default now(),
  primary key (company_id, id)
);
create index documents_by_age on documents (company_id, created_at, id);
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

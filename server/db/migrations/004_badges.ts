import { companyRowsOnly } from "../rowSecurity";

export default `
create table badges (
  company_id uuid not null default current_company(),
  -- Unique among all companies, since it is checked without naming one.
  id text primary key,
  user_id uuid not null,
  issued_at date not null,
  valid_until date not null,
  status text not null default 'valid' check (status in ('valid', 'revoked')),
  -- A replaced badge stays, so that its id reads as revoked and not as unknown.
  replaced boolean not null default false,
  check (not replaced or status = 'revoked'),
  foreign key (company_id, user_id) references users on delete cascade
);
create unique index badges_one_current on badges (user_id) where not replaced;
create index badges_of_user on badges (company_id, user_id);
${companyRowsOnly("badges")}
`;

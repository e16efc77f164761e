import { companyRowsOnly } from "../rowSecurity";

export default `
-- The last day on which a supervisor was told of late promoters: of whom, and when last.
create table late_notices (
  company_id uuid not null default current_company(),
  supervisor_id uuid not null,
  date date not null,
  promoter_ids uuid[] not null,
  told_at timestamptz not null,
  primary key (company_id, supervisor_id),
  foreign key (company_id, supervisor_id) references users on delete cascade
);
${companyRowsOnly("late_notices")}

-- The visits that have answered a photo step, by day, so that the gallery passes over all others.
create table photo_visits (
  company_id uuid not null,
  visit_id uuid not null,
  date date not null,
  primary key (company_id, visit_id)
);
insert into photo_visits select company_id, id, date from visits v
where exists (select from answers where company_id = v.company_id and visit_id = v.id and type = 'photo');
alter table photo_visits add foreign key (company_id, visit_id) references visits on delete cascade;
create index photo_visits_by_date on photo_visits (company_id, date);
${companyRowsOnly("photo_visits")}

create function list_photo_visit() returns trigger language plpgsql as $$
begin
  insert into photo_visits select company_id, id, date from visits
  where company_id = new.company_id and id = new.visit_id on conflict do nothing;
  return null;
end $$;
create trigger list_photo_visit after insert or update of type on answers
  for each row when (new.type = 'photo') execute function list_photo_visit();

-- Work that arrived on its own day may be accepted long after.
create trigger note_accepted_work after update of decisions on visits
  for each row when (old.decisions <> new.decisions) execute function note_changed_day();

create table reviewed_visits (
  company_id uuid not null default current_company(),
  visit_id uuid not null,
  primary key (company_id, visit_id),
  foreign key (company_id, visit_id) references visits on delete cascade
);
${companyRowsOnly("reviewed_visits")}
`;

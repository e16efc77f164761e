import { companyRowsOnly } from "../rowSecurity";

export default `
create index answers_with_photos on answers (company_id, visit_id) where type = 'photo';
create index exceptions_open_of_promoter on exceptions (company_id, promoter_id, raised_at) where closed_at is null;
create index exceptions_closed on exceptions (company_id, raised_at, id) where closed_at is not null;

-- The visits of a day that is over, counted when the Dashboard first asks.
create table day_tallies (
  company_id uuid not null default current_company() references companies on delete cascade,
  date date not null,
  planned int not null,
  done int not null,
  skipped int not null,
  primary key (company_id, date)
);
${companyRowsOnly("day_tallies")}

-- Days to count again. Writers only add rows, so they never wait for each other or for a count.
create table changed_days (
  company_id uuid not null references companies on delete cascade,
  date date not null
);
create index changed_days_by_date on changed_days (company_id, date);
${companyRowsOnly("changed_days")}

create function note_changed_day() returns trigger language plpgsql as $$
begin
  if tg_level = 'STATEMENT' then
    insert into changed_days select distinct company_id, date from added;
  else
    insert into changed_days select distinct new.company_id, unnest(array[old.date, new.date]);
  end if;
  return null;
end $$;

create trigger note_added after insert on visits referencing new table as added
  for each statement execute function note_changed_day();
create trigger note_replanned after update of cancelled, date on visits
  for each row when (old.cancelled <> new.cancelled or old.date <> new.date) execute function note_changed_day();
-- Work that arrives on its own day, as nearly all does, fails this condition and costs nothing more.
create trigger note_late_work after update of status on visits
  for each row when (new.flags && '{synced_late,left_open}') execute function note_changed_day();
create trigger note_published after update of status on routes
  for each row when ((old.status = 'draft') <> (new.status = 'draft')) execute function note_changed_day();
`;

import { companyRowsOnly } from "../rowSecurity";
import { versionedBy } from "../versions";

/** With no policy for updates or deletes, no request can change a row. */
const addedForGood = (table: string) => `
  alter table ${table} enable row level security;
  create policy own_company on ${table} for select using (company_id = (select current_company()));
  create policy append on ${table} for insert with check (company_id = (select current_company()));`;

const WORKED = (row: string) => `${row}.status <> 'pending' or ${row}.worked_tasks is not null`;
const COUNTED = (row: string) =>
  "date store_id promoter_id status on_plan template_ids worked_tasks check_in_at minutes_in_store"
    .split(" ")
    .map((column) => `${row}.${column}`)
    .join(", ");

export default `
-- The id is a person's, or the company's own.
create table rates (
  company_id uuid not null default current_company() references companies on delete cascade,
  id uuid not null,
  visit_cents int,
  km_cents int,
  primary key (company_id, id)
);
${companyRowsOnly("rates")}
${versionedBy("rates", ["visit_cents", "km_cents"])}

create table closed_months (
  company_id uuid not null default current_company() references companies on delete cascade,
  month text collate "C" not null,
  closed_at timestamptz not null,
  currency text not null,
  -- The rows of the table above as they stood. Work that arrives late is paid by them too.
  rates json not null,
  primary key (company_id, month)
);
${addedForGood("closed_months")}

-- What a month said when it was closed. A row dated before its month is an adjustment.
create table closed_entries (
  company_id uuid not null default current_company(),
  month text collate "C" not null,
  date date not null,
  brand_id uuid,
  store_id uuid not null,
  template_id uuid not null,
  visit_id uuid,
  kind text not null,
  price_cents int,
  version int,
  reason text,
  count int not null
);
create index closed_entries_of_month on closed_entries (company_id, month, store_id);
${addedForGood("closed_entries")}

create table closed_days (
  company_id uuid not null default current_company(),
  month text collate "C" not null,
  promoter_id uuid not null,
  date date not null,
  store_ids uuid[] not null,
  figures json not null,
  primary key (company_id, promoter_id, month, date),
  foreign key (company_id, month) references closed_months on delete cascade deferrable initially deferred
);
${addedForGood("closed_days")}

-- In place of a foreign key, which would look the month up again for each of its tasks.
create function clear_closed_entries() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from closed_entries where company_id = old.company_id and month = old.month;
  return null;
end $$;
create trigger clear_entries after delete on closed_months for each row execute function clear_closed_entries();

-- Where a closed month may no longer be true: at one store or all, and on one promoter's day.
create table month_changes (
  company_id uuid not null,
  id bigint generated always as identity,
  month text collate "C" not null,
  store_id uuid,
  promoter_id uuid,
  date date,
  primary key (company_id, id),
  foreign key (company_id, month) references closed_months on delete cascade
);
${companyRowsOnly("month_changes")}

-- Writers share this lock and a closing takes it alone. So a change is either seen by the closing
-- or finds the month closed. The subject is a month, or "terms".
create function closing_lock(company uuid, subject text) returns bigint language sql immutable
  return hashtextextended(subject, uuid_hash(company));

create function note_month_change(company uuid, subject text, first_day date, last_day date, store uuid,
  promoter uuid default null) returns void language plpgsql as $$
begin
  perform pg_advisory_xact_lock_shared(closing_lock(company, subject));
  if exists (select from closed_months where company_id = company and month >= to_char(first_day, 'YYYY-MM')) then
    insert into month_changes (company_id, month, store_id, promoter_id, date)
    select company, month, store, promoter, case when promoter is not null then first_day end
    from closed_months join companies on id = company_id
    where company_id = company
      and month between to_char(first_day, 'YYYY-MM') and coalesce(to_char(last_day, 'YYYY-MM'), month);
  end if;
end $$;

-- A task counts in a fortnight that may end 13 days later, in the next month.
create function note_changed_visit() returns trigger language plpgsql as $$
begin
  if tg_op <> 'DELETE' then
    perform note_month_change(new.company_id, to_char(new.date, 'YYYY-MM'), new.date, new.date + 13,
      new.store_id, new.promoter_id);
  end if;
  if tg_op <> 'INSERT'
    and (old.date, old.store_id, old.promoter_id) is distinct from (new.date, new.store_id, new.promoter_id) then
    perform note_month_change(old.company_id, to_char(old.date, 'YYYY-MM'), old.date, old.date + 13,
      old.store_id, old.promoter_id);
  end if;
  return null;
end $$;
create trigger adjust_for_added after insert on visits for each row
  when (${WORKED("new")}) execute function note_changed_visit();
create trigger adjust_for_removed after delete on visits for each row
  when (${WORKED("old")}) execute function note_changed_visit();
create trigger adjust_for_changed after update on visits for each row
  when ((${WORKED("old")} or ${WORKED("new")}) and (${COUNTED("old")}) is distinct from (${COUNTED("new")}))
  execute function note_changed_visit();

create function note_changed_line() returns trigger language plpgsql as $$
declare
  line contracts := case when tg_op = 'DELETE' then old else new end;
  only_its_end boolean := (old.brand_id, old.times, old.per, old.starts_on, old.price_cents)
    is not distinct from (new.brand_id, new.times, new.per, new.starts_on, new.price_cents);
begin
  if not only_its_end or old.ends_on is distinct from new.ends_on then
    perform note_month_change(line.company_id, 'terms',
      case when only_its_end then least(old.ends_on, new.ends_on) + 1 else least(old.starts_on, new.starts_on) end,
      null, line.store_id);
  end if;
  return null;
end $$;
create trigger adjust_months after insert or update or delete on contracts
  for each row execute function note_changed_line();

create function note_changed_brand() returns trigger language plpgsql as $$
begin
  perform note_month_change(new.company_id, 'terms', '1900-01-01', null, null);
  return null;
end $$;
create trigger adjust_months after update of brand_id on template_versions for each row
  when (old.brand_id is distinct from new.brand_id) execute function note_changed_brand();
`;

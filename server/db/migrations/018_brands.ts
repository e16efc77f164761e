import { companyRowsOnly } from "../rowSecurity";
import { versionedBy } from "../versions";

export default `
create extension if not exists btree_gist;

-- Letter case and accents do not make another brand.
create function brand_key(name text) returns text language sql immutable parallel safe
  return btrim(regexp_replace(lower(normalize(name, nfd) collate "und-x-icu") collate "C", '[\u0300-\u036f]', '', 'g'));

create table brands (
  company_id uuid not null default current_company() references companies on delete cascade,
  id uuid not null default gen_random_uuid(),
  name text not null,
  key text collate "C" not null generated always as (brand_key(name)) stored,
  near_expiry_days int not null default 30,
  primary key (company_id, id),
  constraint brands_name unique (company_id, key)
);
${companyRowsOnly("brands")}
${versionedBy("brands", ["name", "near_expiry_days"])}

-- Of several spellings, one that a template carries now is kept, with accents and in mixed case if one is.
insert into brands (company_id, name)
select distinct on (company_id, brand_key(name)) company_id, name from (
  select company_id, brand as name, deleted::int as age from templates
  union all select company_id, former_brand, 2 from template_versions
) named where name <> '' order by company_id, brand_key(name), age,
  octet_length(name) desc, (name ~ '[a-z]' and name ~ '[A-Z]') desc, name;

alter table template_versions
  add column name text,
  add column brand_id uuid,
  -- From then on it was the template's version, until a higher one's time.
  add column since timestamptz not null default '1900-01-01Z';

-- Only the latest name is known. If it has a word of another client's name, an earlier brand's
-- versions are named after that brand, whose reports must not name a rival.
update template_versions tv set
  name = case when tv.former_brand is not null and exists (
      select string_to_table(plain_words(t.name), ' ')
      intersect select string_to_table(plain_words(name), ' ') from brands where company_id = t.company_id
      except select string_to_table(plain_words(tv.former_brand) || ' de da do e of and the', ' '))
    then tv.former_brand else t.name end,
  brand_id = (select id from brands b
    where b.company_id = t.company_id and b.key = brand_key(coalesce(tv.former_brand, t.brand))),
  since = least(now(), coalesce((
    select (max(former_until) + 1)::timestamp at time zone c.timezone from template_versions earlier
    where (earlier.company_id, earlier.template_id) = (t.company_id, t.id) and earlier.version < tv.version
      and (earlier.former_brand, earlier.former_until) is distinct from (tv.former_brand, tv.former_until)), tv.since))
from templates t join companies c on c.id = t.company_id
where (t.company_id, t.id) = (tv.company_id, tv.template_id);

alter table template_versions
  alter column name set not null,
  drop column former_brand,
  drop column former_until,
  add constraint template_versions_brand foreign key (company_id, brand_id) references brands deferrable;

alter table templates drop column name, drop column brand;

create table contracts (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  template_id uuid not null,
  store_id uuid not null,
  -- The template's when the line was made. A line stays with its client if the template passes to another.
  brand_id uuid,
  times int not null,
  per text not null check (per in ('week', 'fortnight', 'month')),
  planned_min int not null,
  starts_on date not null,
  ends_on date constraint contracts_end check (ends_on >= starts_on),
  weekdays int[],
  price_cents int,
  primary key (company_id, id),
  foreign key (company_id, template_id) references templates on delete cascade,
  foreign key (company_id, store_id) references stores on delete cascade,
  constraint contracts_brand foreign key (company_id, brand_id) references brands deferrable,
  constraint contracts_overlap exclude using gist
    (store_id with =, template_id with =, company_id with =, daterange(starts_on, ends_on, '[]') with &&)
);
create index contracts_of_brand on contracts (company_id, brand_id);
create index contracts_of_store on contracts (company_id, store_id, template_id);
${companyRowsOnly("contracts")}
${versionedBy("contracts", ["times", "per", "planned_min", "starts_on", "ends_on", "weekdays", "price_cents"])}

create function brand_contract() returns trigger language plpgsql as $$
begin
  select brand_id into new.brand_id from template_versions
  where company_id = new.company_id and template_id = new.template_id order by version desc limit 1;
  return new;
end $$;
create trigger brand_contract before insert on contracts for each row execute function brand_contract();
`;

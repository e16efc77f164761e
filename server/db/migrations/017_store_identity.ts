import { versionedBy } from "../versions";

export default `
create function chain_key(chain text) returns text language sql immutable parallel safe
  return left(plain_words(coalesce(chain, '')), 200);
create function code_key(code text) returns text language sql immutable parallel safe
  return regexp_replace(lower(code collate "und-x-icu") collate "C", '^0+(?=[0-9])', '');

alter table stores
  add contact text,
  add phone text,
  add entry_notes text,
  add pin_source text not null default 'given' check (pin_source in ('given', 'address', 'former_address')),
  add chain_key text collate "C" not null generated always as (chain_key(chain)) stored,
  add code_key text collate "C" generated always as (code_key(code)) stored,
  -- Above 0 for a store whose code, such as 7 beside 007, is older than the rule that makes them one.
  add code_twin int not null default 0;

-- A chain keeps its most used spelling.
update stores s set chain = usual.chain
from (select company_id, chain_key, mode() within group (order by chain collate "C" desc) as chain
      from stores where chain_key <> '' group by 1, 2) usual
where (s.company_id, s.chain_key) = (usual.company_id, usual.chain_key) and s.chain <> usual.chain;

update stores s set code_twin = twins.place - 1
from (select company_id, id, row_number() over (
        partition by company_id, chain_key, code_key order by active desc, length(code) desc) as place
      from stores where code is not null) twins
where (s.company_id, s.id) = (twins.company_id, twins.id) and twins.place > 1;

-- Of older pins, only a guess is known to have come from the address.
update stores s set pin_source = 'address'
where not pin_confirmed and address <> ''
  and not exists (select from sheet_positions p where (p.company_id, p.store_id) = (s.company_id, s.id));

drop index stores_code;
create unique index stores_code on stores (company_id, code_key, chain_key, code_twin);
drop index stores_by_chain;
create index stores_by_chain on stores (company_id, chain_key, sort_name, id) include (active, chain);

create function end_code_twin() returns trigger language plpgsql as $$
begin
  new.code_twin := 0;
  return new;
end $$;
create trigger end_code_twin before update on stores for each row
  when (old.code_twin > 0 and (old.code_key, old.chain_key) is distinct from (code_key(new.code), chain_key(new.chain)))
  execute function end_code_twin();

${versionedBy("stores", [
  "code",
  "name",
  "chain",
  "address",
  "lat",
  "lon",
  "pin_confirmed",
  "radius_m",
  "hours",
  "active",
  "contact",
  "phone",
  "entry_notes",
])}

create or replace function find_stores(
  q text, ids uuid[], chain text, active boolean, pin_confirmed boolean,
  south float8, west float8, north float8, east float8, after_name text, after_id uuid, most int
) returns setof uuid language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query execute format(
    'select id from stores
     where company_id = current_company() %s
       and ($1 is null or id = any ($1)) and ($2 is null or chain_key = chain_key($2))
       and ($3 is null or active = $3) and ($4 is null or pin_confirmed = $4)
       and ($5 is null or lat >= $5) and ($6 is null or lon >= $6)
       and ($7 is null or lat <= $7) and ($8 is null or lon <= $8)
       and ($9 is null or (sort_name, id) > ($9, $10))
     order by sort_name, id limit $11',
    (select string_agg(distinct format('and search_text like %L', '%' || word || '%'), ' ')
     from string_to_table(plain_words(q), ' ') word))
  using ids, chain, active, pin_confirmed, south, west, north, east, after_name, after_id, most;
end $$;

alter table imports drop constraint imports_kind_check, add seq bigint generated always as identity;

-- Results gain the lists that they lack, and imports under way end as interrupted.
delete from import_batches;
update imports set progress = 1, report = (
  report::jsonb || '{"questions": [], "changed": [], "removals": []}'
  || case when progress < 1 then '{"status": "failed"}' else '{}' end::jsonb
  || jsonb_build_object('notes', (
    select coalesce(jsonb_agg(note || '{"kind": "other"}'), '[]')
    from jsonb_array_elements(report::jsonb -> 'notes') note)))::json;
`;

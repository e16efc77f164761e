import { companyRowsOnly } from "../rowSecurity";

export default `
create extension if not exists pg_trgm;

create table stores (
  company_id uuid not null default current_company() references companies on delete cascade,
  id uuid not null default gen_random_uuid(),
  code text,
  name text not null,
  chain text,
  address text not null,
  lat float8 not null,
  lon float8 not null,
  pin_confirmed boolean not null default true,
  -- Check-ins received up to then no longer suggest another spot for the pin.
  pin_reviewed_at timestamptz,
  radius_m int not null default 150,
  hours text,
  active boolean not null default true,
  -- Both are cut to what an index row can hold.
  sort_name text collate "C" not null generated always as (left(plain_words(name), 80)) stored,
  search_text text collate "C" not null generated always as (left(plain_words(
    coalesce(code, '') || ' ' || name || ' ' || coalesce(chain, '') || ' ' || address), 560)) stored,
  primary key (company_id, id)
);
create unique index stores_code on stores (company_id, lower(code collate "und-x-icu") collate "C");
create index stores_by_name on stores (company_id, sort_name, id) include (active, search_text);
create index stores_by_chain on stores (company_id, chain, sort_name, id) include (active);
create index stores_to_confirm on stores (company_id, sort_name, id) where not pin_confirmed;
create index stores_by_place on stores (company_id, lat, lon);
create index stores_by_words on stores using gin (search_text gin_trgm_ops);
${companyRowsOnly("stores")}

-- Row security keeps LIKE away from the trigram index, so this runs as the owner and confines
-- itself to the transaction's company. A null argument filters nothing.
create function find_stores(
  q text, ids uuid[], chain text, active boolean, pin_confirmed boolean,
  south float8, west float8, north float8, east float8, after_name text, after_id uuid, most int
) returns setof uuid language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query execute format(
    'select id from stores
     where company_id = current_company() %s
       and ($1 is null or id = any ($1)) and ($2 is null or chain = $2)
       and ($3 is null or active = $3) and ($4 is null or pin_confirmed = $4)
       and ($5 is null or lat >= $5) and ($6 is null or lon >= $6)
       and ($7 is null or lat <= $7) and ($8 is null or lon <= $8)
       and ($9 is null or (sort_name, id) > ($9, $10))
     order by sort_name, id limit $11',
    (select string_agg(distinct format('and search_text like %L', '%' || word || '%'), ' ')
     from string_to_table(plain_words(q), ' ') word))
  using ids, chain, active, pin_confirmed, south, west, north, east, after_name, after_id, most;
end $$;
`;

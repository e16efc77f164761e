export default `
-- Maps belong to no company. Requests read them through the two functions, and cannot write them.
create table road_regions (
  id uuid primary key default gen_random_uuid(),
  name text not null unique,
  loaded_at timestamptz not null default clock_timestamp(),
  box json not null,
  -- For each part of the graph, the number and length of each of its arrays.
  layout json not null
);

create table road_chunks (
  region_id uuid not null references road_regions on delete cascade,
  array_number int not null,
  seq int not null,
  -- Deflated, from little-endian integers.
  bytes bytea not null,
  primary key (region_id, array_number, seq)
);
alter table road_chunks alter bytes set storage external;

create function retime_for_map() returns trigger language plpgsql as $$
begin
  perform queue_retiming(jsonb_build_object('companyId', id)) from companies;
  return null;
end $$;
create trigger retime_routes after insert or delete on road_regions
  for each row execute function retime_for_map();

create function loaded_road_regions() returns setof road_regions
language sql stable security definer set search_path = public, pg_temp as $$
  select * from road_regions order by loaded_at desc
$$;

create function road_chunk(region uuid, number int, place int) returns bytea
language sql stable security definer set search_path = public, pg_temp as $$
  select bytes from road_chunks where (region_id, array_number, seq) = (region, number, place)
$$;
`;

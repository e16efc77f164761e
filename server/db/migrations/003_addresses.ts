// The address index belongs to no company: these tables have no row security, so requests cannot reach them.
export default `
create table address_sources (
  id int generated always as identity primary key,
  name text not null unique
);

-- One connected stretch of a street, or one shop.
create table address_places (
  source_id int not null,
  id int not null,
  lat float8 not null,
  lon float8 not null,
  points int not null,
  first_number int,
  last_number int,
  word_count int not null,
  shop text not null,
  street text not null,
  city text not null,
  region text not null,
  terms tsvector not null,
  districts json not null,
  postcodes text not null
) with (toast_tuple_target = 8000);
create index address_places_of_source on address_places (source_id);
create index address_places_terms on address_places using gin (terms);

-- A stretch's house numbers in rising order, with positions in millionths of a degree.
create table address_doors (
  source_id int not null,
  place_id int not null,
  numbers int[] not null,
  lats int[] not null,
  lons int[] not null,
  districts int[] not null,
  primary key (source_id, place_id)
) with (toast_tuple_target = 8000);

-- Every word of every name, for correcting typos.
create table address_words (key text collate "C" primary key);

create table address_towns (
  key text collate "C" not null,
  name text not null,
  county text not null,
  region text not null,
  region_code text not null,
  country text not null,
  lat float8 not null,
  lon float8 not null,
  prominence float4 not null
);
create index address_towns_key on address_towns (key);

create table address_towns_edition (edition text not null);
`;

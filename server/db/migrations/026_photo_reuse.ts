import { companyRowsOnly } from "../rowSecurity";

export default `
-- Photos that an answer cites and that have yet to be compared. No foreign keys, since a sync writes it.
create table unchecked_photos (
  company_id uuid not null,
  visit_id uuid not null,
  media_id uuid not null,
  -- Null for a photo from before photos were compared: it serves as an original, and is never flagged.
  cited_at timestamptz,
  not_before timestamptz not null default '-infinity',
  primary key (company_id, visit_id, media_id)
);
insert into unchecked_photos (company_id, visit_id, media_id)
select distinct company_id, visit_id, jsonb_array_elements_text(value)::uuid
from answers where type = 'photo' and jsonb_typeof(value) = 'array';
create index unchecked_photos_in_turn on unchecked_photos (company_id, cited_at);
${companyRowsOnly("unchecked_photos")}

create function note_unchecked_photos() returns trigger language plpgsql as $$
begin
  insert into unchecked_photos
  select new.company_id, new.visit_id, jsonb_array_elements_text(new.value)::uuid, now() on conflict do nothing;
  return null;
end $$;
create trigger note_unchecked_photos after insert or update of value on answers for each row
  when (new.type = 'photo' and jsonb_typeof(new.value) = 'array') execute function note_unchecked_photos();

create function clear_unchecked_photos() returns trigger language plpgsql as $$
begin
  delete from unchecked_photos where company_id = old.id;
  return null;
end $$;
create trigger clear_unchecked_photos after delete on companies
  for each row execute function clear_unchecked_photos();

-- One use of a photo, with the small grey copy that others are compared with.
create table photo_prints (
  company_id uuid not null default current_company(),
  id bigint generated always as identity,
  visit_id uuid not null,
  media_id uuid not null,
  may_flag boolean not null,
  print bytea not null,
  primary key (company_id, id),
  unique (company_id, visit_id, media_id),
  foreign key (company_id, visit_id) references visits on delete cascade,
  foreign key (company_id, media_id) references media on delete cascade
);
create index photo_prints_of_media on photo_prints (company_id, media_id);
${companyRowsOnly("photo_prints")}

create table photo_words (
  company_id uuid not null default current_company() references companies on delete cascade,
  print_id bigint not null,
  word int not null,
  primary key (company_id, word, print_id)
);
${companyRowsOnly("photo_words")}

-- A visit's photo, and the earlier one that shows the same picture.
create table photo_matches (
  company_id uuid not null default current_company(),
  visit_id uuid not null,
  media_id uuid not null,
  original_visit_id uuid not null,
  original_media_id uuid not null,
  primary key (company_id, visit_id, media_id),
  foreign key (company_id, visit_id) references visits on delete cascade,
  foreign key (company_id, original_visit_id) references visits on delete cascade
);
create index photo_matches_of_original on photo_matches (company_id, original_visit_id);
${companyRowsOnly("photo_matches")}
`;

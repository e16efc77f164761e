import { companyRowsOnly } from "../rowSecurity";
import { versionedBy } from "../versions";

export default `
create table products (
  company_id uuid not null default current_company() references companies on delete cascade,
  id uuid not null default gen_random_uuid(),
  -- Null for the company's own.
  brand_id uuid,
  name text not null,
  ean text,
  code text,
  category text,
  -- None means every store.
  chains text[] not null default '{}',
  competitor boolean not null default false,
  -- A deleted product stays, for what was observed or is still on a phone.
  deleted boolean not null default false,
  -- Since when it has been on the lists that it is on now.
  listed_at timestamptz not null default now(),
  sort_name text collate "C" not null generated always as (left(plain_words(name), 80)) stored,
  search_text text collate "C" not null generated always as (plain_words(
    name || ' ' || coalesce(category, '') || ' ' || coalesce(code, '') || ' ' || coalesce(lpad(ean, 14, '0'), ''))) stored,
  primary key (company_id, id),
  constraint products_brand foreign key (company_id, brand_id) references brands deferrable
);
create unique index products_barcode on products (company_id, coalesce(brand_id, company_id), ltrim(ean, '0'))
  where not deleted;
create index products_of_brand on products (company_id, brand_id, sort_name, id);
${companyRowsOnly("products")}
${versionedBy("products", ["brand_id", "name", "ean", "code", "category", "chains", "competitor"])}

create function relist_product() returns trigger language plpgsql as $$
begin
  new.listed_at := now();
  return new;
end $$;
create trigger relist before update on products for each row
  when ((old.brand_id, old.chains, old.deleted) is distinct from (new.brand_id, new.chains, new.deleted))
  execute function relist_product();
`;

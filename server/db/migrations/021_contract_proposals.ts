import { companyRowsOnly } from "../rowSecurity";
import { versionedBy } from "../versions";

export default `
create table traffic (
  company_id uuid primary key default current_company() references companies on delete cascade,
  -- Those that the company has set, by travel mode.
  factors jsonb not null default '{}'
);
${companyRowsOnly("traffic")}
${versionedBy("traffic", ["factors"])}

create function retime_for_traffic() returns trigger language plpgsql as $$
begin
  perform queue_retiming(jsonb_build_object('companyId', new.company_id));
  return null;
end $$;
create trigger retime_routes after update on traffic for each row
  when (old.factors <> new.factors) execute function retime_for_traffic();

-- Proposals so far made whole new routes from a list of stores.
update proposals set request = request || '{"fromContracts": false, "fill": false}',
  acceptance = acceptance || '{"changed": 0, "published": 0, "repeating": 0}';

with listed as materialized (
  select company_id, id, (
    select jsonb_object_agg(need ->> 'storeId', (need - 'times')
      || jsonb_build_object('line', need -> 'storeId', 'after', 0, 'joins', false))
    from jsonb_array_elements(request -> 'needs') need) as work
  from proposals where result is not null)
update proposals p set result = result || jsonb_build_object(
  'distanceBasis', 'straight',
  'routes', array(
    select '{"waits": [], "endsAt": null, "before": null, "pendingIds": []}' || route || jsonb_build_object(
      'added', array(select work -> store from jsonb_array_elements_text(route -> 'storeIds') store))
    from jsonb_array_elements(result -> 'routes') route),
  'unplaced', array(
    select store || jsonb_build_object('templateIds', work -> (store ->> 'storeId') -> 'templateIds')
    from jsonb_array_elements(result -> 'unplaced') store))
from listed where (listed.company_id, listed.id) = (p.company_id, p.id);
`;

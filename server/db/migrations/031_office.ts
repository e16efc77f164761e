import { versionedBy } from "../versions";

export default `
alter table rates
  -- Null for rates that have held from the start.
  add starts_on date,
  -- The rates that held before, each with its first day, the newest first.
  add earlier jsonb not null default '[]';
${versionedBy("rates", ["visit_cents", "km_cents", "starts_on", "earlier"])}

-- The admin to whom an access link was shown. A mailed link has none.
alter table links add made_by uuid;
update links l set made_by = (
  select actor_id from audit_log
  where company_id = l.company_id and user_id = l.user_id and action = 'access_link_made'
  order by abs(extract(epoch from l.expires_at - interval '7 days' - at)) limit 1)
where purpose = 'invite' and sent_to not like '%@%';

alter table companies add refused_entry_reason text;
${versionedBy("companies", [
  "name",
  "timezone",
  "speeds",
  "holidays",
  "currency",
  "not_done_reasons",
  "refused_entry_reason",
  "meal_break",
  "weekly_limit_min",
  "unplanned_visits",
])}
`;

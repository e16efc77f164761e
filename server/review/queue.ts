import { REVIEWED_KINDS } from "@shelftrail/domain/api/review";
import { addDays, daysOf } from "@shelftrail/domain/rules/dates";
import { sql } from "kysely";
import { ofTeam, type Team } from "../reports/team";

const SAMPLE = { days: 7, visitsADay: 3 };

export interface Queued {
  id: string;
  date: string;
  flagged: boolean;
}

interface Period {
  from?: string;
  to?: string;
}

/** The ended visits that have an open flag. */
export const flaggedVisits = (
  { from = "-infinity", to = "infinity" }: Period,
  team?: Team,
) => sql<Queued>`
  select distinct visit_id as id, date, true as flagged from exceptions e
  where closed_at is null and kind = any (${REVIEWED_KINDS}) and date between ${from} and ${to} and ${ofTeam("e", team)}
    and visit_id not in (select id from visits where status = 'checked_in')`;

/**
 * A few visits of each day that is over, less those that were reviewed. The draw takes in when the
 * check-out arrived, so that nobody can know it beforehand.
 */
export function sampledVisits({ from = "", to }: Period, team: Team, today: string) {
  const days = daysOf(addDays(today, -SAMPLE.days), addDays(today, -1)).filter(
    (day) => day >= from && day <= (to ?? day),
  );
  return sql<Queued>`
    select id, wanted as date, false as flagged from unnest(${days}::date[]) wanted, lateral (
      select id from visits v
      where date = wanted and status = 'done' and not flags && ${REVIEWED_KINDS} and ${ofTeam("v", team)}
      order by uuid_hash_extended(id, (1000 * date_part('epoch', end_received_at))::int8), id
      limit ${SAMPLE.visitsADay}) drawn
    where not exists (select from reviewed_visits where visit_id = drawn.id offset 0)`;
}

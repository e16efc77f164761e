import { sql } from "kysely";

/** How long a stop that was taken off a started route goes on asking for a promoter. */
const DAYS_WAITING = 7;

/**
 * The SQL for the ids of the visits that wait to be placed: those that came off a started route, and
 * the pending ones of promoters who are absent or have left. `today` is SQL too, such as a parameter.
 */
export const waitingVisitIds = (today: string) => `array(
  select id from visits where waiting and status = 'pending' and date >= ${today}::date - ${DAYS_WAITING}
  union select theirs.id from (
      select id, ${today}::date, 'infinity'::date from users where role <> 'promoter' or status = 'inactive'
      union all select promoter_id, greatest(starts_on, ${today}::date), ends_on
        from absences where ends_on >= ${today}::date
    ) away (id, first, last), lateral (
      select id from visits where promoter_id = away.id and date between away.first and away.last
        and status = 'pending' and not cancelled and route_id is not null offset 0) theirs)`;

/** The same as a condition on the visit id in `column`. */
export const isWaiting = (column: string, today: string) =>
  sql<boolean>`${sql.ref(column)} = any ((select ${sql.raw(waitingVisitIds("today"))}
    from (select ${today}::date as today) now)::uuid[])`;

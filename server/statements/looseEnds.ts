import { getLooseEnds, type SilentPhone } from "@shelftrail/domain/api/months";
import { daysOfMonth } from "@shelftrail/domain/rules/months";
import type { DayRange } from "@shelftrail/domain/rules/periods";
import { sql } from "kysely";
import { handle } from "../http/handler";
import { photoCounts } from "../reports/photoSql";
import { flaggedVisits } from "../review/queue";

// A stop can be worked until 06:00 the next day. A phone that was never in touch has no stops.
const silentPhones = ({ from, to }: DayRange, timezone: string) => sql<SilentPhone>`
  select u.id as promoter_id, u.name as promoter_name, u.phone, u.last_contact_at, held.*
  from users u, lateral (
    select count(*) filter (where v.on_plan and v.status in ('pending', 'missed')
        and u.last_contact_at < (v.date + interval '30 hours') at time zone ${timezone}) as unheard_stops,
      count(*) filter (where v.status = 'checked_in') as open_visits,
      coalesce(sum(photos_taken - photos_received), 0) as missing_photos
    from visits v, lateral ${photoCounts({})} photos
    where v.promoter_id = u.id and v.date between ${from} and ${to}) held
  where unheard_stops + open_visits + missing_photos > 0
  order by u.name_key`;

export const looseEnds = handle(getLooseEnds, async ({ tx: { db }, actor, params }) => {
  const days = daysOfMonth(params.month);
  const [counts, phones] = await Promise.all([
    db
      .selectNoFrom([
        sql<number>`(select count(*) from (${flaggedVisits(days)}) flagged)`.as("unreviewed"),
        sql<number>`(select count(*) from exceptions
          where closed_at is null and kind = 'refused_change' and date between ${days.from} and ${days.to})`.as(
          "refusedChanges",
        ),
      ])
      .executeTakeFirstOrThrow(),
    silentPhones(days, actor.timezone).execute(db),
  ]);
  return { ...counts, phones: phones.rows };
});

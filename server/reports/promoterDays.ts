import type { PromoterDay } from "@shelftrail/domain/api/dashboard";
import { expectedMinute, LATE_AFTER_MIN } from "@shelftrail/domain/rules/attention";
import { clockTime, minutesOf } from "@shelftrail/domain/rules/hours";
import { sql } from "kysely";
import { readAll } from "../db/json";
import type { Tx } from "../db/transaction";
import { BRANCH } from "./fragments";
import { localTimeIn } from "./localTime";
import { ofTeam, type Team } from "./team";

type Pace = Pick<PromoterDay, "dueAt" | "dueStoreName" | "dueStoreBranch" | "overdueMin" | "late">;

const NOTHING_DUE: Pace = {
  dueAt: null,
  dueStoreName: null,
  dueStoreBranch: null,
  overdueMin: null,
  late: false,
};

interface Counted extends Omit<PromoterDay, keyof Pace> {
  hasCheckedIn: boolean;
  due: {
    startTime: string;
    plannedArrival: string | null;
    plannedMin: number;
    hours: string | null;
    name: string;
    branch: string | null;
  } | null;
}

// Statistics know nothing of today's rows, so the joins are spelled out: a union, and one look-up a row.
// Stops may be worked in any order, so after three of them the time of the fourth is due.
const counted = (date: string, team: Team) => sql<Counted>`
  select u.id as "promoterId", u.name as "promoterName", u.photo_url as "promoterPhotoUrl",
    u.phone as "promoterPhone", iso(u.last_contact_at) as "lastContactAt",
    u.id in (select promoter_id from absences where ends_on >= ${date} and starts_on <= ${date}) as absent,
    case when stops is not null then route_id end as "routeId",
    case when stops is not null then route_status end as status,
    s.name as "atStoreName", ${BRANCH} as "atStoreBranch",
    done, "inProgress", missed, skipped, pending, "offPlanDone", "offPlanInProgress", "hasCheckedIn",
    case when pending > 0 then (
      select json_build_object('startTime', start_time, 'plannedArrival', v.planned_arrival,
        'plannedMin', v.planned_min, 'hours', s.hours, 'name', s.name, 'branch', ${BRANCH})
      from visits v, lateral (select * from stores where id = v.store_id limit 1) s
      where v.id = due_id) end as due
  from (
    select *, stops[cardinality(stops) - pending + 1] as due_id from (
      select promoter_id, min(route_id::text) as route_id, min(route_status) as route_status,
        min(start_time) as start_time, array_agg(id order by seq) filter (where on_plan) as stops,
        count(*) filter (where on_plan and status = 'done') as done,
        count(*) filter (where on_plan and status = 'checked_in') as "inProgress",
        count(*) filter (where on_plan and status = 'missed') as missed,
        count(*) filter (where on_plan and status = 'skipped') as skipped,
        count(*) filter (where on_plan and status = 'pending') as pending,
        count(*) filter (where not on_plan and status = 'done') as "offPlanDone",
        count(*) filter (where not on_plan and status = 'checked_in') as "offPlanInProgress",
        count(check_in_at) > 0 as "hasCheckedIn",
        (min(store_id::text) filter (where status = 'checked_in' and not 'left_open' = any (flags)))::uuid as at_store
      from (
        select promoter_id, null::uuid as route_id, null as route_status, null as start_time,
          id, seq, on_plan, status, store_id, flags, check_in_at
        from visits v where date = ${date} and (on_plan or status in ('done', 'checked_in')) and ${ofTeam("v", team)}
        union all
        select promoter_id, id, status, start_time, null, null, null, null, null, null, null
        from routes r where date = ${date} and not deleted and ${ofTeam("r", team)}) parts
      group by promoter_id having count(id) > 0) grouped offset 0) counts
    cross join lateral (select * from users where id = promoter_id limit 1) u
    left join lateral (select * from stores where at_store is not null and id = at_store limit 1) s on true
  order by u.name_key, u.id`;

/** Everyone who has a published route or did any work on a day, by name, and how they keep to today's times. */
export async function promoterDays(
  { db }: Tx,
  date: string,
  team: Team,
  { timezone, now }: { timezone: string; now: Date },
): Promise<PromoterDay[]> {
  const [today, time] = localTimeIn(timezone)(now.toISOString()).split(" ");
  const days = await readAll(db, counted(date, team));
  return days.map(({ due, hasCheckedIn, ...day }) => {
    if (!due || day.absent || date !== today) return Object.assign(day, NOTHING_DUE);
    const minute = expectedMinute(due, { date, startTime: due.startTime });
    const overdueMin = minutesOf(time) - minute;
    return Object.assign(day, {
      dueAt: clockTime(minute),
      dueStoreName: due.name,
      dueStoreBranch: due.branch,
      overdueMin,
      late: !hasCheckedIn && overdueMin >= LATE_AFTER_MIN,
    });
  });
}

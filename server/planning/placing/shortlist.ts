import { weekdayOf } from "@shelftrail/domain/rules/dates";
import { metresBetween, type Point } from "@shelftrail/domain/rules/geo";
import { windowBetween } from "@shelftrail/domain/rules/hours";
import { sql } from "kysely";
import { inTeamOf } from "../../db/scope";
import type { Tx } from "../../db/transaction";
import { nearest } from "../../solver/team/neighbours";
import type { Present } from "./present";

interface Candidate {
  promoterId: string;
  shiftStart: string;
  shiftEnd: string;
  /** Their home and the day's stores. */
  lats: number[];
  lons: number[];
  /** Of the pending visits. Null on a free day. */
  busyMin: number | null;
}

const candidatesOn = (date: string, supervisorId?: string) => sql<Candidate>`
  with planned as materialized (
    select promoter_id, array_agg(lat) as lats, array_agg(lon) as lons, bool_or(published) as published,
      sum(case when status = 'pending' then planned_min else 0 end)::int as busy
    from visits, lateral (select lat, lon from stores where id = store_id limit 1) store
    where date = ${date} and not cancelled group by promoter_id)
  select id as "promoterId", shift_start as "shiftStart", shift_end as "shiftEnd", busy as "busyMin",
    to_json(array_remove(lats || home_lat, null)) as lats, to_json(array_remove(lons || home_lon, null)) as lons
  from (select * from users full join planned on promoter_id = id offset 0) day
  where role = 'promoter' and status <> 'inactive' and ${inTeamOf(supervisorId, "id")}
    and (${weekdayOf(date)} = any (work_days) or published)
    and id <> all (array(select promoter_id from absences where ${date} between starts_on and ends_on))`;

/** Someone with no home starts anywhere, and is asked after those who are this near. */
const HOMELESS_METRES = 10_000;

/**
 * Finds the few promoters worth timing a visit for, among thousands: those whose day passes nearest
 * as the crow flies and is not plainly full, and some who have the day free.
 */
export async function loadShortlist(tx: Tx, present: Present, date: string, supervisorId?: string) {
  const { rows } = await candidatesOn(date, supervisorId).execute(tx.db);
  const days = rows.map(({ promoterId, shiftStart, shiftEnd, lats, lons, busyMin }) => {
    const [opens, closes] = windowBetween(shiftStart, shiftEnd);
    const starts = date === present.today ? Math.max(opens, present.minute) : opens;
    const places = lats.map((lat, index) => ({ lat, lon: lons[index] }));
    return {
      promoterId,
      places,
      free: busyMin === null,
      spareMin: closes - starts - (busyMin ?? 0),
    };
  });
  days.sort((a, b) => (a.promoterId < b.promoterId ? -1 : 1));

  return (visit: Point & { plannedMin: number }, count: number, usual: readonly string[] = []) => {
    const roomy = days.filter(({ spareMin }) => spareMin >= visit.plannedMin);
    const metres = ({ places }: { places: Point[] }) =>
      places.length > 0
        ? Math.min(...places.map((place) => metresBetween(place, visit)))
        : HOMELESS_METRES;
    return [
      ...nearest(
        roomy.filter(({ free }) => !free),
        count,
        metres,
      ),
      ...nearest(
        roomy.filter(({ free }) => free),
        Math.ceil(count / 3),
        metres,
      ),
      ...days.filter(({ promoterId }) => usual.includes(promoterId)),
    ].map(({ promoterId }) => ({ promoterId, date }));
  };
}

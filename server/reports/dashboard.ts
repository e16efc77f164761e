import {
  DASHBOARD_LIMITS,
  getDashboard,
  type CheckInPoint,
  type Dashboard,
  type RouteProgress,
} from "@shelftrail/domain/api/dashboard";
import type { Language } from "@shelftrail/domain/language";
import { sql, type RawBuilder } from "kysely";
import type { Tx } from "../db/transaction";
import { handleInSteps, ReadyJson } from "../http/handler";
import { describeExceptions, exceptionRows } from "./exceptionRows";
import { ofTeam, teamOf, type Team } from "./team";

const asList = <Row>(rows: RawBuilder<Row>) =>
  sql<Row[]>`(select coalesce(json_agg(listed), '[]') from (${rows}) listed)`;

// Statistics know nothing of today's rows, so the joins are spelled out: a union, and one look-up a row.
const progress = (date: string, team: Team) => sql<RouteProgress>`
  select route_id as "routeId", route_status as status, u.id as "promoterId", u.name as "promoterName",
    u.photo_url as "promoterPhotoUrl", iso(u.last_contact_at) as "lastContactAt",
    case when at_store is not null then (select name from stores where id = at_store) end as "atStoreName",
    done, "inProgress", missed, skipped, pending
  from (
    select route_id, promoter_id, min(route_status) as route_status,
      count(*) filter (where status = 'done') as done,
      count(*) filter (where status = 'checked_in') as "inProgress",
      count(*) filter (where status = 'missed') as missed,
      count(*) filter (where status = 'skipped') as skipped,
      count(*) filter (where status = 'pending') as pending,
      (min(store_id::text) filter (where status = 'checked_in' and not 'left_open' = any (flags)))::uuid as at_store
    from (
      select route_id, promoter_id, null as route_status, status, store_id, flags from visits v
      where date = ${date} and not cancelled and ${ofTeam("v", team)}
      union all
      select id, promoter_id, status, null, null, null from routes r
      where date = ${date} and not deleted and ${ofTeam("r", team)}) parts
    group by route_id, promoter_id having min(route_status) <> 'draft' and count(status) > 0) counts,
    lateral (select * from users where id = promoter_id limit 1) u
  order by u.name_key, u.id`;

const checkIns = (date: string, team: Team) => sql<CheckInPoint>`
  select id as "visitId", promoter_id as "promoterId", (select name from stores where id = store_id) as "storeName",
    status, iso(check_in_at) as at, check_in_lat as lat, check_in_lon as lon, outside_radius as "outsideRadius"
  from (
    select * from visits v where date = ${date} and check_in_lat is not null and ${ofTeam("v", team)}
    order by check_in_at desc limit ${DASHBOARD_LIMITS.checkIns}) latest`;

const draftRoutes = (date: string, team: Team) => sql<number>`(
  select count(*) from routes r where date = ${date} and status = 'draft' and not deleted and ${ofTeam("r", team)})`;

const openExceptions = (companyId: string, team: Team) => sql<number>`(
  select count(*) from (
    select from exceptions e where company_id = ${companyId} and closed_at is null and ${ofTeam("e", team)}
    order by raised_at desc limit ${DASHBOARD_LIMITS.exceptionsCounted}) counted)`;

const SETUP = sql<Dashboard["setup"]>`json_build_object(
  'stores', (select id from stores order by id limit 1) is not null,
  'templates', exists (select from templates where not deleted),
  'promoters', exists (select from users where role = 'promoter'),
  'routes', (select min(date) from routes where status <> 'draft') is not null)`;

async function besideProgress(tx: Tx, date: string, team: Team, language: Language) {
  const [day, open] = await Promise.all([
    tx.db
      .selectNoFrom([
        asList(checkIns(date, team)).as("checkIns"),
        draftRoutes(date, team).as("draftRoutes"),
        openExceptions(tx.companyId, team).as("openExceptions"),
        SETUP.as("setup"),
      ])
      .executeTakeFirstOrThrow(),
    exceptionRows(tx)
      .where("e.closedAt", "is", null)
      .where(ofTeam("e", team))
      .limit(DASHBOARD_LIMITS.exceptions)
      .execute(),
  ]);
  return { ...day, exceptions: await describeExceptions(tx, open, language) };
}

const withoutRoutes = getDashboard.response.omit({ routes: true });

export const dashboard = handleInSteps(getDashboard, async (call) => {
  const { transact, actor, query, language, now } = call;
  const date = query.date ?? actor.today;
  const team = await transact((tx) => teamOf(tx, query.supervisorId));
  // Two halves of about the same cost, on two connections at once.
  const [{ routes }, rest] = await Promise.all([
    transact(({ db }) =>
      db
        .selectNoFrom(sql<string>`${asList(progress(date, team))}::text`.as("routes"))
        .executeTakeFirstOrThrow(),
    ),
    transact((tx) => besideProgress(tx, date, team, language)),
  ]);
  const fields = JSON.stringify(withoutRoutes.parse({ date, now: now.toISOString(), ...rest }));
  return new ReadyJson(`{"routes":${routes},${fields.slice(1)}`);
});

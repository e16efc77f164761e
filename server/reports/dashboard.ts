import {
  DASHBOARD_LIMITS,
  getDashboard,
  type CheckInPoint,
  type Dashboard,
  type RouteProgress,
} from "@shelftrail/domain/api/dashboard";
import { sql, type RawBuilder } from "kysely";
import { handle } from "../http/handler";
import { describeExceptions, exceptionRows } from "./exceptionRows";
import { ofTeam, teamOf, type Team } from "./team";

const asList = <Row>(rows: RawBuilder<Row>) =>
  sql<Row[]>`(select coalesce(json_agg(listed), '[]') from (${rows}) listed)`;

// Each `limit 1` fixes a join as one look-up a row: statistics know nothing of today's rows.
const progress = (date: string, team: Team) => sql<RouteProgress>`
  select r.id as "routeId", r.status, u.id as "promoterId", u.name as "promoterName",
    u.photo_url as "promoterPhotoUrl", iso(u.last_contact_at) as "lastContactAt",
    (select name from stores where at_store is not null and id = at_store) as "atStoreName",
    done, "inProgress", missed, skipped, pending
  from (
    select route_id, count(*) filter (where status = 'done') as done,
      count(*) filter (where status = 'checked_in') as "inProgress",
      count(*) filter (where status = 'missed') as missed,
      count(*) filter (where status = 'skipped') as skipped,
      count(*) filter (where status = 'pending') as pending,
      (min(store_id::text) filter (where status = 'checked_in' and not 'left_open' = any (flags)))::uuid as at_store
    from visits v where date = ${date} and not cancelled and ${ofTeam("v", team)} group by route_id) counts,
    lateral (select * from routes where id = route_id limit 1) r,
    lateral (select * from users where id = r.promoter_id limit 1) u
  where r.status <> 'draft'
  order by u.name collate "und-x-icu", u.id`;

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

export const dashboard = handle(getDashboard, async ({ tx, actor, query, language, now }) => {
  const date = query.date ?? actor.today;
  const team = await teamOf(tx, query.supervisorId);
  const [day, open] = await Promise.all([
    tx.db
      .selectNoFrom([
        asList(progress(date, team)).as("routes"),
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
  return {
    date,
    now: now.toISOString(),
    ...day,
    exceptions: await describeExceptions(tx, open, language),
  };
});

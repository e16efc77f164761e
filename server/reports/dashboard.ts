import {
  DASHBOARD_LIMITS,
  getDashboard,
  type CheckInPoint,
  type Dashboard,
  type SkippedStop,
} from "@shelftrail/domain/api/dashboard";
import type { Language } from "@shelftrail/domain/language";
import { sql } from "kysely";
import { asList } from "../db/json";
import type { Tx } from "../db/transaction";
import { handleInSteps, ReadyJson } from "../http/handler";
import { waitingVisitIds } from "../routes/waiting";
import { describeExceptions, exceptionRows } from "./exceptionRows";
import { BRANCH } from "./fragments";
import { promoterDays } from "./promoterDays";
import { ofTeam, teamOf, type Team } from "./team";

const ITS_STORE = sql`lateral (select name, address, code from stores where id = store_id limit 1) s`;

const checkIns = (date: string, team: Team) => sql<CheckInPoint>`
  select id as "visitId", promoter_id as "promoterId", s.name as "storeName", ${BRANCH} as "storeBranch",
    status, iso(check_in_at) as at, check_in_lat as lat, check_in_lon as lon, outside_radius as "outsideRadius"
  from (
    select * from visits v where date = ${date} and check_in_lat is not null and ${ofTeam("v", team)}
    order by check_in_at desc limit ${DASHBOARD_LIMITS.checkIns}) latest, ${ITS_STORE}`;

const skippedStops = (date: string, team: Team) => sql<SkippedStop>`
  select id as "visitId", promoter_id as "promoterId", s.name as "storeName", ${BRANCH} as "storeBranch",
    skip_reason as reason, skip_note as note
  from (
    select * from visits v
    where date = ${date} and on_plan and status = 'skipped' and replaced_by is null and ${ofTeam("v", team)}
      and exists (select from exceptions where visit_id = v.id and kind = 'skipped' and closed_at is null offset 0)
    order by skipped_at desc limit ${DASHBOARD_LIMITS.skippedStops}) latest, ${ITS_STORE}`;

const waitingStops = (today: string, team: Team) => sql<number>`(
  with given as (select ${today}::date as today)
  select count(*) from visits v
  where id = any (${sql.raw(waitingVisitIds("(select today from given)"))}) and ${ofTeam("v", team)})`;

const draftRoutes = (date: string, team: Team) => sql<number>`(
  select count(*) from routes r where date = ${date} and status = 'draft' and not deleted and ${ofTeam("r", team)})`;

const openExceptions = (companyId: string, team: Team) => sql<number>`(
  select count(*) from (
    select from exceptions e where company_id = ${companyId} and closed_at is null and ${ofTeam("e", team)}
    order by raised_at desc limit ${DASHBOARD_LIMITS.exceptionsCounted}) counted)`;

const setup = (today: string) => sql<Dashboard["setup"]>`json_build_object(
  'stores', (select id from stores order by id limit 1) is not null,
  'templates', exists (select from templates where not deleted),
  'promoters', exists (select from users where role = 'promoter'),
  'plan', (select min(date) from routes where not deleted) is not null or exists (select from schedules),
  'plannedFrom', (select min(date) from routes where date >= ${today} and not deleted),
  'routes', (select min(date) from routes where status <> 'draft') is not null)`;

async function besideProgress(tx: Tx, date: string, today: string, team: Team, language: Language) {
  const [day, open] = await Promise.all([
    tx.db
      .selectNoFrom([
        asList(checkIns(date, team)).as("checkIns"),
        asList(skippedStops(date, team)).as("skippedStops"),
        waitingStops(today, team).as("waitingStops"),
        draftRoutes(date, team).as("draftRoutes"),
        openExceptions(tx.companyId, team).as("openExceptions"),
        setup(today).as("setup"),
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

const besideDays = getDashboard.response.omit({ routes: true, withoutRoute: true });

export const dashboard = handleInSteps(getDashboard, async (call) => {
  const { transact, actor, query, language, now } = call;
  const date = query.date ?? actor.today;
  const team = await transact((tx) => teamOf(tx, query.supervisorId));
  // Two halves of about the same cost, on two connections at once.
  const [days, rest] = await Promise.all([
    transact((tx) => promoterDays(tx, date, team, { timezone: actor.timezone, now })),
    transact((tx) => besideProgress(tx, date, actor.today, team, language)),
  ]);
  return new ReadyJson(
    JSON.stringify({
      routes: days.filter(({ routeId }) => routeId),
      withoutRoute: days.filter(({ routeId }) => !routeId),
      ...besideDays.parse({ date, now: now.toISOString(), ...rest }),
    }),
  );
});

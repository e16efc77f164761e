import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Tx } from "../db/transaction";
import type { CompanyDay } from "../jobs/eachCompany";
import {
  amongPromoters,
  idsOf,
  startPlanning,
  type Planning,
  type RouteQuery,
} from "../routes/held";

/** About a tenth of a second's work, which is then the longest that another supervisor's save waits. */
export const ROUTES_A_TURN = 150;

/** How many routes of one promoter's a large change concerns. */
interface Share {
  promoterId: string;
  routes: number;
}

/** Counts, by promoter, the rows of a query that has a `promoter_id` and selects nothing yet. */
export const sharesOf = <Tables, Name extends keyof Tables>(
  rows: SelectQueryBuilder<Tables, Name, object>,
) =>
  rows
    .select([sql<string>`promoter_id`.as("promoterId"), sql<number>`count(*)`.as("routes")])
    .groupBy(sql`promoter_id`)
    .orderBy(sql`promoter_id`)
    .$castTo<Share>()
    .execute();

/** Finds the same one promoter for all who cover for each other on some day through `until`. */
async function loadCircles({ db }: Tx, today: string, until: string) {
  const absences = await db
    .selectFrom("absences")
    .select(["promoterId", "coverId"])
    .where("endsOn", ">=", today)
    .where("startsOn", "<=", until)
    .execute();
  const joined = new Map<string, string>();
  const circleOf = (id: string): string => {
    const next = joined.get(id);
    return next ? circleOf(next) : id;
  };
  for (const { promoterId, coverId } of absences) {
    const [away, cover] = [promoterId, coverId ?? promoterId].map(circleOf);
    if (away !== cover) joined.set(away, cover);
  }
  return circleOf;
}

function intoTurns(circles: Iterable<Share[]>) {
  const turns: string[][] = [];
  let room = 0;
  for (const circle of circles) {
    if (room <= 0) {
      turns.push([]);
      room = ROUTES_A_TURN;
    }
    turns[turns.length - 1].push(...circle.map(({ promoterId }) => promoterId));
    room -= sumOf(circle, ({ routes }) => routes);
  }
  return turns;
}

interface LargeChange<Result> {
  /** The last day that it may plan. */
  until: string;
  shares(tx: Tx): Promise<Share[]>;
  turn(planning: Planning, promoterIds: string[]): Promise<Result>;
}

/**
 * Changes the plans of any number of promoters, a few to a transaction, so that other changes get
 * in between. Someone absent shares a turn with their cover: routes that moved to the cover first
 * would take the days that the cover's own routes are meant for.
 */
export async function inTurns<Result>(
  { transact, today }: CompanyDay,
  { until, shares, turn }: LargeChange<Result>,
) {
  const [concerned, circleOf] = await transact((tx) =>
    Promise.all([shares(tx), loadCircles(tx, today, until)]),
  );
  const circles = groupBy(concerned, ({ promoterId }) => circleOf(promoterId));
  const results: Result[] = [];
  for (const promoterIds of intoTurns(circles.values()))
    results.push(await transact(async (tx) => turn(await startPlanning(tx, today), promoterIds)));
  return results;
}

interface RoutesChange<Result> extends Pick<LargeChange<Result>, "until"> {
  routes(tx: Tx): RouteQuery;
  turn(planning: Planning, routeIds: string[]): Promise<Result>;
}

/** `inTurns` for the routes of a query. Each turn gets those that match by the time it comes. */
export const routesInTurns = <Result>(
  company: CompanyDay,
  { until, routes, turn }: RoutesChange<Result>,
) =>
  inTurns(company, {
    until,
    shares: (tx) => sharesOf(routes(tx)),
    async turn(planning, promoterIds) {
      const theirs = routes(planning.tx).select("id").where(amongPromoters(promoterIds));
      return turn(planning, idsOf(await theirs.execute()));
    },
  });

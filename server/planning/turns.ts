import { groupBy } from "@shelftrail/domain/rules/groupBy";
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
import type { Slot } from "../routes/plan";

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

function intoTurns(shares: readonly Share[]) {
  const turns: string[][] = [];
  let room = 0;
  for (const { promoterId, routes } of shares) {
    if (room <= 0) {
      turns.push([]);
      room = ROUTES_A_TURN;
    }
    turns[turns.length - 1].push(promoterId);
    room -= routes;
  }
  return turns;
}

interface LargeChange<Result> {
  shares(tx: Tx): Promise<Share[]>;
  turn(planning: Planning, promoterIds: string[]): Promise<Result>;
}

/** Changes the plans of any number of promoters, a few to a transaction, so that other changes get in between. */
export async function inTurns<Result>(
  { transact, today }: CompanyDay,
  { shares, turn }: LargeChange<Result>,
) {
  const results: Result[] = [];
  for (const promoterIds of intoTurns(await transact(shares)))
    results.push(await transact(async (tx) => turn(await startPlanning(tx, today), promoterIds)));
  return results;
}

/** `inTurns` for a list of days, whether or not they have routes. */
export function daysInTurns<Result>(
  company: CompanyDay,
  slots: readonly Slot[],
  turn: (planning: Planning, slots: Slot[]) => Promise<Result>,
) {
  const daysOf = groupBy(slots, ({ promoterId }) => promoterId);
  return inTurns(company, {
    shares: async () =>
      [...daysOf].map(([promoterId, days]) => ({ promoterId, routes: days.length })),
    turn: (planning, promoterIds) =>
      turn(
        planning,
        promoterIds.flatMap((id) => daysOf.get(id) ?? []),
      ),
  });
}

interface RoutesChange<Result> {
  routes(tx: Tx): RouteQuery;
  turn(planning: Planning, routeIds: string[]): Promise<Result>;
}

/** `inTurns` for the routes of a query. Each turn gets those that match by the time it comes. */
export const routesInTurns = <Result>(
  company: CompanyDay,
  { routes, turn }: RoutesChange<Result>,
) =>
  inTurns(company, {
    shares: (tx) => sharesOf(routes(tx)),
    async turn(planning, promoterIds) {
      const theirs = routes(planning.tx).select("id").where(amongPromoters(promoterIds));
      return turn(planning, idsOf(await theirs.execute()));
    },
  });

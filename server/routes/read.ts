import { day, id } from "@shelftrail/domain/api/fields";
import { notFound } from "@shelftrail/domain/api/problems";
import { getRoute, listRoutes, type RouteDetail } from "@shelftrail/domain/api/routes";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { sql } from "kysely";
import { z } from "zod";
import { cursorText, readCursor, toPage } from "../db/paging";
import { inScope, inTeamOf, type Reader } from "../db/scope";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { idsOf, liveRoutes, whyRouteIsGone } from "./held";

const namedRoutes = (tx: Tx) =>
  liveRoutes(tx)
    .innerJoin("users", "users.id", "routes.promoterId")
    .selectAll("routes")
    .select(["users.name as promoterName", "nameKey"]);

const routesSeenBy = (tx: Tx, reader: Reader) =>
  inScope(reader, {
    company: () => namedRoutes(tx),
    own: (userId) =>
      namedRoutes(tx).where("promoterId", "=", userId).where("routes.status", "<>", "draft"),
  });

const visitsOn = (tx: Tx, routeIds: string[]) =>
  tx.db
    .selectFrom("visits")
    .innerJoin("stores", "stores.id", "visits.storeId")
    .selectAll("visits")
    .select(["stores.name as storeName", "stores.address as storeAddress"])
    .select(sql<string | null>`(select name from users where id = covers_for)`.as("coversForName"))
    .where((eb) => eb("routeId", "=", eb.fn.any(eb.val(routeIds))))
    .where("cancelled", "=", false)
    .orderBy("seq")
    .execute();

export const storesOf = ({ db }: Tx, stops: readonly { storeId: string }[]) =>
  db
    .selectFrom("stores")
    .selectAll()
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(stops.map(({ storeId }) => storeId)))))
    .execute();

export async function findRoute(
  tx: Tx,
  routeId: string,
  among = namedRoutes(tx),
): Promise<RouteDetail | undefined> {
  const [route, visits] = await Promise.all([
    among.where("routes.id", "=", routeId).executeTakeFirst(),
    visitsOn(tx, [routeId]),
  ]);
  if (!route) return undefined;
  const [[promoter], stores] = await Promise.all([
    tx.db.selectFrom("users").selectAll().where("id", "=", route.promoterId).execute(),
    storesOf(tx, visits),
  ]);
  return { ...route, visits, promoter, stores };
}

export async function routeDetail(tx: Tx, routeId: string) {
  const route = await findRoute(tx, routeId);
  if (!route) throw notFound();
  return route;
}

const one = handle(getRoute, async ({ tx, actor, params }) => {
  const route = await findRoute(tx, params.id, routesSeenBy(tx, actor));
  if (route) return route;
  throw await inScope(actor, { company: () => whyRouteIsGone(tx, params.id) });
});

const list = handle(listRoutes, async ({ tx, actor, query }) => {
  const { date, from, to, promoterId, supervisorId } = query;
  const after = readCursor(query, z.tuple([day, cursorText, id]));
  // Naming the company lets the planner see its real size, and so read by date instead of sorting.
  let found = routesSeenBy(tx, actor)
    .where("routes.companyId", "=", tx.companyId)
    .whereRef("users.companyId", "=", "routes.companyId")
    .where(inTeamOf(supervisorId, "routes.promoterId"));
  if (date) found = found.where("date", "=", date);
  if (from) found = found.where("date", ">=", from);
  if (to) found = found.where("date", "<=", to);
  if (promoterId) found = found.where("promoterId", "=", promoterId);
  if (after) {
    found = found
      .where("date", ">=", after[0])
      .where((eb) => eb(eb.refTuple("date", "nameKey", "routes.id"), ">", eb.tuple(...after)));
  }

  const rows = await found
    .orderBy("date")
    .orderBy("nameKey")
    .orderBy("routes.id")
    .limit(query.limit + 1)
    .execute();
  const page = toPage(rows, query, (route) => [route.date, route.nameKey, route.id]);
  const visits = groupBy(await visitsOn(tx, idsOf(page.items)), ({ routeId }) => routeId);
  const items = page.items.map((route) => ({ ...route, visits: visits.get(route.id) ?? [] }));
  return { ...page, items };
});

export const readHandlers = [list, one];

import { day, id } from "@shelftrail/domain/api/fields";
import { notFound } from "@shelftrail/domain/api/problems";
import { getRoute, listRoutes, type RouteDetail } from "@shelftrail/domain/api/routes";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { z } from "zod";
import { cursorText, readCursor, toPage } from "../db/paging";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { idsOf, liveRoutes } from "./held";

const namedRoutes = (tx: Tx) =>
  liveRoutes(tx)
    .innerJoin("users", "users.id", "routes.promoterId")
    .selectAll("routes")
    .select(["users.name as promoterName", "nameKey"]);

const visitsOn = (tx: Tx, routeIds: string[]) =>
  tx.db
    .selectFrom("visits")
    .innerJoin("stores", "stores.id", "visits.storeId")
    .selectAll("visits")
    .select(["stores.name as storeName", "stores.address as storeAddress"])
    .where((eb) => eb("routeId", "=", eb.fn.any(eb.val(routeIds))))
    .where("cancelled", "=", false)
    .orderBy("seq")
    .execute();

export async function routeDetail(tx: Tx, routeId: string): Promise<RouteDetail> {
  const [route, visits] = await Promise.all([
    namedRoutes(tx).where("routes.id", "=", routeId).executeTakeFirst(),
    visitsOn(tx, [routeId]),
  ]);
  if (!route) throw notFound();
  const storeIds = visits.map(({ storeId }) => storeId);
  const [[promoter], stores] = await Promise.all([
    tx.db.selectFrom("users").selectAll().where("id", "=", route.promoterId).execute(),
    tx.db
      .selectFrom("stores")
      .selectAll()
      .where((eb) => eb("id", "=", eb.fn.any(eb.val(storeIds))))
      .execute(),
  ]);
  return { ...route, visits, promoter, stores };
}

const one = handle(getRoute, async ({ tx, actor, params }) => {
  const route = await routeDetail(tx, params.id);
  const theirs = route.promoterId === actor.id && route.status !== "draft";
  if (actor.role === "promoter" && !theirs) throw notFound();
  return route;
});

const list = handle(listRoutes, async ({ tx, actor, query }) => {
  const { date, from, to, promoterId, supervisorId } = query;
  const after = readCursor(query, z.tuple([day, cursorText, id]));
  // Naming the company lets the planner see its real size, and so read by date instead of sorting.
  let found = namedRoutes(tx)
    .where("routes.companyId", "=", tx.companyId)
    .whereRef("users.companyId", "=", "routes.companyId");
  if (actor.role === "promoter")
    found = found.where("promoterId", "=", actor.id).where("routes.status", "<>", "draft");
  if (date) found = found.where("date", "=", date);
  if (from) found = found.where("date", ">=", from);
  if (to) found = found.where("date", "<=", to);
  if (promoterId) found = found.where("promoterId", "=", promoterId);
  if (supervisorId) found = found.where("supervisorId", "=", supervisorId);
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

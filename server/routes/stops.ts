import { notFound } from "@shelftrail/domain/api/problems";
import { addStop, removeStop, updateStop } from "@shelftrail/domain/api/routes";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { lockRoute, lockRoutes, startPlanning } from "./held";
import { asNewStop, type HeldRoute, type PlannedStop } from "./plan";
import { saveRoutes } from "./save";

const stopsOnPlan = (tx: Tx) =>
  tx.db.selectFrom("visits").selectAll().where("cancelled", "=", false);

const findStop = (tx: Tx, id: string) =>
  stopsOnPlan(tx)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound());

const stopAt = (tx: Tx, route: HeldRoute, index: number) =>
  stopsOnPlan(tx)
    .where("routeId", "=", route.id)
    .where("seq", "=", index + 1)
    .executeTakeFirstOrThrow();

const having = (before: HeldRoute, stops: PlannedStop[]) => ({
  before,
  after: { ...before, stops },
});

const without = (route: HeldRoute, visitId: string) =>
  having(
    route,
    route.stops.filter(({ id }) => id !== visitId),
  );

const add = handle(addStop, async ({ tx, actor, body }) => {
  const planning = await startPlanning(tx, actor.today);
  const route = await lockRoute(planning, body.routeId);
  await saveRoutes(planning, [having(route, [...route.stops, body])]);
  return stopAt(tx, route, route.stops.length);
});

const update = handle(updateStop, async ({ tx, actor, params, body }) => {
  const planning = await startPlanning(tx, actor.today);
  const visit = await findStop(tx, params.id);
  const changed = { ...visit, ...body };
  const routes = await lockRoutes(planning, [visit.routeId, changed.routeId]);
  const [from, to] = [visit, changed].map(({ routeId }) => routes.find(({ id }) => id === routeId));
  if (!from || !to) throw notFound();

  if (from !== to) {
    const arriving = having(to, [...to.stops, asNewStop(changed)]);
    await saveRoutes(planning, [without(from, visit.id), arriving]);
    return stopAt(tx, to, to.stops.length);
  }
  const index = from.stops.findIndex(({ id }) => id === visit.id);
  await saveRoutes(planning, [having(from, from.stops.with(index, changed))]);
  return stopAt(tx, from, index);
});

const remove = handle(removeStop, async ({ tx, actor, params }) => {
  const planning = await startPlanning(tx, actor.today);
  const { routeId } = await findStop(tx, params.id);
  await saveRoutes(planning, [without(await lockRoute(planning, routeId), params.id)]);
});

export const stopHandlers = [add, update, remove];

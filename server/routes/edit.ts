import { notFound } from "@shelftrail/domain/api/problems";
import { dayTaken, nothingToMove, pastDay } from "@shelftrail/domain/api/routeProblems";
import {
  copyRoute,
  createRoute,
  DEFAULT_VISIT_MIN,
  deleteRoute,
  moveRoute,
  publishRoute,
  unpublishRoute,
  updateRoute,
} from "@shelftrail/domain/api/routes";
import { isWorked, pointOf } from "@shelftrail/domain/rules/routePlan";
import { handle } from "../http/handler";
import { lockRoute, readRoutes, routeIdsIn, startPlanning } from "./held";
import { moveStops, relocation, startFor } from "./move";
import { slotKey } from "./plan";
import { routeDetail } from "./read";
import { createRoutes, saveRoutes } from "./save";
import { loadSetting } from "./setting";

const create = handle(createRoute, async ({ tx, actor, body }) => {
  const planning = await startPlanning(tx, actor.today);
  const start = pointOf(body.startLat, body.startLon);
  const created = (await createRoutes(planning, [{ ...body, start }])).at(0);
  if (!created) throw dayTaken();
  return routeDetail(tx, created.id);
});

const update = handle(updateRoute, async ({ tx, actor, params, body }) => {
  const planning = await startPlanning(tx, actor.today);
  const before = await lockRoute(planning, params.id, body.version);
  const { promoterId = before.promoterId, date = before.date, startTime = before.startTime } = body;
  const start = body.startLat === undefined ? before.start : pointOf(body.startLat, body.startLon);
  const stops =
    body.stops?.map((stop) => ({
      templateIds: [],
      plannedMin: DEFAULT_VISIT_MIN,
      ...before.stops.find(({ id }) => id === stop.id),
      ...stop,
    })) ?? before.stops;

  const edits = relocation(before, { ...before, promoterId, date, start, startTime, stops });
  await saveRoutes(planning, edits);
  return routeDetail(tx, edits[0].after.id);
});

const remove = handle(deleteRoute, async ({ tx, actor, params }) => {
  const planning = await startPlanning(tx, actor.today);
  await saveRoutes(planning, [{ before: await lockRoute(planning, params.id) }]);
});

const publishing = [publishRoute, unpublishRoute].map((endpoint) =>
  handle(endpoint, async ({ tx, actor, params, body }) => {
    const planning = await startPlanning(tx, actor.today);
    const before = await lockRoute(planning, params.id, body.version);
    const published = endpoint === publishRoute;
    if (published !== before.published)
      await saveRoutes(planning, [{ before, after: { ...before, published } }]);
    return routeDetail(tx, before.id);
  }),
);

const move = handle(moveRoute, async ({ tx, actor, params, body: to }) => {
  const planning = await startPlanning(tx, actor.today);
  const route = (await readRoutes(tx, [params.id])).at(0);
  if (!route) throw notFound();
  if (slotKey(route) === slotKey(to)) throw dayTaken();
  if (to.date < actor.today) throw pastDay();
  if (route.stops.every(isWorked)) throw nothingToMove();

  const result = await moveStops(planning, [{ routeId: route.id, to }]);
  return { ...result, routeId: (await routeIdsIn(tx, [to])).get(slotKey(to)) ?? route.id };
});

const copy = handle(copyRoute, async ({ tx, actor, params, body: to }) => {
  const planning = await startPlanning(tx, actor.today);
  const route = await lockRoute(planning, params.id);
  if (to.date < actor.today) throw pastDay();
  const setting = await loadSetting(tx, [route, to]);
  const draft = { ...to, ...startFor(route, to), stops: setting.stillUsable(route.stops) };
  const created = (await createRoutes(planning, [draft], setting)).at(0);
  if (!created) throw dayTaken();
  return routeDetail(tx, created.id);
});

export const editHandlers = [create, update, remove, ...publishing, move, copy];

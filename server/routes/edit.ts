import {
  dayTaken,
  nothingToMove,
  pastDay,
  routeChanged,
} from "@shelftrail/domain/api/routeProblems";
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
import { checkVersion, createOnce } from "../http/writes";
import { loadCover } from "./cover";
import {
  lockRoute,
  readRoutes,
  routeIdsIn,
  startPlanning,
  whyRouteIsGone,
  type Planning,
} from "./held";
import { relocation, startFor } from "./move";
import { onceIfUrgent } from "./parts";
import { everyStop, newPlan, sameSlot, slotKey } from "./plan";
import { findRoute, routeDetail } from "./read";
import { rearrange } from "./rearrange";
import { saveRoutes } from "./save";
import { loadPlanFacts } from "./planFacts";

function createDraft(
  { tx }: Planning,
  id: string | undefined,
  save: (id: string) => Promise<void>,
) {
  return createOnce(tx, id, {
    find: (routeId) => findRoute(tx, routeId),
    async create(routeId) {
      // An earlier try was stored, and that route has been deleted or merged since.
      const used = tx.db.selectFrom("routes").select("id").where("id", "=", routeId);
      if (id && (await used.executeTakeFirst())) throw await whyRouteIsGone(tx, id);
      await save(routeId);
      return routeDetail(tx, routeId);
    },
  });
}

const create = handle(createRoute, async ({ tx, actor, body }) => {
  const planning = await startPlanning(tx, actor.today);
  const plan = newPlan({ ...body, start: pointOf(body.startLat, body.startLon) });
  const stops = plan.stops.map(onceIfUrgent);
  return createDraft(planning, body.id, (id) =>
    saveRoutes(planning, [{ after: { ...plan, id, stops } }]),
  );
});

const update = handle(updateRoute, async ({ tx, actor, params, body }) => {
  const planning = await startPlanning(tx, actor.today);
  const before = await lockRoute(planning, params.id, body.version);
  const { promoterId = before.promoterId, date = before.date, startTime = before.startTime } = body;
  const start = body.startLat === undefined ? before.start : pointOf(body.startLat, body.startLon);
  const stops =
    body.stops
      ?.map((stop) => ({
        templateIds: [],
        plannedMin: DEFAULT_VISIT_MIN,
        ...before.stops.find(({ id }) => id === stop.id),
        ...stop,
      }))
      .map(onceIfUrgent) ?? before.stops;

  const edits = relocation(before, { ...before, promoterId, date, start, startTime, stops });
  await saveRoutes(planning, edits);
  return routeDetail(tx, edits[0].after.id);
});

const remove = handle(deleteRoute, async ({ tx, actor, params, query }) => {
  const planning = await startPlanning(tx, actor.today);
  await saveRoutes(planning, [{ before: await lockRoute(planning, params.id, query.version) }]);
});

const publishing = [publishRoute, unpublishRoute].map((endpoint) =>
  handle(endpoint, async ({ tx, actor, params, body }) => {
    const planning = await startPlanning(tx, actor.today);
    const before = await lockRoute(planning, params.id);
    const published = endpoint === publishRoute;
    // The one change since may be this very call, whose reply was lost.
    const repeated = published === before.published && body.version === before.version - 1;
    if (!repeated) checkVersion(body.version, before, routeChanged);
    if (published !== before.published)
      await saveRoutes(planning, [{ before, after: { ...before, published } }]);
    return routeDetail(tx, before.id);
  }),
);

const move = handle(moveRoute, async ({ tx, actor, params, body: { version, ...to } }) => {
  const planning = await startPlanning(tx, actor.today);
  const route = (await readRoutes(tx, [params.id])).at(0);
  if (!route) throw await whyRouteIsGone(tx, params.id);
  checkVersion(version, route, routeChanged);
  if (sameSlot(route, to)) throw dayTaken();
  if (to.date < actor.today) throw pastDay();
  if (everyStop(route).every(isWorked)) throw nothingToMove();

  const cover = await loadCover(planning);
  const plans = await rearrange(planning, cover, [route, to]);
  plans.checkWorks(to);
  plans.move(route, [to], { forGood: !cover.isAbsent(route), starting: startFor(route, to) });
  const result = await plans.save();
  return { ...result, routeId: (await routeIdsIn(tx, [to])).get(slotKey(to)) ?? route.id };
});

const copy = handle(copyRoute, async ({ tx, actor, params, body: { id: ownId, ...to } }) => {
  const planning = await startPlanning(tx, actor.today);
  return createDraft(planning, ownId, async (id) => {
    const route = await lockRoute(planning, params.id);
    if (to.date < actor.today) throw pastDay();
    const facts = await loadPlanFacts(tx, [route, to]);
    const plan = newPlan({
      ...to,
      ...startFor(route, to),
      stops: facts.stillUsable(route.stops),
    });
    await saveRoutes(planning, [{ after: { ...plan, id } }], facts);
  });
});

export const editHandlers = [create, update, remove, ...publishing, move, copy];

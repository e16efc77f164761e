import { optimizeRoute } from "@shelftrail/domain/api/optimize";
import { notFound } from "@shelftrail/domain/api/problems";
import { notADraft, routeChanged } from "@shelftrail/domain/api/routeProblems";
import { handle } from "../http/handler";
import { checkVersion } from "../http/writes";
import { withRoads } from "../roads/tables";
import type { Order } from "../solver/dayOptimizer";
import { optimizeDay } from "../solver/optimize";
import { lockRoute, readRoutes, startPlanning } from "./held";
import type { Edit, StoredRoute } from "./plan";
import { routeDetail } from "./read";
import { saveRoutes } from "./save";
import { loadPlanFacts } from "./planFacts";

/** The edit that puts a route's stops in this order, unless they are in it already. */
export const reordering = (before: StoredRoute, order: Order): Required<Edit>[] =>
  order.every((from, to) => from === to)
    ? []
    : [{ before, after: { ...before, stops: order.map((index) => before.stops[index]) } }];

export const optimize = handle(optimizeRoute, async ({ tx, actor, params, body, services }) => {
  // Solving comes before the locks, so that nobody waits for it.
  const draft = (await readRoutes(tx, [params.id])).at(0);
  if (!draft) throw notFound();
  checkVersion(body.version, draft, routeChanged);
  if (draft.published) throw notADraft();
  const [day] = await withRoads(tx, [(await loadPlanFacts(tx, [draft])).dayOf(draft)]);
  const { order, ...outcome } = optimizeDay(services, day, body.keepHours);

  const planning = await startPlanning(tx, actor.today);
  await saveRoutes(planning, reordering(await lockRoute(planning, draft.id, draft.version), order));
  return { ...outcome, route: await routeDetail(tx, draft.id) };
});

import { optimizeWeek } from "@shelftrail/domain/api/optimize";
import { commonBasis } from "@shelftrail/domain/rules/legs";
import { kmOf, type DaySchedule } from "@shelftrail/domain/rules/schedule";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { fairGate } from "../fairGate";
import { handleInSteps } from "../http/handler";
import { inBatches, mapGently } from "../jobs/batches";
import { workAhead } from "../jobs/workAhead";
import { withRoads } from "../roads/tables";
import { idsOf, lockRoutes, readRoutes, startPlanning, type Planning } from "../routes/held";
import { reordering } from "../routes/optimize";
import type { StoredRoute } from "../routes/plan";
import { saveRoutes } from "../routes/save";
import { loadPlanFacts } from "../routes/planFacts";
import type { Order } from "../solver/dayOptimizer";
import { optimizeDays } from "../solver/optimize";
import { checkWeekVersion, draftsOfWeek } from "./board";
import { ROUTES_A_TURN } from "./turns";

/** Enough to be worth a thread, and few enough that handing them over holds nothing up. */
const ROUTES_A_THREAD = 1500;
const ordering = fairGate({ total: 2, each: 1 });

/** Returns the ids of the routes that it reordered. A draft that someone edited meanwhile keeps their order. */
async function applyOrders(planning: Planning, solved: { draft: StoredRoute; order: Order }[]) {
  const orders = new Map(solved.map(({ draft, order }) => [draft.id + draft.version, order]));
  const present = await lockRoutes(planning, idsOf(solved.map(({ draft }) => draft)));
  const edits = present.flatMap((route) =>
    reordering(route, orders.get(route.id + route.version) ?? []),
  );
  await saveRoutes(planning, edits);
  return edits.map(({ after }) => after.id);
}

/** A day without its stops, since thousands are kept until the reply. */
type DayTotals = Omit<DaySchedule, "stops">;

const totalsOf = ({ stops: _, ...totals }: DaySchedule): DayTotals => totals;

interface Outcome {
  route: { routeId: string; date: string; promoterName: string };
  before: DayTotals;
  after: DayTotals;
  approximate: boolean;
}

const lengthOf = (days: DayTotals[]) => ({
  km: kmOf(sumOf(days, (day) => day.metres)),
  min: sumOf(days, (day) => day.min),
  waitMin: sumOf(days, (day) => day.waitMin),
});

const laterEnds = (days: Outcome[]) =>
  days
    .filter(({ before, after }) => after.endMin > before.endMin)
    .map(({ route, before, after }) => ({
      ...route,
      endsAt: after.endsAt,
      laterMin: after.endMin - before.endMin,
      pastShift: after.pastShiftStops > 0,
    }))
    .sort((a, b) => a.date.localeCompare(b.date));

export const optimizeAll = handleInSteps(optimizeWeek, async (call) => {
  const { transact, actor, body, services } = call;

  async function solve(ids: string[]) {
    const { drafts, facts, plans } = await transact(async (tx) => {
      const read = await readRoutes(tx, ids);
      const stillDrafts = read.filter(({ published }) => !published);
      const loaded = await loadPlanFacts(tx, stillDrafts);
      const timed = await withRoads(tx, await mapGently(stillDrafts, loaded.dayOf));
      return { drafts: stillDrafts, facts: loaded, plans: timed };
    });
    const days = await optimizeDays(services, plans);
    return drafts.map((draft, index) => ({
      ...days[index],
      draft,
      promoterName: facts.promoter(draft.promoterId).name,
    }));
  }

  const solveInTurn = (ids: string[]) => ordering.run(actor.companyId, () => solve(ids));

  await transact((tx) => checkWeekVersion(tx, body));
  const all = await transact((tx) =>
    draftsOfWeek(tx, body, actor.today).select("id").orderBy("promoterId").execute(),
  );
  const reordered = new Set<string>();
  const days: Outcome[] = [];
  for await (const solved of workAhead(inBatches(idsOf(all), ROUTES_A_THREAD), 1, solveInTurn)) {
    const improved = solved.filter(({ draft, order }) => reordering(draft, order).length > 0);
    for (const turn of inBatches(improved, ROUTES_A_TURN)) {
      const ids = await transact(async (tx) =>
        applyOrders(await startPlanning(tx, actor.today), turn),
      );
      for (const id of ids) reordered.add(id);
    }
    for (const { draft, promoterName, before, after, approximate } of solved) {
      days.push({
        route: { routeId: draft.id, date: draft.date, promoterName },
        before: totalsOf(before),
        after: totalsOf(reordered.has(draft.id) ? after : before),
        approximate,
      });
    }
  }

  return {
    routes: days.length,
    reordered: reordered.size,
    distanceBasis: commonBasis(days.map(({ after }) => after)),
    before: lengthOf(days.map(({ before }) => before)),
    after: lengthOf(days.map(({ after }) => after)),
    approximate: days.some(({ approximate }) => approximate),
    endLater: laterEnds(days),
  };
});
